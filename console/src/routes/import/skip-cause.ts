import type { SkipCause } from "@kvarter/core";
import { problemText } from "@/i18n/failure-text";
import { fieldName } from "@/i18n/field-name";
import { i18n } from "@/i18n/language";

const t = i18n.getFixedT(null, "imports");

export function skipCause({ detail, expected, problem }: SkipCause): string | null {
  if (problem) return `${fieldName(problem.path.split(".")[0]!)}: ${problemText(problem)}`;
  if (expected === "number") return t("notNumber", { detail });
  return expected ? t("notOneOf", { detail, words: expected }) : detail;
}
