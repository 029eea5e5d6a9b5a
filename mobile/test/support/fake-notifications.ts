// The phone's notification centre. Like the real one, it outlives a restart of the app.
import { Platform } from "react-native";

const onAndroid = () => Platform.OS === "android";
const tapListeners = new Set();
let alarms, delivered, lastTap;

function deliverDue() {
  for (const [id, request] of alarms) {
    if (request.trigger.date > Date.now() || notifications.stalled) continue;
    alarms.delete(id);
    delivered.push(request);
  }
}

export const notifications = {
  waiting: () => (deliverDue(), [...alarms.values()]),
  /** The text of each one that has appeared, in order. */
  shown: () => (deliverDue(), delivered.map(({ content: { title, body } }) => ({ title, body }))),
  tap() {
    lastTap = { notification: { request: delivered.at(-1) } };
    tapListeners.forEach((listener) => listener(lastTap));
  },
};

export function resetNotifications() {
  [alarms, delivered, lastTap] = [new Map(), [], null];
  Object.assign(notifications, {
    permission: "granted",
    /** What the driver says when asked. */
    answer: "granted",
    exactAlarms: true,
    channelBlocked: false,
    /** After a force stop, Android still lists a request whose alarm is gone. */
    stalled: false,
    broken: false,
  });
}

async function getPermissionsAsync() {
  const { permission } = notifications;
  const canAskAgain = permission !== "denied";
  const status = permission === "undetermined" && onAndroid() ? "denied" : permission;
  return { status, granted: status === "granted", canAskAgain };
}

export const library = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: (handler) => (notifications.foregroundHandler = handler),
  setNotificationChannelAsync: async (id, channel) =>
    (notifications.channel = {
      id,
      ...channel,
      ...(notifications.channelBlocked && { importance: 2 }),
    }),
  getPermissionsAsync,
  requestPermissionsAsync() {
    if (notifications.permission === "undetermined")
      notifications.permission = notifications.answer;
    return getPermissionsAsync();
  },
  getExactAlarmPermissionsAsync: async () => ({
    granted: notifications.exactAlarms || !onAndroid(),
  }),
  requestExactAlarmPermissionsAsync: async () => ({ granted: (notifications.exactAlarms = true) }),
  async scheduleNotificationAsync(request) {
    if (notifications.broken) throw new Error("Failed to schedule the notification.");
    deliverDue();
    const { identifier, trigger } = request;
    if (trigger?.type !== "date") delivered.push(request);
    else if (trigger.date > Date.now()) {
      alarms.set(identifier, { ...request, exact: notifications.exactAlarms || !onAndroid() });
    }
    return identifier;
  },
  async cancelScheduledNotificationAsync(id) {
    deliverDue();
    alarms.delete(id);
  },
  dismissNotificationAsync: async () => {},
  getAllScheduledNotificationsAsync: async () => notifications.waiting(),
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => (lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
