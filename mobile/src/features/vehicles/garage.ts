import type { Vehicle, VehicleFields } from "@kvarter/core";
import { followAccount } from "@/features/account/followers";
import { amendUser, useAccount } from "@/features/account/store";
import { newId } from "@/services/new-id";
import { services } from "@/services/services";
import { queueWrite } from "@/services/write-queue";
import { useGarage } from "./store";

export function followVehicles(signal: AbortSignal) {
  followAccount<Vehicle[]>(signal, {
    path: "/vehicles",
    receive: (vehicles) => void useGarage.setState({ vehicles }),
    forget: () => void useGarage.setState({ vehicles: null }),
  });
}

function changeList(change: (vehicles: Vehicle[]) => Vehicle[]) {
  useGarage.setState(({ vehicles }) => ({ vehicles: change(vehicles ?? []) }));
}

/** Here as on the server, it becomes the active vehicle unless another one is. */
export function addToGarage(fields: VehicleFields) {
  const { user } = useAccount.getState();
  if (!user) return;
  const id = newId();
  const createdAt = new Date(services().clock.now()).toISOString();
  queueWrite({ method: "POST", path: "/vehicles", body: { id, ...fields } });
  changeList((vehicles) => [...vehicles, { id, userId: user.id, createdAt, ...fields }]);
  if (!user.activeVehicleId) amendUser({ activeVehicleId: id });
}

export function amendVehicle(id: string, fields: VehicleFields) {
  queueWrite({ method: "PATCH", path: `/vehicles/${id}`, body: fields });
  changeList((vehicles) => vehicles.map((one) => (one.id === id ? { ...one, ...fields } : one)));
}

/** No other vehicle takes over as the active one: its exemptions could be wrong for today's car. */
export function removeFromGarage(id: string) {
  queueWrite({ method: "DELETE", path: `/vehicles/${id}`, ifPresent: true });
  changeList((vehicles) => vehicles.filter((one) => one.id !== id));
  if (useAccount.getState().user?.activeVehicleId === id) amendUser({ activeVehicleId: null });
}

export function chooseActiveVehicle(activeVehicleId: string | null) {
  queueWrite({ method: "PATCH", path: "/account", body: { activeVehicleId } });
  amendUser({ activeVehicleId });
}
