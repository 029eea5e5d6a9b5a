import type { LatLng } from "@kvarter/core";
import { Marker } from "@vis.gl/react-maplibre";
import { Flag } from "lucide-react";

export function ReportPin({ spot: { lat, lng } }: { spot: LatLng }) {
  return (
    <Marker latitude={lat} longitude={lng} style={{ pointerEvents: "none" }}>
      <span className="grid size-7 place-items-center rounded-full border-2 border-primary-foreground bg-primary text-primary-foreground ring-8 ring-primary/30">
        <Flag className="size-3.5" />
      </span>
    </Marker>
  );
}
