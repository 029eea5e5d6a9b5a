import { setImmediate as endOfTurn } from "node:timers/promises";
import { promisify } from "node:util";
import { constants, gzip } from "node:zlib";

/** JSON: as text if it is short, or else as gzip. */
export type Packed = string | Buffer;

const WORTH_PACKING = 1024;
/** Room for the pages of about 900,000 zones. */
const MOST_BYTES = 64 * 1024 * 1024;

const compress = promisify(gzip);

/** A short result of zlib keeps its whole chunk in memory. */
const weightOf = (packed: Packed) => packed.length + constants.Z_DEFAULT_CHUNK;

/**
 * Keeps the answers that were last given, ready to send. Each is filed under the catalogue's edition,
 * which is read for every request, so it does not matter which process or tool has changed the database.
 */
export function packedAnswers(readEdition: () => Promise<string>, mostBytes = MOST_BYTES) {
  /** The least recently used comes first. */
  const kept = new Map<string, Packed>();
  const underWay = new Map<string, Promise<Packed>>();
  let bytes = 0;
  let nextReading: Promise<string> | null = null;

  /** Requests that come together share one reading, which begins only after the last of them came. */
  const sharedEdition = () =>
    (nextReading ??= endOfTurn().then(() => {
      nextReading = null;
      return readEdition();
    }));

  function keep(key: string, packed: Packed): Packed {
    if (!kept.delete(key)) bytes += weightOf(packed);
    kept.set(key, packed);
    while (bytes > mostBytes) {
      const [oldest, dropped] = kept.entries().next().value!;
      kept.delete(oldest);
      bytes -= weightOf(dropped);
    }
    return packed;
  }

  return async function answerTo(question: unknown[], make: () => Promise<unknown>) {
    const edition = await sharedEdition();
    const key = JSON.stringify([edition, question]);
    const known = kept.get(key);
    if (known) return keep(key, known);

    async function pack() {
      const text = JSON.stringify(await make());
      // An answer that may hold a later change would outlive it, if the database were wound back.
      const unchanged = (await readEdition()) === edition;
      const packed = text.length < WORTH_PACKING ? text : await compress(text);
      return unchanged ? keep(key, packed) : packed;
    }
    const packing = underWay.get(key) ?? pack().finally(() => underWay.delete(key));
    underWay.set(key, packing);
    return packing;
  };
}
