import { hasRulesOf, isSession, plateLines, readSignpost, signOfStay } from "@kvarter/core";
import type { KeptSign } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { CardLine } from "@/shared/place/card-line";
import type { Place } from "@/shared/place/use-place";
import { canReport, reportAbout, useOpenReport } from "@/shared/sign/use-open-report";
import { useReadDate } from "@/shared/sign/use-read-date";
import { changeStay } from "@/state/stay/actions";
import type { ChosenSign } from "./use-chosen-sign";

export interface SignChoice {
  chosenSign: ChosenSign;
}

const MOST_LETTERS = 40;
const shortened = (words: string) =>
  words.length > MOST_LETTERS ? `${words.slice(0, MOST_LETTERS)}…` : words;

/** The offer of each kept sign, the way back from a sign, and the way to report one. */
export function useSignLines(place: Place, { chosenSign }: SignChoice): CardLine[] {
  const { t } = useTranslation(["reports", "place", "signs"]);
  const navigation = useNavigation();
  const openReport = useOpenReport();
  const readDate = useReadDate();
  const { stay, sign } = place;
  const { offered, choose } = chosenSign;

  function apply(kept: KeptSign) {
    if (!stay) return choose(kept);
    const { ruleSet } = readSignpost(kept.pole, place.placeIndex.zonesAt(place.spot));
    changeStay(stay, { sign: signOfStay(ruleSet) });
  }

  // A position cannot tell the sides of a street apart, so the driver chooses by the words.
  const wordsOn = ({ pole }: KeptSign) =>
    pole.signs
      .flatMap((posted) => [
        t(`signs:faces.${posted.face}.name`),
        ...plateLines(posted).map(({ text }) => text),
      ])
      .join(", ");

  const applied = sign && offered.find((kept) => hasRulesOf(kept, sign));
  const lines = offered
    .filter((kept) => kept !== applied)
    .map((kept): CardLine => {
      const read = t("kept.read", { date: readDate(kept) });
      const text = offered.length > 1 ? `${shortened(wordsOn(kept))} · ${read}` : read;
      return { rank: "sign", lead: t("kept.use"), text, onPress: () => apply(kept) };
    });
  if (applied) {
    const { lat, lng } = applied;
    lines.unshift({
      rank: "sign",
      lead: t("kept.read", { date: readDate(applied) }),
      text: t("kept.manage"),
      onPress: () => navigation.navigate("KeptSign", { spot: { lat, lng } }),
    });
  }

  // A sign takes one tap to apply, and so must take no more to take back. The arrival is kept.
  if (sign && !isSession(stay)) {
    const onPress = () => {
      choose(null);
      if (stay) changeStay(stay, { sign: null });
    };
    if (stay || sign === chosenSign.sign)
      lines.push({ rank: "quiet", text: t("place:wrongSign"), onPress });
  }

  if (canReport(place)) {
    const onPress = () => openReport(reportAbout(place));
    // Where the map says nothing, no sign can say something else.
    const invitation = place.zones.length > 0 ? "title" : "invitation";
    lines.push({ rank: "quiet", text: t(sign ? "tellUs" : invitation), onPress });
  }
  return lines;
}
