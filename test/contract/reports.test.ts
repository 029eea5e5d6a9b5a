import { randomUUID } from "node:crypto";
import { bareSign } from "@kvarter/core";
import { beforeEach, expect, test } from "vitest";
import { contract, refusal } from "./support/subjects.ts";

const SEEN = { lat: 55.4, lng: 10.39, seenAt: "2026-01-12T12:05:00.000Z", words: "Max 1 hour" };

contract("reports", (api) => {
  let driver;
  beforeEach(async () => void (driver = await api.signIn()));
  const send = (fields) => driver.post("/reports", { id: randomUUID(), ...SEEN, ...fields });

  test("need a sign-in, but no plan", async () => {
    expect(await api.as().post("/reports", SEEN)).toMatchObject(refusal(401, "signed_out"));
    await api.setPlan(driver.email, "expired");
    expect((await send()).status).toBe(204);
  });

  test("need a spot in Denmark, and a sign or some words", async () => {
    const poleOf = (...signs) => ({ signs, noPaymentSeen: false });
    expect((await send({ words: undefined, pole: poleOf(bareSign("parking")) })).status).toBe(204);
    for (const wrong of [
      { words: " \n" },
      { words: "x".repeat(301) },
      { lat: 48.85, lng: 2.35 },
      { pole: poleOf() },
      { pole: poleOf(bareSign("stop")) },
      { id: undefined },
    ]) {
      expect(await send(wrong), JSON.stringify(wrong)).toMatchObject(refusal(400, "invalid"));
    }
  });

  test("stop at 20 a day, which counts no repeat and holds up nothing else", async () => {
    const id = randomUUID();
    for (let sent = 0; sent < 19; sent++) {
      expect([(await send({ id })).status, (await send()).status]).toEqual([204, 204]);
    }
    const refused = await send();
    expect(refused).toMatchObject(refusal(429, "rate_limited"));
    expect(refused.body.retryAfterSeconds).toBeGreaterThan(80_000);
    expect((await send({ id })).status).toBe(204);
    expect((await driver.post("/sessions", { lat: 55.4, lng: 10.39 })).status).toBe(201);
    driver = await api.signIn();
    expect((await send()).status).toBe(204);
  });

  test("signing in again does not lift the limit", async () => {
    for (let sent = 0; sent < 20; sent++) await send();
    driver = await api.signIn(driver.email);
    expect(await send()).toMatchObject(refusal(429, "rate_limited"));
  });
});
