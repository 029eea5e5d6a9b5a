import type { RuleContent } from "../../model/catalogue.ts";
import { ruleContent } from "../../model/rules.ts";
import { always, isOccasionalNight, joinDays, joinHours } from "../../when/index.ts";
import { otherTimes, withoutHours, type When } from "../../when/index.ts";
import { holdsAtOtherTimes, termsOf, type Clause, type Reading } from "./clauses.ts";
import type { Duty } from "../duties.ts";
import type { Doubts, MarkUnread } from "./doubts.ts";
import { selects } from "./riders.ts";
import { readSchedule } from "./seasons.ts";
import { checkSense } from "./sense.ts";
import { isCharge, isDuty, isWaiver, namesDays, reread } from "./token.ts";
import { sparesVehicles, takesInWeekdays, type Token } from "./token.ts";

/** Hours for lorries or for loading are no hours in which we may park. */
const isNotOurs = (reading: Reading) =>
  isWaiver(reading) && reading.duties.every(({ aspect }) => aspect === "ban" || aspect === "other");

function statedSchedule(clause: Clause, terms: Duty, doubts: Doubts): When[] {
  const { times, hasUnreadTimes } = clause;
  if (times.length === 0) return hasUnreadTimes ? [] : [always()];
  if (!isWaiver({ terms }) && times.some((token) => token.kind === "hours" && token.openEnded)) {
    doubts.markUnread(times);
    return [];
  }
  const schedule = holdsAtOtherTimes(clause) ? [] : readSchedule(times, doubts);
  return schedule.length > 1 ? joinDays(joinHours(schedule)) : schedule;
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
  const timed = readings.filter((reading) => reading.times.length > 0 && !isNotOurs(reading));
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

/** A first figure with no times holds when no later one does: "20 kr/time, søndag gratis". */
function withOtherTimes(clause: Clause, next: Clause | undefined, words: Token[]): Clause {
  const { duties, times, hasUnreadTimes } = clause;
  const { aspect } = duties[0]!;
  if (!next || times.length > 0 || hasUnreadTimes || duties.some(isWaiver) || aspect === "ban")
    return clause;
  const isVague = duties.every(({ vague }) => vague);
  const yields =
    [...duties, ...next.duties].every((duty) => isDuty(duty, aspect)) &&
    next.duties.some((duty) => (isVague ? isWaiver(duty) : !duty.vague)) &&
    next.times.some(namesDays) &&
    !next.times.some(takesInWeekdays) &&
    !words.some(selects);
  return yields ? { ...clause, times: [reread(duties[0]!, { kind: "other_times" })] } : clause;
}

/** "Betaling 8-22" beside prices for those hours, or "uvedkommende forbudt" beside "kun beboere". */
function isNotice(reading: Reading, readings: Reading[], words: Token[]): boolean {
  const isVague = ({ duties }: Reading) => duties.every(({ vague }) => vague);
  if (!isVague(reading) || reading.exceptions.length > 0) return false;
  const onlyCustomers = words.some((word) => word.kind === "condition" && word.exclusive);
  if (reading.terms.noParking && onlyCustomers)
    return readings.every(({ times }) => times.length === 0);
  const exact = readings.filter(
    (other) =>
      !isVague(other) &&
      (other.times.length > 0 || reading.times.length === 0) &&
      (reading.terms.noParking ? other.terms.reservedFor : other.duties.some(isCharge)),
  );
  const covers = exact.flatMap(({ schedule }) => schedule);
  return covers.length > 0 && withoutHours(reading.schedule, covers).length === 0;
}

/** With no times of its own, "betal i automaten" only reminds of a payment that is stated elsewhere. */
function withoutReminders(clauses: Clause[]): Clause[] {
  const states = ({ duties, times }: Clause) =>
    duties.some((duty) => isCharge(duty) && (times.length > 0 || !duty.vague));
  if (!clauses.some(states)) return clauses;
  const reminds = (clause: Clause) => !states(clause) && clause.exceptions.length === 0;
  return clauses
    .map((it) =>
      reminds(it) ? { ...it, duties: it.duties.filter((duty) => !isCharge(duty)) } : it,
    )
    .filter(({ duties }) => duties.length > 0);
}

/** One rule for each duty and window, whatever the number of days. */
export function rulesOf(clauses: Clause[], words: Token[], doubts: Doubts): RuleContent[] {
  const { markUnread } = doubts;
  const stated = withoutReminders(clauses)
    .map((clause, at, all) => withOtherTimes(clause, all[at + 1], words))
    .map((clause) => {
      const terms = termsOf(clause, markUnread);
      return { ...clause, terms, schedule: statedSchedule(clause, terms, doubts) };
    });
  fillOtherTimes(stated, markUnread);
  const readings = stated.filter((reading) => !isNotice(reading, stated, words));
  checkSense(readings, words, markUnread);
  // Only times that were understood can narrow a ban.
  for (const { terms, schedule } of readings) {
    if (terms.noParking && schedule.length === 0) schedule.push(always());
  }

  const rules = readings
    .filter((reading) => !isWaiver(reading))
    .flatMap(({ terms, schedule }) => schedule.map((when) => ruleContent({ ...terms, ...when })));
  return rules.length > 1 ? joinDays(rules) : rules;
}
