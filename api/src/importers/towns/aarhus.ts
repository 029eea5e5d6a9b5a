import { MONDAY_TO_FRIDAY, type RuleContent } from "@kvarter/core";
import { rule, type Town } from "./town.ts";

// Sundays and holidays are free.
const daytime = (terms: Partial<RuleContent>) => [
  rule(MONDAY_TO_FRIDAY, "08:00", "19:00", terms),
  rule([6], "08:00", "16:00", terms),
];

const centre = (terms: Partial<RuleContent> = {}) => [
  ...daytime({ pricePerHourDkk: 25, ...terms }),
  rule(MONDAY_TO_FRIDAY, "19:00", "23:00", { pricePerHourDkk: 11, ...terms }),
  rule([6], "16:00", "23:00", { pricePerHourDkk: 11, ...terms }),
];

export const aarhus: Town = {
  municipality: "Aarhus",
  operator: {
    id: "aarhus",
    name: "Aarhus Kommune",
    kind: "municipal",
    paymentMethods: ["EasyPark", "OK", "ParkMan", "ParkPark"],
  },
  priceYear: 2026,
  tariffs: {
    Rød: centre(),
    Gul: centre({ freeMinutes: 120 }),
    Grøn: daytime({ pricePerHourDkk: 16 }),
  },
};
