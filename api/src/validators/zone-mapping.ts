import { checkZoneMapping, type ZoneMapping } from "@kvarter/core";
import { attempt } from "es-toolkit/util";
import { Refusal } from "../errors.ts";
import { validOrRefused } from "./staff-refusal.ts";

export function checkedMapping(json: string): ZoneMapping {
  const [notJson, mapping] = attempt(() => JSON.parse(json));
  if (notJson)
    throw new Refusal("invalid", "The mapping is not valid JSON.", { mapping: "invalid" });
  return validOrRefused("Mapping", checkZoneMapping(mapping));
}
