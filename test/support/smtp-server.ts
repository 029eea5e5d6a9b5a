import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/** A real mail server, with a certificate that nobody trusts. `received` says if each came by TLS. */
export async function smtpServer(options, host = "127.0.0.1") {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    logger: false,
    onData(stream, { secure }, done) {
      received.push({ secure });
      stream.resume().on("end", done);
    },
    ...options,
  }).on("error", () => {});
  await once(smtp.listen(0, host), "listening");
  onTestFinished(() => void smtp.close());
  return { url: `smtp://${host}:${smtp.server.address().port}`, received };
}
