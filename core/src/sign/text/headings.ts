import { MONDAY_TO_FRIDAY } from "../../model/catalogue.ts";
import type { MarkUnread } from "./doubts.ts";
import { isAboutTime, isCharge, isOnlyDays, namesDays, type Token } from "./token.ts";

/** Straight after one duty's hours, "øvrig tid" can only belong to the next duty. */
export const opensNextDuty = (token: Token, previous?: Token) =>
  token.kind === "other_times" && isAboutTime(previous);

const hasDuty = (phrase: Token[]) => phrase.some(({ kind }) => kind === "duty");

/** A row of a table has its times first: "Hverdage 8-18: 20 kr/time". */
const isRow = (phrase: Token[]) => isAboutTime(phrase[0]) && hasDuty(phrase);

function isHeading(above: Token[] | undefined, line: Token[], below: Token[]): boolean {
  if (!above) return isOnlyDays(line);
  if (isRow(above) && hasDuty(below) && isOnlyDays(line)) return true;
  if (isRow(above) && above.at(-1)!.kind === "duty" && line.every(isAboutTime)) return true;
  return line.length === 1 && opensNextDuty(line[0]!, above.at(-1));
}

/** Joins a line that can only be a heading to the line under it. */
export function joinHeadings(lines: Token[][]): Token[][] {
  const phrases: Token[][] = [];
  for (const line of lines) {
    const last = phrases.at(-1);
    if (last && isHeading(phrases.at(-2), last, line)) last.push(...line);
    else phrases.push(line);
  }
  return phrases;
}

const takesInWeekdays = (heading: Token[]) =>
  heading.every(({ kind }) => kind === "days") &&
  MONDAY_TO_FRIDAY.every((day) =>
    heading.some((token) => token.kind === "days" && token.days.includes(day)),
  );

/** Days that head one duty also head the duties under it, until others are named. */
export function carryHeadings(phrases: Token[][], markUnread: MarkUnread): Token[][] {
  let headed: Token[] = [];
  return phrases.map((phrase) => {
    if (phrase.some(namesDays)) {
      headed = hasDuty(phrase) || isOnlyDays(phrase) ? phrase : [];
      return phrase;
    }
    const hours = phrase.filter((token) => token.kind === "hours");
    const isBare =
      hasDuty(phrase) && hours.length > 0 && !hours.some((it) => it.days || it.roundTheClock);
    const continues = namesDays(headed[0]) || [headed, phrase].every((each) => each.some(isCharge));
    if (!isBare || !continues) return phrase;
    const heading = headed.filter(namesDays);
    // Bare hours are also how a plate says Monday to Friday.
    if (!takesInWeekdays(heading) && !(isRow(phrase) && isRow(headed))) {
      markUnread(hours);
      return phrase;
    }
    return phrase.flatMap((token) => (token === hours[0] ? [...heading, token] : token));
  });
}
