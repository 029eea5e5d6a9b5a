// Nobody puts up a sign that makes no sense, so such a reading has given some words to the wrong duty.
import { MONDAY_TO_FRIDAY } from "../../model/catalogue.ts";
import { DAY_MINUTES } from "../../time/instant.ts";
import { always, holdsAlways, otherTimes, overlaps, withoutHours } from "../../when/index.ts";
import type { When } from "../../when/index.ts";
import { holdsAtOtherTimes, type Reading } from "./clauses.ts";
import type { MarkUnread } from "./doubts.ts";
import { isRider, roleOf } from "./riders.ts";
import { BRIEF_STOP, exceptsTimes, isAboutTime, isBareHours, isBreak, isCharge } from "./token.ts";
import { isDiscount, isDuty, isWaiver, meansAlways, namesDays, sparesVehicles } from "./token.ts";
import { saysTheSame, type Aspect, type Token } from "./token.ts";

type Fault = (reading: Reading, others: Reading[], words: Token[]) => boolean;

const meets = (schedule: When[], when: When) => schedule.some((other) => overlaps(when, other));
const meet = (a: Reading, b: Reading) => a.schedule.some((when) => meets(b.schedule, when));
const liesWithin = (a: Reading, b: Reading) => withoutHours(a.schedule, b.schedule).length === 0;
const asks = ({ duties }: Reading, aspect: Aspect) =>
  duties.some((duty) => duty.aspect === aspect && !isWaiver(duty));

/** Where both hold, the second changes nothing. */
function outranks({ terms, duties }: Reading, second: Reading): boolean {
  const { maxMinutes, pricePerHourDkk, noParking } = second.terms;
  // What the sign itself shows may yet be narrowed by its symbols.
  if (duties[0]!.to === 0 || isDuty(second.duties[0], "other")) return false;
  if (saysTheSame(duties[0]!, second.duties[0])) return true;
  if (terms.noParking && !terms.reservedFor && !sparesVehicles(terms))
    return !isDuty(second.duties[0], "ban") || (Boolean(noParking) && !second.duties[0]!.topic);
  return terms.maxMinutes! < maxMinutes! || terms.pricePerHourDkk! > pricePerHourDkk!;
}

const agree = (a: Reading, b: Reading) =>
  saysTheSame(a.duties[0], b.duties[0]) ||
  [a, b].every(({ terms }) => terms.noParking && !terms.reservedFor);

/** It could never take effect: "1 time, lørdag 3 timer". A translation says the very same. */
const isVoid: Fault = (reading, others) =>
  others.some(
    (other) =>
      outranks(other, reading) &&
      meet(reading, other) &&
      liesWithin(reading, other) &&
      !(agree(other, reading) && liesWithin(other, reading)),
  );

/** "Søndag gratis" is understood only beside a payment that leaves Sunday out. */
const waivesNothing: Fault = (reading, others) =>
  reading.duties.some((duty) => {
    if (!isWaiver(duty) || duty.aspect === "other") return false;
    const asked = others.filter((other) => asks(other, duty.aspect));
    const onlySometimes = isWaiver(reading) && !reading.schedule.some(holdsAlways);
    if (asked.length === 0)
      return onlySometimes && !holdsAtOtherTimes(reading) && !liftsLimit(reading, others);
    return asked.some((other) => meet(reading, other));
  });

/** "2 timer 8-18, fri parkering i weekenden" */
function liftsLimit(reading: Reading, others: Reading[]): boolean {
  const limits = others.filter((other) => asks(other, "limit"));
  return (
    reading.duties[0]!.topic === "unrestricted" &&
    limits.length > 0 &&
    !limits.some((it) => meet(reading, it))
  );
}

/** The price is known for only some of the hours that it is due in. */
const hidesPrice: Fault = (reading, others) =>
  Boolean(reading.terms.priceUnknown) &&
  others.some((other) => other.terms.pricePerHourDkk !== undefined && meet(reading, other));

/** Under a fine, "betales inden 14 dage" asks nothing for parking. */
const paysTheFine: Fault = ({ terms, duties }, _, words) => {
  const start = duties.find(isCharge)?.from ?? 0;
  const above = words.findLast((word) => !isBreak(word) && word.from < start);
  return Boolean(terms.priceUnknown) && above?.kind === "aside" && above.topic === "fine";
};

/** Loading is "allowed" only where parking is not, and beside a brief limit it may be no ban. */
const misplacesLoading: Fault = ({ duties: [duty], schedule }, others) => {
  if (duty!.topic === "loading_only")
    return others.some((it) => it.terms.maxMinutes! <= BRIEF_STOP && it.times.length === 0);
  const bans = others.filter(
    ({ terms }) => terms.noParking && (terms.allowedSizes?.includes("car") ?? true),
  );
  return (
    duty!.topic === "loading" &&
    !schedule.every((when) => bans.some((ban) => meets(ban.schedule, when)))
  );
};

/** In "max 24 timer, betaling 8-18", the limit could never run out within the hours. */
const outlastsItsHours: Fault = ({ terms: { maxMinutes }, times }) => {
  const hours = times.filter((token) => token.kind === "hours");
  const lengths = hours.map((it) => (it.end - it.start + DAY_MINUTES) % DAY_MINUTES || Infinity);
  return hours.length > 0 && maxMinutes! > Math.max(...lengths);
};

/** Beside anything but a ban, a year may tell when the board was made. */
const lapses: Fault = ({ terms, schedule }) =>
  !terms.noParking && schedule.some(({ validFrom }) => validFrom);

/** Under a limit and a price, "undtagen søndag" or the hours of a first row may be for just one. */
const mayBeForOneDuty: Fault = (reading, others) =>
  asks(reading, "limit") &&
  asks(reading, "price") &&
  (reading.times.filter(isAboutTime).every(exceptsTimes) ||
    others.some((other) => asks(other, "limit") !== asks(other, "price")));

const SMALL_HOURS: When = { days: MONDAY_TO_FRIDAY, start: "02:00", end: "05:00" };
const SATURDAY_MORNING: When = { days: [6], start: "10:00", end: "11:00" };

/** A street plate has only duties, and words that tell more about them. */
const isOfABoard = (word: Token) =>
  isRider(word) ? !roleOf(word).describes : word.kind === "duty" && word.topic === "how_to_pay";

/** Bare hours are Monday to Friday's on a street plate, but a board may mean more days by them. */
const mayTakeInWeekend: Fault = (reading, others, all) => {
  const timed = [reading, ...others].filter(({ times }) => times.length > 0);
  const words = timed.flatMap(({ times }) => times.filter(isAboutTime));
  const stated = timed.flatMap(({ schedule }) => schedule);
  // "Betaling 8-18, søndag gratis"
  const freesDays = (other: Reading) =>
    isWaiver(other) && other.times.some(namesDays) && asks(reading, other.duties[0]!.aspect);
  if (others.some(freesDays) && !meets(stated, SATURDAY_MORNING)) return true;
  if (!reading.times.filter(isAboutTime).every(isBareHours)) return false;
  // "P-hus, 20 kr/t 6-24"
  if (all.some(isOfABoard)) return true;
  // "Max 3 timer alle dage, P-forbud 23-06" and "P-forbud mellem 23 og 06"
  const saysDaily = words.some((token) => meansAlways([token]));
  const inWords = reading.times.some((token) => token.kind === "hours" && token.inWords);
  if ((saysDaily || inWords) && meets(reading.schedule, SMALL_HOURS)) return true;
  // "20 kr/t 8-18, 10 kr/t 18-08"
  const daily = stated
    .filter((when) => !holdsAlways(when))
    .map(({ start, end }) => ({ ...always(), start, end }));
  const fillsClock = meets(daily, SMALL_HOURS) && otherTimes(daily).length === 0;
  return fillsClock && (saysDaily || words.every(isBareHours));
};

const FAULTS_OF_TERMS = [isVoid, waivesNothing, hidesPrice, paysTheFine, misplacesLoading];
const FAULTS_OF_TIMES = [outlastsItsHours, lapses, mayBeForOneDuty, mayTakeInWeekend];

const WORKING_HOURS = MONDAY_TO_FRIDAY.map((day): When => ({
  days: [day],
  start: "14:00",
  end: "15:00",
}));

/** These tell that parking may be paid for here, and not when. */
const hintsAtPayment = (word: Token) =>
  isDiscount(word) ||
  word.kind === "stage" ||
  (isDuty(word, "price") && !isCharge(word)) ||
  (word.kind === "duty" && word.terms.pricePerHourDkk === 0) ||
  (word.kind === "aside" && word.topic === "prices");

/** A board with only a night price, or Saturday's free hour, does not make the working day free. */
function checkWorkingHours(readings: Reading[], words: Token[], markUnread: MarkUnread) {
  const kept = readings.map(({ duties }) => duties[0]!.from);
  const hints = words.filter(
    (it) => hintsAtPayment(it) || (isCharge(it) && !kept.includes(it.from)),
  );
  const about = (aspect: Aspect) =>
    readings.filter(({ duties, times }) =>
      duties.some((duty) => duty.aspect === aspect && (times.length > 0 || !isWaiver(duty))),
    );
  // With no price, the limit tells when it is free.
  const priced = about(readings.some((it) => asks(it, "price")) ? "price" : "limit");
  const covered = WORKING_HOURS.every((when) =>
    priced.some(({ schedule }) => meets(schedule, when)),
  );
  if (hints.length > 0 && !covered && !priced.some(holdsAtOtherTimes))
    markUnread(priced.flatMap(({ times }) => times));
}

/** Doubts the words behind each reading that no sign would mean. */
export function checkSense(readings: Reading[], words: Token[], markUnread: MarkUnread) {
  for (const reading of readings) {
    const { duties, times, schedule } = reading;
    const others = readings.filter((other) => other !== reading);
    const shows = (fault: Fault) => fault(reading, others, words);
    if (FAULTS_OF_TERMS.some(shows)) markUnread([...duties, ...times]);
    const narrowed = !isWaiver(reading) && !schedule.some(holdsAlways);
    if (narrowed && FAULTS_OF_TIMES.some(shows)) markUnread(times);
  }
  checkWorkingHours(readings, words, markUnread);
}
