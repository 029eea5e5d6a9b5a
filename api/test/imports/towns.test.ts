import { Timeline, cardFactsAt, checkRules, dayOfText, estimateCost } from "@kvarter/core";
import { isValidOn, ruleWarnings, rulesFingerprint, rulesOwnedBy } from "@kvarter/core";
import { phrasebook } from "@kvarter/phrasebook";
import { expect, test } from "vitest";
import cases from "../../../core/test/cases/catalogue.json" with { type: "json" };
import { TOWNS } from "../../src/importers/towns/index.ts";

function timelineOf(town, code) {
  const { tariffs, priceYear } = TOWNS[town];
  const rules = rulesOwnedBy(code, tariffs[code]);
  return new Timeline([{ kind: "paid", rules, source: { priceYear } }]);
}

test.each([
  ["city", TOWNS.copenhagen.tariffs.Rød],
  ["stepped", TOWNS.frederiksberg.tariffs[2000]],
])("the tariff of 2026 agrees with the case zone %s", (zoneId, tariff) => {
  const of2026 = tariff
    .filter((rule) => isValidOn(rule, dayOfText("2026-06-01")))
    .map(({ validUntil, ...rule }) => rule);
  expect(rulesFingerprint(of2026)).toBe(
    rulesFingerprint(cases.rules.filter((rule) => rule.zoneId === zoneId)),
  );
});

const TARIFFS = Object.entries(TOWNS).flatMap(([town, { tariffs }]) =>
  Object.entries(tariffs).map((tariff) => [town, ...tariff]),
);

test.each(TARIFFS)("in %s, the tariff %s has no fault or overlap", (_town, _code, rules) => {
  expect([...checkRules(rules).problems, ...ruleWarnings(rules, "paid")]).toEqual([]);
});

test.each([
  ["copenhagen", "Rød", "2026-12-15T17:00", 16, 234],
  ["copenhagen", "Rød", "2027-01-12T17:00", 16, 238],
  ["copenhagen", "Grøn", "2026-12-31T17:00", 16, 236],
  ["copenhagen", "Blå", "2027-01-12T10:00", 1, 27],
  ["copenhagen", "Gul", "2027-01-12T10:00", 1, 17],
  ["aarhus", "Rød", "2027-01-10T08:00", 15, 0],
  ["aarhus", "Grøn", "2027-01-01T08:00", 15, 0],
])("%s %s from %s for %i hours is %i kr", (town, code, from, hours, dkk) => {
  const cost = estimateCost(timelineOf(town, code), Date.parse(`${from}+01:00`), hours * 60);
  expect(cost.totalDkk).toBe(dkk);
});

test.each([
  ["2026-12-15T10:00", null],
  ["2027-01-12T10:00", "18 kr/h is a 2026 price"],
  ["2027-01-12T19:00", "2026 prices"],
  ["2027-01-12T23:30", "6 kr/h is a 2026 price"],
  ["2028-01-11T10:00", "47 kr/h is a 2027 price · 18 kr/h is a 2026 price"],
])("at %s the card of Rød notes: %s", (at, footnote) => {
  const facts = cardFactsAt(timelineOf("copenhagen", "Rød"), Date.parse(`${at}+01:00`));
  expect(phrasebook("en").card(facts).footnote).toBe(footnote);
});
