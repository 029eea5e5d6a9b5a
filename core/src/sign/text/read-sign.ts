import { MONDAY_TO_FRIDAY, type RuleContent } from "../../model/catalogue.ts";
import { ruleContent } from "../../model/rules.ts";
import type { Duty } from "../duties.ts";
import { withoutBrackets } from "./brackets.ts";
import { rulesOf } from "./clause-rules.ts";
import { readClauses, type Clause } from "./clauses.ts";
import { applyDiscounts } from "./discounts.ts";
import { doubtsAbout, type MarkUnread, type SignAnswers } from "./doubts.ts";
import { shareHeadings } from "./headings.ts";
import { claimsOf } from "./owners.ts";
import { LINE_BREAK, mapUnknownPhrases, withSingleBreaks } from "./phrases.ts";
import { joinPriceSteps } from "./price-steps.ts";
import { withoutUnclearConcessions, withoutUnclearExceptions } from "./reliefs.ts";
import { withRiders, withTimedConditions, withoutDescriptions } from "./riders.ts";
import { isFewDays } from "./seasons.ts";
import { isBreak, isCharge, isDuty, sparesVehicles, unclear, type Token } from "./token.ts";
import { tidyText, tokenise } from "./tokenise.ts";

/** In characters. A longer text is not read at all. */
export const MAX_SIGN_LENGTH = 500;

export interface SignReading {
  /** Empty if the text asks nothing. A text that only says "gratis" gives a price of 0. */
  rules: RuleContent[];
  /** The words that were not understood. With any, the rules are only a part of the truth. */
  unread: string[];
}

export interface SignOptions {
  /**
   * What the sign itself shows above the text, such as a ban. It holds in the bare hours that the
   * text begins with; with none it holds always, unless the text names the same duty.
   */
  duty?: Duty;
  /** The sign shows that this is private land. */
  isPrivate?: boolean;
  answers?: SignAnswers;
}

const PRIVATE_LAND: Token = { kind: "aside", topic: "private", from: 0, to: 0 };

const isStrange = (token: Token) => token.kind === "unknown" && !token.familiar;

/** These have no figure to get wrong, and to drop them would leave the sign freer. */
const standsAnyway = (token: Token) =>
  token.kind === "duty" && (token.aspect === "ban" || token.vague);

/** A strange word may change all of its phrase: "mindst 2 timer", "20 kr/time for gæster". */
function withoutHalfRead(tokens: Token[], markUnread: MarkUnread): Token[] {
  return mapUnknownPhrases(tokens, (phrase) => {
    const left = phrase.some(isStrange)
      ? phrase.map((it) => (standsAnyway(it) ? it : unclear(it)))
      : phrase;
    markUnread(left.filter(({ kind }) => kind === "unknown"));
    return left;
  });
}

function clausesOf(words: Token[], markUnread: MarkUnread): Clause[] {
  const tokens = withoutHalfRead(withoutUnclearExceptions(words), markUnread);
  const clauses = readClauses(claimsOf(withSingleBreaks(withoutDescriptions(tokens))), markUnread);
  if (clauses.length > 1) shareHeadings(clauses, markUnread);
  return clauses;
}

function clausesUnder(terms: Duty, tokens: Token[], markUnread: MarkUnread): Clause[] {
  const aspect = terms.noParking ? "ban" : terms.maxMinutes ? "limit" : "price";
  const above: Token = { kind: "duty", aspect, terms, from: 0, to: 0 };
  const clauses = clausesOf([above, LINE_BREAK, ...tokens], markUnread);
  const [shown, written] = [clauses[0]!, clauses.slice(1)];
  // Under a ban, "kun personbiler" may name those that may not park.
  const [first] = tokens;
  const admits = first?.kind === "duty" && first.terms.note && sparesVehicles(first.terms);
  if (admits && terms.noParking && !terms.reservedFor && !sparesVehicles(terms))
    markUnread([first]);
  if (shown.times.length + shown.exceptions.length > 0) return clauses;
  // "Parkering forbudt for lastbiler" repeats a ban, and says whom it is for.
  const wording = (duty: Duty) => JSON.stringify({ ...ruleContent(duty), allowedSizes: null });
  const alike = written
    .flatMap(({ duties }) => duties)
    .filter((duty) => wording(duty.terms) === wording(terms));
  if (alike.some(({ mayBeAnother }) => !mayBeAnother)) return written;
  markUnread(alike);
  return clauses;
}

/** The times before the first phrase that has both days and hours of its own. */
function beforeNamedDays(times: Token[]): Token[] {
  const end = times.findIndex(
    (token, at) =>
      isBreak(token) && times[at + 1]?.kind === "days" && times[at + 2]?.kind === "hours",
  );
  return end === -1 ? times : times.slice(0, end);
}

/** Gives hours the days that their lack of any stands for, so that they can be explained. */
function withWeekdays(words: Token[], clauses: Clause[]): Token[] {
  const bare = clauses
    .filter(({ times }) => !times.some((token) => token.kind === "days_off" || isFewDays(token)))
    .map(({ times }) => beforeNamedDays(times))
    .filter((times) => times.every(({ kind }) => kind !== "days"));
  const starts = new Set(bare.flat().flatMap((it) => (isBreak(it) ? [] : it.from)));
  return words.map((word) =>
    word.kind === "hours" && !word.roundTheClock && !word.openEnded && starts.has(word.from)
      ? { ...word, days: word.days ?? MONDAY_TO_FRIDAY }
      : word,
  );
}

/** Reads tidy text, and tells what each word came to. */
export function readText(text: string, { duty, isPrivate, answers }: SignOptions = {}) {
  const doubts = doubtsAbout(text, answers);
  const { markUnread } = doubts;
  // Each step may meet words that it cannot place, and so leave more of the text in doubt.
  const settled = (tokens: Token[]) => withoutHalfRead(withSingleBreaks(tokens), markUnread);
  const through = (steps: ((tokens: Token[]) => Token[])[], first: Token[]) =>
    steps.reduce((before, step) => settled(step(before)), first);
  const tooLong: Token[] = [{ kind: "unknown", timeLike: true, from: 0, to: text.length }];
  const found = text.length > MAX_SIGN_LENGTH ? tooLong : tokenise(text);
  const words = settled(withoutBrackets(settled(found), doubts));
  const scoped = through([withTimedConditions, withoutUnclearConcessions], words);
  const tokens = through([joinPriceSteps, applyDiscounts], scoped);
  const clauses = duty ? clausesUnder(duty, tokens, markUnread) : clausesOf(tokens, markUnread);
  const stated = rulesOf(clauses, isPrivate ? [PRIVATE_LAND, ...words] : words, doubts);

  const saysFree = tokens.some((token) => isDuty(token, "price") && !isCharge(token));
  const onlyFree = saysFree && stated.length === 0 && !found.some(doubts.isUnread);
  const rules = withRiders(
    onlyFree ? [ruleContent({ pricePerHourDkk: 0 })] : stated,
    scoped,
    doubts,
  );
  const unread = doubts
    .unreadRuns(found)
    .map((run) => ({ from: run[0]!.from, to: run.at(-1)!.to }));
  return { rules, unread, words: withWeekdays(words, clauses), questions: doubts.questions() };
}

/** Unread words as they are shown. */
export const excerpt = (words: string) =>
  words.length > MAX_SIGN_LENGTH ? `${words.slice(0, 40)}…` : words.trim();

/** Compiles the commonest wordings ahead of their first use. */
export const prepareSignReader = () =>
  void readText("Parkering forbudt 7-9\nMax 2 timer 9-18\n20 kr/time");

/** Reads the text of a parking sign, in Danish or plain English. */
export function readSign(text: string, options?: SignOptions): SignReading {
  const tidy = tidyText(text);
  const { rules, unread } = readText(tidy, options);
  return { rules, unread: unread.map(({ from, to }) => excerpt(tidy.slice(from, to))) };
}
