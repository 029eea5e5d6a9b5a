import { FUELS, VEHICLE_SIZES, exemptionFrom } from "@kvarter/core";
import type { PlaceIndex, Question, Rule } from "@kvarter/core";
import type { TypedQuestion } from "./question.ts";

/** Fills in a fuel or size that was left out, unless a rule of the zones turns on it. */
export function withWholeVehicle(
  placeIndex: PlaceIndex,
  { vehicle, ...question }: TypedQuestion,
  zones = () => placeIndex.zonesAt(question),
): Question {
  if (!vehicle?.fuel && !vehicle?.size) return question;
  const fuels = vehicle.fuel ? [vehicle.fuel] : FUELS;
  const sizes = vehicle.size ? [vehicle.size] : VEHICLE_SIZES;
  const possible = fuels.flatMap((fuel) => sizes.map((size) => ({ fuel, size })));
  // An exempt fuel must not hide the size: a zone may say nothing of some sizes.
  const openTraitOf = (rule: Rule) => (vehicle.fuel ? { ...rule, exemptFuels: [] } : rule);
  const tellsApart = (rule: Rule) =>
    new Set(possible.map((traits) => exemptionFrom(openTraitOf(rule), traits))).size > 1;
  if (zones().some(({ rules }) => rules.some(tellsApart))) {
    throw new Error(
      `the rules here depend on the ${vehicle.fuel ? "size" : "fuel"}, so give that too`,
    );
  }
  return { ...question, vehicle: possible[0] };
}
