import type { LatLng, Spot } from "@kvarter/core";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSize } from "@/hooks/use-size";
import { corner } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { STREET_SCALE, viewThrough } from "./canvas/drawing";
import { MapCanvas } from "./canvas/map-canvas";
import { spotMarks } from "./map-marks";
import { useZoneAreas } from "./use-zone-areas";

const HEIGHT = 160;

/** The streets around a spot. With `onMove`, a tap chooses another spot. */
export function MiniMap({ spot, onMove }: { spot: Spot; onMove?(spot: LatLng): void }) {
  const styles = useSheet();
  const { t } = useTranslation("map");
  const [{ width }, measure] = useSize();
  const { lat, lng } = spot;
  const frame = useMemo(() => ({ width, height: HEIGHT, top: 0, bottom: 0 }), [width]);
  const camera = useMemo(
    () => ({ centre: { lat, lng }, metersPerPoint: STREET_SCALE }),
    [lat, lng],
  );
  const [settled, setSettled] = useState(camera);
  const view = useMemo(() => viewThrough(frame, settled), [frame, settled]);
  const { zones, highlights } = useZoneAreas(view, spot);
  return (
    <View onLayout={measure} style={[styles.frame, !onMove && styles.picture]}>
      <MapCanvas
        still
        label={t("miniMap")}
        frame={frame}
        camera={camera}
        zones={zones}
        highlights={highlights}
        marks={spotMarks(spot)}
        onTap={(point) => onMove?.(point)}
        onSettle={setSettled}
      />
    </View>
  );
}

const useSheet = paletteStyles((palette) => ({
  frame: {
    height: HEIGHT,
    overflow: "hidden",
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.map.land,
  },
  picture: { pointerEvents: "none" },
}));
