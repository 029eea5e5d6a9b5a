import { DAY_MINUTES, type RuleContent } from "@kvarter/core";

const UNITS: [RegExp, number][] = [
  [/^(m|mins?|minutes?|minut(ter)?)$/, 1],
  [/^(h|hrs?|hours?|t|time[nr]?)$/, 60],
  [/^(d|days?|dage?|døgn(et)?)$/, DAY_MINUTES],
  [/^(weeks?|uger?)$/, 7 * DAY_MINUTES],
];

const FIGURE = "(\\d+(?:[.,]\\d\\d?)?)";
const LENGTH = new RegExp(`${FIGURE} ?(\\p{L}+)\\.? ?`, "gu");
const CHARGE = new RegExp(
  `^(?:${FIGURE} ?(?:dkk|kr\\.?)|(?:dkk|kr\\.?) ?${FIGURE}) ?(?:/|(?:per|pr\\.?|i) )(.+)$`,
);

const numberOf = (figure: string) => Number(figure.replace(",", "."));

/** "3h", "1.5 hours", "1 hour 30 minutes". Null for a figure with no unit. */
export function minutesOf(text: string): number | null {
  let minutes = 0;
  const rest = text.toLowerCase().replace(LENGTH, (_length, figure, unit) => {
    minutes += numberOf(figure) * (UNITS.find(([name]) => name.test(unit))?.[1] ?? NaN);
    return "";
  });
  return !rest.trim() && minutes >= 1 ? Math.round(minutes) : null;
}

export type Price = Pick<RuleContent, "pricePerHourDkk" | "billingMinutes" | "dailyMaxDkk">;

/** "7.00 DKK/hour", "10 kr i timen". A price for any other length of time is for each one started. */
export function priceOf(text: string): Price | null {
  const [, before, after, per] = CHARGE.exec(text.toLowerCase()) ?? [];
  const minutes = per && (minutesOf(per) ?? minutesOf(`1 ${per.trim()}`));
  const kroner = numberOf(before ?? after ?? "0");
  if (!kroner || !minutes || minutes > DAY_MINUTES) return null;
  return {
    pricePerHourDkk: Math.ceil((Math.round(kroner * 100) * 60) / minutes) / 100,
    ...(minutes !== 60 && minutes > 1 && { billingMinutes: minutes }),
    ...(minutes === DAY_MINUTES && { dailyMaxDkk: kroner }),
  };
}
