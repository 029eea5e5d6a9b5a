// A source may give as a zone what it gave as a car park before, or the other way round.
import { asksPayment, isBan, joinDays, otherTimes, ruleContent, statesFee } from "@kvarter/core";
import type { RecordState } from "../../db/catalogue-tables.ts";
import type { Contents } from "../../repositories/catalogue/records.ts";
import { EVERY_FIELD, namedFields, withStaffFields } from "./staff-fields.ts";

type Place = Contents["zone" | "carPark"];

export const OTHER_TYPE = { zone: "carPark", carPark: "zone" } as const;

/** What only one of the two types can hold. */
const UNSHARED = /^(location|entryMethod|capacity|access|polygon|code|note|overrides)$/;

/** If not, the earlier record stays beside the new one, so that nothing of staff's is lost. */
export const handsOverEverything = ({ staffFields }: RecordState) =>
  staffFields !== EVERY_FIELD && !namedFields(staffFields).some((field) => UNSHARED.test(field));

/** A zone has no price but those of its rules, and a car park has no kind to make a rule a ban. */
function termsOf(earlier: Place, published: Place) {
  if ("kind" in earlier) {
    return {
      rules: earlier.rules.map((it) => (isBan(it, earlier.kind) ? { ...it, noParking: true } : it)),
    };
  }
  const { pricePerHourDkk } = earlier;
  const unpriced = pricePerHourDkk === null ? [] : otherTimes(earlier.rules.filter(statesFee));
  const rules = [
    ...earlier.rules.map((rule) => ({ ...rule, id: undefined })),
    ...joinDays(unpriced).map((when) => ruleContent({ ...when, pricePerHourDkk })),
  ];
  const isPublic = "kind" in published && published.kind !== "private";
  return { rules, ...(isPublic && { kind: rules.some(asksPayment) ? "paid" : "time_limited" }) };
}

/** The earlier record as if it had been of the new type, for the published one to be merged with. */
export function asNewType(earlier: RecordState, published: Place): RecordState {
  if (!earlier.body || !earlier.staffFields) return earlier;
  const place: Place = JSON.parse(earlier.body);
  return {
    ...earlier,
    body: JSON.stringify({ ...published, ...place, ...termsOf(place, published) }),
    staffFields: withStaffFields(earlier.staffFields, namedFields(earlier.staffFields)),
  };
}
