import type { Duty } from "../../duties.ts";
import type { Aspect, Token, WordMeaning } from "../token.ts";

/** What keyboards and text recognition make of the Danish letters. */
const STAND_INS: Record<string, string> = {
  æ: "(?:æ|ae|[äae])",
  ø: "(?:ø|oe|[öo0])",
  å: "(?:å|aa|[aäáà])",
  " ": String.raw`\s?`,
};

/**
 * Lets a pattern match without æ, ø and å. A space in it may be missing or be a line break, while
 * " ?" keeps to one line. Character classes are left as they are.
 */
export const loosely = (source: string) =>
  source.replace(/\[[^\]]*\]| \?|[ æøå]/g, (part) => STAND_INS[part] ?? part);

/** Compiled on first use, since most launches read no sign. */
function lazyPattern(source: string, flags = ""): () => RegExp {
  let pattern: RegExp | undefined;
  return () => (pattern ??= new RegExp(loosely(source), flags));
}

export function wholeMatch(source: string) {
  const pattern = lazyPattern(`^(?:${source})$`);
  return (text: string) => pattern().exec(text);
}

/** Words by what they stand for: a pattern for any of them, and the way back from a match. */
export function wordList<Value>(entries: readonly (readonly [source: string, value: Value])[]) {
  const matchers = entries.map(([source]) => wholeMatch(source));
  return {
    any: `(?:${entries.map(([source]) => source).join("|")})`,
    valueOf: (word: string) => entries[matchers.findIndex((matches) => matches(word))]?.[1],
  };
}

type Matcher = (text: string, from: number) => RegExpExecArray | null;

/** Takes a sticky pattern. */
function matcherOf(pattern: () => RegExp): Matcher {
  return (text, from) => {
    pattern().lastIndex = from;
    return pattern().exec(text);
  };
}

/** Matches `loosely`, at a given place in a text. */
export const matcher = (source: string) => matcherOf(lazyPattern(source, "y"));

export const WORD_END = "(?![a-zæøåé])";

/** The token that begins at a place in a lower-case text, if it is said this way. */
export type Wording = (text: string, from: number) => Token | null;

/** Null leaves the words to a later wording. */
type Reader = WordMeaning | ((match: RegExpExecArray) => WordMeaning | null);

function wordingOf(matchAt: Matcher, read: Reader): Wording {
  return (text, from) => {
    const match = matchAt(text, from);
    if (!match) return null;
    const meaning = typeof read === "function" ? read(match) : read;
    return meaning && { ...meaning, from, to: from + match[0].length };
  };
}

/** One way to say something. It must end where a word ends. */
export const wording = (source: string, read: Reader) =>
  wordingOf(matcher(`(?:${source})${WORD_END}`), read);

/** Punctuation and the like, by a sticky pattern that is taken as it is. */
export const mark = (pattern: RegExp, read: Reader) =>
  wordingOf(
    matcherOf(() => pattern),
    read,
  );

export const duty = (aspect: Aspect, terms: Duty) => ({ kind: "duty", aspect, terms }) as const;

export const AND = String.raw`-?\s(?:og|eller|samt|and|or)\s|-? ?[/&] ?`;
export const EXCEPT =
  "(?:dog )?(?:undtage[nt]|gælder (?:dog )?ikke|med undtagelse af|bortset fra|except|does not apply)";
export const AT_PHRASE_END = String.raw`(?= ?(?:[,.;!)\n]|$))`;
/** Of a firm or a place. It is one word that ends its phrase, and none that might set terms. */
export const NAME =
  "(?![a-zæøå-]{0,20}(?:parkering|betal|afgift|licens|zone|privat))" +
  `[a-zæøå-]{2,30}(?:[ ](?:kommune|parking|parkering|(?:stor)?cent(?:er|re?t|eret)|a/s|aps))?${AT_PHRASE_END}`;
export const BESIDE = "(?:foran|ud for|langs|ved|på|i)";
export const ONLY = "(?:er |må )?(?:kun|udelukkende)(?: tilladt| ske| parkering)?";

const DEMANDS = `${ONLY} (?:med|mod)|only with|husk(?: at)?|kræver|krav om|remember(?: to)?|please`;
const IS_DEMANDED =
  "(?:er )?(?:påkrævet|påbudt|obligatorisk|nødvendig)|kræves|(?:is )?required|" +
  "skal (?:altid )?(?:anvendes|benyttes|bruges|(?:ind)?stilles|sættes|placeres|ligge|være)|" +
  "must be (?:used|set|displayed)";
export const IN_VIEW =
  "(?: placeret| anbragt)?(?: (?:tydeligt |let )?synligt?)?(?: (?:i|bag) forruden)?";

/** A thing with or without the words that demand it: "husk P-skive", "billet påkrævet". */
export const mentioned = (thing: string) =>
  `(?:(?:${DEMANDS}) )?(?:${thing})(?: (?:${IS_DEMANDED}))?${IN_VIEW}`;

/** A thing with the words that demand it. */
export const demanded = (thing: string) =>
  `(?:(?:${DEMANDS}) (?:${thing})|(?:${thing}) (?:${IS_DEMANDED}))${IN_VIEW}`;
