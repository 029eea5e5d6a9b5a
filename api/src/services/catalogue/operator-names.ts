import type { Operator } from "@kvarter/core";
import type { Db } from "../../db/connect.ts";
import { comparable } from "../../importers/names.ts";
import { operatorNames } from "../../repositories/catalogue/changes.ts";
import { readRecords } from "../../repositories/catalogue/records.ts";
import type { Revision } from "./journal.ts";

/** Whether an operator would get another's name. Two that share one already may keep it. */
export async function takesUsedName(db: Db, { id, before, content }: Revision): Promise<boolean> {
  if (!content) return false;
  const isAlike = ({ name }: { name: string }) => comparable(name) === comparable(content.name);
  if (before.body && isAlike(JSON.parse(before.body))) return false;
  return (await readRecords(db, "operator")).some((other) => other.id !== id && isAlike(other));
}

/**
 * A file may have its own id for an operator that staff added here first. For each such id, gives
 * that of the stored operator which has, or has had, the same name.
 */
export async function storedNamesakes(db: Db, published: Operator[]) {
  const stored = await readRecords(db, "operator");
  const idsOf = (operators: Operator[]) => new Set(operators.map(({ id }) => id));
  const [storedIds, publishedIds] = [idsOf(stored), idsOf(published)];
  const byName = new Map(
    [...(await operatorNames(db)), ...stored]
      .filter(({ id }) => storedIds.has(id) && !publishedIds.has(id))
      .map(({ id, name }) => [comparable(name), id]),
  );
  return new Map(
    published.flatMap(({ id, name }) => {
      const namesake = !storedIds.has(id) && byName.get(comparable(name));
      return namesake ? [[id, namesake]] : [];
    }),
  );
}
