import { homedir } from "node:os";
import path from "node:path";

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(env: NodeJS.ProcessEnv) {
  return {
    production: env.NODE_ENV === "production",
    home: env.KVARTER_HOME || path.join(homedir(), ".kvarter"),
    databaseUrl: env.DATABASE_URL || undefined,
    smtpUrl: env.SMTP_URL || undefined,
    host: env.HOST || "127.0.0.1",
    port: Number(env.PORT || 3000),
    logLevel: env.LOG_LEVEL || "info",
  };
}
