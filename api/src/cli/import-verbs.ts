import { readFile } from "node:fs/promises";
import { IMPORT_SOURCES, MAX_SIGN_LENGTH, readSign, ruleLines, rulesOwnedBy } from "@kvarter/core";
import type { ImportSource, SignReading } from "@kvarter/core";
import { phrasebook } from "@kvarter/phrasebook";
import { Argument, type Command } from "commander";
import { Refusal } from "../errors.ts";
import { withCradle } from "./with-cradle.ts";

async function importSource(
  source: ImportSource,
  path: string | undefined,
  options: { dryRun?: boolean; mapping?: string },
) {
  // Loaded here, so that the other verbs start quickly.
  const { reportLines } = await import("../importers/report-words.ts");
  const { runImport } = await import("../services/imports/run-import.ts");
  const { checkedMapping } = await import("../validators/zone-mapping.ts");
  const request = {
    source,
    file: path === undefined ? undefined : await readFile(path),
    mapping: options.mapping ? checkedMapping(options.mapping) : undefined,
    dryRun: options.dryRun,
    actor: "command line",
    onProgress: console.error,
  };
  const report = await withCradle((cradle) => runImport(cradle, request));
  console.log(reportLines(report).join("\n"));
}

function signLines({ rules, unread }: SignReading): string[] {
  const { ruleLine } = phrasebook("en");
  const lines = ruleLines({ kind: "time_limited", rules: rulesOwnedBy("sign", rules) }).map(
    (line) => {
      const { days, windows, duty, details } = ruleLine(line);
      return `${days}, ${windows.join(" and ")}: ${[duty, ...details].join(". ")}`;
    },
  );
  if (unread.length > 0)
    lines.push(`Not understood: ${unread.map((words) => JSON.stringify(words)).join(", ")}`);
  return lines.length > 0 ? lines : ["The text states no limit, price or ban."];
}

function printSign(words: string[], options: { json?: boolean }) {
  const text = words.join(" ");
  if (text.length > MAX_SIGN_LENGTH) {
    throw new Refusal("too_large", `A sign's text may have at most ${MAX_SIGN_LENGTH} characters.`);
  }
  const reading = readSign(text);
  console.log(options.json ? JSON.stringify(reading) : signLines(reading).join("\n"));
}

export function addImportVerbs(program: Command) {
  program
    .command("import")
    .description("bring in a publisher's zones or car parks, and report what changed")
    .addArgument(new Argument("<source>", "what the data is").choices(Object.keys(IMPORT_SOURCES)))
    .argument("[file]", "without one, Copenhagen's layers are downloaded from the city")
    .option("--dry-run", "report, but change nothing")
    .option("--mapping <json>", "for the source geojson: which properties to read")
    .action(importSource);

  program
    .command("sign")
    .description("read the text of a Danish parking sign")
    .argument("<text...>", 'such as "2 timer 8-18 (8-14)"')
    .option("--json", "print {rules, unread}")
    .action(printSign);
}
