import { MONDAY_TO_FRIDAY, RULE_DAYS, type RuleDay } from "../../model/catalogue.ts";
import { always, clockTimesOf, windowsOverlap, type When } from "../../when/index.ts";
import type { Doubts } from "./doubts.ts";
import { withSingleBreaks } from "./phrases.ts";
import { takesInWeekdays, type Token, type TokenOf } from "./token.ts";

type Hours = TokenOf<"hours">;

/** Hours, Saturday's bracketed hours, all Weekdays or more, the weekEnd or a part of it, or other Days. */
function letterOf(token: Token): string {
  if (token.kind === "hours") return token.days ? "S" : "H";
  if (token.kind !== "days") return token.kind === "break" ? "," : "?";
  return takesInWeekdays(token) ? "W" : token.days.every((day) => day > 5) ? "E" : "D";
}

const DAYS = "[DEW]+";
/** A list of hours stops before those that are followed by days of their own. */
const HOURS = `H+(?:,H+(?!H|${DAYS}(?:,|$)))*`;

/** Every way in which days and hours are known to go together. */
const ROWS = [
  // "man-fre 7-9, 15-18". In "hverdage, lørdag 8-14", the hours may be Saturday's alone.
  `${DAYS}(?:(?:,${DAYS})*,)?${HOURS}`,
  // "8-14 lørdag", "7-9, 15-18 alle dage". In "7-9, lørdag", Saturday may be meant in full.
  `(?:H(?=E)|H+(?=D)|H[H,]*(?=W)|${HOURS},(?=D))${DAYS}`,
  // "8-18 (8-14) 10-14"
  `^(?![H,]*,H+W(?!,?H))${HOURS}|S(?:,?S)*|(?<=S,?)${HOURS}(?=,?(?:S|$))`,
  // "lørdag og søndag"
  "^[DEW,]+$",
].map((row) => new RegExp(`(?:${row}),?`, "y"));

/** Each way to cut the times into rows. */
function layoutsOf(tokens: Token[], from = 0, shape = tokens.map(letterOf).join("")): Token[][][] {
  if (from === tokens.length) return [[]];
  const layouts: Token[][][] = [];
  for (const row of ROWS) {
    row.lastIndex = from;
    const to = row.test(shape) && row.lastIndex;
    if (to)
      layouts.push(...layoutsOf(tokens, to, shape).map((it) => [tokens.slice(from, to), ...it]));
  }
  return layouts;
}

/**
 * Text has no colour. Hours may be Sunday's red ones if they come last, and either follow
 * Saturday's or overlap those before them.
 */
function mayBeRed(hours: Hours[], afterSaturday: boolean): Hours[] {
  const figures = hours.filter(({ roundTheClock, days }) => !roundTheClock && !days);
  if (afterSaturday) return figures;
  const last = figures.pop();
  return last && figures.some((each) => windowsOverlap(each, last)) ? [last] : [];
}

/** In "15-18 14-18 fredag" the days may be for the last hours alone, and in "weekend og hverdage 18-06" the reverse. */
function mayBeTwoRows(row: Token[], hours: Hours[], apart: Hours[]): boolean {
  const shape = row.map(letterOf).join("");
  if (/EW|WE/.test(shape)) return hours.some(({ start, end }) => end < start);
  return apart.length > 0 && /^H.*[DEW]/.test(shape);
}

function statedTimes(tokens: Token[], unnamed: RuleDay[], doubts: Doubts): When[] {
  if (tokens.length === 0) return [always()];
  const [rows, another] = layoutsOf(tokens);
  if (!rows || another) {
    doubts.markUnread(tokens);
    return [];
  }
  return rows.flatMap((row, at) => {
    const named = row.flatMap((token) => (token.kind === "days" ? token.days : []));
    const hours = row.filter((token) => token.kind === "hours");
    if (hours.length === 0) return { ...always(), days: named };
    const apart = at === rows.length - 1 ? mayBeRed(hours, at > 0 && named.length === 0) : [];
    if (mayBeTwoRows(row, hours, apart)) {
      doubts.markUnread(row);
      return [];
    }
    const red = apart.length > 0 && doubts.ask("red", apart);
    return hours.flatMap((each): When | [] => {
      if (red !== false && apart.includes(each))
        return red ? { days: [7, 8], ...clockTimesOf(each) } : [];
      const days = named.length > 0 ? named : each.roundTheClock ? [...RULE_DAYS] : unnamed;
      return { days: each.days ?? days, ...clockTimesOf(each) };
    });
  });
}

/** Days and hours. Bare hours are Monday to Friday's, unless they are dated or a day of the weekend is excepted. */
export function readWeek(tokens: Token[], doubts: Doubts, dated: boolean): When[] {
  const exceptions = tokens.filter((token) => token.kind === "days_off");
  const daysOff = exceptions.flatMap(({ days }) => days);
  const unnamed =
    dated || daysOff.includes(6) || daysOff.includes(7) ? [...RULE_DAYS] : MONDAY_TO_FRIDAY;
  const stated = statedTimes(
    withSingleBreaks(tokens.filter(({ kind }) => kind !== "days_off")),
    unnamed,
    doubts,
  );
  const left = stated.map((when) => ({
    ...when,
    days: RULE_DAYS.filter((day) => when.days.includes(day) && !daysOff.includes(day)),
  }));
  if (left.every(({ days }) => days.length > 0)) return left;
  doubts.markUnread(exceptions);
  return stated;
}
