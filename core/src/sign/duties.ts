import type { BayHolder, RuleContent } from "../model/catalogue.ts";
import type { When } from "../when/index.ts";

/** What a rule asks of a driver, apart from when. */
export type Duty = Partial<Omit<RuleContent, keyof When>>;

/** In Denmark a time limit means a disc. */
export function timeLimit(maxMinutes: number): Duty {
  return { maxMinutes, discRequired: true };
}

/** A ban that lets the holder off, where a vehicle's fuel or size shows that it is one. */
export function reservedBay(holder: BayHolder): Duty {
  return {
    noParking: true,
    reservedFor: holder,
    ...(holder === "electric" && { exemptFuels: ["electric"] }),
    ...(holder === "motorcycle" && { allowedSizes: ["car", "van"] }),
  };
}
