import type { BayHolder, Rule } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import type { CalendarDay } from "../time/calendar.ts";
import { instantAt, nextClockChange, wallClock } from "../time/copenhagen.ts";
import { DAY_MS, MINUTE_MS, dropSeconds, type Instant } from "../time/instant.ts";
import { Timetable } from "../when/index.ts";
import { combineTerms, sameTerms, type RuleSet, type Terms } from "./terms.ts";

/** How far ahead any answer looks. */
export const HORIZON_DAYS = 14;
export const HORIZON_MS = HORIZON_DAYS * DAY_MS;

export interface Period {
  start: Instant;
  end: Instant;
  terms: Terms;
}

/** The terms at one place for one vehicle, over time. Every answer is read from here. */
export class Timeline {
  readonly ruleSets: readonly RuleSet[];
  readonly vehicle: VehicleTraits | null;
  /** The reserved bays that the driver says they may use. */
  readonly holderOf: readonly BayHolder[];
  private readonly timetable: Timetable<Rule, Terms>;

  constructor(
    ruleSets: readonly RuleSet[],
    vehicle: VehicleTraits | null = null,
    holderOf: readonly BayHolder[] = [],
  ) {
    this.ruleSets = ruleSets;
    this.vehicle = vehicle;
    this.holderOf = holderOf;
    this.timetable = new Timetable(ruleSets.flatMap(({ rules }) => rules));
  }

  /** The same place for a driver who says "I may use this bay". */
  asHolder(holderOf: readonly BayHolder[]): Timeline {
    return new Timeline(this.ruleSets, this.vehicle, holderOf);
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
    const part = this.timetable.partAt(day, minute);
    part.outcome ??= combineTerms(this.ruleSets, part, this.vehicle, this.holderOf);
    const end = Math.min(start + (part.endMinute - minute) * MINUTE_MS, nextClockChange(start));
    return { start, end, terms: part.outcome };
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
}
