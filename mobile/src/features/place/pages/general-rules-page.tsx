import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/card";
import { Icon, type IconName } from "@/components/icon";
import { Page } from "@/components/page";
import { Section } from "@/components/section";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useLargeText } from "@/hooks/use-screen-size";
import type { place } from "@/i18n/en/place";
import { corner, roadside, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

/** From the Road Traffic Act (færdselsloven), sections 28 and 29. */
const CLEARANCES = [
  ["junction", 10],
  ["crossing", 5],
  ["busStop", 12],
  ["railway", 30],
] as const;

export function GeneralRulesPage() {
  const styles = useSheet();
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const flexBasis = useLargeText() ? "100%" : "40%";
  return (
    <Page
      back
      overline={t("general.overline")}
      title={t("general.title")}
      facts={t("general.facts")}
    >
      <Section overline={t("general.sections.distances")}>
        <Row wrap align="stretch">
          {CLEARANCES.map(([from, meters]) => (
            <Card key={from} accessible style={[styles.clearance, { flexBasis }]}>
              <Text variant="figure" ink="caution">
                {phrases.distance(meters)}
              </Text>
              <Text variant="note" ink="second">
                {t(`general.distances.${from}`)}
              </Text>
            </Card>
          ))}
        </Row>
      </Section>
      <Section overline={t("general.sections.kerb")}>
        <Card>
          <Point name="solid" picture={<KerbLine dashes={1} />} />
          <Point name="broken" picture={<KerbLine dashes={3} />} />
          <Point name="driveway" picture={<Glyph name="bicycle-outline" />} />
        </Card>
      </Section>
      <Section overline={t("general.sections.signs")}>
        <Card>
          <Point name="weekday" picture={<Plate text="8-18" />} />
          <Point name="saturday" picture={<Plate text="(8-14)" />} />
          <Point name="sunday" picture={<Plate text="8-14" ink={roadside.red} />} />
          <Point name="always" picture={<Plate text="2 timer" />} />
          <Point
            name="private"
            picture={<Plate text="P" ink={roadside.white} ground={roadside.black} />}
          />
        </Card>
      </Section>
      <Section overline={t("general.sections.more")}>
        <Card>
          <Point name="disc" picture={<Glyph name="time-outline" />} />
          <Point name="fine" picture={<Glyph name="receipt-outline" />} />
        </Card>
      </Section>
    </Page>
  );
}

type PointName = keyof typeof place.general.points;

function Point({ name, picture }: { name: PointName; picture: ReactNode }) {
  const { t } = useTranslation("place");
  return (
    <Row accessible align="flex-start">
      <View aria-hidden>{picture}</View>
      <Column fill gap="none">
        <Text variant="small" weight="semibold">
          {t(`general.points.${name}.title`)}
        </Text>
        <Text variant="small" ink="quiet">
          {t(`general.points.${name}.text`)}
        </Text>
      </Column>
    </Row>
  );
}

function Plate({
  text,
  ink = roadside.black,
  ground = roadside.white,
}: {
  text: string;
  ink?: string;
  ground?: string;
}) {
  return (
    <View style={[useSheet().picture, { backgroundColor: ground }]}>
      <Text variant="small" weight="bold" allowFontScaling={false} style={{ color: ink }}>
        {text}
      </Text>
    </View>
  );
}

function KerbLine({ dashes }: { dashes: number }) {
  const styles = useSheet();
  return (
    <Row gap="xs" style={[styles.picture, styles.asphalt]}>
      {Array.from({ length: dashes }, (_, index) => (
        <View key={index} style={styles.paint} />
      ))}
    </Row>
  );
}

function Glyph({ name }: { name: IconName }) {
  return (
    <View style={useSheet().picture}>
      <Icon name={name} size={24} ink="accent" />
    </View>
  );
}

const useSheet = paletteStyles((palette) => ({
  clearance: { flexGrow: 1, gap: space.xs },
  picture: {
    width: 64,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.chip,
    borderWidth: 1,
    borderColor: palette.tones.neutral.outline,
    backgroundColor: palette.tile,
  },
  asphalt: { paddingHorizontal: space.sm, backgroundColor: roadside.black },
  paint: { flex: 1, height: 5, backgroundColor: roadside.yellow },
}));
