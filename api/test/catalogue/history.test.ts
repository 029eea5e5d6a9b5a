import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import {
  TOWN,
  bodyOf,
  dayPrice,
  manyZones,
  openCatalogue,
  square,
  syncingPhone,
  zone,
} from "../support/catalogue.ts";

onBothDatabases("the history", (engine) => {
  test("says who changed what, and when", async () => {
    const { staff, publish, edit, read } = await openCatalogue(engine);
    await publish([zone("a"), zone("b")]);
    const first = await edit("zones/a", { name: "Åen", polygon: square(11) });
    await edit("zones/a", { name: "Later" });
    await staff.delete("/staff/zones/b");
    const actions = async (query) => (await read(`changes?${query}`)).rows.map((it) => it.action);

    expect((await read("changes?page=2&pageSize=2")).rows).toMatchObject([
      { action: "edit", actor: "staff@example.com", at: first.updatedAt, changed: 1 },
      { action: "import", actor: "importer", origin: "publisher", added: 3 },
    ]);
    expect((await read(`changes/${first.changeId}/records`)).rows[0].differences).toEqual([
      { field: "name", before: "a", after: "Åen" },
      { field: "polygon" },
    ]);
    expect(await actions("recordType=zone&recordId=b")).toEqual(["delete", "import"]);
    expect(await actions("q=åen")).toEqual(["edit"]);
  });

  test("an undone deletion returns to the phone, and imports may update it again", async () => {
    const { server, staff, publish, undo } = await openCatalogue(engine);
    await publish([zone("a")]);
    const deletion = await bodyOf(staff.delete("/staff/zones/a"));
    const phone = syncingPhone();
    await phone.sync(server.anyone);

    await bodyOf(undo(deletion));
    await phone.sync(server.anyone);

    expect(phone.zones.get("a")).toMatchObject(zone("a"));
    expect((await undo(deletion)).body.obstacle).toEqual({ reason: "already_undone" });
    expect((await undo({ changeId: 5 })).status).toBe(404);
    expect((await publish([zone("a", { name: "New" })])).changed.count).toBe(1);
  });

  test("an undo never overwrites later work, but steps can be undone from the last", async () => {
    const { publish, edit, read, undo } = await openCatalogue(engine);
    await publish([zone("a")]);
    const first = await edit("zones/a", { rules: [dayPrice(25)] });
    const second = await edit("zones/a", { rules: [dayPrice(30)] });

    expect((await undo(first)).body).toMatchObject({
      message: "This cannot be undone: staff@example.com has changed a since.",
      obstacle: { reason: "changed_since", updatedAt: second.updatedAt },
    });
    await bodyOf(undo(second));
    const lastUndo = await bodyOf(undo(first));
    expect((await read("zones/a")).rules).toMatchObject([dayPrice(20)]);
    await bodyOf(undo(lastUndo));
    expect((await read("zones/a")).rules).toMatchObject([dayPrice(25)]);
  });

  test("a large import is undone as one step, or not at all", async () => {
    const { publish, edit, undo, whole } = await openCatalogue(engine);
    const names = async () => (await whole()).zones.map((it) => it.name).sort();
    await publish([zone("kept"), zone("dropped")]);
    const added = manyZones(1100);
    const second = await publish([zone("kept", { name: "renamed" }), ...added]);
    const later = await edit("zones/z1099", { name: "Edited" });

    expect((await undo(second)).status).toBe(409);
    expect(await names()).toHaveLength(1101);
    await bodyOf(undo(later));
    await bodyOf(undo(second));
    expect(await names()).toEqual(["dropped", "kept"]);
  });

  test("no undo leaves a place without its operator", async () => {
    const { staff, publish, undo, whole } = await openCatalogue(engine);
    const first = await publish([zone("a")]);
    await publish([zone("b")], { origin: "another" });

    await bodyOf(undo(first));
    expect(await whole()).toMatchObject({ zones: [{ id: "b" }], operators: [TOWN] });

    const deletion = await bodyOf(staff.delete("/staff/zones/b"));
    await bodyOf(staff.delete("/staff/operators/town"));
    expect((await undo(deletion)).body.obstacle).toMatchObject({ reason: "operator_needed" });
    expect((await whole()).zones).toEqual([]);
  });
});
