import { isSession, stayGoesOn, termsHaveChanged } from "@kvarter/core";
import { toast } from "@/components/toast";
import { i18n } from "@/i18n/language";
import { services } from "@/services/services";
import { onWakeUp } from "@/services/wake-ups";
import { zoneCache } from "@/services/zone-cache/running-cache";
import { useCacheState } from "@/services/zone-cache/zone-cache";
import { useVehicleStore } from "../vehicles/store";
import { changeStay } from "./actions";
import { cellsOfStay } from "./rules";
import { termsInBrief } from "./stay-words";
import { useParking } from "./store";

function applyRules() {
  const now = services().clock.now();
  const before = useParking.getState().stay;
  if (!before || !stayGoesOn(before, now)) return;
  const after = changeStay(before, {});
  // A stay from before figures were kept has had none to change.
  const hadFigures = isSession(before) || before.followsRules;
  if (!hadFigures || !termsHaveChanged(before, after)) return;
  useParking.setState({ termsChanged: true });
  const [title, text] = [i18n.t("parking:changed.title"), termsInBrief(after, now)];
  const takeBack = toast({ tone: "caution", title, text, lasting: true });
  const stopWaiting = useParking.subscribe(({ termsChanged }) => {
    if (termsChanged) return;
    stopWaiting();
    takeBack();
  });
}

/** Keeps the stay's figures true to the zones, its vehicle and the date, until `signal` aborts. */
export function followRules(signal: AbortSignal) {
  let held: string[] = [];
  let release = () => {};
  // A sync hands over the session and the vehicles one after the other, and both must be in.
  const soon = () => void Promise.resolve().then(() => signal.aborted || applyRules());

  function followStay({ stay } = useParking.getState()) {
    release();
    held = stay ? cellsOfStay(stay) : [];
    release = zoneCache().hold(held);
    soon();
  }

  onWakeUp(signal, soon);
  const stops = [
    services().clock.onJump(soon),
    () => release(),
    useParking.subscribe((now, before) => now.stay !== before.stay && followStay()),
    useVehicleStore.subscribe(soon),
    useCacheState.subscribe((now, before) => {
      const reread = held.some((name) => now.cells.get(name) !== before.cells.get(name));
      if (reread || now.coverage.state !== before.coverage.state) soon();
    }),
  ];
  signal.addEventListener("abort", () => stops.forEach((stop) => stop()));
  followStay();
}
