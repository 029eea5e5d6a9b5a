import type { RuleContent } from "../../model/catalogue.ts";
import { ruleContent } from "../../model/rules.ts";
import { isWaiver, readClauses, type Clause } from "./clauses.ts";
import type { Duty } from "../duties.ts";
import { cutBefore } from "./pairing.ts";
import { rulesOf } from "./clause-rules.ts";
import type { MarkUnread, Token } from "./token.ts";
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
  const wording = (duty: Duty) => JSON.stringify(ruleContent(duty));
  const repeated = written.some(({ duties }) =>
    duties.some((duty) => wording(duty.terms) === wording(terms)),
  );
  return repeated && shown.times.length === 0 && shown.exceptions.length === 0
    ? written
    : [shown, ...written];
}

/** Reads the text of a Danish parking sign. */
export function readSign(text: string, { duty }: SignOptions = {}): SignReading {
  if (text.length > MAX_SIGN_LENGTH) return { rules: [], unread: [`${text.slice(0, 40)}…`] };
  const tidy = tidyText(text);
  const tokens = tokenise(tidy);
  const doubted = new Set<Token>(tokens.filter(({ kind }) => kind === "unknown"));
  const markUnread: MarkUnread = (words) => words.forEach((word) => doubted.add(word));

  const rules = rulesOf(
    duty ? clausesUnder(duty, tokens, markUnread) : readClauses(tokens, markUnread),
    markUnread,
  );
  const unread = cutBefore(
    tokens,
    (token, previous) => doubted.has(token) !== doubted.has(previous),
  )
    .filter((run) => doubted.has(run[0]!))
    .map((run) => tidy.slice(run[0]!.from, run.at(-1)!.to));

  const saysFree = tokens.some(
    (token) => token.kind === "duty" && token.aspect === "price" && isWaiver(token),
  );
  const onlyFree = saysFree && rules.length === 0 && unread.length === 0;
  return { rules: onlyFree ? [ruleContent({ pricePerHourDkk: 0 })] : rules, unread };
}
