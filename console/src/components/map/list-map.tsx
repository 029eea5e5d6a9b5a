import { boundsOfRings, centreOf, cornersOf, metersBetween, type Bounds } from "@kvarter/core";
import { useDeferredValue } from "react";
import { useDebounce } from "use-debounce";
import { BackdropMap, type BackdropMapProps } from "./backdrop-map";

const ONE_TOWN_METERS = 20_000;
const RESTING_MS = 400;

interface PlacedRow {
  id: string;
  bounds: Bounds;
}

function townOf(lead: PlacedRow, rows: PlacedRow[]): Bounds {
  const centre = centreOf(lead.bounds);
  return boundsOfRings(
    rows
      .filter(({ bounds }) => metersBetween(centre, centreOf(bounds)) < ONE_TOWN_METERS)
      .map(({ bounds }) => cornersOf(bounds)),
  );
}

interface Props extends BackdropMapProps {
  rows: PlacedRow[] | undefined;
  markedId: string | undefined;
}

/**
 * The map beside a list. It frames one town, since from further out the rows are specks: that of
 * the row that the pointer rests on, or else of the first row. With no rows, it shows `frame`.
 */
export function ListMap({ rows, markedId, frame: withoutRows, ...rest }: Props) {
  const [restingId] = useDebounce(markedId, RESTING_MS);
  // Starting a map holds up the page, so the rows are shown first.
  const listed = useDeferredValue(rows !== undefined, false);
  if (!rows || !listed) return <div className="bg-muted" />;
  const lead = rows.find(({ id }) => id === restingId) ?? rows[0];
  const frame = lead ? townOf(lead, rows) : withoutRows;
  return <BackdropMap frame={frame} follow={String(frame)} {...rest} />;
}
