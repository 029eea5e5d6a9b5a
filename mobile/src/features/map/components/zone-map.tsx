import { tallerView } from "@kvarter/core";
import { memo, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Size } from "@/hooks/use-size";
import { viewThrough, type Frame } from "@/shared/map/canvas/drawing";
import { MapCanvas } from "@/shared/map/canvas/map-canvas";
import { spotMarks } from "@/shared/map/map-marks";
import { useZoneAreas } from "@/shared/map/use-zone-areas";
import { placePin, useFocus } from "@/state/focus";
import { settleCamera, useCamera } from "../camera-store";
import { useKeepInView } from "../hooks/use-keep-in-view";
import { useMapMarks } from "../hooks/use-map-marks";
import { useReadAhead } from "../hooks/use-read-ahead";
import { useCarMarks } from "./car-on-map";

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
  const { pin, fix } = useDeferredFocus();
  const view = useMemo(() => viewThrough(frame, settled), [frame, settled]);
  const uncovered = useMemo(
    () => tallerView(view, frame.top - top, frame.bottom - bottom),
    [view, frame, top, bottom],
  );
  const { placeIndex, shapes, zones, highlights } = useZoneAreas(view, pin ?? fix);
  const marks = useMapMarks({ placeIndex, view: uncovered, shapes, pin, fix, buttons });
  const car = useCarMarks();
  useKeepInView(uncovered, pin ?? fix);
  useReadAhead(view);
  return (
    <MapCanvas
      label={t("map")}
      frame={frame}
      camera={aimed}
      zones={zones}
      highlights={highlights}
      marks={[...marks, ...car, ...spotMarks(pin, fix)]}
      creditsLift={bottom}
      onTap={placePin}
      onSettle={settleCamera}
    />
  );
});

/** The focus as it was in the last frame, so that redrawing the map never holds up the card. */
function useDeferredFocus() {
  const [focus, setFocus] = useState(useFocus.getState);
  useEffect(() => {
    const catchUp = () => requestAnimationFrame(() => setTimeout(setFocus, 0, useFocus.getState));
    catchUp();
    return useFocus.subscribe(catchUp);
  }, []);
  return focus;
}
