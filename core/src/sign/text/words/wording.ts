import type { Duty } from "../../duties.ts";
import { reread, type Aspect, type Token, type WordMeaning } from "../token.ts";
import { openingAt, openingTest } from "./openings.ts";

/** What keyboards and text recognition make of the Danish letters. */
const STAND_INS: Record<string, string> = {
  æ: "(?:ae|[æäae])",
  ø: "(?:oe|[øöo0])",
  å: "(?:aa|[åaäáà])",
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

/** Something that is tried at a given place in a text, and the pattern that its matches begin with. */
type Seeker<Found> = ((text: string, from: number) => Found | null) & { source: string };
export type Matcher = Seeker<RegExpExecArray>;

/** Takes a sticky pattern. */
function matcherOf(pattern: () => RegExp, source: string): Matcher {
  const matchAt = (text: string, from: number) => {
    const sticky = pattern();
    sticky.lastIndex = from;
    return sticky.exec(text);
  };
  return Object.assign(matchAt, { source });
}

/** Matches `loosely`, at a given place in a text. */
export const matcher = (source: string) => matcherOf(lazyPattern(source, "y"), source);

/** Narrows a list to those that may match at a place in a text, in their order. */
export function shortlist<Item extends { source: string }>(items: Item[]) {
  const byOpening = new Map<string, Item[]>();
  let tests: ReturnType<typeof openingTest>[] | undefined;
  return (text: string, from: number): Item[] => {
    const opening = openingAt(text, from);
    tests ??= items.map(({ source }) => openingTest(loosely(`(?:${source})`)));
    if (!byOpening.has(opening))
      byOpening.set(
        opening,
        items.filter((_, at) => tests![at]!(opening)),
      );
    return byOpening.get(opening)!;
  };
}

export const WORD_END = "(?![a-zæøåé])";

/** The token that begins at a place in a lower-case text, if it is said this way. */
export type Wording = Seeker<Token>;

/** Null leaves the words to a later wording. */
type Reader = WordMeaning | ((match: RegExpExecArray) => WordMeaning | null);

function wordingOf(matchAt: Matcher, read: Reader): Wording {
  const tokenAt = (text: string, from: number) => {
    const match = matchAt(text, from);
    const meaning = match && (typeof read === "function" ? read(match) : read);
    return meaning && reread({ from, to: from + match[0].length }, meaning);
  };
  return Object.assign(tokenAt, { source: matchAt.source });
}

/** One way to say something. It must end where a word ends. */
export const wording = (source: string, read: Reader) =>
  wordingOf(matcher(`(?:${source})${WORD_END}`), read);

/** Punctuation and the like, by a sticky pattern that is taken as it is. */
export const mark = (pattern: RegExp, read: Reader) =>
  wordingOf(
    matcherOf(() => pattern, pattern.source),
    read,
  );

export const duty = (aspect: Aspect, terms: Duty) => ({ kind: "duty", aspect, terms }) as const;

export const AND = String.raw`-?\s(?:og|eller|samt|and|or)\s|-? ?[/&] ?`;
export const EXCEPT =
  "(?:dog )?(?:undtage[nt]|(?:(?:tids)?begrænsningen |forbuddet )?gælder (?:dog )?(?:ikke|ej)|ikke gældende|undt\\.|med undtagelse af|bortset fra|(?:ekskl|excl)(?:\\.|usive?)|except|excluding|does not apply)";
/** Straight after a limit, "ikke søndag" may mean no parking then. */
export const NOT_ON = String.raw`(?:${EXCEPT}|(?<!(?:timer?|min(?:utter)?|parkering)[ ,.\n-]{1,3}(?:men |dog )?)(?:dog )?ikke)`;
export const AT_PHRASE_END = String.raw`(?= ?(?:[,.;!?)\n]|$)|[ ][-/][ ])`;
/** Of a firm or a place. It is one word that ends its phrase, and none that might set terms. */
export const NAME =
  "(?![a-zæøå-]{0,20}(?:parkering|betal|afgift|licens|zone|privat|lukke|beboer|personale|kun|gæst|only|reserv|forbe|medlem|lejer|ansat))" +
  `[a-zæøå-]{2,30}(?:[ ](?:kommune|parking|parkering|(?:stor)?cent(?:er|re?t|eret)|a/s|aps))?${AT_PHRASE_END}`;
export const BESIDE =
  "(?:foran|ud for|over for|langs(?: med)?|bag|omkring|ved|på|i|in front of|on|in)";
export const PARK = "(?:holde|parkere)s?";
export const ONLY =
  "(?:er |må |is )?(?:kun|udelukkende|alene)(?: tilladt(?: at parkere)?| ske| finde sted| parkering| parkeres?| benyttes| anvendes)?";

const DEMANDS = `${ONLY} (?:med|mod)|only with|only (?:allowed|permitted) with|husk(?: at)?|kræver|(?:der )?kræves|forudsætter|requires|krav om|remember(?: to)?|please`;
const IS_DEMANDED =
  "(?:er )?(?:påkrævet|påbudt|obligatorisk|nødvendig)|kræves|(?:is )?(?:required|mandatory|compulsory)|" +
  "skal (?:altid )?(?:anvendes|benyttes|bruges|(?:ind)?stilles|sættes|placeres|ligge|være)|" +
  "must be (?:used|set|(?:clearly )?(?:displayed|visible))";
export const IN_VIEW =
  "(?: placeret| anbragt)?(?: (?:tydeligt |let )?synligt?)?(?: (?:i|bag) (?:(?:bilens )?forruden?|bilen))?";

export const LEADS_TO =
  "(?:kan |vil )?(?:medfører?|udløser?|koster|giver?|pålægges|udstedes|opkræves)(?: der)?(?: en)?";

/** "Parkering uden billet medfører kontrolafgift" demands a ticket. */
export const lacking = (thing: string) =>
  `(?:ved )?(?:(?:parkering|køretøjer|biler) uden|manglende) (?:${thing})` +
  `(?: (?:er )?(?:forbudt|ikke tilladt)|(?=:? (?:${LEADS_TO} )?(?:kontrol|bøde)))`;

/** A thing with or without the words that demand it: "husk P-skive", "billet påkrævet". */
export const mentioned = (thing: string) =>
  `(?:(?:${DEMANDS}) )?(?:${thing})(?: (?:${IS_DEMANDED}))?${IN_VIEW}`;

/** A thing with the words that demand it. */
export const demanded = (thing: string) =>
  `(?:(?:${DEMANDS}) (?:${thing})|(?:${thing}) (?:${IS_DEMANDED}))${IN_VIEW}`;
