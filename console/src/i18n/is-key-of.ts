/** Whether a table of texts has one for a word that the server sent. */
export const isKeyOf = <Table extends object>(table: Table, key: unknown): key is keyof Table =>
  Object.hasOwn(table, key as string);
