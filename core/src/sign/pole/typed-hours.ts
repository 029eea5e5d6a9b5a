import { tidyText, tokenise } from "../text/tokenise.ts";
import type { HourPrint } from "./signpost.ts";

type HoursProblem = "unfinished" | "not_hours" | "bracketed";

/** Brackets are optional in their own field. */
export function bareHours(typed: string, print: HourPrint): string {
  return tidyText(typed.replace(print === "bracketed" ? /[(),;]/g : /[,;]/g, " ")).trim();
}

export function hoursProblem(typed: string, print: HourPrint): HoursProblem | null {
  const text = bareHours(typed, print);
  if (!text) return null;
  const tokens = tokenise(text);
  if (tokens.length > 0 && tokens.every(({ kind }) => kind === "hours")) return null;
  if (/[()]/.test(text)) return "bracketed";
  return /- ?\d\d?(?:[.:]\d\d)?$/.test(text) ? "not_hours" : "unfinished";
}
