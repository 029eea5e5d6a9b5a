import type { LatLng } from "@kvarter/core";
import { Marker, type MarkerProps } from "@vis.gl/react-maplibre";

interface Props extends Omit<MarkerProps, "latitude" | "longitude"> {
  location: LatLng;
  name?: string;
  marked?: boolean;
}

export function CarParkPin({ location, name, marked, ...rest }: Props) {
  return (
    <Marker
      latitude={location.lat}
      longitude={location.lng}
      style={{ zIndex: marked ? 1 : 0 }}
      {...rest}
    >
      <span
        title={name}
        data-marked={marked || undefined}
        className="grid size-6 cursor-pointer place-items-center rounded-md border-2 border-primary-foreground bg-primary text-xs font-bold text-primary-foreground ring-primary/30 transition data-marked:scale-125 data-marked:ring-8"
      >
        P
      </span>
    </Marker>
  );
}
