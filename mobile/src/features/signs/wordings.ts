import type { HourPrint, SymbolScope } from "@kvarter/core";

// These are the words of the signs themselves, so they are Danish in every language.

export const COMMON_LIMITS = ["15 min", "30 min", "1 time", "2 timer", "3 timer"];

export const COMMON_HOURS: Record<HourPrint, string[]> = {
  black: ["8-18", "8-19"],
  bracketed: ["8-14", "8-17"],
  red: ["8-18", "10-16"],
};

export const PAYMENT_WORDS = "Mod betaling";

export const COMMON_WORDS = [
  PAYMENT_WORDS,
  "Gratis",
  "P-tilladelse påkrævet",
  "Reserveret",
  "Alle dage",
  "Hverdage",
  "Øvrig tid P-forbud",
  "Undtagen med tilladelse",
];

export const SCOPE_WORDS: Record<SymbolScope, string> = { only: "Kun", except: "Undtagen" };
