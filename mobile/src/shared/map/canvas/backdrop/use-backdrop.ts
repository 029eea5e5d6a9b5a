import {
  BACKDROP_RETRY_MS,
  BACKDROP_TIMEOUT_MS,
  PLAIN_BACKDROP,
  retryFailedSources,
  withZoneSlots,
} from "@kvarter/core";
import type { MapRef, StyleSpecification } from "@vis.gl/react-maplibre";
import { useEffect } from "react";
import { useLanguage } from "@/i18n/language";
import { createState } from "@/services/app-state";
import { serverUrl } from "@/services/server-url";
import { usePalette } from "@/theme/use-palette";

/** By address, for all maps. A style is null from when it is first asked for until it comes. */
const useStyles = createState<Record<string, StyleSpecification | null>>(
  {},
  { belongsToPhone: true },
);

async function fetchStyle(address: string) {
  useStyles.setState({ [address]: null });
  try {
    const response = await fetch(address, {
      signal: AbortSignal.timeout(BACKDROP_TIMEOUT_MS),
    });
    useStyles.setState({ [address]: withZoneSlots(await response.json()) });
  } catch {
    setTimeout(fetchStyle, BACKDROP_RETRY_MS, address);
  }
}

/** The style under the zones: plain land until the map's server answers. What fails is retried. */
export function useBackdrop(map: MapRef | null): StyleSpecification {
  const { scheme } = usePalette();
  const address = `${serverUrl}/map/style.json?theme=${scheme}&language=${useLanguage()}`;
  useEffect(() => {
    if (!(address in useStyles.getState())) void fetchStyle(address);
  }, [address]);

  useEffect(() => (map ? retryFailedSources(map, setTimeout) : undefined), [map]);

  return useStyles((styles) => styles[address]) ?? PLAIN_BACKDROP[scheme];
}
