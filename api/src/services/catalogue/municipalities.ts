import { NO_MUNICIPALITY, boundsOf, partsOf, simplifyRing } from "@kvarter/core";
import type { MunicipalityOutline, MunicipalityOverview } from "@kvarter/core";
import { sumBy } from "es-toolkit/math";
import type { Db } from "../../db/connect.ts";
import { storedBorders } from "../../municipalities/borders.ts";
import { MUNICIPALITIES } from "../../municipalities/register.ts";
import { countByMunicipality } from "../../repositories/catalogue/listings.ts";
import { danishOrder } from "../../repositories/catalogue/search.ts";

/** Enough for a map of the whole country. */
const TOLERANCE_METERS = 250;

const NAMES = Object.values(MUNICIPALITIES).sort(danishOrder);

export type Municipalities = ReturnType<typeof municipalities>;

/** What each municipality has, so that staff see where to work next. */
export function municipalities({ db }: { db: Db }) {
  return {
    borders: async () => (await storedBorders(db)).all,

    async overview(): Promise<MunicipalityOverview> {
      const borders = new Map((await storedBorders(db)).all.map((it) => [it.name, it.polygon]));
      const counts = await countByMunicipality(db);
      const rows = NAMES.map((name) => {
        const { zones = 0, unconfirmedZones = 0, carParks = 0 } = counts.get(name) ?? {};
        const border = borders.get(name);
        return {
          name,
          zones,
          unconfirmedZones,
          carParks,
          bounds: border ? boundsOf(border) : null,
        };
      });
      const unplaced = [null, NO_MUNICIPALITY].flatMap((name) => counts.get(name) ?? []);
      return { rows, unplaced: sumBy(unplaced, ({ zones, carParks }) => zones + carParks) };
    },

    async outlines(): Promise<MunicipalityOutline[]> {
      return (await storedBorders(db)).all.flatMap(({ name, polygon }) => {
        const coordinates = partsOf(polygon)
          .map((part) => part.map((ring) => simplifyRing(ring, TOLERANCE_METERS)))
          .filter(([outer]) => outer!.length > 3)
          .map((part) => part.filter((ring) => ring.length > 3));
        return coordinates.length > 0
          ? { name, polygon: { type: "MultiPolygon", coordinates } }
          : [];
      });
    },
  };
}
