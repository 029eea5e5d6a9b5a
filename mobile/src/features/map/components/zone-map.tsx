import type { ScreenBox } from "@kvarter/core";
import { memo, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { settleCamera, useCamera } from "../camera-store";
import { viewThrough, type Frame } from "../canvas/drawing";
import { MapCanvas } from "../canvas/map-canvas";
import { placePin, useFocus } from "../focus-store";
import { useKeepInView } from "../hooks/use-keep-in-view";
import { useMapMarks } from "../hooks/use-map-marks";
import { useZoneAreas } from "../hooks/use-zone-areas";
import { spotMarks } from "./map-marks";

interface ZoneMapProps {
  frame: Frame;
  covers: ScreenBox[];
  sheetHeight: number;
}

export const ZoneMap = memo(function ZoneMap({ frame, covers, sheetHeight }: ZoneMapProps) {
  const { t } = useTranslation("map");
  const { aimed, settled } = useCamera();
  // The card is painted first, and the map catches up.
  const { pin, fix } = useDeferredValue(useFocus());
  const view = useMemo(() => viewThrough(frame, settled), [frame, settled]);
  const { atlas, shapes, zones, highlights } = useZoneAreas(view, pin ?? fix);
  const marks = useMapMarks({ atlas, view, shapes, pin, fix, covers });
  useKeepInView(view, pin ?? fix);
  return (
    <MapCanvas
      label={t("map")}
      frame={frame}
      camera={aimed}
      zones={zones}
      highlights={highlights}
      marks={[...marks, ...spotMarks(pin, fix)]}
      creditsLift={sheetHeight}
      onTap={placePin}
      onSettle={settleCamera}
    />
  );
});
