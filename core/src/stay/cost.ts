import { wallClock } from "../time/copenhagen.ts";
import { MINUTE_MS, dropSeconds, type Instant } from "../time/instant.ts";
import { feeOf, type Fee } from "../timeline/fee.ts";
import type { Terms } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";

export interface CostLine {
  kind: "charged" | "free_minutes" | "daily_cap" | "no_charge";
  start: Instant;
  end: Instant;
  /** 0 unless the line is charged. */
  pricePerHourDkk: number;
  /** Over 1 where each started block of so many minutes is charged whole. */
  billingMinutes: number;
  costDkk: number;
}

export type CostObstacle = "banned" | "rules_unknown" | "price_unknown";

export type Cost =
  | { totalDkk: number; lines: CostLine[] }
  | { totalDkk: null; obstacle: CostObstacle; from: Instant };

// Money is counted in sixtieths of an øre, so that a minute at any hourly price is a whole number.
const unitsPerMinute = (pricePerHourDkk: number) => Math.round(pricePerHourDkk * 100);
const toUnits = (dkk: number) => Math.round(dkk * 100) * 60;
const toOre = (units: number) => Math.floor((units + 30) / 60);

interface Meter {
  paidMinutes: number;
  paidMinutesToday: number;
  unitsToday: number;
  /** What is left of the block that was last charged. It runs down also outside paid hours. */
  prepaidMinutes: number;
}

/** A price that holds for the next so many minutes, up to a ceiling. */
interface Rate extends Pick<CostLine, "kind" | "pricePerHourDkk" | "billingMinutes"> {
  minutes: number;
  unitsLeft: number;
}

function gratis(kind: CostLine["kind"], minutes = Infinity, billingMinutes = 1): Rate {
  return { kind, pricePerHourDkk: 0, billingMinutes, minutes, unitsLeft: 0 };
}

function currentRate(fee: Fee, meter: Meter): Rate {
  if (fee.kind !== "metered") return gratis("no_charge");
  const { steps, billingMinutes } = fee;
  const freeLeft = fee.freeMinutes - meter.paidMinutes;
  if (freeLeft > 0) return gratis("free_minutes", freeLeft);
  const unitsLeft = toUnits(fee.dailyMaxDkk ?? Infinity) - meter.unitsToday;
  if (unitsLeft <= 0) return gratis("daily_cap", Infinity, billingMinutes);

  const reached = steps.filter((step) => step.afterMinutes <= meter.paidMinutesToday).length;
  const { pricePerHourDkk } = steps[reached - 1] ?? fee;
  const toNextStep = (steps[reached]?.afterMinutes ?? Infinity) - meter.paidMinutesToday;
  const minutes = Math.min(toNextStep, Math.ceil(unitsLeft / unitsPerMinute(pricePerHourDkk)));
  return { kind: "charged", pricePerHourDkk, billingMinutes, minutes, unitsLeft };
}

function obstacleIn({ status, incomplete }: Terms, fee: Fee): CostObstacle | null {
  if (status === "no_parking") return "banned";
  if (status === "unknown" || status === "no_data") return "rules_unknown";
  return fee.kind === "unknown" || (fee.kind !== "metered" && incomplete) ? "price_unknown" : null;
}

const isAtRate = (line: CostLine, rate: Rate) =>
  line.kind === rate.kind &&
  line.pricePerHourDkk === rate.pricePerHourDkk &&
  line.billingMinutes === rate.billingMinutes;

/** What a stay costs, rounded once. The lines add up to the total. */
export function estimateCost(timeline: Timeline, arrivedAt: Instant, stayMinutes: number): Cost {
  let start = dropSeconds(arrivedAt);
  const departure = start + stayMinutes * MINUTE_MS;
  const meter: Meter = { paidMinutes: 0, paidMinutesToday: 0, unitsToday: 0, prepaidMinutes: 0 };
  const lines: CostLine[] = [];
  let units = 0;
  let oreBeforeLine = 0;

  /** Charges every block that starts at this rate within so many minutes. */
  function charge(rate: Rate, within: number) {
    const { kind, pricePerHourDkk, billingMinutes } = rate;
    let line = lines.at(-1);
    if (!line || !isAtRate(line, rate)) {
      line = { kind, start, end: start, pricePerHourDkk, billingMinutes, costDkk: 0 };
      lines.push(line);
      oreBeforeLine = toOre(units);
    }
    const blocks = Math.ceil(Math.min(within, rate.minutes) / billingMinutes);
    meter.prepaidMinutes = blocks * billingMinutes;
    const due = Math.min(meter.prepaidMinutes * unitsPerMinute(pricePerHourDkk), rate.unitsLeft);
    units += due;
    meter.unitsToday += due;
    line.costDkk = (toOre(units) - oreBeforeLine) / 100;
  }

  while (start < departure) {
    const { terms, end } = timeline.sliceFrom(start);
    const fee = feeOf(terms.priceRule);
    const obstacle = obstacleIn(terms, fee);
    if (obstacle) return { totalDkk: null, obstacle, from: start };
    if (wallClock(start).minute === 0) meter.paidMinutesToday = meter.unitsToday = 0;

    const sliceMinutes = (Math.min(end, departure) - start) / MINUTE_MS;
    if (meter.prepaidMinutes === 0) charge(currentRate(fee, meter), sliceMinutes);
    const minutes = Math.min(sliceMinutes, meter.prepaidMinutes);
    meter.prepaidMinutes -= minutes;
    if (fee.kind === "metered") {
      meter.paidMinutes += minutes;
      meter.paidMinutesToday += minutes;
    }
    start += minutes * MINUTE_MS;
    lines.at(-1)!.end = start;
  }
  return { totalDkk: toOre(units) / 100, lines };
}
