import type { BayHolder, Condition, Fuel, RuleDay, RuleDraft, VehicleSize } from "@kvarter/core";
import { dayOfYearText, kronerText, minutesText } from "./formats";
import { readClock, readDate, readDayOfYear, readKroner, readMinutes } from "./typed-text";

export interface RuleValues {
  id: string;
  days: RuleDay[];
  start: string;
  end: string;
  validFrom: string;
  validUntil: string;
  season: { from: string; until: string };
  pricePerHourDkk: string;
  maxMinutes: string;
  discRequired: boolean;
  ban: "" | "everyone" | BayHolder;
  priceUnknown: boolean;
  freeMinutes: string;
  dailyMaxDkk: string;
  billingMinutes: string;
  priceSteps: { afterMinutes: string; pricePerHourDkk: string }[];
  exemptFuels: Fuel[];
  allowedSizes: VehicleSize[];
  conditions: Condition[];
  note: string;
}

export interface HasRules {
  rules: RuleValues[];
}

export function ruleValues(rule: RuleDraft): RuleValues {
  return {
    id: rule.id ?? "",
    days: rule.days,
    start: rule.start,
    end: rule.end,
    validFrom: rule.validFrom ?? "",
    validUntil: rule.validUntil ?? "",
    season: { from: dayOfYearText(rule.season?.from), until: dayOfYearText(rule.season?.until) },
    pricePerHourDkk: kronerText(rule.pricePerHourDkk),
    maxMinutes: minutesText(rule.maxMinutes),
    discRequired: rule.discRequired,
    ban: rule.reservedFor ?? (rule.noParking ? "everyone" : ""),
    priceUnknown: rule.priceUnknown ?? false,
    freeMinutes: minutesText(rule.freeMinutes),
    dailyMaxDkk: kronerText(rule.dailyMaxDkk),
    billingMinutes: minutesText(rule.billingMinutes),
    priceSteps: (rule.priceSteps ?? []).map((step) => ({
      afterMinutes: minutesText(step.afterMinutes),
      pricePerHourDkk: kronerText(step.pricePerHourDkk),
    })),
    exemptFuels: rule.exemptFuels,
    allowedSizes: rule.allowedSizes,
    conditions: rule.conditions ?? [],
    note: rule.note ?? "",
  };
}

export function uncheckedRule({ ban, ...rule }: RuleValues) {
  const priceSteps = rule.priceSteps.map((step) => ({
    afterMinutes: readMinutes(step.afterMinutes),
    pricePerHourDkk: readKroner(step.pricePerHourDkk),
  }));
  const [from, until] = [rule.season.from, rule.season.until].map(readDayOfYear);
  return {
    ...rule,
    id: rule.id || undefined,
    start: readClock(rule.start),
    end: readClock(rule.end),
    validFrom: readDate(rule.validFrom),
    validUntil: readDate(rule.validUntil),
    season: from || until ? { from, until } : undefined,
    pricePerHourDkk: readKroner(rule.pricePerHourDkk),
    maxMinutes: readMinutes(rule.maxMinutes),
    noParking: ban ? true : undefined,
    reservedFor: ban && ban !== "everyone" ? ban : undefined,
    priceUnknown: rule.priceUnknown || undefined,
    freeMinutes: readMinutes(rule.freeMinutes),
    dailyMaxDkk: readKroner(rule.dailyMaxDkk),
    billingMinutes: readMinutes(rule.billingMinutes),
    conditions: rule.conditions.length > 0 ? rule.conditions : undefined,
    priceSteps: priceSteps.length > 0 ? priceSteps : undefined,
  } satisfies Record<keyof RuleDraft, unknown>;
}
