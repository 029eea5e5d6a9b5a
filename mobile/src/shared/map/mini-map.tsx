import type { LatLng, Spot } from "@kvarter/core";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNow } from "@/hooks/use-now";
import { useSize, type Size } from "@/hooks/use-size";
import { corner } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { afterPaint } from "./after-paint";
import { viewThrough } from "./canvas/drawing";
import { MapCanvas } from "./canvas/map-canvas";
import { cameraForBoth, carMark } from "./car-mark";
import { spotMarks } from "./map-marks";
import { useZoneAreas } from "./use-zone-areas";

const HEIGHT = { oneMark: 160, twoMarks: 220 };

interface MiniMapProps {
  spot: Spot;
  /** The car stands on the spot. */
  parked?: boolean;
  /** The driver's position, to keep in view too. */
  position?: LatLng | null;
  /** With it, a tap chooses another spot. */
  onMove?(spot: LatLng): void;
}

/** The streets around a spot. Starting a map keeps JavaScript busy, so its page is painted first. */
export function MiniMap(props: MiniMapProps) {
  const styles = useSheet();
  const [{ width }, measure] = useSize();
  const height = props.position ? HEIGHT.twoMarks : HEIGHT.oneMark;
  const [started, setStarted] = useState(false);
  useEffect(() => afterPaint(() => setStarted(true)), []);
  return (
    <View onLayout={measure} style={[styles.frame, { height }, !props.onMove && styles.picture]}>
      {started && <Streets {...props} width={width} height={height} />}
    </View>
  );
}

function Streets({ spot, parked, position = null, onMove, width, height }: MiniMapProps & Size) {
  const { t } = useTranslation("map");
  const { lat, lng } = spot;
  const frame = useMemo(() => ({ width, height, top: 0, bottom: 0 }), [width, height]);
  const camera = useMemo(
    () => cameraForBoth({ lat, lng }, position ?? { lat, lng }, frame),
    [lat, lng, position, frame],
  );
  const [settled, setSettled] = useState(camera);
  const view = useMemo(() => viewThrough(frame, settled), [frame, settled]);
  const { zones, highlights } = useZoneAreas(view, spot, { at: useNow(), faint: true });
  return (
    <MapCanvas
      still
      label={t("miniMap")}
      frame={frame}
      camera={camera}
      zones={zones}
      highlights={highlights}
      marks={parked ? [carMark(spot), ...spotMarks(null, position)] : spotMarks(spot)}
      onTap={(point) => onMove?.(point)}
      onSettle={setSettled}
    />
  );
}

const useSheet = paletteStyles((palette) => ({
  frame: {
    overflow: "hidden",
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.map.land,
  },
  picture: { pointerEvents: "none" },
}));
