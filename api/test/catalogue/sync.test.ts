import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import {
  TOWN,
  bodyOf,
  carPark,
  dayPrice,
  manyZones,
  openCatalogue,
  syncingPhone,
  zone,
} from "../support/catalogue.ts";

onBothDatabases("GET /zones", (engine) => {
  test("splits one import over compressed pages, each zone with its rules and operator", async () => {
    const { server, publish } = await openCatalogue(engine);
    await publish(manyZones(2500));
    const phone = syncingPhone();

    expect((await phone.takePage(server.anyone)).more).toBe(true);
    await phone.sync(server.anyone);

    expect([...phone.zones.values()].filter((it) => it.rules.length === 1)).toHaveLength(2500);
    expect((await server.anyone.get("/zones")).headers["content-encoding"]).toMatch(/gzip|br/);
    const unchanged = await phone.takePage(server.anyone);
    expect(unchanged).toMatchObject({ zones: [], rules: [], operators: [], more: false });
  });

  test("loses nothing that changes between two pages", async () => {
    const { server, staff, publish, edit } = await openCatalogue(engine);
    await publish(manyZones(2100));
    const phone = syncingPhone();
    await phone.takePage(server.anyone);

    await edit("zones/z5", { name: "Already sent" });
    await edit("zones/z1500", { name: "Not yet sent" });
    await edit("operators/town", { name: "Renamed" });
    await staff.delete("/staff/zones/z6");
    await phone.sync(server.anyone);

    expect(phone.zones.size).toBe(2099);
    expect(phone.zones.get("z5").name).toBe("Already sent");
    expect(phone.zones.get("z1500").name).toBe("Not yet sent");
    expect(phone.operators.get("town").name).toBe("Renamed");
  });

  test("keeps a page of large outlines small", async () => {
    const { server, publish } = await openCatalogue(engine);
    const ring = Array.from({ length: 5000 }, (_, n) => [
      10 + Math.cos(n / 800) / 9,
      56 + Math.sin(n / 800) / 9,
    ]);
    await publish(
      manyZones(12, { polygon: { type: "Polygon", coordinates: [[...ring, ring[0]]] } }),
    );
    const phone = syncingPhone();

    expect((await phone.takePage(server.anyone)).zones.length).toBeLessThan(8);
    await phone.sync(server.anyone);
    expect(phone.zones.size).toBe(12);
  });

  test("a deleted rule, zone, car park or operator leaves the phone at the next sync", async () => {
    const { server, staff, publish, edit } = await openCatalogue(engine);
    const rules = [dayPrice(20), dayPrice(10, { days: [6] })];
    await publish([zone("a", { rules }), zone("b")], {
      operators: [TOWN, { ...TOWN, id: "spare" }],
      privateCarParks: [carPark("garage")],
    });
    const phone = syncingPhone();
    await phone.sync(server.anyone);
    expect(phone.privateCarParks.size).toBe(1);

    await edit("zones/a", { rules: rules.slice(1) });
    for (const path of ["zones/b", "car-parks/garage", "operators/spare"]) {
      await bodyOf(staff.delete(`/staff/${path}`));
    }
    await phone.sync(server.anyone);

    expect([...phone.zones.values()]).toMatchObject([{ id: "a", rules: [{ days: [6] }] }]);
    expect([...phone.operators.keys(), ...phone.privateCarParks.keys()]).toEqual(["town"]);
  });

  test("takes a plain time, and stamps later even when the clock stands or goes back", async () => {
    let clock = Date.parse("2027-01-12T09:00:00Z");
    const { server, publish, edit } = await openCatalogue(engine, { parts: { now: () => clock } });
    await publish([zone("a"), zone("b"), zone("c")]);
    const { updatedAt } = await edit("zones/b", { name: "Second" });
    clock -= 60_000;
    await edit("zones/c", { name: "Third" });
    const since = async (time) =>
      (await bodyOf(server.anyone.get(`/zones?since=${time}`))).zones.map((it) => it.id).join("");

    expect(await since("1970-01-01T00:00:00Z")).toBe("abc");
    expect(await since("2027-01-12T09:00:00Z")).toBe("bc");
    expect(await since("2027-01-12T10:00:00+01:00")).toBe("bc");
    expect(await since(updatedAt)).toBe("c");
    expect(await since("2028-01-01")).toBe("");
    for (const nonsense of ["yesterday", "2027-02-30T10:00Z", "2027-01-12T09:00Z~x", "a&since=b"]) {
      const { status, body } = await server.anyone.get(`/zones?since=${nonsense}`);
      expect([status, Object.keys(body.fields)]).toEqual([400, ["since"]]);
    }
  });
});
