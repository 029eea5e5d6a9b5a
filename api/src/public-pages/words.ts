import type { Language } from "@kvarter/phrasebook";

/** The languages stand side by side, so that neither can promise what the other does not. */
export type Words = Record<Language, string>;
