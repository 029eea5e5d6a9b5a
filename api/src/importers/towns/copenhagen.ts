import { MONDAY_TO_FRIDAY, type RuleContent } from "@kvarter/core";
import { rule, type Town } from "./town.ts";

const EVENING = { pricePerHourDkk: 18 };
const NIGHT = { pricePerHourDkk: 6 };
const FREE_HOUR = { freeMinutes: 60 };

const daytime = (price: Partial<RuleContent>) => [
  rule(MONDAY_TO_FRIDAY, "08:00", "18:00", price),
  rule([6], "08:00", "17:00", price),
  rule([6], "17:00", "18:00", { ...price, ...FREE_HOUR }),
  rule([7, 8], "08:00", "18:00", { ...price, ...FREE_HOUR }),
];

/** Split at midnight, so that a holiday's free first hour begins and ends with the holiday. */
const paid = (dayPrice: Record<2026 | 2027, number>) => [
  ...daytime({ pricePerHourDkk: dayPrice[2027], validFrom: "2027-01-01" }),
  rule(MONDAY_TO_FRIDAY, "18:00", "23:00", EVENING),
  rule([6, 7, 8], "18:00", "23:00", { ...EVENING, ...FREE_HOUR }),
  rule(MONDAY_TO_FRIDAY, "23:00", "24:00", NIGHT),
  rule([2, 3, 4, 5, 6], "00:00", "08:00", NIGHT),
  rule([6, 7, 8], "23:00", "24:00", { ...NIGHT, ...FREE_HOUR }),
  rule([1, 7, 8], "00:00", "08:00", { ...NIGHT, ...FREE_HOUR }),
  ...daytime({ pricePerHourDkk: dayPrice[2026], validUntil: "2026-12-31" }),
];

function threeHoursUntil(end: string, codes: string) {
  const rules = [rule(MONDAY_TO_FRIDAY, "08:00", end, { maxMinutes: 180, discRequired: true })];
  return Object.fromEntries(codes.split(" ").map((code) => [code, rules]));
}

export const copenhagen: Town = {
  municipality: "København",
  operator: {
    id: "kk",
    name: "Københavns Kommune",
    kind: "municipal",
    paymentMethods: ["EasyPark", "Pay machine"],
  },
  priceYear: 2026,
  tariffs: {
    Rød: paid({ 2026: 45, 2027: 47 }),
    Grøn: paid({ 2026: 45, 2027: 47 }),
    Blå: paid({ 2026: 26, 2027: 27 }),
    Gul: paid({ 2026: 17, 2027: 17 }),
    ...threeHoursUntil("19:00", "GJ HS NV VS HA"),
    ...threeHoursUntil("22:00", "VL LP AS SV SØ GD ÅH BB KE VI RP SJ"),
    HK: [rule([...MONDAY_TO_FRIDAY, 6], "08:00", "17:00", { maxMinutes: 60, discRequired: true })],
  },
};
