import { useTranslation } from "react-i18next";
import { QuestionDialog } from "@/components/overlay";
import { openSystemSettings } from "@/services/system-settings";
import { useSettingsOffer } from "../locate";

const close = () => useSettingsOffer.setState({ shown: false });

function openSettings() {
  close();
  openSystemSettings?.();
}

export function LocationOffDialog() {
  const { t } = useTranslation(["map", "common"]);
  if (!useSettingsOffer().shown) return null;
  return (
    <QuestionDialog
      title={t("settingsOffer.title")}
      text={t("settingsOffer.text")}
      cancelLabel={t("settingsOffer.decline")}
      confirmLabel={t("common:openSettings")}
      onConfirm={openSettings}
      onClose={close}
    />
  );
}
