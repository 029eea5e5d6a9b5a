import type { Answer, CardWords, Remark } from "@kvarter/phrasebook";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { IconName } from "@/components/icon";
import { RemarkLine } from "@/components/remark-line";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useLargeText } from "@/hooks/use-screen-size";
import { statusLook } from "@/theme/status-look";
import { size, typeface, type ToneName } from "@/theme/tokens";

const REMARK_LOOKS: Record<Remark["kind"], { tone: ToneName; icon: IconName }> = {
  price: statusLook.paid,
  limit: statusLook.time_limited,
  ban: statusLook.no_parking,
  doubt: statusLook.unknown,
  bay: statusLook.free,
  condition: { tone: "caution", icon: "alert-circle-outline" },
  diesel: { tone: "caution", icon: "leaf-outline" },
};

/** Inter's average letter, as a share of the type size. Measuring would cost a second render. */
const LETTER_WIDTH = 0.52;
const MARGINS = 48;

const lettersOf = ({ headline, figure }: Answer) =>
  headline.length * typeface.pageTitle.fontSize +
  (figure?.value.length ?? 0) * typeface.figure.fontSize;

/** The answer itself: headline, big figure, what follows, and what the driver must also know. */
export function Verdict({ words, compact }: { words: CardWords; compact?: boolean }) {
  const Shown = useLargeText() ? StackedAnswer : TwoColumnAnswer;
  const { width, fontScale } = useWindowDimensions();
  const answers = [words, ...words.remarks.flatMap(({ large }) => large ?? [])];
  const remarks = words.remarks.filter(({ large }) => !large);
  const widest = Math.max(...answers.map(lettersOf)) * LETTER_WIDTH * fontScale;
  const small = Boolean(compact) || answers.length > 1;
  const roomy = !small && widest <= Math.min(width, size.column) - MARGINS;
  return (
    <Column gap={compact ? "xs" : "sm"}>
      {answers.map((answer, index) => (
        <Shown key={index} answer={answer} roomy={roomy} small={small} />
      ))}
      {remarks.length > 0 && <Remarks remarks={remarks} />}
    </Column>
  );
}

interface AnswerProps {
  answer: Answer;
  /** The headline has room for its full size. */
  roomy: boolean;
  small: boolean;
}

function TwoColumnAnswer({ answer: { headline, figure, follows }, roomy, small }: AnswerProps) {
  const beneath = small ? "note" : "small";
  return (
    <Column gap="none">
      <Row spread align="baseline">
        <Text variant={roomy ? "pageTitle" : "title"}>{headline}</Text>
        {figure && (
          <Text
            variant={small ? "pageTitle" : "figure"}
            weight="bold"
            ink={statusLook[figure.status].tone}
            style={styles.whole}
          >
            {figure.value}
          </Text>
        )}
      </Row>
      <Row spread align="flex-start">
        <Text variant={beneath} ink="quiet" style={styles.rest}>
          {follows}
        </Text>
        {figure && (
          <Text variant={beneath} ink="quiet" align="right" style={styles.caption}>
            {figure.caption}
          </Text>
        )}
      </Row>
    </Column>
  );
}

/** Once both columns wrap, they can be read across: "move by" runs into "19:00". */
function StackedAnswer({ answer: { headline, figure, follows } }: AnswerProps) {
  return (
    <Column gap="none">
      <Text variant="title">{headline}</Text>
      {follows !== null && (
        <Text variant="small" ink="quiet">
          {follows}
        </Text>
      )}
      {figure && (
        <Row wrap gap="sm" align="baseline">
          <Text variant="title" weight="bold" ink={statusLook[figure.status].tone}>
            {figure.value}
          </Text>
          <Text variant="small" ink={statusLook[figure.status].tone}>
            {figure.caption}
          </Text>
        </Row>
      )}
    </Column>
  );
}

export function Remarks({ remarks }: { remarks: readonly Remark[] }) {
  return (
    <Column gap="xs">
      {remarks.map(({ kind, text }, index) => (
        <RemarkLine key={index} {...REMARK_LOOKS[kind]} text={text} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  whole: { flexShrink: 0 },
  rest: { flex: 1 },
  caption: { maxWidth: "45%" },
});
