import { wallClock } from "./copenhagen.ts";
import type { Instant } from "./instant.ts";

/** "08:30" gives 510. */
export function minuteOfText(text: string): number {
  return Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5));
}

/** 510 gives "08:30". */
export function textOfMinute(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((n) => String(n).padStart(2, "0")).join(":");
}

/** HH:mm in Copenhagen. */
export function clockText(at: Instant): string {
  return textOfMinute(wallClock(at).minute);
}
