import type { CardWords, Remark } from "@kvarter/phrasebook";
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
  diesel: { tone: "caution", icon: "leaf-outline" },
};

/** Inter's average letter, as a share of the type size. Measuring would cost a second render. */
const LETTER_WIDTH = 0.52;
const MARGINS = 48;

/** The answer itself: headline, big figure, what follows, and what the driver must also know. */
export function Verdict({ words }: { words: CardWords }) {
  const Answer = useLargeText() ? StackedAnswer : TwoColumnAnswer;
  return (
    <Column gap="sm">
      <Answer {...words} />
      {words.remarks.length > 0 && <Remarks remarks={words.remarks} />}
    </Column>
  );
}

function TwoColumnAnswer({ headline, figure, follows }: CardWords) {
  const { width, fontScale } = useWindowDimensions();
  const letters =
    headline.length * typeface.pageTitle.fontSize +
    (figure?.value.length ?? 0) * typeface.figure.fontSize;
  const roomy = letters * LETTER_WIDTH * fontScale <= Math.min(width, size.column) - MARGINS;
  return (
    <Column gap="none">
      <Row spread align="baseline">
        <Text variant={roomy ? "pageTitle" : "title"}>{headline}</Text>
        {figure && (
          <Text variant="figure" ink={statusLook[figure.status].tone} style={styles.whole}>
            {figure.value}
          </Text>
        )}
      </Row>
      <Row spread align="flex-start">
        <Text variant="small" ink="quiet" style={styles.rest}>
          {follows}
        </Text>
        {figure && (
          <Text variant="small" ink="quiet" align="right" style={styles.caption}>
            {figure.caption}
          </Text>
        )}
      </Row>
    </Column>
  );
}

/** Once both columns wrap, they can be read across: "move by" runs into "19:00". */
function StackedAnswer({ headline, figure, follows }: CardWords) {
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
