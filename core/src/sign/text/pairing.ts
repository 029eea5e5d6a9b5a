import { isBreak, isLineBreak, type Token } from "./token.ts";

/** A duty and its times, or some days and their hours. Either side may be empty. */
export interface Pair {
  head: Token[];
  body: Token[];
  bodyFirst: boolean;
}

/** Cuts a list before each item at which `cuts` is true. */
export function cutBefore<Item>(
  items: readonly Item[],
  cuts: (item: Item, previous: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || cuts(item, items[index - 1]!)) runs.push([]);
    runs.at(-1)!.push(item);
  });
  return runs;
}

/** The lines of a text, and the parts of a line between commas. */
export function phrasesOf(tokens: readonly Token[]): Token[][] {
  return cutBefore(tokens, ({ kind }) => kind === "break")
    .map((phrase) => phrase.filter(({ kind }) => kind !== "break"))
    .filter((phrase) => phrase.length > 0);
}

/** The same phrases with one break between each two, so that they can be put together again. */
export function phrasesAndBreaks(tokens: readonly Token[]): Token[][] {
  return cutBefore(tokens, (token, previous) => isBreak(token) !== isBreak(previous))
    .map((run) => (isBreak(run[0]) ? [run.find(isLineBreak) ?? run[0]!] : run))
    .filter((run, at) => at > 0 || !isBreak(run[0]));
}

export const BREAK: Token = { kind: "break", lineBreak: false, from: 0, to: 0 };

/**
 * A head takes what follows it, also on later lines ("2 timer 8-18"), unless its phrase is
 * plainly written the other way round ("8-18 2 timer").
 */
export function pairUp(phrases: Token[][], isHead: (token: Token) => boolean): Pair[] {
  const pairs: Pair[] = [];
  for (const phrase of phrases) {
    const runs = cutBefore(phrase, (token, previous) => isHead(token) !== isHead(previous));
    if (!isHead(phrase[0]!) && isHead(phrase.at(-1)!)) {
      for (let i = 0; i < runs.length; i += 2) {
        pairs.push({ body: runs[i]!, head: runs[i + 1]!, bodyFirst: true });
      }
      continue;
    }
    for (const run of runs) {
      const last = pairs.at(-1);
      if (isHead(run[0]!)) pairs.push({ head: run, body: [], bodyFirst: false });
      else if (last && !last.bodyFirst) last.body.push(BREAK, ...run);
      else pairs.push({ head: [], body: run, bodyFirst: false });
    }
  }
  return beginsWithBodyAndEndsWithHead(pairs) ? turnedRound(pairs) : pairs;
}

function beginsWithBodyAndEndsWithHead(pairs: Pair[]): boolean {
  return (
    pairs[0]?.head.length === 0 &&
    pairs.at(-1)!.body.length === 0 &&
    !pairs.some((pair) => pair.bodyFirst)
  );
}

/** Each head takes the lines above it. */
function turnedRound(pairs: Pair[]): Pair[] {
  return pairs
    .slice(1)
    .map(({ head }, index) => ({ head, body: pairs[index]!.body, bodyFirst: true }));
}
