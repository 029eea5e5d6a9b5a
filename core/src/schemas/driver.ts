import * as v from "valibot";
import { FUELS, LEAD_MINUTES, VEHICLE_SIZES } from "../model/driver.ts";
import { between, reference, timestamp, uuid } from "./fields.ts";
import { staySchema } from "./stay.ts";

export const SESSION_NOTE_MAX = 80;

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

/** A subscriber's stay, with its reminder. */
export const sessionSchema = v.object({
  id: uuid,
  userId: uuid,
  /** When "Park here" was pressed. It orders sessions, since `startedAt` can be put back. */
  createdAt: timestamp,
  ...staySchema.entries,
  leadMinutes: v.picklist(LEAD_MINUTES),
  /** Leaves out the reminder before `expiresAt` where `moveBy` is later. */
  remindAtMoveBy: v.boolean(),
  /** Set if the driver wants a reminder before the time that they have paid to. */
  paidUntil: v.nullish(timestamp, null),
  /** Set if the driver wants a reminder before payment starts. */
  paymentStartsAt: v.nullish(timestamp, null),
  notificationId: v.nullable(reference),
  /** A floor or a bay, in the driver's words. */
  note: v.nullish(v.pipe(v.string(), v.maxLength(SESSION_NOTE_MAX)), null),
  state: v.picklist(["active", "expired", "ended"]),
  /** Null unless the driver said when they left. */
  endedAt: v.nullish(timestamp, null),
  /** The estimate for the whole stay, once it has ended and if its prices were known. */
  costDkk: v.nullish(between(0, 100_000_000), null),
});
