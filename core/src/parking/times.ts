import type { Stay } from "../model/driver.ts";
import { horizonOf, planStay, type StayPlan } from "../stay/stay.ts";
import type { Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";

export interface ParkingTimes extends Omit<StayPlan, "limitEndsAt"> {
  /** The first minute of the stay at which payment is due. */
  paidFrom: Instant | null;
}

type StoredTimes = Pick<Stay, "startedAt" | Exclude<keyof ParkingTimes, "arrival">>;

export const storedTime = (at: Instant | null) => (at === null ? null : new Date(at).toISOString());

export const timeOf = (stored: string | null) => (stored === null ? null : Date.parse(stored));

export function planParking(timeline: Timeline, arrivedAt: Instant, now = arrivedAt): ParkingTimes {
  const plan = planStay(timeline, arrivedAt, now);
  const { arrival, discTime, expiresAt, moveBy, moveReason } = plan;
  const lawful = [...timeline.periods(arrival, moveBy ?? horizonOf(arrival, now))];
  const paid = lawful.find(({ terms }) => terms.priceRule);
  return { arrival, discTime, expiresAt, moveBy, moveReason, paidFrom: paid?.start ?? null };
}

export function storedTimes(times: ParkingTimes): StoredTimes {
  return {
    startedAt: new Date(times.arrival).toISOString(),
    discTime: storedTime(times.discTime),
    expiresAt: storedTime(times.expiresAt),
    moveBy: storedTime(times.moveBy),
    moveReason: times.moveReason,
    paidFrom: storedTime(times.paidFrom),
  };
}

export function timesOf(stay: StoredTimes): ParkingTimes {
  return {
    arrival: Date.parse(stay.startedAt),
    discTime: timeOf(stay.discTime),
    expiresAt: timeOf(stay.expiresAt),
    moveBy: timeOf(stay.moveBy),
    moveReason: stay.moveReason,
    paidFrom: timeOf(stay.paidFrom),
  };
}

export function paymentHasBegun({ paidFrom }: ParkingTimes, now: Instant): boolean {
  return paidFrom !== null && paidFrom <= now;
}

export function isOverdue({ moveBy }: Pick<ParkingTimes, "moveBy">, now: Instant): boolean {
  return moveBy !== null && moveBy <= now;
}
