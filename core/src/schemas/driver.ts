import * as v from "valibot";
import { FUELS, LEAD_MINUTES, VEHICLE_SIZES } from "../model/driver.ts";
import { between, timestamp } from "./fields.ts";

const uuid = v.pipe(v.string(), v.uuid());
const label = v.pipe(v.string(), v.maxLength(200));
const reference = v.pipe(label, v.nonEmpty());

export const userSchema = v.object({
  id: uuid,
  email: v.string(),
  createdAt: timestamp,
  trialEndsAt: timestamp,
  planStatus: v.picklist(["trial", "active", "expired", "none"]),
  /** Now or earlier. Tells an ended subscription from an ended trial. */
  hasSubscribed: v.boolean(),
  activeVehicleId: v.nullable(uuid),
});

export const vehicleSchema = v.object({
  id: uuid,
  userId: uuid,
  name: v.string(),
  fuel: v.picklist(FUELS),
  size: v.picklist(VEHICLE_SIZES),
  plate: v.nullable(v.string()),
  createdAt: timestamp,
});

export const sessionSchema = v.object({
  id: uuid,
  userId: uuid,
  vehicleId: v.nullable(uuid),
  lat: between(-90, 90),
  lng: between(-180, 180),
  zoneId: v.nullable(reference),
  placeLabel: v.nullable(label),
  /** When "Park here" was pressed. It orders sessions, since `startedAt` can be put back. */
  createdAt: timestamp,
  startedAt: timestamp,
  discTime: v.nullable(timestamp),
  expiresAt: v.nullable(timestamp),
  /** When standing there becomes unlawful. Later than `expiresAt` when the limit's hours end first. */
  moveBy: v.nullable(timestamp),
  /** The first minute of the stay at which payment is due. */
  paidFrom: v.nullable(timestamp),
  leadMinutes: v.picklist(LEAD_MINUTES),
  /** Aims the reminder at `moveBy` and not at `expiresAt`. */
  remindAtMoveBy: v.boolean(),
  notificationId: v.nullable(reference),
  state: v.picklist(["active", "expired", "ended"]),
});
