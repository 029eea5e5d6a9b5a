import { i18n } from "@/i18n/language";
import { navigator, whenNavigable } from "@/navigation/navigator";
import { usePreferences } from "@/services/preferences";
import { services } from "@/services/services";
import { onWakeUp } from "@/services/wake-ups";
import { useAccount } from "../account/store";
import { registerSyncedStore } from "../sync/synced-stores";
import { receiveSessions, takeRefusedStart } from "./actions";
import { followRules } from "./follow-rules";
import { reconcileReminder } from "./reminder";
import { currentSession, useParking } from "./store";

function showSession() {
  // A driver whose time is running out has none for the welcome.
  usePreferences.setState({ onboarded: true });
  whenNavigable(() => navigator.navigate("Tabs", { screen: "Parking" }, { pop: true }));
}

export function startParking(signal: AbortSignal) {
  if (signal.aborted) return;
  const { reminders, clock } = services();
  const reconcile = () => void reconcileReminder();

  registerSyncedStore(signal, {
    path: "/sessions",
    receive: receiveSessions,
    takeRefusal: takeRefusedStart,
  });

  followRules(signal);
  onWakeUp(signal, reconcile);
  i18n.on("languageChanged", reconcile);
  const stops = [
    () => i18n.off("languageChanged", reconcile),
    useParking.subscribe(
      (now, before) => currentSession(now) !== currentSession(before) && reconcile(),
    ),
    useAccount.subscribe(
      (now, before) => now.user?.planStatus !== before.user?.planStatus && reconcile(),
    ),
    clock.onJump(reconcile),
    reminders.onTap(showSession),
  ];
  signal.addEventListener("abort", () => stops.forEach((stop) => stop()));
  reconcile();
}
