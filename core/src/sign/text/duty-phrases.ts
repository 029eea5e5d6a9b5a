import type { MarkUnread } from "./doubts.ts";
import { carryHeadings, joinHeadings, opensNextDuty } from "./headings.ts";
import { cutBefore, phrasesOf } from "./pairing.ts";
import {
  isAboutTime,
  isLineBreak,
  isOnlyDays,
  meansAlways,
  namesDays,
  type Token,
} from "./token.ts";

/** "man-fre 2 timer 8-18" says the same as "2 timer man-fre 8-18". */
function dutyBeforeDays(phrase: Token[]): Token[] {
  const at = phrase.findIndex((token) => !namesDays(token));
  if (phrase[at]?.kind !== "duty" || phrase[at + 1]?.kind !== "hours") return phrase;
  return [phrase[at], ...phrase.slice(0, at), ...phrase.slice(at + 1)];
}

/** Days between one duty's hours and the next duty may belong to either. */
function strayDays(phrase: Token[], index: number, phrases: Token[][]): Token[] {
  if (isOnlyDays(phrase)) {
    const between =
      isAboutTime(phrases[index - 1]?.at(-1)) && phrases[index + 1]?.[0]?.kind === "duty";
    return between ? phrase : [];
  }
  if (phrase[0]!.kind !== "duty") return [];
  return cutBefore(phrase, (token, previous) => token.kind !== previous.kind)
    .filter(
      (run, at, runs) =>
        isOnlyDays(run) && isAboutTime(runs[at - 1]?.[0]) && runs[at + 1]?.[0]?.kind === "duty",
    )
    .flat();
}

/** Under several duties, a last line of days may be for all of them or for the last alone. */
function closingDays(phrases: Token[][]): Token[] {
  const last = phrases.at(-1) ?? [];
  const above = phrases.slice(0, -1).flat();
  if (!last.every(({ kind }) => kind === "days") || above.some(namesDays)) return [];
  const earlier = above.slice(0, above.findLastIndex(({ kind }) => kind === "duty") + 1);
  return earlier[0]?.kind === "duty" && earlier.some(({ kind }) => kind === "hours") ? last : [];
}

/** In "betaling 8-18 20 kr/time 18-23 10 kr/time", the last hours may be either price's. */
function strayDuty(phrase: Token[]): Token[] {
  const [before, last] = phrase.filter((token) => token.kind === "duty").slice(-2);
  const encloses =
    phrase[0]!.kind === "duty" && last === phrase.at(-1) && isAboutTime(phrase.at(-2));
  return last && encloses && last.aspect === before!.aspect && last.aspect !== "ban" ? [last] : [];
}

/** In "20 kr/time / weekend / 10 kr/time", the days may head the last duty. */
function isStrayHeading(phrase: Token[], index: number, phrases: Token[][]): boolean {
  const isTimes = (other?: Token[]) => other?.every(isAboutTime) ?? false;
  const above = phrases.slice(0, index).findLast((other) => !isTimes(other)) ?? [];
  const [first, last, ...more] = [...above, ...(phrases[index + 1] ?? [])];
  if (first?.kind !== "duty" || last?.kind !== "duty" || more.length > 0) return false;
  const rivals = first.aspect === last.aspect && first.aspect !== "ban";
  const loneDays =
    phrases[index - 1] === above &&
    phrase.every(({ kind }) => kind === "days") &&
    !meansAlways(phrase);
  return (
    (rivals || loneDays) &&
    !(rivals && first.vague) &&
    isTimes(phrase) &&
    !isTimes(phrases[index + 2])
  );
}

/** Under another duty, all the hours of "7-9, 15-18 P-forbud" may be their own line's. */
function strayOpening(line: Token[]): Token[] {
  const phrases = phrasesOf(line);
  const at = phrases.findIndex((phrase) => !phrase.every(isAboutTime));
  if (at < 1) return [];
  const [opening, own] = [phrases.slice(0, at), phrases[at]!];
  const kindsOf = (phrase: Token[]) => phrase.map(({ kind }) => kind).join();
  const listed = kindsOf(own).startsWith(kindsOf(opening.at(-1)!));
  return listed || !phrases.slice(at).flat().some(isAboutTime) ? opening.flat() : [];
}

/** Alone between two duties that have no times, "øvrig tid" may be either's. */
function isStrayOtherTimes(phrase: Token[], index: number, phrases: Token[][]): boolean {
  const untimed = (other?: Token[]) => other?.every(({ kind }) => kind === "duty") ?? false;
  const between = untimed(phrases[index - 1]) && untimed(phrases[index + 1]);
  return between && phrase.every(({ kind }) => kind === "other_times");
}

/** Cuts duties and times into the phrases within which they belong together. */
export function dutyPhrases(tokens: Token[], markUnread: MarkUnread): Token[][] {
  const lines = phrasesOf(tokens).flatMap((phrase) => cutBefore(phrase, opensNextDuty));
  const phrases = carryHeadings(joinHeadings(lines), markUnread).map(dutyBeforeDays);
  const strays = phrases.filter(isStrayOtherTimes);
  markUnread([...phrases.flatMap(strayDays), ...phrases.flatMap(strayDuty)]);
  markUnread([...strays.flat(), ...closingDays(phrases), ...phrases.filter(isStrayHeading).flat()]);
  const firstDuty = tokens.findIndex(({ kind }) => kind === "duty");
  markUnread(cutBefore(tokens.slice(firstDuty), isLineBreak).flatMap(strayOpening));
  return phrases.filter((phrase) => !strays.includes(phrase));
}
