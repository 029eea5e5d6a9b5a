import type { Kysely } from "kysely";

const TEXT_COLUMNS = [
  "carParkId",
  "sign",
  "mayUseBay",
  "moveReason",
  "doubt",
  "terms",
  "paidUntil",
  "paymentStartsAt",
  "note",
  "endedAt",
];

/** A session holds all of its stay, so that any of the driver's phones can work out its figures. */
export async function up({ schema }: Kysely<unknown>) {
  const sessions = schema.alterTable("sessions");
  const steps = [
    ...TEXT_COLUMNS.map((name) => sessions.addColumn(name, "text")),
    sessions.addColumn("costDkk", "double precision"),
    sessions.addColumn("followsRules", "integer", (column) => column.notNull().defaultTo(0)),
  ];
  for (const step of steps) await step.execute();
}
