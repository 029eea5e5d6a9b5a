import { expect, test } from "vitest";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples.ts";
import { PlaceIndex, answerQuestion, attachRules, bareSign, isWorthKeeping } from "../src/index.ts";
import {
  keptSignAt,
  keptSignsNear,
  limitSign,
  movedBy,
  poleOfLimit,
  readSignpost,
  zoneFromSign,
} from "../src/index.ts";

const ODENSE = { lat: 55.4, lng: 10.39 };
const poleOf = (words, face = "parking") => ({
  signs: [{ ...bareSign(face), words }],
  noPaymentSeen: false,
});

test("kept signs within 20 m are offered, and only one within 5 m is the same pole", () => {
  const kept = [15, -10, 21].map((meters) => movedBy(ODENSE, meters, 0));
  expect(keptSignsNear(kept, ODENSE)).toEqual([kept[1], kept[0]]);
  expect(keptSignAt(kept, ODENSE)).toBeNull();
  expect(keptSignAt(kept, movedBy(ODENSE, 11, 0))).toBe(kept[0]);
});

test.each([
  ["2 timer 8-18", true],
  ["2 timer (8-14)", false],
  ["", false],
])("whether %j is worth keeping", (words, worth) => {
  expect(isWorthKeeping(readSignpost(poleOf(words), []).ruleSet)).toBe(worth);
});

test.each([30, 60, 120, 180])(
  "a tapped limit of %i minutes reads back from its pole",
  (minutes) => {
    const sign = limitSign(minutes);
    expect(readSignpost(poleOfLimit(sign), []).ruleSet.rules).toEqual(sign.rules);
  },
);

test.each([
  ["", null],
  ["2 timer", 120],
])("a zone drafted from %j keeps the price of the zone around it", (words, maxMinutes) => {
  const zones = attachRules(EXAMPLE_CATALOGUE);
  const spot = EXAMPLE_SPOTS.paid;
  const draft = zoneFromSign(spot, poleOf(words), new PlaceIndex(zones).zonesAt(spot));
  const at = Date.parse("2027-01-12T10:00:00+01:00");
  expect(
    answerQuestion(new PlaceIndex([...zones, { id: "new", ...draft }]), { ...spot, at }),
  ).toMatchObject({ status: "paid", maxMinutes });
});

test("a drafted zone is no surer than its sign", () => {
  expect(zoneFromSign(ODENSE, poleOf("2 timer\nkun for sejlere"), [])).toMatchObject({
    kind: "time_limited",
    incomplete: true,
    gaps: [{ reason: "unread_text" }, { reason: "fee_unknown" }],
  });
  expect(zoneFromSign(ODENSE, poleOf("", "private"), []).kind).toBe("private");
});
