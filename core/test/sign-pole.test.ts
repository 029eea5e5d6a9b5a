import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  SIGN_FACES,
  VEHICLE_SYMBOLS,
  bareSign,
  cardFactsForSign,
  hoursProblem,
} from "../src/index.ts";
import { plateLines, readSignpost, signTimeline, withoutLine } from "../src/index.ts";
import { caseZones, instantOf, ruleSetOf } from "./support/case-places.ts";

const VEHICLES = {
  car: { size: "car", fuel: "petrol" },
  electric: { size: "car", fuel: "electric" },
  hybrid: { size: "car", fuel: "plugin_hybrid" },
  van: { size: "van", fuel: "diesel" },
  motorcycle: { size: "motorcycle", fuel: "petrol" },
  none: null,
};

const posted =
  (face) =>
  (words = "", { black = "", bracketed = "", red = "", ...rest } = {}) => ({
    ...bareSign(face),
    words,
    hours: { black, bracketed, red },
    ...rest,
  });
const [P, ban, noStopping, zone, privateP] = SIGN_FACES.map(posted);
const only = (...symbols) => ({ scope: "only", symbols });
const except = (...symbols) => ({ scope: "except", symbols });
const DAY = { black: "8-18" };
const RUSH = { black: "7-9, 15-18" };

function facts(signs, at, { vehicle = "car", within = [], noPaymentSeen = true } = {}) {
  const zones = [within].flat().map((id) => caseZones[id]);
  const { ruleSet, plates } = readSignpost({ signs: [signs].flat(), noPaymentSeen }, zones);
  const timeline = signTimeline(ruleSet, zones, VEHICLES[vehicle]);
  return { ...cardFactsForSign(timeline, instantOf(at)), plates };
}

/** A verdict in a few words, so that each case fits on a line. */
function brief({ terms, doubts, plates }) {
  const ambiguity = plates.find((plate) => plate.ambiguity)?.ambiguity;
  return [
    terms.reservedFor ? `reserved ${terms.reservedFor}` : terms.status,
    terms.pricePerHourDkk && `${terms.pricePerHourDkk}kr`,
    terms.maxMinutes && `${terms.maxMinutes}m`,
    ...doubts.map(({ reason, text }) => text ?? (reason === "duty_unknown" ? ambiguity : reason)),
  ]
    .filter(Boolean)
    .join(" ");
}

const verdicts = (title, table, settings = (vehicle) => ({ vehicle })) =>
  describe(title, () => {
    test.for(table)("case %$", ([signs, at, expected, setting]) => {
      expect(brief(facts(signs, at, settings(setting)))).toBe(expected);
    });
  });

const WEEK = P("", { limit: "2 timer", black: "8-18", bracketed: "(8-14)", red: "10-16" });

verdicts("hours", [
  [WEEK, "Tue 17:59", "time_limited 120m"],
  [WEEK, "Tue 18:00", "free"],
  [WEEK, "Sat 13:00", "time_limited 120m"],
  [WEEK, "Sat 15:00", "free"],
  [WEEK, "Sun 09:00", "free"],
  [WEEK, "Sun 15:00", "time_limited 120m"],
  [WEEK, "2027-01-01T09:00+01:00", "free"],
  [WEEK, "2027-01-01T15:00+01:00", "time_limited 120m"],
  [P("½ time"), "Sun 03:00", "time_limited 30m"],
  [P("alle dage\n1 time", DAY), "Sun 10:00", "time_limited 60m"],
  [P("mod betaling", { limit: "1 time", ...DAY }), "Tue 10:00", "paid 60m"],
  [P("mod betaling", { limit: "1 time", ...DAY }), "Tue 19:00", "free"],
  [P("1 time\novrig tid P-forbud", DAY), "Tue 19:00", "no_parking"],
  [P("1 time\nkun elbiler", DAY), "Tue 19:00", "reserved electric"],
  [ban(), "Sun 03:00", "no_parking"],
  [ban("torsdag", DAY), "Tue 10:00", "free"],
  [ban("torsdag", DAY), "Thu 10:00", "no_parking"],
  [ban("", { black: "22-6" }), "Sat 05:00", "no_parking"],
  [ban("", { red: "7-9 15-18" }), "Sun 16:00", "no_parking"],
  [noStopping("", RUSH), "Tue 16:00", "no_parking"],
  [[noStopping("", RUSH), P("1 time", DAY)], "Tue 08:30", "no_parking"],
  [[noStopping("", RUSH), P("1 time", DAY)], "Tue 10:00", "time_limited 60m"],
]);

verdicts("typed lines together with tapped ones", [
  [P("2 timer\n8-18\nP-forbud\n7-9"), "Tue 10:00", "time_limited 120m"],
  [P("Hverdage\n2 timer 8-18\nLordag\n1 time 8-14"), "Sat 10:00", "time_limited 60m"],
  [P("8-18", { limit: "2 timer", red: "10-12" }), "Tue 10:00", "time_limited 120m"],
  [P("1 time 8-18", { bracketed: "8-14" }), "Sat 10:00", "time_limited 60m"],
  [P("1 time lørdag 8-14", DAY), "Tue 10:00", "time_limited 60m"],
  [P("lørdag 8-14", { limit: "1 time", ...DAY }), "Tue 10:00", "time_limited 60m"],
  [P("lørdag\n8-14", { limit: "1 time", ...DAY }), "Tue 10:00", "time_limited 60m"],
  [P("P-forbud\n7-9", { limit: "1 time", ...DAY }), "Tue 10:00", "time_limited 60m"],
  [P("P-forbud\n7-9", { limit: "1 time" }), "Tue 22:00", "time_limited 60m"],
  [P("kun elbiler", { limit: "1 time", ...DAY }), "Tue 19:00", "reserved electric"],
]);

verdicts("what gives no all-clear", [
  [P("2 timer\nkun for sejlere"), "Tue 10:00", "unknown 120m kun for sejlere"],
  [P("20 kr/time\nferier undtaget"), "Tue 10:00", "unknown 20kr ferier undtaget"],
  [P("2 timer", { black: "8-27", red: "8-14" }), "Tue 22:00", "unknown 120m 8-27"],
  [P("x".repeat(501)), "Tue 22:00", `unknown ${"x".repeat(40)}…`],
  [P("", DAY), "Tue 10:00", "unknown duty_missing"],
  [P("", { red: "8-14" }), "Tue 22:00", "unknown duty_missing"],
  [zone(), "Tue 10:00", "unknown terms_missing"],
  [zone("3 timer", DAY), "Tue 10:00", "time_limited 180m"],
  [ban("ulige uger", DAY), "Tue 10:00", "no_parking ulige uger"],
  [ban("ulige uger", DAY), "Tue 19:00", "unknown ulige uger"],
  [ban("", { black: "7-" }), "Tue 22:00", "no_parking 7-"],
  [ban("1 time", DAY), "Tue 19:00", "no_parking duty_under_ban"],
  [privateP(), "Tue 10:00", "unknown terms_missing"],
  [privateP("privat omrade\n2 timer"), "Tue 10:00", "time_limited 120m"],
  [privateP("2 timer", DAY), "Tue 10:00", "time_limited 120m unspecified"],
  [privateP("2 timer", DAY), "Tue 19:00", "unknown unspecified"],
]);

verdicts("what must not read freer, or stricter, than it is", [
  [P("Parkering forbudt (hele døgnet)"), "Tue 10:00", "no_parking"],
  [P("2 timer 8-18", { limit: "2 timer" }), "Tue 10:00", "time_limited 120m"],
  [P("2 timer 8-18", { limit: "2 timer" }), "Tue 19:00", "free"],
  [P("P-forbud 7-9\nmax 2 t. 9-18", { limit: "2 timer" }), "Tue 19:00", "free"],
  [P("Privat område\n2 timer hverdage 8-18"), "Tue 19:00", "unknown unspecified"],
  [P("Parkering\nforbudt", DAY), "Tue 10:00", "no_parking"],
  [privateP("Kun i afmærkede båse"), "Tue 10:00", "unknown unspecified"],
  [ban("Standsning forbudt 7-9"), "Tue 10:00", "no_parking"],
  [noStopping("Standsning forbudt 7-9"), "Tue 10:00", "free"],
  [ban("Af- og pålæsning tilladt 7-11"), "Tue 10:00", "no_parking"],
  [ban("Af- og pålæsning tilladt 7-11"), "Tue 13:00", "no_parking"],
  [ban("Af- og palaesning\ntilladt\n7-11"), "Tue 13:00", "no_parking"],
  [ban("7-18\nAf- og pålæsning tilladt 7-11"), "Tue 19:00", "free"],
  [ban("Kranarbejde tilladt 7-11"), "Tue 13:00", "no_parking Kranarbejde tilladt 7-11"],
]);

const THREE_HOURS = "1 time\n9-18\n(9-14)\n10-16";
const LOADING = "Af- og pålæsning tilladt";
const said = (key, answer) => ({ answers: { [key]: answer } });

verdicts("two readings", [
  [P(THREE_HOURS), "Sun 11:05", "unknown 10-16"],
  [P(THREE_HOURS, said("red 10-16", true)), "Sun 11:05", "time_limited 60m"],
  [P(THREE_HOURS, said("red 10-16", false)), "Sun 11:05", "free"],
  [P(THREE_HOURS, said("red 10-15", false)), "Sun 11:05", "unknown 10-16"],
  [P("1 time\n9-18\n10-16"), "Sun 11:05", "unknown 10-16"],
  [P("2 timer (7-20)"), "Tue 10:00", "unknown (7-20)"],
  [P("2 timer (7-20)", said("saturday (7-20)", true)), "Tue 10:00", "free"],
  [P("2 timer (7-20)", said("saturday (7-20)", false)), "Sun 10:00", "time_limited 120m"],
  [ban(LOADING, { black: "7-11" }), "Tue 13:00", "no_parking 7-11"],
  [ban(LOADING, { black: "7-11", ...said("hours_above 7-11", false) }), "Tue 13:00", "no_parking"],
  [ban(LOADING, { black: "7-11", ...said("hours_above 7-11", true) }), "Tue 13:00", "free"],
  [
    ban("undtagen elbiler", { ...DAY, ...said("hours_above 8-18", false) }),
    "Tue 19:00",
    "unknown 8-18",
    "electric",
  ],
]);

test.each(["Sun 11:05", "Sat 13:30", "Tue 10:00"])(
  "an open question leaves no deadline: %s",
  (at) => {
    const { stay, figure, plates } = facts(P(THREE_HOURS), at);
    expect([stay.moveBy, figure]).toEqual([null, null]);
    expect(plates[0].questions).toMatchObject([{ kind: "red", text: "10-16" }]);
    expect(plates[0].lines.at(-1).state).toBe("in_question");
  },
);

test.each(["no_parking", "time_limited"])(
  "a %s zone's ban holds where the sign is silent",
  (kind) => {
    const zones = [ruleSetOf(kind, { start: "08:00", end: "12:00", noParking: true })];
    const { ruleSet } = readSignpost({ signs: [P("1 time 12-18")], noPaymentSeen: true }, zones);
    const statusAt = (at) => signTimeline(ruleSet, zones).termsAt(instantOf(at)).status;
    expect(["Tue 10:00", "Tue 12:00"].map(statusAt)).toEqual(["no_parking", "time_limited"]);
  },
);

verdicts("symbols under a P", [
  [P("", only("electric")), "Tue 10:00", "reserved electric"],
  [P("", only("electric")), "Tue 10:00", "reserved electric", "hybrid"],
  [P("", only("electric")), "Tue 10:00", "reserved electric", "none"],
  [P("3 timer", only("electric")), "Tue 10:00", "time_limited 180m", "electric"],
  [P("", { ...only("electric"), ...DAY }), "Tue 19:00", "free"],
  [P("3 timer", { ...only("electric"), ...DAY }), "Tue 19:00", "reserved electric"],
  [P("", only("car")), "Tue 10:00", "free", "van"],
  [P("", only("car")), "Tue 10:00", "no_parking", "motorcycle"],
  [P("", only("van")), "Tue 10:00", "no_parking"],
  [P("", only("lorry")), "Tue 10:00", "no_parking", "van"],
  [P("", only("disabled")), "Tue 10:00", "reserved disabled"],
  [P("", only("car", "motorcycle")), "Tue 10:00", "free", "motorcycle"],
  [P("", except("van")), "Tue 10:00", "no_parking", "van"],
  [P("", except("van")), "Tue 10:00", "free"],
  [P("betaling", except("electric")), "Tue 10:00", "free", "electric"],
  [P("betaling", except("electric")), "Tue 10:00", "paid"],
  [P("1 time", except("van")), "Tue 10:00", "unknown size_not_covered", "van"],
  [P("", { symbols: ["car"] }), "Tue 10:00", "unknown scope_missing"],
]);

verdicts("symbols under a ban", [
  [ban("", only("lorry")), "Tue 10:00", "free", "van"],
  [ban("", only("van")), "Tue 10:00", "free"],
  [ban("", only("car")), "Tue 10:00", "no_parking", "van"],
  [ban("", only("electric")), "Tue 10:00", "no_parking only_under_ban"],
  [ban("", only("taxi")), "Tue 10:00", "no_parking only_under_ban"],
  [ban("", except("electric")), "Tue 10:00", "no_parking"],
  [ban("2 timer", except("electric")), "Tue 10:00", "time_limited 120m", "electric"],
  [ban("opladning", except("electric")), "Tue 10:00", "unknown opladning", "electric"],
  [ban("", { ...except("lorry"), ...DAY }), "Tue 19:00", "no_parking 8-18"],
  [ban("undtagen taxi", DAY), "Tue 19:00", "no_parking 8-18"],
  [ban("undtagen taxi", { ...DAY, answers: { "hours_above 8-18": true } }), "Tue 19:00", "free"],
  [ban("", except("car")), "Tue 10:00", "free", "van"],
  [ban("", except("disabled", "bus")), "Tue 10:00", "no_parking"],
  [ban("", { symbols: ["lorry"] }), "Tue 10:00", "no_parking scope_missing"],
]);

verdicts(
  "with the zones around, before the driver has looked for payment",
  [
    [P(), "Tue 10:00", "unknown fee_unknown"],
    [P("2 timer"), "Tue 10:00", "time_limited 120m fee_unknown"],
    [P("gratis\n2 timer"), "Tue 10:00", "time_limited 120m"],
    [ban(), "Tue 10:00", "no_parking"],
    [ban("", RUSH), "Tue 10:00", "unknown fee_unknown"],
    [P(), "Tue 10:00", "free", "free"],
    [P(), "Tue 10:00", "unknown fee_unknown", "no-rules"],
    [P(), "Tue 10:00", "no_parking", "always-ban"],
    [P(), "Tue 19:00", "unknown fee_unknown", "half-known"],
    [P(), "Tue 10:00", "time_limited 120m", "two-hours"],
    [P("3 timer"), "Tue 10:00", "paid 45kr 180m", "city"],
    [P("gratis"), "Tue 10:00", "paid 45kr", "city"],
    [P("3 timer"), "Tue 10:00", "paid 20kr 180m", "overlap"],
    [P("3 timer mandag"), "Tue 10:00", "time_limited 120m", "two-hours"],
    [P("3 timer 18-22"), "Tue 10:00", "time_limited 120m", "two-hours"],
    [P("15 min 7-9"), "Tue 10:00", "time_limited 120m", "two-hours"],
    [ban("", RUSH), "Tue 10:00", "time_limited 120m", "two-hours"],
    [ban("", RUSH), "Tue 10:00", "paid 45kr", "city"],
    [ban("", RUSH), "Tue 10:00", "no_parking", "always-ban"],
    [privateP("3 timer"), "Tue 10:00", "time_limited 180m fee_unknown", "city"],
  ],
  (within) => ({ within, noPaymentSeen: false }),
);

test("a sign that is not understood names no time to stay until", () => {
  const { stay, next, figure } = facts(P("3 timer lørdag\nkun for sejlere"), "Tue 10:00");
  expect([stay.moveBy, next, figure]).toEqual([null, null, null]);
});

test.each([
  ["08:00 – 18.30", "black", null],
  ["7-9, 15-18", "red", null],
  ["(8-14)", "bracketed", null],
  [" ", "black", null],
  ["8-", "black", "unfinished"],
  ["8-18.3", "black", "unfinished"],
  ["-", "black", "unfinished"],
  ["8-27", "black", "not_hours"],
  ["8-8", "red", "not_hours"],
  ["gratis 8-18", "black", "not_hours"],
  ["(8-14)", "black", "bracketed"],
])("the hours %j in %s have the problem %s", (typed, print, problem) => {
  expect(hoursProblem(typed, print)).toBe(problem);
});

test.each([
  ["Lordag", "Lørdag"],
  ["man-loer", "man-lør"],
  ["SON- OG HELLIGDAGE", "SØN- OG HELLIGDAGE"],
  ["gälder ikke personbiler", "gælder ikke personbiler"],
  ["P-skive paakraevet pa hverdage", "P-skive påkrævet på hverdage"],
  ["Parkering hojst 1 dogn", "Parkering højst 1 døgn"],
])("%j is written %j", (typed, text) => expect(plateLines(P(typed))).toMatchObject([{ text }]));

test("typed hours are explained with the days that they stand for", () => {
  const [{ lines }] = facts(P("1 time\n8-18\n(8-14)"), "Tue 10:00").plates;
  expect(lines.map(({ meanings }) => meanings[0].days)).toEqual([undefined, [1, 2, 3, 4, 5], [6]]);
});

test("a plate is laid out as on the street, and each line can be taken off", () => {
  const sign = { ...WEEK, words: "betaling\n\nelbiler undtaget" };
  const texts = (each) => plateLines(each).map(({ text }) => text);
  const all = ["2 timer", "betaling", "8-18", "(8-14)", "10-16", "elbiler undtaget"];
  expect(texts(sign)).toEqual(all);
  for (const line of plateLines(sign)) {
    expect(texts(withoutLine(sign, line))).toEqual(all.filter((text) => text !== line.text));
  }
});

test("a strange word is named and gives no all-clear, whatever else is on the pole", () => {
  const pick = (values) => fc.constantFrom(...values);
  const words = fc.array(pick(["2 timer", "gratis", "betaling", "8-18", "søndag", "(", ",", "\n"]));
  const hours = pick(["", "8-18", "22-6", "8-"]);
  const sign = fc.record({
    face: pick(SIGN_FACES),
    limit: pick(["", "1 time"]),
    words: fc.tuple(words, words).map(([above, below]) => [...above, "xyzzy", ...below].join(" ")),
    hours: fc.record({ black: hours, bracketed: hours, red: hours }),
    symbols: fc.subarray([...VEHICLE_SYMBOLS], { maxLength: 3 }),
    scope: pick(["only", "except", null]),
  });
  const property = fc.property(sign, pick(Object.keys(VEHICLES)), (each, vehicle) => {
    const verdict = brief(facts(each, "Tue 10:00", { vehicle }));
    expect(verdict).toMatch(/^(unknown|no_parking|reserved).*xyzzy/);
  });
  fc.assert(property, { seed: 510, numRuns: 2000 });
});

test("a shop's lot is not known to be open to all outside its hours", () => {
  const isIncomplete = (words) =>
    readSignpost({ signs: [P(words)], noPaymentSeen: true }, []).ruleSet.incomplete;
  expect(isIncomplete("Kundeparkering 2 timer 7-22")).toBe(true);
  expect(isIncomplete("Kundeparkering 2 timer")).toBe(false);
});
