import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { endpoints } from "../../src/routers/endpoints.ts";
import { TOWN, bodyOf, carPark, dayPrice, openCatalogue, zone } from "../support/catalogue.ts";

onBothDatabases("editing", (engine) => {
  test("every staff route refuses a driver's token, and a caller with none", async () => {
    const { server } = await openCatalogue(engine);
    const driver = await server.driver({ plan: "active" });
    const routes = endpoints.filter(({ path }) => path.startsWith("/staff"));

    expect(routes.length).toBeGreaterThan(20);
    expect(routes.filter(({ access }) => access !== "staff")).toEqual([]);
    for (const { method, path } of routes) {
      const call = async (client) => (await client[method](path.replace(/:\w+/g, "1"))).status;
      expect([await call(driver), await call(server.anyone)], path).toEqual([403, 401]);
    }
  });

  test("a new zone gets an id, and its rules get theirs", async () => {
    const { staff, read } = await openCatalogue(engine);
    await bodyOf(staff.post("/staff/operators", TOWN));
    const copied = dayPrice(20, { id: "other:0", zoneId: "other" });

    const { status, body } = await staff.post(
      "/staff/zones",
      zone(undefined, { name: " Havnen ", rules: [copied, copied] }),
    );

    const { changeId, ...made } = body;
    expect([status, made.name, made.updatedBy]).toEqual([201, "Havnen", "staff@example.com"]);
    expect(made.rules.map((rule) => rule.id)).toEqual([`${made.id}:0`, `${made.id}:1`]);
    expect(await read(`zones/${made.id}`)).toEqual(made);
    expect((await staff.post("/staff/zones", made)).status).toBe(409);
    expect((await staff.get("/staff/zones/nowhere")).status).toBe(404);
  });

  test("price steps out of order, or two at one minute, are refused, naming the step", async () => {
    const { staff, publish } = await openCatalogue(engine);
    await publish([]);
    const withSteps = (...minutes) => {
      const priceSteps = minutes.map((afterMinutes) => ({ afterMinutes, pricePerHourDkk: 15 }));
      return staff.post("/staff/zones", zone("a", { rules: [dayPrice(10, { priceSteps })] }));
    };

    expect(await withSteps(60, 180, 120)).toMatchObject({
      status: 400,
      body: {
        message: "Zone: rule 1, price step 3 must start later than the step before it.",
        problems: [{ path: "rules.0.priceSteps.2", code: "step_out_of_order" }],
      },
    });
    expect((await withSteps(60, 60)).body.fields).toEqual({
      "rules.0.priceSteps.1":
        "rule 1, price step 2 starts at the same minute as the step before it",
    });
    expect((await withSteps(60, 120)).status).toBe(201);
  });

  test("the second of two editors is told who was first, and overwrites nothing", async () => {
    const { server, staff, publish, read, edit } = await openCatalogue(engine);
    await publish([zone("a")]);
    const second = await server.staff("second@example.com");
    const opened = await read("zones/a");
    await edit("zones/a", { name: "First" });

    const refused = await second.put("/staff/zones/a", { ...opened, name: "Second" });
    expect(refused.status).toBe(409);
    expect(refused.body.conflict).toMatchObject({
      updatedBy: "staff@example.com",
      current: await read("zones/a"),
    });
    expect((await second.delete(`/staff/zones/a?updatedAt=${opened.updatedAt}`)).status).toBe(409);
    expect((await second.put("/staff/zones/a", zone("a"))).body.fields).toHaveProperty("updatedAt");
    expect((await read("zones/a")).name).toBe("First");

    await staff.delete("/staff/zones/a");
    expect((await second.put("/staff/zones/a", opened)).body.conflict.current).toBeNull();
  });

  test("saving without a change is no step in the history", async () => {
    const { publish, read, edit } = await openCatalogue(engine);
    await publish([zone("a")]);
    const before = await read("zones/a");

    expect(await edit("zones/a", {})).toEqual({ ...before, changeId: null });
    expect((await read("changes")).total).toBe(1);
  });

  test("an operator in use cannot be deleted, and a missing one cannot be named", async () => {
    const { staff, publish, read } = await openCatalogue(engine);
    await publish([zone("A"), zone("B"), zone("D"), zone("E")], {
      privateCarParks: [carPark("C")],
    });

    expect((await staff.delete("/staff/operators/town")).body).toMatchObject({
      code: "in_use",
      message: "This operator is still used by A, B, C and 2 more.",
    });
    expect(await read("operators")).toMatchObject([{ usedBy: { zones: 4, carParks: 1 } }]);
    const { body } = await staff.post("/staff/car-parks", carPark("F", { operatorId: "nobody" }));
    expect(body.problems).toEqual([{ path: "operatorId", code: "unknown_operator" }]);
  });
});
