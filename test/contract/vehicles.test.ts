import { randomUUID } from "node:crypto";
import { VEHICLES_PER_ACCOUNT } from "@kvarter/core";
import { beforeEach, expect, test } from "vitest";
import { times } from "../../api/test/support/probes.ts";
import { contract, refusal } from "./support/subjects.ts";

const FAMILY_CAR = { name: "Family car", fuel: "petrol", size: "car" };

contract("vehicles", (api) => {
  let driver;
  beforeEach(async () => void (driver = await api.signIn()));
  const add = (fields) => driver.post("/vehicles", { ...FAMILY_CAR, ...fields });
  const activeId = async () => (await driver.get("/account")).body.activeVehicleId;

  test("the first becomes active, and another can be chosen", async () => {
    const first = await add();
    expect(first).toMatchObject({
      status: 201,
      body: { ...FAMILY_CAR, plate: null, userId: driver.user.id },
    });
    expect((await driver.get("/vehicles")).body).toEqual([first.body]);
    const { id } = (await add()).body;
    expect(await activeId()).toBe(first.body.id);
    await driver.patch("/account", { activeVehicleId: id });
    expect(await activeId()).toBe(id);
  });

  test("deleting the active one leaves none active, and keeps its session", async () => {
    const { id } = (await add()).body;
    await add();
    await driver.post("/sessions", { lat: 55, lng: 12, vehicleId: id });
    expect((await driver.delete(`/vehicles/${id}`)).status).toBe(204);
    expect(await activeId()).toBeNull();
    expect((await driver.get("/sessions")).body).toMatchObject([
      { vehicleId: null, state: "active" },
    ]);
  });

  test("a name must show something", async () => {
    for (const name of ["\u200b", " \u2060\u00ad ", "\u3164", "\u2800", "\ufe0f"]) {
      expect((await add({ name })).body.fields).toHaveProperty("name");
    }
    const family = "👩\u200d👧";
    expect((await add({ name: family })).body.name).toBe(family);
  });

  test("PATCH changes what it names, and PUT takes a record back as it was read", async () => {
    const { body: van } = await add({ name: " Van ", size: "van", plate: "ab 12 345" });
    expect(van).toMatchObject({ name: "Van", plate: "AB12345" });
    const path = `/vehicles/${van.id}`;
    expect((await driver.patch(path, { fuel: "gas" })).body).toEqual({ ...van, fuel: "gas" });
    await driver.put(path, { ...van, plate: "", userId: randomUUID() });
    expect((await driver.get(path)).body).toEqual({ ...van, plate: null });
  });

  test("every wrong field is named, and nothing is stored", async () => {
    const { status, body } = await add({ name: "x".repeat(41), fuel: "coal", plate: "AB-123" });
    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toEqual(["name", "fuel", "plate"]);
    expect((await add({ name: "  " })).body.fields).toHaveProperty("name");
    expect((await driver.get("/vehicles")).body).toEqual([]);
  });

  test("a replayed addition undoes neither an edit nor a deletion", async () => {
    const id = randomUUID();
    await add({ id });
    const { body: edited } = await driver.patch(`/vehicles/${id}`, { name: "Renamed" });
    expect(await add({ id })).toMatchObject({ status: 201, body: edited });
    await driver.delete(`/vehicles/${id}`);
    expect(await add({ id })).toMatchObject(refusal(409, "conflict"));
    expect((await driver.get("/vehicles")).body).toEqual([]);
  });

  test("another driver can neither read, change, choose nor take over one", async () => {
    const { body: car } = await add();
    const other = await api.signIn();
    const path = `/vehicles/${car.id}`;
    const theirs = { ...car, name: "Theirs" };
    for (const reply of [
      await other.get(path),
      await other.put(path, theirs),
      await other.patch(path, theirs),
      await other.delete(path),
      await other.patch("/account", { activeVehicleId: car.id }),
    ]) {
      expect(reply).toMatchObject(refusal(404, "not_found"));
    }
    expect((await other.post("/vehicles", theirs)).status).toBe(409);
    expect((await other.get("/vehicles")).body).toEqual([]);
    expect((await driver.get(path)).body).toEqual(car);
  });

  test("without the plan they can be read and deleted, but not added or changed", async () => {
    const { body: car } = await add();
    await api.setPlan(driver.email, "expired");
    expect(await add()).toMatchObject(refusal(403, "plan_required"));
    expect((await driver.patch(`/vehicles/${car.id}`, { name: "New" })).status).toBe(403);
    expect((await driver.get("/vehicles")).body).toEqual([car]);
    expect((await driver.delete(`/vehicles/${car.id}`)).status).toBe(204);
  });

  test("an account holds a limited number, however they arrive", async () => {
    const replies = await times(VEHICLES_PER_ACCOUNT + 2, () => add());
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(2);
  });
});
