import { toast } from "@/components/toast";
import { i18n } from "@/i18n/language";
import { createState } from "@/services/app-state";
import { services } from "@/services/services";
import { openSystemSettings } from "@/services/system-settings";
import { refreshPosition, removePin, useFocus } from "@/state/focus";
import { presentScale, showPoint } from "./camera-store";

/** Whether the map is offering the way to the phone's settings. */
export const useSettingsOffer = createState({ shown: false });

/** A first refusal is taken as the answer. A driver who comes back learns where to change it. */
async function askForPosition() {
  const { position } = services();
  const wasRefused = (await position.permission()) === "denied";
  if ((await position.requestPermission()) === "granted") {
    removePin();
    await refreshPosition();
  } else if (openSystemSettings) {
    useSettingsOffer.setState({ shown: wasRefused });
  } else {
    toast({
      tone: "caution",
      title: i18n.t("map:blocked.title"),
      text: i18n.t("map:blocked.text"),
    });
  }
}

export async function locateMe() {
  const { fix } = useFocus.getState();
  if (!fix) return askForPosition();
  removePin();
  showPoint(fix, presentScale());
}
