import { holdsAlways, openingAt, openingLines, readOpeningHours, stockNameOf } from "@kvarter/core";
import type { Instant, OpenState } from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { joinWithDots, nonEmpty } from "./sentence.ts";
import { timePhrases } from "./times.ts";

export function placePhrases(words: Vocabulary) {
  const { dates, days, moment, window } = timePhrases(words);
  const say = words.opening;

  /** "Closes 22:00", "Closed now · opens Wed 07:00". A preview does not say "now". */
  function openState({ open, until }: OpenState, at: Instant, previewing = false): string {
    const change = until === null ? null : moment(until, at);
    if (open) return change ? say.closes(change) : say.always;
    return joinWithDots(previewing ? say.closed : say.closedNow, change && say.opens(change));
  }

  return {
    openState,
    /** Null where the hours are not stated or not understood. */
    openNow(text: string | null | undefined, at: Instant, previewing = false): string | null {
      const state = openingAt(text, at);
      return state && openState(state, at, previewing);
    },
    /** "Mon–Fri 07:00–20:30", line by line. Text that is not understood stands as it is. */
    openingHours(text: string): string[] {
      if (readOpeningHours(text)?.some(holdsAlways)) return [say.always];
      const lines = openingLines(text)?.map((line) => {
        const hours = `${days(line.days)} ${line.windows.map(window).join(", ").toLowerCase()}`;
        return nonEmpty([dates(line), hours]).join(": ");
      });
      return lines?.length === 0 ? [say.closed] : (lines ?? [text]);
    },
    /** The heading of a zone or a car park. */
    placeName(name: string): string {
      const stock = stockNameOf(name);
      return stock ? words.stockNames[stock] : name;
    },
  };
}
