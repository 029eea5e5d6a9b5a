import { centreOf, metersAcross, type Bounds, type ZoneFilter, type ZoneRow } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { MapNote } from "@/components/map/backdrop-map";
import { Halo } from "@/components/map/halo";
import { ListMap } from "@/components/map/list-map";
import { useRecordLayer } from "@/components/map/use-record-layer";
import { ZONE_LAYER, ZoneShapes, useZonesInView } from "@/components/map/zone-shapes";

/** The middle of a zone that is too small to be found by its outline alone, such as a kerb. */
function speckAt(bounds: Bounds) {
  return metersAcross(bounds) < 400 ? centreOf(bounds) : undefined;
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
  /** What to show while there are no rows. */
  frame?: Bounds;
}

export function ZonesMap({ filter, rows, markedId, frame }: Props) {
  const { hovered, mapProps } = useRecordLayer(ZONE_LAYER, "/zones/$id");
  const marked = rows?.find(({ id }) => id === markedId);
  const spot = marked && speckAt(marked.bounds);
  return (
    <ListMap rows={rows} markedId={markedId} frame={frame} {...mapProps}>
      <ZoneShapes filter={filter} markedId={hovered?.id ?? markedId} />
      {spot && <Halo {...spot} />}
      {hovered ? <MapNote>{hovered.name}</MapNote> : <CrowdingNote filter={filter} />}
    </ListMap>
  );
}
