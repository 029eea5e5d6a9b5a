import { METERS_PER_DEGREE_LAT, metersPerDegreeLng, movedBy } from "../geo/measure.ts";
import type { Bounds, LatLng } from "../model/geometry.ts";

/** The part of the map that nothing covers, north up. Sizes are in screen points. */
export interface MapView {
  centre: LatLng;
  metersPerPoint: number;
  width: number;
  height: number;
}

/** From the view's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Zones are also drawn where a drag leads first, and under the card, which may be folded away. */
const OVERDRAW_POINTS = { around: 120, below: 280 };

export function centreOf([west, south, east, north]: Bounds): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function toScreen(view: MapView, { lat, lng }: LatLng): ScreenPoint {
  const { centre, metersPerPoint, width, height } = view;
  return {
    x: width / 2 + ((lng - centre.lng) * metersPerDegreeLng(centre.lat)) / metersPerPoint,
    y: height / 2 - ((lat - centre.lat) * METERS_PER_DEGREE_LAT) / metersPerPoint,
  };
}

export function toGround(view: MapView, { x, y }: ScreenPoint): LatLng {
  const { centre, metersPerPoint, width, height } = view;
  return movedBy(centre, (x - width / 2) * metersPerPoint, (height / 2 - y) * metersPerPoint);
}

/** The ground in view, and `margin` points more on every side. */
export function viewBounds(view: MapView, margin = 0): Bounds {
  const southWest = toGround(view, { x: -margin, y: view.height + margin });
  const northEast = toGround(view, { x: view.width + margin, y: -margin });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** The same view with so many points added above and below. */
export function tallerView(view: MapView, above: number, below: number): MapView {
  const centre = movedBy(view.centre, 0, ((above - below) / 2) * view.metersPerPoint);
  return { ...view, centre, height: view.height + above + below };
}

export function drawnBounds(view: MapView): Bounds {
  return viewBounds(tallerView(view, 0, OVERDRAW_POINTS.below), OVERDRAW_POINTS.around);
}
