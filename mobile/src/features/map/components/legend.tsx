import { PRICE_SHADES, ZONE_KINDS } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, RoundButton } from "@/components/button";
import { Divider } from "@/components/card";
import { IconTile } from "@/components/icon";
import { Sheet } from "@/components/overlay";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { overviewPaint, zonePaint, type AreaPaint } from "@/theme/map-look";
import { statusLook } from "@/theme/status-look";
import { TIGHT_TEXT_SCALE, corner, size, space } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import { CarParkMark, TermsLabel } from "./place-marks";

export function LegendButton() {
  const { t } = useTranslation("map");
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon="information-circle-outline"
        label={t("legend.title")}
        onPress={() => setOpen(true)}
      />
      {open && <Legend onClose={() => setOpen(false)} />}
    </>
  );
}

function Legend({ onClose }: { onClose(): void }) {
  const styles = useSheet();
  const { t } = useTranslation("map", { keyPrefix: "legend" });
  const generalRules = useTranslation("place").t("general.title");
  const { names } = usePhrases();
  const navigation = useNavigation();
  return (
    <Sheet title={t("title")} note={t("note")} onClose={onClose}>
      <Column>
        <PriceScale />
        {ZONE_KINDS.map((kind) => (
          <Entry key={kind} name={names.zoneKind[kind]} meaning={t(`kinds.${kind}`)}>
            <IconTile name={statusLook[kind].icon} tone={statusLook[kind].tone} />
          </Entry>
        ))}
        <Entry name={t("blank.name")} meaning={t("blank.meaning")}>
          <IconTile name={statusLook.no_data.icon} tone={statusLook.no_data.tone} />
        </Entry>
        <Divider />
        <Entry name={t("kerb.name")} meaning={t("kerb.meaning")}>
          <View style={styles.kerb} />
        </Entry>
        <Entry name={t("bay.name")} meaning={t("bay.meaning")}>
          <TermsLabel text="" status="no_parking" bay="disabled" callout={false} />
        </Entry>
        <Entry name={t("carPark.name")} meaning={t("carPark.meaning")}>
          <CarParkMark count={1} />
        </Entry>
        <Entry name={t("dot.name")} meaning={t("dot.meaning")}>
          <View style={styles.dot} />
        </Entry>
      </Column>
      <Button
        look="soft"
        icon="book-outline"
        label={generalRules}
        onPress={() => {
          onClose();
          navigation.navigate("GeneralRules");
        }}
      />
    </Sheet>
  );
}

function PriceScale() {
  const styles = useSheet();
  const palette = usePalette();
  const { t } = useTranslation("map", { keyPrefix: "legend" });
  return (
    <Column gap="xs">
      <Text variant="overline" ink="quiet">
        {t("priceScale")}
      </Text>
      <Row gap="xs">
        {PRICE_SHADES.map((price, shade) => {
          const next = PRICE_SHADES[shade + 1];
          const paint = zonePaint(palette, { size: "district", color: "paid", shade });
          return (
            <View key={price} style={styles.ground}>
              <View style={[styles.shade, painted(paint)]}>
                <Text
                  variant="note"
                  weight="semibold"
                  align="center"
                  maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                >
                  {next ? `${price}–${next - 1}` : `${price}+`}
                </Text>
              </View>
            </View>
          );
        })}
      </Row>
    </Column>
  );
}

function Entry(props: { name: string; meaning: string; children: ReactNode }) {
  return (
    <Row>
      <View aria-hidden style={useSheet().sample}>
        {props.children}
      </View>
      <Column fill gap="none">
        <Text variant="small" weight="semibold">
          {props.name}
        </Text>
        <Text variant="note" ink="quiet">
          {props.meaning}
        </Text>
      </Column>
    </Row>
  );
}

function painted({ fill, stroke, strokeWidth }: AreaPaint) {
  return { backgroundColor: fill, borderColor: stroke, borderWidth: strokeWidth };
}

const useSheet = paletteStyles((palette) => ({
  sample: { width: size.tile, alignItems: "center" },
  ground: { flex: 1, borderRadius: corner.chip, backgroundColor: palette.map.land },
  shade: { paddingVertical: space.sm, borderRadius: corner.chip },
  kerb: {
    ...painted(zonePaint(palette, { size: "kerb", color: "time_limited", shade: 0 })),
    width: space.xxl,
    height: space.sm,
    transform: [{ rotate: "-30deg" }],
  },
  dot: {
    ...painted(overviewPaint(palette)),
    width: space.md,
    height: space.md,
    borderRadius: corner.pill,
  },
}));
