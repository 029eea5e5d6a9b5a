import { homedir } from "node:os";
import path from "node:path";

export type Settings = ReturnType<typeof readSettings>;

/** Only reads. What a server needs of them is checked in validators/settings.ts. */
export function readSettings(env: NodeJS.ProcessEnv) {
  return {
    production: env.NODE_ENV === "production",
    home: env.KVARTER_HOME || path.join(homedir(), ".kvarter"),
    databaseUrl: env.DATABASE_URL || undefined,
    smtpUrl: env.SMTP_URL || undefined,
    mailFrom: env.KVARTER_MAIL_FROM || "kvarter@localhost",
    operator: {
      name: env.KVARTER_OPERATOR_NAME?.trim(),
      email: env.KVARTER_OPERATOR_EMAIL?.trim(),
      address: env.KVARTER_OPERATOR_ADDRESS?.trim(),
    },
    secret: env.KVARTER_SECRET || "",
    proxyHops: Number(env.KVARTER_PROXY_HOPS || 0),
    mapFile: env.KVARTER_MAP_FILE || undefined,
    mapStyleUrl: env.KVARTER_MAP_STYLE_URL || undefined,
    copenhagenWfsUrl: env.COPENHAGEN_WFS_URL || "https://wfs-kbhkort.kk.dk/k101/ows",
    host: env.HOST || "127.0.0.1",
    port: Number(env.PORT || 3000),
    logLevel: env.LOG_LEVEL || "info",
  };
}
