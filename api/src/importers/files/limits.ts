// A parser's memory grows with what a file holds and not with its bytes: "[]," becomes 40 of them.
// These limits keep any upload within a heap of 512 MB, and real files of 50 MB stay below them.
import { fileRefusal, tooMuch } from "../refusals.ts";

/** Cells in a sheet, or keys and values in JSON. */
export const MOST_VALUES = 8_000_000;
const MOST_LISTS = 3_000_000;
/** Real records repeat their keys. Millions of different ones take half a minute to parse. */
const MOST_DIFFERENT_KEYS = 10_000;
const DEEPEST = { upload: 100, file: 1_000_000 };

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] =
  Buffer.from('"\\,:[{]}');

/** `JSON.parse` cannot be stopped, and takes the whole process with it if memory runs out. */
export function refuseHeavyJson(bytes: Uint8Array, isUpload: boolean) {
  const deepest = isUpload ? DEEPEST.upload : DEEPEST.file;
  let [depth, lists, values] = [0, 0, 0];
  let lastString = 0;
  const keys = new Set<number>();
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      lastString = at;
      at = endOfString(bytes, at);
    } else if (byte === COMMA) values++;
    else if (byte === COLON) {
      values++;
      if (isUpload && keys.add(hashOf(bytes, lastString, at)).size > MOST_DIFFERENT_KEYS)
        throw tooMuch();
      lastString = at;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      lists++;
      if (++depth > deepest) {
        throw fileRefusal("too_deep", "The file's brackets are nested too deeply to be real data.");
      }
    }
  }
  if (isUpload && (lists > MOST_LISTS || lists + values > MOST_VALUES)) throw tooMuch();
}

function hashOf(bytes: Uint8Array, start: number, end: number): number {
  let hash = 0;
  for (let at = start; at < end; at++) hash = (hash * 257 + bytes[at]!) | 0;
  return hash;
}

function endOfString(bytes: Uint8Array, start: number): number {
  let at = start + 1;
  for (; at < bytes.length && bytes[at] !== QUOTE; at++) {
    // In UTF-16, a zero stands between a backslash and what it escapes.
    if (bytes[at] === BACKSLASH) at += bytes[at + 1] === 0 ? 2 : 1;
  }
  return at;
}
