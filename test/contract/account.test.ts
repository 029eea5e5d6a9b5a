import { randomUUID } from "node:crypto";
import { DAY_MS } from "@kvarter/core";
import { expect, test } from "vitest";
import { otherThan } from "../../api/test/support/probes.ts";
import { contract, refusal } from "./support/subjects.ts";

contract("an account", (api) => {
  const ask = (email) => api.as().post("/auth/code", { email });
  const verify = (email, code) => api.as().post("/auth/verify", { email, code });
  const mailedCode = (email) => ask(email).then(() => api.codeFor(email));

  test("starts its one trial of 30 days at the first sign-in", async () => {
    const { user, email, get } = await api.signIn();
    expect(user).toEqual({
      id: expect.any(String),
      email,
      createdAt: expect.any(String),
      hasSubscribed: false,
      trialEndsAt: new Date(Date.parse(user.createdAt) + 30 * DAY_MS).toISOString(),
      planStatus: "trial",
      activeVehicleId: null,
    });
    expect((await get("/account")).body).toEqual(user);
    await api.setPlan(email, "expired");
    expect((await api.signIn(email)).user).toMatchObject({ id: user.id, planStatus: "expired" });
  });

  test("takes an address and a code as people type them", async () => {
    await ask("  Typed@Example.COM ");
    const code = await api.codeFor("typed@example.com");
    const { body } = await verify("TYPED@example.com", `${code.slice(0, 3)} ${code.slice(3)} `);
    expect(body.user.email).toBe("typed@example.com");
  });

  test("names the field when an address could reach someone else", async () => {
    for (const email of [
      "",
      "a@example.com,b@example.com",
      "a@example.com\r\nBcc: b@example.com",
    ]) {
      expect(await ask(email)).toMatchObject({
        status: 400,
        body: { fields: { email: expect.any(String) } },
      });
    }
  });

  test("is not given away by any answer before the code is right", async () => {
    async function answersFor(email) {
      const replies = [await verify(email, "123456"), await ask(email)];
      replies.push(await verify(email, otherThan(await api.codeFor(email))));
      return replies.map(({ status, body }) => ({ status, body }));
    }
    const { email } = await api.signIn();
    expect(await answersFor("nobody@example.com")).toEqual(await answersFor(email));
  });

  test("takes a code on the fifth try, and only once", async () => {
    const email = "fifth@example.com";
    const code = await mailedCode(email);
    for (let tries = 0; tries < 4; tries++) {
      expect(await verify(email, otherThan(code))).toMatchObject(refusal(400, "wrong_code"));
    }
    expect((await verify(email, code)).status).toBe(200);
    expect(await verify(email, code)).toMatchObject(refusal(400, "code_spent"));
  });

  test("is not locked by signing in often, only by codes that nobody uses", async () => {
    const email = "often@example.com";
    for (let count = 0; count < 11; count++) expect((await api.signIn(email)).token).toBeDefined();
    for (let count = 0; count < 10; count++) expect((await ask(email)).status).toBe(204);
    expect(await ask(email)).toMatchObject(refusal(429, "rate_limited"));
    expect((await verify(email, await api.codeFor(email))).status).toBe(200);
  });

  test("signs out one phone at once and leaves the other", async () => {
    const first = await api.signIn();
    const second = await api.signIn(first.email);
    expect(await first.post("/auth/sign-out")).toMatchObject({ status: 204, body: null });
    expect(await first.get("/account")).toMatchObject(refusal(401, "signed_out"));
    expect((await second.get("/account")).status).toBe(200);
  });

  test("cannot set its own status", async () => {
    const driver = await api.signIn();
    const claim = await driver.patch("/account", { activeVehicleId: null, planStatus: "active" });
    expect(claim.body.fields).toHaveProperty("planStatus");
    expect((await driver.post("/account/receipt", { receipt: "made up" })).status).toBe(400);
    expect((await driver.get("/account")).body.planStatus).toBe("trial");
  });

  test("becomes active by a receipt, which then serves no other", async () => {
    const [buyer, friend] = [await api.signIn(), await api.signIn()];
    await api.setPlan(buyer.email, "expired");
    const purchase = { receipt: `local-receipt:${randomUUID()}` };
    expect((await buyer.post("/account/receipt", purchase)).body.planStatus).toBe("active");
    expect((await buyer.post("/account/receipt", purchase)).status).toBe(200);
    expect(await friend.post("/account/receipt", purchase)).toMatchObject(refusal(409, "conflict"));
    expect((await friend.get("/account")).body.planStatus).toBe("trial");
  });

  test("cannot take a purchase that was made for another, until that one is deleted", async () => {
    const [buyer, friend] = [await api.signIn(), await api.signIn()];
    const purchase = { receipt: `local-receipt:${randomUUID()}:${buyer.user.id}` };
    expect(await friend.post("/account/receipt", purchase)).toMatchObject(refusal(409, "conflict"));
    await buyer.delete("/account");
    expect((await friend.post("/account/receipt", purchase)).body.planStatus).toBe("active");
  });

  test("tells each of its phones that it was deleted, and says so to no other token", async () => {
    const driver = await api.signIn();
    const [otherPhone, signedOut] = [
      await api.signIn(driver.email),
      await api.signIn(driver.email),
    ];
    await signedOut.post("/auth/sign-out");
    await driver.delete("/account");
    await api.signIn(driver.email);
    const deleted = { status: 401, body: { code: "signed_out", accountDeleted: true } };
    expect(await driver.delete("/account")).toMatchObject(deleted);
    expect(await otherPhone.get("/sessions")).toMatchObject(deleted);
    for (const caller of [signedOut, api.as("made-up"), api.as()]) {
      const { status, body } = await caller.get("/account");
      expect([status, body.accountDeleted]).toEqual([401, undefined]);
    }
  });

  test("takes its vehicles, sessions and tokens along when it is deleted", async () => {
    const driver = await api.signIn();
    const otherPhone = await api.signIn(driver.email);
    await driver.post("/vehicles", { name: "Van", fuel: "diesel", size: "van" });
    await driver.post("/sessions", { lat: 55.68, lng: 12.57 });
    expect((await driver.delete("/account")).status).toBe(204);
    expect((await otherPhone.get("/vehicles")).status).toBe(401);

    const again = await api.signIn(driver.email);
    expect(again.user.id).not.toBe(driver.user.id);
    expect((await again.get("/vehicles")).body).toEqual([]);
    expect((await again.get("/sessions")).body).toEqual([]);
  });
});
