// A model town seen from above one corner: x runs down to the right, y down to the left, z up.
import type { ReactNode } from "react";
import { G, Polygon } from "react-native-svg";
import { roadside } from "@/theme/tokens";

export const CANVAS = { width: 320, height: 290 };
const ORIGIN = { x: 160, y: 110 };
const SLANT = Math.cos(Math.PI / 6);

function project(x: number, y: number, z: number) {
  return [ORIGIN.x + (x - y) * SLANT, ORIGIN.y + (x + y) / 2 - z].join(" ");
}

const AXES = {
  /** x and y. */
  ground: `${SLANT} 0.5 ${-SLANT} 0.5`,
  /** x and z. */
  front: `${SLANT} 0.5 0 -1`,
  /** y and z. */
  side: `${-SLANT} 0.5 0 -1`,
  /** Faces the viewer. */
  upright: "1 0 0 1",
};

interface PlaneProps {
  axes: keyof typeof AXES;
  x?: number;
  y?: number;
  z?: number;
  children: ReactNode;
}

/** Lays flat shapes into the town, with their origin at the given point. */
export function Plane({ axes, x = 0, y = 0, z = 0, children }: PlaneProps) {
  return <G transform={`matrix(${AXES[axes]} ${project(x, y, z)})`}>{children}</G>;
}

/** A corner of a profile, and the colour of the face from there to the next if that has its own. */
type Corner = readonly [x: number, z: number, color?: string];

interface SolidProps {
  x: number;
  y: number;
  depth: number;
  /** The front, clockwise from its bottom left. */
  profile: readonly Corner[];
  color: string;
}

/** A profile stretched backwards from `y`, lit from the upper left. */
export function Solid({ x, y, depth, profile, color }: SolidProps) {
  const faces = profile.flatMap(([x1, z1, own], index) => {
    const [x2, z2] = profile[index + 1] ?? [x1, z1];
    const [right, up] = [z1 - z2, x2 - x1];
    if (right + up <= 0) return [];
    const points = [
      project(x + x1, y, z1),
      project(x + x2, y, z2),
      project(x + x2, y - depth, z2),
      project(x + x1, y - depth, z1),
    ].join(" ");
    return { points, fill: own ?? color, shade: Math.max(0, right / Math.hypot(right, up)) * 0.34 };
  });
  const front = profile.map(([along, z]) => project(x + along, y, z)).join(" ");
  return [...faces, { points: front, fill: color, shade: 0.09 }].map(({ points, fill, shade }) => (
    <G key={points}>
      <Polygon points={points} fill={fill} stroke={fill} strokeWidth={0.4} strokeLinejoin="round" />
      <Polygon points={points} fill={roadside.black} opacity={shade} />
    </G>
  ));
}
