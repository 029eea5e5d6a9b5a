import { VEHICLE_SIZES } from "../../model/driver.ts";
import type { When } from "../../when/index.ts";
import type { Duty } from "../duties.ts";
import { pairUp, phrasesOf } from "./pairing.ts";
import { dutyPhrases } from "./duty-phrases.ts";
import type { MarkUnread } from "./doubts.ts";
import {
  areLimitAndPrice,
  excepts,
  isAboutTime,
  isDuty,
  isBreak,
  isLineBreak,
  isWaiver,
  sparesVehicles,
  unclear,
} from "./token.ts";
import type { Token, TokenOf } from "./token.ts";

type DutyWord = TokenOf<"duty">;

/** Duties that hold together, and the words that say when. */
export interface Clause {
  duties: DutyWord[];
  exceptions: TokenOf<"exception">[];
  times: Token[];
  hasUnreadTimes: boolean;
}

/** A clause, and what it comes to. */
export interface Reading extends Clause {
  terms: Duty;
  schedule: When[];
}

export function holdsAtOtherTimes({ times }: Clause): boolean {
  const words = times.filter(isAboutTime);
  return words.length === 1 && words[0]!.kind === "other_times";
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
  if (!duties.every((other) => areLimitAndPrice(other, duty) || restates(other, duty)))
    return false;
  if (!hasOwnTimes && duties.some((other) => restates(other, duty))) return true;
  return (
    tokens[index - (stacked ? 2 : 1)] === duties.at(-1) &&
    !tokens.slice(firstAt, index).some(isAboutTime)
  );
}

/** Words beside an exception may restrict it, so neither is relied on: "elbiler undtaget 8-10". */
function withoutQualifiedExceptions(words: Token[], markUnread: MarkUnread): Token[] {
  const tokens = [...words];
  const isTime = (token?: Token) => isAboutTime(token) && token?.kind !== "other_times";
  function setAside(start: number, end: number) {
    markUnread(words.slice(start, end));
    for (let at = start; at < end; at++) if (!isBreak(words[at])) tokens[at] = unclear(words[at]!);
  }
  words.forEach((word, index) => {
    if (word.kind !== "exception") return;
    // Only under a limit is "8-19 undtaget med licens" the usual way to write the duty's hours.
    const duty = words.slice(0, index).findLast(({ kind }) => kind === "duty");
    const usual = isDuty(duty, "limit") && words[index - 1]?.kind === "hours" && !excepts(word);
    if (followsOwnTimes(words, index) && !usual)
      setAside(words.slice(0, index).findLastIndex(isBreak) + 1, index + 1);

    const [next = []] = phrasesOf(words.slice(index + 1));
    const runsOn =
      isLineBreak(words[index + 1]) || (isBreak(words[index + 1]) && next.every(isTime));
    let end = index + (runsOn ? 2 : 1);
    if (words[end]?.kind !== "unknown" && !isTime(words[end])) return;
    while (isTime(words[end]) || isLineBreak(words[end])) end++;
    setAside(index, end);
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

/** Vehicles are let off only a single, plain duty: "kun elbiler, gælder ikke hybrid" admits none. */
function fits(exception: TokenOf<"exception">, asked: DutyWord[], terms: Duty): boolean {
  if (asked.length === 0) return false;
  if (!exception.only && !sparesVehicles(exception.terms)) return true;
  const aspect = exception.only ?? asked[0]!.aspect;
  const plain = asked.every(
    (it) => it.aspect === aspect && !it.terms.reservedFor && !it.terms.note,
  );
  // After other vehicles, "over 3500 kg" may describe them or add to them.
  const namesOthers = terms.note || (sparesVehicles(terms) && terms.allowedSizes?.length !== 0);
  return plain && !(exception.narrows && namesOthers);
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
    if (!fits(exception, asked, terms) || (sizes.length === 0 && allowedSizes.length > 0)) {
      markUnread([exception]);
      continue;
    }
    terms.exemptFuels = [...new Set([...(terms.exemptFuels ?? []), ...exemptFuels])];
    terms.allowedSizes = sizes;
    if (note) terms.note = terms.note ? `${terms.note}, ${note}` : note;
  }
  return terms.allowedSizes?.length === 0 ? {} : terms;
}
