import { IMPORT_SOURCES, type ImportSource } from "@kvarter/core";
import { fileAt } from "../importers/files/on-disk.ts";
import { reportLines } from "../importers/report-words.ts";
import { checkedMapping } from "../validators/import-mapping.ts";
import { withDependencies } from "./with-dependencies.ts";

export async function importSource(
  source: ImportSource,
  path: string | undefined,
  options: { dryRun?: boolean; allowRemoval?: boolean; mapping?: string; saved?: string },
) {
  const request = {
    source,
    ...(path !== undefined && (await fileAt(path, source))),
    ...checkedMapping(source, options.mapping),
    dryRun: options.dryRun,
    allowRemoval: options.allowRemoval,
    actor: "command line",
    onProgress: console.error,
  };
  if (path === undefined && IMPORT_SOURCES[source].downloadable) {
    console.error("Downloading from the publisher. Ctrl-C cancels, and nothing is changed.");
  }
  const report = await withDependencies(async ({ importer, savedSources }) =>
    importer.run({
      ...request,
      ...(options.saved && { mapping: await savedSources.mappingOf(options.saved) }),
    }),
  );
  console.log(reportLines(report).join("\n"));
}
