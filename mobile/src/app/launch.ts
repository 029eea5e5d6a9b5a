import { loadStoredState } from "@/services/stored-state";
import { startZoneCache } from "@/services/zone-cache/running-cache";
import { startAccount } from "@/state/account/start";
import { followPosition } from "@/state/focus";
import { startParking } from "@/state/stay/start";
import { startVehicles } from "@/state/vehicles/actions";
import { loadFonts } from "@/theme/fonts";
import { enableSpaceKey } from "./space-key";

/** Reads what the phone has stored and starts the background work, which runs until `signal` aborts. */
export async function launch(signal: AbortSignal) {
  startZoneCache(signal);
  followPosition(signal);
  enableSpaceKey(signal);
  // A font or a keychain that fails to load must not keep the rules from the driver.
  await Promise.allSettled([
    loadFonts(),
    loadStoredState().then(() => {
      // These go first, so that they take part in the account's first sync.
      startParking(signal);
      startVehicles(signal);
      return startAccount(signal);
    }),
  ]);
}
