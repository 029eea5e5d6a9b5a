import { VEHICLE_SIZES } from "../../model/driver.ts";
import type { Duty } from "../duties.ts";
import { pairUp } from "./pairing.ts";
import { dutyPhrases } from "./duty-phrases.ts";
import type { MarkUnread } from "./doubts.ts";
import { isAboutTime, isBreak, isLineBreak, isWaiver, unclear } from "./token.ts";
import type { Token, TokenOf } from "./token.ts";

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

/** "betaling" and "20 kr/time" are one duty. */
function restates(a: DutyWord, b: DutyWord): boolean {
  return a.aspect === b.aspect && !a.vague !== !b.vague && !isWaiver(a) && !isWaiver(b);
}

/** Whether a duty's phrase begins with its times: "lørdag 8-14: 10 kr/time". */
function followsOwnTimes(tokens: Token[], index: number): boolean {
  let start = index;
  while (isAboutTime(tokens[start - 1])) start--;
  return start < index && (start === 0 || isBreak(tokens[start - 1]));
}

/** A limit and a price share their hours if they stand in one phrase, or above the same hours. */
function joins({ duties }: Clause, tokens: Token[], index: number): boolean {
  const duty = tokens[index] as DutyWord;
  const firstAt = tokens.lastIndexOf(duties[0]!, index);
  const hasOwnTimes = isAboutTime(tokens[index + 1]) || followsOwnTimes(tokens, index);
  const listed =
    isLineBreak(tokens[index - 1]) ||
    (isBreak(tokens[index - 1]) && isAboutTime(tokens[index + 2]));
  const stacked = listed && !hasOwnTimes && !followsOwnTimes(tokens, firstAt);
  const shares = (other: DutyWord) => [other.aspect, duty.aspect].sort().join() === "limit,price";
  if (!duties.every((other) => shares(other) || restates(other, duty))) return false;
  if (!hasOwnTimes && duties.some((other) => restates(other, duty))) return true;
  return (
    tokens[index - (stacked ? 2 : 1)] === duties.at(-1) &&
    !tokens.slice(firstAt, index).some(isAboutTime)
  );
}

/** What follows an exception may restrict it, so neither is relied on: "elbiler undtaget 8-10". */
function withoutQualifiedExceptions(words: Token[], markUnread: MarkUnread): Token[] {
  const tokens = [...words];
  const isTime = (token?: Token) => isAboutTime(token) && token?.kind !== "other_times";
  words.forEach(({ kind }, index) => {
    if (kind !== "exception") return;
    let end = index + (isLineBreak(words[index + 1]) ? 2 : 1);
    if (words[end]?.kind !== "unknown" && !isTime(words[end])) return;
    while (isTime(words[end]) || isLineBreak(words[end])) end++;
    markUnread(words.slice(index, end));
    for (let at = index; at < end; at++) if (!isBreak(words[at])) tokens[at] = unclear(words[at]!);
  });
  return tokens;
}

/** In "2 timer, gælder kun varebiler: P-forbud", the exception may be either duty's. */
function mayHeadNextDuty(tokens: Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const hasOwnLine = isLineBreak(previous) && isLineBreak(next);
  const followsText = previous?.kind === "break" && previous.to > 0;
  return followsText && (hasOwnLine ? tokens[index + 2] : next)?.kind === "duty";
}

export function readClauses(words: Token[], markUnread: MarkUnread): Clause[] {
  const tokens = withoutQualifiedExceptions(words, markUnread);
  const byFirstDuty = new Map<Token, Clause>();
  let clause = emptyClause();
  tokens.forEach((token, index) => {
    if (token.kind === "unknown" && token.timeLike) clause.hasUnreadTimes = true;
    if (token.kind === "exception") {
      if (mayHeadNextDuty(tokens, index)) markUnread([token]);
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

/** What a clause asks of our vehicles. An exception that does not fit its duty is doubted. */
export function termsOf({ duties, exceptions }: Clause, markUnread: MarkUnread): Duty {
  const asked = duties.filter(
    (duty) => !isWaiver(duty) && !(duty.vague && duties.some((other) => restates(other, duty))),
  );
  const terms: Duty = Object.assign({}, ...asked.map((duty) => duty.terms));
  for (const exception of exceptions) {
    const { exemptFuels = [], allowedSizes = VEHICLE_SIZES, note } = exception.terms;
    const sizes = allowedSizes.filter((size) => terms.allowedSizes?.includes(size) ?? true);
    const fits =
      !exception.only ||
      (!terms.reservedFor && !terms.note && asked.every(({ aspect }) => aspect === exception.only));
    if (asked.length === 0 || !fits || (sizes.length === 0 && allowedSizes.length > 0)) {
      markUnread([exception]);
      continue;
    }
    terms.exemptFuels = [...new Set([...(terms.exemptFuels ?? []), ...exemptFuels])];
    terms.allowedSizes = sizes;
    if (note) terms.note = terms.note ? `${terms.note}, ${note}` : note;
  }
  return terms.allowedSizes?.length === 0 ? {} : terms;
}
