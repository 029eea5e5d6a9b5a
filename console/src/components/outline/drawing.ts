import type { Position } from "@kvarter/core";
import { isEqual, minBy, round } from "es-toolkit";
import type { Map as MapLibreMap, MapMouseEvent } from "maplibre-gl";
import { TerraDraw, TerraDrawPolygonMode, TerraDrawSelectMode } from "terra-draw";
import { TerraDrawMapLibreGLAdapter } from "terra-draw-maplibre-gl-adapter";
import { mapColor } from "@/components/map/map-colors";
import type { Ring } from "./rings";

/** About a centimetre. */
const DECIMALS = 7;
const GRAB_PIXELS = 14;

const rounded = ([lng, lat]: Position): Position => [round(lng, DECIMALS), round(lat, DECIMALS)];

/** The place in the ring of the corner that was clicked, if any. */
export function cornerUnder(
  { target, point }: Pick<MapMouseEvent, "target" | "point">,
  ring: Ring,
) {
  const pixelsTo = (index: number) => target.project(ring[index]!).dist(point);
  const nearest = minBy([...ring.keys()], pixelsTo)!;
  return pixelsTo(nearest) <= GRAB_PIXELS ? nearest : undefined;
}

function modes() {
  const [accent, primary, white] = [
    mapColor("accent"),
    mapColor("primary"),
    mapColor("primary-foreground"),
  ];
  return [
    new TerraDrawPolygonMode({
      pointerDistance: GRAB_PIXELS,
      styles: {
        fillColor: accent,
        fillOpacity: 0.2,
        outlineColor: accent,
        outlineWidth: 2,
        closingPointColor: white,
        closingPointOutlineColor: primary,
        closingPointOutlineWidth: 2,
      },
    }),
    new TerraDrawSelectMode({
      pointerDistance: GRAB_PIXELS,
      allowManualDeselection: false,
      keyEvents: null,
      flags: {
        polygon: {
          // Publishers' outlines cross themselves, and must still be editable.
          feature: {
            selfIntersectable: true,
            coordinates: { draggable: true, deletable: true, midpoints: { draggable: true } },
          },
        },
      },
      styles: {
        selectedPolygonFillOpacity: 0,
        selectedPolygonOutlineColor: accent,
        selectedPolygonOutlineWidth: 2,
        selectionPointColor: white,
        selectionPointWidth: 4,
        selectionPointOutlineColor: primary,
        selectionPointOutlineWidth: 2,
        midPointColor: accent,
        midPointWidth: 2.5,
        midPointOutlineColor: white,
        midPointOutlineWidth: 1,
      },
    }),
  ];
}

/**
 * Draws or reshapes one ring. Terra Draw knows neither holes nor parts and takes only rounded
 * corners, so it never sees the whole outline, and corners that did not move are handed back exact.
 */
export function startDrawing(map: MapLibreMap, onRing: (ring: Ring) => void) {
  const adapter = new TerraDrawMapLibreGLAdapter({ map, coordinatePrecision: DECIMALS });
  const draw = new TerraDraw({ adapter, modes: modes() });
  let held: Ring = [];

  draw.on("finish", (id) => {
    const exact = new Map(held.map((corner) => [String(rounded(corner)), corner]));
    const corners = (draw.getSnapshotFeature(id)!.geometry.coordinates[0] as Ring).slice(0, -1);
    const open = corners.map((corner) => exact.get(String(corner)) ?? corner);
    held = [...open, open[0]!];
    onRing(held);
  });
  draw.start();
  draw.setMode("polygon");

  return {
    stop: () => draw.stop(),
    reshape(ring: Ring) {
      if (isEqual(ring, held)) return;
      held = ring;
      const id = draw.getFeatureId();
      draw.setMode("polygon");
      draw.clear();
      draw.addFeatures([
        {
          id,
          type: "Feature",
          properties: { mode: "polygon" },
          geometry: { type: "Polygon", coordinates: [ring.map(rounded)] },
        },
      ]);
      draw.selectFeature(id);
    },
  };
}
