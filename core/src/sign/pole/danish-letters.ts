import { loosely } from "../text/words/wording.ts";

/** Short words count only when they stand alone, and stems wherever they stand in a word. */
const WORDS = ["lør", "søn", "på"];
const STEMS = "lørdag søndag påkrævet kræver øvrig gælder højst døgn første begræns køretøj område";

const SPELLINGS = [...WORDS, ...STEMS.split(" ")].map((danish) => {
  const typed = loosely(danish);
  const source = WORDS.includes(danish) ? `\\b${typed}(?![a-zæøå])` : typed;
  return { danish, pattern: new RegExp(source, "gi") };
});

function casedLike(typed: string, word: string): string {
  if (typed === typed.toLowerCase()) return word;
  return typed === typed.toUpperCase()
    ? word.toUpperCase()
    : word[0]!.toUpperCase() + word.slice(1);
}

/** Gives sign words their æ, ø and å back: "lordag" and "loerdag" are "lørdag". */
export function withDanishLetters(text: string): string {
  return SPELLINGS.reduce(
    (mended, { danish, pattern }) => mended.replace(pattern, (typed) => casedLike(typed, danish)),
    text,
  );
}
