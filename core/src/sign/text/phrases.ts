import { has, isBreak, isLineBreak, isTerm, type Token } from "./token.ts";

export const BREAK: Token = { kind: "break", lineBreak: false, from: 0, to: 0 };
export const LINE_BREAK: Token = { kind: "break", lineBreak: true, from: 0, to: 0 };

/** Cuts a list before each item at which `cuts` is true. */
export function cutBefore<Item>(
  items: readonly Item[],
  cuts: (item: Item, previous: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let start = 0;
  for (let at = 1; at <= items.length; at++) {
    if (at === items.length || cuts(items[at]!, items[at - 1]!))
      runs.push(items.slice(start, (start = at)));
  }
  return runs;
}

/** The lines of a text, and the parts of a line between commas. */
export function phrasesOf(tokens: readonly Token[]): Token[][] {
  return cutBefore(tokens, (token, previous) => isBreak(token) !== isBreak(previous)).filter(
    ([first]) => !isBreak(first),
  );
}

const endsPhrase = ({ kind }: Token) => kind === "break" || kind === "open" || kind === "close";

/** Rewrites each phrase that has an unknown word. */
export function mapUnknownPhrases(tokens: Token[], rewrite: (phrase: Token[]) => Token[]): Token[] {
  if (!has(tokens, "unknown")) return tokens;
  const rewritten: Token[] = [];
  for (const phrase of cutBefore(tokens, (it, previous) => endsPhrase(it) || endsPhrase(previous)))
    rewritten.push(...(has(phrase, "unknown") ? rewrite(phrase) : phrase));
  return rewritten;
}

/** Leaves the strongest of the breaks between two phrases, and none before the first. */
export function withSingleBreaks(tokens: readonly Token[]): Token[] {
  const kept: Token[] = [];
  for (const token of tokens) {
    if (!isBreak(token) || !isBreak(kept.at(-1) ?? BREAK)) kept.push(token);
    else if (isLineBreak(token) && kept.length > 0) kept[kept.length - 1] = token;
  }
  return kept;
}

function reach(tokens: Token[], at: number, stops: (token: Token) => boolean) {
  let [start, end] = [at, at + 1];
  while (start > 0 && !stops(tokens[start - 1]!)) start--;
  while (end < tokens.length && !stops(tokens[end]!)) end++;
  return [start, end] as const;
}

export const phraseAt = (tokens: Token[], at: number) =>
  tokens.slice(...reach(tokens, at, isBreak));

/** The terms above and below a word, and the words on the way to each. */
export function surroundingsOf(tokens: Token[], at: number) {
  const [start, end] = reach(tokens, at, isTerm);
  const rest = tokens.slice(at + 1, end);
  // Words that share a phrase with the next term are that term's.
  const own = end < tokens.length ? rest.findLastIndex(isBreak) : -1;
  return {
    above: tokens[start - 1],
    before: tokens.slice(start, at),
    after: own === -1 ? rest : rest.slice(0, own),
    below: tokens[end],
  };
}
