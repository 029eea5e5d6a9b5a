import type { Condition } from "../model/catalogue.ts";
import type { StayPlan } from "../stay/stay.ts";
import { DAY_MS, type Instant } from "../time/instant.ts";
import type { Terms } from "../timeline/terms.ts";
import type { Period, Timeline } from "../timeline/timeline.ts";

export type ChecklistKind =
  | "set_disc"
  | "set_disc_ahead"
  | "register"
  | "pay"
  | Condition
  | "check_sign"
  | "free"
  | "free_until"
  | "free_after"
  | "paid_from"
  | "price_rises"
  | "limit_ends"
  | "limit_from"
  | "move_for_limit"
  | "move_for_ban"
  | "look_around";

/** A list holds each kind at most once. */
export interface ChecklistItem {
  kind: ChecklistKind;
  /** The time that the item names, or else the arrival. */
  at: Instant;
  /** The terms that the item is about. */
  terms: Terms;
}

export function isBannedAt(timeline: Timeline, at: Instant): boolean {
  return timeline.termsAt(at).status === "no_parking";
}

/** The periods through which the car may stand. */
export function lawfulPeriods(
  timeline: Timeline,
  { arrival, moveBy }: Pick<StayPlan, "arrival" | "moveBy">,
): Period[] {
  return [...timeline.periods(arrival, moveBy ?? undefined)];
}

/** The first of a day's periods that is dearer than the first one with a price. */
export function priceRiseIn(periods: Period[]): Period | undefined {
  const [first, ...later] = periods.filter(({ terms }) => terms.pricePerHourDkk !== null);
  const price = ({ terms }: Period) => terms.pricePerHourDkk ?? 0;
  return first && later.find((it) => it.start < first.start + DAY_MS && price(it) > price(first));
}

/** What to do before walking away, then what lies ahead in order of time. Empty in a ban. */
export function buildChecklist(timeline: Timeline, stay: StayPlan): ChecklistItem[] {
  const periods = lawfulPeriods(timeline, stay);
  const terms = periods[0]?.terms;
  if (!terms) return [];

  const items: ChecklistItem[] = [];
  const add = (kind: ChecklistKind, at = stay.arrival) => items.push({ kind, at, terms });

  if (stay.discTime !== null)
    add(terms.discRequired ? "set_disc" : "set_disc_ahead", stay.discTime);
  if (terms.freeMinutes > 0) add("register");
  if (terms.priceRule) add("pay");
  items.push(...conditionItems(timeline, stay));
  const doubtful = periods.find((period) => isInDoubt(period.terms));
  if (doubtful) items.push({ kind: "check_sign", at: doubtful.start, terms: doubtful.terms });
  if (terms.status === "free") {
    const until = periods.find((period) => period.terms.status !== "free")?.start ?? stay.moveBy;
    if (until === null) add("free");
    else add("free_until", until);
  }
  items.push(...changesAhead(stay, periods));
  if (stay.moveBy !== null) {
    const kind = stay.moveReason === "ban" ? "move_for_ban" : "move_for_limit";
    items.push({ kind, at: stay.moveBy, terms: timeline.termsAt(stay.moveBy) });
  }
  add("look_around");
  return items;
}

export function isInDoubt({ status, incomplete }: Terms): boolean {
  return incomplete || status === "unknown" || status === "no_data";
}

/** Those of the first 24 hours. They change no terms, so one may begin in the middle of a period. */
function conditionItems(timeline: Timeline, { arrival, moveBy }: StayPlan): ChecklistItem[] {
  const items = new Map<Condition, ChecklistItem>();
  for (let at = arrival; at < Math.min(moveBy ?? Infinity, arrival + DAY_MS);) {
    const { terms, end } = timeline.sliceFrom(at);
    for (const kind of terms.conditions) if (!items.has(kind)) items.set(kind, { kind, at, terms });
    at = end;
  }
  return [...items.values()];
}

function changesAhead(stay: StayPlan, periods: Period[]): ChecklistItem[] {
  const turns = (turned: (terms: Terms, before: Terms) => boolean) =>
    periods.filter(({ terms }, index) => index > 0 && turned(terms, periods[index - 1]!.terms));
  const onset = (holds: (terms: Terms) => boolean) =>
    turns((terms, before) => holds(terms) && !holds(before))[0];
  const limitOf = ({ maxMinutes }: Terms) => maxMinutes ?? Infinity;

  const free = onset(({ status }) => status === "free");
  const paid = onset(({ priceRule }) => priceRule !== null);
  const rise = priceRiseIn(periods);
  const unlimited = periods.find(({ start }) => start === stay.limitEndsAt);
  const tighter = turns((terms, before) => limitOf(terms) < limitOf(before));

  const changes: [ChecklistKind, Period | undefined][] = [
    ["free_after", periods[0]?.terms.status === "free" ? undefined : free],
    ["paid_from", paid],
    ["price_rises", rise === paid ? undefined : rise],
    ["limit_ends", unlimited === free || unlimited === paid ? undefined : unlimited],
    ["limit_from", tighter.at(stay.moveReason === "limit" ? -1 : 0)],
  ];
  return changes
    .flatMap(([kind, period]) => (period ? { kind, at: period.start, terms: period.terms } : []))
    .sort((a, b) => a.at - b.at);
}
