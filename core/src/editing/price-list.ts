import type { Zone } from "../model/catalogue.ts";

/** Whose price list a zone is on, whatever the prices are. Databases store it. */
export function priceListOf(zone: Pick<Zone, "municipality" | "operatorId" | "code">): string {
  const [municipality, code] = [zone.municipality, zone.code ?? ""].map((text) =>
    text.trim().toLowerCase(),
  );
  return JSON.stringify([municipality, zone.operatorId, code]);
}
