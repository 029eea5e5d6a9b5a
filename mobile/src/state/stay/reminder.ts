import { hasPlan, planReminders, timesOf } from "@kvarter/core";
import { shallow } from "zustand/shallow";
import { createState } from "@/services/app-state";
import type { PermissionState } from "@/services/position";
import type { Punctuality } from "@/services/reminders";
import { services } from "@/services/services";
import { useAccount } from "../account/store";
import { reminderText } from "./stay-words";
import { currentSession, useParking } from "./store";

interface ReminderHealth {
  /** Null until the phone has answered. */
  permission: PermissionState | null;
  punctuality: Punctuality;
  failed: boolean;
}

export const useReminderHealth = createState<ReminderHealth>(
  { permission: null, punctuality: "exact", failed: false },
  { belongsToPhone: true },
);

type Given = ReturnType<typeof useParking.getState>["reminders"];

/** Cancels each reminder that the phone holds or shows, apart from `kept`. */
async function keepOnly(kept: Given, pending: string[] = []) {
  const given = useParking.getState().reminders;
  for (const id of new Set([...given.map((one) => one.id), ...pending])) {
    if (!kept.some((one) => one.id === id)) await services().reminders.cancel(id);
  }
  if (!shallow(given, kept)) useParking.setState({ reminders: kept });
}

async function matchSession() {
  const { reminders, clock } = services();
  const pending = await reminders.pending();
  const session = currentSession();
  if (!session) return keepOnly([], pending);

  const now = clock.now();
  const plan = planReminders(timesOf(session), session);
  const given = useParking.getState().reminders.filter((one) => one.sessionId === session.id);
  // A reminder that is running follows its deadline also once the plan has ended.
  const maySet = given.length > 0 || hasPlan(useAccount.getState().user, now);
  let kept = given.filter((one) => plan.some(({ fireAt }) => fireAt === one.fireAt));
  await keepOnly(kept, pending);

  for (const planned of plan) {
    const { fireAt, deadline } = planned;
    const same = kept.find((one) => one.fireAt === fireAt);
    // Setting it again mends an alarm that Android cleared, and takes up a new language or permission.
    const due = same ? fireAt > now || pending.includes(same.id) : maySet && deadline > now;
    if (!due) continue;
    const result = await reminders.schedule(
      session.id,
      fireAt,
      reminderText(session, planned, now),
    );
    if (result.status !== "scheduled" || result.id === same?.id) continue;
    kept = [
      ...kept.filter((one) => one !== same),
      { id: result.id, sessionId: session.id, fireAt },
    ];
    await keepOnly(kept);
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

/** Leaves the phone with the session's reminders and no other. It never waits for the server. */
export function reconcileReminder(): Promise<void> {
  return (lastInLine = lastInLine.then(reconcileOnce));
}

export function askForReminders() {
  void services().reminders.requestPermission().then(reconcileReminder, reconcileReminder);
}

export function askForExactAlarms() {
  void services().reminders.requestExactAlarms().then(reconcileReminder, reconcileReminder);
}
