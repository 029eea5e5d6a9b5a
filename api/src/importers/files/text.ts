import { fileRefusal } from "../refusals.ts";

export function textOf(bytes: Uint8Array): string {
  let text: string;
  try {
    // As a stream, so that a file cut within a letter is reported as cut.
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw fileRefusal(
      "not_utf8",
      'The file is not UTF-8 text. Save it as UTF-8 (in Excel, "CSV UTF-8").',
    );
  }
  if (!text.trim()) throw fileRefusal("empty", "The file is empty.");
  return text;
}

export function jsonOf(bytes: Uint8Array): unknown {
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
