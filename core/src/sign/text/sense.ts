// Nobody puts up a sign that makes no sense, so such a reading has given some words to the wrong duty.
import { MONDAY_TO_FRIDAY } from "../../model/catalogue.ts";
import { DAY_MINUTES } from "../../time/instant.ts";
import { always, holdsAlways, otherTimes, overlaps, type When } from "../../when/index.ts";
import { holdsAtOtherTimes, type Reading } from "./clauses.ts";
import type { MarkUnread } from "./doubts.ts";
import {
  exceptsTimes,
  isAboutTime,
  isCharge,
  isDiscount,
  isDuty,
  isWaiver,
  meansAlways,
  namesDays,
} from "./token.ts";
import type { Aspect, Token } from "./token.ts";

const meets = (schedule: When[], when: When) => schedule.some((other) => overlaps(when, other));

/** "Søndag gratis" is understood only beside a payment that leaves Sunday out. */
function checkWaivers(readings: Reading[], markUnread: MarkUnread) {
  for (const aspect of ["limit", "price"]) {
    const about = (waived: boolean) =>
      readings.filter(({ duties }) =>
        duties.some((duty) => duty.aspect === aspect && isWaiver(duty) === waived),
      );
    const asked = about(false).flatMap(({ schedule }) => schedule);
    for (const waiver of about(true)) {
      const contradicted = waiver.schedule.some((when) => meets(asked, when));
      const onlySometimes =
        waiver.times.length > 0 && !holdsAtOtherTimes(waiver) && isWaiver(waiver);
      if (contradicted || (onlySometimes && asked.length === 0))
        markUnread([...waiver.duties, ...waiver.times]);
    }
  }
}

/** "Af- og pålæsning tilladt" is said only where parking is not. */
function checkLoading(readings: Reading[], markUnread: MarkUnread) {
  const banned = readings.flatMap(({ terms, schedule }) =>
    terms.noParking && (terms.allowedSizes?.includes("car") ?? true) ? schedule : [],
  );
  for (const { duties, times, schedule } of readings) {
    if (duties[0]!.topic === "loading" && !schedule.every((when) => meets(banned, when)))
      markUnread([...duties, ...times]);
  }
}

/** In minutes. A limit this short may be the time allowed for loading. */
export const BRIEF_STOP = 30;

/** In "10 min, af- og påstigning 7-16", the hours may be the limit's and no ban meant. */
function checkBriefStops(readings: Reading[], markUnread: MarkUnread) {
  readings.forEach(({ duties, times }, at) => {
    const above = readings[at - 1];
    const isBrief = above?.times.length === 0 && (above.terms.maxMinutes ?? Infinity) <= BRIEF_STOP;
    if (isBrief && duties[0]!.topic === "loading_only") markUnread(times);
  });
}

/** In "P-forbud / 18-08 / fri parkering", the hours may be the free ones. */
function checkFreeUnderBan(readings: Reading[], markUnread: MarkUnread) {
  readings.forEach(({ terms, times }, at) => {
    const below = readings[at + 1];
    const isFree = below?.times.length === 0 && isWaiver(below) && isDuty(below.duties[0], "price");
    if (terms.noParking && isFree) markUnread(times);
  });
}

/** In "max 24 timer, betaling 8-18", the limit could never run out within the hours. */
function outlastsItsHours({ terms: { maxMinutes }, times }: Reading): boolean {
  const lengths = times.flatMap((it) =>
    it.kind === "hours" ? (it.end - it.start + DAY_MINUTES) % DAY_MINUTES || Infinity : [],
  );
  return lengths.length > 0 && (maxMinutes ?? 0) > Math.max(...lengths);
}

/** Beside anything but a ban, a year may tell when the board was made. */
const lapses = ({ terms, schedule }: Reading) =>
  !terms.noParking && schedule.some(({ validFrom }) => validFrom);

/** In "max 3 timer, betaling, undtagen søndag", the limit may hold on Sunday too. */
const exceptsTwoDuties = ({ duties, times }: Reading) =>
  duties.some(({ aspect }) => aspect !== duties[0]!.aspect) &&
  times.filter(isAboutTime).every(exceptsTimes);

/** The same duty is also stated with no times, so one of the two says nothing. */
const isRedundant = ({ terms, duties }: Reading, readings: Reading[]) =>
  readings.some(
    (other) =>
      other.times.length === 0 &&
      !other.hasUnreadTimes &&
      other.duties[0]!.topic === duties[0]!.topic &&
      JSON.stringify(other.terms) === JSON.stringify(terms),
  );

const isBareHours = (token: Token) => token.kind === "hours" && !token.days && !token.roundTheClock;
const SMALL_HOURS: When = { days: MONDAY_TO_FRIDAY, start: "02:00", end: "05:00" };

/**
 * Bare hours are Monday to Friday's on a street plate. A board means every day by them if they fill
 * the clock, or if they are the night beside "alle dage".
 */
function mayBeDaily({ times, schedule }: Reading, readings: Reading[]): boolean {
  if (!times.filter(isAboutTime).every(isBareHours)) return false;
  const all = readings.flatMap((each) => each.times).filter(isAboutTime);
  if (all.some((token) => meansAlways([token]))) return meets(schedule, SMALL_HOURS);
  const daily = readings
    .flatMap((each) => (each.times.length > 0 ? each.schedule : []))
    .map(({ start, end }) => ({ ...always(), start, end }));
  return all.every(isBareHours) && otherTimes(daily).length === 0;
}

const SATURDAY_MORNING: When = { days: [6], start: "10:00", end: "11:00" };

/** In "betaling 8-18, søndag gratis", Saturday is hardly free. */
const mayTakeInSaturday = ({ times, duties }: Reading, readings: Reading[]) =>
  times.filter(isAboutTime).every(isBareHours) &&
  readings.some(
    (other) =>
      isWaiver(other) &&
      other.times.some(namesDays) &&
      duties.some((it) => isDuty(other.duties[0], it.aspect)),
  ) &&
  !readings.some((other) => other.times.length > 0 && meets(other.schedule, SATURDAY_MORNING));

function checkTimes(readings: Reading[], markUnread: MarkUnread) {
  const faults = [
    outlastsItsHours,
    lapses,
    exceptsTwoDuties,
    isRedundant,
    mayBeDaily,
    mayTakeInSaturday,
  ];
  for (const reading of readings) {
    const narrowed = !isWaiver(reading) && !reading.schedule.some(holdsAlways);
    if (narrowed && faults.some((fault) => fault(reading, readings))) markUnread(reading.times);
  }
}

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
  const priced = about("price").length > 0 ? about("price") : about("limit");
  const covered = WORKING_HOURS.every((when) =>
    priced.some(({ schedule }) => meets(schedule, when)),
  );
  if (hints.length > 0 && !covered && !priced.some(holdsAtOtherTimes))
    markUnread(priced.flatMap(({ times }) => times));
}

/** Doubts the words behind each reading that no sign would mean. */
export function checkSense(readings: Reading[], words: Token[], markUnread: MarkUnread) {
  for (const check of [checkWaivers, checkLoading, checkBriefStops, checkFreeUnderBan, checkTimes])
    check(readings, markUnread);
  checkWorkingHours(readings, words, markUnread);
}
