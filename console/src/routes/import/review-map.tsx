import {
  IMPORT_EFFECTS,
  boundsAround,
  boundsOfRings,
  centreOf,
  cornersOf,
  metersAcross,
} from "@kvarter/core";
import type { Bounds, ImportEffect, ImportReport, ImportedRecord } from "@kvarter/core";
import type { Position, RecordListing } from "@kvarter/core";
import { Layer, Source } from "@vis.gl/react-maplibre";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { BackdropMap } from "@/components/map/backdrop-map";
import { featureCollection } from "@/components/map/feature-collection";
import { Halo } from "@/components/map/halo";
import { mapColor } from "@/components/map/map-colors";
import { EFFECT_TONES } from "../history/change-words";

export const OUTCOME_TONES = { ...EFFECT_TONES, kept: "caution", skipped: "accent" } as const;

/** Enough around a single kerb or car park to tell where it is. */
const SURROUNDINGS_METERS = 120;

/** With a margin, which keeps the corners clear of the map's buttons. */
function frameOf(records: ImportedRecord[], spots: Position[] = []): Bounds {
  const bounds = boundsOfRings([
    spots,
    ...records.map(({ place }) => (place ? cornersOf(place.bounds) : [])),
  ]);
  const margin = Math.max(SURROUNDINGS_METERS, metersAcross(bounds) / 16);
  return boundsOfRings(
    cornersOf(bounds).map(([lng, lat]) => cornersOf(boundsAround({ lat, lng }, margin))),
  );
}

const isCrowded = ({ count, items }: RecordListing) => count > items.length;

/** Outlines for the records that are listed, and dots for those that are small or are not. */
function shapesOf(listing: RecordListing) {
  const shapes: [part: string, geometry: GeoJSON.Geometry, at?: number][] = [];
  if (isCrowded(listing))
    shapes.push(["spots", { type: "MultiPoint", coordinates: listing.spots }]);
  listing.items.forEach(({ place }, at) => {
    if (!place) return;
    const { bounds, outline, formerOutline } = place;
    const { lat, lng } = centreOf(bounds);
    if (formerOutline) shapes.push(["formerOutline", formerOutline, at]);
    if (outline) shapes.push(["outline", outline, at]);
    if (!outline || metersAcross(bounds) < 2 * SURROUNDINGS_METERS) {
      shapes.push(["spots", { type: "Point", coordinates: [lng, lat] }, at]);
    }
  });
  return featureCollection(shapes, ([part, geometry, at]) => ({
    geometry,
    properties: { part, at },
  }));
}

interface LayersProps {
  effect: ImportEffect;
  listing: RecordListing;
  faint: boolean;
}

function EffectLayers({ effect, listing, faint }: LayersProps) {
  const data = useMemo(() => shapesOf(listing), [listing]);
  const color = mapColor(OUTCOME_TONES[effect]);
  const opacity = faint ? 0.3 : 1;
  return (
    <Source id={effect} type="geojson" data={data}>
      <Layer
        id={effect}
        type="fill"
        filter={["==", ["get", "part"], "outline"]}
        paint={{ "fill-color": color, "fill-opacity": faint ? 0.03 : 0.18 }}
      />
      <Layer
        id={`${effect}-former`}
        type="line"
        filter={["==", ["get", "part"], "formerOutline"]}
        paint={{
          "line-color": mapColor("neutral"),
          "line-opacity": opacity,
          "line-width": 1.5,
          "line-dasharray": [2, 2],
        }}
      />
      <Layer
        id={`${effect}-lines`}
        type="line"
        filter={["==", ["get", "part"], "outline"]}
        paint={{ "line-color": color, "line-opacity": opacity, "line-width": 1.5 }}
      />
      <Layer
        id={`${effect}-spots`}
        type="circle"
        filter={["==", ["get", "part"], "spots"]}
        paint={{
          "circle-color": color,
          "circle-opacity": opacity,
          "circle-radius": isCrowded(listing)
            ? ["interpolate", ["linear"], ["zoom"], 10, 1, 16, 4]
            : 6,
          "circle-stroke-color": mapColor("primary-foreground"),
          "circle-stroke-width": faint || isCrowded(listing) ? 0 : 1.5,
        }}
      />
    </Source>
  );
}

interface Props {
  report: ImportReport;
  effect: ImportEffect;
  marked: ImportedRecord | undefined;
  onMark(record: ImportedRecord): void;
}

export function ReviewMap({ report, effect, marked, onMark }: Props) {
  const { t } = useTranslation("imports");
  const { items, spots } = report[effect];
  const frame = marked?.place ? frameOf([marked]) : frameOf(items, spots);
  const drawn = IMPORT_EFFECTS.filter((each) => report[each].spots.length > 0);
  return (
    <BackdropMap
      frame={frame}
      follow={String(frame)}
      interactiveLayerIds={[effect, `${effect}-spots`]}
      onClick={({ features = [] }) => {
        const [record] = features.flatMap(({ properties }) => items[properties.at] ?? []);
        if (record) onMark(record);
      }}
      className="h-80 @max-2xl:border-t @2xl:h-120 @2xl:flex-1 @2xl:border-l"
    >
      {drawn.toReversed().map((each) => (
        <EffectLayers key={each} effect={each} listing={report[each]} faint={each !== effect} />
      ))}
      {marked?.place && <Halo {...centreOf(marked.place.bounds)} />}
      <ul className="pointer-events-none absolute top-3 left-3 mr-16 flex flex-wrap gap-x-3 rounded-control border border-input bg-popover px-3 py-1.5 text-xs font-medium shadow-float *:flex *:items-center *:gap-1.5">
        {drawn.map((each) => (
          <li key={each} data-tone={OUTCOME_TONES[each]}>
            <span className="size-2 rounded-full bg-tone" />
            {t(`outcomes.${each}.name`)}
          </li>
        ))}
        {items.some(({ place }) => place?.formerOutline) && (
          <li>
            <span className="w-3.5 border-t-2 border-dashed border-neutral" />
            {t(effect === "kept" ? "outlineInFile" : "formerOutline")}
          </li>
        )}
      </ul>
    </BackdropMap>
  );
}
