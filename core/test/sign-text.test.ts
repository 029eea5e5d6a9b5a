import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { MAX_SIGN_LENGTH, checkZone, readSign, reservedBay, timeLimit } from "../src/index.ts";
import { signCases } from "./support/sign-cases.ts";
import { reading, reads } from "./support/sign-readings.ts";

test.each(signCases("signs"))("$text", ({ text, rules, hasUnread }) => {
  const read = readSign(text);
  expect(read.unread.length > 0).toBe(Boolean(hasUnread));
  if (rules) expect(read.rules).toMatchObject(rules);
  for (const rule of read.rules) expect(rule.discRequired).toBe(rule.maxMinutes !== null);
});

test.each([
  "2 TIMER KL. 8-18",
  "2 timer kl 08.00–18.00",
  "maks. 2 t. fra kl. 8:00 til kl. 18:00",
  "Højst to timer mellem 8 og 18",
  "  P\r\n2\u00a0timer\r\n\r\n8 − 18\n",
  "8-18 2 timer",
  "Parkering tilladt i max 2 timer 8-18",
  "8-18\n2 timer",
  "2timer 8-18 på hverdage",
  "Hverdage\n2 timer 8-18",
  "Man.-fre. 2 timer 8-18",
  "Mandag til fredag kl. 8-18: max 2 timer.",
  "2-timers parkering 8-18, P-skive påkrævet",
  "Zone: 120 minutter, 8-18",
])("%j is two hours on weekdays", (text) => {
  expect(reading(text)).toEqual(["12345 08-18 120m"]);
});

reads("limits", [
  ["½ time", "30m"],
  ["1/2 time", "30m"],
  ["1½ time", "90m"],
  ["1 1/2 time", "90m"],
  ["1,5 timer", "90m"],
  ["halvanden time", "90m"],
  ["1 time og 30 min", "90m"],
  ["¼ time 8-18", "12345 08-18 15m"],
  ["8-18 ½ time", "12345 08-18 30m"],
  ["3 døgn", "4320m"],
]);

reads("days and hours", [
  ["P-forbud torsdag 22-4", "4 22-04 ban"],
  ["P-forbud tirsdag og torsdag 8-10", "24 08-10 ban"],
  ["P-forbud man, ons, fre 8-10, 14-16", "135 08-10 ban; 135 14-16 ban"],
  ["P-forbud\n8-10\ntorsdag", "4 08-10 ban"],
  ["1 time 9-17 (9-14), hverdage 7-16", "12345 07-17 60m; 6 09-14 60m"],
  ["P-forbud mandag 8-10 og fredag 12-14", "1 08-10 ban; 5 12-14 ban"],
  ["P-forbud 8-10 mandag og 12-14 fredag", "1 08-10 ban; 5 12-14 ban"],
  ["Parkering 8-18 max 2 timer", "12345 08-18 120m"],
  ["P-forbud fre-man", "15678 ban"],
  ["P-forbud hele døgnet", "ban"],
  ["1 time alle dage 8-00", "08-24 60m"],
  ["1 time søn- og helligdage 10-14", "78 10-14 60m"],
  ["1 time helligdage 10-14", "8 10-14 60m"],
  ["1 time i weekenden", "678 60m"],
  ["1 time 8-18 lørdag 8-14", "12345 08-18 60m; 6 08-14 60m"],
  ["1 time 8-18 hverdage 8-14 lørdag", "12345 08-18 60m; 6 08-14 60m"],
  ["1 time 8-18, 10-14 søndag", "12345 08-18 60m; 78 10-14 60m"],
  ["1 time 8-18 (8-18) søndag 8-18", "08-18 60m"],
  ["Hverdage:\n2 timer 8-18\nLørdag:\n1 time 8-14", "12345 08-18 120m; 6 08-14 60m"],
  ["8-12 P-forbud, 12-18 1 time", "12345 08-12 ban; 12345 12-18 60m"],
  ["P-forbud 7-9, 9-18 2 timer", "12345 07-09 ban; 12345 09-18 120m"],
  ["Parkering\nforbudt\n7-9", "12345 07-09 ban"],
]);

reads("øvrig tid", [
  ["P-forbud 0-18 øvrig tid 2 timer", "12345 00-18 ban; 12345 18-24 120m; 678 120m"],
  ["1 time alle dage 8-18\nØvrig tid\nP-forbud", "08-18 60m; 00-08 ban; 18-24 ban"],
  ["1 time alle dage 18-8\nP-forbud\nøvrig tid", "18-08 60m; 08-18 ban"],
  ["Betaling 8-18, øvrig tid gratis", "12345 08-18 ?kr"],
  ["1 time 18-8, øvrig tid P-forbud", "12345 18-08 60m; ban", "øvrig tid"],
  ["2 timer øvrig tid", "", "øvrig tid"],
]);

reads("payment", [
  ["Betaling 8-18", "12345 08-18 ?kr"],
  ["P-afgift 9-17 (9-14)", "12345 09-17 ?kr; 6 09-14 ?kr"],
  ["20 kr/time 8-18", "12345 08-18 20kr"],
  ["12,50 kr. pr. time", "12.5kr"],
  ["Kr. 20,- i timen", "20kr"],
  ["Mod betaling 8-18\n20 kr./t", "12345 08-18 20kr"],
  ["Betaling max 2 timer 8-18", "12345 08-18 120m ?kr"],
  ["Betaling\nMax 2 timer\n8-18", "12345 08-18 120m ?kr"],
  ["Max 15 min\nP-afgift 9-17", "15m; 12345 09-17 ?kr"],
  ["20 kr/time første time gratis 8-18", "12345 08-18 20kr free60"],
  ["Betaling 8-18, weekend gratis", "12345 08-18 ?kr"],
  ["Betaling 8-18, søndag gratis", "12345 08-18 ?kr", "8-18"],
  ["Gratis parkering", "0kr"],
  ["Gratis parkering max 2 timer 8-18", "12345 08-18 120m"],
  ["Uden tidsbegrænsning", ""],
]);

reads("vehicles", [
  ["Betaling 8-18, elbiler undtaget", "12345 08-18 ?kr -electric"],
  ["2 timer 8-18\nGælder ikke el-biler og hybridbiler", "12345 08-18 120m -electric -hybrid"],
  ["Parkering forbudt undtagen motorcykler", "ban [car,van]"],
  ["Parkering forbudt, gælder kun varebiler", "ban [van]"],
  ["1 time, gælder kun personbiler", "60m [car,van]"],
  ["2 timer 8-18, gælder ikke beboere med licens", "12345 08-18 120m noted"],
  ["Kun elbiler 8-18", "12345 08-18 electric -electric"],
  ["Kun elbiler 3 timer 8-19", "electric -electric; 12345 08-19 180m"],
  ["3 timer 8-19 forbeholdt MC", "motorcycle [car,van]", "8-19"],
  ["Kun personbiler", "ban [motorcycle] noted"],
  ["Reserveret 7-16", "12345 07-16 ban noted"],
  ["Handicapplads", "disabled"],
  ["7-17 reserveret til erhverskøretøjer på gule nummerplader", "12345 07-17 business"],
]);

reads("what it is unsure of", [
  ["3 timer 8-19, ferier undtaget", "12345 08-19 180m", "ferier undtaget"],
  ["2 timer 8-27", "", "2 timer 8-27"],
  ["2 timer 8-18 (8-27)", "12345 08-18 120m", "(8-27)"],
  ["2 timer 8-18 (8-14", "12345 08-18 120m", "(8-14"],
  ["2 timer 8-18 (8-14) 10-14", "12345 08-18 120m; 6 08-14 120m", "10-14"],
  ["2 timer (8-12) (14-16)", "", "(8-12) (14-16)"],
  ["20 kr/time 8-18 10 kr/time", "10kr", "8-18"],
  ["2 timer 8.75-18", "", "2 timer 8.75-18"],
  ["2 timer 8-8", "", "2 timer 8-8"],
  ["P-forbud 01.05-15.09", "ban", "01.05-15.09"],
  ["P-forbud man-ons-fre", "ban", "man-ons-fre"],
  ["8-18", "", "8-18"],
  ["Reserveret til præsten", "ban noted", "til præsten"],
  ["P-skive 8-18", "", "P-skive 8-18"],
  ["0 timer", "", "0 timer"],
  ["1.30 time", "", "1.30 time"],
  ["20 kr", "", "20 kr"],
  ["2 Timer Gratis, ellers dyrt", "", "2 Timer Gratis", "ellers dyrt"],
  ["Gratis 18-22", "", "Gratis 18-22"],
  ["Betaling, søndag gratis", "123456 ?kr"],
  ["2 timer søndag 8-18 søndag undtaget", "78 08-18 120m", "søndag undtaget"],
  ["2 timer man-fre 8-18, lørdag", "", "man-fre 8-18", "lørdag"],
  ["1 time 8-18 10-14 søndag", "", "8-18 10-14 søndag"],
  ["P-forbud, elbiler undtaget under opladning", "ban", "elbiler undtaget under opladning"],
  ["2 timer, gælder kun elbiler", "120m", "gælder kun elbiler"],
  ["Elbiler 3 timer", "", "Elbiler 3 timer"],
  ["elbiler undtaget", "", "elbiler undtaget"],
  ["P-forbud 7-9 samt lørdag og søndag", "12345 07-09 ban", "samt lørdag og søndag"],
  ["P-forbud 7-9, lørdag", "ban", "7-9", "lørdag"],
  ["P-forbud 22-6 + weekend", "12345 22-06 ban", "+ weekend"],
  ["P-forbud lørdag og 7-9", "ban", "lørdag og 7-9"],
  ["P-forbud weekend, hverdage 7-9", "ban", "weekend", "hverdage 7-9"],
  ["P-forbud, parkering 18-7", "ban", "parkering 18-7"],
  ["P 8-18 P-forbud", "ban", "P 8-18"],
  ["2 timer\nGælder kun varebiler: P-forbud", "120m; ban", "2 timer", "Gælder kun varebiler"],
  ["P-forbud 7-9\nGælder for mc\n30 min", "12345 07-09 ban; 30m", "Gælder for mc"],
  ["P-forbud 7-9, elbiler undtaget betaling", "12345 07-09 ban; ?kr", "elbiler undtaget"],
  ["Max 3,5 t", "", "Max 3,5 t"],
  [".5 time", "", ".5 time"],
]);

describe("under a sign that shows its own duty", () => {
  const ban = { noParking: true };
  test.each([
    [ban, "", "ban"],
    [ban, "7-18 (7-13)", "12345 07-18 ban; 6 07-13 ban"],
    [ban, "7-9 1 time 9-18", "12345 07-09 ban; 12345 09-18 60m"],
    [ban, "Standsningsforbud 7-9", "12345 07-09 ban"],
    [ban, "8-18\ngælder ikke elbiler", "12345 08-18 ban -electric"],
    [timeLimit(180), "8-19", "12345 08-19 180m"],
    [reservedBay("disabled"), "Man-fre 10-15", "12345 10-15 disabled"],
    [reservedBay("electric"), "3 timer 8-19", "electric -electric; 12345 08-19 180m"],
  ])("%j with %j", (duty, text, expected) => expect(reading(text, duty)).toEqual([expected]));
});

test("a text past the length limit is not read", () => {
  const { rules, unread } = readSign("2 timer ".repeat(MAX_SIGN_LENGTH));
  expect(rules).toEqual([]);
  expect(unread).toHaveLength(1);
});

describe("fuzzing", () => {
  const WORDS = [
    ...["2 timer", "½ time", "15 min.", "P-forbud", "betaling", "20 kr/time", "gratis", "p-skive"],
    ...["8-18", "22-6", "7.30-9", "0-24", "man-fre", "søndag", "alle dage", "øvrig tid"],
    ...["kun", "undtaget", "gælder kun", "elbiler", "mc", "biler", "taxi", "og", "1 time gratis"],
    ...["(", ")", ",", "\n", ":", "/"],
  ];
  const signs = (word) => fc.array(word, { maxLength: 14 }).map((words) => words.join(" "));
  const known = fc.constantFrom(...WORDS);
  const any = fc.oneof({ weight: 8, arbitrary: known }, fc.string({ unit: "binary" }));
  const settings = { seed: 510, numRuns: 5000 };
  const ring = [[12, 55], [12.1, 55], [12, 55.1], [12, 55]]; // prettier-ignore
  const zone = { name: "Zone", municipality: "By", kind: "paid", operatorId: "by" };

  test("any text gives rules that a zone accepts", () => {
    const polygon = { type: "Polygon", coordinates: [ring] };
    const property = fc.property(signs(any), fc.boolean(), (text, underBan) => {
      const { rules } = readSign(text, underBan ? { duty: { noParking: true } } : {});
      expect(checkZone({ ...zone, polygon, rules }).problems).toEqual([]);
    });
    fc.assert(property, settings);
  });

  test("a strange word is named wherever it stands", () => {
    const property = fc.property(signs(known), signs(known), (before, after) => {
      expect(readSign(`${before} xyzzy ${after}`).unread.join(" ")).toContain("xyzzy");
    });
    fc.assert(property, settings);
  });

  test("a ban is never dropped in silence", () => {
    const property = fc.property(signs(known), signs(known), (before, after) => {
      const { rules, unread } = readSign(`${before} P-forbud ${after}`);
      expect(unread.length > 0 || rules.some((rule) => rule.noParking)).toBe(true);
    });
    fc.assert(property, settings);
  });
});
