import type { RuleDay } from "../../model/catalogue.ts";
import type { Duty } from "../duties.ts";

export type Aspect = "ban" | "limit" | "price" | "free_minutes";

export type WordMeaning =
  /** Empty terms waive the aspect ("gratis"). A vague duty lacks its figure ("betaling"). */
  | { kind: "duty"; aspect: Aspect; terms: Duty; vague?: boolean }
  /** Lets some vehicles off a duty. Some wordings are clear only under a ban. */
  | { kind: "exception"; terms: Duty; bansOnly?: boolean }
  | { kind: "hours"; start: number; end: number; roundTheClock?: boolean }
  | { kind: "days"; days: RuleDay[] }
  | { kind: "other_times" | "open" | "close" }
  | { kind: "break"; lineBreak: boolean }
  /** Some fillers do mean something where they stand before times. */
  | { kind: "filler"; sense?: "and" | "parking" }
  | { kind: "unknown"; timeLike?: boolean };

/** A meaning, and where in the text it stands. */
export type Token = WordMeaning & { from: number; to: number };

export type TokenOf<Kind extends Token["kind"]> = Token & { kind: Kind };

/** Marks words that could be read in more than one way, so that they are reported as unread. */
export type MarkUnread = (tokens: readonly Token[]) => void;

export const UNKNOWN: WordMeaning = { kind: "unknown" };

export function isAboutTime(token: Token | undefined): boolean {
  return ["hours", "days", "other_times", "open", "close"].includes(token?.kind ?? "");
}

export const isOnlyDays = (tokens: Token[]) => tokens.every(({ kind }) => kind === "days");

export interface Wording {
  pattern: RegExp;
  read(match: RegExpExecArray): WordMeaning;
}

/** One way to say something. `source` is a regular expression that must end where a word ends. */
export function wording(source: string, read: Wording["read"] | WordMeaning): Wording {
  return {
    pattern: new RegExp(`(?:${source})(?![a-zæøåé])`, "iy"),
    read: typeof read === "function" ? read : () => read,
  };
}
