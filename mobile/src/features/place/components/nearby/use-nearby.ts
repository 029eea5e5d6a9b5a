import {
  LONGEST_NEARBY_LIST,
  MINUTE_MS,
  cellsNearby,
  measuredFrom,
  metersBetween,
  nearbyPlaces,
  sameZones,
  stayReader,
} from "@kvarter/core";
import type { LatLng, NearbyPlace, NearbyQuestion, PlaceIndex, StaySpan } from "@kvarter/core";
import { useEffect, useMemo, useState } from "react";
import { shallow } from "zustand/shallow";
import { combine, contentsOf } from "@/services/zone-cache/records";
import { zoneCache } from "@/services/zone-cache/running-cache";
import { coverageOf, useCacheState } from "@/services/zone-cache/zone-cache";
import { readWhenIdle } from "@/state/read-when-idle";
import { useCatalogueEdition, useDownloadState } from "@/state/surroundings";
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

function answers({ question, placeIndex }: Search, asked: NearbyQuestion, meters = WANDER_METERS) {
  return (
    shallow(question, { ...asked, spot: question.spot }) &&
    metersBetween(question.spot, asked.spot) < meters &&
    sameZones(placeIndex.zonesAt(question.spot), placeIndex.zonesAt(asked.spot))
  );
}

/** What the last search has to say to a question, which may have moved on since. */
function placesFor(question: NearbyQuestion, search: Search, canSearchAgain: boolean) {
  const { spot, from, vehicle } = question;
  // As the clock ticks, the last minute's list stands in until this minute's has come.
  const ticked = from - search.question.from === MINUTE_MS;
  const asked = ticked ? { ...search.question, spot, vehicle } : question;
  if (answers(search, asked)) return search.places;
  // So does the last tap's in the same zone, or the card would lose a line and its buttons jump.
  const inSameZone = answers(search, asked, Infinity) && search.placeIndex.zonesAt(spot).length > 0;
  return inSameZone && canSearchAgain ? measuredFrom(spot, search.places) : null;
}

/**
 * Where the stay is allowed near the spot. Null at first, since the search never holds up the card,
 * and for as long as any of the ground that it covers has yet to be downloaded.
 */
export function useNearby(spot: LatLng, { from, until }: StaySpan, wanted = true) {
  const vehicle = useActiveVehicle();
  const question = useMemo(
    () => ({ spot, from, until, vehicle, enough: LONGEST_NEARBY_LIST }),
    [spot, from, until, vehicle],
  );
  const read = useMemo(() => stayReader({ from, until, vehicle }), [from, until, vehicle]);
  const edition = useCatalogueEdition();
  const [search, setSearch] = useState<Search | null>(null);
  const upToDate = search !== null && search.edition === edition && answers(search, question);
  const download = useDownloadState(() => cellsNearby(spot));
  const whole = download === "complete";

  useEffect(() => {
    if (wanted && !whole) return zoneCache().want(cellsNearby(spot));
  }, [wanted, whole, spot]);

  useEffect(() => {
    if (upToDate || !wanted || !whole) return;
    const nameCells = () => cellsNearby(question.spot);
    return readWhenIdle(nameCells, REST_MS, (names) => {
      const cache = useCacheState.getState();
      if (coverageOf(cache, names).state !== "complete") return;
      const { placeIndex } = combine(contentsOf(cache.cells, names));
      setSearch({
        question,
        edition,
        placeIndex,
        places: nearbyPlaces(placeIndex, question, read),
      });
    });
  }, [upToDate, wanted, whole, question, edition, read]);

  const places = useMemo(
    () => search && placesFor(question, search, whole),
    [question, search, whole],
  );
  return { question, download, places };
}
