import { startAccount } from "@/features/account/start";
import { startMap } from "@/features/map/start";
import { startParking } from "@/features/parking/start";
import { loadStoredState } from "@/services/stored-state";
import { loadFonts } from "@/theme/fonts";
import { followSpaceKey } from "./space-key";

/** Reads what the phone has stored and starts the background work, which runs until `signal` aborts. */
export async function launch(signal: AbortSignal) {
  startMap(signal);
  followSpaceKey(signal);
  // A font or a keychain that fails to load must not keep the rules from the driver.
  await Promise.allSettled([
    loadFonts(),
    loadStoredState().then(() => {
      // Parking goes first, so that it takes part in the account's first sync.
      startParking(signal);
      return startAccount(signal);
    }),
  ]);
}
