import { describe, expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { reportLines } from "../../src/importers/report-words.ts";
import { caseFile, effects, importer, skipCounts } from "../support/importing.ts";
import { workbookOf } from "../support/workbook.ts";

const ROWS = [
  ["Navn", "Breddegrad", "Længdegrad", "Operatør", "Pris", "Pladser"],
  ["Prøvehus Østergade", 56.1701, 9.5501, "Q-Park", 24.499999999999996, 1100],
  ["Prøveplads Åhavnen", 56.1741, 9.5601, "APCOA", 18, 200],
  ["Prøvekælder Nørreport", 56.1781, 9.5701, "APCOA", 12, 45],
];

onBothDatabases("a sheet as people save it", (engine) => {
  test("reads as the clean one does", async () => {
    const { run, stored } = await importer(engine);
    await run("car-parks", caseFile("clean.csv"));
    expect((await stored()).privateCarParks[0]).toMatchObject({
      name: "Prøvehus Østergade",
      operatorId: "q-park",
      pricePerHourDkk: 24.5,
      capacity: 1100,
    });
    const files = ["windows-1252.csv", "unicode-text.txt", "other-headings.csv"].map(caseFile);
    for (const file of [...files, workbookOf({ Ark1: [["P-huse 2027"], [], ...ROWS] })]) {
      const report = await run("car-parks", file);
      expect([effects(report), report.unread, report.columns.length]).toEqual([
        { unchanged: 3 },
        [],
        6,
      ]);
    }
  });

  test("has its leftover columns and worksheets named", async () => {
    const { run } = await importer(engine);
    const report = await run("car-parks", caseFile("reported-unknown-column.csv"));
    expect(report.columns.at(-1)).toEqual({ heading: "Natpris", column: null, example: "8" });
    expect(reportLines(report).join("\n")).toContain("Not read: 1\n  Natpris");
    const workbook = workbookOf({ Vejledning: [["Udfyld næste ark"]], Data: ROWS, Tomt: [] });
    expect(await run("car-parks", workbook)).toMatchObject({
      unchanged: 3,
      unread: ["Vejledning"],
    });
  });

  test("has a row reported whose price was split by its comma", async () => {
    const { run, stored } = await importer(engine);
    expect((await run("car-parks", caseFile("reported-split-decimal.csv"))).skipped).toMatchObject([
      {
        reason: "split_decimal",
        items: [{ position: 2, cell: { column: "price", text: "24,50" } }],
      },
    ]);
    expect((await stored()).privateCarParks.map(({ capacity }) => capacity)).toEqual([200, 45]);
  });
});

describe("a sheet", () => {
  test.each([
    ["A,56.1,9.5,24,50,300,\nB,56.2,9.5,18,200,", { split_decimal: 1 }],
    ["A,56.1,9.5,24,50,by the station\nB,56.2,9.5,18,200", {}],
    ["A,56.1,9.5,24,50,300\nB,56.2,9.5,18,20,7", {}],
  ])("with the rows %j skips %j", async (rows, skipped) => {
    const { run } = await importer();
    const report = await run("car-parks", `name,lat,lng,price,capacity,comment\n${rows}`);
    expect(skipCounts(report)).toEqual(skipped);
  });

  test("has its prices read as they are typed, and a dash is not free", async () => {
    const { run, stored } = await importer();
    const prices = {
      gratis: 0,
      "-": null,
      "24 kr/time": 24,
      "12,50 kr. pr. time": 12.5,
      "26,-": 26,
    };
    const rows = [...Object.keys(prices), "120 kr/døgn", "2 timer gratis"].map(
      (price, n) => `Hus ${n};56,${n + 1};9,5;${price}`,
    );
    expect(skipCounts(await run("car-parks", ["navn;lat;lng;pris", ...rows].join("\n")))).toEqual({
      bad_value: 2,
    });
    expect((await stored()).privateCarParks.map((it) => it.pricePerHourDkk)).toEqual(
      Object.values(prices),
    );
  });

  test.each(["Pris pr. døgn", "Pris (pr. dag)", "Pladser til elbiler", "Kontaktperson navn"])(
    "leaves the column %j unread",
    async (heading) => {
      const { run } = await importer();
      const report = await run("car-parks", `navn;lat;lng;${heading}\nHus;56,1;9,5;120`);
      expect(report.unread).toEqual([heading]);
    },
  );

  test("with unknown headings is refused with them, and read once they are assigned", async () => {
    const { run, stored } = await importer();
    const file = "Oversigt\nSted;N;Ø;Pris;Dagtakst\nHuset;56,1;9,5;120;14";
    await expect(run("car-parks", file)).rejects.toMatchObject({
      extra: {
        faultyColumns: ["name", "lat", "lng"],
        columns: ["Sted", "N", "Ø", "Pris", "Dagtakst"].map((heading) => ({ heading })),
      },
    });
    const columns = { Sted: "name", N: "lat", Ø: "lng", Dagtakst: "price" };
    expect((await run("car-parks", file, { sheet: { columns } })).unread).toEqual(["Pris"]);
    expect((await stored()).privateCarParks).toMatchObject([
      { name: "Huset", pricePerHourDkk: 14 },
    ]);
  });

  test.each(["utf8", "latin1"])(
    "in %s is read right when its first ø comes late",
    async (encoding) => {
      const { run, stored } = await importer();
      const text = `name;lat;lng;note\nFirst;56,1;9,5;${"x ".repeat(150_000)}\nSøen;56,2;9,5;`;
      await run("car-parks", Buffer.from(text, encoding));
      expect((await stored()).privateCarParks[1].name).toBe("Søen");
    },
  );
});

test.each(["Total", "I alt:", "SUM"])("a row that says %s is no car park", async (label) => {
  const { run } = await importer();
  const report = await run("car-parks", `navn;lat;lng\nTotal Vest;56,1;9,5\n${label};56,1;9,5`);
  expect([report.added.items.map(({ name }) => name), report.skipped]).toEqual([
    ["Total Vest"],
    [],
  ]);
});
