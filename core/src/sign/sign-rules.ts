import { RULE_DAYS, type RuleContent } from "../model/catalogue.ts";
import { ruleContent } from "../model/rules.ts";
import { textOfMinute } from "../time/clock-text.ts";
import { isWaiver, termsOf, type Clause } from "./clauses.ts";
import type { Duty } from "./duties.ts";
import {
  ALWAYS,
  isOccasionalNight,
  joined,
  otherTimes,
  overlap,
  readSchedule,
} from "./schedule.ts";
import type { Span } from "./schedule.ts";
import { isAboutTime, type Doubt } from "./token.ts";

interface Reading extends Clause {
  terms: Duty;
  spans: Span[];
}

const asksSomething = ({ terms }: Reading) => Object.keys(terms).length > 0;

function holdsAtOtherTimes({ times }: Clause): boolean {
  const words = times.filter(isAboutTime);
  return words.length === 1 && words[0]!.kind === "other_times";
}

function statedSpans(clause: Clause, doubt: Doubt): Span[] {
  if (clause.times.length === 0) return clause.hasUnreadTimes ? [] : [ALWAYS];
  return holdsAtOtherTimes(clause) ? [] : joined(readSchedule(clause.times, doubt));
}

function fillOtherTimes(readings: Reading[], doubt: Doubt) {
  const timed = readings.filter(({ times }) => times.length > 0);
  const taken = timed.flatMap(({ spans }) => spans);
  // A ban outranks whatever else is said of its morning hours, so those need not be left out.
  const exact = timed.every(
    ({ terms, spans }) => terms.noParking || !spans.some(isOccasionalNight),
  );
  const known = taken.length > 0 && !readings.some(({ hasUnreadTimes }) => hasUnreadTimes);
  const left = exact && known ? otherTimes(taken) : [];
  for (const reading of readings.filter(holdsAtOtherTimes)) {
    reading.spans = left;
    if (left.length === 0) doubt(reading.times);
  }
}

/** "Søndag gratis" is understood only beside a payment that leaves Sunday out. */
function doubtWaivers(readings: Reading[], doubt: Doubt) {
  for (const aspect of ["limit", "price"]) {
    const about = (waived: boolean) =>
      readings.filter(({ duties }) =>
        duties.some((duty) => duty.aspect === aspect && isWaiver(duty) === waived),
      );
    const asked = about(false).flatMap(({ spans }) => spans);
    for (const waiver of about(true)) {
      const contradicted = waiver.spans.some((span) => asked.some((other) => overlap(span, other)));
      const onlySometimes =
        waiver.times.length > 0 && !holdsAtOtherTimes(waiver) && !asksSomething(waiver);
      if (contradicted || (onlySometimes && asked.length === 0))
        doubt([...waiver.duties, ...waiver.times]);
    }
  }
}

/** One rule for each duty and window, whatever the number of days. */
export function rulesOf(clauses: Clause[], doubt: Doubt): RuleContent[] {
  const readings = clauses.map((clause) => ({
    ...clause,
    terms: termsOf(clause, doubt),
    spans: statedSpans(clause, doubt),
  }));
  fillOtherTimes(readings, doubt);
  doubtWaivers(readings, doubt);

  const rules = new Map<string, RuleContent>();
  for (const { terms, spans } of readings.filter(asksSomething)) {
    for (const span of spans) {
      const rule = ruleContent({
        ...terms,
        start: textOfMinute(span.start),
        end: textOfMinute(span.end),
      });
      const key = JSON.stringify(rule);
      const days = RULE_DAYS.filter(
        (day) => span.days.includes(day) || rules.get(key)?.days.includes(day),
      );
      rules.set(key, { ...rule, days });
    }
  }
  return [...rules.values()];
}
