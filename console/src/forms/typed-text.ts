// Reads values as people type them. A blank is undefined, and text that makes no sense is NaN or
// stays as it was, so that core's checks refuse it.
import { DAY_MINUTES, withoutPriceUnits } from "@kvarter/core";

/** "1.150", "1,150" and "1 150" are the same: no amount here has three decimals. */
const AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[.,\s]\d{3})+)(?:[.,](\d\d?))?$/;

export function readNumber(typed: string): number | undefined {
  if (!typed.trim()) return undefined;
  const [, whole, decimals = "0"] = AMOUNT.exec(typed.trim()) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, "")}.${decimals}`) : NaN;
}

/** "26", "12,50", "kr. 26,-", "26 kr/t" */
export function readKroner(typed: string): number | undefined {
  if (!typed.trim()) return undefined;
  return readNumber(withoutPriceUnits(typed)) ?? NaN;
}

const LENGTH_OF_TIME =
  /^(?:(\d+)(?:d|days?|dage?|døgn)\.?)?(?:(\d+(?:\.\d+)?)(?:h|t|hours?|timer?)\.?)?(?:(\d+)(?:m|mins?|minutes?|minut|minutter)?\.?)?$/;

/** "90", "90 min", "1:30", "1,5 t", "1½ time", "1 h 30 min", "2 døgn" */
export function readMinutes(typed: string): number | undefined {
  if (!typed.trim()) return undefined;
  const plain = typed
    .trim()
    .toLowerCase()
    .replace(/^(\d+):([0-5]\d)$/, "$1h$2")
    .replace(/(\d*) ?½/, "0$1.5")
    .replace(",", ".")
    .replace(/\s+(?!\d)|(?<![\d\s])\s+/g, "");
  const [whole, days = 0, hours = 0, minutes = 0] = LENGTH_OF_TIME.exec(plain) ?? [];
  return whole ? Math.round(+days * DAY_MINUTES + +hours * 60 + +minutes) : NaN;
}

/** "8", "830", "8.30" and "kl. 8:30" become HH:mm. */
export function readClock(typed: string): string {
  const [, hour, minute = "00"] =
    /^(?:kl\.?\s*)?(\d\d?)(?:[:., ]?(\d\d))?$/i.exec(typed.trim()) ?? [];
  return hour ? `${hour.padStart(2, "0")}:${minute}` : typed;
}

/** "27.6.2026", "27/06-2026" and "2026-6-27" become YYYY-MM-DD. A month or a year alone will do. */
export function readDate(typed: string): string | undefined {
  if (!typed.trim()) return undefined;
  const parts = typed.trim().split(/[-./ ]+/);
  if (!parts.every((part) => /^\d+$/.test(part))) return typed;
  if (parts.at(-1)!.length === 4) parts.reverse();
  return parts.map((part) => part.padStart(2, "0")).join("-");
}

/** "31.5", "31/05" and "31. 5." become MM-DD. The day comes first, as on a Danish sign. */
export function readDayOfYear(typed: string): string | undefined {
  if (!typed.trim()) return undefined;
  const [, day, month] = /^(\d\d?)[-./ ]+(\d\d?)\.?$/.exec(typed.trim()) ?? [];
  return day && month ? `${month.padStart(2, "0")}-${day.padStart(2, "0")}` : typed;
}

export function readDegrees(typed: string): number | undefined {
  return typed.trim() ? Number(typed.replace(",", ".")) : undefined;
}
