import { MINUTE_MS, cellsAround, type LatLng, type Spot } from "@kvarter/core";
import { AppState } from "react-native";
import { createState } from "@/services/app-state";
import type { Fix } from "@/services/position";
import { services } from "@/services/services";
import { zoneCache } from "@/services/zone-cache/running-cache";

const PATIENCE_MS = 10_000;
/** After this long in the background, the driver may be streets away from either mark. */
const STALE_AFTER_MS = { fix: MINUTE_MS, pin: 10 * MINUTE_MS };

interface Focus {
  pin: LatLng | null;
  fix: Fix | null;
  /** Why there is no fix, for as long as there is none. */
  search: "searching" | "not_found" | "off";
}

export const useFocus = createState<Focus>(
  { pin: null, fix: null, search: "searching" },
  { belongsToPhone: ["fix", "search"] },
);

/** The spot that the card is about: the pin if there is one, or else the position. */
export function useFocusedSpot(): Spot | null {
  return useFocus(({ pin, fix }) => pin ?? fix);
}

const latest: Pick<Focus, "pin" | "fix"> = { pin: null, fix: null };

/** Reads the zones at the spot first, so that its mark and its card change in the same frame. */
function move<Mark extends keyof typeof latest>(mark: Mark, spot: (typeof latest)[Mark]) {
  latest[mark] = spot;
  const show = () => latest[mark] === spot && useFocus.setState({ [mark]: spot });
  const reading = spot && zoneCache().load(cellsAround(spot));
  if (reading) void reading.then(show);
  else show();
}

let pinnedAt = 0;

export function placePin({ lat, lng }: LatLng) {
  pinnedAt = services().clock.now();
  move("pin", { lat, lng });
}

/** Whether the driver may have driven on, and forgotten the pin. */
export function pinIsOld(): boolean {
  return useFocus.getState().pin !== null && services().clock.now() - pinnedAt > STALE_AFTER_MS.pin;
}

export function removePin() {
  move("pin", null);
}

function losePosition(search: Focus["search"]) {
  move("fix", null);
  useFocus.setState({ search });
}

let stopWatching = () => {};
let refreshes = 0;

/** Reads the permission again, and follows the position if it is given. */
export async function refreshPosition() {
  const { position } = services();
  const turn = ++refreshes;
  const permission = await position.permission();
  if (turn !== refreshes) return;
  stopWatching();
  if (permission !== "granted") return losePosition("off");

  useFocus.setState({ search: "searching" });
  const patience = setTimeout(() => useFocus.setState({ search: "not_found" }), PATIENCE_MS);
  const stop = position.watch((fix) => (fix ? move("fix", fix) : losePosition("not_found")));
  stopWatching = () => {
    stopWatching = () => {};
    clearTimeout(patience);
    stop();
  };
}

export function followPosition(signal: AbortSignal) {
  let leftAt = Infinity;
  void refreshPosition();
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "background") leftAt = Date.now();
    if (state !== "active") return;
    for (const mark of ["fix", "pin"] as const) {
      if (Date.now() - leftAt > STALE_AFTER_MS[mark]) move(mark, null);
    }
    leftAt = Infinity;
    void refreshPosition();
  });
  signal.addEventListener("abort", () => {
    subscription.remove();
    stopWatching();
  });
}
