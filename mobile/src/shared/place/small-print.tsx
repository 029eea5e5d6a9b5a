import { cardFactsOf, type Instant } from "@kvarter/core";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useOfflineNote } from "./use-offline-note";
import type { Place } from "./use-place";

/** What the card says is old or inexact, for the pages that lead on from it. */
export function SmallPrint({ place, at }: { place: Place; at: Instant }) {
  const notes = [usePhrases().card(cardFactsOf(place, at)).footnote, useOfflineNote()];
  return (
    notes.some(Boolean) && (
      <Text variant="note" ink="quiet">
        {notes.filter(Boolean).join("\n")}
      </Text>
    )
  );
}
