import type { LatLng } from "@kvarter/core";
import { Marker, type MarkerProps } from "@vis.gl/react-maplibre";

interface Props extends Omit<MarkerProps, "latitude" | "longitude"> {
  location: LatLng;
}

export function CarParkPin({ location, ...rest }: Props) {
  return (
    <Marker latitude={location.lat} longitude={location.lng} {...rest}>
      <span className="grid size-7 cursor-pointer place-items-center rounded-lg border-2 border-primary-foreground bg-primary font-bold text-primary-foreground ring-8 ring-primary/30">
        P
      </span>
    </Marker>
  );
}
