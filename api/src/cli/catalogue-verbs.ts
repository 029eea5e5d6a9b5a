import { FUELS, VEHICLE_SIZES } from "@kvarter/core";
import type { Command } from "commander";

function addQuestion(program: Command, verb: string) {
  return (
    program
      .command(verb)
      .argument("[position...]", "latitude and longitude, such as 55.6761 12.5683")
      .option("--at <time>", "an ISO time, in Copenhagen unless it has an offset (default: now)")
      .option("--fuel <fuel>", FUELS.join(", "))
      .option("--size <size>", VEHICLE_SIZES.join(", "))
      .option("--json", "answer in JSON")
      .option("--catalogue <file>", "use an exported catalogue instead of the database")
      // Commander would take a negative number with a decimal comma for an option.
      .allowUnknownOption()
      .hook("preAction", ({ args }) => {
        const unknownOption = args.find((word) => /^-\D/.test(word));
        if (unknownOption) throw new Error(`unknown option '${unknownOption}'`);
      })
  );
}

export function addCatalogueVerbs(program: Command) {
  addQuestion(program, "lookup")
    .description("say which rules apply at a point")
    .usage("LAT LNG [options]")
    .option("--stay <minutes>", "also say what a stay this long costs")
    .option("--batch", "read one JSON question a line, and print one answer a line")
    .action(async (position, options) => (await import("./lookup.ts")).lookup(position, options));

  addQuestion(program, "nearby")
    .description("list where a stay is allowed within 1,000 m, cheapest first")
    .usage("LAT LNG --stay <minutes> [options]")
    .requiredOption("--stay <minutes>", "how long the stay is")
    .action(async (position, options) => (await import("./nearby.ts")).nearby(position, options));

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
