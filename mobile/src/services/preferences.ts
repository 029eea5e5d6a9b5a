import { LEAD_MINUTES } from "@kvarter/core";
import * as v from "valibot";
import { createStoredState } from "./stored-state";

export const usePreferences = createStoredState("preferences", {
  belongsToPhone: true,
  fields: {
    theme: v.fallback(v.picklist(["system", "dark", "light"]), "system"),
    language: v.fallback(v.picklist(["system", "en", "da"]), "system"),
    onboarded: v.fallback(v.boolean(), false),
    leadMinutes: v.fallback(v.picklist(LEAD_MINUTES), 15),
  },
});
