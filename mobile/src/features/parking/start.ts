import { navigator } from "@/app/routes";
import { whenNavigable } from "@/app/when-navigable";
import { followAccount } from "@/features/account/followers";
import { useAccount } from "@/features/account/store";
import { i18n } from "@/i18n/language";
import { usePreferences } from "@/services/preferences";
import { services } from "@/services/services";
import { onWakeUp } from "@/services/wake-ups";
import { reconcileReminder } from "./reconcile";
import { forgetParking, receiveSessions } from "./session-actions";
import { useParking } from "./store";

function showSession() {
  // A driver whose time is running out has none for the welcome.
  usePreferences.setState({ onboarded: true });
  whenNavigable(() => navigator.navigate("Tabs", { screen: "Parking" }, { pop: true }));
}

export function startParking(signal: AbortSignal) {
  if (signal.aborted) return;
  const { reminders, clock } = services();
  const reconcile = () => void reconcileReminder();

  followAccount(signal, {
    path: "/sessions",
    receive: receiveSessions,
    forget() {
      forgetParking();
      return reconcileReminder();
    },
  });

  onWakeUp(signal, reconcile);
  i18n.on("languageChanged", reconcile);
  const stops = [
    () => i18n.off("languageChanged", reconcile),
    useParking.subscribe((now, before) => now.session !== before.session && reconcile()),
    useAccount.subscribe(
      (now, before) => now.user?.planStatus !== before.user?.planStatus && reconcile(),
    ),
    clock.onJump(reconcile),
    reminders.onTap(showSession),
  ];
  signal.addEventListener("abort", () => stops.forEach((stop) => stop()));
  reconcile();
}
