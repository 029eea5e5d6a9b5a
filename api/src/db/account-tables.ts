import type { ParkingSession, ReportOutcome, User, Vehicle } from "@kvarter/core";

/** Times are ISO strings in UTC, which sort alike on both databases. Flags are 0 or 1. */
export interface AccountTables {
  users: Omit<User, "planStatus" | "hasSubscribed"> & { paidUntil: string | null };
  staff: { email: string };
  tokens: { digest: string; userId: string; expiresAt: string };
  /** The tokens of deleted accounts, tied to nobody. They tell a phone to clear itself. */
  deletedTokens: { digest: string; expiresAt: string };
  purchases: { id: string; userId: string };
  /** Outlives a deleted vehicle or session, so that a replayed write cannot bring it back. */
  takenIds: { id: string; userId: string };
  vehicles: Vehicle;
  sessions: Omit<ParkingSession, "state" | "remindAtMoveBy" | "followsRules" | "sign" | "terms"> & {
    ended: number;
    remindAtMoveBy: number;
    followsRules: number;
    /** Both as JSON. */
    sign: string | null;
    terms: string | null;
  };
  /** `content` is a `Report` as JSON. `userId` is there so that it goes with the account. */
  reports: ReportOutcome & { id: string; userId: string; receivedAt: string; content: string };
  /** A `subject` is a keyed digest of an e-mail or network address, never the address itself. */
  signInCodes: { subject: string; digest: string; expiresAt: string };
  rateCounts: { subject: string; allowance: string; used: number; expiresAt: string };
}
