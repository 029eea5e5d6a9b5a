import { randomUUID } from "node:crypto";
import { MINUTE_MS, ruleContent, rulesOwnedBy } from "@kvarter/core";
import { beforeEach, expect, test } from "vitest";
import { times } from "../../api/test/support/probes.ts";
import { contract, refusal } from "./support/subjects.ts";

const SPOT = { lat: 55.675912, lng: 12.569123 };
const SIGN = {
  kind: "free",
  incomplete: true,
  gaps: [{ reason: "unread_text", text: "juli" }],
  rules: rulesOwnedBy("sign", [ruleContent({ maxMinutes: 60 })]),
};
const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE_MS).toISOString();

contract("parking sessions", (api) => {
  let driver;
  beforeEach(async () => void (driver = await api.signIn()));
  const start = async (fields) => (await driver.post("/sessions", { ...SPOT, ...fields })).body;
  const change = ({ id }, fields) => driver.patch(`/sessions/${id}`, fields);
  const listed = async () => (await driver.get("/sessions")).body;

  test("a position is enough to start one", async () => {
    expect(await driver.post("/sessions", SPOT)).toMatchObject({
      status: 201,
      body: { ...SPOT, userId: driver.user.id, expiresAt: null, leadMinutes: 15, state: "active" },
    });
  });

  test("all that a phone sends comes back, though its clock is days ahead", async () => {
    const { body: car } = await driver.post("/vehicles", { name: "Car", fuel: "gas" });
    const session = {
      ...SPOT,
      id: randomUUID(),
      userId: driver.user.id,
      vehicleId: car.id,
      zoneId: "cph-k-12",
      placeLabel: "Rød zone'; <b>",
      createdAt: inMinutes(9015),
      startedAt: inMinutes(9000),
      discTime: inMinutes(9010),
      expiresAt: inMinutes(9100),
      paidFrom: inMinutes(9101),
      moveBy: inMinutes(9900),
      leadMinutes: 30,
      remindAtMoveBy: true,
      notificationId: "reminder-1",
      state: "active",
      carParkId: "israels-plads",
      sign: SIGN,
      mayUseBay: "disabled",
      followsRules: true,
      moveReason: "limit",
      doubt: "rules",
      terms: [{ from: inMinutes(9000), status: "free", maxMinutes: null, discRequired: false }],
      paidUntil: inMinutes(9200),
      paymentStartsAt: inMinutes(9101),
      note: "Level −2, bay 14",
      endedAt: null,
      costDkk: null,
    };
    expect(await start(session)).toEqual(session);
    expect((await driver.get(`/sessions/${session.id}`)).body).toEqual(session);
  });

  test("every wrong field is named", async () => {
    const { fields } = await start({
      lat: 91,
      startedAt: "13:05",
      expiresAt: "2027-02-30T10:00Z",
      leadMinutes: 20,
    });
    expect(Object.keys(fields)).toEqual(["lat", "startedAt", "expiresAt", "leadMinutes"]);
  });

  test.each([
    [{ sign: { ...SIGN, rules: [{ ...SIGN.rules[0], maxMinutes: -5 }] } }, /sign.*maxMinutes/],
    [{ sign: { ...SIGN, rules: Array(41).fill(SIGN.rules[0]) } }, /sign.*rules/],
    [{ sign: "2 timer" }, /sign/],
    [{ note: "x".repeat(81) }, /note.*80/],
  ])("a sign or note that cannot be right is refused (%#)", async (fields, message) => {
    expect((await start(fields)).message).toMatch(message);
    expect(await listed()).toEqual([]);
  });

  test("ending takes the time and cost with it, and nothing else", async () => {
    const session = await start();
    const summary = { state: "ended", endedAt: inMinutes(0), costDkk: 70.5 };
    await change(session, { ...summary, leadMinutes: 5 });
    expect(await listed()).toEqual([{ ...session, ...summary }]);
  });

  test("a start that waited in a queue is ended if the driver has parked and left since", async () => {
    await change(await start({ createdAt: inMinutes(-10) }), { state: "ended" });
    expect(await start({ createdAt: inMinutes(-70) })).toMatchObject({ state: "ended" });
  });

  test("without the plan its arrival and figures can still be corrected", async () => {
    const session = await start();
    await api.setPlan(driver.email, "expired");
    const corrected = { startedAt: inMinutes(-45), moveBy: inMinutes(75) };
    expect((await change(session, corrected)).body).toMatchObject(corrected);
    for (const fields of [{ lat: 56 }, { paymentStartsAt: inMinutes(60) }]) {
      expect(await change(session, fields)).toMatchObject(refusal(403, "plan_required"));
    }
  });

  test("a new one ends the old one, also when its arrival was put back", async () => {
    const old = await start({ createdAt: inMinutes(-10), startedAt: inMinutes(-10) });
    const newer = await start({ createdAt: inMinutes(0), startedAt: inMinutes(-30) });
    expect(await listed()).toEqual([
      { ...newer, state: "active" },
      { ...old, state: "ended" },
    ]);
  });

  test.each(["createdAt", "startedAt"])(
    "a start that is older by its %s ends no newer one",
    async (field) => {
      const newer = await start({ [field]: "2027-01-12T10:30:00Z" });
      const queued = await start({ [field]: "2027-01-12T11:00:00+01:00" });
      expect(await listed()).toEqual([
        { ...newer, state: "active" },
        { ...queued, state: "ended" },
      ]);
    },
  );

  test("twenty simultaneous starts leave the newest active", async () => {
    const started = await times(20, (index) =>
      start({ startedAt: inMinutes(-((index + 7) % 20)) }),
    );
    const sessions = await listed();
    expect(sessions).toHaveLength(20);
    expect(sessions.filter(({ state }) => state !== "ended")).toEqual([started[13]]);
  });

  test("no replayed write revives an ended one or disturbs the next", async () => {
    const first = { id: randomUUID() };
    await times(3, () => start(first));
    const { body: ended } = await change(first, { state: "ended" });
    const second = await start();
    await start(first);
    await change(first, { state: "active", leadMinutes: 5 });
    await change(first, { state: "ended" });
    expect(await listed()).toEqual([second, ended]);
  });

  test("one whose time is up is expired until it is ended or replaced", async () => {
    const session = await start({ startedAt: inMinutes(-9000), expiresAt: inMinutes(-1) });
    const { body } = await change(session, { remindAtMoveBy: true });
    expect(body).toMatchObject({ state: "expired", remindAtMoveBy: true });
    await start();
    expect((await listed()).map(({ state }) => state)).toEqual(["active", "ended"]);
  });

  test("without the plan it can be read and ended, but no reminder can be set", async () => {
    const session = await start();
    await api.setPlan(driver.email, "expired");
    expect(await driver.post("/sessions", SPOT)).toMatchObject(refusal(403, "plan_required"));
    expect(await change(session, { leadMinutes: 5 })).toMatchObject(refusal(403, "plan_required"));
    expect(await listed()).toEqual([session]);
    await driver.put(`/sessions/${session.id}`, { ...session, state: "ended" });
    expect(await listed()).toEqual([{ ...session, state: "ended" }]);
  });

  test("another driver can neither read, change nor take over one", async () => {
    const { body: car } = await driver.post("/vehicles", { name: "Car", fuel: "gas" });
    const session = await start();
    const other = await api.signIn();
    const path = `/sessions/${session.id}`;
    for (const reply of [
      await other.get(path),
      await other.patch(path, { state: "ended" }),
      await other.delete(path),
    ]) {
      expect(reply).toMatchObject(refusal(404, "not_found"));
    }
    expect(await other.post("/sessions", session)).toMatchObject(refusal(409, "conflict"));
    const { body } = await other.post("/sessions", {
      ...SPOT,
      vehicleId: car.id,
      userId: car.userId,
    });
    expect(body).toMatchObject({ vehicleId: null, userId: other.user.id });
    expect(await listed()).toEqual([session]);
  });

  test("a deleted one stays deleted", async () => {
    const session = await start();
    expect((await driver.delete(`/sessions/${session.id}`)).status).toBe(204);
    await start(session);
    expect(await listed()).toEqual([]);
  });
});
