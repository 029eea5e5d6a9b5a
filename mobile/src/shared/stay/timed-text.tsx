import { Text, type Ink } from "@/components/text";

interface TimedTextProps {
  text: string;
  variant?: "body" | "note";
  ink?: Ink;
  timeInk?: Ink;
}

/** A line whose clock times are set in mono. */
export function TimedText({ text, variant, ink, timeInk = ink }: TimedTextProps) {
  return (
    <Text variant={variant} weight="semibold" ink={ink}>
      {text.split(/(\d\d:\d\d)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={variant} weight="mono" ink={timeInk}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
