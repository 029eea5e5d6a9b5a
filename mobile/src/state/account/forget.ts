import { closePages } from "@/navigation/navigator";
import { forgetPersonalState } from "@/services/app-state";
import { tokenStore } from "@/services/token-store";
import { reconcileReminder } from "../stay/reminder";

/** Leaves nothing on the phone about the driver. One part failing does not spare the others. */
export async function forgetAccount() {
  forgetPersonalState();
  closePages();
  await Promise.allSettled([tokenStore.erase(), reconcileReminder()]);
}
