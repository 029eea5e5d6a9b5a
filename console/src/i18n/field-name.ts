import { i18n } from "./language";

export function fieldName(field: string): string {
  const keys = [`record:fields.${field.replace("source.", "")}`, `record:${field}`];
  return i18n.t(keys, { defaultValue: field });
}
