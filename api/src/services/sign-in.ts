import { randomInt } from "node:crypto";
import { CODE_DIGITS, CODE_MINUTES, MINUTE_MS } from "@kvarter/core";
import type { CodeAttempt, CodeRequest, Instant, SignedIn } from "@kvarter/core";
import { fieldRefusal } from "../errors.ts";
import type { RateCounts } from "../repositories/rate-counts.ts";
import type { CodeRecords } from "../repositories/sign-in-codes.ts";
import type { Settings } from "../settings.ts";
import { keyedDigest, type Accounts } from "./accounts.ts";
import type { RateLimiter } from "./rate-limiter.ts";
import type { Mailer } from "./mailer.ts";

const CODE_REFUSALS = {
  wrong_code: "That code is not right.",
  code_spent: "That code no longer works. Ask for a new one.",
};

const paragraphs = (...lines: string[]) => `${lines.join("\n\n")}\n`;

const codeMail = {
  en: (code: string) => ({
    subject: `${code} is your Kvarter code`,
    text: paragraphs(
      `Your code for Kvarter is ${code}`,
      `It works once, within ${CODE_MINUTES} minutes.`,
      "If you did not ask for it, you can ignore this mail.",
    ),
  }),
  da: (code: string) => ({
    subject: `${code} er din kode til Kvarter`,
    text: paragraphs(
      `Din kode til Kvarter er ${code}`,
      `Den kan bruges én gang inden for ${CODE_MINUTES} minutter.`,
      "Har du ikke bedt om den, kan du se bort fra denne mail.",
    ),
  }),
};

function refuseCode(reason: keyof typeof CODE_REFUSALS): never {
  throw fieldRefusal("code", CODE_REFUSALS[reason], reason);
}

interface Needs {
  accounts: Accounts;
  codeRecords: CodeRecords;
  rateCounts: RateCounts;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  settings: Settings;
  now(): Instant;
}

/** Looks at no account until a code is proved, so no answer can tell whether one exists. */
export function signInCodes(needs: Needs) {
  const { accounts, codeRecords, rateCounts, rateLimiter, mailer, settings, now } = needs;
  const digestOf = (...words: string[]) => keyedDigest(settings, words.join(" "));

  return {
    async send({ email, language = "en" }: CodeRequest, callerAddress: string) {
      const subject = digestOf(email);
      await rateLimiter.count("codesForCaller", digestOf(callerAddress));
      const share = digestOf(callerAddress, email);
      const counted = [
        await rateLimiter.count("codesToAddress", subject, share),
        await rateLimiter.count("dailyCodesToAddress", subject, share),
        await rateLimiter.count("dailyCodesFromAll", subject),
      ];

      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
      try {
        await mailer.send({ to: email, ...codeMail[language](code) });
      } catch (error) {
        for (const giveBack of counted) await giveBack();
        throw error;
      }
      // Only now, so that a mail that failed does not spoil a code that arrived.
      await codeRecords.replace({
        subject,
        digest: digestOf(email, code),
        expiresAt: new Date(now() + CODE_MINUTES * MINUTE_MS).toISOString(),
      });
    },

    async verify({ email, code }: CodeAttempt, callerAddress: string): Promise<SignedIn> {
      const subject = digestOf(email);
      await rateLimiter.count("guessesByCaller", digestOf(callerAddress));
      const live = await codeRecords.live(subject, new Date(now()).toISOString());
      if (!live) refuseCode("code_spent");
      // Each count is one statement and comes before the check, so simultaneous guesses share no try.
      const ofThisCode = digestOf(callerAddress, live.digest);
      const tries = await rateLimiter.spend("triesOfCode", subject, ofThisCode);
      if (tries.left < 0) refuseCode("code_spent");
      await rateLimiter.count("dailyGuessesAtAddress", subject, digestOf(callerAddress, email));
      await rateLimiter.count("dailyGuessesFromAll", subject);
      if (!(await codeRecords.redeem(subject, digestOf(email, code)))) {
        refuseCode(tries.left > 0 ? "wrong_code" : "code_spent");
      }
      await rateCounts.forget(subject);
      return accounts.issueToken(email);
    },
  };
}
