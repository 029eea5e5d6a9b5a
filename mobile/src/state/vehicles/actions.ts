import type { Vehicle, VehicleFields } from "@kvarter/core";
import { newId } from "@/services/new-id";
import { services } from "@/services/services";
import { queueWrite } from "@/services/write-queue";
import { updateUser, useAccount } from "../account/store";
import { registerSyncedStore } from "../sync/synced-stores";
import { useVehicleStore } from "./store";

export function startVehicles(signal: AbortSignal) {
  registerSyncedStore<Vehicle[]>(signal, {
    path: "/vehicles",
    receive: (vehicles) => void useVehicleStore.setState({ vehicles }),
    forget: () => void useVehicleStore.setState({ vehicles: null }),
  });
}

function changeList(change: (vehicles: Vehicle[]) => Vehicle[]) {
  useVehicleStore.setState(({ vehicles }) => ({ vehicles: change(vehicles ?? []) }));
}

/** Here as on the server, it becomes the active vehicle unless another one is. */
export function addVehicle(fields: VehicleFields) {
  const { user } = useAccount.getState();
  if (!user) return;
  const id = newId();
  const createdAt = new Date(services().clock.now()).toISOString();
  queueWrite({ method: "POST", path: "/vehicles", body: { id, ...fields } });
  changeList((vehicles) => [...vehicles, { id, userId: user.id, createdAt, ...fields }]);
  if (!user.activeVehicleId) updateUser({ activeVehicleId: id });
}

export function updateVehicle(id: string, fields: VehicleFields) {
  queueWrite({ method: "PATCH", path: `/vehicles/${id}`, body: fields });
  changeList((vehicles) => vehicles.map((one) => (one.id === id ? { ...one, ...fields } : one)));
}

/** No other vehicle takes over as the active one: its exemptions could be wrong for today's car. */
export function removeVehicle(id: string) {
  queueWrite({ method: "DELETE", path: `/vehicles/${id}`, ifPresent: true });
  changeList((vehicles) => vehicles.filter((one) => one.id !== id));
  if (useAccount.getState().user?.activeVehicleId === id) updateUser({ activeVehicleId: null });
}

export function chooseActiveVehicle(activeVehicleId: string | null) {
  queueWrite({ method: "PATCH", path: "/account", body: { activeVehicleId } });
  updateUser({ activeVehicleId });
}
