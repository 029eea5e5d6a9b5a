// Fills in what a sheet leaves out: the houses along its streets and the paths in its parks.
import { ClipType, Clipper64, EndType, FillRule, JoinType, PolyTree64 } from "clipper2-ts";
import { inflatePaths, type PolyPath64 } from "clipper2-ts";
import { METER, along, distance, roundedRing, type Point } from "./tidy.ts";

const HOUSE_DEPTH = 14;
const WING_WIDTH = 13;
const GAP_WIDTH = 7;
/** Further from a centre, houses are plain rows. That keeps the sketch quick to draw and to load. */
const DETAIL_RADIUS = 700;

/** The metres from one plot to the next along a street, and how far its wing reaches. 0 is a gap. */
const PLOTS = [
  [38, 16],
  [44, 0],
  [30, 26],
  [58, 9],
  [36, 0],
  [52, 20],
  [47, 0],
] as const;

const widened = (paths: Point[][], meters: number, ends: EndType) =>
  inflatePaths(paths, meters * METER, JoinType.Miter, ends);

/** One at a time, since Clipper takes a ring that runs the other way round for a hole. */
const grown = (rings: Point[][], meters: number) =>
  rings.flatMap((ring) => widened([ring], meters, EndType.Polygon));

/** Each outline with its holes. */
function partsIn(node: PolyPath64): Point[][][] {
  const childrenOf = (parent: PolyPath64) =>
    Array.from({ length: parent.count }, (_, at) => parent.child(at));
  return childrenOf(node).flatMap((outline) => {
    const holes = childrenOf(outline);
    return [[outline, ...holes].map(({ poly }) => poly!), ...holes.flatMap(partsIn)];
  });
}

function without(areas: Point[][], cuts: Point[][]) {
  const [clipper, left] = [new Clipper64(), new PolyTree64()];
  clipper.addSubject(areas);
  clipper.addClip(cuts);
  clipper.execute(ClipType.Difference, FillRule.NonZero, left);
  return partsIn(left);
}

/** Lines that run back from both sides of a street: its houses' wings, and the gaps between them. */
function plotsAlong(street: Point[], setback: number, centres: Point[]) {
  const [wings, gaps]: [Point[][], Point[][]] = [[], []];
  for (const line of [street, street.toReversed()]) {
    let turn = Math.abs(line[0]!.x + line[0]!.y);
    line.slice(1).forEach((to, at) => {
      const from = line[at]!;
      const length = distance(from, to) / METER;
      for (let walked = 0; ;) {
        const [step, wing] = PLOTS[turn++ % PLOTS.length]!;
        walked += step;
        if (walked > length - HOUSE_DEPTH) break;
        const foot = along(from, to, walked / length);
        if (centres.every((centre) => distance(foot, centre) > DETAIL_RADIUS * METER)) continue;
        const back = { x: foot.x + to.y - from.y, y: foot.y - to.x + from.x };
        const tip = along(foot, back, (setback + HOUSE_DEPTH + (wing || 1)) / length);
        (wing ? wings : gaps).push([foot, tip]);
      }
    });
  }
  return { wings, gaps };
}

/** `setback` is the metres from the middle of a street to its houses. `open` ground has none. */
export function housesAlong(
  ranks: { lines: Point[][]; setback: number }[],
  open: { areas: Point[][]; lines: Point[][] },
  centres: Point[],
): Point[][][] {
  const plots = ranks.flatMap(({ lines, setback }) =>
    lines.map((line) => plotsAlong(line, setback, centres)),
  );
  return without(
    [
      ...ranks.flatMap(({ lines, setback }) => widened(lines, setback + HOUSE_DEPTH, EndType.Butt)),
      ...plots.flatMap(({ wings }) => widened(wings, WING_WIDTH / 2, EndType.Butt)),
    ],
    [
      ...ranks.flatMap(({ lines, setback }) => widened(lines, setback, EndType.Square)),
      ...plots.flatMap(({ gaps }) => widened(gaps, GAP_WIDTH / 2, EndType.Butt)),
      ...widened(open.lines, 22, EndType.Square),
      ...grown(open.areas, 5),
    ],
  );
}

/** Closed walks that keep clear of each park's edge and of what lies in it. Small parks get none. */
export function pathsIn(parks: Point[][], obstacles: Point[][]): Point[][] {
  return without(widened(grown(parks, -70), 38, EndType.Polygon), grown(obstacles, 16))
    .flat()
    .map((ring) => roundedRing(ring, 30 * METER))
    .map((ring) => [...ring, ring[0]!]);
}
