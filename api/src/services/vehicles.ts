import { randomUUID } from "node:crypto";
import { VEHICLES_PER_ACCOUNT } from "@kvarter/core";
import type { Instant, VehicleFields, VehicleRequest } from "@kvarter/core";
import { Refusal } from "../errors.ts";
import type { DriverRecords, OwnRecords } from "../repositories/driver-records.ts";
import { userAt } from "./accounts.ts";

/** Another user's vehicle is refused in the same words as one that does not exist. */
async function ownVehicle(own: OwnRecords, id: string) {
  const vehicle = await own.vehicles.find(id);
  if (!vehicle) throw new Refusal("not_found", "You have no such vehicle.");
  return vehicle;
}

export function vehicles({ driverRecords, now }: { driverRecords: DriverRecords; now(): Instant }) {
  return {
    list: (userId: string) => driverRecords.of(userId).vehicles.list(),
    read: (userId: string, id: string) => ownVehicle(driverRecords.of(userId), id),

    add: (userId: string, { id = randomUUID(), ...fields }: VehicleRequest) =>
      driverRecords.change(userId, async (own, account) => {
        const owned = await own.vehicles.list();
        const replayed = owned.find((vehicle) => vehicle.id === id);
        if (replayed) return replayed;
        if (owned.length >= VEHICLES_PER_ACCOUNT) {
          throw new Refusal(
            "conflict",
            `An account holds at most ${VEHICLES_PER_ACCOUNT} vehicles.`,
          );
        }
        await own.takeId(id);
        if (!account.activeVehicleId) await own.amendAccount({ activeVehicleId: id });
        return own.vehicles.insert({ ...fields, id, createdAt: new Date(now()).toISOString() });
      }),

    change: (userId: string, id: string, fields: Partial<VehicleFields>) =>
      driverRecords.change(userId, async (own) =>
        own.vehicles.replace({ ...(await ownVehicle(own, id)), ...fields }),
      ),

    /** No other vehicle takes over: rules tailored to a car that nobody chose could earn a fine. */
    remove: (userId: string, id: string) =>
      driverRecords.change(userId, async (own, account) => {
        await ownVehicle(own, id);
        await own.vehicles.remove(id);
        if (account.activeVehicleId === id) await own.amendAccount({ activeVehicleId: null });
      }),

    choose: (userId: string, activeVehicleId: string | null) =>
      driverRecords.change(userId, async (own) => {
        if (activeVehicleId) await ownVehicle(own, activeVehicleId);
        return userAt(await own.amendAccount({ activeVehicleId }), now());
      }),
  };
}
