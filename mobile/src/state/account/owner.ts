import { useWriteQueue } from "@/services/write-queue";
import { currentSession } from "../stay/store";
import { useVehicleStore } from "../vehicles/store";
import { useAccount } from "./store";

// Neither asks the stored user alone, so that damage to it does not cost the rest.

export function holdsAccountData(): boolean {
  return (
    ownerId() !== undefined ||
    useVehicleStore.getState().vehicles !== null ||
    useWriteQueue.getState().writes.length > 0
  );
}

/** The account whose data this phone holds. */
export function ownerId(): string | undefined {
  return (
    useAccount.getState().user?.id ??
    currentSession()?.userId ??
    useVehicleStore.getState().vehicles?.[0]?.userId
  );
}
