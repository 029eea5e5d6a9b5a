import { createHmac, hash, randomBytes, randomUUID } from "node:crypto";
import { DAY_MS, TRIAL_DAYS, hasPlan, planStatusAt } from "@kvarter/core";
import type { Instant, SignedIn, User } from "@kvarter/core";
import type { Tables } from "../db/tables.ts";
import { Refusal } from "../errors.ts";
import type { StaffRecords } from "../repositories/staff.ts";
import type { UserRecords } from "../repositories/users.ts";
import type { Settings } from "../settings.ts";

export const TOKEN_LIFE_MS = 365 * DAY_MS;

const tokenDigest = (token: string) => hash("sha256", token, "base64url");

/** For values that are few enough to try one by one, which a plain hash would not hide. */
export function keyedDigest({ secret }: Settings, text: string): string {
  return createHmac("sha256", secret).update(text).digest("base64url");
}

export function userAt(account: Tables["users"], now: Instant): User {
  const { paidUntil, ...shown } = account;
  return {
    ...shown,
    planStatus: planStatusAt(account, now),
    hasSubscribed: paidUntil !== null,
  };
}

export function requirePlan(user: User, now: Instant) {
  if (!hasPlan(user, now)) throw new Refusal("plan_required", "This needs a subscription.");
}

export type Accounts = ReturnType<typeof accounts>;

interface Needs {
  userRecords: UserRecords;
  staffRecords: StaffRecords;
  settings: Settings;
  now(): Instant;
}

export function accounts({ userRecords, staffRecords, settings, now }: Needs) {
  /** The first time, this opens the account and starts its trial. */
  async function open(email: string): Promise<User> {
    const openedAt = now();
    const account = await userRecords.findOrInsert({
      id: randomUUID(),
      email,
      createdAt: new Date(openedAt).toISOString(),
      trialEndsAt: new Date(openedAt + TRIAL_DAYS * DAY_MS).toISOString(),
      paidUntil: null,
      activeVehicleId: null,
    });
    return userAt(account, now());
  }

  return {
    open,

    /** For a caller who has proved that the address is theirs. */
    async issueToken(email: string): Promise<SignedIn> {
      const user = await open(email);
      const token = randomBytes(32).toString("base64url");
      const expiresAt = new Date(now() + TOKEN_LIFE_MS).toISOString();
      await userRecords.addToken({ digest: tokenDigest(token), userId: user.id, expiresAt });
      return { token, user };
    },

    async userOfToken(token: string): Promise<User | undefined> {
      const at = now();
      const account = await userRecords.findByToken(tokenDigest(token), new Date(at).toISOString());
      return account && userAt(account, at);
    },

    wasDeleted: async (token: string) =>
      Boolean(await userRecords.findDeletedToken(tokenDigest(token))),

    isStaff: ({ email }: User) => staffRecords.has(email),

    async revoke(token: string) {
      await userRecords.dropToken(tokenDigest(token));
    },

    erase: ({ id, email }: User) =>
      userRecords.erase({ id, email, subject: keyedDigest(settings, email) }),
  };
}
