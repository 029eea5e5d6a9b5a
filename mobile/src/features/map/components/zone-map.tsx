import { tallerView } from "@kvarter/core";
import { memo, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { afterPaint } from "@/shared/map/after-paint";
import { viewThrough, type Frame } from "@/shared/map/canvas/drawing";
import { MapCanvas } from "@/shared/map/canvas/map-canvas";
import { spotMarks } from "@/shared/map/map-marks";
import { useZoneAreas } from "@/shared/map/use-zone-areas";
import { placePin, useFocus } from "@/state/focus";
import { useStay } from "@/state/stay/store";
import { useViewedTime } from "@/state/viewed-time";
import { settleCamera, useCamera } from "../camera-store";
import { useKeepInView } from "../hooks/use-keep-in-view";
import { useMapMarks, type Corners } from "../hooks/use-map-marks";
import { useOverview } from "../hooks/use-overview";
import { useReadAhead } from "../hooks/use-read-ahead";
import { useCarMarks } from "./car-on-map";
import { DownloadNote } from "./download-note";
import { useSignMarks } from "./sign-marks";

interface ZoneMapProps {
  frame: Frame;
  /** How much is covered just now. The frame allows for the most that has been. */
  top: number;
  bottom: number;
  /** The card is folded to its heading. */
  folded: boolean;
  corners: Corners;
}

export const ZoneMap = memo(function ZoneMap(props: ZoneMapProps) {
  const { frame, top, bottom, folded, corners } = props;
  const { t } = useTranslation("map");
  const { aimed, settled } = useCamera();
  const { pin, fix } = useDeferredFocus();
  const view = useMemo(() => viewThrough(frame, settled), [frame, settled]);
  const uncovered = useMemo(
    () => tallerView(view, frame.top - top, frame.bottom - bottom),
    [view, frame, top, bottom],
  );
  const { at, until } = useViewedTime();
  const { zones, highlights, download, ...scene } = useZoneAreas(view, pin ?? fix, { at, until });
  const dots = useOverview(view);
  const areas = useMemo(() => [...zones, ...dots], [zones, dots]);
  const ownSigns = useSignMarks(view);
  const marks = useMapMarks({
    ...scene,
    view: uncovered,
    pin,
    fix,
    car: useStay(),
    ownSigns,
    corners,
  });
  const car = useCarMarks();
  useKeepInView(uncovered, pin ?? fix, { comparing: until !== null, folded });
  useReadAhead(view);
  return (
    <>
      <MapCanvas
        label={t("map")}
        frame={frame}
        camera={aimed}
        zones={areas}
        highlights={highlights}
        marks={[...marks, ...ownSigns, ...car, ...spotMarks(pin, fix)]}
        creditsLift={bottom}
        onTap={placePin}
        onSettle={settleCamera}
      />
      <DownloadNote state={download} spot={pin ?? fix} top={top + corners.chip.height} />
    </>
  );
});

/** The focus as it was in the last frame, so that redrawing the map never holds up the card. */
function useDeferredFocus() {
  const [focus, setFocus] = useState(useFocus.getState);
  useEffect(() => {
    const catchUp = () => afterPaint(() => setFocus(useFocus.getState()));
    catchUp();
    return useFocus.subscribe(catchUp);
  }, []);
  return focus;
}
