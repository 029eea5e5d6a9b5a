import type { SpotFacts } from "@kvarter/core";
import type { IconName } from "@/components/icon";
import type { Place } from "./use-place";

/** What a line may speak of. */
export interface CardSubject {
  place: Place;
  facts: SpotFacts;
}

/** Weightiest first. The card shows the first one or two, and counts the rest on a button. */
export const LINE_RANKS = ["warning", "bay", "sign", "saving", "car_park"] as const;

export interface RankedLine {
  rank: (typeof LINE_RANKS)[number];
  /** In the rank's colour, before the text: "Cheaper nearby". */
  lead?: string;
  text: string;
  /** In place of the rank's own. */
  icon?: IconName;
  onPress(): void;
}

/** Small print, which takes no line's place. With `onPress` it is a link. */
export interface QuietLine {
  rank: "quiet";
  text: string;
  onPress?(): void;
}

export type CardLine = RankedLine | QuietLine;
