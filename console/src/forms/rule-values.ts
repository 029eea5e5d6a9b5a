import type { BayHolder, Fuel, RuleDay, RuleDraft, VehicleSize } from "@kvarter/core";
import { kronerText, minutesText } from "./formats";
import { readClock, readKroner, readMinutes } from "./typed-text";

export interface RuleValues {
  id: string;
  days: RuleDay[];
  start: string;
  end: string;
  pricePerHourDkk: string;
  maxMinutes: string;
  discRequired: boolean;
  ban: "" | "everyone" | BayHolder;
  priceUnknown: boolean;
  freeMinutes: string;
  dailyMaxDkk: string;
  priceSteps: { afterMinutes: string; pricePerHourDkk: string }[];
  exemptFuels: Fuel[];
  allowedSizes: VehicleSize[];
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
    pricePerHourDkk: kronerText(rule.pricePerHourDkk),
    maxMinutes: minutesText(rule.maxMinutes),
    discRequired: rule.discRequired,
    ban: rule.reservedFor ?? (rule.noParking ? "everyone" : ""),
    priceUnknown: rule.priceUnknown ?? false,
    freeMinutes: minutesText(rule.freeMinutes),
    dailyMaxDkk: kronerText(rule.dailyMaxDkk),
    priceSteps: (rule.priceSteps ?? []).map((step) => ({
      afterMinutes: minutesText(step.afterMinutes),
      pricePerHourDkk: kronerText(step.pricePerHourDkk),
    })),
    exemptFuels: rule.exemptFuels,
    allowedSizes: rule.allowedSizes,
    note: rule.note ?? "",
  };
}

export function uncheckedRule({ ban, ...rule }: RuleValues) {
  const priceSteps = rule.priceSteps.map((step) => ({
    afterMinutes: readMinutes(step.afterMinutes),
    pricePerHourDkk: readKroner(step.pricePerHourDkk),
  }));
  return {
    ...rule,
    id: rule.id || undefined,
    start: readClock(rule.start),
    end: readClock(rule.end),
    pricePerHourDkk: readKroner(rule.pricePerHourDkk),
    maxMinutes: readMinutes(rule.maxMinutes),
    noParking: ban ? true : undefined,
    reservedFor: ban && ban !== "everyone" ? ban : undefined,
    priceUnknown: rule.priceUnknown || undefined,
    freeMinutes: readMinutes(rule.freeMinutes),
    dailyMaxDkk: readKroner(rule.dailyMaxDkk),
    priceSteps: priceSteps.length > 0 ? priceSteps : undefined,
  } satisfies Record<keyof RuleDraft, unknown>;
}
