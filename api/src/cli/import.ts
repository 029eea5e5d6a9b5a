import { readFile } from "node:fs/promises";
import type { ImportSource } from "@kvarter/core";
import { reportLines } from "../importers/report-words.ts";
import { checkedMapping } from "../validators/zone-mapping.ts";
import { withDependencies } from "./with-dependencies.ts";

export async function importSource(
  source: ImportSource,
  path: string | undefined,
  options: { dryRun?: boolean; mapping?: string },
) {
  const request = {
    source,
    file: path === undefined ? undefined : await readFile(path),
    mapping: options.mapping ? checkedMapping(options.mapping) : undefined,
    dryRun: options.dryRun,
    actor: "command line",
    onProgress: console.error,
  };
  const report = await withDependencies(({ importer }) => importer.run(request));
  console.log(reportLines(report).join("\n"));
}
