export const LANGUAGES = ["en", "da"] as const;

export type Language = (typeof LANGUAGES)[number];

/** The languages stand side by side, so that neither can promise what the other does not. */
export type Words = Record<Language, string>;
