import { nearestTown, plateLines, type LatLng, type PostedSign } from "@kvarter/core";
import { i18n } from "@/i18n/language";

export function whereabouts(spot: LatLng): string {
  const town = nearestTown(spot)?.name;
  return town ? i18n.t("reports:near", { town }) : `${spot.lat.toFixed(4)}, ${spot.lng.toFixed(4)}`;
}

/** "Only: electric car, taxi" */
export function symbolsText({ symbols, scope }: PostedSign): string {
  const names = symbols.map((symbol) => i18n.t(`reports:symbols.${symbol}`)).join(", ");
  return names && scope ? `${i18n.t(`reports:scopes.${scope}`)}: ${names}` : names;
}

/** "Parking · 2 timer · 8-18" */
export function signText(sign: PostedSign): string {
  const lines = plateLines(sign).map(({ red, text, plainText }) => (red ? plainText : text));
  return [i18n.t(`reports:faces.${sign.face}`), ...lines, symbolsText(sign)]
    .filter(Boolean)
    .join(" · ");
}
