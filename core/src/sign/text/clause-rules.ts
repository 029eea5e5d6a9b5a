import type { RuleContent } from "../../model/catalogue.ts";
import { ruleContent } from "../../model/rules.ts";
import {
  always,
  isOccasionalNight,
  joinDays,
  joinHours,
  otherTimes,
  type When,
} from "../../when/index.ts";
import { holdsAtOtherTimes, termsOf, type Clause, type Reading } from "./clauses.ts";
import type { Duty } from "../duties.ts";
import type { Doubts, MarkUnread } from "./doubts.ts";
import { readSchedule } from "./seasons.ts";
import { checkSense } from "./sense.ts";
import { isDuty, isWaiver, sparesVehicles, type Token } from "./token.ts";

/** Hours for lorries or for loading are no hours in which we may park. */
const isForOthers = (reading: Reading) =>
  isWaiver(reading) && reading.duties.every(({ aspect }) => aspect === "ban" || aspect === "other");

function statedSchedule(clause: Clause, terms: Duty, doubts: Doubts): When[] {
  const { times, hasUnreadTimes } = clause;
  if (times.length === 0) return hasUnreadTimes ? [] : [always()];
  if (!isWaiver({ terms }) && times.some((token) => token.kind === "hours" && token.openEnded)) {
    doubts.markUnread(times);
    return [];
  }
  return holdsAtOtherTimes(clause) ? [] : joinHours(readSchedule(times, doubts));
}

/** In "20 kr/t 8-18, max 3 timer 8-22", the other times begin at 18 or at 22. */
function leaveTheSameTimes(timed: Reading[]): boolean {
  const bansAll = ({ terms }: Reading) => terms.noParking && !sparesVehicles(terms);
  const open = timed.filter((reading) => !bansAll(reading) && reading.schedule.length > 0);
  const aspects = new Set(open.flatMap(({ duties }) => duties.map(({ aspect }) => aspect)));
  const left = [...aspects].map((aspect) => {
    const about = timed.filter(
      (it) => bansAll(it) || it.duties.some((duty) => isDuty(duty, aspect)),
    );
    return JSON.stringify(otherTimes(about.flatMap(({ schedule }) => schedule)));
  });
  return new Set(left).size <= 1;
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
    if (left.length === 0 || !(isWaiver(reading) || leaveTheSameTimes(timed)))
      markUnread(reading.times);
  }
}

/** One rule for each duty and window, whatever the number of days. */
export function rulesOf(clauses: Clause[], words: Token[], doubts: Doubts): RuleContent[] {
  const { markUnread } = doubts;
  const readings = clauses.map((clause) => {
    const terms = termsOf(clause, markUnread);
    return { ...clause, terms, schedule: statedSchedule(clause, terms, doubts) };
  });
  fillOtherTimes(readings, markUnread);
  checkSense(readings, words, markUnread);
  // Only times that were understood can narrow a ban.
  for (const { terms, schedule } of readings) {
    if (terms.noParking && schedule.length === 0) schedule.push(always());
  }

  const rules = readings
    .filter((reading) => !isWaiver(reading))
    .flatMap(({ terms, schedule }) => schedule.map((when) => ruleContent({ ...terms, ...when })));
  return joinDays(rules);
}
