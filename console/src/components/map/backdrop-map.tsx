import { PLAIN_BACKDROP, boundsAround, type Bounds } from "@kvarter/core";
import { Map, useMap, type MapProps } from "@vis.gl/react-maplibre";
import { MapPinOff, Minus, Plus, Scan } from "lucide-react";
import type { MapLibreEvent } from "maplibre-gl";
import workerUrl from "maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url";
import { createContext, use, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { twMerge } from "tailwind-merge";
import { IconButton } from "@/components/button";
import { EmptyState } from "@/components/states";
import { useScheme } from "@/services/preferences";
import { Streets } from "./streets";

const FITTING = { padding: 36, maxZoom: 18, animate: false };

/** A map with nothing to frame opens where the last one was looking. */
let lastView = boundsAround({ lat: 55.68, lng: 12.56 }, 4000);

const ViewContext = createContext(lastView);

export const useViewBounds = () => use(ViewContext);

function ZoomButtons({ frame, follow }: { frame?: Bounds; follow?: unknown }) {
  const { t } = useTranslation();
  const map = useMap().current!;
  const fit = () => void (frame && map.fitBounds(frame, FITTING));
  const refit = useEffectEvent(fit);
  useEffect(() => refit(), [follow]);
  return (
    <div className="absolute top-3 right-3 flex flex-col rounded-control border border-input bg-popover shadow-float">
      <IconButton label={t("map.zoomIn")} icon={Plus} onClick={() => map.zoomIn()} />
      <IconButton label={t("map.zoomOut")} icon={Minus} onClick={() => map.zoomOut()} />
      {frame && <IconButton label={t("map.fit")} icon={Scan} onClick={fit} />}
    </div>
  );
}

export interface BackdropMapProps extends MapProps {
  /** What the map shows at first, and again whenever `follow` changes. */
  frame?: Bounds;
  follow?: unknown;
  className?: string;
}

/** The app's backdrop. Its children are drawn at once, whether or not the streets have come. */
export function BackdropMap({ frame, follow, className, children, ...rest }: BackdropMapProps) {
  const { t, i18n } = useTranslation();
  const scheme = useScheme();
  const look = `${scheme} ${i18n.language}`;
  const [view, setView] = useState<{ look: string; bounds: Bounds }>();
  const [failed, setFailed] = useState(false);
  const bounds = view?.look === look ? view.bounds : null;

  function noteView({ target }: Pick<MapLibreEvent, "target">) {
    const corners = target.getBounds().toArray().flat();
    lastView = corners.map((degrees) => Number(degrees.toFixed(5))) as Bounds;
    setView({ look, bounds: lastView });
  }

  return (
    <div aria-busy={!bounds && !failed} className={twMerge("relative isolate bg-muted", className)}>
      <Map
        key={look}
        workerUrl={workerUrl}
        mapStyle={PLAIN_BACKDROP[scheme]}
        initialViewState={{ bounds: frame ?? lastView, fitBoundsOptions: frame && FITTING }}
        minZoom={5}
        maxPitch={0}
        dragRotate={false}
        renderWorldCopies={false}
        cooperativeGestures
        attributionControl={{ compact: false }}
        locale={{
          "Map.Title": t("map.label"),
          "CooperativeGesturesHandler.WindowsHelpText": t("map.holdToZoom", { key: "Ctrl" }),
          "CooperativeGesturesHandler.MacHelpText": t("map.holdToZoom", { key: "⌘" }),
          "CooperativeGesturesHandler.MobileHelpText": t("map.twoFingers"),
        }}
        style={{ position: "absolute", font: "inherit" }}
        fadeDuration={0}
        onStyleData={bounds ? undefined : noteView}
        onMoveEnd={bounds ? noteView : undefined}
        onError={() => setFailed(true)}
        {...rest}
      >
        {bounds && (
          <ViewContext value={bounds}>
            <Streets scheme={scheme} language={i18n.language} />
            {children}
            <ZoomButtons frame={frame} follow={follow} />
          </ViewContext>
        )}
      </Map>
      {failed && !bounds && (
        <div className="absolute inset-0 flex">
          <EmptyState icon={MapPinOff} title={t("map.failed")} hint={t("map.failedHint")} />
        </div>
      )}
    </div>
  );
}

/** A line of text over the map. */
export function MapNote({ children }: { children: string }) {
  return (
    <p
      role="status"
      className="pointer-events-none absolute top-3 left-3 mr-16 rounded-control border border-input bg-popover px-3 py-1.5 text-[13px] font-medium shadow-float"
    >
      {children}
    </p>
  );
}
