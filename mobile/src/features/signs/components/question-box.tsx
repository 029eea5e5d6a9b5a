import { Button } from "@/components/button";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

interface QuestionBoxProps {
  question: string;
  why: string;
  /** Left out where the answer is given with the page's own controls. */
  no?: string;
  yes?: string;
  onAnswer?(yes: boolean): void;
}

/** Something that only the driver can see. Neither answer is made to look like the usual one. */
export function QuestionBox({ question, why, no, yes, onAnswer }: QuestionBoxProps) {
  return (
    <Column gap="sm" style={useSheet().box}>
      <Column gap="none" aria-live="polite">
        <Text variant="small" weight="semibold" ink="info">
          {question}
        </Text>
        <Text variant="note" ink="second">
          {why}
        </Text>
      </Column>
      {onAnswer && (
        <Row wrap gap="sm">
          {no && <Button fill compact look="soft" label={no} onPress={() => onAnswer(false)} />}
          {yes && (
            <Button
              fill
              compact
              look={no ? "soft" : "solid"}
              label={yes}
              onPress={() => onAnswer(true)}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const useSheet = paletteStyles(({ tones }) => ({
  box: {
    width: "100%",
    padding: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: tones.info.outline,
    backgroundColor: tones.info.wash,
  },
}));
