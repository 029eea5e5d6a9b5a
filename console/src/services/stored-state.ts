import * as v from "valibot";
import { create } from "zustand";
import { persist } from "zustand/middleware";

/** A store kept in localStorage. Each field is a `v.fallback`, which it has at first and if damaged. */
export function createStoredState<
  Fields extends Record<string, v.GenericSchema & { fallback: unknown }>,
>(name: string, fields: Fields) {
  const read = (stored?: unknown) => v.parse(v.object(fields), Object(stored));
  return create<ReturnType<typeof read>>()(
    persist(() => read(), { name: `kvarter.console.${name}`, merge: read }),
  );
}
