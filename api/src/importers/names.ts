import { hash } from "node:crypto";
import type { ZoneMapping } from "@kvarter/core";
import slugify from "slugify";

/** The same for "Q-Park" and "q park", and for "By & Havn" and "By og Havn". */
export function comparable(name: string): string {
  return name
    .normalize("NFC")
    .toLowerCase()
    .replaceAll("&", "og")
    .replace(/[^\p{L}\d]/gu, "");
}

export function shortHash(value: unknown): string {
  return hash("sha256", JSON.stringify(value)).slice(0, 12);
}

/** A readable part of an id. */
export function slugOf(name: string, taken?: ReadonlySet<string>): string {
  const slug = slugify(name, { lower: true, strict: true, locale: "da" }).slice(0, 50);
  return slug && !taken?.has(slug) ? slug : slug + shortHash(name);
}

export const datasetOf = ({
  municipality,
  layer = "zones",
}: Pick<ZoneMapping, "municipality" | "layer">) => slugOf(`${municipality} ${layer}`);
