import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "@/i18n/language";
import { systemClock } from "@/services/clock";
import type { PermissionState } from "@/services/position";
import type { Reminders } from "@/services/reminders";

const channelId = "parking-reminders";

/** A date that passes on its way to the system is dropped by Android and refused by iOS. */
const SHORTEST_WAIT_MS = 2000;

/** Android asks for permission only once a channel exists, and the driver can switch it off alone. */
async function openChannel(): Promise<boolean> {
  if (Platform.OS !== "android") return true;
  const channel = await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t("notification.channel", { ns: "parking" }),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function permission(): Promise<PermissionState> {
  if (!(await openChannel())) return "denied";
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 says "denied" before it has ever asked.
  return !granted && canAskAgain ? "undetermined" : status;
}

/** Notifications that the phone itself holds, so they fire offline and with the app closed. */
export function createDeviceReminders(clock = systemClock): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Without the sound, Android shows no banner over the open app.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission,

    async requestPermission() {
      if (!(await openChannel())) return "denied";
      return (await Notifications.requestPermissionsAsync()).status;
    },

    async punctuality() {
      const { granted } = await Notifications.getExactAlarmPermissionsAsync();
      return granted ? "exact" : "may_be_late";
    },

    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },

    async schedule(sessionId, fireAt, text) {
      if ((await permission()) !== "granted") return { status: "denied" };
      const identifier = `${sessionId}/${fireAt}`;
      const waitMs = fireAt - clock.now();
      const atOnce = waitMs < SHORTEST_WAIT_MS;
      // On Android, a notification that is shown at once leaves an alarm of the same id standing.
      if (atOnce) await Notifications.cancelScheduledNotificationAsync(identifier);
      const id = await Notifications.scheduleNotificationAsync({
        identifier,
        content: { ...text, sound: true, interruptionLevel: "timeSensitive" },
        trigger: atOnce
          ? { channelId }
          : {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: Date.now() + waitMs,
              channelId,
              delivery: "alarmClock",
            },
      });
      return { status: "scheduled", id };
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    onTap(listener) {
      const answer = () => {
        Notifications.clearLastNotificationResponse();
        listener();
      };
      if (Notifications.getLastNotificationResponse()) answer();
      const subscription = Notifications.addNotificationResponseReceivedListener(answer);
      return () => subscription.remove();
    },
  };
}
