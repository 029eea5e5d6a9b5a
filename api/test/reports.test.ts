import { randomUUID } from "node:crypto";
import { bareSign } from "@kvarter/core";
import { expect, test } from "vitest";
import { onBothDatabases } from "../../test/support/databases.ts";
import { times } from "./support/probes.ts";
import { serverForSuite } from "./support/server.ts";

const reportWith = (fields) => ({
  id: randomUUID(),
  lat: 55.4,
  lng: 10.39,
  accuracyMeters: 8,
  carParkId: null,
  seenAt: "2026-01-12T12:05:00.000Z",
  pole: { signs: [{ ...bareSign("parking"), limit: "2 timer" }], noPaymentSeen: true },
  words: "<b>Ny tavle</b>'; drop table reports; --",
  ...fields,
});

onBothDatabases("the inbox", (engine) => {
  const server = serverForSuite(engine);

  async function sent(fields) {
    const [driver, staff, report] = [
      await server.driver(),
      await server.staff(),
      reportWith(fields),
    ];
    await times(3, () => driver.post("/reports", report));
    return { driver, staff, report, path: `/staff/reports/${report.id}` };
  }

  test("holds a report once, as it was sent and with nothing about its sender", async () => {
    const zones = await server.anyone.get("/zones");
    const { staff, report, path } = await sent();
    const shown = { ...report, state: "open", zoneId: null, changeId: null };
    expect((await staff.get("/staff/reports")).body.rows).toEqual([shown]);
    expect((await staff.get(path)).body).toEqual(shown);
    const done = { state: "done", zoneId: "a-zone" };
    expect((await staff.put(path, done)).body).toEqual({ ...shown, ...done });
    expect((await staff.get("/staff/changes")).body.rows).toEqual([]);
    expect((await server.anyone.get("/zones")).body).toEqual(zones.body);
  });

  test("a dismissed report stays so when it is sent again, until an editor reopens it", async () => {
    const { driver, staff, report, path } = await sent();
    const ids = async (state) =>
      (await staff.get(`/staff/reports?state=${state}`)).body.rows.map(({ id }) => id);
    await staff.put(path, { state: "dismissed" });
    await driver.post("/reports", report);
    expect(await ids("open")).not.toContain(report.id);
    expect(await ids("dismissed")).toEqual([report.id]);
    await staff.put(path, { state: "open" });
    expect(await ids("open")).toContain(report.id);
  });

  test("undoing the save that settled a report opens it again, and undoing another does not", async () => {
    const { staff, path } = await sent();
    const save = async (name) =>
      (await staff.post("/staff/operators", { name, kind: "private" })).body.changeId;
    const [changeId, other] = [await save("Havnen"), await save("Torvet")];
    await staff.put(path, { state: "done", zoneId: "a-zone", changeId });
    await staff.post(`/staff/changes/${other}/undo`);
    expect((await staff.get(path)).body).toMatchObject({ state: "done", changeId });
    await staff.post(`/staff/changes/${changeId}/undo`);
    expect((await staff.get(path)).body).toMatchObject({ state: "open", zoneId: null });
  });

  test("another driver cannot write over it, and it goes with its sender's account", async () => {
    const { driver, staff, report, path } = await sent();
    await (await server.driver()).post("/reports", { ...report, words: "Other words" });
    expect((await staff.get(path)).body.words).toBe(report.words);
    await driver.delete("/account");
    expect((await staff.get(path)).status).toBe(404);
    expect((await staff.put(path, { state: "done" })).status).toBe(404);
  });

  test("a phone's clock cannot date it in the future", async () => {
    const { staff, path } = await sent({ seenAt: "2099-01-01T00:00:00.000Z" });
    expect(Date.parse((await staff.get(path)).body.seenAt)).toBeLessThanOrEqual(Date.now());
  });
});
