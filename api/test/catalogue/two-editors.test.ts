import { checkZone, mergeEdits } from "@kvarter/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { onBothDatabases } from "../../../test/support/databases.ts";
import { dayPrice, openCatalogue, zone } from "../support/catalogue.ts";

const STEPS = 120;
const ZONE_IDS = ["north", "south"];
const DAYS = [1, 2, 3];

/** What an editor can type into: a field of the zone, or one of the rule for a day. */
const SLOTS = [
  { field: "name" },
  { field: "note" },
  ...DAYS.flatMap((day) => ["pricePerHourDkk", "maxMinutes"].map((field) => ({ day, field }))),
];

const holderOf = (record, { day }) =>
  day ? record.rules.find(({ days }) => days[0] === day) : record;
const valueAt = (record, slot) => holderOf(record, slot)?.[slot.field];
const draftOf = (record) => checkZone(record).value;
const ruleFor = (day, price) => dayPrice(price, { days: [day] });

function picker(seed) {
  const numbers = fc.sample(fc.nat(), { seed, numRuns: STEPS * 10, unbiased: true });
  return (choices) => choices[numbers.pop() % choices.length];
}

onBothDatabases("two editors among undos and imports", (engine) => {
  test.each([1, 2])("lose no acknowledged edit without being shown it (seed %i)", async (seed) => {
    const { server, staff, publish, read, undo } = await openCatalogue(engine);
    const pick = picker(seed);
    const editors = [{ client: staff }, { client: await server.staff("second@example.com") }];
    /** For each zone, the values that were acknowledged and that nobody has knowingly replaced. */
    const promised = Object.fromEntries(ZONE_IDS.map((id) => [id, new Map()]));
    const history = [];
    const met = new Set();
    let fresh = 0;

    async function importZones() {
      const rules = DAYS.map((day) => ruleFor(day, ++fresh));
      const { changeId } = await publish(
        ZONE_IDS.map((id) => zone(id, { name: `${++fresh}`, rules })),
      );
      return changeId ? [{ changeId }] : [];
    }

    async function type(editor) {
      editor.opened ??= await read(`zones/${pick(ZONE_IDS)}`);
      const draft = (editor.draft ??= draftOf(editor.opened));
      const slot = pick(SLOTS);
      const holder = holderOf(draft, slot);
      if (!holder) draft.rules.unshift(ruleFor(slot.day, ++fresh));
      else if (slot.day === DAYS[0] && pick([true, false, false]))
        draft.rules.splice(draft.rules.indexOf(holder), 1);
      else holder[slot.field] = slot.day ? ++fresh : `${++fresh}`;
      return [];
    }

    async function save(editor) {
      await type(editor);
      const { client, opened } = editor;
      const { id } = opened;
      const [start, mine] = [opened, editor.draft].map(draftOf);
      editor.opened = editor.draft = undefined;
      const put = (draft, { updatedAt }) =>
        client.put(`/staff/zones/${id}`, { ...draft, updatedAt });

      let answer = await put(mine, opened);
      let settled = [];
      if (answer.status === 409) {
        const { current } = answer.body.conflict;
        const versions = { start, mine, theirs: draftOf(current) };
        const choices = mergeEdits(versions).clashes.map(() => pick(["mine", "theirs"]));
        const { merged, clashes } = mergeEdits(versions, choices);
        settled = clashes.map((clash, at) => ({ ...clash, choice: choices[at] }));
        met.add(clashes.length > 0 ? "clash" : "merge");
        answer = await put(merged, current);
      }
      expect(answer.status).toBe(200);

      const before = promised[id];
      const after = (promised[id] = new Map(before));
      for (const slot of SLOTS.filter((it) => valueAt(mine, it) !== valueAt(start, it))) {
        const asked = settled.find(({ field, mine, theirs }) =>
          slot.day ? (mine ?? theirs).days?.[0] === slot.day : field === slot.field,
        );
        const replacesUnseen =
          before.has(slot) && ![start, mine].some((it) => valueAt(it, slot) === before.get(slot));
        if (replacesUnseen) expect(asked, JSON.stringify(slot)).toBeDefined();
        if (asked?.choice !== "theirs") after.set(slot, valueAt(mine, slot));
      }
      // Choosing a whole rule replaces all that was shown in the other.
      for (const { field, mine, theirs, choice } of settled) {
        if (field !== "rules" || theirs || choice !== "mine") continue;
        for (const slot of SLOTS) if (slot.day === mine.days[0]) after.set(slot, mine[slot.field]);
      }
      const { changeId } = answer.body;
      if (!changeId) promised[id] = before;
      return changeId ? [{ changeId, id, before, after }] : [];
    }

    async function undoRecent() {
      if (history.length === 0) return [];
      const { id, before, after, ...change } = pick(history.slice(-3));
      const { status, body } = await undo(change);
      met.add(`undo ${status}`);
      if (status !== 200) return [];
      if (id) promised[id] = before;
      return [{ ...body, id, before: after, after: before }];
    }

    await importZones();
    for (let step = 0; step < STEPS; step++) {
      const act = pick([type, type, type, save, save, undoRecent, importZones]);
      const changes = await act(pick(editors));
      history.push(...changes);
      for (const id of changes.length > 0 ? ZONE_IDS : []) {
        const stored = await read(`zones/${id}`);
        const found = [...promised[id].keys()].map((slot) => [slot, valueAt(stored, slot)]);
        expect(found, `${id} after step ${step}, ${act.name}`).toEqual([...promised[id]]);
      }
    }
    expect(met).toEqual(new Set(["merge", "clash", "undo 200", "undo 409"]));
  });
});
