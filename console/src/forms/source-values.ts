import type { Gap, Source } from "@kvarter/core";
import { plainText } from "./formats";
import { readDate, readNumber } from "./typed-text";

export type SourceValues = ReturnType<typeof sourceValues>;

export function sourceValues(source?: Source) {
  return {
    publisher: source?.publisher ?? "",
    licence: source?.licence ?? "",
    outlineDate: source?.outlineDate ?? "",
    priceYear: plainText(source?.priceYear),
    unconfirmed: source?.unconfirmed ?? false,
  };
}

export function uncheckedSource({ unconfirmed, ...values }: SourceValues): Source | undefined {
  if (!unconfirmed && Object.values(values).every((text) => !text.trim())) return undefined;
  return {
    ...values,
    outlineDate: readDate(values.outlineDate),
    priceYear: readNumber(values.priceYear),
    unconfirmed: unconfirmed || undefined,
  };
}

/** What the source left open. */
export function gapValues(gaps: Gap[] = []): Required<Gap>[] {
  return gaps.map((gap) => ({ text: "", ...gap }));
}
