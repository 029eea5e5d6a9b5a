import { checkCarPark, checkOperator, checkZone, rulesOwnedBy } from "@kvarter/core";
import type { Checked, RecordType, RuleDraft } from "@kvarter/core";
import { Refusal } from "../errors.ts";
import type { Contents } from "../repositories/catalogue/records.ts";
import { refusalOf } from "./staff-refusal.ts";

export const TYPE_NAMES = { zone: "Zone", carPark: "Car park", operator: "Operator" };

export function notFound(type: RecordType): Refusal {
  return new Refusal("not_found", `There is no such ${TYPE_NAMES[type].toLowerCase()}.`);
}

type Draft = { id?: string; rules?: RuleDraft[] };
type Check = (input: unknown) => Checked<Draft>;

const CHECKS: Record<RecordType, Check> = {
  zone: checkZone,
  carPark: checkCarPark,
  operator: checkOperator,
};

/** Completes a draft that has been checked. A rule keeps the id that it has. */
export function contentOf<Type extends RecordType>(id: string, draft: Draft): Contents[Type] {
  const rules = rulesOwnedBy(id, draft.rules ?? []).map(({ id, zoneId, ...content }, index) => {
    return { id: draft.rules![index]!.id ?? id, zoneId, ...content };
  });
  return Object.assign(draft, { id }, draft.rules && { rules }) as Contents[Type];
}

/** A record as it is stored. Its keys come in one order, so equal records give equal JSON. */
export function checkedContent<Type extends RecordType>(
  type: Type,
  input: unknown,
  subject: string = TYPE_NAMES[type],
  recordId?: string,
): Contents[Type] {
  const { value: draft, problems } = CHECKS[type](input);
  if (!draft) throw refusalOf(subject, problems, recordId);
  if (!draft.id) throw refusalOf(subject, [{ path: "id", code: "required" }]);
  return contentOf<Type>(draft.id, draft);
}
