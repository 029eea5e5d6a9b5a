import type { Instant, StaySpan } from "@kvarter/core";
import { useNow } from "@/hooks/use-now";
import { createState } from "@/services/app-state";

interface Choice {
  from: Instant | null;
  until: Instant | null;
  /** "3 hours" stays three hours while the driver looks for a space. */
  keepsLength: boolean;
}

const NOW: Choice = { from: null, until: null, keepsLength: false };

// Not stored: the app always opens on the present.
const useChoice = createState(NOW);

export const returnToNow = () => useChoice.setState(NOW);
export const previewTime = (from: Instant) => useChoice.setState({ ...NOW, from });

export function chooseStay({ from, until }: StaySpan, keepsLength = false) {
  useChoice.setState({ from, until, keepsLength });
}

/** Leaves a chosen stay as it is. */
export function endPreview() {
  if (useChoice.getState().until === null) returnToNow();
}

/**
 * The time that labels, card and detail speak of. With a chosen stay, that runs from `at` to
 * `until`. A preview ends when the clock catches up with it, and a stay when its end has passed.
 */
export function useViewedTime(): { at: Instant; until: Instant | null; previewing: boolean } {
  const now = useNow();
  const { from, until, keepsLength } = useChoice();
  const at = Math.max(from ?? now, now);
  const delay = keepsLength ? at - (from ?? at) : 0;
  return { at, until: until !== null && until > now ? until + delay : null, previewing: at > now };
}
