import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { openSystemSettings } from "@/services/system-settings";
import {
  askForExactAlarms,
  askForReminders,
  reconcileReminder,
  useReminderHealth,
} from "@/state/stay/reminder";

type Obstacle = NonNullable<ReturnType<typeof useReminderObstacle>>;

const refresh = () => void reconcileReminder();

/** What stands between the driver and a reminder that comes on time, if anything. */
export function useReminderObstacle() {
  useFocusEffect(refresh);
  return useReminderHealth(({ permission, punctuality, failed }) => {
    if (permission === "denied" || permission === "undetermined") return permission;
    if (failed) return "failed";
    return punctuality === "exact" ? null : punctuality;
  });
}

export function ReminderNotice({ obstacle }: { obstacle: Obstacle }) {
  const { t } = useTranslation(["parking", "common"]);
  const off = {
    tone: "caution",
    icon: "notifications-off-outline",
    title: t("off.title"),
  } as const;
  switch (obstacle) {
    case "undetermined":
      return (
        <Notice
          {...off}
          note={t("off.unasked")}
          action={{ label: t("off.turnOn"), onPress: askForReminders }}
        />
      );
    case "denied":
      if (!openSystemSettings) return <Notice {...off} note={t("off.inBrowser")} />;
      return (
        <Notice
          {...off}
          note={t("off.inSettings")}
          action={{ label: t("common:openSettings"), onPress: openSystemSettings }}
        />
      );
    case "failed":
      return (
        <Notice
          tone="bad"
          title={t("failed.title")}
          note={t("failed.note")}
          action={{ label: t("common:retry"), onPress: refresh }}
        />
      );
    case "may_be_late":
      return (
        <Notice
          tone="caution"
          icon="alarm-outline"
          title={t("late.title")}
          note={t("late.note")}
          action={{ label: t("common:openSettings"), onPress: askForExactAlarms }}
        />
      );
    case "only_while_open":
      return (
        <Notice
          tone="info"
          icon="browsers-outline"
          title={t("browser.title")}
          note={t("browser.note")}
        />
      );
  }
}
