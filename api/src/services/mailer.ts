import { once } from "node:events";
import { Socket } from "node:net";
import type { Logger } from "pino";
import { Refusal, fieldRefusal } from "../errors.ts";
import { traceOf } from "../log.ts";
import type { Settings } from "../settings.ts";

export interface Mailer {
  /** Resolves once the mail server has taken the mail. */
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

/** For the whole mail, so that the driver gets our answer before the app gives up at 30 s. */
const DEADLINE_MS = 20_000;
/** For each step. */
const PATIENCE_MS = 8000;
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

const NO_SUCH_MAILBOX = /^(501|55[0136])\b/;
/** A mail server also answers a recipient with 550 when it is we that it will not serve. */
const ABOUT_US = /\b5\.7\.\d|relay|sender|authenticat/i;

function refusesAddress(error: unknown, address: string): boolean {
  const { command, response = "" } = error as { command?: string; response?: string };
  const words = response.replaceAll(address, "");
  return command === "RCPT TO" && NO_SUCH_MAILBOX.test(words) && !ABOUT_US.test(words);
}

async function deadline(): Promise<never> {
  const signal = AbortSignal.timeout(DEADLINE_MS);
  await once(signal, "abort");
  throw signal.reason;
}

export function smtpMailer({ settings, log }: { settings: Settings; log: Logger }): Mailer {
  const { smtpUrl, mailFrom, production } = settings;
  let nodemailer: typeof import("nodemailer") | undefined;
  return {
    async send(mail) {
      if (!smtpUrl) {
        throw new Refusal("unavailable", "This server cannot send mail: SMTP_URL is not set.");
      }
      nodemailer ??= await import("nodemailer");
      // Our own, since closing the transport does not stop a mail that is under way.
      const socket = new Socket();
      const transport = nodemailer.createTransport({
        url: smtpUrl,
        socket,
        requireTLS: production && !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
        dnsTimeout: PATIENCE_MS,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
      });
      try {
        const from = { name: "Kvarter", address: mailFrom };
        await Promise.race([transport.sendMail({ ...mail, from }), deadline()]);
      } catch (error) {
        log.error(traceOf(error), "mail was not sent");
        if (refusesAddress(error, mail.to)) {
          throw fieldRefusal(
            "email",
            "No mail can be sent there. Check the address.",
            "undeliverable",
          );
        }
        throw new Refusal("unavailable", "We could not send the mail just now. Try again shortly.");
      } finally {
        transport.close();
        socket.destroy();
      }
    },
  };
}
