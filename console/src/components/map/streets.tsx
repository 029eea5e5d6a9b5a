import { BACKDROP_RETRY_MS, BACKDROP_TIMEOUT_MS, ZONE_SLOTS } from "@kvarter/core";
import { retryFailedSources, withZoneSlots } from "@kvarter/core";
import type { Scheme } from "@kvarter/core/colors";
import { useQuery } from "@tanstack/react-query";
import { useMap } from "@vis.gl/react-maplibre";
import type { StyleSpecification, TransformStyleFunction } from "maplibre-gl";
import { useEffect } from "react";

/** The outline editor adds its layers only once, so a new style must take them along. */
const keepingWhatIsDrawn: TransformStyleFunction = (plain, streets) => {
  const { sources, layers } = plain!;
  const onTop = layers.slice(layers.findIndex(({ id }) => id === ZONE_SLOTS.lines) + 1);
  return {
    ...streets,
    sources: { ...streets.sources, ...sources },
    layers: [...streets.layers, ...onTop],
  };
};

/** Replaces a map's plain land once the map's server answers, however many tries that takes. */
export function Streets({ scheme, language }: { scheme: Scheme; language: string }) {
  const map = useMap().current!.getMap();
  const address = `/map/style.json?theme=${scheme}&language=${language}`;
  const { data: style } = useQuery({
    queryKey: [address],
    async queryFn() {
      const response = await fetch(address, { signal: AbortSignal.timeout(BACKDROP_TIMEOUT_MS) });
      return withZoneSlots<StyleSpecification>(await response.json());
    },
    staleTime: "static",
    gcTime: 0,
    retry: true,
    retryDelay: BACKDROP_RETRY_MS,
  });

  useEffect(() => {
    if (style) map.setStyle(style, { transformStyle: keepingWhatIsDrawn });
  }, [map, style]);
  useEffect(() => retryFailedSources(map, setTimeout), [map]);
  return null;
}
