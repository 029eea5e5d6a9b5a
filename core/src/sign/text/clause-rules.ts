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
import { termsOf, type Clause } from "./clauses.ts";
import type { Duty } from "../duties.ts";
import type { Doubts, MarkUnread } from "./doubts.ts";
import { readSchedule } from "./seasons.ts";
import { isAboutTime, isWaiver } from "./token.ts";

interface Reading extends Clause {
  terms: Duty;
  schedule: When[];
}

const asksSomething = (reading: Reading) => !isWaiver(reading);

/** Hours for lorries or for loading are no hours in which we may park. */
const isForOthers = (reading: Reading) =>
  isWaiver(reading) && reading.duties.every(({ aspect }) => aspect === "ban" || aspect === "other");

function holdsAtOtherTimes({ times }: Clause): boolean {
  const words = times.filter(isAboutTime);
  return words.length === 1 && words[0]!.kind === "other_times";
}

function statedSchedule(clause: Clause, terms: Duty, doubts: Doubts): When[] {
  const { times, hasUnreadTimes } = clause;
  if (times.length === 0) return hasUnreadTimes ? [] : [always()];
  if (!isWaiver({ terms }) && times.some((token) => token.kind === "hours" && token.openEnded)) {
    doubts.markUnread(times);
    return [];
  }
  return holdsAtOtherTimes(clause) ? [] : joinHours(readSchedule(times, doubts));
}

function fillOtherTimes(readings: Reading[], markUnread: MarkUnread) {
  const timed = readings.filter((reading) => reading.times.length > 0 && !isForOthers(reading));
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

/** "Af- og pålæsning tilladt" is said only where parking is not. */
function checkLoading(readings: Reading[], markUnread: MarkUnread) {
  if (readings.some(({ terms }) => terms.noParking)) return;
  for (const { duties, times } of readings) {
    if (duties[0]!.topic === "loading") markUnread([...duties, ...times]);
  }
}

/** In minutes. A limit this short may be the time allowed for loading. */
const BRIEF_STOP = 30;

/** In "10 min, af- og påstigning 7-16", the hours may be the limit's and no ban meant. */
function checkBriefStops(readings: Reading[], markUnread: MarkUnread) {
  readings.forEach(({ duties, times }, at) => {
    const above = readings[at - 1];
    const isBrief = above?.times.length === 0 && (above.terms.maxMinutes ?? Infinity) <= BRIEF_STOP;
    if (isBrief && duties[0]!.topic === "loading_only") markUnread(times);
  });
}

/** One rule for each duty and window, whatever the number of days. */
export function rulesOf(clauses: Clause[], doubts: Doubts): RuleContent[] {
  const { markUnread } = doubts;
  const readings = clauses.map((clause) => {
    const terms = termsOf(clause, markUnread);
    return { ...clause, terms, schedule: statedSchedule(clause, terms, doubts) };
  });
  fillOtherTimes(readings, markUnread);
  checkWaivers(readings, markUnread);
  checkLoading(readings, markUnread);
  checkBriefStops(readings, markUnread);
  // Only times that were understood can narrow a ban.
  for (const { terms, schedule } of readings) {
    if (terms.noParking && schedule.length === 0) schedule.push(always());
  }

  const rules = readings
    .filter(asksSomething)
    .flatMap(({ terms, schedule }) => schedule.map((when) => ruleContent({ ...terms, ...when })));
  return joinDays(rules);
}
