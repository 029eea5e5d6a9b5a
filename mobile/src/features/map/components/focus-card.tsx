import { memo } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { PlaceCard } from "@/features/place/components/place-card";
import { placePin, useFocus, useFocusedSpot } from "../focus-store";

const ICONS = {
  searching: "locate-outline",
  not_found: "navigate-outline",
  off: "hand-left-outline",
} as const;

/** With no spot it shows no rules, since a driver would take them for the rules where they stand. */
export const FocusCard = memo(function FocusCard() {
  const { t } = useTranslation("map");
  const spot = useFocusedSpot();
  const search = useFocus((focus) => focus.search);
  if (spot) return <PlaceCard spot={spot} onShowSpot={placePin} />;
  return (
    <Row>
      <IconTile name={ICONS[search]} />
      <Column fill gap="xs">
        <Text role="heading" variant="title">
          {t(`noSpot.${search}.title`)}
        </Text>
        <Text variant="small" ink="quiet">
          {t(`noSpot.${search}.text`)}
        </Text>
      </Column>
    </Row>
  );
});
