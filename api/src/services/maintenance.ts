import { setTimeout as sleep } from "node:timers/promises";
import type { Instant } from "@kvarter/core";
import type { Db } from "../db/connect.ts";
import { Refusal } from "../errors.ts";
import { deleteExpired, ping } from "../repositories/maintenance.ts";

const READY_WITHIN_MS = 3000;

export function maintenance({ db, now }: { db: Db; now(): Instant }) {
  return {
    async checkDatabase() {
      const tooLate = sleep(READY_WITHIN_MS, null, { ref: false });
      const answer = await Promise.race([ping(db).catch(() => null), tooLate]);
      if (!answer) throw new Refusal("unavailable", "The database does not answer.");
    },

    deleteExpired: () => deleteExpired(db, new Date(now()).toISOString()),
  };
}
