import type { RuleContent } from "../../model/catalogue.ts";
import { ruleContent } from "../../model/rules.ts";
import {
  always,
  isOccasionalNight,
  joinDays,
  joinHours,
  otherTimes,
  overlaps,
  type When,
} from "../../when/index.ts";
import { isWaiver, termsOf, type Clause } from "./clauses.ts";
import type { Duty } from "../duties.ts";
import { readSchedule } from "./schedule.ts";
import { isAboutTime, type MarkUnread } from "./token.ts";

interface Reading extends Clause {
  terms: Duty;
  schedule: When[];
}

const asksSomething = ({ terms }: Reading) => Object.keys(terms).length > 0;

function holdsAtOtherTimes({ times }: Clause): boolean {
  const words = times.filter(isAboutTime);
  return words.length === 1 && words[0]!.kind === "other_times";
}

function statedSchedule(clause: Clause, markUnread: MarkUnread): When[] {
  if (clause.times.length === 0) return clause.hasUnreadTimes ? [] : [always()];
  return holdsAtOtherTimes(clause) ? [] : joinHours(readSchedule(clause.times, markUnread));
}

function fillOtherTimes(readings: Reading[], markUnread: MarkUnread) {
  const timed = readings.filter(({ times }) => times.length > 0);
  const taken = timed.flatMap(({ schedule }) => schedule);
  // A ban outranks whatever else is said of its morning hours, so those need not be left out.
  const exact = timed.every(
    ({ terms, schedule }) => terms.noParking || !schedule.some(isOccasionalNight),
  );
  const known = taken.length > 0 && !readings.some(({ hasUnreadTimes }) => hasUnreadTimes);
  const left = exact && known ? otherTimes(taken) : [];
  for (const reading of readings.filter(holdsAtOtherTimes)) {
    reading.schedule = left;
    if (left.length === 0) markUnread(reading.times);
  }
}

/** "Søndag gratis" is understood only beside a payment that leaves Sunday out. */
function checkWaivers(readings: Reading[], markUnread: MarkUnread) {
  for (const aspect of ["limit", "price"]) {
    const about = (waived: boolean) =>
      readings.filter(({ duties }) =>
        duties.some((duty) => duty.aspect === aspect && isWaiver(duty) === waived),
      );
    const asked = about(false).flatMap(({ schedule }) => schedule);
    for (const waiver of about(true)) {
      const contradicted = waiver.schedule.some((when) =>
        asked.some((other) => overlaps(when, other)),
      );
      const onlySometimes =
        waiver.times.length > 0 && !holdsAtOtherTimes(waiver) && !asksSomething(waiver);
      if (contradicted || (onlySometimes && asked.length === 0))
        markUnread([...waiver.duties, ...waiver.times]);
    }
  }
}

/** One rule for each duty and window, whatever the number of days. */
export function rulesOf(clauses: Clause[], markUnread: MarkUnread): RuleContent[] {
  const readings = clauses.map((clause) => ({
    ...clause,
    terms: termsOf(clause, markUnread),
    schedule: statedSchedule(clause, markUnread),
  }));
  fillOtherTimes(readings, markUnread);
  checkWaivers(readings, markUnread);

  const rules = readings
    .filter(asksSomething)
    .flatMap(({ terms, schedule }) => schedule.map((when) => ruleContent({ ...terms, ...when })));
  return joinDays(rules);
}
