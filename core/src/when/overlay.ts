import { RULE_DAYS } from "../model/catalogue.ts";
import { joinDays } from "./combine.ts";
import { splitAtMidnight } from "./compare.ts";
import { coversDates, spansBetween } from "./dates.ts";
import { clockTimesOf, type RuleWindow, type When } from "./when.ts";

/** Something that is so during some hours. */
export interface Statement<Fact> {
  hours: readonly When[];
  fact: Fact;
}

function overlayDay<Fact, Outcome>(
  windows: (RuleWindow & { fact: Fact })[],
  outcomeOf: (facts: Fact[]) => Outcome,
) {
  const edges = [...new Set(windows.flatMap(({ start, end }) => [start, end]))];
  edges.sort((a, b) => a - b);
  const parts: (RuleWindow & { outcome: Outcome })[] = [];
  edges.slice(1).forEach((end, index) => {
    const start = edges[index]!;
    const covering = windows.filter((window) => window.start <= start && end <= window.end);
    const outcome = outcomeOf(covering.map(({ fact }) => fact));
    const last = parts.at(-1);
    if (last && JSON.stringify(last.outcome) === JSON.stringify(outcome)) last.end = end;
    else parts.push({ start, end, outcome });
  });
  return parts;
}

/**
 * Lays statements over each other, and gives hours that do not overlap, each with what follows from
 * the facts that hold then. Those come in the order given. Hours from which nothing follows are left out.
 */
export function overlay<Fact, Outcome extends object>(
  statements: readonly Statement<Fact>[],
  outcomeOf: (facts: Fact[]) => Outcome | null,
): (When & Outcome)[] {
  const windows = statements.flatMap(({ hours, fact }) =>
    hours.flatMap((when) => splitAtMidnight(when).map((part) => ({ ...part, when, fact }))),
  );
  const parts = spansBetween(windows.map(({ when }) => when)).flatMap((span) =>
    RULE_DAYS.flatMap((day) => {
      const today = windows.filter((it) => it.days.includes(day) && coversDates(it.when, span));
      return overlayDay(today, outcomeOf).flatMap(({ outcome, ...window }) =>
        outcome ? [{ days: [day], ...clockTimesOf(window), ...span, ...outcome }] : [],
      );
    }),
  );
  return joinDays(parts);
}
