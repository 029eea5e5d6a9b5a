import {
  LONGEST_NEARBY_LIST,
  MINUTE_MS,
  cellsNearby,
  metersBetween,
  nearbyPlaces,
  sameZones,
} from "@kvarter/core";
import type { LatLng, NearbyPlace, NearbyQuestion, PlaceIndex, StaySpan } from "@kvarter/core";
import { useEffect, useMemo, useState } from "react";
import { shallow } from "zustand/shallow";
import { combine, contentsOf } from "@/services/zone-cache/records";
import { useCacheState } from "@/services/zone-cache/zone-cache";
import { readWhenIdle } from "@/state/read-when-idle";
import { useCatalogueEdition } from "@/state/surroundings";
import { useActiveVehicle } from "@/state/vehicles/store";

/** Long enough for the card to be painted and the pin to move. */
const REST_MS = 120;
/** A position that wanders less than this, within the same zones, keeps its list. */
const WANDER_METERS = 15;

interface Search {
  question: NearbyQuestion;
  edition: unknown;
  placeIndex: PlaceIndex;
  places: NearbyPlace[];
}

function answers({ question, placeIndex }: Search, asked: NearbyQuestion): boolean {
  return (
    shallow(question, { ...asked, spot: question.spot }) &&
    metersBetween(question.spot, asked.spot) < WANDER_METERS &&
    sameZones(placeIndex.zonesAt(question.spot), placeIndex.zonesAt(asked.spot))
  );
}

/** Where the stay is allowed near the spot. Null at first: the search never holds up the card. */
export function useNearby(spot: LatLng, { from, until }: StaySpan, wanted = true) {
  const vehicle = useActiveVehicle();
  const question = useMemo(
    () => ({ spot, from, until, vehicle, enough: LONGEST_NEARBY_LIST }),
    [spot, from, until, vehicle],
  );
  const edition = useCatalogueEdition();
  const [search, setSearch] = useState<Search | null>(null);
  const upToDate = search !== null && search.edition === edition && answers(search, question);

  useEffect(() => {
    if (upToDate || !wanted) return;
    const names = cellsNearby(question.spot);
    return readWhenIdle(names, REST_MS, () => {
      const { placeIndex } = combine(contentsOf(useCacheState.getState().cells, names));
      setSearch({ question, edition, placeIndex, places: nearbyPlaces(placeIndex, question) });
    });
  }, [upToDate, wanted, question, edition]);

  // As the clock ticks, the last minute's list stands in until this minute's has come.
  const ticked = search && from - search.question.from === MINUTE_MS;
  const asked = ticked ? { ...search.question, spot, vehicle } : question;
  return { question, places: search && answers(search, asked) ? search.places : null };
}
