import type { HourPrint, SymbolScope } from "@kvarter/core";

// These are the words of the signs themselves, so they are Danish in every language.

export const COMMON_LIMITS = ["15 min", "30 min", "1 time", "2 timer", "3 timer"];

export const COMMON_HOURS: Record<HourPrint, string[]> = {
  black: ["8-18", "8-19"],
  bracketed: ["8-14", "8-17"],
  red: ["8-18", "10-16"],
};

export const PAYMENT_WORDS = "Mod betaling";

/** In the order in which they stand on a plate. */
export const COMMON_WORDS = [
  "Reserveret",
  "P-tilladelse påkrævet",
  PAYMENT_WORDS,
  "Gratis",
  "Alle dage",
  "Hverdage",
  "Øvrig tid P-forbud",
  "Undtagen med tilladelse",
];

export const SCOPE_WORDS: Record<SymbolScope, string> = { only: "Kun", except: "Undtagen" };
