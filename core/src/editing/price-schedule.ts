// A change "from a date" is kept in the rules themselves: the old rule ends the day before, and the
// new one begins. These functions make, list and withdraw such changes.
import type { RuleContent } from "../model/catalogue.ts";
import { ruleContent } from "../model/rules.ts";
import type { CalendarDay } from "../time/calendar.ts";
import { addDays, dateText, dayOfText } from "../time/date-text.ts";
import { asksPayment, statesFee } from "../timeline/terms.ts";
import { changeDates, hasBegun, hasEnded, isValidOn, overlaps } from "../when/index.ts";
import { spansBetween, withoutHours, withoutValidity, type Dates } from "../when/index.ts";
import { rulesFingerprint } from "./same-rules.ts";

/** A price that was replaced stays so long, for the cost of earlier stays. */
const DAYS_OF_HISTORY = 366;

export function rulesValidOn<Rule extends Dates>(rules: readonly Rule[], day: CalendarDay): Rule[] {
  return rules.filter((rule) => isValidOn(rule, day));
}

/** The hours of `priced` in which none of `rules` says what it costs. */
const unpricedHours = (priced: readonly RuleContent[], rules: readonly RuleContent[]) =>
  withoutHours(priced.filter(asksPayment), rules.filter(statesFee));

/** Whether one of the two could take the other's place. */
const areCounterparts = (a: RuleContent, b: RuleContent) =>
  statesFee(a) === statesFee(b) && overlaps(withoutValidity(a), withoutValidity(b));

/** Whether a rule is only history: it has ended, and the place does not lapse for want of it. */
export function isSuperseded(rule: RuleContent, rules: readonly RuleContent[], day: CalendarDay) {
  if (!hasEnded(rule, day)) return false;
  const later = rules.filter(
    (other) => hasBegun(other, day) && !hasEnded(other, dayOfText(rule.validUntil!) + 1),
  );
  return later.length > 0 && unpricedHours([rule], later).length === 0;
}

/** The rules that have ended with nothing in their place. */
export function lapsedRules<Rule extends RuleContent>(rules: readonly Rule[], day: CalendarDay) {
  return rules.filter((rule) => hasEnded(rule, day) && !isSuperseded(rule, rules, day));
}

/** From the first to the last date on which some rule has lapsed. Null if none ever does. */
export function lapsedDates(rules: readonly RuleContent[]): Dates | null {
  const spans = spansBetween(rules).filter(
    ({ validFrom }) => validFrom && lapsedRules(rules, dayOfText(validFrom)).length > 0,
  );
  return spans[0] ? { validFrom: spans[0].validFrom, validUntil: spans.at(-1)!.validUntil } : null;
}

/** What a change from that day starts with: the rules that hold then, and the lapsed ones renewed. */
export function rulesToChange<Rule extends RuleContent>(rules: readonly Rule[], day: CalendarDay) {
  const lapsed = lapsedRules(rules, day);
  return rulesValidOn(
    rules.map((rule) => (lapsed.includes(rule) ? withoutValidity(rule) : rule)),
    day,
  );
}

const earliest = (dates: (string | undefined)[]) => dates.filter(Boolean).sort()[0];

interface Change {
  from: CalendarDay;
  /** `rulesToChange`, as edited. */
  rules: readonly RuleContent[];
  /** Tells which unchanged rules begin anew all the same, so that their price gets the new year. */
  renews?(rule: RuleContent): boolean;
}

/** All the rules after a change, which holds until the next one that is scheduled. */
export function withChange(
  all: readonly RuleContent[],
  { from, rules, renews }: Change,
  today: CalendarDay,
): RuleContent[] {
  const validFrom = dateText(from);
  const changedAgainst = (others: readonly RuleContent[]) => {
    const kept = new Set(others.map((rule) => rulesFingerprint([rule])));
    return (rule: RuleContent) => renews?.(rule) || !kept.has(rulesFingerprint([rule]));
  };
  const current = rulesValidOn(all, from);
  const replaced = current.filter(changedAgainst(rules));
  const ended = replaced.filter((rule) => hasBegun(rule, from - 1));
  const lapsed = lapsedRules(all, from);
  // Hours that lose their price must say that they are free, or they would read as lapsed.
  const freed = unpricedHours([...ended, ...lapsed], rules).map((when) =>
    ruleContent({ ...when, pricePerHourDkk: 0 }),
  );
  const coming = all.filter((rule) => !hasBegun(rule, from));
  const begun = [...rules.filter(changedAgainst(current)), ...freed].map((rule) => {
    if (!hasBegun(rule, from)) return rule;
    const ends = coming
      .filter((next) => statesFee(next) && areCounterparts(rule, next) && !rule.validUntil)
      .map((next) => addDays(next.validFrom!, -1));
    return { ...rule, validFrom, validUntil: earliest([rule.validUntil, ...ends]) };
  });

  function whatStaysOf(rule: RuleContent): RuleContent[] {
    if (ended.includes(rule)) return [{ ...rule, validUntil: dateText(from - 1) }];
    return replaced.includes(rule) || isSuperseded(rule, all, today - DAYS_OF_HISTORY)
      ? []
      : [rule];
  }
  // A new rule stands where the one that it follows does, so that the list keeps its order.
  const followed = begun.map((rule) =>
    [...replaced, ...lapsed].find((old) => areCounterparts(rule, old)),
  );
  const following = (old?: RuleContent) => begun.filter((_, index) => followed[index] === old);
  return [
    ...all.flatMap((rule) => [...following(rule), ...whatStaysOf(rule)]),
    ...following(undefined),
  ];
}

/** The days after `today` on which some rule begins, or no longer holds. */
export function scheduledDays(rules: readonly RuleContent[], today: CalendarDay): CalendarDay[] {
  return changeDates(rules)
    .map(dayOfText)
    .filter((day) => day > today);
}

/** Without what begins on that day. What it would have replaced runs on for as long as it would. */
export function withoutChange(all: readonly RuleContent[], day: CalendarDay): RuleContent[] {
  const withdrawn = all.filter(({ validFrom }) => validFrom === dateText(day));
  return all
    .filter((rule) => !withdrawn.includes(rule))
    .map((rule) => {
      if (rule.validUntil !== dateText(day - 1)) return rule;
      const successors = withdrawn.filter((next) => areCounterparts(rule, next));
      return { ...rule, validUntil: earliest(successors.map((next) => next.validUntil)) };
    });
}
