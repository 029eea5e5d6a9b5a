import type { Instant } from "@kvarter/core";
import type { Db } from "../db/connect.ts";
import { Refusal } from "../errors.ts";
import { deleteExpired, ping } from "../repositories/maintenance.ts";

export function maintenance({ db, now }: { db: Db; now(): Instant }) {
  return {
    checkDatabase: () =>
      ping(db).catch(() => {
        throw new Refusal("unavailable", "The database does not answer.");
      }),

    deleteExpired: () => deleteExpired(db, new Date(now()).toISOString()),
  };
}
