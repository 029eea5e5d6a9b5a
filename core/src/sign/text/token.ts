import {
  MONDAY_TO_FRIDAY,
  RULE_DAYS,
  type Condition,
  type RuleDay,
} from "../../model/catalogue.ts";
import { VEHICLE_SIZES } from "../../model/driver.ts";
import { DAY_MINUTES } from "../../time/instant.ts";
import type { Dates, RuleWindow } from "../../when/index.ts";
import type { Duty } from "../duties.ts";

/** An "other" duty restricts no parked car, but the times beside it are its own. */
export type Aspect = "ban" | "limit" | "price" | "other";

export type AsideTopic =
  | "disc"
  | "fine"
  | "towing"
  | "trespass"
  | "permit"
  | "private"
  | "paying"
  | "app"
  | "tariff"
  | "pay_code"
  | "prices"
  | "arrow"
  | "reason"
  | "event"
  | "place"
  | "whole_site"
  | "drop_off"
  | "bay_count"
  | "stretch"
  | "name"
  | "other_vehicles"
  | "no_exception"
  | "otherwise_allowed"
  | "vehicle_size"
  | "facing"
  | "camera"
  | "own_risk"
  | "small_print";

/** What a duty's words say that its terms do not. */
export type DutyTopic =
  "no_stopping" | "loading" | "loading_only" | "camping" | "how_to_pay" | "ticket" | "unrestricted";

type FillerSense = "and" | "including" | "parking" | "allowed" | "every_day" | "all_year" | "colon";

interface Hours extends RuleWindow {
  /** Set once brackets, or the lack of them, have told the days. */
  days?: RuleDay[];
  roundTheClock?: boolean;
  /** "Mellem 22 og 6" is not how a street plate puts it. */
  inWords?: boolean;
  /** "Efter kl. 18" does not say until when. */
  openEnded?: boolean;
}

interface DutyMeaning {
  kind: "duty";
  aspect: Aspect;
  /** Empty terms waive the aspect: "gratis". */
  terms: Duty;
  /** It lacks its figure: "betaling". */
  vague?: boolean;
  topic?: DutyTopic;
  /** Under a ban, it may be a second one: "cykler forbudt". */
  mayBeAnother?: boolean;
  /** How soon it must be paid. */
  withinMinutes?: number | null;
}

export type WordMeaning =
  | DutyMeaning
  /**
   * Lets some vehicles off a duty, or `narrows` it by naming those that it binds. Some wordings are
   * clear under only one kind of duty. "Undtaget …" `refersBack`, so no times can head it.
   */
  | { kind: "exception"; terms: Duty; only?: Aspect; narrows?: boolean; refersBack?: boolean }
  /** An `exclusive` one says that nobody else may park. */
  | { kind: "condition"; condition: Condition; exclusive?: boolean }
  /** A `standing` one, such as a fire lane, leaves no hour in which to park. */
  | { kind: "aside"; topic: AsideTopic; standing?: boolean }
  | { kind: "free_period"; minutes: number }
  /** Minutes of the stay that have a price of their own. "Derefter" has neither end, and "næste time" no start. */
  | { kind: "stage"; after: number | null; until: number | null }
  | { kind: "amount"; kroner: number }
  | { kind: "daily_max"; kroner: number }
  | ({ kind: "hours" } & Hours)
  | { kind: "days"; days: RuleDay[] }
  | { kind: "days_off"; days: RuleDay[] }
  | { kind: "dates"; dates: Dates; excepted?: boolean }
  | { kind: "other_times" | "open" | "close" }
  /** The end of a sentence is as good as a line break. */
  | { kind: "break"; lineBreak: boolean; dash?: boolean }
  /** Some fillers do mean something where they stand beside times. */
  | { kind: "filler"; sense?: FillerSense }
  /** A `familiar` word casts no more doubt on the rest of its phrase. */
  | { kind: "unknown"; timeLike?: boolean; familiar?: boolean };

/** A meaning, and where in the text it stands. */
export type Token = WordMeaning & { from: number; to: number };

export type TokenOf<Kind extends Token["kind"]> = Token & { kind: Kind };

export const UNKNOWN: WordMeaning = { kind: "unknown" };

export const reread = ({ from, to }: Pick<Token, "from" | "to">, meaning: WordMeaning): Token =>
  Object.assign({ from, to }, meaning);

type Word = WordMeaning | undefined;

export const isBreak = (word: Word) => word?.kind === "break";
export const namesDays = (word: Word) => word?.kind === "days" || word?.kind === "dates";
export const isDiscount = (word: Word) =>
  word?.kind === "free_period" || word?.kind === "daily_max";

const TIMES = new Set<unknown>(["hours", "days", "days_off", "dates", "other_times"]);
export const isAboutTime = (word: Word) => TIMES.has(word?.kind);

const TERMS = new Set<unknown>(["duty", "free_period", "stage", "amount"]);
/** A duty, or a part of a tariff that will become one. */
export const statesTerms = (word: Word) => TERMS.has(word?.kind);
export const isTerm = (word: Word) => statesTerms(word) || isDiscount(word);

export const has = (tokens: Token[], kind: Token["kind"]) => tokens.some((it) => it.kind === kind);
/** Whether both have hours, both have days, or the like. */
export const shareAKind = (a: Token[], b: Token[]) =>
  a.some((it) => isAboutTime(it) && has(b, it.kind));

/** In minutes. A limit this short may be the time allowed for loading. */
export const BRIEF_STOP = 30;

export const isBareHours = (word: Word) =>
  word?.kind === "hours" && !word.days && !word.roundTheClock;
export const takesInWeekdays = (word: Word) =>
  word?.kind === "days" && MONDAY_TO_FRIDAY.every((day) => word.days.includes(day));

export const isLineBreak = (token?: Token) => token?.kind === "break" && token.lineBreak;
export const isOnlyDays = (tokens: Token[]) => tokens.every(namesDays);

export const isDuty = (word: Word, aspect: Aspect) =>
  word?.kind === "duty" && word.aspect === aspect;

export const areLimitAndPrice = (a?: Token, b?: Token) =>
  a?.kind === "duty" && b?.kind === "duty" && [a.aspect, b.aspect].sort().join() === "limit,price";

export const isWaiver = ({ terms }: { terms: Duty }) => Object.keys(terms).length === 0;

export const isCharge = (word: Word) =>
  word?.kind === "duty" && word.aspect === "price" && !isWaiver(word);

/** "Betaling" and "20 kr/time" are one duty. */
export const restates = (a: Word, b: Word) =>
  isCharge(a) && isCharge(b) && [a, b].some((word) => word?.kind === "duty" && word.vague);

export const saysTheSame = (a: Word, b: Word) =>
  a?.kind === "duty" &&
  b?.kind === "duty" &&
  a.aspect === b.aspect &&
  a.topic === b.topic &&
  JSON.stringify(a.terms) === JSON.stringify(b.terms);

/** Camping, or a ban on lorries. */
export const isForOthers = (word: Word) =>
  word?.kind === "duty" &&
  (word.terms.allowedSizes?.length === 0 || (word.aspect === "other" && isWaiver(word)));

export const sparesVehicles = ({ exemptFuels = [], allowedSizes = [...VEHICLE_SIZES] }: Duty) =>
  exemptFuels.length > 0 || allowedSizes.length < VEHICLE_SIZES.length;

export const exceptsTimes = (word: WordMeaning) =>
  word.kind === "days_off" || (word.kind === "dates" && Boolean(word.excepted));

/** Leaves out some days or some of our vehicles. An exception that is only a note does neither. */
export const excepts = (word: WordMeaning) =>
  exceptsTimes(word) || (word.kind === "exception" && sparesVehicles(word.terms));

/** "Alle dage 0-24" or "hele døgnet", but not a bare "0-24", which is Monday to Friday. */
export function meansAlways(times: Token[]): boolean {
  const isEveryDay = (it: Token) =>
    it.kind === "days"
      ? it.days.length === RULE_DAYS.length
      : it.kind === "hours" && it.roundTheClock;
  const isAllDay = (it: Token) => it.kind === "hours" && it.end - it.start === DAY_MINUTES;
  return times.some(isEveryDay) && times.every((it) => isEveryDay(it) || isAllDay(it));
}

/** A word that cannot be relied on where it stands. */
export const unclear = (token: Token) =>
  reread(token, {
    kind: "unknown",
    familiar: true,
    timeLike: token.kind === "unknown" ? token.timeLike : isAboutTime(token),
  });
