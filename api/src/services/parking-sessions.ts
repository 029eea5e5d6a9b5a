import { randomUUID } from "node:crypto";
import { sessionStateAt } from "@kvarter/core";
import type { Instant, ParkingSession, SessionFields, SessionStart, User } from "@kvarter/core";
import { Refusal } from "../errors.ts";
import type { DriverRecords, OwnRecords } from "../repositories/driver-records.ts";
import { requirePlan } from "./accounts.ts";

const SESSIONS_LISTED = 100;

const UNSTATED = {
  vehicleId: null,
  zoneId: null,
  placeLabel: null,
  discTime: null,
  expiresAt: null,
  moveBy: null,
  paidFrom: null,
  leadMinutes: 15,
  remindAtMoveBy: false,
  notificationId: null,
  state: "active",
} satisfies Partial<SessionFields>;

async function ownSession(own: OwnRecords, id: string) {
  const session = await own.sessions.find(id);
  if (!session) throw new Refusal("not_found", "You have no such parking session.");
  return session;
}

/** The vehicle may have been deleted on another phone while this write waited in a queue. */
async function withoutUnknownVehicle(own: OwnRecords, session: ParkingSession) {
  const isKnown = session.vehicleId && (await own.vehicles.find(session.vehicleId));
  return isKnown ? session : { ...session, vehicleId: null };
}

export function parkingSessions({
  driverRecords,
  now,
}: {
  driverRecords: DriverRecords;
  now(): Instant;
}) {
  const asOfNow = (session: ParkingSession) => ({
    ...session,
    state: sessionStateAt(session, now()),
  });

  return {
    list: async (userId: string) =>
      (await driverRecords.of(userId).sessions.latest(SESSIONS_LISTED)).map(asOfNow),

    read: async (userId: string, id: string) =>
      asOfNow(await ownSession(driverRecords.of(userId), id)),

    /** Of this session and the open one, the older is ended. */
    start: (userId: string, request: SessionStart) =>
      driverRecords.change(userId, async (own) => {
        const { id = randomUUID(), startedAt = new Date(now()).toISOString() } = request;
        const replayed = await own.sessions.find(id);
        if (replayed) return asOfNow(replayed);
        await own.takeId(id);

        const given = { ...UNSTATED, id, startedAt, createdAt: startedAt, ...request, userId };
        const session = await withoutUnknownVehicle(own, given);
        const rival = session.state !== "ended" && (await own.sessions.findOpen());
        if (rival && rival.createdAt > session.createdAt) session.state = "ended";
        else if (rival) await own.sessions.replace({ ...rival, state: "ended" });
        await own.sessions.insert(session);
        return asOfNow(session);
      }),

    /** Ending needs no plan, changes nothing else, and is final. */
    change: (user: User, id: string, fields: Partial<SessionFields>) =>
      driverRecords.change(user.id, async (own) => {
        const stored = await ownSession(own, id);
        const isEnding = fields.state === "ended";
        if (!isEnding) requirePlan(user, now());
        if (stored.state === "ended") return stored;
        const session: ParkingSession = isEnding
          ? { ...stored, state: "ended" }
          : await withoutUnknownVehicle(own, { ...stored, ...fields });
        await own.sessions.replace(session);
        return asOfNow(session);
      }),

    remove: (userId: string, id: string) =>
      driverRecords.change(userId, async (own) => {
        await ownSession(own, id);
        await own.sessions.remove(id);
      }),
  };
}
