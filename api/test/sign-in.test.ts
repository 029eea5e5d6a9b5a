import { MINUTE_MS } from "@kvarter/core";
import { beforeEach, expect, test } from "vitest";
import { onBothDatabases } from "../../test/support/databases.ts";
import { startExpiryJob } from "../src/jobs/expiry.ts";
import { keyedDigest } from "../src/services/accounts.ts";
import { RATE_LIMITS } from "../src/services/rate-limiter.ts";
import { everyRow, otherThan, times } from "./support/probes.ts";
import { clientOf, serverForSuite } from "./support/server.ts";

onBothDatabases("signing in", (engine) => {
  let clock = Date.now();
  const server = serverForSuite(engine, {
    env: { KVARTER_PROXY_HOPS: "1" },
    parts: { now: () => clock },
  });
  const email = "driver@example.com";
  const ask = (address = email, client = server.anyone) =>
    client.post("/auth/code", { email: address });
  const verify = (code, client = server.anyone) => client.post("/auth/verify", { email, code });
  const mailedCode = () => ask().then(() => server.mail.codeFor(email));
  const calling = (from) => clientOf(server.url, null, { "X-Forwarded-For": from });
  const letPass = (minutes) => void (clock += minutes * MINUTE_MS);
  beforeEach(() => letPass(25 * 60));

  test("a code lasts 10 minutes", async () => {
    const inTime = await mailedCode();
    letPass(9.99);
    expect((await verify(inTime)).status).toBe(200);
    const late = await mailedCode();
    letPass(10);
    expect((await verify(late)).body.code).toBe("code_spent");
  });

  test("simultaneous guesses get 5 tries between them", async () => {
    const code = await mailedCode();
    const replies = await times(40, () => verify(otherThan(code)));
    // The fifth wrong guess is already told that the code is spent.
    expect(replies.filter(({ body }) => body.code === "wrong_code")).toHaveLength(4);
    expect((await everyRow(server.deps.db)).rateCounts).toContainEqual(
      expect.objectContaining({ allowance: "dailyGuessesFromAll", used: 5 }),
    );
    expect((await verify(code)).body.code).toBe("code_spent");
  });

  test("a right code sent five times at once gives one token", async () => {
    const code = await mailedCode();
    const replies = await times(5, () => verify(code));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  test("the database holds no code, token or stranger's address", async () => {
    const { token } = (await verify(await mailedCode())).body;
    await ask("stranger@example.com", calling("192.0.2.7"));
    const code = await server.mail.codeFor("stranger@example.com");
    const stored = JSON.stringify(await everyRow(server.deps.db));
    for (const secret of [token, `"${code}"`, "stranger", "192.0.2.7"]) {
      expect(stored).not.toContain(secret);
    }
  });

  test("the mail is in the driver's language", async () => {
    await server.anyone.post("/auth/code", { email, language: "da" });
    expect(server.mail.mails[0].text).toContain("én gang inden for 10 minutter");
  });

  test("a caller gets 10 codes to an address in a quarter of an hour, and 30 in a day", async () => {
    const granted = async () =>
      (await times(11, () => ask())).filter(({ status }) => status === 204);
    expect(await granted()).toHaveLength(10);
    expect((await ask()).headers["retry-after"]).toBe("900");
    for (const count of [10, 10, 0]) {
      letPass(15);
      expect(await granted()).toHaveLength(count);
    }
  });

  test("one stranger can neither lock an address nor spend its owner's code", async () => {
    const stranger = calling("192.0.2.1");
    for (let quarter = 0; quarter < 4; quarter++) {
      letPass(15);
      await times(12, () => ask(email, stranger));
    }
    expect((await ask(email, stranger)).status).toBe(429);
    let code;
    for (const status of [400, 400, 400, 429]) {
      code = await mailedCode();
      expect((await verify(otherThan(code), stranger)).status).toBe(status);
      await times(40, () => verify(otherThan(code), stranger));
    }
    // The owner has left the house, and its network, since asking.
    expect((await verify(code, calling("192.0.2.200"))).status).toBe(200);
  });

  test("all callers together get 150 guesses at an address in a day, however many codes", async () => {
    const replies = [];
    for (const network of [1, 2]) {
      const code = await mailedCode();
      const guess = (n) => verify(otherThan(code), calling(`2001:db8:${network}:${n}::1`));
      replies.push(...(await times(80, guess)));
    }
    expect(replies.filter(({ body }) => body.code === "wrong_code")).toHaveLength(150);
    expect((await verify(await mailedCode())).status).toBe(429);
  });

  test("all callers together can have only so many codes mailed to an address", async () => {
    const subject = keyedDigest(server.deps.settings, email);
    await times(299, () => server.deps.rateLimiter.count("dailyCodesFromAll", subject));
    expect((await ask(email, calling("192.0.2.1"))).status).toBe(204);
    expect((await ask(email, calling("192.0.2.2"))).status).toBe(429);
  });

  test("a caller is limited across addresses, by what the trusted proxy saw", async () => {
    const { uses } = RATE_LIMITS.codesForCaller;
    const replies = await times(uses + 3, (index) =>
      ask(`many-${index}@example.com`, calling(`198.51.100.${index}, 2001:db8::${index}`)),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(3);
    expect((await ask(email, calling("2001:db8:1::1"))).status).toBe(204);
  });

  test("a caller's guesses are limited across addresses", async () => {
    const replies = await times(RATE_LIMITS.guessesByCaller.uses + 2, (index) =>
      server.anyone.post("/auth/verify", { email: `guess-${index}@example.com`, code: "123456" }),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test("the expiry job deletes what has run out, and nothing else", async () => {
    const old = await server.driver();
    await (await server.driver()).delete("/account");
    await mailedCode();
    letPass(366 * 24 * 60);
    expect((await old.get("/account")).status).toBe(401);
    const { user } = await server.driver();
    const stop = startExpiryJob(server.deps);
    await stop();
    expect(await everyRow(server.deps.db)).toMatchObject({
      signInCodes: [],
      rateCounts: [],
      deletedTokens: [],
      tokens: [{ userId: user.id }],
    });
  });
});
