import { FLAW_REASONS, MAX_LISTED_RECORDS, TEXT_LIMITS } from "@kvarter/core";
import type { ImportReport, SkipReason, SkippedFeature } from "@kvarter/core";
import { Skip, fileRefusal } from "./refusals.ts";

export const SKIP_WORDS: Record<SkipReason, string> = {
  not_for_visitors: "not for visitors",
  not_in_force: "former or not yet in force",
  no_rule_of_its_own: "no rule of its own",
  on_street: "on the street",
  unnamed: "no name and no private operator",
  already_known: "already known from another source",
  no_shape: "no shape",
  bad_shape: "a shape that cannot be used",
  outside_denmark: "outside Denmark",
  missing_value: "a missing value",
  bad_value: "a value that cannot be used",
  repeated_id: "an id that is used twice",
};

export const isFlaw = (reason: SkipReason) => FLAW_REASONS.some((flaw) => flaw === reason);

export function describeSkipped({ position, name, detail }: SkippedFeature, unit: string): string {
  return `${unit} ${position}${name ? ` (${name})` : ""}${detail ? `: ${detail}` : ""}`;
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
      const { reason, detail } = skip;
      const group = this.#byReason.get(reason) ?? { reason, count: 0, items: [] };
      if (group.count++ < MAX_LISTED_RECORDS) {
        group.items.push({ position, name: shown(name), detail: shown(detail) });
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

  nothingUsable(unit: string) {
    const causes = this.groups.map(
      ({ reason, count, items }) =>
        `${SKIP_WORDS[reason]} (${count}, such as ${describeSkipped(items[0]!, unit)})`,
    );
    return fileRefusal("nothing_usable", `Nothing in the file can be used: ${causes.join("; ")}.`);
  }
}
