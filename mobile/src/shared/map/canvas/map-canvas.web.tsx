import "maplibre-gl/dist/maplibre-gl.css";
import { ZONE_SLOTS, metersPerDegreeLng, toGround } from "@kvarter/core";
import { Layer, Map, Marker, Source } from "@vis.gl/react-maplibre";
import type { MapRef } from "@vis.gl/react-maplibre";
import { memo, useEffect, useEffectEvent, useState } from "react";
import { BackdropNotes } from "./backdrop/backdrop-notes";
import { Clearings } from "./backdrop/clearings";
import { useBackdrop } from "./backdrop/use-backdrop";
import { GLIDE_MS, middleOf, riseOf, viewThrough } from "./drawing";
import type { Area, CanvasProps, Mark } from "./drawing";
import { FlatCanvas, MarkContent, markStyle } from "./flat-canvas";

/** Put there by metro.config.js. Without it MapLibre silently draws nothing. */
const WORKER_URL = "/dist/maplibre-gl-worker.mjs";

/** At zoom 0, the 360 degrees of the world are 512 points wide. */
const widestScale = (lat: number) => (metersPerDegreeLng(lat) * 360) / 512;

/** MapLibre centres on the whole frame, and a camera on the part that is not covered. */
function aimOf({ frame, camera }: Pick<CanvasProps, "frame" | "camera">) {
  const middle = { x: frame.width / 2, y: frame.height / 2 - frame.top };
  const zoom = Math.log2(widestScale(camera.centre.lat) / camera.metersPerPoint);
  return { center: toGround(viewThrough(frame, camera), middle), zoom };
}

export function MapCanvas(props: CanvasProps) {
  const { frame, camera, still, onTap, onSettle } = props;
  const [map, setMap] = useState<MapRef | null>(null);
  const [unusable, setUnusable] = useState(false);
  const [settled, setSettled] = useState(camera);
  const backdrop = useBackdrop(map);
  const aim = aimOf(props);

  const glide = useEffectEvent(() => map?.easeTo({ ...aim, duration: GLIDE_MS }));
  useEffect(() => void glide(), [map, camera]);

  function report() {
    // A map on a hidden page has no size.
    if (!map || map.isMoving() || !map.getContainer().clientWidth) return;
    const { lat, lng } = map.unproject(middleOf(frame));
    const resting = { centre: { lat, lng }, metersPerPoint: widestScale(lat) / 2 ** map.getZoom() };
    onSettle(resting);
    return resting;
  }
  const reframe = useEffectEvent(report);
  useEffect(() => void reframe(), [frame]);

  if (unusable) return <FlatCanvas {...props} />;
  return (
    <Map
      ref={setMap}
      workerUrl={WORKER_URL}
      mapStyle={backdrop}
      style={{ position: "absolute", isolation: "isolate" }}
      locale={{ "Map.Title": props.label }}
      initialViewState={{ latitude: aim.center.lat, longitude: aim.center.lng, zoom: aim.zoom }}
      minZoom={4}
      maxZoom={19}
      maxPitch={0}
      dragRotate={false}
      dragPan={!still}
      scrollZoom={!still}
      doubleClickZoom={!still}
      attributionControl={false}
      onStyleData={({ target }) => {
        target.touchZoomRotate.disableRotation();
        target.keyboard.disableRotation();
      }}
      onClick={({ lngLat }) => onTap({ lat: lngLat.lat, lng: lngLat.wrap().lng })}
      onMoveEnd={() => setSettled(report() ?? settled)}
      onError={({ target }) => setUnusable(!target)}
    >
      <Areas id="zones" areas={props.zones} />
      <Areas id="highlights" areas={props.highlights} />
      <Clearings marks={props.marks} />
      {props.marks.map((mark) => (
        <WebMark key={mark.key} mark={mark} />
      ))}
      <BackdropNotes backdrop={backdrop} camera={settled} lift={props.creditsLift ?? 0} />
    </Map>
  );
}

const WebMark = memo(function WebMark({ mark }: { mark: Mark }) {
  return (
    <Marker
      latitude={mark.point.lat}
      longitude={mark.point.lng}
      offset={[0, -riseOf(mark)]}
      style={markStyle(mark)}
      onClick={({ originalEvent }) => {
        originalEvent.stopPropagation();
        mark.action?.onPress();
      }}
    >
      <MarkContent mark={mark} />
    </Marker>
  );
});

const Areas = memo(function Areas({ id, areas }: { id: string; areas: Area[] }) {
  const features = areas.map(({ rings, ...properties }) => ({
    type: "Feature" as const,
    geometry: { type: "Polygon" as const, coordinates: rings },
    properties,
  }));
  return (
    <Source id={id} type="geojson" data={{ type: "FeatureCollection", features }}>
      <Layer
        id={id}
        beforeId={ZONE_SLOTS.fills}
        type="fill"
        filter={["!", ["has", "raised"]]}
        paint={{ "fill-color": ["get", "fill"] }}
      />
      <Layer
        id={`${id}-raised`}
        beforeId={ZONE_SLOTS.lines}
        type="fill"
        filter={["has", "raised"]}
        paint={{ "fill-color": ["get", "fill"] }}
      />
      <Layer
        id={`${id}-outlines`}
        beforeId={ZONE_SLOTS.lines}
        type="line"
        layout={{ "line-join": "round" }}
        paint={{ "line-color": ["get", "stroke"], "line-width": ["get", "strokeWidth"] }}
      />
    </Source>
  );
});
