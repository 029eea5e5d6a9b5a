import { DENMARK_BOUNDS, ZONE_SLOTS, type MunicipalityRow } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useNavigate } from "@tanstack/react-router";
import { Layer, Source, type MapLayerMouseEvent } from "@vis.gl/react-maplibre";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackdropMap, MapNote } from "@/components/map/backdrop-map";
import { featureCollection } from "@/components/map/feature-collection";
import { mapColor } from "@/components/map/map-colors";
import { lists } from "@/services/lists";
import { COVERAGE_LOOK, coverageOf, placesIn } from "./coverage";

const FILL_LAYER = "municipalities";

interface Props {
  rows: MunicipalityRow[] | undefined;
  marked: string | undefined;
}

/** The more places a municipality has, the stronger is its colour. */
function Shapes({ rows, marked = "" }: Props) {
  const outlines = useQuery(lists.municipalityOutlines()).data;
  const data = useMemo(() => {
    const drawn = (outlines ?? []).flatMap(({ name, polygon }) => {
      const row = rows?.find((it) => it.name === name);
      return row ? { ...row, polygon } : [];
    });
    return featureCollection(drawn, (row) => ({
      geometry: row.polygon,
      properties: {
        name: row.name,
        color: mapColor(COVERAGE_LOOK[coverageOf(row)].tone),
        places: placesIn(row),
      },
    }));
  }, [outlines, rows]);
  return (
    <Source id="municipalities" type="geojson" data={data}>
      <Layer
        beforeId={ZONE_SLOTS.lines}
        id={FILL_LAYER}
        type="fill"
        paint={{
          "fill-color": ["get", "color"],
          "fill-opacity": ["interpolate", ["linear"], ["get", "places"], 0, 0.06, 300, 0.45],
        }}
      />
      <Layer
        beforeId={ZONE_SLOTS.lines}
        type="line"
        paint={{ "line-color": ["get", "color"], "line-width": 0.6, "line-opacity": 0.7 }}
      />
      <Layer
        beforeId={ZONE_SLOTS.lines}
        type="line"
        filter={["==", ["get", "name"], marked]}
        paint={{ "line-color": mapColor("accent"), "line-width": 2.5 }}
      />
    </Source>
  );
}

const nameUnder = ({ features }: MapLayerMouseEvent): string | undefined =>
  features?.[0]?.properties.name;

export function CoverageMap({ rows, marked }: Props) {
  const { t } = useTranslation("record");
  const navigate = useNavigate();
  const [hovered, setHovered] = useState<string>();
  const row = rows?.find(({ name }) => name === hovered);
  return (
    <BackdropMap
      frame={DENMARK_BOUNDS}
      minZoom={4}
      interactiveLayerIds={[FILL_LAYER]}
      cursor={hovered && "pointer"}
      onMouseOut={() => setHovered(undefined)}
      onMouseMove={(event) => setHovered(nameUnder(event))}
      onClick={(event) => {
        const municipality = nameUnder(event);
        if (municipality) void navigate({ to: "/zones", search: { municipality } });
      }}
    >
      <Shapes rows={rows} marked={hovered ?? marked} />
      {row && (
        <MapNote>
          {[
            row.name,
            t("zone.count", { count: row.zones }),
            t("carPark.count", { count: row.carParks }),
          ].join(" · ")}
        </MapNote>
      )}
    </BackdropMap>
  );
}
