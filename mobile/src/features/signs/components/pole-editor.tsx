import { SIGN_FACES } from "@kvarter/core";
import type { ReactNode } from "react";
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

/**
 * The pole as it is so far, beside the signs to pick from, or beside the photo that it has to match.
 * `text` is the pole in words.
 */
export function PoleEditor({ text, photo }: { text: string; photo: ReactNode }) {
  const styles = useSheet();
  const { t } = useTranslation("signs");
  const { signs, current } = usePole();
  const narrow = useNarrow();
  const sign = signs[current];
  const chosen = sign?.faceUnread ? undefined : sign?.face;
  const places = signs.length + (sign ? 0 : 1);
  const faceStyle = photo ? narrow && styles.third : [styles.third, styles.face];
  return (
    <Row gap="none" align="stretch" wrap={Boolean(photo)}>
      {photo && <View style={styles.half}>{photo}</View>}
      <View
        accessible
        role="img"
        aria-label={text ? t("pole.drawn", { text }) : t("pole.empty")}
        style={[styles.sky, Boolean(photo) && styles.half, places > 1 && styles.tall]}
      >
        <Pole signs={signs} vacant={!sign} whole={Boolean(photo)} />
      </View>
      <Column fill gap="sm" style={[styles.picker, Boolean(photo) && styles.ownRow]}>
        {places > 1 && <SignSwitch places={places} current={current} />}
        <Text variant="small" weight="semibold">
          {chosen ? t(`faces.${chosen}.name`) : t("pole.pick")}
        </Text>
        <Row wrap gap={narrow || photo ? "xs" : "sm"}>
          {SIGN_FACES.map((face) => (
            <OptionTile
              key={face}
              role="radio"
              label={t(`faces.${face}.name`)}
              chosen={face === chosen}
              onPress={() => pickFace(face)}
              style={faceStyle}
            >
              <FacePicture face={face} side={narrow || photo ? space.xxl : size.tile} />
            </OptionTile>
          ))}
          <OptionTile
            label={t("pole.add")}
            disabled={!sign || signs.length >= MOST_SIGNS}
            onPress={() => selectSign(signs.length)}
            style={[faceStyle, styles.add]}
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
  half: { width: "50%", minHeight: 232 },
  ownRow: { minWidth: "100%" },
  tall: { minHeight: 260 },
  picker: { justifyContent: "center", padding: space.md },
  switch: { marginBottom: space.sm },
  third: { flexBasis: "28%" },
  face: { minHeight: size.emphatic },
  add: {
    borderStyle: "dashed",
    borderColor: palette.tones.neutral.outline,
    backgroundColor: "transparent",
  },
}));
