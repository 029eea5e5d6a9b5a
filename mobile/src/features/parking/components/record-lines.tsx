import { ValueLine } from "@/components/facts";
import { Column } from "@/components/stack";

export function RecordLines({ lines }: { lines: { label: string; value: string }[] }) {
  return (
    <Column gap="none">
      {lines.map((line) => (
        <ValueLine key={line.label} {...line} />
      ))}
    </Column>
  );
}
