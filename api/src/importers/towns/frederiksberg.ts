import { MONDAY_TO_FRIDAY } from "@kvarter/core";
import { rule, type Town } from "./town.ts";

const PRICE = {
  pricePerHourDkk: 10,
  priceSteps: [
    { afterMinutes: 60, pricePerHourDkk: 15 },
    { afterMinutes: 120, pricePerHourDkk: 21 },
    { afterMinutes: 180, pricePerHourDkk: 26 },
    { afterMinutes: 240, pricePerHourDkk: 27 },
  ],
  dailyMaxDkk: 130,
};

export const frederiksberg: Town = {
  municipality: "Frederiksberg",
  operator: {
    id: "frederiksberg",
    name: "Frederiksberg Kommune",
    kind: "municipal",
    paymentMethods: ["EasyPark", "OK", "Oparko", "APCOA"],
  },
  priceYear: 2026,
  tariffs: {
    2000: [rule(MONDAY_TO_FRIDAY, "07:00", "24:00", PRICE), rule([6], "07:00", "17:00", PRICE)],
  },
};
