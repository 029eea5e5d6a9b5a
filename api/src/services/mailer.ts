import type { Logger } from "pino";
import { Refusal } from "../errors.ts";
import { traceOf } from "../log.ts";
import type { Settings } from "../settings.ts";

export interface Mailer {
  /** Resolves once the mail server has taken the mail. */
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

/** Short enough that the driver gets our answer before the app gives up on the request. */
const PATIENCE_MS = 8000;
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

export function smtpMailer({ settings, log }: { settings: Settings; log: Logger }): Mailer {
  const { smtpUrl, mailFrom, production } = settings;
  return {
    async send(mail) {
      if (!smtpUrl) {
        throw new Refusal("unavailable", "This server cannot send mail: SMTP_URL is not set.");
      }
      const { createTransport } = await import("nodemailer");
      const transport = createTransport({
        url: smtpUrl,
        requireTLS: production && !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
        dnsTimeout: PATIENCE_MS,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
      });
      try {
        await transport.sendMail({ ...mail, from: { name: "Kvarter", address: mailFrom } });
      } catch (error) {
        log.error(traceOf(error), "mail was not sent");
        throw new Refusal("unavailable", "We could not send the mail just now. Try again shortly.");
      } finally {
        transport.close();
      }
    },
  };
}
