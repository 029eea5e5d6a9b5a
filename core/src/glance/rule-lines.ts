import { RULE_DAYS, type Rule, type RuleDay } from "../model/catalogue.ts";
import { VEHICLE_SIZES } from "../model/driver.ts";
import { DAY_MINUTES, type Instant } from "../time/instant.ts";
import { combineTerms, type RuleSet, type Status } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";
import { windowOf, type RuleWindow } from "../timeline/window.ts";

/** Rules that ask the same, gathered as a person would say them: "Mon–Fri 23:00–08:00". */
export interface RuleLine {
  days: RuleDay[];
  windows: RuleWindow[];
  /** Says what is asked. Its own days and window may be only a part of the line's. */
  rule: Rule;
  /** What the line alone would make of the place. */
  status: Status;
  /** The rules that the line stands for, cut into one for each day. */
  pieces: Rule[];
}

interface Stretch extends RuleWindow {
  day: RuleDay;
  pieces: Rule[];
}

function groupsOf<Item>(items: readonly Item[], key: (item: Item) => unknown): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const name = JSON.stringify(key(item));
    if (groups.has(name)) groups.get(name)!.push(item);
    else groups.set(name, [item]);
  }
  return [...groups.values()];
}

function whatIsAsked(rule: Rule) {
  return [
    [rule.maxMinutes, rule.discRequired, Boolean(rule.noParking), rule.reservedFor, rule.note],
    [rule.pricePerHourDkk, Boolean(rule.priceUnknown), rule.freeMinutes ?? 0, rule.dailyMaxDkk],
    rule.priceSteps ?? [],
    [...rule.exemptFuels].sort(),
    [...(rule.allowedSizes.length > 0 ? rule.allowedSizes : VEHICLE_SIZES)].sort(),
  ];
}

/** Windows that touch or overlap become one. */
function stretchesOn(day: RuleDay, rules: readonly Rule[]): Stretch[] {
  const windows = rules
    .filter((rule) => rule.days.includes(day))
    .map((rule) => ({ ...windowOf(rule), day, pieces: [{ ...rule, days: [day] }] }))
    .sort((a, b) => a.start - b.start);
  const stretches: Stretch[] = [];
  for (const window of windows) {
    const last = stretches.at(-1);
    // Two clock times cannot tell of more than 24 hours.
    if (last && window.start <= last.end && window.end - last.start <= DAY_MINUTES) {
      last.end = Math.max(last.end, window.end);
      last.pieces.push(...window.pieces);
    } else stretches.push(window);
  }
  return stretches;
}

/** Holidays stay split at midnight: the morning after one belongs to whatever day that is. */
function joinNights(stretches: readonly Stretch[]): Stretch[] {
  const joined = new Set(stretches);
  for (const evening of stretches) {
    if (evening.day === 8 || evening.end !== DAY_MINUTES) continue;
    const morning = stretches.find(
      ({ day, start, end }) => day === (evening.day % 7) + 1 && start === 0 && end < evening.start,
    );
    if (!morning) continue;
    evening.end += morning.end;
    evening.pieces.push(...morning.pieces);
    joined.delete(morning);
  }
  return [...joined];
}

/** In the order of the week. */
export function ruleLines({ kind, rules }: RuleSet): RuleLine[] {
  const lines = groupsOf(rules, whatIsAsked).flatMap((alike) => {
    const stretches = joinNights(RULE_DAYS.flatMap((day) => stretchesOn(day, alike)));
    stretches.sort((a, b) => a.start - b.start || a.day - b.day);
    const byWindow = groupsOf(stretches, ({ start, end }) => [start, end]);
    const daysOf = (group: Stretch[]) => group.map(({ day }) => day);
    return groupsOf(byWindow, daysOf).map((groups) => ({
      days: daysOf(groups[0]),
      windows: groups.map(([{ start, end }]) => ({ start, end })),
      rule: alike[0],
      status: combineTerms([{ kind, rules: [alike[0]] }], () => true, null).status,
      pieces: groups.flat().flatMap(({ pieces }) => pieces),
    }));
  });
  return lines.sort((a, b) => a.days[0]! - b.days[0]! || a.windows[0]!.start - b.windows[0]!.start);
}

/** Whether the line holds at that time and binds the timeline's vehicle. A ban sets the rest aside. */
export function lineInForce({ pieces }: RuleLine, timeline: Timeline, at: Instant): boolean {
  const due = new Timeline([{ kind: "free", rules: pieces }]).termsAt(at).rules;
  return timeline.termsAt(at).rules.some((rule) => due.some(({ id }) => id === rule.id));
}
