import * as Notifications from "expo-notifications";
import type { Reminders } from "@/services/reminders";

export function createDeviceReminders(): Reminders {
  return {
    permission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
  };
}
