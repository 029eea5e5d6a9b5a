import { PlaceIndex, cardFactsAt, cardFactsAtSpot, limitSign } from "@kvarter/core";
import { describe, expect, test } from "vitest";
import {
  caseZones,
  instantOf,
  ruleSetOf,
  timelineOf,
} from "../../core/test/support/case-places.ts";
import { phrasebook } from "../src/index.ts";

function card(language, place, at, { vehicle, arrived = at, ...options } = {}) {
  const facts = cardFactsAt(timelineOf(place, vehicle), instantOf(at), instantOf(arrived));
  const { headline, figure, follows, remarks, footnote } = phrasebook(language).card(
    facts,
    options,
  );
  const big = figure && `[${figure.value} ${figure.caption}]`;
  const texts = remarks.map(({ text }) => text);
  return [headline, big, follows, ...texts, footnote].filter(Boolean).join(" | ");
}

const dated = { ...caseZones.paid, source: { priceYear: 2026 }, accuracyMeters: 100 };
const unread = { ...caseZones["half-known"], gaps: [{ reason: "unread_text", text: "juli" }] };
const district = { ...caseZones["two-hours"], name: "Sundby" };
// prettier-ignore
const visitorsKerb = {
  ...ruleSetOf("time_limited"),
  incomplete: true,
  gaps: [{ reason: "limit_unknown" }],
  polygon: { type: "Polygon", coordinates: [[[10, 56], [10.001, 56], [10.001, 56.00004], [10, 56.00004], [10, 56]]] },
};

describe("the card", () => {
  // prettier-ignore
  test.each([
    ["city", "Tue 10:00", "Paid until 18:00 | [45 kr per hour] | then 18 kr/h until 23:00"],
    ["city", "Tue 23:30", "Paid until Wed 08:00 | [6 kr per hour] | then 45 kr/h until Wed 18:00"],
    ["city", "Sat 16:00", "Paid until 17:00 | [45 kr per hour] | then 45 kr/h until 18:00, first hour free if registered"],
    ["city", "Sun 12:00", "Paid until 18:00 | [45 kr per hour] | then 18 kr/h until 23:00 | First hour free, but you must register"],
    ["stepped", "Tue 10:00", "Paid until midnight | [10 kr first hour] | then free until Wed 07:00 | Hour by hour: 10, 15, 21, 26, then 27 kr | At most 130 kr a day"],
    ["stepped", "Sun 10:00", "Free now | [0 kr per hour] | until Mon 07:00, then 10–27 kr/h"],
    ["lot", "Tue 10:00", "Paid at all hours | [12 kr per hour] | No change in the next two weeks | Private land"],
    ["unpriced", "Tue 10:00", "Paid until 17:00 | then free until Wed 09:00 | Price not known: see the sign or the payment app"],
    ["overlap", "Tue 10:05", "Paid until 14:00 | [20 kr per hour] | then 20 kr/h until 18:00, max 2 hours | Max 1 hour · set disc to 10:15 · move by 11:15"],
    [["city", "night-ban"], "Tue 10:00", "Paid until 18:00 | [45 kr per hour] | then 18 kr/h until 23:00 | No parking from Thu 22:00"],
    [["city", "two-hours"], "Tue 20:00", "Paid until 23:00 | [18 kr per hour] | then 6 kr/h until Wed 08:00 | Max 2 hours from Wed 08:00 · set disc to 08:00 · move by Wed 10:00"],
    [dated, "Tue 10:00", "Paid until 18:00 | [20 kr per hour] | then free until Wed 08:00 | 2026 prices · approximate outline"],
    ["two-hours", "Tue 13:05", "Max 2 hours | [15:15 move by] | Free from 18:00 | No charge · set disc to 13:15"],
    ["two-hours", "Fri 17:30", "Max 2 hours | [10:00 move by Mon] | Free from 18:00 | No charge · set disc to 17:30 | Max 2 hours from Mon 08:00"],
    ["two-hours", "Tue 22:00", "Free now | [10:00 move by Wed] | until Wed 08:00, then max 2 hours | Set disc to 08:00"],
    [["unpriced", "two-hours"], "Tue 07:00", "Free now | [10:00 move by] | until 08:00, then max 2 hours | Set disc to 08:00 | Paid from 09:00, max 2 hours"],
    ["rush-ban", "Tue 14:20", "Max 2 hours | [15:00 move by] | No parking from 15:00 | No charge · set disc to 14:30"],
    ["rush-ban", "Tue 16:00", "No parking until 18:00 | then free until Wed 08:00"],
    ["charger", "Tue 10:00", "Reserved: electric cars | No change in the next two weeks"],
    [ruleSetOf("no_parking", { reservedFor: "taxi", end: "12:00" }), "Tue 10:00", "Reserved: taxis | until 12:00, then free"],
    [ruleSetOf("no_parking", { reservedFor: "taxi", start: "12:00" }), "Tue 10:00", "Free now | [12:00 move by] | until 12:00, then reserved for taxis"],
    [unread, "Tue 13:05", "Max 2 hours | [15:15 move by] | Rules not known from 18:00 | Check the sign. Some words were not understood: “juli” | Set disc to 13:15"],
    [unread, "Tue 20:00", "Check the sign | Max 2 hours from Wed 08:00 | Some words were not understood: “juli” | Set disc to 08:00 · move by Wed 10:00"],
    ["no-rules", "Tue 10:00", "Check the sign | The rules here are not known"],
    [["no-rules", "city"], "Tue 10:00", "Check the sign | 18 kr/h from 18:00 | The rules here are not known | Paid · 45 kr/h"],
    [ruleSetOf("no_parking", { reservedFor: "taxi", start: "08:00", end: "12:00" }, { start: "12:00", end: "18:00" }), "Tue 10:00", "Reserved: taxis | until 12:00, then no parking"],
    [limitSign(60), "Tue 13:05", "Max 1 hour | [14:15 move by] | Check the sign. The fee is not known | Set disc to 13:15"],
    [[visitorsKerb, district], "Tue 10:00", "Check the sign | This kerb’s own time limit is not known | Sundby as a whole: max 2 hours · set disc to 10:00 · move by 12:00"],
    [[], "Tue 10:00", "No rule data for this spot."],
  ])("in English, case %#", (place, at, words) => expect(card("en", place, at)).toBe(words));

  // prettier-ignore
  test.each([
    ["city", "Sun 12:00", "Betaling til 18:00 | [45 kr. pr. time] | derefter 18 kr./t til 23:00 | Første time gratis – kræver registrering"],
    ["two-hours", "Tue 13:05", "Maks. 2 timer | [15:15 flyt senest] | Gratis fra 18:00 | Ingen betaling · stil p-skiven på 13:15"],
    ["paid", "Tue 22:00", "Gratis nu | [0 kr. pr. time] | til ons. 08:00, derefter 20 kr./t"],
    ["rush-ban", "Tue 16:00", "Parkering forbudt til 18:00 | derefter gratis til ons. 08:00"],
    ["charger", "Tue 10:00", "Forbeholdt elbiler | Uændret de næste to uger"],
  ])("in Danish: %s at %s", (place, at, words) => expect(card("da", place, at)).toBe(words));

  test("counts the limit from the arrival of a car that stands there already", () => {
    expect(card("en", "two-hours", "Tue 14:00", { arrived: "Tue 13:05" })).toBe(
      "Max 2 hours | [15:15 move by] | Free from 18:00 | No charge · arrived 13:05 · disc at 13:15",
    );
  });

  test.each([
    ["electric", { fuel: "electric", size: "car" }, "electric cars"],
    ["motorcycle", { fuel: "petrol", size: "motorcycle" }, "motorcycles"],
  ])("says that a bay reserved for %s is theirs", (reservedFor, vehicle, holders) => {
    const place = [ruleSetOf("no_parking", { reservedFor }), "paid"];
    expect(card("en", place, "Tue 10:00", { vehicle })).toBe(
      `Paid until 18:00 | [20 kr per hour] | then free until Wed 08:00 | Reserved for ${holders}: you may use this bay`,
    );
  });

  test("gives a limit beside a price large type too", () => {
    const kerb = ruleSetOf("time_limited", { maxMinutes: 15, discRequired: true });
    const facts = cardFactsAt(timelineOf([kerb, "paid"]), instantOf("Tue 10:05"));
    expect(phrasebook("en").card(facts).remarks[0].large).toMatchObject({
      headline: "Max 15 minutes",
      figure: { value: "10:30", caption: "move by" },
      follows: "Set disc to 10:15",
    });
  });

  test("names the vehicle that it is tailored to", () => {
    const options = { vehicle: { fuel: "electric", size: "car" }, vehicleName: "Family car" };
    expect(card("en", "electric-exempt", "Tue 10:00", options)).toMatch(
      /^Max 3 .* For Family car$/,
    );
  });

  const everyHour = ["Tue", "Sun"].flatMap((day) =>
    Array.from({ length: 24 }, (_, hour) => `${day} ${String(hour).padStart(2, "0")}:00`),
  );

  test.each([
    ["en", /\bnow\b/i],
    ["da", /\bnu\b/i],
  ])("never says now in a preview (%s)", (language, now) => {
    for (const zone of Object.keys(caseZones)) {
      for (const at of everyHour)
        expect(card(language, zone, at, { previewing: true })).not.toMatch(now);
    }
  });

  test.each([
    ["en", /free|no charge|\b0 kr/i],
    ["da", /gratis|ingen betaling|\b0 kr/i],
  ])("never calls an incomplete zone free (%s)", (language, free) => {
    for (const zone of ["paid", "two-hours", "rush-ban", "night-ban", "free"]) {
      const incomplete = { ...caseZones[zone], incomplete: true };
      for (const at of everyHour) expect(card(language, incomplete, at)).not.toMatch(free);
    }
  });

  test("as plain lines, tells of what lies around the spot too", () => {
    const spot = { lat: 55.4, lng: 10.39 };
    const placeIndex = new PlaceIndex(
      [],
      [{ id: "a", name: "P-hus", location: { ...spot, lat: 55.4002 } }],
    );
    const facts = cardFactsAtSpot(placeIndex, spot, instantOf("Tue 10:00"), {
      fuel: "diesel",
      size: "car",
    });
    expect(phrasebook("en").cardLines(facts)).toEqual([
      "No rule data for this spot.",
      "P-hus, 22 m away: a car park with terms of its own",
      "Environmental zone in Odense: a diesel needs a particle filter",
    ]);
  });
});

test.each([
  ["en", "two-hours", "[12:15 time ran out]"],
  ["da", "two-hours", "[12:15 tiden udløb]"],
  ["en", "overlap", "[11:15 time ran out]"],
])("an overdue car's figure is when its time ran out (%s, %s)", (language, place, figure) => {
  expect(card(language, place, "Tue 13:00", { arrived: "Tue 10:05" })).toContain(figure);
});

test.each([
  ["en", "Check the sign | Update Kvarter to see all the rules here | Paid · 20 kr/h"],
  ["da", "Tjek skiltet | Opdater Kvarter for at se alle reglerne her | Betaling · 20 kr./t"],
])("a zone from a later release asks for an update in %s", (language, expected) => {
  const words = card(language, { ...caseZones.paid, needsUpdate: true }, "Tue 10:00");
  expect(words).toBe(expected);
});
