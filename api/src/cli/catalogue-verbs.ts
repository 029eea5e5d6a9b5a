import { FUELS, VEHICLE_SIZES } from "@kvarter/core";
import type { Command } from "commander";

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
    .action(async () => (await import("./export.ts")).printCatalogue());

  program
    .command("backup")
    .description("copy the whole database to a file, also while it is in use")
    .argument("<file>")
    .action(async (file) => (await import("./backup.ts")).backUp(file));

  program
    .command("restore")
    .description("replace everything in the database with a backup, after saving what was there")
    .argument("<file>")
    .action(async (file) => (await import("./backup.ts")).restore(file));
}
