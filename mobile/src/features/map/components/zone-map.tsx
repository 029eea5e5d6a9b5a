import { heightened } from "@kvarter/core";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { settleCamera, useCamera } from "../camera-store";
import { viewThrough, type Frame } from "../canvas/drawing";
import { MapCanvas } from "../canvas/map-canvas";
import { placePin } from "../focus-store";
import { useKeepInView } from "../hooks/use-keep-in-view";
import { useMapMarks } from "../hooks/use-map-marks";
import { usePaintedFocus } from "../hooks/use-painted-focus";
import { useReadAhead } from "../hooks/use-read-ahead";
import type { Size } from "../hooks/use-size";
import { useZoneAreas } from "../hooks/use-zone-areas";
import { spotMarks } from "./map-marks";

interface ZoneMapProps {
  frame: Frame;
  /** How much is covered just now. The frame allows for the most that has been. */
  top: number;
  bottom: number;
  /** The size of the buttons in the lower right corner. */
  buttons: Size;
}

export const ZoneMap = memo(function ZoneMap({ frame, top, bottom, buttons }: ZoneMapProps) {
  const { t } = useTranslation("map");
  const { aimed, settled } = useCamera();
  const { pin, fix } = usePaintedFocus();
  const view = useMemo(() => viewThrough(frame, settled), [frame, settled]);
  const uncovered = useMemo(
    () => heightened(view, frame.top - top, frame.bottom - bottom),
    [view, frame, top, bottom],
  );
  const { atlas, shapes, zones, highlights } = useZoneAreas(view, pin ?? fix);
  const marks = useMapMarks({ atlas, view: uncovered, shapes, pin, fix, buttons });
  useKeepInView(uncovered, pin ?? fix);
  useReadAhead(view);
  return (
    <MapCanvas
      label={t("map")}
      frame={frame}
      camera={aimed}
      zones={zones}
      highlights={highlights}
      marks={[...marks, ...spotMarks(pin, fix)]}
      creditsLift={bottom}
      onTap={placePin}
      onSettle={settleCamera}
    />
  );
});
