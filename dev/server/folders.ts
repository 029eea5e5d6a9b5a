import { existsSync } from "node:fs";
import path from "node:path";
import { releaseSites } from "@kvarter/api/release-sites";

export const checkout = path.resolve(import.meta.dirname, "../..");

export const commandFolder = path.join(checkout, "api/dist");

export const openDataFolder = path.resolve(
  checkout,
  process.env.KVARTER_OPEN_DATA || "../shared/data",
);

export function mapFileIn(openData: string | null): string | undefined {
  const file = openData && path.join(openData, "basemap.pmtiles");
  return file && existsSync(file) ? file : undefined;
}

export const developmentSites = {
  ...releaseSites,
  app: path.join(checkout, "mobile/dist/development"),
};
