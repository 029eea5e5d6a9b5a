import type { Condition, RuleDay } from "../../model/catalogue.ts";
import type { Dates, RuleWindow } from "../../when/index.ts";
import type { Duty } from "../duties.ts";

/** An "other" duty restricts no parked car, but the times beside it are its own. */
export type Aspect = "ban" | "limit" | "price" | "other";

export type AsideTopic =
  | "disc"
  | "fine"
  | "towing"
  | "private"
  | "pay_code"
  | "prices"
  | "arrow"
  | "reason"
  | "place"
  | "whole_site"
  | "drop_off"
  | "bay_count"
  | "camera"
  | "own_risk"
  | "small_print";

/** What a duty's words say that its terms do not. */
export type DutyTopic = "no_stopping" | "loading" | "loading_only" | "camping";

interface Hours extends RuleWindow {
  /** Set once brackets, or the lack of them, have told the days. */
  days?: RuleDay[];
  roundTheClock?: boolean;
  /** "Efter kl. 18" does not say until when. */
  openEnded?: boolean;
}

export type WordMeaning =
  /** Empty terms waive the aspect ("gratis"). A vague duty lacks its figure ("betaling"). */
  | { kind: "duty"; aspect: Aspect; terms: Duty; vague?: boolean; topic?: DutyTopic }
  /** Lets some vehicles off a duty. Some wordings are clear under only one kind of duty. */
  | { kind: "exception"; terms: Duty; only?: Aspect }
  | { kind: "condition"; condition: Condition }
  | { kind: "aside"; topic: AsideTopic }
  | { kind: "free_period"; minutes: number }
  /** Minutes of the stay that have a price of their own. "Derefter" has neither end. */
  | { kind: "stage"; after: number | null; until: number | null }
  | { kind: "amount"; kroner: number }
  | { kind: "daily_max"; kroner: number }
  | ({ kind: "hours" } & Hours)
  | { kind: "days"; days: RuleDay[] }
  | { kind: "days_off"; days: RuleDay[] }
  | { kind: "dates"; dates: Dates; excepted?: boolean }
  | { kind: "other_times" | "open" | "close" }
  | { kind: "break"; lineBreak: boolean }
  /** Some fillers do mean something where they stand beside times. */
  | { kind: "filler"; sense?: "and" | "including" | "parking" | "allowed" }
  /** A `familiar` word is known, and only its part in the sign is not. */
  | { kind: "unknown"; timeLike?: boolean; familiar?: boolean };

/** A meaning, and where in the text it stands. */
export type Token = WordMeaning & { from: number; to: number };

export type TokenOf<Kind extends Token["kind"]> = Token & { kind: Kind };

export const UNKNOWN: WordMeaning = { kind: "unknown" };

export const reread = ({ from, to }: Token, meaning: WordMeaning): Token => ({
  ...meaning,
  from,
  to,
});

const isOneOf =
  (...kinds: Token["kind"][]) =>
  (word: WordMeaning | undefined) =>
    word !== undefined && kinds.includes(word.kind);

export const isAboutTime = isOneOf("hours", "days", "days_off", "dates", "other_times");
export const namesDays = isOneOf("days", "dates");
/** A duty, or a part of a tariff that will become one. */
export const statesTerms = isOneOf("duty", "free_period", "stage", "amount");
export const isBreak = isOneOf("break");

export const isLineBreak = (token?: Token) => token?.kind === "break" && token.lineBreak;
export const isOnlyDays = (tokens: Token[]) => tokens.every(namesDays);

export const isDuty = (word: WordMeaning | undefined, aspect: Aspect) =>
  word?.kind === "duty" && word.aspect === aspect;

export const isWaiver = ({ terms }: { terms: Duty }) => Object.keys(terms).length === 0;

export const isCharge = (word: WordMeaning | undefined) =>
  word?.kind === "duty" && word.aspect === "price" && !isWaiver(word);

/** A known word that cannot be relied on where it stands. */
export const unclear = (token: Token) =>
  reread(token, { kind: "unknown", familiar: true, timeLike: isAboutTime(token) });
