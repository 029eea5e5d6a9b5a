import { Text, type Ink } from "@/components/text";

/** A line whose clock times are set in mono. */
export function TimedText({
  text,
  ink,
  timeInk = ink,
}: {
  text: string;
  ink?: Ink;
  timeInk?: Ink;
}) {
  return (
    <Text weight="semibold" ink={ink}>
      {text.split(/(\d\d:\d\d)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} weight="mono" ink={timeInk}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
