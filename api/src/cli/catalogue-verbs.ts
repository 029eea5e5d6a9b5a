import { FUELS, VEHICLE_SIZES, type Catalogue } from "@kvarter/core";
import type { Command } from "commander";
import { withDatabase } from "./with-database.ts";

/** One record a line, which suits grep and diff. */
function printCatalogue(catalogue: Catalogue) {
  const print = (text: string) => process.stdout.write(text);
  Object.entries<object[]>({ ...catalogue }).forEach(([name, records], list) => {
    print(`${list === 0 ? "{" : ","}\n"${name}": [`);
    records.forEach((record, index) =>
      print(`${index === 0 ? "" : ","}\n${JSON.stringify(record)}`),
    );
    print("\n]");
  });
  print("\n}\n");
}

export function addCatalogueVerbs(program: Command) {
  program
    .command("lookup")
    .description("say which rules apply at a point")
    .usage("LAT LNG [options]")
    .argument("[position...]", "latitude and longitude, such as 55.6761 12.5683")
    .option("--at <time>", "an ISO time, in Copenhagen unless it has an offset (default: now)")
    .option("--stay <minutes>", "also say what a stay this long costs")
    .option("--fuel <fuel>", FUELS.join(", "))
    .option("--size <size>", VEHICLE_SIZES.join(", "))
    .option("--json", "answer in JSON")
    .option("--batch", "read one JSON question a line, and print one answer a line")
    .option("--catalogue <file>", "use an exported catalogue instead of the database")
    // Commander would take a negative number with a decimal comma for an option.
    .allowUnknownOption()
    .action(async (position, options) => (await import("./lookup.ts")).lookup(position, options));

  program
    .command("export")
    .description("print the whole catalogue as JSON")
    .action(async () => {
      const { createCatalogueReader } = await import("../services/catalogue/catalogue-reader.ts");
      printCatalogue(await withDatabase((db) => createCatalogueReader({ db }).whole()));
    });

  program
    .command("backup")
    .description("copy the whole database to a file, also while it is in use")
    .argument("<file>")
    .action(async (file: string) => {
      const { writeBackup } = await import("../db/backup.ts");
      const rows = await withDatabase((db) => writeBackup(db, file));
      console.log(`Saved ${rows} rows in ${file}.`);
    });

  program
    .command("restore")
    .description("replace everything in the database with a backup")
    .argument("<file>")
    .action(async (file: string) => {
      const { restoreBackup } = await import("../db/backup.ts");
      const rows = await withDatabase((db) => restoreBackup(db, file));
      console.log(`Restored ${rows} rows from ${file}.`);
    });
}
