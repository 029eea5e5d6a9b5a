import { hasPlan, type User, type Vehicle, type VehicleFields } from "@kvarter/core";
import { toast } from "@/components/toast";
import { i18n } from "@/i18n/language";
import { newId } from "@/services/new-id";
import { services } from "@/services/services";
import { queueWrite, recordIdOf, useWriteQueue, type Write } from "@/services/write-queue";
import { onUserChange, updateUser, useAccount } from "../account/store";
import { registerSyncedStore } from "../sync/synced-stores";
import { useVehicleStore } from "./store";

/** The list as it will be once the server has taken the write. */
function afterWrite(vehicles: Vehicle[], write: Write): Vehicle[] {
  const { user } = useAccount.getState();
  const id = recordIdOf(write);
  if (!user || !id || !write.path.startsWith("/vehicles")) return vehicles;
  const fields = write.body as VehicleFields;
  const others = vehicles.filter((one) => one.id !== id);
  const createdAt = new Date(services().clock.now()).toISOString();
  if (write.method === "POST") return [...others, { id, userId: user.id, createdAt, ...fields }];
  if (write.method === "DELETE") return others;
  return vehicles.map((one) => (one.id === id ? { ...one, ...fields } : one));
}

export function startVehicles(signal: AbortSignal) {
  registerSyncedStore<Vehicle[]>(signal, {
    path: "/vehicles",
    receive(onServer) {
      const { held } = useWriteQueue.getState();
      useVehicleStore.setState({ vehicles: held.reduce(afterWrite, onServer) });
    },
  });
}

function change(write: Write) {
  queueWrite(write);
  useVehicleStore.setState(({ vehicles }) => ({ vehicles: afterWrite(vehicles ?? [], write) }));
}

/** Here as on the server, it becomes the active vehicle unless another one is. */
export function addVehicle(fields: VehicleFields) {
  const { user } = useAccount.getState();
  if (!user) return;
  const id = newId();
  change({ method: "POST", path: "/vehicles", body: { id, ...fields } });
  if (!user.activeVehicleId) updateUser({ activeVehicleId: id });
}

/** Takes only what the driver changed, so that another phone's changes to the rest stand. */
export function updateVehicle(id: string, changes: Partial<VehicleFields>) {
  change({ method: "PATCH", path: `/vehicles/${id}`, body: changes });
}

/** No other vehicle takes over as the active one: its exemptions could be wrong for today's car. */
export function removeVehicle(id: string) {
  change({ method: "DELETE", path: `/vehicles/${id}`, ifPresent: true });
  if (useAccount.getState().user?.activeVehicleId === id) updateUser({ activeVehicleId: null });
}

export function chooseActiveVehicle(activeVehicleId: string | null) {
  queueWrite({ method: "PATCH", path: "/account", body: { activeVehicleId } });
  updateUser({ activeVehicleId });
}

/** Tells the driver if a sync has changed whose rules they see. */
export function announceActiveVehicle(before: User | null) {
  const { user } = useAccount.getState();
  if (!before || before.activeVehicleId === user?.activeVehicleId) return;
  if (!hasPlan(user, services().clock.now())) return;
  const active = useVehicleStore
    .getState()
    .vehicles?.find(({ id }) => id === user?.activeVehicleId);
  const title = active
    ? i18n.t("account:sync.nowActive", { name: active.name })
    : i18n.t("account:sync.noneActive");
  const text = i18n.t("account:sync.activeNote");
  const takeBack = toast({ tone: "caution", title, text, lasting: true });
  onUserChange(takeBack);
}
