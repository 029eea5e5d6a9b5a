import { ZONE_KINDS } from "@kvarter/core";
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
import { CarParkSign } from "@/shared/map/map-marks";
import { zonePaint } from "@/theme/map-look";
import { statusLook } from "@/theme/status-look";
import { size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

export function LegendButton() {
  const { t } = useTranslation("map");
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon="layers-outline" label={t("legend.title")} onPress={() => setOpen(true)} />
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
        <Entry name={t("carPark.name")} meaning={t("carPark.meaning")}>
          <CarParkSign />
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

const useSheet = paletteStyles((palette) => ({
  sample: { width: size.tile, alignItems: "center" },
  kerb: {
    width: space.xxl,
    height: space.sm,
    backgroundColor: zonePaint(palette, "no_parking", true).fill,
    transform: [{ rotate: "-30deg" }],
  },
}));
