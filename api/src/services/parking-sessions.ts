import { randomUUID } from "node:crypto";
import { sessionStateAt } from "@kvarter/core";
import type { Instant, ParkingSession, SessionFields, SessionStart, User } from "@kvarter/core";
import { pick } from "es-toolkit/object";
import { Refusal } from "../errors.ts";
import type { DriverRecords, OwnRecords } from "../repositories/driver-records.ts";
import { requirePlan } from "./accounts.ts";

const SESSIONS_LISTED = 100;

const UNSTATED = {
  vehicleId: null,
  carParkId: null,
  sign: null,
  mayUseBay: null,
  followsRules: false,
  zoneId: null,
  placeLabel: null,
  discTime: null,
  expiresAt: null,
  moveBy: null,
  moveReason: null,
  paidFrom: null,
  doubt: null,
  terms: [],
  leadMinutes: 15,
  remindAtMoveBy: false,
  paidUntil: null,
  paymentStartsAt: null,
  notificationId: null,
  note: null,
  state: "active",
  endedAt: null,
  costDkk: null,
} satisfies Partial<SessionFields>;

const WITH_THE_PLAN = [
  "lat",
  "lng",
  "leadMinutes",
  "remindAtMoveBy",
  "notificationId",
] satisfies (keyof SessionFields)[];

/** Without the plan a session is kept true, but it cannot be moved or given a new reminder. */
function needsPlan(fields: Partial<SessionFields>, stored: ParkingSession): boolean {
  const asksForReminder = fields.paidUntil || (fields.paymentStartsAt && !stored.paymentStartsAt);
  return Boolean(asksForReminder) || WITH_THE_PLAN.some((name) => name in fields);
}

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
        // A start that waited in a queue is over if the driver has parked since, even if they left.
        const overtaken = request.createdAt
          ? await own.sessions.findNewer(request.createdAt)
          : rival && rival.createdAt > session.createdAt;
        if (overtaken) session.state = "ended";
        else if (rival) await own.sessions.replace({ ...rival, state: "ended" });
        await own.sessions.insert(session);
        return asOfNow(session);
      }),

    /** Ending needs no plan, takes only the time, cost and terms with it, and is final. */
    change: (user: User, id: string, fields: Partial<SessionFields>) =>
      driverRecords.change(user.id, async (own) => {
        const stored = await ownSession(own, id);
        const isEnding = fields.state === "ended";
        if (!isEnding && needsPlan(fields, stored)) requirePlan(user, now());
        if (stored.state === "ended") return stored;
        const session: ParkingSession = isEnding
          ? { ...stored, ...pick(fields, ["endedAt", "costDkk", "terms"]), state: "ended" }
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
