import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { faded, palettes, roadside } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { CANVAS, Plane, Solid } from "./isometric";

export const SIDE = 172;
export const ASPHALT = faded(roadside.pole, 0.26);
/** Paint keeps its brightness in the light theme too. */
export const PAINT = palettes.dark.tones;

const SLATE = palettes.light.text.quiet;
const GLASS = palettes.light.text.second;
const STOREY = 13;

interface Site {
  x: number;
  y: number;
}

/** The slab that a scene stands on. `ground` is painted on it; children come back to front. */
export function Diorama({ ground, children }: { ground: ReactNode; children: ReactNode }) {
  const { accent, card } = usePalette();
  const slab = { width: SIDE, height: SIDE, rx: 12 };
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
      {[-9, -7.5, -6, -4.5, -3, -1.5].map((z) => (
        <Plane key={z} axes="ground" z={z}>
          <Rect {...slab} fill={accent} />
        </Plane>
      ))}
      <Plane axes="ground">
        <Rect {...slab} fill={card} />
        <Rect {...slab} fill={accent} opacity={0.1} />
        {ground}
      </Plane>
      {children}
    </Svg>
  );
}

export function RoadMarks({ d }: { d: string }) {
  return (
    <Path d={d} stroke={roadside.white} strokeWidth={1.4} strokeDasharray={[7, 7]} opacity={0.7} />
  );
}

/** A gabled town house, 26 wide, with its front at `y`. */
export function House({ x, y, storeys, color }: Site & { storeys: number; color: string }) {
  const eaves = storeys * STOREY + 3;
  const windows = Array.from({ length: storeys * 3 }, (_, index) => index);
  const DOOR = 1;
  return (
    <>
      <Solid
        x={x}
        y={y}
        depth={26}
        color={color}
        // prettier-ignore
        profile={[[0, 0], [0, eaves, SLATE], [13, eaves + 11, SLATE], [26, eaves], [26, 0]]}
      />
      <Plane axes="front" x={x} y={y}>
        {windows.map((index) => (
          <Rect
            key={index}
            x={3.5 + (index % 3) * 7.25}
            y={index === DOOR ? 0 : 4 + Math.floor(index / 3) * STOREY}
            width={4.5}
            height={index === DOOR ? 11 : 7}
            rx={0.8}
            fill={index === DOOR ? GLASS : roadside.white}
            opacity={(index + x) % 4 === 0 ? 0.55 : 0.95}
          />
        ))}
        <Circle cx={13} cy={eaves + 3} r={2.2} fill={roadside.white} />
      </Plane>
    </>
  );
}

export function Tree({ x, y }: Site) {
  return (
    <Plane axes="upright" x={x} y={y}>
      <Ellipse cx={2} rx={9} ry={4.5} fill={roadside.black} opacity={0.18} />
      <Rect x={-1.2} y={-12} width={2.4} height={12} rx={1} fill={roadside.pole} />
      <Circle cy={-19} r={10.5} fill={palettes.light.tones.good.shape} />
      <Circle cx={-1.6} cy={-20.6} r={8.2} fill={PAINT.good.shape} />
    </Plane>
  );
}

/** 44 long and 20 wide at scale 1, heading along x, with its near side at `y`. */
export function Car({ x, y, color, scale = 1 }: Site & { color: string; scale?: number }) {
  const sized = (corners: [number, number, string?][]) =>
    corners.map(([along, z, own]) => [along * scale, z * scale, own] as const);
  // prettier-ignore
  const body = sized([[0, 3], [0, 10], [2, 12], [32, 12], [42, 10.5], [44, 8.5], [44, 3]]);
  // prettier-ignore
  const cabin = sized([[3, 12], [7, 19.5, color], [24, 19.5], [32, 12]]);
  return (
    <>
      <Plane axes="ground" x={x} y={y}>
        <G transform={`scale(${scale})`}>
          <Rect y={-20} width={47} height={23} rx={5} fill={roadside.black} opacity={0.28} />
        </G>
      </Plane>
      <Solid x={x} y={y} depth={20 * scale} color={color} profile={body} />
      <Solid x={x} y={y} depth={20 * scale} color={GLASS} profile={cabin} />
      <Plane axes="front" x={x} y={y}>
        <G transform={`scale(${scale})`}>
          <Path d="M3 12L7 19.2H24L31.5 12M17 12V19" fill="none" stroke={color} strokeWidth={1.2} />
          {[9, 35].map((cx) => (
            <G key={cx}>
              <Circle cx={cx} cy={3.6} r={4.6} fill={roadside.black} />
              <Circle cx={cx} cy={3.6} r={2.1} fill={PAINT.neutral.text} />
            </G>
          ))}
        </G>
      </Plane>
      <Plane axes="side" x={x + 44 * scale} y={y}>
        <G transform={`scale(${scale})`} strokeLinecap="round">
          <Path d="M-5 7h3M-18 7h3" stroke={roadside.yellow} strokeWidth={2} />
          <Path d="M-12.5 5.4h5" stroke={GLASS} strokeWidth={1.6} />
        </G>
      </Plane>
    </>
  );
}
