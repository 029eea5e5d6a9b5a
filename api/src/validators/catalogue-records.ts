import { checkCarPark, checkOperator, checkZone, rulesOwnedBy } from "@kvarter/core";
import type { Checked, RecordType, RuleDraft } from "@kvarter/core";
import { Refusal } from "../errors.ts";
import type { Contents } from "../repositories/catalogue/records.ts";
import { refusalOf } from "./staff-refusal.ts";

export const TYPE_NAMES = { zone: "Zone", carPark: "Car park", operator: "Operator" };

export function notFound(type: RecordType): Refusal {
  return new Refusal("not_found", `There is no such ${TYPE_NAMES[type].toLowerCase()}.`);
}

type Check = (input: unknown) => Checked<{ id?: string; rules?: RuleDraft[] }>;

const CHECKS: Record<RecordType, Check> = {
  zone: checkZone,
  carPark: checkCarPark,
  operator: checkOperator,
};

/** A record as it is stored. Its keys come in one order, so equal records give equal JSON. */
export function checkedContent<Type extends RecordType>(
  type: Type,
  input: unknown,
  subject: string = TYPE_NAMES[type],
  recordId?: string,
): Contents[Type] {
  const { value: record, problems } = CHECKS[type](input);
  if (!record) throw refusalOf(subject, problems, recordId);
  const { id, rules } = record;
  if (!id) throw refusalOf(subject, [{ path: "id", code: "required" }]);
  if (rules) {
    record.rules = rulesOwnedBy(id, rules).map(({ id, zoneId, ...content }, index) => {
      return { id: rules[index]!.id ?? id, zoneId, ...content };
    });
  }
  return record as Contents[Type];
}
