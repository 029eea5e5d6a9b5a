import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { fileRefusal } from "../refusals.ts";
import { refuseHeavyJson } from "./limits.ts";

const ENCODINGS = ["UTF-8", "windows-1252", "UTF-16LE", "UTF-16"];

export function textOf(bytes: Uint8Array): string {
  // By default it looks at the first 200 KB only, and the first "ø" may come later.
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length + 1,
  });
  if (!encoding) {
    throw fileRefusal("not_text", "The file is not text. Save a spreadsheet as .xlsx or CSV.");
  }
  const text = iconv.decode(bytes, encoding);
  if (!text.trim()) throw fileRefusal("empty", "The file is empty.");
  return text;
}

export function jsonOf(bytes: Uint8Array, { isUpload = false } = {}): unknown {
  refuseHeavyJson(bytes, isUpload);
  const text = textOf(bytes).trim();
  try {
    return JSON.parse(text);
  } catch (error) {
    const { message } = error as SyntaxError;
    if (text.startsWith("<")) throw fileRefusal("not_json", "The file is XML or HTML, not JSON.");
    if (message.includes("end of JSON") || message.includes(`position ${text.length} `)) {
      throw fileRefusal("truncated", "The file is truncated: its JSON stops before the end.");
    }
    throw fileRefusal("not_json", `The file is not JSON: ${message.replace(/\s+/g, " ")}.`);
  }
}
