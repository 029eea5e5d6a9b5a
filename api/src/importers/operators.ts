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

export const COMPANIES = Object.values(OPERATORS).filter(
  (operator) => operator.kind === "private" && operator !== OPERATORS.unknown,
);

/**
 * Finds an operator however its name is spelt, and makes one for a name that is new. One that staff
 * have renamed is still found by its former names, and by its id, which was made from the first.
 */
export function operatorFinder(
  stored: readonly Operator[],
  formerNames: readonly Pick<Operator, "id" | "name">[] = [],
) {
  const byId = new Map(
    stored.map(({ id, name, kind, paymentMethods }) => [id, { id, name, kind, paymentMethods }]),
  );
  const byName = new Map(Object.values(OPERATORS).map((it) => [comparable(it.name), it]));
  for (const { id, name } of [...formerNames, ...stored]) {
    if (byId.has(id)) byName.set(comparable(name), byId.get(id)!);
  }
  const ids = new Set([...stored, ...byName.values()].map(({ id }) => id));

  return (name: string | null | undefined): Operator => {
    const key = comparable(name ?? "");
    if (!name || !key) return OPERATORS.unknown;
    const known = byName.get(key) ?? byId.get(slugOf(name));
    if (known) return known;
    const id = slugOf(name, ids);
    ids.add(id);
    byName.set(key, key.endsWith("kommune") ? municipal(id, name, []) : company(id, name));
    return byName.get(key)!;
  };
}
