import { IMPORT_SOURCES, isFlaw, type ImportReport, type Listing } from "@kvarter/core";
import { SKIP_WORDS, describeSkipped } from "./skip-list.ts";

const MOST_LINES = 20;

export function reportTotals({
  added,
  changed,
  removed,
  kept,
  unchanged,
  skipped,
}: ImportReport): string {
  const counts = {
    added: added.count,
    changed: changed.count,
    removed: removed.count,
    unchanged,
    ...(kept.count > 0 && { kept: kept.count }),
    skipped: skipped.reduce((sum, { count }) => sum + count, 0),
  };
  return Object.entries(counts)
    .map(([word, count]) => `${count} ${word}`)
    .join(", ");
}

function section<Item>(
  title: string,
  { count, items }: Listing<Item>,
  describe?: (item: Item) => string,
): string[] {
  if (count === 0) return [];
  const lines = describe ? items.slice(0, MOST_LINES).map(describe) : [];
  if (describe && count > MOST_LINES) lines.push(`and ${count - MOST_LINES} more`);
  return [`${title}: ${count}`, ...lines.map((line) => `  ${line.replace(/\s+/g, " ")}`)];
}

export function reportLines(report: ImportReport): string[] {
  const unit = IMPORT_SOURCES[report.source].format === "csv" ? "row" : "feature";
  const record = ({ name, id }: { name: string; id: string }) => `${name} (${id})`;
  return [
    `${report.source}: ${reportTotals(report)}`,
    ...section("Added", report.added, record),
    ...section("Changed", report.changed, record),
    ...section("Removed", report.removed, record),
    ...section("Kept as staff left them", report.kept, record),
    ...report.skipped.flatMap((group) =>
      section(
        `Skipped, ${SKIP_WORDS[group.reason]}`,
        group,
        isFlaw(group.reason) ? (item) => describeSkipped(item, unit) : undefined,
      ),
    ),
    ...section("Incomplete, so drivers are told to check the sign", report.incomplete),
    ...(report.applied ? [] : ["Dry run: nothing was written."]),
  ];
}
