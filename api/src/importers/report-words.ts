import { IMPORT_SOURCES, isFlaw } from "@kvarter/core";
import type { FieldDifference, ImportReport, ImportedRecord, Listing } from "@kvarter/core";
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
  return [`${title}: ${count}`, ...lines.map((line) => `  ${line.replace(/[\s\p{Cc}]+/gu, " ")}`)];
}

const valueText = (value: unknown) => (value == null ? "nothing" : JSON.stringify(value));

/** Lists, such as the rules, are only named. The console shows them. */
function differenceText({ field, before, after }: FieldDifference, kept: boolean): string {
  if (field === "polygon") return "outline";
  if ([before, after].some(Array.isArray)) return field;
  const [from, to] = [valueText(before), valueText(after)];
  return kept ? `${field} stays ${to}, not ${from}` : `${field} from ${from} to ${to}`;
}

const CLASH_WORDS = {
  edited: [],
  deleted: ["stays deleted"],
  missing: ["no longer in the source"],
};

function recordText({ name, id, differences, clash }: ImportedRecord): string {
  const notes = [
    ...(clash ? CLASH_WORDS[clash] : []),
    ...differences.map((difference) => differenceText(difference, Boolean(clash))),
  ];
  return `${name} (${id})${notes.length > 0 ? `: ${notes.join("; ")}` : ""}`;
}

const unreadText = ({ id, gaps }: ImportReport["incomplete"]["items"][number]) =>
  `${id}: ${gaps.flatMap(({ text }) => text ?? []).join("; ")}`;

export function removalWarning(origin: string, { count, of }: { count: number; of: number }) {
  const advice = origin.startsWith("geojson")
    ? ` A town's second file needs a "layer" of its own.`
    : "";
  return `This would remove or replace ${count} of the ${of} places that ${origin} gave before, which is over a fifth. If that is meant, add --allow-removal.${advice}`;
}

export function reportLines(report: ImportReport): string[] {
  const { source, unread, largeRemoval } = report;
  const unit = IMPORT_SOURCES[source].format === "csv" ? "row" : "feature";
  const warning = largeRemoval ? [removalWarning(source, largeRemoval)] : [];
  return [
    `${source}: ${reportTotals(report)}`,
    ...section("Removed", report.removed, recordText),
    ...section("Kept as staff left them, in a clash with the file", report.kept, recordText),
    ...section("Changed", report.changed, recordText),
    ...section("Added", report.added, recordText),
    ...section("Operators added or changed", report.operators, recordText),
    ...section(
      "Taken as the same car park, by its position",
      report.renamed,
      ({ row, from, to }) => `row ${row}: ${from} is now ${to}`,
    ),
    ...section("Not read", { count: unread.length, items: unread }, String),
    ...report.skipped.flatMap((group) =>
      section(
        `Skipped, ${SKIP_WORDS[group.reason]}`,
        group,
        isFlaw(group.reason) ? (item) => describeSkipped(item, unit) : undefined,
      ),
    ),
    ...(source === "osm"
      ? section("Not understood, and shown to drivers as it stands", report.incomplete, unreadText)
      : section("Incomplete, so drivers are told to check the sign", report.incomplete)),
    ...(report.applied ? [] : [...warning, "Dry run: nothing was written."]),
  ];
}
