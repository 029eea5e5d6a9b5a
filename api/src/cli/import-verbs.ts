import { IMPORT_SOURCE_NAMES } from "@kvarter/core";
import { Argument, Option, type Command } from "commander";

export function addImportVerbs(program: Command) {
  program
    .command("import")
    .description("bring in a publisher's zones or car parks, and report what changed")
    .addArgument(new Argument("<source>", "what the data is").choices(IMPORT_SOURCE_NAMES))
    .argument("[file]", "without one, Copenhagen's layers are downloaded from the city")
    .option("--dry-run", "report, but change nothing")
    .option("--allow-removal", "let it remove over a fifth of what the source gave before")
    .option(
      "--mapping <json>",
      "for geojson, which properties to read; for car-parks, which columns",
    )
    .addOption(
      new Option("--saved <name>", "for geojson: use the mapping of an earlier import").conflicts(
        "mapping",
      ),
    )
    .action(async (source, file, options) =>
      source === "osm"
        ? (await import("./import-osm.ts")).importOsm(file, options)
        : (await import("./import.ts")).importSource(source, file, options),
    );

  program
    .command("sign")
    .description("read the text of a Danish parking sign")
    .argument("<text...>", 'such as "2 timer 8-18 (8-14)"')
    .option("--json", "print {rules, unread}")
    .action(async (words, options) => (await import("./sign.ts")).printSign(words, options));
}
