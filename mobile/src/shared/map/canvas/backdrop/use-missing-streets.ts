import { BACKDROP_RETRY_MS } from "@kvarter/core";
import { useMap } from "@vis.gl/react-maplibre";
import type { LngLatBounds, MapRef, StyleSpecification } from "@vis.gl/react-maplibre";
import { debounce } from "es-toolkit/function";
import { useEffect, useEffectEvent, useState } from "react";

/** Further out than these, no map shows streets, or their names. */
const STREETS_ZOOM = 11;
const NAMES_ZOOM = 14;
const STRIP_POINTS = 32;
/** A map whose server hangs is never idle, so it is also looked at once it has been still this long. */
const PATIENCE_MS = 2500;

export type Missing = "names" | "streets" | "map";

const isPlain = ({ sources }: StyleSpecification) => Object.keys(sources).length === 0;

function missingFrom(map: MapRef, style: StyleSpecification, covered: number): Missing | null {
  if (isPlain(style)) return "map";
  const layersOf = (subject: string) =>
    style.layers
      .filter(({ metadata }) => (metadata as { subject?: string } | undefined)?.subject === subject)
      .map(({ id }) => id)
      .filter((id) => map.getLayer(id));
  const roads = layersOf("roads");
  // Only our own style says which of its layers are streets.
  if (roads.length === 0 || map.getZoom() < STREETS_ZOOM) return null;
  const { clientWidth: width, clientHeight } = map.getContainer();
  const height = clientHeight - covered;
  const within = (layers: string[], left = 0, top = 0, right = width, bottom = height) =>
    map.queryRenderedFeatures(
      [
        [left, top],
        [right, bottom],
      ],
      { layers },
    );
  const isEnough = ({ properties }: ReturnType<typeof within>[number]) =>
    properties.name || map.getZoom() < NAMES_ZOOM;
  // In a town, where there is most to look through, a strip of the view settles it.
  if (within(roads, 0, 0, STRIP_POINTS).some(isEnough) || within(roads).some(isEnough)) return null;
  // A road that only grazes a corner leaves the screen empty. In Copenhagen's own map, the gaps
  // between the blocks are the streets.
  const layers = [...roads, ...layersOf("buildings")];
  const inTheMiddle = within(layers, width / 4, height / 4, width * 0.75, height * 0.75);
  if (inTheMiddle.length > 0) return "names";
  return map.loaded() ? "streets" : "map";
}

/** What the map in view lacks for telling where one is. The card covers so much of its bottom. */
export function useMissingStreets(style: StyleSpecification, covered: number): Missing | null {
  const map = useMap().current!;
  const [missing, setMissing] = useState<Missing | null>(null);
  const lackNow = useEffectEvent(() => missingFrom(map, style, covered));
  useEffect(() => {
    // Looking takes some milliseconds in a city, and a tap on the map must not pay them.
    let seen = false;
    let failedAt = -Infinity;
    let lackingGround: LngLatBounds | null = null;
    function say(lack: Missing | null) {
      // A map that has not come is missing everywhere.
      lackingGround = lack && lack !== "map" ? map.getBounds() : null;
      setMissing(lack);
    }
    function look() {
      if (seen) return;
      const lack = lackNow();
      const failing = performance.now() - failedAt < BACKDROP_RETRY_MS + PATIENCE_MS;
      seen = !lack;
      say(lack === "streets" && failing ? "map" : lack);
    }
    const lookLater = debounce(look, PATIENCE_MS);
    lookLater();
    const listening = [
      map.on("move", () => lackingGround?.intersects(map.getBounds()) === false && say(null)),
      map.on("moveend", () => (seen = false)),
      map.on("render", lookLater),
      map.on("error", () => (failedAt = performance.now())),
      map.on("idle", () => isPlain(style) || look()),
    ];
    return () => {
      lookLater.cancel();
      listening.forEach(({ unsubscribe }) => unsubscribe());
    };
  }, [map, style]);
  return missing;
}
