/** Runs `work` so many times at once. */
export function times(count, work) {
  return Promise.all(Array.from({ length: count }, (_, index) => work(index)));
}

export function otherThan(code) {
  return code === "000000" ? "000001" : "000000";
}

/** The rows of every table, by table, so that a test also covers tables added after it. */
export async function everyRow(db) {
  const tables = await db.introspection.getTables();
  const read = async ({ name }) => [name, await db.selectFrom(name).selectAll().execute()];
  return Object.fromEntries(await Promise.all(tables.map(read)));
}
