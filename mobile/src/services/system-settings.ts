import { openSettings } from "expo-linking";

/** Null where the app cannot open them, so that no screen shows a dead link. */
export const openSystemSettings: (() => void) | null = () => void openSettings();
