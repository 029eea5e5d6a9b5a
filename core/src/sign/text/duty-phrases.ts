import { cutBefore, phrasesOf } from "./pairing.ts";
import { isAboutTime, isOnlyDays, type MarkUnread, type Token } from "./token.ts";

/** Straight after one duty's hours, "øvrig tid" can only belong to the next duty. */
const opensNextDuty = (token: Token, previous?: Token) =>
  token.kind === "other_times" && isAboutTime(previous);

/** Joins a line that can only be a heading to the line under it. */
function joinHeadings(lines: Token[][]): Token[][] {
  const phrases: Token[][] = [];
  for (const line of lines) {
    const [before, last] = [phrases.at(-2), phrases.at(-1)];
    const isHeading =
      last &&
      (before ? last.length === 1 && opensNextDuty(last[0]!, before.at(-1)) : isOnlyDays(last));
    if (isHeading) last.push(...line);
    else phrases.push(line);
  }
  return phrases;
}

/** "man-fre 2 timer 8-18" says the same as "2 timer man-fre 8-18". */
function dutyBeforeDays(phrase: Token[]): Token[] {
  const at = phrase.findIndex(({ kind }) => kind !== "days");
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

/** In "betaling 8-18 20 kr/time 18-23 10 kr/time", the last hours may be either price's. */
function strayDuty(phrase: Token[]): Token[] {
  const [before, last] = phrase.filter((token) => token.kind === "duty").slice(-2);
  const encloses =
    phrase[0]!.kind === "duty" && last === phrase.at(-1) && isAboutTime(phrase.at(-2));
  return last && encloses && last.aspect === before!.aspect && last.aspect !== "ban" ? [last] : [];
}

/** Cuts duties and times into the phrases within which they belong together. */
export function dutyPhrases(tokens: Token[], markUnread: MarkUnread): Token[][] {
  const lines = phrasesOf(tokens).flatMap((phrase) => cutBefore(phrase, opensNextDuty));
  const phrases = joinHeadings(lines).map(dutyBeforeDays);
  markUnread([...phrases.flatMap(strayDays), ...phrases.flatMap(strayDuty)]);
  return phrases;
}
