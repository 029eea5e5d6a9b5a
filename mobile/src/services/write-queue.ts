import * as v from "valibot";
import { createStoredState, orNull, soundItems } from "./stored-state";

const writeSchema = v.object({
  method: v.picklist(["POST", "PUT", "PATCH", "DELETE"]),
  path: v.pipe(v.string(), v.startsWith("/")),
  body: v.optional(v.unknown()),
  /** There is nothing to do, and nothing to tell, if the server has no such record. */
  ifPresent: v.optional(v.boolean()),
});

export type Write = v.InferOutput<typeof writeSchema>;

export const useWriteQueue = createStoredState("write-queue", {
  fields: {
    /** Oldest first. A write leaves only once the server has accepted or refused it. */
    writes: v.fallback(soundItems(writeSchema), []),
    /** Since when the oldest has failed on a server that otherwise works. */
    stuckSince: orNull(v.number()),
    /** The latest write that the server refused, until the driver has seen that. */
    refused: orNull(writeSchema),
  },
});

/** Sends a change as soon as the server is in reach. It may arrive twice, so that must be harmless. */
export function queueWrite(write: Write) {
  useWriteQueue.setState(({ writes }) => ({ writes: [...writes, write] }));
}

export function settleWrite(write: Write, outcome: "accepted" | "refused") {
  useWriteQueue.setState(({ writes, refused }) => ({
    writes: writes.filter((waiting) => waiting !== write),
    stuckSince: null,
    refused: outcome === "refused" ? write : refused,
  }));
}
