import { toast } from "@/components/toast";
import { systemClock } from "@/services/clock";
import type { PermissionState } from "@/services/position";
import type { Reminders, ReminderText } from "@/services/reminders";

async function permission(): Promise<PermissionState> {
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

/** A browser cannot hold a notification for later, so these are timers that end with the page. */
export function createDeviceReminders(clock = systemClock): Reminders {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const shown = new Map<string, (() => void)[]>();
  const tapListeners = new Set<() => void>();

  function show(id: string, { title, body }: ReminderText) {
    timers.delete(id);
    const removers: (() => void)[] = [toast({ tone: "caution", title, text: body, lasting: true })];
    shown.set(id, removers);
    try {
      const notification = new Notification(title, { body, tag: id, requireInteraction: true });
      notification.onclick = () => {
        window.focus();
        tapListeners.forEach((listener) => listener());
      };
      removers.push(() => notification.close());
    } catch {
      // Browsers on phones let only a service worker notify, which leaves the toast.
    }
  }

  return {
    permission,
    async requestPermission() {
      if ((await permission()) === "undetermined") await Notification.requestPermission();
      return permission();
    },
    punctuality: async () => "only_while_open",
    requestExactAlarms: async () => {},
    async schedule(sessionId, fireAt, text) {
      if ((await permission()) !== "granted") return { status: "denied" };
      const id = `${sessionId}/${fireAt}`;
      clearTimeout(timers.get(id));
      const timer = setTimeout(() => show(id, text), fireAt - clock.now());
      timers.set(id, timer);
      return { status: "scheduled", id };
    },
    async cancel(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
      shown.get(id)?.forEach((remove) => remove());
      shown.delete(id);
    },
    pending: async () => [...timers.keys()],
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
