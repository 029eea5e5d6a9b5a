import { MAX_LISTED_RECORDS, TEXT_LIMITS, isFlaw } from "@kvarter/core";
import type { ImportReport, SkipCause, SkipReason, SkippedFeature } from "@kvarter/core";
import type { FileFaultDetails } from "@kvarter/core";
import { describeProblem } from "../validators/problem-words.ts";
import { Skip, fileRefusal } from "./refusals.ts";

export const SKIP_WORDS: Record<SkipReason, string> = {
  not_for_visitors: "not for visitors",
  not_in_force: "former or not yet in force",
  no_rule_of_its_own: "no rule of its own",
  already_known: "already known from another source",
  filtered_out: "left out by the filter",
  no_shape: "no shape",
  bad_shape: "a shape that cannot be used",
  outside_denmark: "outside Denmark",
  missing_value: "a missing value",
  bad_value: "a value that cannot be used",
  uneven_row: "more or fewer cells than the headings",
  split_decimal: "a price that its comma has split into two cells",
  repeated_id: "an id that is used twice",
};

function describeCause({ detail, expected, problem }: SkipCause): string | null {
  if (problem) return describeProblem(problem);
  if (expected === "number") return `${detail} is not a clear number`;
  return expected ? `${detail} is not one of ${expected.join(", ")}` : detail;
}

export function describeSkipped(
  { position, name, ...cause }: SkippedFeature,
  unit: string,
): string {
  const why = describeCause(cause);
  return `${unit} ${position}${name ? ` (${name})` : ""}${why ? `: ${why}` : ""}`;
}

const shown = (text: string | null) =>
  text?.slice(0, TEXT_LIMITS.name).replace(/\p{Cc}+/gu, " ") ?? null;

/** What an import left out, by reason. */
export class SkipList {
  readonly #byReason = new Map<SkipReason, ImportReport["skipped"][number]>();

  /** Runs `read`, and returns the reason if it skips. */
  attempt(position: number, name: string | null, read: () => void): SkipReason | null {
    try {
      read();
      return null;
    } catch (skip) {
      if (!(skip instanceof Skip)) throw skip;
      const { reason, cause } = skip;
      const group = this.#byReason.get(reason) ?? { reason, count: 0, items: [] };
      if (group.count++ < MAX_LISTED_RECORDS) {
        group.items.push({ position, name: shown(name), ...cause, detail: shown(cause.detail) });
      }
      this.#byReason.set(reason, group);
      return reason;
    }
  }

  /** Flaws first. */
  get groups(): ImportReport["skipped"] {
    const rank = (reason: SkipReason) => Number(isFlaw(reason));
    return [...this.#byReason.values()].sort(
      (a, b) => rank(b.reason) - rank(a.reason) || b.count - a.count,
    );
  }

  nothingUsable(unit: string, details?: FileFaultDetails) {
    const causes = this.groups.map(
      ({ reason, count, items }) =>
        `${SKIP_WORDS[reason]} (${count}, such as ${describeSkipped(items[0]!, unit)})`,
    );
    return fileRefusal("nothing_usable", `Nothing in the file can be used: ${causes.join("; ")}.`, {
      ...details,
      skipped: this.groups,
    });
  }
}
