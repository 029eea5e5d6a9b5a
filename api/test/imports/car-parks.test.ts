import { movedBy } from "@kvarter/core";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { carParkMatcher } from "../../src/importers/same-place.ts";
import { SKIP_WORDS, describeSkipped } from "../../src/importers/skip-list.ts";
import { feature, point, samplesBySource, spot } from "../../../test/support/publisher-files.ts";
import { carParkTemplate, writeCarParkSheet } from "../../src/importers/sources/car-park-sheet.ts";
import { effects, importer, skipCounts } from "../support/importing.ts";

const lot = (tags, n, at = spot(n)) =>
  feature({ "@id": `way/${n}`, amenity: "parking", ...tags }, point(at));

test("OpenStreetMap's points give the car parks that a visitor can use", async () => {
  const { run, stored } = await importer();
  const tags = [
    { name: "Kælderen", operator: "Q-park", access: "yes", fee: "yes", capacity: "80" },
    { operator: "Q Park", access: "customers", fee: "no", maxstay: "1.5 hours" },
    { name: "Gården", access: "private" },
    { operator: "Københavns kommune" },
  ];
  const report = await run(
    "osm",
    tags.map((given, n) => lot(given, n)),
  );
  expect(skipCounts(report)).toEqual({ not_for_visitors: 1 });
  expect(await stored()).toMatchObject({
    zones: [],
    operators: [{ name: "Q-Park" }, { name: "Københavns Kommune" }],
    privateCarParks: [
      { name: "Kælderen", access: "public", capacity: 80, rules: [{ priceUnknown: true }] },
      { name: "Q-Park", access: "customers", pricePerHourDkk: null, rules: [{ maxMinutes: 90 }] },
      { name: "Parkeringsplads", rules: [] },
    ],
  });
});

test("the city's car parks are named by address and operator, and unbuilt ones left out", async () => {
  const { run, stored } = await importer();
  const [built, planned] = samplesBySource()["copenhagen-car-parks"];
  Object.assign(built.properties, { husnr: "5", bemaerkning: "Indkørsel bagfra, Q-park." });
  planned.properties.bemaerkning = "Havnen (koomende)";
  expect(skipCounts(await run("copenhagen-car-parks", [built, planned]))).toEqual({
    not_in_force: 1,
  });
  expect((await stored()).privateCarParks).toMatchObject([
    { name: "Q-Park Vej 1 5", operatorId: "q-park", pricePerHourDkk: null, entryMethod: null },
  ]);
});

test.each([
  ["copenhagen-car-parks", "osm"],
  ["osm", "copenhagen-car-parks"],
])("a car park is not doubled when %s comes before %s", async (first, second) => {
  const { run, stored } = await importer();
  const files = {
    ...samplesBySource(),
    osm: [
      lot({ name: "P-huset Vej 1" }, 0, movedBy(spot(0), 30, 0)),
      lot({ name: "Naboen" }, 1, movedBy(spot(1), 44, 0)),
    ],
  };
  for (const source of [first, second, first, second]) await run(source, files[source]);
  expect((await stored()).privateCarParks).toHaveLength(3);
});

test("a car park that staff add 44 m from the city's does not put that one out", async () => {
  const { run, stored, deps } = await importer();
  const city = samplesBySource()["copenhagen-car-parks"];
  await run("copenhagen-car-parks", city);
  const beside = {
    name: "Gårdens P-kælder",
    location: movedBy(spot(0), 44, 0),
    operatorId: "unknown",
  };
  await deps.catalogueEditor.create("editor", "carPark", beside);
  expect(effects(await run("copenhagen-car-parks", city))).toEqual({ unchanged: 2 });
  expect((await stored()).privateCarParks).toHaveLength(3);
});

// prettier-ignore
test.each([
  [true, ["Q-Park Israels Plads 1", "q-park"], ["Q-Park Nørreport (Israels Plads)", "q-park"]],
  [true, ["DGI-byen"], ["DGI Byens P-Hus"]],
  [true, ["Kælderen", "jeudan", 500], ["Molen", "jeudan", 480]],
  [false, ["Kælderen", "jeudan", 300], ["Molen", "jeudan", 190]],
  [false, ["Kælderen", "unknown", 500], ["Molen", "unknown", 500]],
  [false, ["Q-Park Adelgade", "q-park", 92], ["OnePark Adelgade 7-9", "onepark", 92]],
  [false, ["Q-Park", "q-park"], ["Q-Park", "q-park"]],
  [false, ["Terminal 2"], ["Terminal 3"]],
  [false, ["Fields"], ["Fields Nord"]],
  [false, ["Rasteplads"], ["Rasteplads"]],
])("it is %s that %j and %j, 44 m apart, are one car park", (same, ...pair) => {
  const [a, b] = pair.map(([name, operatorId = "unknown", capacity = null], n) => {
    return { id: `${n}`, name, operatorId, capacity, location: movedBy(spot(0), 44 * n, 0) };
  });
  expect([carParkMatcher([a])(b), carParkMatcher([b])(a)].map(Boolean)).toEqual([same, same]);
});

test("a name and its longer form are one car park within one building", () => {
  const [short, long] = ["Magasin", "Magasin du Nord"].map((name, n) => {
    return { id: `${n}`, name, operatorId: "unknown", location: movedBy(spot(0), 25 * n, 0) };
  });
  expect([carParkMatcher([short])(long), carParkMatcher([long])(short)]).toEqual([short, long]);
});

describe("a sheet of car parks", () => {
  const havnen = {
    name: "P-hus Søen",
    location: { lat: 55.68251, lng: 12.5684 },
    pricePerHourDkk: 24.5,
    capacity: 1150,
    entryMethod: "camera",
    operatorId: "q-park",
  };

  test.each([
    "name,lat,lng,operator,entry method,price per hour,capacity\nP-hus Søen,55.68251,12.5684,Q-Park,camera,24.5,1150",
    "\ufeffP-huse, januar;;\r\n\r\n NAVN ;Breddegrad;Længdegrad;Operatør;Indkørsel;Pris pr. time (kr.);Pladser;Note;\r\n;;;;;;\r\nP-hus Søen;55,68251;12,5684;q-park;Kamera;24,50 kr.;1.150;ny;\r\n;;;;;;\r\n",
    'sep=,\ncapacity,price,lng,lat,entry,operator,name\n"1,150","24,5","12,5684","55,68251",CAMERA,Q Park,"P-hus Søen"\n',
    "name\tlat\tlng\toperator\tentry_method\tprice\tcapacity\rP-hus Søen\t5,568251E+01\t12,5684\tQ-Park\tcamera\tkr. 24,50\t1 150\r",
  ])("is read the same way from %j", async (text) => {
    const { run, stored } = await importer();
    expect(await run("car-parks", text)).toMatchObject({ skipped: [] });
    expect((await stored()).privateCarParks).toMatchObject([havnen]);
    expect(effects(await run("car-parks", text))).toEqual({ unchanged: 1 });
  });

  test("names each bad row by its number in the spreadsheet", async () => {
    const { run } = await importer();
    const rows = [
      "Titel",
      "",
      "name;lat;lng;price;entry",
      '"To\nlinjer";55,6;12,5;;',
      ";55,6;12,5;;",
      "A;12,5;55,6;;",
      "",
      "B;55,6;12,5;1.234;",
      "C;55,6;12,5;;bom",
      "D;55.682.510;12,5;;",
      "E;55,6;12",
    ];
    const { skipped, added } = await run("car-parks", rows.join("\n"));
    const faults = skipped.flatMap(({ reason, items }) =>
      items.map((item) => [
        item.position,
        describeSkipped(item, "row").split(": ")[1] ?? SKIP_WORDS[reason],
      ]),
    );
    expect(added.count).toBe(1);
    expect(Object.fromEntries(faults)).toEqual({
      5: "name",
      6: "location has latitude and longitude swapped",
      8: 'price per hour "1.234" is not a clear number',
      9: expect.stringContaining('"bom" is not one of ticket'),
      10: 'lat "55.682.510" is not a clear number',
      11: expect.stringContaining("fewer cells"),
    });
  });

  test.each([
    ["", "empty"],
    [carParkTemplate(), "empty"],
    ["P-hus;55,6;12,5", "no_header"],
    ["name;navn;lat;lng\nA;B;55,6;12,5", "repeated_column"],
    ['name;lat;lng\n"A;55,6;12,5\nB;55,6;12,5', "open_quote"],
    ["name,lat,lng\nA,55,6,12,5", "nothing_usable"],
    [Buffer.from("d0cf11e0a1b11ae10000000000000000", "hex"), "not_text"],
    ["PK\x03\x04 and no more", "bad_workbook"],
  ])("is refused as a whole: %j", async (text, fault) => {
    const { run } = await importer();
    await expect(run("car-parks", text)).rejects.toMatchObject({ fields: { file: fault } });
  });

  test("is exported with no cell that runs as a formula, and imports back unchanged", async () => {
    const { run, stored } = await importer();
    const names = ["=1+1", "+45", "-x", "@SUM(A1)", "'=1", "'t Hus", '=A1\n"B";C'];
    await run("osm", [
      ...names.map((name, n) => lot({ name, operator: name, opening_hours: name, fee: "yes" }, n)),
      lot({ name: "Ukendt" }, 9),
    ]);
    const before = await stored();
    const sheet = writeCarParkSheet(before.privateCarParks, before.operators);
    expect(
      Papa.parse(sheet, { delimiter: ";" })
        .data.flat()
        .filter((cell) => /^[=+\-@]/.test(cell)),
    ).toEqual([]);
    expect(effects(await run("car-parks", sheet))).toEqual({ unchanged: 8 });
    expect(await stored()).toEqual(before);
  });

  test("updates a known car park, removes none, and outlasts a re-import", async () => {
    const { run, stored } = await importer();
    const { osm } = samplesBySource();
    osm[0].properties.capacity = "80";
    await run("osm", osm);
    const { lat, lng } = movedBy(spot(0), 20, 0);
    expect(effects(await run("car-parks", `navn;lat;lng;pris\nP-hus 1;${lat};${lng};30`))).toEqual({
      changed: 1,
    });
    await run("osm", osm);
    expect((await stored()).privateCarParks).toMatchObject([
      { name: "P-hus 2" },
      { name: "P-hus 1", pricePerHourDkk: 30, capacity: 80 },
    ]);
  });
});
