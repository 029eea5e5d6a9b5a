import { MONDAY_TO_FRIDAY, RULE_DAYS, type RuleDay } from "../../model/catalogue.ts";
import { always, clockTimesOf, type When } from "../../when/index.ts";
import { cutBefore, pairUp, phrasesOf, type Pair } from "./pairing.ts";
import { isAboutTime, isOnlyDays, type MarkUnread, type Token } from "./token.ts";

/** In "weekend, hverdage 7-9", the weekend may be meant in full. */
function listsWeekendFirst(head: Token[]): boolean {
  const [first, ...rest] = head.filter((token) => token.kind === "days");
  const namesWorkdays = rest.some(({ days }) => days.filter((day) => day <= 5).length > 1);
  return namesWorkdays && first!.days.every((day) => day > 5);
}

/** In "7-9, lørdag", the hours may be the weekdays' and Saturday meant in full. */
function weekendStandsApart({ head, bodyFirst }: Pair, words: Token[]): boolean {
  const onlyWeekend = head.every((token) => token.kind === "days" && Math.min(...token.days) > 5);
  return bodyFirst && onlyWeekend && words[words.indexOf(head[0]!) - 1]?.kind === "break";
}

/** With no `unnamed` days to fall back on, hours must name their own. */
function timesOfPair({ head, body, bodyFirst }: Pair, unnamed: RuleDay[]): When[] {
  const named = head.flatMap((token) => (token.kind === "days" ? token.days : []));
  const days = named.length > 0 ? named : unnamed;
  const hours = body.filter((token) => token.kind === "hours");
  // In "8-18 10-14 søndag", the first hours may be the weekdays' or Sunday's.
  if (days.length === 0 || (bodyFirst && hours.length > 1 && days.every((day) => day > 5)))
    return [];
  return hours.map(({ start, end, roundTheClock }) => {
    const everyDay = roundTheClock && named.length === 0 && unnamed === MONDAY_TO_FRIDAY;
    return { days: everyDay ? [...RULE_DAYS] : days, ...clockTimesOf({ start, end }) };
  });
}

const inParentheses = (group: Token[] = []) =>
  group.length > 2 && group[0]!.kind === "open" && group.at(-1)!.kind === "close";

/** Hours that follow Saturday's may have been red on the sign, and text does not show that. */
function unnamedDays(groups: Token[][], at: number): RuleDay[] {
  const afterSaturday = inParentheses(groups[at - 1]);
  if (inParentheses(groups[at])) return afterSaturday ? [] : [6];
  return afterSaturday && at === groups.length - 1 ? [] : MONDAY_TO_FRIDAY;
}

/** The commas of "man, ons, fre 8-10" do not end a phrase. */
function joinDayLists(phrases: Token[][]): Token[][] {
  const lists = cutBefore(
    phrases,
    (phrase, previous) => !isOnlyDays(previous) || phrase[0]!.kind !== "days",
  );
  return lists.map((list) => list.flat());
}

/** Bare hours are Monday to Friday's, and those in parentheses Saturday's. */
export function readSchedule(tokens: Token[], markUnread: MarkUnread): When[] {
  const words = tokens.filter(isAboutTime);
  if (words.every((token) => token.kind === "days")) {
    return words.map(({ days }) => ({ ...always(), days }));
  }
  const groups = cutBefore(
    tokens,
    (token, previous) => token.kind === "open" || previous.kind === "close",
  ).filter((group) => group.some(isAboutTime));
  return groups.flatMap((group, at) => {
    const inside = inParentheses(group) ? group.slice(1, -1) : group;
    if (inside.some(({ kind }) => kind === "open" || kind === "close" || kind === "other_times")) {
      markUnread(group);
      return [];
    }
    return pairUp(joinDayLists(phrasesOf(inside)), ({ kind }) => kind === "days").flatMap(
      (pair) => {
        const times = timesOfPair(pair, unnamedDays(groups, at));
        if (times.length === 0) markUnread([...pair.head, ...pair.body]);
        else if (listsWeekendFirst(pair.head) || weekendStandsApart(pair, inside))
          markUnread(pair.head);
        return times;
      },
    );
  });
}
