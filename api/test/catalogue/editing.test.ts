import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { endpoints } from "../../src/routers/endpoints.ts";
import {
  TOWN,
  bodyOf,
  carPark,
  dayPrice,
  openCatalogue,
  square,
  zone,
} from "../support/catalogue.ts";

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
    expect(await staff.post("/staff/zones", made)).toMatchObject({
      status: 409,
      body: { conflict: { current: made } },
    });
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

  test("no operator can take another's name, but two that share one can still be edited", async () => {
    const { staff, publish, read, edit, undo } = await openCatalogue(engine);
    await publish([], { operators: [TOWN, { ...TOWN, id: "twin" }] });
    const add = (name) => staff.post("/staff/operators", { name, kind: "private" });
    const taken = { status: 400, body: { problems: [{ path: "name", code: "name_taken" }] } };

    expect(await add("example-KOMMUNE")).toMatchObject(taken);
    await edit("operators/twin", { paymentMethods: ["App"] });
    const both = await Promise.all([add("Havnens P"), add("Havnens P")]);
    expect(both.map(({ status }) => status).sort()).toEqual([201, 400]);
    const renamed = { ...(await read("operators/twin")), name: "Havnens P" };
    expect(await staff.put("/staff/operators/twin", renamed)).toMatchObject(taken);
    const deletion = await bodyOf(staff.delete("/staff/operators/twin"));
    expect((await undo(deletion)).body.obstacle.reason).toBe("name_taken");
  });

  test("a place cannot be made in Sweden, or moved to Germany", async () => {
    const { staff, publish, read } = await openCatalogue(engine);
    await publish([], { privateCarParks: [carPark("p")] });
    const inLund = await staff.post("/staff/zones", zone("a", { polygon: square(13.19, 55.7) }));
    const location = { lat: 54.7, lng: 9.4 };
    const moved = await staff.put("/staff/car-parks/p", {
      ...(await read("car-parks/p")),
      location,
    });

    expect(inLund.body.problems).toEqual([{ path: "polygon", code: "outside_denmark" }]);
    expect(moved.body.problems).toEqual([{ path: "location", code: "outside_denmark" }]);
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
