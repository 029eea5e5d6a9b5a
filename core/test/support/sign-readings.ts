import { describe, expect, test } from "vitest";
import { readSign } from "../../src/index.ts";

/** A rule in a few characters, so that each case fits on a line. */
function brief(rule) {
  const hours = `${rule.start}-${rule.end}`.replaceAll(":00", "");
  return [
    rule.days.length < 8 && rule.days.join(""),
    hours !== "00-24" && hours,
    rule.noParking && (rule.reservedFor ?? "ban"),
    rule.maxMinutes && `${rule.maxMinutes}m`,
    rule.pricePerHourDkk !== null && `${rule.pricePerHourDkk}kr`,
    rule.priceUnknown && "?kr",
    rule.freeMinutes && `free${rule.freeMinutes}`,
    ...(rule.priceSteps ?? []).map((step) => `${step.afterMinutes}>${step.pricePerHourDkk}`),
    rule.billingMinutes && `per${rule.billingMinutes}`,
    rule.dailyMaxDkk && `cap${rule.dailyMaxDkk}`,
    rule.season && `${rule.season.from}..${rule.season.until}`,
    rule.validFrom && `${rule.validFrom}..${rule.validUntil}`,
    ...(rule.conditions ?? []).map((condition) => `+${condition}`),
    ...rule.exemptFuels.map((fuel) => `-${fuel}`),
    rule.allowedSizes.length < 3 && `[${rule.allowedSizes}]`,
    rule.note && "noted",
  ]
    .filter(Boolean)
    .join(" ");
}

/** The rules, and then each run of unread words. */
export function reading(text, duty) {
  const { rules, unread } = readSign(text, { duty });
  return [rules.map(brief).join("; "), ...unread];
}

export const reads = (title, table) =>
  describe(title, () => {
    test.each(table)("%j", (text, ...expected) => expect(reading(text)).toEqual(expected));
  });
