import { phrasesOf } from "./pairing.ts";
import { isAboutTime, isBreak, isCharge, isOnlyDays, type Token } from "./token.ts";

const isVague = (token: Token) => token.kind === "duty" && token.vague;

const saysTheSame = (a: Token, b?: Token) =>
  a.kind === "duty" &&
  b?.kind === "duty" &&
  a.aspect === b.aspect &&
  a.topic === b.topic &&
  JSON.stringify(a.terms) === JSON.stringify(b.terms);

/** Drops "Betalingsparkering" above a price list, and "Betal i automaten" under it. */
export function withoutNotices(tokens: Token[]): Token[] {
  const phrases = phrasesOf(tokens);
  const firstCharge = phrases.findIndex((phrase) => phrase.some(isCharge));
  const lastTimed = phrases.findLastIndex((phrase) => phrase.some(isAboutTime));
  const isNotice = (phrase: Token[], at: number) => {
    const [next = [], afterNext = []] = phrases.slice(at + 1, at + 3);
    const row = isOnlyDays(next) && afterNext[0]?.kind === "hours" ? afterNext : next;
    const heads = row.some((token) => isCharge(token) && !isVague(token));
    const awaited = phrases[at - 1]?.at(-1)?.kind === "other_times";
    return phrase.every(isVague) && !awaited && (heads || (at > firstCharge && at > lastTimed));
  };
  const notices = phrases.filter(isNotice).flat();
  return tokens.filter((token) => !notices.includes(token));
}

/**
 * Drops a duty that the next one repeats: "Parkering forbudt / No parking / 7-9". With no times of
 * its own, it would otherwise hold always. A phrase that says more than the duty is no repeat.
 */
export function withoutRepeats(tokens: Token[]): Token[] {
  const words = tokens.filter((token) => !isBreak(token));
  const saysMore = (word: Token) => {
    const at = tokens.indexOf(word);
    return isBreak(tokens[at - 1]) && at + 1 < tokens.length && !isBreak(tokens[at + 1]);
  };
  const repeated = words.filter(
    (word, at) =>
      saysTheSame(word, words[at + 1]) &&
      !isAboutTime(words[at - 1]) &&
      (isVague(word) || !saysMore(words[at + 1]!)),
  );
  return tokens.filter((token) => !repeated.includes(token));
}
