import { bayToClaim, planAt, type BayHolder, type Instant } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { changeStay } from "@/state/stay/actions";
import type { RankedLine } from "./card-line";
import type { Place } from "./use-place";

/** "I may use this bay", and the way to take that back until the car is parked. */
export function useBayLine(
  place: Place | undefined,
  at: Instant,
  onClaim: (holder: BayHolder | null) => void,
): RankedLine | null {
  const { t } = useTranslation("place");
  const reserved = place?.timeline.ruleSets.some(({ rules }) => rules.some((it) => it.reservedFor));
  if (!place || !reserved) return null;

  const { stay, timeline, mayUseBay } = place;
  const holder = bayToClaim(timeline, planAt(place, at));
  if (holder) {
    const onPress = () => (stay ? changeStay(stay, { mayUseBay: holder }) : onClaim(holder));
    return { rank: "bay", text: t("bay.claim"), onPress };
  }
  if (!mayUseBay || stay) return null;
  return {
    rank: "bay",
    icon: "arrow-undo-outline",
    text: t("bay.undo"),
    onPress: () => onClaim(null),
  };
}
