import { readFileSync } from "node:fs";
import { PlaceIndex, Timeline, answerQuestion } from "@kvarter/core";
import { cardFactsAt, carParkTimeline, dayOfText, instantAt, minuteOfText } from "@kvarter/core";
import { movedBy, ruleContent, rulesOwnedBy, timeLimit } from "@kvarter/core";
import { phrasebook } from "@kvarter/phrasebook";
import { describe, expect, test } from "vitest";
import {
  feature,
  fileOf,
  kerbLine,
  point,
  spot,
  square,
} from "../../../test/support/publisher-files.ts";
import { operatorFinder } from "../../src/importers/operators.ts";
import { readOsm } from "../../src/importers/sources/osm.ts";

const HERE = spot(0);
const SHAPES = { lot: square(HERE, 20), street: kerbLine(HERE), point: point(HERE) };
const DAYS = {
  Mon: "01-11",
  Tue: "01-12",
  Sat: "01-16",
  Sun: "01-17",
  Easter: "03-29",
  July: "07-06",
};

const instantOf = (text) => instantAt(dayOfText(text.slice(0, 10)), minuteOfText(text.slice(11)));
const on = (text) => instantOf(text.replace(/^(\w+) /, (_, day) => `2027-${DAYS[day]}T`));

async function read(tags, shape = "lot") {
  const properties = { "@id": "way/1", ...(shape !== "street" && { amenity: "parking" }), ...tags };
  const other = feature({ "@id": "node/2", amenity: "parking" }, point(spot(3)));
  const file = fileOf([feature(properties, SHAPES[shape]), other], {
    timestamp: "2026-12-08T21:00:00Z",
  });
  const known = {
    origin: "osm",
    carParks: [],
    formerCarParks: async () => [],
    operators: [],
    operatorNamed: operatorFinder([]),
  };
  const { contents, skipped } = await readOsm(new Blob([file]), known, { onProgress() {} });
  const carPark = contents.carPark.values().find(({ id }) => id === "osm-way-1");
  return { zones: [...contents.zone.values()], operators: contents.operator, carPark, skipped };
}

const cardOf = (timeline, when) => phrasebook("en").card(cardFactsAt(timeline, on(when)));
const doubtsOn = ({ remarks }) =>
  remarks.flatMap(({ kind, text }) => (kind === "doubt" ? text : []));

const CASES = readFileSync(new URL("../fixtures/osm.jsonl", import.meta.url), "utf8")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

test.each(CASES)("a $shape with $tags", async ({ shape, tags, questions }) => {
  const index = new PlaceIndex((await read(tags, shape)).zones);
  for (const { at, side, answer } of questions) {
    const where = movedBy(HERE, 0, { left: 4, right: -4 }[side] ?? 0);
    expect(answerQuestion(index, { ...where, at: instantOf(at) }), at).toMatchObject(answer);
  }
});

const PAID = { status: "paid" };
const UNKNOWN = { status: "unknown" };
const BANNED = { status: "no_parking" };

// prettier-ignore
test.each([
  [{ maxstay: "3h" }, "Tue 10:00", { maxMinutes: 180, discRequired: true }],
  [{ maxstay: "1,5 Timer" }, "Tue 10:00", { maxMinutes: 90 }],
  [{ maxstay: "1 hour 30 minutes" }, "Tue 10:00", { maxMinutes: 90 }],
  [{ maxstay: "3 hours", "maxstay:conditional": "1 hour @ (08:00-18:00)" }, "Tue 19:00", { maxMinutes: 180 }],
  [{ "maxstay:conditional": "1 hour @ Mo-Fr; 2 hours @ Tu 08:00-12:00; Sa" }, "Tue 10:00", { maxMinutes: 120 }],
  [{ "maxstay:conditional": "3 hours @ Mo-Fr (08:00-18:00))" }, "Tue 10:00", { maxMinutes: 180 }],
  [{ "maxstay:conditional": "2 hours @ (Su 09:00-12:00)" }, "Easter 10:00", { maxMinutes: 120 }],
  [{ maxstay: "1 hour", "maxstay:conditional": "no @ (22:00-07:00 OR permit)" }, "Tue 23:00", UNKNOWN],
  [{ maxstay: "1 hour", "maxstay:conditional": "no @ (Mo-Fr AND permit)" }, "Tue 10:00", { maxMinutes: 60 }],
  [{ fee: "yes", "fee:conditional": "no @ (Mo-Sa 22:00-08:00; Su)" }, "Mon 07:00", PAID],
  [{ fee: "Mo-Fr 08:00-18:00" }, "Tue 10:00", PAID],
  [{ fee: "Mo-Fr 08:00-18:00" }, "Sat 10:00", UNKNOWN],
  [{ "fee:conditional": "yes @ (May 15-Sep 15)" }, "July 10:00", PAID],
  [{ "fee:conditional": "yes @ (May 15-Sep 15)" }, "Tue 10:00", UNKNOWN],
  [{ fee: "no", "fee:conditional": "yes @ (stay > 2 hours AND Mo-Fr 09:00-17:00; Sa 09:00-14:00)" }, "Sat 10:00", { freeMinutes: 120 }],
  [{ fee: "yes", "fee:conditional": "no @ Su; no @ (stay < 30 minutes)" }, "Tue 10:00", { freeMinutes: 30 }],
  [{ fee: "yes", "fee:conditional": "no @ Su; no @ (stay < 30 minutes)" }, "Sun 10:00", UNKNOWN],
  [{ fee: "10 kr i timen" }, "Tue 10:00", { pricePerHourDkk: 10 }],
  [{ fee: "10kr/hour(1-4), 15kr/hour(5-)" }, "Tue 10:00", { ...PAID, pricePerHourDkk: null }],
  [{ charge: "DKK 5/30 minutes" }, "Tue 10:00", { pricePerHourDkk: 10, costDkk: 15 }],
  [{ fee: "yes", charge: "100 DKK/day" }, "Tue 10:00", { costDkk: 100 }],
  [{ fee: "yes", charge: "2 EUR/hour" }, "Tue 10:00", { ...PAID, pricePerHourDkk: null }],
  [{ fee: "yes", charge: "20 DKK" }, "Tue 10:00", { ...PAID, pricePerHourDkk: null }],
  [{ fee: "yes", charge: "0 DKK/hour" }, "Tue 10:00", { ...PAID, pricePerHourDkk: null }],
  [{ fee: "yes", charge: "5 DKK/h", "charge:conditional": "20 DKK/h @ (08:00-18:00)" }, "Tue 10:00", { pricePerHourDkk: 20 }],
  [{ access: "no", motorcar: "yes" }, "Tue 10:00", UNKNOWN],
  [{ access: "private", motorcar: "designated" }, "Tue 10:00", { reservedFor: "permit" }],
  [{ access: "yes", motor_vehicle: "permit" }, "Tue 10:00", { reservedFor: "permit" }],
  [{ access: "yes", "access:conditional": "no @ (22:00-31:00)" }, "Tue 06:00", BANNED],
  [{ restriction: "loading_only" }, "Tue 10:00", { ...BANNED, reservedFor: null }],
  [{ restriction: "charging_only" }, "Tue 10:00", { reservedFor: "electric" }],
])("%j on %s gives %j", async (tags, when, answer) => {
  const { zones } = await read(tags);
  const question = { ...HERE, at: on(when), stayMinutes: 70 };
  expect(answerQuestion(new PlaceIndex(zones), question)).toMatchObject(answer);
  expect(zones[0].gaps?.filter(({ text }) => text) ?? []).toEqual([]);
});

// prettier-ignore
test.each([
  [{ maxstay: "1 hour", "maxstay:conditional": "no @ (Sa,Su,SH)" }, "Max 1 hour", "“no limit (Sa,Su,SH)”"],
  [{ fee: "yes", "fee:conditional": "no @ customers" }, "Paid at all hours", "“no fee (customers)”"],
  [{ fee: "yes", "fee:conditional": "no @ (stay > 2 hours)" }, "Paid at all hours", "stay > 2 hours"],
  [{ access: "private", "access:conditional": "yes @ (sunset-sunrise)" }, "Reserved: permit holders", "sunset"],
  [{ "maxstay:conditional": "2 hours @ 06:00-19:00 (06:00-14:00)" }, "Check the sign", "“max 2 hours (06:00-19:00 (06:00-14:00))”"],
  [{ maxstay: "90" }, "Check the sign", "“max 90”"],
  [{ motor_vehicle: "forestry_only" }, "Check the sign", "“access forestry only”"],
  [{ opening_hours: "9-18 (9-14) 2 hours max" }, "Check the sign", "2 hours max"],
])("%j loosens nothing, and is shown to the driver", async (tags, headline, words) => {
  const card = cardOf(new Timeline((await read(tags)).zones), "Sat 23:00");
  expect(card.headline).toBe(headline);
  expect(doubtsOn(card).join()).toContain(words);
});

test("an electric car in a charging bay is still bound by the limit, and must charge", async () => {
  const { zones } = await read({ restriction: "charging_only", maxstay: "2 hours" });
  const terms = new Timeline(zones, { fuel: "electric", size: "car" }).termsAt(on("Tue 10:00"));
  expect(terms).toMatchObject({ status: "time_limited", conditions: ["charging"] });
});

test.each(["lot", "point"])(
  "a %s says no fee only while none is due, with credit",
  async (shape) => {
    const tags = {
      fee: "no",
      charge: "7 DKK/hour",
      "fee:conditional": "yes @ (Mo-Fr 08:00-19:00)",
    };
    const { zones, carPark } = await read(tags, shape);
    const timeline = carPark ? carParkTimeline(carPark) : new Timeline(zones);
    const [paid, unpaid] = ["Tue 10:00", "Sun 10:00"].map((when) => cardOf(timeline, when));
    expect([paid.headline, ...doubtsOn(paid)]).toEqual([
      "Paid until 19:00",
      "Check the sign. The operator has not confirmed this",
    ]);
    expect([unpaid.headline, ...doubtsOn(unpaid)]).toEqual([
      "Check the sign",
      "No fee, according to OpenStreetMap",
    ]);
    expect(paid.footnote).toMatch(/unconfirmed: © OpenStreetMap contributors, December 2026/i);
  },
);

test("a lot's opening hours are on its card", async () => {
  const timeline = new Timeline((await read({ opening_hours: "07:00-22:00" })).zones);
  const said = (when) => cardOf(timeline, when).remarks.map(({ text }) => text);
  expect(said("Tue 10:00")).toContain("Closes 22:00");
  expect(said("Tue 23:00")).toContain("Closed now · opens Wed 07:00");
});

test.each([
  [{ access: "customers" }, "private", "Ukendt operatør"],
  [{ operator: "Q-park" }, "private", "Q-Park"],
  [{ operator: "ParkZone A/S", "operator:type": "government" }, "private", "ParkZone"],
  [{ operator: "Apcoa Parking Danmark" }, "private", "APCOA"],
  [{ operator: "Naturstyrelsen" }, "time_limited", "Naturstyrelsen"],
  [{ operator: "Rudersdal Municipality", fee: "yes" }, "paid", "Rudersdal Kommune"],
  [{ operator: "Center for Parkering" }, "time_limited", "Københavns Kommune"],
  [{ operator: "Public" }, "time_limited", "Ukendt operatør"],
])("a lot with %j is %s, and run by %s", async (tags, kind, operator) => {
  const { zones, operators } = await read(tags);
  expect([zones[0].kind, operators[0].name]).toEqual([kind, operator]);
});

test("a car park is left out only if it is closed to the public at all hours", async () => {
  const closed = { parking: "underground", access: "private" };
  expect((await read(closed)).skipped).toMatchObject([{ reason: "not_for_visitors", count: 1 }]);
  const { carPark } = await read({ ...closed, "access:conditional": "yes @ Sa" });
  expect(carPark.name).toBe("Parkeringskælder");
  expect(carParkTimeline(carPark).termsAt(on("Tue 10:00"))).toMatchObject(BANNED);
});

test.each([
  [{ "parking:lane:both": "no_stopping", "parking:lane:left": "parallel" }, ["right"]],
  [{ "parking:both:restriction": "no_parking", "parking:right:restriction": "none" }, ["left"]],
  [{ "parking:both:fee": "yes" }, ["left", "right"]],
  [{ "parking:both": "street_side", "parking:both:fee": "no", access: "private" }, []],
])("a street with %j has strips on the sides %j", async (tags, sides) => {
  const { zones } = await read({ highway: "residential", ...tags }, "street");
  expect(zones.map(({ id }) => id)).toEqual(sides.map((side) => `osm-way-1-${side}`));
});

describe("inside a town's own zone", () => {
  const weekdays = { days: [1, 2, 3, 4, 5], start: "08:00", end: "18:00" };
  const townZone = (kind, duty, half = 200) => ({
    id: "town",
    kind,
    operatorId: "town",
    polygon: square(HERE, half),
    rules: rulesOwnedBy("town", [ruleContent({ ...weekdays, ...duty })]),
  });
  const TOWN = {
    paid: townZone("paid", { pricePerHourDkk: 20 }),
    limited: townZone("time_limited", timeLimit(120)),
    "smaller paid": townZone("paid", { pricePerHourDkk: 20 }, 5),
  };
  const AS_BEFORE = { zoneIds: ["town"], incomplete: false };

  // prettier-ignore
  test.each([
    ["paid", {}, "Tue 23:00", { status: "free", ...AS_BEFORE }],
    ["paid", { fee: "no" }, "Tue 10:00", { pricePerHourDkk: 20, ...AS_BEFORE }],
    ["paid", { fee: "yes" }, "Tue 10:00", { pricePerHourDkk: 20, ...AS_BEFORE }],
    ["paid", { fee: "yes", charge: "50 DKK/hour" }, "Sun 10:00", { status: "free", ...AS_BEFORE }],
    ["paid", { fee: "yes", maxstay: "1 hour" }, "Tue 10:00", { pricePerHourDkk: 20, maxMinutes: 60 }],
    ["paid", { fee: "yes", operator: "Q-Park" }, "Tue 10:00", { ...PAID, pricePerHourDkk: 20, incomplete: true }],
    ["paid", { access: "customers", fee: "no" }, "Tue 23:00", UNKNOWN],
    ["paid", { access: "private" }, "Tue 23:00", BANNED],
    ["paid", { maxstay: "90" }, "Tue 23:00", UNKNOWN],
    ["smaller paid", { fee: "yes" }, "Tue 10:00", { pricePerHourDkk: 20, ...AS_BEFORE }],
    ["limited", { maxstay: "1 day" }, "Tue 10:00", { maxMinutes: 120 }],
    ["limited", { fee: "yes" }, "Tue 10:00", { ...PAID, maxMinutes: 120 }],
    ["limited", { operator: "Netto" }, "Tue 10:00", { status: "time_limited", incomplete: true }],
  ])("that is %s, a lot with %j on %s gives %j", async (town, tags, when, answer) => {
    const index = new PlaceIndex([TOWN[town], ...(await read(tags)).zones]);
    expect(answerQuestion(index, { ...HERE, at: on(when) })).toMatchObject(answer);
  });

  test("private land says to check the sign, and a public lot is paid to the town", async () => {
    const at = async (tags) =>
      new PlaceIndex([TOWN.paid, ...(await read(tags)).zones]).zonesAt(HERE);
    expect(doubtsOn(cardOf(new Timeline(await at({ operator: "Netto" })), "Tue 10:00"))).toEqual([
      "Check the sign. Private land may have terms of its own",
    ]);
    expect((await at({ fee: "yes", maxstay: "1 hour" }))[0].operatorId).toBe("town");
  });
});
