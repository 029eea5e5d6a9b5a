import { type BayHolder, type LatLng, type PrivateCarPark } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { usePhrases } from "@/hooks/use-phrases";
import { LINE_RANKS, type CardLine, type CardSubject } from "@/shared/place/card-line";
import { useBayLine } from "@/shared/place/use-bay-line";
import { useOfflineNote } from "@/shared/place/use-offline-note";
import { useSavingLine } from "../components/nearby/use-saving-line";
import { useSignLines, type SignChoice } from "./use-sign-lines";

interface Handlers extends SignChoice {
  onShowSpot(spot: LatLng): void;
  onClaimBay(holder: BayHolder | null): void;
}

/** All that the card has to say besides its answer. A new line is one more entry in this list. */
export function useCardLines(
  subject: CardSubject,
  { onShowSpot, onClaimBay, ...signChoice }: Handlers,
) {
  const offline = useOfflineNote();
  const lines: (CardLine | null)[] = [
    ...useSurroundingLines(subject, onShowSpot),
    useBayLine(subject.place, subject.facts.at, onClaimBay),
    useSavingLine(subject),
    offline ? { rank: "quiet", text: offline } : null,
    ...useSignLines(subject.place, signChoice),
  ];
  return {
    ranked: lines
      .filter((line) => line !== null && line.rank !== "quiet")
      .sort((a, b) => LINE_RANKS.indexOf(a.rank) - LINE_RANKS.indexOf(b.rank)),
    quiet: lines.filter((line) => line?.rank === "quiet"),
  };
}

function useSurroundingLines({ facts }: CardSubject, onShowSpot: Handlers["onShowSpot"]) {
  const phrases = usePhrases();
  const navigation = useNavigation();
  const { neighbour, carParks, at } = facts;
  const open = ({ location, id }: PrivateCarPark) =>
    navigation.navigate("CarParkDetail", { spot: location, carParkId: id });

  const lines = carParks.map((near): CardLine => ({
    rank: "car_park",
    text: phrases.nearbyCarPark(near),
    onPress: () => open(near.carPark),
  }));
  if (neighbour) {
    const { carPark, spot } = neighbour.place;
    const onPress = () => (carPark ? open(carPark) : onShowSpot(spot));
    lines.push({ rank: "warning", text: phrases.neighbour(neighbour, at), onPress });
  }
  return lines;
}
