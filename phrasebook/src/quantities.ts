import { DAY_MINUTES } from "@kvarter/core";
import { formatDuration } from "date-fns/formatDuration";
import type { Vocabulary } from "./english.ts";
import { nonEmpty } from "./sentence.ts";

/** Signs say "24 timer" and "72 timer", so hours give way to days only after that. */
const LONGEST_IN_HOURS = 3 * DAY_MINUTES;

function split(total: number) {
  const days = total > LONGEST_IN_HOURS ? Math.floor(total / DAY_MINUTES) : 0;
  return { days, hours: Math.floor(total / 60) - days * 24, minutes: total % 60 };
}

export function quantityPhrases({ locale, units }: Vocabulary) {
  /** "1,150" or "1.150". Intl is slow on phones, so small whole numbers go round it. */
  function number(value: number): string {
    if (Number.isInteger(value) && value < 1000) return String(value);
    const digits = Number.isInteger(value) ? 0 : 2;
    const options = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    return value.toLocaleString(locale.code, options);
  }

  /** "45 kr", "12,50 kr." */
  const money = (dkk: number) => `${number(dkk)} ${units.kroner}`;

  /** "45 kr/h" */
  const hourlyPrice = (dkk: number) => `${money(dkk)}/${units.hours}`;

  return {
    number,
    money,
    hourlyPrice,

    /** "10–27 kr/h", or one price if they are all the same. */
    hourlyRange(prices: readonly number[]): string {
      const [lowest, highest] = [Math.min(...prices), Math.max(...prices)];
      return `${lowest < highest ? `${number(lowest)}–` : ""}${hourlyPrice(highest)}`;
    },
    /** "15 m", "2.4 km" */
    distance: (meters: number) =>
      meters > 1000
        ? `${(meters / 1000).toLocaleString(locale.code, { maximumFractionDigits: 1 })} km`
        : `${number(Math.max(1, Math.round(meters)))} m`,
    /** "1 hour 30 minutes" */
    duration(minutes: number): string {
      const zero = minutes === 0;
      return formatDuration(zero ? { minutes } : split(minutes), { locale, zero });
    },
    /** "1 h 30 min" */
    shortDuration(total: number): string {
      const { days, hours, minutes } = split(total);
      return nonEmpty([
        days > 0 && `${days} ${units.days}`,
        hours > 0 && `${hours} ${units.hours}`,
        (minutes > 0 || total === 0) && `${minutes} ${units.minutes}`,
      ]).join(" ");
    },
  };
}
