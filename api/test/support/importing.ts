import { readFileSync } from "node:fs";
import { PlaceIndex, answerQuestion, attachRules } from "@kvarter/core";
import { onTestFinished } from "vitest";
import { emptyDatabase } from "../../../test/support/databases.ts";
import { fileOf } from "../../../test/support/publisher-files.ts";
import { openContainer } from "../../src/container/container.ts";
import { layerText } from "../../src/services/backdrop.ts";
import { readSettings } from "../../src/settings.ts";

export const tuesday = (time = "10:00") => Date.parse(`2027-01-12T${time}:00+01:00`);
export const sunday = (time = "10:00") => Date.parse(`2027-01-17T${time}:00+01:00`);

export const caseFile = (name) =>
  readFileSync(new URL(`../fixtures/files/${name}`, import.meta.url));

/** What a driver would be told by a catalogue. */
export function driverView(catalogue) {
  const placeIndex = new PlaceIndex(attachRules(catalogue), catalogue.privateCarParks);
  return (point, more) => ({
    ...answerQuestion(placeIndex, { ...point, at: tuesday(), ...more }),
    zone: placeIndex.zonesAt(point)[0],
  });
}

export const skipCounts = ({ skipped }) =>
  Object.fromEntries(skipped.map(({ reason, count }) => [reason, count]));

/** Only the counts that are not zero. */
export function effects({ added, changed, removed, kept, unchanged }) {
  const counts = Object.entries({ added, changed, removed, kept, unchanged: { count: unchanged } });
  return Object.fromEntries(
    counts.flatMap(([effect, { count }]) => (count ? [[effect, count]] : [])),
  );
}

/** A new database for one test. `run` takes features, text, bytes, or nothing for a download. */
export async function importer(engine = "SQLite", { database, env, parts } = {}) {
  const container = await openContainer(
    readSettings({ ...(database ?? (await emptyDatabase(engine))), ...env }),
    parts,
  );
  onTestFinished(() => container.dispose());
  const deps = container.cradle;
  const stored = () => deps.catalogueReader.whole();
  return {
    deps,
    stored,
    ask: async (point, more) => driverView(await stored())(point, more),
    /** `fields` may be a function of the record. */
    async edit(type, id, fields) {
      const record = await deps.catalogueSearch.record(type, id);
      const draft = { ...record, ...(fields.call?.(null, record) ?? fields) };
      return deps.catalogueEditor.edit("editor", { type, id, updatedAt: record.updatedAt }, draft);
    },
    remove: (type, id) => deps.catalogueEditor.remove("editor", { type, id }),
    run(source, content, more) {
      const file = Array.isArray(content)
        ? fileOf(content)
        : content === undefined
          ? content
          : Buffer.from(content);
      return deps.importer.run({ source, file, actor: "test", ...more });
    },
  };
}

export function importLayer({ catalogueWriter }, name, features) {
  const layer = { name, geojson: layerText(features) };
  return catalogueWriter.importLayers({ origin: "test", actor: "test" }, [layer]);
}
