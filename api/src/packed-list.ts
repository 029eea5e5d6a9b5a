import { deserialize, serialize } from "node:v8";
import { deflateRawSync, inflateRawSync } from "node:zlib";

/** An array, or anything else that can be gone through more than once. */
export interface Sequence<Item> {
  values(): IteratorObject<Item>;
}

/** A long list that is kept compressed. A country's records take a twentieth of their usual room. */
export class PackedList<Item> implements Sequence<Item> {
  readonly #packs: Buffer[] = [];
  readonly #loose: Item[] = [];
  readonly #itemsInPack: number;

  constructor(itemsInPack: number) {
    this.#itemsInPack = itemsInPack;
  }

  push(item: Item) {
    if (this.#loose.push(item) < this.#itemsInPack) return;
    this.#packs.push(deflateRawSync(serialize(this.#loose.splice(0)), { level: 1 }));
  }

  *values(): Generator<Item, undefined> {
    for (const pack of this.#packs) yield* deserialize(inflateRawSync(pack));
    yield* this.#loose;
  }
}

export function* batchesOf<Item>(items: Sequence<Item>, size: number) {
  const batch: Item[] = [];
  for (const item of items.values()) if (batch.push(item) === size) yield batch.splice(0);
  if (batch.length > 0) yield batch;
}
