import {
  BACKDROP_RETRY_MS,
  BACKDROP_TIMEOUT_MS,
  PLAIN_BACKDROP,
  retryFailedSources,
  withZoneSlots,
} from "@kvarter/core";
import type { Scheme } from "@kvarter/core/colors";
import type { MapRef, StyleSpecification } from "@vis.gl/react-maplibre";
import { useEffect } from "react";
import { create } from "zustand";
import { serverUrl } from "@/services/server-url";
import { usePalette } from "@/theme/use-palette";

/** Shared by all maps. A theme is here from the moment that its style is first asked for. */
const useStyles = create<Partial<Record<Scheme, StyleSpecification>>>(() => ({}));

async function fetchStyle(scheme: Scheme) {
  useStyles.setState({ [scheme]: PLAIN_BACKDROP[scheme] });
  try {
    const response = await fetch(`${serverUrl}/map/style.json?theme=${scheme}`, {
      signal: AbortSignal.timeout(BACKDROP_TIMEOUT_MS),
    });
    useStyles.setState({ [scheme]: withZoneSlots(await response.json()) });
  } catch {
    setTimeout(fetchStyle, BACKDROP_RETRY_MS, scheme);
  }
}

/** The style under the zones: plain land until the map's server answers. What fails is retried. */
export function useBackdrop(map: MapRef | null): StyleSpecification {
  const { scheme } = usePalette();
  useEffect(() => {
    if (!useStyles.getState()[scheme]) void fetchStyle(scheme);
  }, [scheme]);

  useEffect(() => (map ? retryFailedSources(map, setTimeout) : undefined), [map]);

  return useStyles((styles) => styles[scheme]) ?? PLAIN_BACKDROP[scheme];
}
