import { EventEmitter, once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo, Server } from "node:net";
import { CODE_DIGITS } from "@kvarter/core";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { inboxSite, type CaughtMail } from "./inbox/site.ts";

const MAILS_KEPT = 50;
const PATIENCE_MS = 60_000;
const CODE = new RegExp(String.raw`\b\d{${CODE_DIGITS}}\b`);

async function onLoopback(server: Server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** An SMTP server that delivers nothing, and a page that shows what it was given. */
export async function startMailCatcher(onCode?: (address: string, code: string) => void) {
  const mails: CaughtMail[] = [];
  const untakenCodes = new Map<string, string>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  function keep(mail: CaughtMail) {
    mails.unshift(mail);
    mails.splice(MAILS_KEPT);
    if (mail.code) {
      untakenCodes.set(mail.to, mail.code);
      onCode?.(mail.to, mail.code);
    }
    arrivals.emit("mail");
  }

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of envelope.rcptTo) {
          keep({ to: address, subject, text, code: text.match(CODE)?.[0], at: new Date() });
        }
        done();
      }, done);
    },
  });
  // A sender that hangs up halfway is no reason to stop.
  smtp.on("error", () => {});
  const inbox = createServer(inboxSite(mails, arrivals));

  return {
    smtpUrl: `smtp://${await onLoopback(smtp.server)}`,
    inboxUrl: `http://${await onLoopback(inbox)}`,
    /** Newest first. */
    mails,

    /** The newest code for the address, each only once. Waits if none has come. */
    async codeFor(address: string): Promise<string> {
      const signal = AbortSignal.timeout(PATIENCE_MS);
      while (!untakenCodes.has(address)) await once(arrivals, "mail", { signal });
      const code = untakenCodes.get(address)!;
      untakenCodes.delete(address);
      return code;
    },

    async close() {
      inbox.close().closeAllConnections();
      await new Promise<void>((closed) => smtp.close(closed));
    },
  };
}
