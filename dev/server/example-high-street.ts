import { MONDAY_TO_FRIDAY, ruleContent } from "@kvarter/core";
import type { Catalogue, RuleContent } from "@kvarter/core";
import {
  EXAMPLE_CATALOGUE,
  HIGH_STREET_SPOTS as at,
  example,
  examplePoint,
  rectangle,
} from "../examples.ts";

const shopHours = (terms: Partial<RuleContent>) =>
  ruleContent({ days: [...MONDAY_TO_FRIDAY, 6], start: "08:00", end: "20:00", ...terms });

const KERB_METERS = 5;

const places = [
  example(
    rectangle(examplePoint(650, -667), 422, 250),
    "Example high street",
    "paid",
    shopHours({
      pricePerHourDkk: 14,
      billingMinutes: 60,
      validFrom: "2027-01-01",
      validUntil: "2027-12-31",
    }),
    shopHours({ pricePerHourDkk: 16, billingMinutes: 60, validFrom: "2028-01-01" }),
  ),
  example(
    rectangle(at.electricBay, 30, KERB_METERS),
    "Example EV bays",
    "time_limited",
    ruleContent({ noParking: true, reservedFor: "electric" }),
    shopHours({ maxMinutes: 180, discRequired: true, conditions: ["charging"] }),
  ),
  example(
    rectangle(at.disabledBay, 16, KERB_METERS),
    "Example disabled bay",
    "no_parking",
    ruleContent({ noParking: true, reservedFor: "disabled" }),
  ),
  example(
    rectangle(at.motorcycleBay, 16, KERB_METERS),
    "Example motorcycle bay",
    "no_parking",
    ruleContent({ noParking: true, reservedFor: "motorcycle" }),
  ),
  example(
    rectangle(at.rushHourKerb, 90, KERB_METERS),
    "Example rush-hour kerb",
    "no_parking",
    ruleContent({ days: MONDAY_TO_FRIDAY, start: "15:00", end: "18:00", noParking: true }),
  ),
  example(
    rectangle(examplePoint(565, -661), 90, KERB_METERS),
    "Example 30-minute kerb",
    "time_limited",
    shopHours({ maxMinutes: 30, discRequired: true }),
  ),
  example(
    rectangle(at.customers, 90, 44),
    "Example shop's lot",
    "private",
    ruleContent({ maxMinutes: 60, discRequired: true, conditions: ["customers", "marked_bays"] }),
  ),
  example(
    rectangle(at.season, 80, 56),
    "Example lakeside lot",
    "private",
    ruleContent({
      pricePerHourDkk: 10,
      dailyMaxDkk: 50,
      season: { from: "05-01", until: "09-30" },
    }),
    ruleContent({ maxMinutes: 240, discRequired: true, season: { from: "10-01", until: "04-30" } }),
  ),
];

/** The acceptance checks' examples, and a street with what they lack: kerbs, bays, lots and dates. */
export const EXAMPLES_WITH_HIGH_STREET: Catalogue = {
  ...EXAMPLE_CATALOGUE,
  zones: [...EXAMPLE_CATALOGUE.zones, ...places.map(({ zone }) => zone)],
  rules: [...EXAMPLE_CATALOGUE.rules, ...places.flatMap(({ rules }) => rules)],
};
