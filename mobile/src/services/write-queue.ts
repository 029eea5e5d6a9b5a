import * as v from "valibot";
import { createStoredState, orNull, soundItems } from "./stored-state";

const writeSchema = v.object({
  method: v.picklist(["POST", "PUT", "PATCH", "DELETE"]),
  path: v.pipe(v.string(), v.startsWith("/")),
  body: v.optional(v.unknown()),
  /** There is nothing to do, and nothing to tell, if the server has no such record. */
  ifPresent: v.optional(v.boolean()),
  /** No other write rests on it, so it steps aside if the server says "too many". */
  canWait: v.optional(v.boolean()),
});

export type Write = v.InferOutput<typeof writeSchema>;

export const useWriteQueue = createStoredState("write-queue", {
  fields: {
    /** Oldest first. A write leaves only once the server has accepted or refused it. */
    writes: v.fallback(soundItems(writeSchema), []),
    /** Set aside until the plan returns, so that they hold up nothing else. Oldest first. */
    held: v.fallback(soundItems(writeSchema), []),
    /** Set aside until the time that the server named. */
    postponed: v.fallback(soundItems(writeSchema), []),
    postponedUntil: v.fallback(v.number(), 0),
    /** Since when the oldest has failed on a server that otherwise works. */
    stuckSince: orNull(v.number()),
    /** The latest write that the server refused, until the driver has seen that. */
    refused: orNull(writeSchema),
    /** A write could not be read back from storage, and the driver has yet to see that. */
    damaged: v.fallback(v.boolean(), false),
  },
  inspect: ({ writes, held = [], postponed = [] }) =>
    v.is(v.array(v.array(writeSchema)), [writes, held, postponed]) ? {} : { damaged: true },
});

/** By the first part of a write's path. Each has its words under `account:sync`. */
const SUBJECTS = {
  account: "vehicle",
  vehicles: "vehicle",
  sessions: "parking",
  reports: "report",
} as const;

export function subjectOf({ path }: Write) {
  const [, collection = ""] = path.split("/");
  return collection in SUBJECTS ? SUBJECTS[collection as keyof typeof SUBJECTS] : "other";
}

/** The record that a write adds, changes, deletes or chooses. */
export function recordIdOf({ path, body }: Write): string | undefined {
  const { id, activeVehicleId } = Object(body) as Record<string, string | null | undefined>;
  return path.split("/")[2] ?? id ?? activeVehicleId ?? undefined;
}

/** Sends a change as soon as the server is in reach. It may arrive twice, so that must be harmless. */
export function queueWrite(write: Write) {
  useWriteQueue.setState(({ writes }) => ({ writes: [...writes, write] }));
}

export function settleWrite(write: Write, outcome: "accepted" | "refused" | "held") {
  // Deleting needs no plan, so it overtakes held writes, which must not bring the record back.
  const outlives = (other: Write) =>
    write.method !== "DELETE" || recordIdOf(other) !== recordIdOf(write);
  useWriteQueue.setState(({ writes, held, refused }) => ({
    writes: writes.filter((waiting) => waiting !== write),
    held: outcome === "held" ? [...held, write] : held.filter(outlives),
    stuckSince: null,
    refused: outcome === "refused" ? write : refused,
  }));
}

export function releaseHeldWrites() {
  const { writes, held } = useWriteQueue.getState();
  if (held.length > 0) useWriteQueue.setState({ writes: [...held, ...writes], held: [] });
}

export function postponeWrite(write: Write, until: number) {
  useWriteQueue.setState(({ writes, postponed }) => ({
    writes: writes.filter((waiting) => waiting !== write),
    postponed: [...postponed, write],
    postponedUntil: until,
    stuckSince: null,
  }));
}

export function releasePostponedWrites(now: number) {
  const { writes, postponed, postponedUntil } = useWriteQueue.getState();
  if (postponed.length === 0 || now < postponedUntil) return;
  useWriteQueue.setState({ writes: [...writes, ...postponed], postponed: [] });
}
