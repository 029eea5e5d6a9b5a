import { VEHICLE_SIZES } from "../../model/driver.ts";
import type { Duty } from "../duties.ts";
import { pairUp } from "./pairing.ts";
import { dutyPhrases } from "./duty-phrases.ts";
import { isAboutTime, type MarkUnread, type Token, type TokenOf } from "./token.ts";

type DutyWord = TokenOf<"duty">;

/** Duties that hold together, and the words that say when. */
export interface Clause {
  duties: DutyWord[];
  exceptions: TokenOf<"exception">[];
  times: Token[];
  hasUnreadTimes: boolean;
}

const emptyClause = (): Clause => ({
  duties: [],
  exceptions: [],
  times: [],
  hasUnreadTimes: false,
});
const isLineBreak = (token?: Token) => token?.kind === "break" && token.lineBreak;

export const isWaiver = (duty: DutyWord) => Object.keys(duty.terms).length === 0;

/** "betaling" and "20 kr/time" are one duty. */
function restates(a: DutyWord, b: DutyWord): boolean {
  return a.aspect === b.aspect && !a.vague !== !b.vague && !isWaiver(a) && !isWaiver(b);
}

/** A limit and a price share their hours if they stand on one line, or above the same hours. */
function joins({ duties }: Clause, tokens: Token[], index: number): boolean {
  const duty = tokens[index] as DutyWord;
  const hasOwnTimes = isAboutTime(tokens[index + 1]);
  const previous = tokens[index - (isLineBreak(tokens[index - 1]) && !hasOwnTimes ? 2 : 1)];
  const shares = (other: DutyWord) =>
    other.aspect !== duty.aspect && ![other.aspect, duty.aspect].includes("ban");
  if (!duties.every((other) => shares(other) || restates(other, duty))) return false;
  if (!hasOwnTimes && duties.some((other) => restates(other, duty))) return true;
  return (
    previous === duties.at(-1) &&
    !tokens.slice(tokens.lastIndexOf(duties[0]!, index), index).some(isAboutTime)
  );
}

/** What follows an exception may restrict it: "elbiler undtaget 8-10". */
function isQualified(tokens: Token[], index: number): boolean {
  const next = tokens[index + (isLineBreak(tokens[index + 1]) ? 2 : 1)];
  return next?.kind === "unknown" || (isAboutTime(next) && next?.kind !== "other_times");
}

/** In "2 timer, gælder kun varebiler: P-forbud", the exception may be either duty's. */
function mayHeadNextDuty(tokens: Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const hasOwnLine = isLineBreak(previous) && isLineBreak(next);
  const followsText = previous?.kind === "break" && previous.to > 0;
  return followsText && (hasOwnLine ? tokens[index + 2] : next)?.kind === "duty";
}

export function readClauses(tokens: Token[], markUnread: MarkUnread): Clause[] {
  const byFirstDuty = new Map<Token, Clause>();
  let clause = emptyClause();
  tokens.forEach((token, index) => {
    if (token.kind === "unknown" && token.timeLike) clause.hasUnreadTimes = true;
    if (token.kind === "exception") {
      if (isQualified(tokens, index) || mayHeadNextDuty(tokens, index)) markUnread([token]);
      else clause.exceptions.push(token);
    }
    if (token.kind !== "duty") return;
    if (clause.duties.length > 0 && !joins(clause, tokens, index)) clause = emptyClause();
    clause.duties.push(token);
    byFirstDuty.set(clause.duties[0]!, clause);
  });
  if (clause.duties.length === 0) markUnread(clause.exceptions);

  const outline = tokens.filter(
    (token) => byFirstDuty.has(token) || isAboutTime(token) || token.kind === "break",
  );
  for (const { head, body, bodyFirst } of pairUp(
    dutyPhrases(outline, markUnread),
    ({ kind }) => kind === "duty",
  )) {
    const nearest = head.at(bodyFirst ? 0 : -1);
    if (nearest) byFirstDuty.get(nearest)!.times = body;
    else markUnread(body);
  }
  return [...byFirstDuty.values()];
}

/** What a clause asks. Words that lack the figure or the duty that they depend on are doubted. */
export function termsOf({ duties, exceptions }: Clause, markUnread: MarkUnread): Duty {
  const terms: Duty = {};
  const paid = duties.some((duty) => duty.aspect === "price" && !isWaiver(duty));
  for (const duty of duties) {
    if (duty.vague && duties.some((other) => restates(other, duty))) continue;
    const unfounded =
      duty.aspect === "free_minutes" ? !paid : duty.aspect === "limit" && duty.vague;
    if (unfounded) markUnread([duty]);
    else Object.assign(terms, duty.terms);
  }
  for (const exception of exceptions) {
    const { exemptFuels = [], allowedSizes = VEHICLE_SIZES, note } = exception.terms;
    const sizes = allowedSizes.filter((size) => terms.allowedSizes?.includes(size) ?? true);
    const plainBan = terms.noParking && !terms.reservedFor;
    if (
      sizes.length === 0 ||
      Object.keys(terms).length === 0 ||
      (exception.bansOnly && !plainBan)
    ) {
      markUnread([exception]);
      continue;
    }
    terms.exemptFuels = [...new Set([...(terms.exemptFuels ?? []), ...exemptFuels])];
    terms.allowedSizes = sizes;
    if (note) terms.note = terms.note ? `${terms.note}, ${note}` : note;
  }
  return terms;
}
