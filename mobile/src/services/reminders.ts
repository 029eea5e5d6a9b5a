import type { Instant } from "@kvarter/core";
import type { PermissionState } from "./position";

export interface ReminderText {
  title: string;
  body: string;
}

type ScheduleResult = { status: "scheduled"; id: string } | { status: "denied" };

/** How far a reminder can be relied on to come on time. */
export type Punctuality = "exact" | "may_be_late" | "only_while_open";

export interface Reminders {
  /** "undetermined" for as long as the app may ask. After that, only the settings can allow them. */
  permission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  punctuality(): Promise<Punctuality>;
  /** The remedy for "may_be_late". Opens the phone's settings, and resolves on return. */
  requestExactAlarms(): Promise<void>;
  /** Replaces the session's reminder for that moment. If `fireAt` has passed, it fires at once. */
  schedule(sessionId: string, fireAt: Instant, text: ReminderText): Promise<ScheduleResult>;
  /** Also takes the reminder off the screen if it has fired. */
  cancel(id: string): Promise<void>;
  /** The ids of the reminders that have yet to fire. */
  pending(): Promise<string[]>;
  /** Calls back when a reminder is tapped, also if that started the app. Returns the way to stop. */
  onTap(listener: () => void): () => void;
}
