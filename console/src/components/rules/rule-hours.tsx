import type { RuleWords } from "@kvarter/phrasebook";

export function RuleHours({ days, windows }: Pick<RuleWords, "days" | "windows">) {
  return (
    <span className="mr-auto">
      <span className="mr-1.5 font-semibold">{days}</span>{" "}
      <span className="font-mono text-[13px] text-muted-foreground">{windows.join(", ")}</span>
    </span>
  );
}
