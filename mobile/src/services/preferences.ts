import type { LeadMinutes } from "@kvarter/core";
import type { Language } from "@kvarter/phrasebook";
import { createStoredState } from "./stored-state";

interface Preferences {
  theme: "system" | "dark" | "light";
  language: "system" | Language;
  onboarded: boolean;
  leadMinutes: LeadMinutes;
}

/** Choices that belong to the phone, so they outlive a sign-out. */
export const usePreferences = createStoredState<Preferences>("preferences", {
  theme: "system",
  language: "system",
  onboarded: false,
  leadMinutes: 15,
});
