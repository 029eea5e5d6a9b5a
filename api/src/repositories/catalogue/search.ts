// Text is folded here and not in SQL, where case and order depend on the engine and its locale.
import { SPELT_OUT_LETTERS, foldedText, searchTextOf } from "@kvarter/core";
import type { Paged, Paging } from "@kvarter/core";
import { sql, type SelectQueryBuilder, type SqlBool } from "kysely";

const AFTER_Z: Record<string, string> = { æ: "zzx", ø: "zzy", å: "zzz" };

export const danishOrder = (a: string, b: string) => a.localeCompare(b, "da");

/** Danish order, with zone 9 before zone 10. */
export function sortNameOf(name: string): string {
  return foldedText(name, AFTER_Z).replace(/\d+/g, (digits) => digits.padStart(6, "0"));
}

const shortSearchText = SPELT_OUT_LETTERS.reduce(
  (text, pair) => sql`replace(${text}, ${sql.lit(pair)}, ${sql.lit(pair[0])})`,
  sql`"searchText"`,
);

/** Core's `matchesSearch` on the column `searchText`. LIKE's wildcards are taken as text. */
export function holdsWords(words: string) {
  const tests = searchTextOf(words)
    .split(/\s+/)
    .map((word) => `%${word.replace(/[!%_]/g, "!$&")}%`)
    .map(
      (pattern) =>
        sql`("searchText" like ${pattern} escape '!' or ${shortSearchText} like ${pattern} escape '!')`,
    );
  return sql<SqlBool>`${sql.join(tests, sql` and `)}`;
}

export async function countOf<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
): Promise<number> {
  const counting = query
    .clearSelect()
    .clearOrderBy()
    .select(sql`count(*)`.as("total"));
  return (await counting.$castTo<{ total: number }>().executeTakeFirstOrThrow()).total;
}

export async function pageOf<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { page = 1, pageSize = 25 }: Paging,
): Promise<Paged<Row>> {
  const rows = await query
    .limit(pageSize)
    .offset((page - 1) * pageSize)
    .execute();
  return { rows, total: await countOf(query), page, pageSize };
}
