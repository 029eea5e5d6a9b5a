import { IMPORT_SOURCES, type ChangeEffect, type ChangeEntry } from "@kvarter/core";
import type { Tone } from "@kvarter/core/colors";
import { isKeyOf } from "@/i18n/is-key-of";
import { i18n } from "@/i18n/language";

const t = i18n.getFixedT(null, ["history", "imports", "record"]);

export const EFFECT_TONES = { added: "good", changed: "info", removed: "bad" } satisfies Record<
  ChangeEffect,
  Tone
>;

/** A publisher's own file has its data set after a colon. */
function originName(origin: string) {
  const [source = "", dataSet] = origin.split(":");
  if (!isKeyOf(IMPORT_SOURCES, source)) return t(`origins.${source}`, { defaultValue: origin });
  const name = t(`imports:sources.${source}.name`);
  return dataSet ? `${name} (${dataSet})` : name;
}

/** "Deleted Blå zone" */
export function changeTitle({ action, subject, origin }: ChangeEntry): string {
  return t(`actions.${action}`, { name: origin ? originName(origin) : subject.name });
}

/** "Zone" for one record, and "3 added, 1 removed" for more. */
export function changeExtent(entry: ChangeEntry): string {
  const { added, changed, removed, origin, subject } = entry;
  if (added + changed + removed === 1 && !origin && subject.type !== "backdrop")
    return t(`record:${subject.type}.one`);
  return (Object.keys(EFFECT_TONES) as ChangeEffect[])
    .filter((effect) => entry[effect] > 0)
    .map((effect) => t(`tally.${effect}`, { number: entry[effect] }))
    .join(", ");
}
