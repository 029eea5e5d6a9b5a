import { DENMARK_BOUNDS, boundsContain } from "@kvarter/core";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoticeLine } from "@/components/notice";
import { usePhrases } from "@/hooks/use-phrases";
import { useLargeText, useShort } from "@/hooks/use-screen-size";
import { placePin, useFocus } from "@/state/focus";
import { useSession } from "@/state/stay/store";
import { corner } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { COPENHAGEN, showPoint } from "../camera-store";
import { locateMe } from "../locate";

/** Wider than a city block: the position may well be in another zone. */
const ROUGH_METERS = 60;
/** What the top bar, the banner, a pin and the lowest card take together. */
const ROOM_FOR_BANNER = 480;

function showCopenhagen() {
  placePin(COPENHAGEN.centre);
  showPoint(COPENHAGEN.centre);
}

function useNotice(room: number): ComponentProps<typeof NoticeLine> | null {
  const { t } = useTranslation("map");
  const { distance } = usePhrases();
  const [short, largeText, parked] = [useShort(), useLargeText(), useSession() !== null];
  // Then the banner gives way to the card, once there is one. "Locate me" does the same.
  const cramped = largeText || room < ROOM_FOR_BANNER || (parked && short);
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

/** `room` is the height of the page below the status bar. */
export function PositionNotice({ room }: { room: number }) {
  const { card } = usePalette();
  const notice = useNotice(room);
  if (!notice) return null;
  return (
    <View style={{ borderRadius: corner.control, backgroundColor: card }}>
      <NoticeLine {...notice} />
    </View>
  );
}
