import { MONDAY_TO_FRIDAY, type RuleContent } from "../../model/catalogue.ts";
import { ruleContent } from "../../model/rules.ts";
import type { Duty } from "../duties.ts";
import { withoutBrackets } from "./brackets.ts";
import { rulesOf } from "./clause-rules.ts";
import { readClauses, type Clause } from "./clauses.ts";
import { applyDiscounts } from "./discounts.ts";
import { doubtsAbout, type MarkUnread, type SignAnswers } from "./doubts.ts";
import { withoutHalfRead } from "./half-read.ts";
import { joinPriceSteps } from "./price-steps.ts";
import { withoutNotices, withoutRepeats } from "./repeats.ts";
import { isRider, withRiders, withoutLocalRiders } from "./riders.ts";
import { withoutUnclearScope } from "./scope.ts";
import { isFewDays } from "./seasons.ts";
import { isBreak, isCharge, isDuty, sparesVehicles, type Token } from "./token.ts";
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
  answers?: SignAnswers;
}

function clausesUnder(terms: Duty, tokens: Token[], markUnread: MarkUnread): Clause[] {
  const aspect = terms.noParking ? "ban" : terms.maxMinutes ? "limit" : "price";
  const above: Token[] = [
    { kind: "duty", aspect, terms, from: 0, to: 0 },
    { kind: "break", lineBreak: false, from: 0, to: 0 },
  ];
  const [shown, ...written] = readClauses([...above, ...tokens], markUnread) as [
    Clause,
    ...Clause[],
  ];
  // Under a ban, "personbiler" names those that may not park.
  const [first] = tokens;
  const admits = first?.kind === "duty" && first.terms.note && sparesVehicles(first.terms);
  if (admits && terms.noParking && !terms.reservedFor && !sparesVehicles(terms))
    markUnread([first]);
  // "Parkering forbudt for lastbiler" repeats a ban, and says whom it is for.
  const wording = (duty: Duty) => JSON.stringify({ ...ruleContent(duty), allowedSizes: null });
  const repeated = written.some(({ duties }) =>
    duties.some((duty) => wording(duty.terms) === wording(terms)),
  );
  return repeated && shown.times.length === 0 && shown.exceptions.length === 0
    ? written
    : [shown, ...written];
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
export function readText(text: string, { duty, answers }: SignOptions = {}) {
  const doubts = doubtsAbout(text, answers);
  const { markUnread } = doubts;
  // Each step may meet words that it cannot place, and so leave more of the text in doubt.
  const settled = (tokens: Token[]) => {
    const left = withoutHalfRead(tokens);
    markUnread(left.filter(({ kind }) => kind === "unknown"));
    return left;
  };
  const through = (steps: ((tokens: Token[]) => Token[])[], first: Token[]) =>
    steps.reduce((before, step) => settled(step(before)), first);
  const tooLong: Token[] = [{ kind: "unknown", timeLike: true, from: 0, to: text.length }];
  const found = text.length > MAX_SIGN_LENGTH ? tooLong : tokenise(text);
  const words = settled(withoutBrackets(settled(found), doubts));
  const scoped = through([withoutLocalRiders, withoutUnclearScope, withoutRepeats], words);
  const rest = scoped.filter((token) => !isRider(token));
  const tokens = through([joinPriceSteps, withoutNotices, applyDiscounts], settled(rest));
  const clauses = duty ? clausesUnder(duty, tokens, markUnread) : readClauses(tokens, markUnread);
  const stated = rulesOf(clauses, words, doubts);

  const saysFree = tokens.some((token) => isDuty(token, "price") && !isCharge(token));
  const onlyFree = saysFree && stated.length === 0 && !found.some(doubts.isUnread);
  const rules = withRiders(
    onlyFree ? [ruleContent({ pricePerHourDkk: 0 })] : stated,
    scoped.filter(isRider),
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

/** Compiles the wordings ahead of their first use. A strange word is tried against them all. */
export const prepareSignReader = () => void readText("x x x");

/** Reads the text of a parking sign, in Danish or plain English. */
export function readSign(text: string, options?: SignOptions): SignReading {
  const tidy = tidyText(text);
  const { rules, unread } = readText(tidy, options);
  return { rules, unread: unread.map(({ from, to }) => excerpt(tidy.slice(from, to))) };
}
