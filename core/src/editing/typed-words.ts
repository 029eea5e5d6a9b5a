// How staff type, which the console and the server must read alike.

const AROUND_A_PRICE = /(kroner|kr|dkk)\.?|[.,]-|(\/|pr\.?|per|i)\s*(timen?|hour|t|h)\.?$/gi;

/** The figure in "kr. 26,-" or "26 kr/time". */
export const withoutPriceUnits = (typed: string) =>
  typed.trim().replace(AROUND_A_PRICE, " ").trim();

const SPELT_OUT: Record<string, string> = { æ: "ae", ø: "oe", å: "aa" };

/** Without a Danish keyboard, each of these is often typed as its first letter. */
export const SPELT_OUT_LETTERS = Object.values(SPELT_OUT);

/** In lower case and without accents. */
export function foldedText(text: string, danishLetters = SPELT_OUT): string {
  return text
    .normalize("NFC")
    .toLowerCase()
    .replace(/[æøå]/g, (letter) => danishLetters[letter]!)
    .normalize("NFD")
    .replace(/\p{Mark}/gu, "");
}

/** "ÅRHUS" finds Aarhus, and "alle" finds Allé. */
export const searchTextOf = (...texts: (string | null | undefined)[]) =>
  foldedText(texts.join(" "));

/** Whether the text holds every word. "rod" and "roed" both find Rød. */
export function matchesSearch(text: string, words: string): boolean {
  const full = searchTextOf(text);
  const short = SPELT_OUT_LETTERS.reduce((rest, pair) => rest.replaceAll(pair, pair[0]!), full);
  return searchTextOf(words)
    .split(/\s+/)
    .every((word) => full.includes(word) || short.includes(word));
}
