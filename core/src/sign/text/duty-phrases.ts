import type { MarkUnread } from "./doubts.ts";
import { carryHeadings, joinHeadings, opensNextDuty } from "./headings.ts";
import { cutBefore, phrasesOf } from "./pairing.ts";
import { isAboutTime, isOnlyDays, namesDays, type Token } from "./token.ts";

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
  markUnread([...strays.flat(), ...closingDays(phrases)]);
  return phrases.filter((phrase) => !strays.includes(phrase));
}
