import type { BayHolder } from "../model/catalogue.ts";
import type { StayPlan } from "../stay/stay.ts";
import type { Timeline } from "../timeline/timeline.ts";

/** The reservation that ends a stay, if only the driver can tell whether it is for them. */
export function bayToClaim(
  timeline: Timeline,
  { moveBy }: Pick<StayPlan, "moveBy">,
): BayHolder | null {
  const holder = moveBy === null ? null : timeline.termsAt(moveBy).reservedFor;
  const vehicleTells = timeline.vehicle && (holder === "electric" || holder === "motorcycle");
  return vehicleTells ? null : holder;
}
