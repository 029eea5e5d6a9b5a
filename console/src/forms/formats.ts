import { isRealDate } from "@kvarter/core";
import { currentPhrases } from "@/i18n/language";
import { readClock, readDate, readKroner, readMinutes } from "./typed-text";

type Amount = number | null | undefined;

export const plainText = (value: Amount) => String(value ?? "");
export const kronerText = (dkk: Amount) => (dkk == null ? "" : currentPhrases().number(dkk));
export const minutesText = (minutes: Amount) =>
  minutes == null ? "" : currentPhrases().shortDuration(minutes);
export const dayOfYearText = (day: string | undefined) =>
  day?.split("-").map(Number).reverse().join(".") ?? "";

const rewritten =
  (read: (typed: string) => Amount, write: (value: Amount) => string) => (typed: string) =>
    Number.isNaN(read(typed)) ? typed : write(read(typed));

/** A date that does not exist stays as it was typed. */
function tidyDate(typed: string): string {
  const date = readDate(typed) ?? "";
  return date.length <= "YYYY-MM".length || isRealDate(date) ? date : typed;
}

/** The keypad for each kind of value, and how its text is rewritten to show what was understood. */
export const FORMATS = {
  text: { inputMode: "text", tidy: String },
  number: { inputMode: "decimal", tidy: String },
  kroner: { inputMode: "decimal", tidy: rewritten(readKroner, kronerText) },
  minutes: { inputMode: "text", tidy: rewritten(readMinutes, minutesText) },
  clock: { inputMode: "decimal", tidy: readClock },
  date: { inputMode: "text", tidy: tidyDate },
} as const;
