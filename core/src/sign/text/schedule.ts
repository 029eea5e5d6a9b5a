import { MONDAY_TO_FRIDAY, RULE_DAYS, type RuleDay } from "../../model/catalogue.ts";
import { always, clockTimesOf, windowsOverlap, type When } from "../../when/index.ts";
import type { Doubts } from "./doubts.ts";
import { cutBefore, pairUp, phrasesOf, type Pair } from "./pairing.ts";
import { isAboutTime, isBreak, isLineBreak, isOnlyDays, meansAlways } from "./token.ts";
import type { Token, TokenOf } from "./token.ts";

type Hours = TokenOf<"hours">;

const hoursIn = (tokens: Token[]) => tokens.filter((token) => token.kind === "hours");
const wasBracketed = (token: Token) => token.kind === "hours" && token.days !== undefined;
const on = (days: RuleDay[], hours: Hours): When => ({ days, ...clockTimesOf(hours) });

/** In "weekend, hverdage 7-9", the weekend may be meant in full. */
function listsWeekendFirst(head: Token[]): boolean {
  const [first, ...rest] = head.filter((token) => token.kind === "days");
  const namesWorkdays = rest.some(({ days }) => days.filter((day) => day <= 5).length > 1);
  return namesWorkdays && first!.days.every((day) => day > 5);
}

/** In "hverdage, lørdag 8-14", the hours may be Saturday's alone. "Man, ons 8-10" is a list. */
function daysStandApart({ head, body, bodyFirst }: Pair, words: Token[]): boolean {
  const next = (token: Token) => words[words.indexOf(token) + 1];
  const last = head.at(-1);
  if (bodyFirst || !last || next(last)?.kind !== "hours" || meansAlways([last])) return false;
  const endsItem = (token: Token) =>
    token.kind === "days" && token.days.length > 1
      ? isBreak(next(token))
      : isLineBreak(next(token));
  return head.some(endsItem) && !meansAlways(hoursIn(body));
}

/** In "7-9, lørdag", the hours may be the weekdays' and Saturday meant in full. */
function weekendStandsApart({ head, bodyFirst }: Pair, words: Token[]): boolean {
  const onlyWeekend = head.every((token) => token.kind === "days" && Math.min(...token.days) > 5);
  return bodyFirst && onlyWeekend && words[words.indexOf(head[0]!) - 1]?.kind === "break";
}

/**
 * Text has no colour. Hours may be Sunday's red ones if they come last, and either follow
 * Saturday's or overlap those before them.
 */
function mayBeRed({ head, body, bodyFirst }: Pair, afterSaturday: boolean): Hours[] {
  const figures = hoursIn(body).filter(({ roundTheClock }) => !roundTheClock);
  if (afterSaturday && head.length === 0) return figures;
  const last = figures.pop();
  const overlaps = last && figures.some((hours) => windowsOverlap(hours, last));
  return overlaps && !bodyFirst ? [last] : [];
}

function timesOfPair(pair: Pair, unnamed: RuleDay[], perhapsRed: Hours[], doubts: Doubts): When[] {
  const { head, body, bodyFirst } = pair;
  const named = head.flatMap((token) => (token.kind === "days" ? token.days : []));
  const hours = hoursIn(body);
  // In "7-9 10-14 søndag" and "15-18 14-18 fredag", the first hours may be the weekdays'.
  const differs = (each: Hours) => named.every((day) => day > 5) || windowsOverlap(each, hours[0]!);
  if (hours.length === 0 || (bodyFirst && hours.slice(1).some(differs))) {
    doubts.markUnread([...head, ...body]);
    return [];
  }
  const red = perhapsRed.length > 0 && doubts.ask("red", perhapsRed);
  return hours.flatMap((each) => {
    if (red !== false && perhapsRed.includes(each)) return red ? on([7, 8], each) : [];
    return on(named.length > 0 ? named : each.roundTheClock ? [...RULE_DAYS] : unnamed, each);
  });
}

/** The commas of "man, ons, fre 8-10" do not end a phrase. */
function joinDayLists(phrases: Token[][]): Token[][] {
  const lists = cutBefore(
    phrases,
    (phrase, previous) => !isOnlyDays(previous) || phrase[0]!.kind !== "days",
  );
  return lists.map((list) => list.flat());
}

function statedTimes(tokens: Token[], unnamed: RuleDay[], doubts: Doubts): When[] {
  const words = tokens.filter(isAboutTime);
  if (words.length === 0) return [always()];
  if (words.every((token) => token.kind === "days")) {
    return words.map(({ days }) => ({ ...always(), days }));
  }
  const groups = cutBefore(
    tokens,
    (token, previous) => wasBracketed(token) !== wasBracketed(previous),
  ).filter((group) => group.some(isAboutTime));
  return groups.flatMap((group, at) => {
    if (wasBracketed(group[0]!)) return hoursIn(group).map((hours) => on(hours.days!, hours));
    if (group.some(({ kind }) => kind === "other_times")) {
      doubts.markUnread(group);
      return [];
    }
    const pairs = pairUp(joinDayLists(phrasesOf(group)), ({ kind }) => kind === "days");
    return pairs.flatMap((pair) => {
      if (
        listsWeekendFirst(pair.head) ||
        weekendStandsApart(pair, group) ||
        daysStandApart(pair, group)
      )
        doubts.markUnread(pair.head);
      const perhapsRed = at === groups.length - 1 ? mayBeRed(pair, at > 0) : [];
      return timesOfPair(pair, unnamed, perhapsRed, doubts);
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
    tokens.filter(({ kind }) => kind !== "days_off"),
    unnamed,
    doubts,
  );
  const left = stated.map((when) => ({
    ...when,
    days: when.days.filter((day) => !daysOff.includes(day)),
  }));
  if (left.every(({ days }) => days.length > 0)) return left;
  doubts.markUnread(exceptions);
  return stated;
}
