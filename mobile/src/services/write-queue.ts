import type { Instant } from "@kvarter/core";
import type { ApiCall } from "./api";
import { createStoredState } from "./stored-state";

export interface Write extends Omit<ApiCall, "token"> {
  /** There is nothing to do, and nothing to tell, if the server has no such record. */
  ifPresent?: boolean;
}

interface WriteQueue {
  /** Oldest first. A write leaves only once the server has accepted or refused it. */
  writes: Write[];
  /** Since when the oldest has failed on a server that otherwise works. */
  stuckSince: Instant | null;
  /** The latest write that the server refused, until the driver has seen that. */
  refused: Write | null;
}

export const useWriteQueue = createStoredState<WriteQueue>("write-queue", {
  writes: [],
  stuckSince: null,
  refused: null,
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
