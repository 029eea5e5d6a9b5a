import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { create } from "zustand";
import { persist, type PersistStorage } from "zustand/middleware";
import { registerState, type Ownership } from "./app-state";

type StoredFields = Record<string, unknown>;

interface StoredFormat<Fields> extends Ownership<NoInfer<Fields>> {
  /** Each is a `v.fallback`, whose value the field has at first and if what is stored is damaged. */
  fields: Fields;
  /** Oldest first: the first takes version 1 to 2. Each returns the fields that it adds or changes. */
  migrations?: ((stored: StoredFields) => StoredFields)[];
  /** Sees what was stored before its damage is left out. Returns the fields that it changes. */
  inspect?(stored: StoredFields): StoredFields;
}

/** A text that cannot be read is a store whose fields are all gone. */
function parseStored(text: string | null) {
  try {
    return text === null ? null : { state: {}, ...JSON.parse(text) };
  } catch {
    return { state: {} };
  }
}

const storage: PersistStorage<unknown> = {
  getItem: (key) => AsyncStorage.getItem(key).then(parseStored, () => null),
  setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

const loaders: (() => Promise<void> | void)[] = [];

/** A zustand store of plain data that survives a restart, kept under `kvarter.<name>`. */
export function createStoredState<
  Fields extends Record<string, v.GenericSchema & { fallback: unknown }>,
>(name: string, { fields, migrations = [], inspect, ...ownership }: StoredFormat<Fields>) {
  const schema = v.object(fields);
  const read = (stored?: unknown) => v.parse(schema, Object(stored));

  function migrate(stored: unknown, version: number) {
    return migrations.slice(Math.max(version - 1, 0)).reduce((state, migration) => {
      try {
        return { ...state, ...migration(state) };
      } catch {
        // It met damage. The fields that it would not have changed are still good.
        return state;
      }
    }, stored as StoredFields);
  }

  const store = create<ReturnType<typeof read>>()(
    persist(() => read(), {
      name: `kvarter.${name}`,
      version: migrations.length + 1,
      storage,
      migrate,
      merge: (stored) =>
        read(stored === undefined ? {} : { ...stored, ...inspect?.(Object(stored)) }),
      skipHydration: true,
    }),
  );
  registerState(store, ownership as Ownership<ReturnType<typeof read>>);
  loaders.push(store.persist.rehydrate);
  return store;
}

/** A list in which a damaged item is left out, and the others are kept. */
export function soundItems<Item extends v.GenericSchema>(item: Item) {
  return v.pipe(
    v.array(v.unknown()),
    v.transform((items) =>
      items.flatMap((one) => {
        const result = v.safeParse(item, one);
        return result.success ? [result.output] : [];
      }),
    ),
  );
}

/** A field that is null at first and if it is damaged. */
export const orNull = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.nullable(schema), null);

/** Runs once at launch, before any screen is shown. */
export async function loadStoredState() {
  await Promise.all(loaders.map((load) => load()));
}
