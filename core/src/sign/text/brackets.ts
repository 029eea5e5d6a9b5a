import { RULE_DAYS, type RuleDay } from "../../model/catalogue.ts";
import type { Doubts } from "./doubts.ts";
import { BREAK, cutBefore } from "./phrases.ts";
import { has, isBreak, isOnlyDays, unclear, type Token } from "./token.ts";

const isBracket = ({ kind }: Token) => kind === "open" || kind === "close";
const isFigures = (token?: Token) =>
  token?.kind === "hours" && !token.roundTheClock && !token.openEnded;
const wordsOf = (tokens: Token[] = []) => tokens.filter((token) => !isBreak(token));

/** The days of hours in brackets. None if the words before them name the days, null if in doubt. */
function daysOfFigures(
  groups: Token[][],
  at: number,
  { ask }: Doubts,
): RuleDay[] | undefined | null {
  const [before, after] = [wordsOf(groups[at - 1]), wordsOf(groups[at + 1])];
  const named = groups[at - 1]?.at(-1);
  if (named?.kind === "days") {
    const afterWeekdayHours = isFigures(before.at(-2)) && named.days.join("") === "12345";
    return afterWeekdayHours ? [6] : undefined;
  }
  if (isFigures(before.at(-1)) || (after.length > 0 && after.every(isFigures))) return [6];
  const saturday = ask("saturday", groups[at]!);
  return saturday === undefined ? null : saturday ? [6] : [...RULE_DAYS];
}

/**
 * Brackets mean Saturday only around figures, beside figures that have none. Around anything else
 * they set off an aside, and around figures that stand alone they could be either.
 */
export function withoutBrackets(tokens: Token[], doubts: Doubts): Token[] {
  if (!tokens.some(isBracket)) return tokens;
  const groups = cutBefore(
    tokens,
    (token, previous) => token.kind === "open" || previous.kind === "close",
  );
  return groups.flatMap((group, at) => {
    const inside = wordsOf(group.slice(1, -1));
    const paired = group[0]!.kind === "open" && group.at(-1)!.kind === "close";
    if (!paired) {
      // The hours of "8-14)" have lost their first bracket.
      const closed = (index: number) =>
        isFigures(group[index]) && group[index + 1]?.kind === "close";
      return group.map((token, index) =>
        isBracket(token) || closed(index) ? unclear(token) : token,
      );
    }
    if (isOnlyDays(inside)) return inside;
    // "8-18 (8-14 i juli)" may still be Saturday's hours.
    const mixed = inside.some(isFigures) && !inside.every(isFigures) && !has(inside, "days");
    if (has(inside, "unknown") || (mixed && isFigures(wordsOf(groups[at - 1]).at(-1))))
      doubts.markUnread(group);
    if (!inside.every(isFigures)) return [BREAK, ...group.slice(1, -1), BREAK];
    const days = daysOfFigures(groups, at, doubts);
    return inside.map((hours) => (days === null ? unclear(hours) : ({ ...hours, days } as Token)));
  });
}
