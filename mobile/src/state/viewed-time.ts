import type { Instant } from "@kvarter/core";
import { create } from "zustand";
import { useNow } from "@/hooks/use-now";

// Not stored: the app always opens on the present.
const usePreview = create<{ at: Instant | null }>(() => ({ at: null }));

export const previewTime = (at: Instant) => usePreview.setState({ at });
export const returnToNow = () => usePreview.setState({ at: null });

/** The time that labels, card and detail speak of. A preview ends when the clock catches up. */
export function useViewedTime(): { at: Instant; previewing: boolean } {
  const now = useNow();
  const at = Math.max(usePreview((preview) => preview.at) ?? now, now);
  return { at, previewing: at > now };
}
