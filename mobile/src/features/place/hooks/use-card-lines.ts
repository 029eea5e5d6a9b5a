import { isSession, type BayHolder, type LatLng, type PrivateCarPark } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/hooks/use-phrases";
import { LINE_RANKS, type CardLine, type CardSubject } from "@/shared/place/card-line";
import { useBayLine } from "@/shared/place/use-bay-line";
import { useOfflineNote } from "@/shared/place/use-offline-note";
import { changeStay } from "@/state/stay/actions";
import { useSavingLine } from "../components/nearby/use-saving-line";

interface Handlers {
  onShowSpot(spot: LatLng): void;
  onClaimBay(holder: BayHolder | null): void;
}

/** All that the card has to say besides its answer. A new line is one more entry in this list. */
export function useCardLines(subject: CardSubject, { onShowSpot, onClaimBay }: Handlers) {
  const offline = useOfflineNote();
  const lines: (CardLine | null)[] = [
    ...useSurroundingLines(subject, onShowSpot),
    useBayLine(subject.place, subject.facts.at, onClaimBay),
    useSavingLine(subject),
    offline ? { rank: "quiet", text: offline } : null,
    useWrongSignLine(subject),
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

/** A limit takes one tap to enter, and so must take no more to take back. The arrival is kept. */
function useWrongSignLine({ place: { stay } }: CardSubject): CardLine | null {
  const { t } = useTranslation("place");
  if (!stay?.sign || isSession(stay)) return null;
  return { rank: "quiet", text: t("wrongSign"), onPress: () => changeStay(stay, { sign: null }) };
}
