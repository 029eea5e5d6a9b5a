import type { Source } from "@kvarter/core";
import { plainText } from "./formats";
import { readDate, readNumber } from "./typed-text";

export type SourceValues = Record<keyof Source, string>;

export function sourceValues(source?: Source): SourceValues {
  return {
    publisher: source?.publisher ?? "",
    licence: source?.licence ?? "",
    outlineDate: source?.outlineDate ?? "",
    priceYear: plainText(source?.priceYear),
  };
}

export function uncheckedSource(values: SourceValues): Source | undefined {
  if (Object.values(values).every((text) => !text.trim())) return undefined;
  return {
    ...values,
    outlineDate: readDate(values.outlineDate),
    priceYear: readNumber(values.priceYear),
  };
}
