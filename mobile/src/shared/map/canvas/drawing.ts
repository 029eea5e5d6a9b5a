import { movedBy, type LatLng, type OutlinePart, type Position } from "@kvarter/core";
import type { ReactElement } from "react";
import type { AreaPaint } from "@/theme/map-look";

export const GLIDE_MS = 350;

/** `centre` lies in the middle of what the padding leaves of the map. */
export interface Camera {
  centre: LatLng;
  metersPerPoint: number;
}

/** The map's size, and how much of its top and bottom is covered. */
export interface Frame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

export interface Area extends AreaPaint {
  key: string;
  rings: OutlinePart;
}

export function circleAround(centre: LatLng, meters: number, corners = 64): Position[] {
  return Array.from({ length: corners + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / corners;
    const { lat, lng } = movedBy(centre, meters * Math.cos(angle), meters * Math.sin(angle));
    return [lng, lat];
  });
}

/** A view at a point. A phone draws it once, so its key must change when its look does. */
export interface Mark {
  key: string;
  point: LatLng;
  view: ReactElement;
  zIndex: number;
  /** The height of a view that stands on its point, as a pin does. Others are centred on it. */
  standingHeight?: number;
  /** Given for a label, so that the names of a map that we draw keep clear of it. */
  width?: number;
  /** Without one, a tap on the mark is a tap on the map. */
  action?: { label: string; onPress(): void };
}

/** How far above its point a mark's centre lies. */
export const riseOf = ({ standingHeight = 0 }: Mark) => standingHeight / 2;

/** All that a map is told. It draws this and reports gestures, and decides nothing. */
export interface CanvasProps {
  label: string;
  frame: Frame;
  /** The map glides to each new camera, and is otherwise the driver's to move. */
  camera: Camera;
  zones: Area[];
  highlights: Area[];
  marks: Mark[];
  /** Takes taps, but leaves drags to the page around it. */
  still?: boolean;
  /** From the bottom edge. A phone's map places its own credits, by the frame. */
  creditsLift?: number;
  onTap(point: LatLng): void;
  onSettle(camera: Camera): void;
}

/** The middle of the part that is not covered. */
export function middleOf({ width, height, top, bottom }: Frame): [x: number, y: number] {
  return [width / 2, (top + height - bottom) / 2];
}

export function viewThrough({ width, height, top, bottom }: Frame, camera: Camera) {
  return { ...camera, width, height: height - top - bottom };
}
