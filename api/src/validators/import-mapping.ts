import { checkSheetMapping, checkZoneMapping, type ImportSource } from "@kvarter/core";
import { attempt } from "es-toolkit/util";
import { Refusal } from "../errors.ts";
import { validOrRefused } from "./staff-refusal.ts";

/** The part of an import's request that says how to read its file. */
export function checkedMapping(source: ImportSource, json: string | undefined) {
  if (!json) return {};
  const [notJson, given] = attempt(() => JSON.parse(json));
  if (notJson)
    throw new Refusal("invalid", "The mapping is not valid JSON.", { mapping: "invalid" });
  return source === "car-parks"
    ? { sheet: validOrRefused("Mapping", checkSheetMapping(given)) }
    : { mapping: validOrRefused("Mapping", checkZoneMapping(given)) };
}
