import { UNKNOWN_OPERATOR_ID, type Operator } from "@kvarter/core";
import { mapValues } from "es-toolkit/object";
import { comparable, slugOf } from "./names.ts";
import { TOWNS } from "./towns/index.ts";

const municipal = (id: string, name: string, paymentMethods: string[]): Operator => ({
  id,
  name,
  kind: "municipal",
  paymentMethods,
});

const company = (id: string, name: string): Operator => ({
  id,
  name,
  kind: "private",
  paymentMethods: [],
});

export const OPERATORS = {
  ...mapValues(TOWNS, (town) => town.operator),
  qPark: company("q-park", "Q-Park"),
  jeudan: company("jeudan", "Jeudan"),
  apcoa: company("apcoa", "APCOA"),
  onePark: company("onepark", "OnePark"),
  euroPark: company("europark", "EuroPark"),
  parkZone: company("parkzone", "ParkZone"),
  parkInCph: company("parkincph", "ParkInCph"),
  byOgHavn: company("by-og-havn", "By & Havn"),
  unknown: company(UNKNOWN_OPERATOR_ID, "Ukendt operatør"),
};

/** Finds an operator however its name is spelt, and makes one for a name that is new. */
export function operatorFinder(stored: readonly Operator[]) {
  const byName = new Map<string, Operator>();
  for (const { id, name, kind, paymentMethods } of [...Object.values(OPERATORS), ...stored]) {
    byName.set(comparable(name), { id, name, kind, paymentMethods });
  }
  const ids = new Set([...stored, ...byName.values()].map(({ id }) => id));

  return (name: string | null | undefined): Operator => {
    const key = comparable(name ?? "");
    if (!name || !key) return OPERATORS.unknown;
    if (!byName.has(key)) {
      const id = slugOf(name, ids);
      ids.add(id);
      byName.set(key, key.endsWith("kommune") ? municipal(id, name, []) : company(id, name));
    }
    return byName.get(key)!;
  };
}
