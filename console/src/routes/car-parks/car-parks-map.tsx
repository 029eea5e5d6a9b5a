import { boundsAround, type CarParkQuery, type StaffCarPark } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { Layer, Source } from "@vis.gl/react-maplibre";
import { useMemo } from "react";
import { MapNote } from "@/components/map/backdrop-map";
import { featureCollection } from "@/components/map/feature-collection";
import { ListMap } from "@/components/map/list-map";
import { mapColor } from "@/components/map/map-colors";
import { useRecordLayer } from "@/components/map/use-record-layer";
import { lists } from "@/services/lists";
import { CarParkPin } from "./car-park-pin";

const DOT_LAYER = "car-park-dots";

function CarParkDots({ filter }: { filter: CarParkQuery }) {
  const pins = useQuery(lists.carParkPins(filter)).data;
  const data = useMemo(
    () =>
      featureCollection(pins ?? [], ({ id, name, location: { lat, lng } }) => ({
        geometry: { type: "Point", coordinates: [lng, lat] },
        properties: { id, name },
      })),
    [pins],
  );
  return (
    <Source id="car-parks" type="geojson" data={data}>
      <Layer
        id={DOT_LAYER}
        type="circle"
        paint={{
          "circle-radius": ["interpolate", ["linear"], ["zoom"], 8, 4, 14, 9],
          "circle-color": mapColor("primary"),
          "circle-stroke-color": mapColor("primary-foreground"),
          "circle-stroke-width": 1.5,
        }}
      />
    </Source>
  );
}

interface Props {
  filter: CarParkQuery;
  rows: StaffCarPark[] | undefined;
  markedId: string | undefined;
}

export function CarParksMap({ filter, rows, markedId }: Props) {
  const { hovered, mapProps } = useRecordLayer(DOT_LAYER, "/car-parks/$id");
  const marked = rows?.find(({ id }) => id === markedId);
  return (
    <ListMap
      {...mapProps}
      rows={rows?.map(({ id, location }) => ({ id, bounds: boundsAround(location, 300) }))}
      markedId={markedId}
    >
      <CarParkDots filter={filter} />
      {marked && <CarParkPin location={marked.location} style={{ pointerEvents: "none" }} />}
      {hovered && <MapNote>{hovered.name}</MapNote>}
    </ListMap>
  );
}
