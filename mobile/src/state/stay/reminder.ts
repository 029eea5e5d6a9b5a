import { hasPlan, planReminder, timesOf } from "@kvarter/core";
import { create } from "zustand";
import type { PermissionState } from "@/services/position";
import type { Punctuality } from "@/services/reminders";
import { services } from "@/services/services";
import { useAccount } from "../account/store";
import { reminderText } from "./reminder-text";
import { useParking } from "./store";

interface ReminderHealth {
  /** Null until the phone has answered. */
  permission: PermissionState | null;
  punctuality: Punctuality;
  failed: boolean;
}

export const useReminderHealth = create<ReminderHealth>(() => ({
  permission: null,
  punctuality: "exact",
  failed: false,
}));

async function dropReminders(pending: string[]) {
  const given = useParking.getState().reminder;
  for (const id of new Set(given ? [given.id, ...pending] : pending)) {
    await services().reminders.cancel(id);
  }
  if (given) useParking.setState({ reminder: null });
}

async function matchSession() {
  const { reminders, clock } = services();
  const pending = await reminders.pending();
  const { session, reminder } = useParking.getState();
  const planned = session && planReminder(timesOf(session), session);
  if (!planned) return dropReminders(pending);

  const given = reminder?.sessionId === session.id ? reminder : null;
  if (!given) await dropReminders(pending);

  const now = clock.now();
  if (given?.fireAt === planned.fireAt) {
    if (given.fireAt <= now && !pending.includes(given.id)) return;
    // Setting it again mends an alarm that Android cleared, and takes up a new language or permission.
  } else {
    if (planned.deadline <= now || !hasPlan(useAccount.getState().user, now)) return;
    if (given) await dropReminders(pending);
  }
  const { fireAt } = planned;
  const result = await reminders.schedule(session.id, fireAt, reminderText(session, planned, now));
  if (result.status === "scheduled") {
    useParking.setState({ reminder: { id: result.id, sessionId: session.id, fireAt } });
  }
}

async function reconcileOnce() {
  const { reminders } = services();
  try {
    const permission = await reminders.permission();
    useReminderHealth.setState({ permission, punctuality: await reminders.punctuality() });
    await matchSession();
    useReminderHealth.setState({ failed: false });
  } catch {
    useReminderHealth.setState({ failed: true });
  }
}

let lastInLine = Promise.resolve();

/** Leaves the phone with the session's reminder and no other. It never waits for the server. */
export function reconcileReminder(): Promise<void> {
  return (lastInLine = lastInLine.then(reconcileOnce));
}

export function askForReminders() {
  void services().reminders.requestPermission().then(reconcileReminder, reconcileReminder);
}

export function askForExactAlarms() {
  void services().reminders.requestExactAlarms().then(reconcileReminder, reconcileReminder);
}
