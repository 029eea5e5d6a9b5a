import { clamp } from "es-toolkit/math";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { useSize, type Size } from "@/hooks/use-size";
import { corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import type { PolePhoto } from "../../store";

/** Centres a point of the picture in the pane, as far as the picture reaches. */
const offset = (pane: number, picture: number, centre: number) =>
  picture < pane ? (pane - picture) / 2 : clamp(pane / 2 - centre * picture, pane - picture, 0);

function placed({ part, area }: PolePhoto, pane: Size) {
  const scale = Math.min(
    pane.width / (area.width * part.width),
    pane.height / (area.height * part.height),
  );
  const [width, height] = [part.width * scale, part.height * scale];
  return {
    width,
    height,
    left: offset(pane.width, width, area.x + area.width / 2),
    top: offset(pane.height, height, area.y + area.height / 2),
  };
}

/** The photo, enlarged until its signs fill the parent. */
export function PhotoPane({ photo, onPress }: { photo: PolePhoto; onPress(): void }) {
  const styles = useSheet();
  const { t } = useTranslation("signs");
  const [pane, measure] = useSize({ width: 0, height: 0 });
  return (
    <Touchable
      aria-label={t("photo.yours")}
      onPress={onPress}
      onLayout={measure}
      style={styles.pane}
    >
      <Image
        aria-hidden
        source={{ uri: photo.part.uri }}
        style={[styles.picture, placed(photo, pane)]}
      />
      <View style={styles.badge}>
        <Icon name="crop-outline" size={16} />
      </View>
    </Touchable>
  );
}

const useSheet = paletteStyles((palette) => ({
  pane: { flex: 1, overflow: "hidden", backgroundColor: palette.track },
  picture: { position: "absolute" },
  badge: {
    position: "absolute",
    left: space.sm,
    top: space.sm,
    padding: 6,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
}));
