import { boundsAround, type CarParkQuery, type StaffCarPark } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { MapNote } from "@/components/map/backdrop-map";
import { DOT_LAYER, Dots } from "@/components/map/dots";
import { ListMap } from "@/components/map/list-map";
import { useRecordLayer } from "@/components/map/use-record-layer";
import { lists } from "@/services/lists";
import { CarParkPin } from "./car-park-pin";

interface Props {
  filter: CarParkQuery;
  rows: StaffCarPark[] | undefined;
  markedId: string | undefined;
}

export function CarParksMap({ filter, rows, markedId }: Props) {
  const { hovered, mapProps } = useRecordLayer(DOT_LAYER, "/car-parks/$id");
  const pins = useQuery(lists.carParkPins(filter)).data;
  const marked = rows?.find(({ id }) => id === markedId);
  return (
    <ListMap
      {...mapProps}
      rows={rows?.map(({ id, location }) => ({ id, bounds: boundsAround(location, 300) }))}
      markedId={markedId}
    >
      <Dots pins={pins} />
      {marked && <CarParkPin location={marked.location} style={{ pointerEvents: "none" }} />}
      {hovered && <MapNote>{hovered.name}</MapNote>}
    </ListMap>
  );
}
