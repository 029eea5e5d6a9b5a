import type { LatLng, Spot } from "@kvarter/core";
import { memo, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { TileHeading } from "@/components/tile-row";
import { placePin, useFocus, useFocusedSpot } from "@/state/focus";

const ICONS = {
  searching: "locate-outline",
  not_found: "navigate-outline",
  off: "hand-left-outline",
} as const;

export interface FocusCardProps {
  PlaceCard: ComponentType<{ spot: Spot; onShowSpot(spot: LatLng): void }>;
}

/** With no spot it shows no rules, since a driver would take them for the rules where they stand. */
export const FocusCard = memo(function FocusCard({ PlaceCard }: FocusCardProps) {
  const { t } = useTranslation("map");
  const spot = useFocusedSpot();
  const search = useFocus((focus) => focus.search);
  if (spot) return <PlaceCard spot={spot} onShowSpot={placePin} />;
  return (
    <TileHeading
      icon={ICONS[search]}
      title={t(`noSpot.${search}.title`)}
      note={t(`noSpot.${search}.text`)}
    />
  );
});
