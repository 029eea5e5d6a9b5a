import { once } from "node:events";
import { connect, createServer } from "node:net";
import { expect, onTestFinished, test, vi } from "vitest";
import { startMailCatcher } from "../../dev/server/mail-catcher.ts";
import { smtpServer } from "../../test/support/smtp-server.ts";
import { smtpMailer } from "../src/services/mailer.ts";
import { serverForTest } from "./support/server.ts";

const email = "driver@example.com";
const NOT_SENT = {
  status: 503,
  body: { code: "unavailable", message: "We could not send the mail just now. Try again shortly." },
};

async function callerOf(env) {
  const server = await serverForTest("SQLite", { env });
  return { ...server, ask: () => server.anyone.post("/auth/code", { email }) };
}

async function withMailServer(onConnection) {
  const smtp = createServer((socket) => onConnection(socket.on("error", () => {})));
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void smtp.close());
  return callerOf({ SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}` });
}

const smtpError = (responseCode, words) => Object.assign(new Error(words), { responseCode });
const CHECK_ADDRESS = {
  status: 400,
  body: { code: "undeliverable", fields: { email: expect.stringContaining("Check the address") } },
};

test.each([
  ["onRcptTo", 550, "5.1.1 No such user", CHECK_ADDRESS],
  ["onRcptTo", 553, "Mailbox name not allowed", CHECK_ADDRESS],
  ["onRcptTo", 450, "4.2.0 Greylisted", NOT_SENT],
  ["onRcptTo", 550, "relay not permitted", NOT_SENT],
  ["onRcptTo", 550, "5.7.1 Access denied", NOT_SENT],
  ["onMailFrom", 550, "No such user", NOT_SENT],
])("%s answered %i %s blames the right party", async (step, code, words, answer) => {
  const { url } = await smtpServer({
    disabledCommands: ["STARTTLS"],
    [step]: (_to, _session, done) => done(smtpError(code, words)),
  });
  const { ask } = await callerOf({ SMTP_URL: url });
  expect(await ask()).toMatchObject(answer);
});

const sendWith = (settings) =>
  smtpMailer({
    settings: { mailFrom: "codes@example.com", ...settings },
    log: { error() {} },
  }).send({ to: email, subject: "Code", text: "123456" });

test.each([
  ["STARTTLS", "smtp:"],
  ["TLS from the start", "smtps:"],
])("a mail server that needs %s gets it, if its certificate is trusted", async (_, scheme) => {
  const { url, received } = await smtpServer({
    secure: scheme === "smtps:",
    onMailFrom: (_from, { secure }, done) => done(secure ? null : smtpError(530, "STARTTLS first")),
  });
  const smtpUrl = url.replace("smtp:", scheme);
  await expect(sendWith({ smtpUrl })).rejects.toMatchObject({ code: "unavailable" });
  await sendWith({ smtpUrl: `${smtpUrl}?tls.rejectUnauthorized=false` });
  expect(received).toEqual([{ secure: true }]);
});

// Only Linux has a second loopback address without being told to.
test.runIf(process.platform === "linux")(
  "production sends no code in the clear to another host",
  async () => {
    const { url, received } = await smtpServer({ disabledCommands: ["STARTTLS"] }, "127.0.0.2");
    await expect(sendWith({ smtpUrl: url, production: true })).rejects.toMatchObject({
      code: "unavailable",
    });
    await sendWith({ smtpUrl: url, production: false });
    expect(received).toEqual([{ secure: false }]);
  },
);

test("a mail server that answers drop by drop is hung up on before the app gives up", async () => {
  const { timeout } = AbortSignal;
  const deadline = vi.spyOn(AbortSignal, "timeout").mockImplementation((ms) => timeout(ms / 20));
  onTestFinished(() => deadline.mockRestore());
  const hungUp = Promise.withResolvers();
  const { ask } = await withMailServer((socket) => {
    socket.resume().write("220 Ready\r\n");
    const dripping = setInterval(() => socket.write("250-Still here\r\n"), 100);
    socket.on("close", () => hungUp.resolve(clearInterval(dripping)));
  });
  expect(await ask()).toMatchObject(NOT_SENT);
  expect(deadline.mock.lastCall[0]).toBeLessThan(30_000);
  await hungUp.promise;
});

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
  const connected = Promise.withResolvers();
  const { ask, anyone } = await withMailServer(connected.resolve);
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  const asking = ask();
  await connected.promise;
  expect((await Promise.race([asking, anyone.get("/zones")])).status).toBe(200);
  vi.advanceTimersByTime(10_000);
  expect(await asking).toMatchObject(NOT_SENT);
});

test("a server with no SMTP_URL says so", async () => {
  const { ask } = await callerOf({ SMTP_URL: "" });
  expect(await ask()).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining("SMTP_URL") },
  });
});
