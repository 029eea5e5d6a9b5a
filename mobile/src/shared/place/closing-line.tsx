import { openingAt, type Instant, type Place } from "@kvarter/core";
import { NoticeLine } from "@/components/notice";
import { usePhrases } from "@/hooks/use-phrases";

/** A car that is still there at closing time may be locked in. */
export function ClosingLine({ place: { carPark, zones }, at }: { place: Place; at: Instant }) {
  const hours = (carPark ?? zones.find((zone) => zone.openHours))?.openHours;
  const text = usePhrases().openNow(hours, at);
  const state = openingAt(hours, at);
  if (!text || !state || (state.open && state.until === null)) return null;
  return (
    <NoticeLine tone={state.open ? "caution" : "bad"} icon="lock-closed-outline" text={text} />
  );
}
