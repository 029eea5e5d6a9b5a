import { cardFactsOf, dieselTownAt, readSignpost, type Spot } from "@kvarter/core";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "@/hooks/use-now";
import { usePlace } from "@/shared/place/use-place";
import { useSurroundings } from "@/state/surroundings";
import { usePole, type PoleQuestion } from "../store";

/** What the pole at `spot` means right now. An empty pole has no verdict, nor has an unconfirmed photo. */
export function useSignVerdict(spot: Spot) {
  const { t } = useTranslation("signs");
  const now = useNow();
  const { signs, noPaymentSeen, photo } = usePole();
  const { placeIndex } = useSurroundings(spot);
  const reading = useMemo(
    () => readSignpost({ signs, noPaymentSeen }, placeIndex.zonesAt(spot)),
    [signs, noPaymentSeen, placeIndex, spot],
  );
  const text = signs
    .flatMap(({ face, faceUnread, symbols, scope }, at) => [
      faceUnread ? t("photo.unreadFace") : t(`faces.${face}.name`),
      ...reading.plates[at]!.lines.map((line) => line.text),
      ...(scope && symbols.length > 0 ? [t(`symbols.${scope}`)] : []),
      ...symbols.map((symbol) => t(`symbols.names.${symbol}`)),
    ])
    .join(", ");
  const placeRef = { spot, sign: reading.ruleSet };
  const place = usePlace(placeRef);
  if (!place || signs.length === 0 || photo?.awaits) return { text, verdict: null };

  const dieselTown = dieselTownAt(spot, place.timeline.vehicle);
  const cardFacts = { ...cardFactsOf(place, now), dieselTown };
  const questions = reading.plates.flatMap((plate, index) =>
    plate.questions.map((question): PoleQuestion => ({ ...question, index })),
  );
  return { text, verdict: { ...reading, questions, placeRef, place, cardFacts } };
}

export type SignVerdict = NonNullable<ReturnType<typeof useSignVerdict>["verdict"]>;
