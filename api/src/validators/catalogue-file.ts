import type { Catalogue, RecordType } from "@kvarter/core";
import { Refusal } from "../errors.ts";
import type { Contents } from "../repositories/catalogue/records.ts";
import { TYPE_NAMES, checkedContent } from "./catalogue-records.ts";

export type ContentLists = { [Type in RecordType]: Contents[Type][] };

type Entry = Record<string, unknown>;

const refuse = (message: string) => new Refusal("invalid", message);

function listIn(file: unknown, key: keyof Catalogue): Entry[] {
  const list: unknown = Object(file)[key];
  if (!Array.isArray(list)) throw refuse(`This is not a catalogue: it has no list named "${key}".`);
  return list.map(Object);
}

function refuseRepeatedIds(plural: string, records: { id: string }[]) {
  const seen = new Set<string>();
  for (const { id } of records) {
    if (seen.has(id)) throw refuse(`Two ${plural} have the id "${id}".`);
    seen.add(id);
  }
}

function checkedList<Type extends RecordType>(type: Type, entries: Entry[]) {
  const contents = entries.map((entry, index) =>
    entry.id && typeof entry.id === "string"
      ? checkedContent(type, entry, TYPE_NAMES[type], entry.id.slice(0, 60))
      : checkedContent(type, entry, `${TYPE_NAMES[type]} ${index + 1}`),
  );
  refuseRepeatedIds(`${TYPE_NAMES[type].toLowerCase()}s`, contents);
  return contents;
}

/** The records of a catalogue, each zone with its rules. The first fault refuses them all. */
export function checkedContents(file: unknown): ContentLists {
  const zones = listIn(file, "zones");
  const rulesByZone = Map.groupBy(listIn(file, "rules"), (rule) => rule.zoneId);
  const ruledZones = zones.map((zone) => {
    if (zone.rules) throw refuse('Rules belong in the list named "rules", not inside a zone.');
    return { ...zone, rules: rulesByZone.get(zone.id) };
  });
  const contents = {
    zone: checkedList("zone", ruledZones),
    carPark: checkedList("carPark", listIn(file, "privateCarParks")),
    operator: checkedList("operator", listIn(file, "operators")),
  };
  for (const { id } of zones) rulesByZone.delete(id);
  if (rulesByZone.size > 0) {
    const [stray] = rulesByZone.keys();
    throw refuse(`A rule names the zone ${JSON.stringify(stray)}, which is not in the catalogue.`);
  }
  refuseRepeatedIds(
    "rules",
    [...contents.zone, ...contents.carPark].flatMap((it) => it.rules),
  );
  return contents;
}
