import { once } from "node:events";
import { connect, createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { startMailCatcher } from "../../dev/server/mail-catcher.ts";
import { openServer } from "./support/server.ts";

const email = "driver@example.com";
const NOT_SENT = {
  status: 503,
  body: { code: "unavailable", message: "We could not send the mail just now. Try again shortly." },
};

async function callerOf(env) {
  const server = await openServer("SQLite", { env });
  onTestFinished(server.close);
  return { ...server, ask: () => server.anyone.post("/auth/code", { email }) };
}

async function withMailServer(onConnection) {
  const smtp = createServer((socket) => onConnection(socket.on("error", () => {})));
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void smtp.close());
  return callerOf({ SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}` });
}

test("an outage spoils neither the code that arrived nor the address's allowance", async () => {
  const mail = await startMailCatcher();
  onTestFinished(mail.close);
  let isDown = true;
  const { ask, anyone } = await withMailServer((socket) => {
    if (isDown) socket.end("421 Not now\r\n");
    else socket.pipe(connect(new URL(mail.smtpUrl).port, "127.0.0.1")).pipe(socket);
  });

  for (let count = 0; count < 12; count++) expect(await ask()).toMatchObject(NOT_SENT);
  isDown = false;
  expect((await ask()).status).toBe(204);
  isDown = true;
  expect(await ask()).toMatchObject(NOT_SENT);
  const code = await mail.codeFor(email);
  expect((await anyone.post("/auth/verify", { email, code })).status).toBe(200);
});

test("a mail server that stays silent is given up on, and holds up nothing else", async () => {
  const { ask, anyone } = await withMailServer(() => {});
  const asking = ask();
  expect((await Promise.race([asking, anyone.get("/zones")])).status).toBe(200);
  expect(await asking).toMatchObject(NOT_SENT);
});

test("a server with no SMTP_URL says so", async () => {
  const { ask } = await callerOf({ SMTP_URL: "" });
  expect(await ask()).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining("SMTP_URL") },
  });
});
