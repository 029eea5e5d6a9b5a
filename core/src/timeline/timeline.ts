import type { Rule, RuleDay } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { ruleDayOf, type CalendarDay } from "../time/calendar.ts";
import { instantAt, nextClockChange, wallClock } from "../time/copenhagen.ts";
import { DAY_MINUTES, DAY_MS, MINUTE_MS, dropSeconds, type Instant } from "../time/instant.ts";
import { combineTerms, sameTerms, type RuleSet, type Terms } from "./terms.ts";
import { windowOf } from "./window.ts";

/** How far ahead any answer looks. */
export const HORIZON_DAYS = 14;
export const HORIZON_MS = HORIZON_DAYS * DAY_MS;

export interface Period {
  start: Instant;
  end: Instant;
  terms: Terms;
}

/** Part of a day between two window edges. Its terms are worked out when first asked for. */
interface DayPart {
  endMinute: number;
  inForce: Set<Rule>;
  terms: Terms | null;
}

/** The terms at one place for one vehicle, over time. Every answer is read from here. */
export class Timeline {
  readonly ruleSets: readonly RuleSet[];
  readonly vehicle: VehicleTraits | null;
  /** A day's parts depend only on what kind of day it is, and on the kind before it. */
  private readonly partsByDayPair: DayPart[][] = [];

  constructor(ruleSets: readonly RuleSet[], vehicle: VehicleTraits | null = null) {
    this.ruleSets = ruleSets;
    this.vehicle = vehicle;
  }

  termsAt(at: Instant): Terms {
    return this.sliceFrom(dropSeconds(at)).terms;
  }

  /** The next minute at which the terms change, or null if they hold to the horizon. */
  nextChange(at: Instant): Instant | null {
    const start = dropSeconds(at);
    const { end } = this.periodFrom(start, start + HORIZON_MS);
    return end < start + HORIZON_MS ? end : null;
  }

  /** Periods of unchanging terms that cover `from` to `to`, each with its first minute's terms. */
  *periods(from: Instant, to: Instant = dropSeconds(from) + HORIZON_MS): Generator<Period> {
    for (let start = dropSeconds(from); start < to;) {
      const period = this.periodFrom(start, to);
      yield period;
      start = period.end;
    }
  }

  periodsOn(day: CalendarDay): Period[] {
    return [...this.periods(instantAt(day, 0), instantAt(day + 1, 0))];
  }

  /** From a whole minute to the next window edge, midnight or clock change. */
  sliceFrom(start: Instant): Period {
    const { day, minute } = wallClock(start);
    const today = ruleDayOf(day);
    const yesterday = ruleDayOf(day - 1);
    const parts = (this.partsByDayPair[yesterday * 8 + today] ??= this.divideDay(yesterday, today));
    const part = parts.find(({ endMinute }) => endMinute > minute)!;
    part.terms ??= combineTerms(this.ruleSets, (rule) => part.inForce.has(rule), this.vehicle);
    const end = Math.min(start + (part.endMinute - minute) * MINUTE_MS, nextClockChange(start));
    return { start, end, terms: part.terms };
  }

  private periodFrom(start: Instant, limit: Instant): Period {
    const period = this.sliceFrom(start);
    while (period.end < limit) {
      const next = this.sliceFrom(period.end);
      if (!sameTerms(next.terms, period.terms)) return period;
      period.end = next.end;
    }
    period.end = limit;
    return period;
  }

  private divideDay(yesterday: RuleDay, today: RuleDay): DayPart[] {
    const spans: { rule: Rule; start: number; end: number }[] = [];
    for (const rule of this.ruleSets.flatMap((ruleSet) => ruleSet.rules)) {
      const { start, end } = windowOf(rule);
      if (rule.days.includes(today)) spans.push({ rule, start, end: Math.min(end, DAY_MINUTES) });
      if (rule.days.includes(yesterday)) spans.push({ rule, start: 0, end: end - DAY_MINUTES });
    }
    const edges = new Set([DAY_MINUTES, ...spans.flatMap(({ start, end }) => [start, end])]);
    return [...edges]
      .filter((edge) => edge > 0)
      .sort((a, b) => a - b)
      .map((endMinute) => {
        const covering = spans.filter(({ start, end }) => start < endMinute && endMinute <= end);
        return { endMinute, inForce: new Set(covering.map(({ rule }) => rule)), terms: null };
      });
  }
}
