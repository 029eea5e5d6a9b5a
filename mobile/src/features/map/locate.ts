import { toast } from "@/components/toast";
import { i18n } from "@/i18n/language";
import { services } from "@/services/services";
import { openSystemSettings } from "@/services/system-settings";
import { refreshPosition, removePin, useFocus } from "@/state/focus";
import { showPoint, useCamera } from "./camera-store";

/** Returns to the position. Once the phone has stopped asking for it, only its settings can help. */
export async function locateMe() {
  const { fix } = useFocus.getState();
  if (fix) {
    removePin();
    showPoint(fix, useCamera.getState().settled.metersPerPoint);
  } else if ((await services().position.requestPermission()) === "granted") {
    removePin();
    await refreshPosition();
  } else if (openSystemSettings) {
    openSystemSettings();
  } else {
    toast({
      tone: "caution",
      title: i18n.t("map:blocked.title"),
      text: i18n.t("map:blocked.text"),
    });
  }
}
