import { sql, type ColumnDefinitionBuilder, type Kysely } from "kysely";

const key = (column: ColumnDefinitionBuilder) => column.primaryKey();
const required = (column: ColumnDefinitionBuilder) => column.notNull();

export async function up({ schema }: Kysely<unknown>) {
  /** A table whose rows go when their user does. */
  const ownedTable = (name: string, keyName = "id") =>
    schema
      .createTable(name)
      .addColumn(keyName, "text", key)
      .addColumn("userId", "text", (column) =>
        column.notNull().references("users.id").onDelete("cascade"),
      );

  const steps = [
    schema
      .createTable("users")
      .addColumn("id", "text", key)
      .addColumn("email", "text", (column) => column.notNull().unique())
      .addColumn("createdAt", "text", required)
      .addColumn("trialEndsAt", "text", required)
      .addColumn("paidUntil", "text")
      .addColumn("activeVehicleId", "text"),
    schema.createTable("staff").addColumn("email", "text", key),
    ownedTable("tokens", "digest").addColumn("expiresAt", "text", required),
    ownedTable("purchases"),
    ownedTable("takenIds"),
    ownedTable("vehicles")
      .addColumn("name", "text", required)
      .addColumn("fuel", "text", required)
      .addColumn("size", "text", required)
      .addColumn("plate", "text")
      .addColumn("createdAt", "text", required),
    ownedTable("sessions")
      .addColumn("vehicleId", "text", (column) =>
        column.references("vehicles.id").onDelete("set null"),
      )
      .addColumn("lat", "double precision", required)
      .addColumn("lng", "double precision", required)
      .addColumn("zoneId", "text")
      .addColumn("placeLabel", "text")
      .addColumn("createdAt", "text", required)
      .addColumn("startedAt", "text", required)
      .addColumn("discTime", "text")
      .addColumn("expiresAt", "text")
      .addColumn("moveBy", "text")
      .addColumn("paidFrom", "text")
      .addColumn("leadMinutes", "integer", required)
      .addColumn("remindAtMoveBy", "integer", required)
      .addColumn("notificationId", "text")
      .addColumn("ended", "integer", required),
    schema
      .createTable("signInCodes")
      .addColumn("subject", "text", key)
      .addColumn("digest", "text", required)
      .addColumn("triesLeft", "integer", required)
      .addColumn("expiresAt", "text", required),
    schema
      .createTable("rateCounts")
      .addColumn("subject", "text", required)
      .addColumn("allowance", "text", required)
      .addColumn("used", "integer", required)
      .addColumn("expiresAt", "text", required)
      .addPrimaryKeyConstraint("rateCountsKey", ["subject", "allowance"]),

    ...["tokens", "purchases", "takenIds", "vehicles", "sessions"].map((table) =>
      schema.createIndex(`${table}ByUser`).on(table).column("userId"),
    ),
    schema.createIndex("tokensByExpiry").on("tokens").column("expiresAt"),
    schema.createIndex("sessionsByVehicle").on("sessions").column("vehicleId"),
    schema
      .createIndex("oneOpenSession")
      .unique()
      .on("sessions")
      .column("userId")
      .where(sql.ref("ended"), "=", 0),
  ];
  for (const step of steps) await step.execute();
}
