import type { Db } from "../../db/connect.ts";
import { comparable } from "../../importers/names.ts";
import { readRecords } from "../../repositories/catalogue/records.ts";
import type { Revision } from "./journal.ts";

/** Whether an operator would get another's name. Two that share one already may keep it. */
export async function takesUsedName(db: Db, { id, before, content }: Revision): Promise<boolean> {
  if (!content) return false;
  const isAlike = ({ name }: { name: string }) => comparable(name) === comparable(content.name);
  if (before.body && isAlike(JSON.parse(before.body))) return false;
  return (await readRecords(db, "operator")).some((other) => other.id !== id && isAlike(other));
}
