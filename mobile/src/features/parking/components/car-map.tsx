import type { LatLng } from "@kvarter/core";
import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/text";
import { MiniMap } from "@/shared/map/mini-map";
import { useCarDistance } from "@/shared/stay/use-car-distance";
import { useFocus } from "@/state/focus";
import { TIGHT_TEXT_SCALE, corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

/** The car and, once they have walked away from it, the driver. */
export function CarMap({ car: { lat, lng } }: { car: LatLng }) {
  const styles = useSheet();
  const { t } = useTranslation("parking");
  const spot = useMemo(() => ({ lat, lng }), [lat, lng]);
  const distance = useCarDistance(spot);
  const following = useIsFocused() && distance !== null;
  const position = useFocus(({ fix }) => (following ? fix : null));
  return (
    <View>
      <MiniMap parked spot={spot} position={position} />
      {distance && (
        <Text
          variant="note"
          weight="semibold"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.distance}
        >
          {t("car.away", { distance })}
        </Text>
      )}
    </View>
  );
}

const useSheet = paletteStyles((palette) => ({
  distance: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    overflow: "hidden",
    borderRadius: corner.control,
    backgroundColor: palette.card,
  },
}));
