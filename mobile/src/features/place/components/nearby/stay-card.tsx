import { MINUTE_MS, adviceFor, isHere, placeHere, shortlist, statusOfStay } from "@kvarter/core";
import { LONGEST_NEARBY_LIST, withPlaceHere, type NearbyPlace, type Place } from "@kvarter/core";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Sheet } from "@/components/overlay";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useShort } from "@/hooks/use-screen-size";
import { useViewedTime } from "@/state/viewed-time";
import { space } from "@/theme/tokens";
import { PlaceList, type NearbyProps } from "./place-list";
import { useNearby } from "./use-nearby";

interface StayCardProps extends NearbyProps {
  place: Place;
  /** Warnings, which come before any saving. */
  children?: ReactNode;
}

/** The card while a stay is chosen. */
export function StayCard({ spot, place, onShowSpot, children }: StayCardProps) {
  const { t } = useTranslation("nearby");
  const phrases = usePhrases();
  const { at, until } = useViewedTime();
  const { question, download, places: found } = useNearby(spot, { from: at, until: until ?? at });
  const here = useMemo(() => placeHere(place, question), [place, question]);
  const places = useMemo(() => found && withPlaceHere(here, found), [here, found]);
  const advice = places && adviceFor(here, places);
  const most = useShort() ? 2 : 4;
  const shown = useMemo(
    () => (places ? shortlist(here, places, most) : here ? [here] : []),
    [here, places, most],
  );
  const [listingAll, setListingAll] = useState(false);

  // The card keeps its height from one tap to the next while the list is on its way.
  const [lastLength, setLastLength] = useState(most);
  if (places && shown.length !== lastLength) setLastLength(shown.length);

  const all = places?.slice(0, LONGEST_NEARBY_LIST) ?? [];
  const alone = places?.every(isHere);
  const missing = download === "not_downloaded" || download === "failed";
  const awaited = missing ? "missing" : download === "downloading" && "coming";
  const blanks = missing ? 0 : lastLength - shown.length;
  const length = t("yourStay", { duration: phrases.duration((question.until - at) / MINUTE_MS) });
  const list = {
    spot,
    best: advice?.kind === "cheaper" ? advice.place : undefined,
    describe: (place: NearbyPlace) => ({
      ...phrases.placeForStay(place, at),
      status: statusOfStay(place.outcome),
    }),
    onShowSpot(point: NearbyPlace["point"]) {
      setListingAll(false);
      onShowSpot(point);
    },
  };

  return (
    <Column testID="stay-card" gap="sm">
      <Column gap="none">
        <Text variant="overline" ink="quiet">
          {length}
        </Text>
        <Text role="heading" variant="title" ink={here?.outcome.overstay ? "bad" : "main"}>
          {phrases.stayHeadline(here, children ? null : advice)}
        </Text>
      </Column>
      {children}
      {(shown.length > 0 || blanks > 0) && <PlaceList {...list} places={shown} blanks={blanks} />}
      <Row spread gap="sm">
        <Text variant="note" ink="quiet">
          {t(awaited || (alone ? "nothing" : "straightLine"))}
        </Text>
        {all.some((place) => !shown.includes(place)) && (
          <Button
            look="plain"
            label={t("showAll")}
            onPress={() => setListingAll(true)}
            style={styles.more}
          />
        )}
      </Row>
      {listingAll && (
        <Sheet title={t("all")} note={length} onClose={() => setListingAll(false)}>
          <PlaceList {...list} places={all} />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  more: { marginTop: -space.sm, marginBottom: -space.md, marginRight: -space.sm },
});
