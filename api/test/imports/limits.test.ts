import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { openCatalogue } from "../support/catalogue.ts";
import { serverProcess } from "../support/cli.ts";
import { importer } from "../support/importing.ts";
import { clientOf } from "../support/server.ts";
import { workbookOf } from "../support/workbook.ts";

const ROWS = 2_500_000;
const CELL = '<c r="A1"><v>1</v></c>';

const OVERSIZED = [
  ["vejle", "too_deep", Buffer.concat([Buffer.alloc(2e7, "["), Buffer.alloc(2e7, "]")])],
  ["car-parks", "too_many_features", Buffer.from(`name;lat;lng\n${"P;56,1;9,5\n".repeat(ROWS)}`)],
  ["car-parks", "too_much", workbookOf({ Ark1: `<row>${CELL}</row>`.repeat(ROWS) })],
];

onBothDatabases("a server with a heap of 512 MB", (engine) => {
  test("refuses 40 MB of brackets and 2.5 million rows, and goes on", async () => {
    const { server, staff } = await openCatalogue(engine);
    const small = await serverProcess({ ...server.env, NODE_OPTIONS: "--max-old-space-size=512" });
    const editor = clientOf(small.url, staff.token);
    for (const [source, fault, file] of OVERSIZED) {
      expect(await editor.post(`/staff/imports/${source}/file`, file)).toMatchObject({
        status: 413,
        body: { fields: { file: fault } },
      });
    }
    expect(await editor.get("/ready")).toMatchObject({ status: 200 });
  });
});

test.each([
  ["millions of empty lists", "catalogue", () => `[${"[],".repeat(4e6)}[]]`],
  ["an object of very many keys", "catalogue", () => JSON.stringify({ ...Array(10_001).fill(0) })],
  [
    "a new key in every object",
    "catalogue",
    () => JSON.stringify(Array.from({ length: 11_000 }, (_, key) => ({ [key]: 0 }))),
  ],
  ["a row of millions of cells", "car-parks", () => `name;lat;lng\nP${";".repeat(8.1e6)}`],
  ["brackets in place of rows", "car-parks", () => "[".repeat(2e6)],
  ["one row too many", "car-parks", () => `name;lat;lng\n${"P;56,1;9,5\n".repeat(1001)}`],
  [
    "a cell far out in a workbook",
    "car-parks",
    () => workbookOf({ Ark1: '<row r="1000"><c r="XFD1000"><v>1</v></c></row>' }),
  ],
  ["a row far down in a workbook", "car-parks", () => workbookOf({ Ark1: '<row r="900000000"/>' })],
])("an upload with %s is too large", async (_, source, file) => {
  const { run } = await importer();
  await expect(run(source, file(), { maxFeatures: 1000 })).rejects.toMatchObject({ status: 413 });
});

test("empty rows and brackets within text count for nothing", async () => {
  const { run } = await importer();
  const upload = { maxFeatures: 1 };
  const sheet = `name;lat;lng\nP;56,1;9,5\n${";;\n".repeat(5000)}`;
  expect((await run("car-parks", sheet, upload)).added.count).toBe(1);
  const text = JSON.stringify({ note: `\\"${"[".repeat(500)}` });
  await expect(run("vejle", text, upload)).rejects.toMatchObject({
    fields: { file: "not_geojson" },
  });
});
