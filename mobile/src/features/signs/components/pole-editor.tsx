import { SIGN_FACES } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useNarrow } from "@/hooks/use-screen-size";
import { size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { FacePicture } from "../drawings/face";
import { Pole } from "../drawings/pole";
import { pickFace, selectSign, usePole } from "../store";
import { OptionTile } from "./option-tile";

const MOST_SIGNS = 3;

/** The pole as it is so far, beside the signs to pick from. `text` is the pole in words. */
export function PoleEditor({ text }: { text: string }) {
  const styles = useSheet();
  const { t } = useTranslation("signs");
  const { signs, current } = usePole();
  const narrow = useNarrow();
  const sign = signs[current];
  const places = signs.length + (sign ? 0 : 1);
  return (
    <Row gap="none" align="stretch">
      <View
        accessible
        role="img"
        aria-label={text ? t("pole.drawn", { text }) : t("pole.empty")}
        style={[styles.sky, places > 1 && styles.tall]}
      >
        <Pole signs={signs} vacant={!sign} />
      </View>
      <Column fill gap="sm" style={styles.picker}>
        {places > 1 && <SignSwitch places={places} current={current} />}
        <Text variant="small" weight="semibold">
          {sign ? t(`faces.${sign.face}.name`) : t("pole.pick")}
        </Text>
        <Row wrap gap={narrow ? "xs" : "sm"}>
          {SIGN_FACES.map((face) => (
            <OptionTile
              key={face}
              role="radio"
              label={t(`faces.${face}.name`)}
              chosen={face === sign?.face}
              onPress={() => pickFace(face)}
              style={styles.face}
            >
              <FacePicture face={face} side={narrow ? space.xxl : size.tile} />
            </OptionTile>
          ))}
          <OptionTile
            label={t("pole.add")}
            disabled={!sign || signs.length >= MOST_SIGNS}
            onPress={() => selectSign(signs.length)}
            style={[styles.face, styles.add]}
          >
            <Icon name="add" size={24} ink="accent" />
          </OptionTile>
        </Row>
      </Column>
    </Row>
  );
}

function SignSwitch({ places, current }: { places: number; current: number }) {
  const { t } = useTranslation("signs");
  return (
    <Row role="radiogroup" aria-label={t("pole.signs")} gap="xs" wrap style={useSheet().switch}>
      {Array.from({ length: places }, (_, at) => {
        const label = t("pole.numbered", { number: at + 1 });
        return (
          <OptionTile
            key={at}
            role="radio"
            label={label}
            chosen={at === current}
            onPress={() => selectSign(at)}
          >
            <Text variant="caption" weight="semibold">
              {label}
            </Text>
          </OptionTile>
        );
      })}
    </Row>
  );
}

const useSheet = paletteStyles((palette) => ({
  sky: {
    width: "40%",
    minHeight: 196,
    overflow: "hidden",
    backgroundColor: palette.tones.info.fill,
  },
  tall: { minHeight: 260 },
  picker: { justifyContent: "center", padding: space.md },
  switch: { marginBottom: space.sm },
  face: { flexBasis: "28%", minHeight: size.emphatic },
  add: {
    borderStyle: "dashed",
    borderColor: palette.tones.neutral.outline,
    backgroundColor: "transparent",
  },
}));
