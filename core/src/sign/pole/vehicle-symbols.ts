import { BAY_HOLDERS, type RuleContent } from "../../model/catalogue.ts";
import { FUELS, VEHICLE_SIZES, type VehicleSize } from "../../model/driver.ts";
import type { Duty } from "../duties.ts";
import type { VehicleSymbol } from "./signpost.ts";

/** The car on a sign stands for everything up to 3,500 kg. */
const shows = (symbols: VehicleSymbol[], size: VehicleSize) =>
  symbols.includes(size) || (size === "van" && symbols.includes("car"));

/** The duty for all but the vehicles shown. None if that leaves nobody. */
export function exceptFor<Asked extends Duty>(duty: Asked, symbols: VehicleSymbol[]): Asked[] {
  const allowedSizes = (duty.allowedSizes ?? VEHICLE_SIZES).filter((size) => !shows(symbols, size));
  const exemptFuels = FUELS.filter(
    (fuel) => duty.exemptFuels?.includes(fuel) || (fuel === "electric" && symbols.includes(fuel)),
  );
  return allowedSizes.length > 0 ? [{ ...duty, allowedSizes, exemptFuels }] : [];
}

/** The rule for the vehicles shown and no others: once for their sizes, and once for their fuel. */
export function onlyFor(rule: RuleContent, symbols: VehicleSymbol[]): RuleContent[] {
  const allowedSizes = rule.allowedSizes.filter((size) => shows(symbols, size));
  const exemptFuels = FUELS.filter((fuel) => fuel !== "electric");
  return [
    ...(allowedSizes.length > 0 ? [{ ...rule, allowedSizes }] : []),
    ...(symbols.includes("electric") ? [{ ...rule, exemptFuels }] : []),
  ];
}

export function reservation(symbols: VehicleSymbol[]): Duty | undefined {
  const reservedFor = symbols.length === 1 && BAY_HOLDERS.find((holder) => holder === symbols[0]);
  return exceptFor({ noParking: true, ...(reservedFor && { reservedFor }) }, symbols)[0];
}
