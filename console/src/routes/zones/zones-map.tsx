import { centreOf, metersBetween, type Bounds, type ZoneFilter, type ZoneRow } from "@kvarter/core";
import { useNavigate } from "@tanstack/react-router";
import { Marker, type MapLayerMouseEvent } from "@vis.gl/react-maplibre";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BackdropMap, MapNote } from "@/components/map/backdrop-map";
import { busiestTown } from "@/components/map/features";
import { ZONE_LAYER, ZoneShapes, useZonesInView } from "@/components/map/zone-shapes";

/** The smallest zone is drawn last, so it comes first. */
const zoneUnder = ({ features }: MapLayerMouseEvent) =>
  features?.[0]?.properties as Pick<ZoneRow, "id" | "name"> | undefined;

/** The middle of a zone that is too small to be found by its outline alone, such as a kerb. */
function speckAt(bounds: Bounds) {
  const centre = centreOf(bounds);
  return metersBetween(centre, { lng: bounds[0], lat: bounds[1] }) < 200 ? centre : undefined;
}

function CrowdingNote({ filter }: { filter: ZoneFilter }) {
  const { t } = useTranslation("zones");
  const { zones = [], total = 0 } = useZonesInView(filter) ?? {};
  return total > zones.length && <MapNote>{t("crowded", { shown: zones.length, total })}</MapNote>;
}

interface Props {
  filter: ZoneFilter;
  rows: ZoneRow[] | undefined;
  markedId: string | undefined;
}

export function ZonesMap({ filter, rows = [], markedId }: Props) {
  const navigate = useNavigate();
  const [hovered, setHovered] = useState<ReturnType<typeof zoneUnder>>();
  const marked = rows.find(({ id }) => id === markedId);
  const spot = marked && speckAt(marked.bounds);
  return (
    <BackdropMap
      frame={busiestTown(rows.map(({ bounds }) => bounds))}
      follow={rows.map(({ id }) => id).join()}
      interactiveLayerIds={[ZONE_LAYER]}
      cursor={hovered && "pointer"}
      onMouseMove={(event) => zoneUnder(event)?.id !== hovered?.id && setHovered(zoneUnder(event))}
      onMouseOut={() => setHovered(undefined)}
      onClick={(event) => {
        const id = zoneUnder(event)?.id;
        if (id) void navigate({ to: "/zones/$id", params: { id } });
      }}
    >
      <ZoneShapes filter={filter} markedId={hovered?.id ?? markedId} />

      {spot && (
        <Marker latitude={spot.lat} longitude={spot.lng} style={{ pointerEvents: "none" }}>
          <span className="block size-7 rounded-full border-2 border-accent bg-primary/20" />
        </Marker>
      )}
      {hovered ? <MapNote>{hovered.name}</MapNote> : <CrowdingNote filter={filter} />}
    </BackdropMap>
  );
}
