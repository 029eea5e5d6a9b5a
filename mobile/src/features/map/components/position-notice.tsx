import { DENMARK_BOUNDS, boundsContain } from "@kvarter/core";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { NoticeLine } from "@/components/notice";
import { usePhrases } from "@/hooks/use-phrases";
import { placePin, useFocus } from "@/state/focus";
import { useSession } from "@/state/stay/store";
import { TIGHT_TEXT_SCALE, corner } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { COPENHAGEN, showPoint } from "../camera-store";
import { locateMe } from "../locate";

/** Wider than a city block: the position may well be in another zone. */
const ROUGH_METERS = 60;
const SHORT_SCREEN = 700;

function showCopenhagen() {
  placePin(COPENHAGEN.centre);
  showPoint(COPENHAGEN.centre);
}

function useNotice(): ComponentProps<typeof NoticeLine> | null {
  const { t } = useTranslation("map");
  const { distance } = usePhrases();
  const { fontScale, height } = useWindowDimensions();
  const parked = useSession() !== null;
  // Then the banner gives way to the card, once there is one.
  const cramped = fontScale > TIGHT_TEXT_SCALE || (parked && height < SHORT_SCREEN);
  const off = useFocus(({ search, pin }) => search === "off" && !(pin && cramped));
  const fix = useFocus(({ pin, fix }) => (pin ? null : fix));
  if (off) {
    return { tone: "caution", icon: "navigate-outline", text: t("locationOff"), onPress: locateMe };
  }
  if (fix && !boundsContain(DENMARK_BOUNDS, fix)) {
    return { tone: "info", icon: "earth-outline", text: t("abroad"), onPress: showCopenhagen };
  }
  if (fix && fix.accuracyMeters > ROUGH_METERS) {
    return { tone: "caution", text: t("rough", { distance: distance(fix.accuracyMeters) }) };
  }
  return null;
}

export function PositionNotice() {
  const { card } = usePalette();
  const notice = useNotice();
  if (!notice) return null;
  return (
    <View style={{ borderRadius: corner.control, backgroundColor: card }}>
      <NoticeLine {...notice} />
    </View>
  );
}
