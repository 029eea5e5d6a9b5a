import { MAX_LISTED_RECORDS } from "@kvarter/core";
import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { generateCatalogue } from "../../../test/support/generated-catalogue.ts";
import { copenhagenZones, feature, spot, square } from "../../../test/support/publisher-files.ts";
import { effects, importer } from "../support/importing.ts";

const MOVED = { status: 409, fields: { file: "changed_since_review" } };

function newerZones() {
  const zones = copenhagenZones().toSpliced(3, 1);
  zones[0].geometry = square(spot(0), 150);
  Object.assign(zones[1].properties, { navn: "Gul", takst_2028: 30, tom: null });
  return zones;
}

onBothDatabases("a review", (engine) => {
  async function reviewed() {
    const here = await importer(engine);
    await here.run("copenhagen-zones", copenhagenZones());
    const review = await here.run("copenhagen-zones", newerZones(), { dryRun: true });
    const apply = () =>
      here.run("copenhagen-zones", newerZones(), { reviewed: review.fingerprint });
    return { ...here, review, apply };
  }

  test("has old and new values, both outlines, and what was not read", async () => {
    const { review } = await reviewed();
    expect(review.removed).toMatchObject({
      items: [{ id: "cph-4", place: { kind: "paid", code: "Blå", outline: { type: "Polygon" } } }],
      spots: [[expect.closeTo(spot(3).lng, 4), expect.closeTo(spot(3).lat, 4)]],
    });
    const [redrawn, recoloured] = review.changed.items;
    expect(redrawn.differences).toEqual([{ field: "polygon" }]);
    expect(redrawn.place.formerOutline.coordinates).not.toEqual(redrawn.place.outline.coordinates);
    expect(recoloured.differences).toContainEqual({ field: "code", before: "Blå", after: "Gul" });
    expect(review.unread).toEqual(["takst_2028"]);
  });

  test("is applied as it was shown, also after an edit elsewhere in the catalogue", async () => {
    const { review, apply, deps } = await reviewed();
    await deps.catalogueEditor.create("editor", "operator", { name: "Ny", kind: "private" });
    expect(await apply()).toEqual({ ...review, applied: true, changeId: expect.any(Number) });
  });

  test.each([
    ["an edit to what it removes", ({ edit }) => edit("zone", "cph-4", { name: "Vores" })],
    ["an edit to what it changes", ({ edit }) => edit("zone", "cph-1", { note: "Ny" })],
    ["a deletion", ({ remove }) => remove("zone", "cph-5")],
    [
      "another import",
      ({ run }) =>
        run("copenhagen-zones", [
          ...copenhagenZones(),
          feature({ id: 9, kategori: "Betalingszone", navn: "Gul" }, square(spot(9))),
        ]),
    ],
  ])("must be made again after %s", async (_, meanwhile) => {
    const here = await reviewed();
    await meanwhile(here);
    const before = await here.stored();
    await expect(here.apply()).rejects.toMatchObject(MOVED);
    expect(await here.stored()).toEqual(before);
  });

  test("of many records lists a rare change, however late it comes, and every removal", async () => {
    const { run } = await importer(engine);
    const { catalogue } = generateCatalogue({ kerbs: 300, large: 0 });
    await run("catalogue", JSON.stringify(catalogue));
    for (const zone of catalogue.zones) zone.note = "Opmålt igen";
    catalogue.rules.at(-1).end = "23:00";

    const { changed } = await run("catalogue", JSON.stringify(catalogue), { dryRun: true });
    expect(changed).toMatchObject({ count: 300, fields: { note: 300, rules: 1 } });
    expect([changed.items.length, changed.spots.length]).toEqual([MAX_LISTED_RECORDS + 1, 300]);
    expect(changed.items.at(-1).id).toBe("kerb-299");

    const none = JSON.stringify({ ...catalogue, zones: [], rules: [] });
    expect((await run("catalogue", none, { dryRun: true })).removed.items).toHaveLength(300);
  });
});

onBothDatabases("an import", (engine) => {
  test("holds no lock while it is prepared, and is prepared again if the catalogue moves", async () => {
    const { deps } = await importer(engine);
    const seen = [];
    await deps.journal.recordPrepared({ actor: "test", action: "import" }, async (change) => {
      seen.push((await deps.catalogueReader.operators()).length);
      await change.saveLayer("water", null, `attempt ${seen.length}`);
      if (seen.length < 3) {
        await deps.catalogueEditor.create("editor", "operator", {
          name: `Nr. ${seen.length}`,
          kind: "private",
        });
      }
      return {};
    });
    expect(seen).toEqual([0, 1, 2]);
    expect(await deps.backdrop.geojsonOf("water")).toBe("attempt 3");
    expect((await deps.history.changes({})).rows.map(({ action }) => action)).toEqual([
      "import",
      "create",
      "create",
    ]);
  });

  test("of the backdrop is in the history, and can be undone", async () => {
    const { run, deps } = await importer(engine);
    const district = (navn) => [feature({ bydel_nr: 1, navn }, square(spot(0)))];
    const first = await run("copenhagen-backdrop", district("Midtby"));
    const second = await run("copenhagen-backdrop", district("Indre By"));
    expect(effects(second)).toEqual({ changed: 1 });
    expect((await deps.history.changedRecords(second.changeId, {})).rows).toMatchObject([
      { type: "backdrop", name: "districts", effect: "changed" },
    ]);

    await expect(deps.history.undo("editor", first.changeId)).rejects.toThrow(
      "changed districts since",
    );
    await deps.history.undo("editor", second.changeId);
    expect(await deps.backdrop.geojsonOf("districts")).toContain("Midtby");
    await deps.history.undo("editor", first.changeId);
    expect(await deps.backdropLayers.digests()).toEqual([]);
  });
});
