import { isSession, rulesFingerprint, signOfStay, type KeptSign } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { CardLine } from "@/shared/place/card-line";
import type { Place } from "@/shared/place/use-place";
import { canReport, reportAbout, useOpenReport } from "@/shared/sign/use-open-report";
import { useReadDate } from "@/shared/sign/use-read-date";
import { changeStay } from "@/state/stay/actions";
import type { KeptReading } from "./use-kept-reading";

export interface SignChoice {
  reading: KeptReading;
  onChooseSign(kept: KeptSign | null): void;
}

/** The offer of a kept sign, the way back from a sign, and the way to report one. */
export function useSignLines(place: Place, { reading, onChooseSign }: SignChoice): CardLine[] {
  const { t } = useTranslation(["reports", "place"]);
  const navigation = useNavigation();
  const openReport = useOpenReport();
  const readDate = useReadDate();
  const { stay, sign } = place;
  const lines: CardLine[] = [];

  if (reading) {
    const { kept } = reading;
    const date = readDate(kept);
    const applied = sign && rulesFingerprint(sign.rules) === rulesFingerprint(reading.sign.rules);
    lines.push(
      applied
        ? {
            rank: "sign",
            lead: t("kept.read", { date }),
            text: t("kept.manage"),
            onPress: () =>
              navigation.navigate("KeptSign", { spot: { lat: kept.lat, lng: kept.lng } }),
          }
        : {
            rank: "sign",
            lead: t("kept.use"),
            text: t("kept.read", { date }),
            onPress: () =>
              stay ? changeStay(stay, { sign: signOfStay(reading.sign) }) : onChooseSign(kept),
          },
    );
  }

  // A sign takes one tap to apply, and so must take no more to take back. The arrival is kept.
  if (sign && !isSession(stay)) {
    const onPress = () => {
      onChooseSign(null);
      if (stay) changeStay(stay, { sign: null });
    };
    if (stay || sign === reading?.sign)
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
