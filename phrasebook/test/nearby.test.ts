import { MINUTE_MS, PlaceIndex, movedBy, nearbyPlaces, nearestKnown } from "@kvarter/core";
import { expect, test } from "vitest";
import { phrasebook } from "../src/index.ts";

const spot = { lat: 56.15, lng: 9.77 };
const from = Date.parse("2027-01-12T10:00:00+01:00");
const source = { publisher: "© OpenStreetMap contributors", unconfirmed: true };
const noFee = { reason: "no_fee_in_osm" };

/** The note of the one row that is offered among car parks with these gaps, the nearest first. */
function noteAmong(...gapLists) {
  const carParks = gapLists.map((gaps, n) => {
    const location = movedBy(spot, 100 * (n + 1), 0);
    return { id: `${n}`, name: "Torvet", location, pricePerHourDkk: null, rules: [], gaps, source };
  });
  const question = { spot, from, until: from + MINUTE_MS, vehicle: null };
  const [place] = nearestKnown(nearbyPlaces(new PlaceIndex([], carParks), question), 1);
  return phrasebook("en").placeOnArrival(place, from).note;
}

test("a lot with no fee comes before one of which nothing is known, and names who says so", () => {
  expect(noteAmong(undefined, [noFee])).toBe("No fee · OpenStreetMap");
});

test("words that were not understood keep a row from saying that there is no fee", () => {
  const unread = { reason: "unread_text", text: "max 90" };
  expect(noteAmong([noFee, unread])).toBe("Rules not known · OpenStreetMap");
});
