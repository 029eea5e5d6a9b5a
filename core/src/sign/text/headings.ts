// Days or dates that stand with one duty may be meant for its neighbours too.
import { holdsAtOtherTimes, type Clause } from "./clauses.ts";
import type { MarkUnread } from "./doubts.ts";
import { phrasesOf } from "./phrases.ts";
import {
  has,
  isBareHours,
  isCharge,
  isWaiver,
  meansAlways,
  takesInWeekdays,
  type Token,
} from "./token.ts";

type Kind = "days" | "dates";

const leadOf = ({ times, duties }: Clause) =>
  times.filter(({ from, to }) => to > 0 && from < duties[0]!.from);
const charges = ({ duties }: Clause) => duties.some(isCharge);
const isPriceRow = (clause: Clause) => charges(clause) && leadOf(clause).length > 0;

function lacks(clause: Clause, kind: Kind): boolean {
  const { times, duties } = clause;
  if (has(times, kind)) return false;
  if (kind === "days") return times.some(isBareHours) && !times.some((it) => "days" in it);
  return times.length > 0 && !holdsAtOtherTimes(clause) && !duties.every(isWaiver);
}

/** Days above a price list hold for each row. Over other duties, a heading may end with the first. */
function carryDown(clauses: Clause[], kind: Kind, markUnread: MarkUnread) {
  let headed: Clause | undefined;
  for (const clause of clauses) {
    if (has(clause.times, kind)) headed = clause;
    if (!headed || !lacks(clause, kind)) continue;
    if (!has(leadOf(headed), kind) && ![headed, clause].every(charges)) continue;
    const heading = headed.times.filter((token) => token.kind === kind);
    const inList = kind === "days" && [headed, clause].every(isPriceRow);
    if (inList || heading.some(takesInWeekdays)) clause.times.unshift(...heading);
    else markUnread(clause.times);
  }
}

/** Under several duties with hours, a last line of days may be for all of them or for the last alone. */
function closingLine(clauses: Clause[], kind: Kind): Token[] {
  const { times = [] } = clauses.at(-1) ?? {};
  const line = phrasesOf(times).at(-1) ?? [];
  const others = clauses.slice(0, -1).some((clause) => lacks(clause, kind));
  return others &&
    (has(times, "hours") || meansAlways(line)) &&
    line.every((it) => it.kind === kind)
    ? line
    : [];
}

export function shareHeadings(clauses: Clause[], markUnread: MarkUnread) {
  for (const kind of ["days", "dates"] as const) {
    markUnread(closingLine(clauses, kind));
    carryDown(clauses, kind, markUnread);
  }
}
