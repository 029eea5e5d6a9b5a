import type { CardWords, Remark } from "@kvarter/phrasebook";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Icon, type IconName } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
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
  const { headline, figure, follows, remarks } = words;
  const { width, fontScale } = useWindowDimensions();
  const letters =
    headline.length * typeface.pageTitle.fontSize +
    (figure?.value.length ?? 0) * typeface.figure.fontSize;
  const roomy = letters * LETTER_WIDTH * fontScale <= Math.min(width, size.column) - MARGINS;
  return (
    <Column gap="sm">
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
      {remarks.length > 0 && <Remarks remarks={remarks} />}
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

export function RemarkLine({ icon, tone, text }: { icon: IconName; tone: ToneName; text: string }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={typeface.note.lineHeight} ink={tone} />
      <Text variant="note" weight="medium" ink="second">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  whole: { flexShrink: 0 },
  rest: { flex: 1 },
  caption: { maxWidth: "45%" },
});
