import { METERS_PER_DEGREE_LAT, boundsOf, metersPerDegreeLng, partsOf } from "@kvarter/core";
import type { Outline, Position } from "@kvarter/core";
import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { outlineOf, ringsOf } from "@/components/outline/rings";

/** An outline, with another dashed behind it for comparison. */
export function OutlineSketch({ outline, other }: { outline: Outline; other: Outline }) {
  const { t } = useTranslation("outline");
  const [west, south, east, north] = boundsOf(outlineOf([outline, other].flatMap(partsOf))!);
  const inMeters = ([lng, lat]: Position) =>
    `${(lng - west) * metersPerDegreeLng(north)} ${(north - lat) * METERS_PER_DEGREE_LAT}`;
  const pathOf = (shape: Outline) =>
    ringsOf(shape)
      .map(({ corners }) => `M${corners.map(inMeters).join("L")}Z`)
      .join("");
  return (
    <>
      <svg
        aria-hidden
        viewBox={`0 0 ${inMeters([east, south])}`}
        className="my-2 h-24 w-full overflow-visible *:[vector-effect:non-scaling-stroke]"
      >
        <path
          d={pathOf(other)}
          strokeDasharray="3 3"
          className="fill-none stroke-muted-foreground"
        />
        <path
          d={pathOf(outline)}
          fillRule="evenodd"
          className="fill-accent/20 stroke-accent stroke-2"
        />
      </svg>
      {t("corners", { count: sumBy(ringsOf(outline), ({ corners }) => corners.length - 1) })}
    </>
  );
}
