import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import {
  TOWN,
  carPark,
  dayPrice,
  manyZones,
  openCatalogue,
  square,
  zone,
} from "../support/catalogue.ts";

const pricedIn = (priceYear) => ({ source: { publisher: "Town", priceYear } });

async function catalogueWith(engine, zones, more) {
  const setup = await openCatalogue(engine, {
    parts: { now: () => Date.parse("2026-12-31T23:30Z") },
  });
  await setup.publish(zones, more);
  const names = async (query, list = "zones") =>
    (await setup.read(`${list}?${new URLSearchParams(query)}`)).rows.map((row) => row.name);
  return { ...setup, names };
}

onBothDatabases("staff's lists", (engine) => {
  test("search ignores case in Danish letters too, and takes wildcards as text", async () => {
    const titles = [
      "Blå zone",
      "ØSTERBRO Allé",
      "Ærø",
      "50% off!",
      "a_b",
      "axb",
      "Aarhus C",
      "O'Neill\\",
    ];
    const zones = titles.map((name, n) => zone(`z${n}`, { name, code: `K${n}` }));
    const { names } = await catalogueWith(engine, zones, {
      privateCarParks: [carPark("P-hus Ørestad"), carPark("Other")],
    });

    const found = {
      "zone BLÅ": 0,
      "bla\u030a": 0,
      "østerbro alle": 1,
      æRØ: 2,
      osterbro: 1,
      oesterbro: 1,
      aro: 2,
      "%": 3,
      "!": 3,
      _: 4,
      k5: 5,
      århus: 6,
      "'": 7,
      "\\": 7,
    };
    for (const [q, index] of Object.entries(found))
      expect(await names({ q }), q).toEqual([titles[index]]);
    expect(await names({ q: "øre" }, "car-parks")).toEqual(["P-hus Ørestad"]);
  });

  test("are paged in Danish order", async () => {
    const titles = ["Amager", "bro 9", "Bro 10", "Zone", "Ærø", "Østerbro", "Åparken"];
    const { names, read, staff } = await catalogueWith(
      engine,
      titles.toReversed().map((it) => zone(it)),
    );

    expect(await names({})).toEqual(titles);
    expect(await names({ descending: true, pageSize: 2, page: 2 })).toEqual(["Ærø", "Zone"]);
    expect(await read("zones?page=9")).toEqual({ rows: [], total: 7, page: 9, pageSize: 25 });
    expect((await staff.get("/staff/zones?pageSize=5000")).status).toBe(400);
  });

  test("each attention count is the number of zones that its filter shows", async () => {
    const zones = [
      zone("no_rules", { rules: [], ...pricedIn(2020) }),
      zone("unknown_price", { rules: [dayPrice(null, { priceUnknown: true })] }),
      zone("old_prices", pricedIn(2026)),
      zone("incomplete", { incomplete: true, operatorId: "firm" }),
      zone("approximate", { accuracyMeters: 100, ...pricedIn(2027) }),
      zone("lapsed", { rules: [dayPrice(20, { validUntil: "2026-12-31" })] }),
      zone("unconfirmed", {
        rules: [],
        incomplete: true,
        source: { publisher: "Anyone", unconfirmed: true },
      }),
      zone("free", { kind: "free", rules: [], municipality: "Ærø" }),
    ];
    const { names, read } = await catalogueWith(engine, zones, {
      operators: [TOWN, { ...TOWN, id: "firm" }],
    });

    const { attention, ...summary } = await read("zone-summary");
    expect(summary).toEqual({ total: 8, municipalities: ["Example", "Ærø"] });
    expect(Object.values(attention)).toEqual([1, 1, 1, 1, 1, 1, 1]);
    for (const name of Object.keys(attention)) {
      expect((await read(`zones?attention=${name}`)).rows).toMatchObject([
        { name, attention: [name] },
      ]);
    }
    expect(await names({ kind: "free" })).toEqual(["free"]);
    expect(await names({ municipality: "Ærø", q: "" })).toEqual(["free"]);
    expect(await names({ operatorId: "firm", kind: "paid" })).toEqual(["incomplete"]);
  });

  test("a lot with no rules is not drawn as a time-limited one", async () => {
    const { read } = await catalogueWith(engine, [
      zone("lot", { kind: "time_limited", rules: [] }),
    ]);
    expect((await read("zone-outlines")).zones).toMatchObject([{ shownKind: "no_data" }]);
  });

  test("a map view gets a bounded number of outlines, the largest first", async () => {
    const small = manyZones(1600);
    const others = [
      zone("large", { polygon: square(10, 56, 0.5) }),
      zone("far", { polygon: square(12) }),
    ];
    const { read, staff } = await catalogueWith(engine, [...small, ...others]);

    const { zones, total } = await read("zone-outlines?bounds=9.9,55.9,10.005,56.005");
    expect([zones.length, total, zones[0].id]).toEqual([1500, 1601, "large"]);
    expect((await read("zone-outlines?q=far")).zones).toMatchObject([{ polygon: square(12) }]);
    expect((await staff.get("/staff/zone-outlines?bounds=1,2,,4")).status).toBe(400);
  });
});
