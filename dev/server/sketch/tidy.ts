// Makes freehand lines look drawn with care.

/** Clipper works in whole numbers, so a sheet is drawn in decimetres. */
export const METER = 10;

export interface Point {
  x: number;
  y: number;
}

export const distance = (a: Point, b: Point) => Math.hypot(b.x - a.x, b.y - a.y);

export const along = (a: Point, b: Point, share: number): Point => ({
  x: Math.round(a.x + (b.x - a.x) * share),
  y: Math.round(a.y + (b.y - a.y) * share),
});

/** Bends a line at each of its inner corners, from at most `reach` before it to as far after. */
export function rounded(line: Point[], reach: number): Point[] {
  return line.flatMap((corner, at) => {
    const [before, after] = [line[at - 1], line[at + 1]];
    if (!before || !after) return corner;
    const toward = (end: Point) =>
      along(corner, end, Math.min(0.45, reach / distance(corner, end)));
    const [from, to] = [toward(before), toward(after)];
    return [from, along(along(from, to, 0.5), corner, 0.5), to];
  });
}

export const roundedRing = (ring: Point[], reach: number) =>
  rounded([ring.at(-1)!, ...ring, ring[0]!], reach).slice(1, -1);

/** Where the stretch from `start` to `end`, made up to `reach` longer or shorter, meets a line. */
function meeting(start: Point, end: Point, lines: Point[][], reach: number): Point {
  const [dx, dy, length] = [end.x - start.x, end.y - start.y, distance(start, end)];
  let best = 1;
  let leastChange = Math.min(reach / length, 0.5);
  for (const line of lines) {
    for (let at = 1; at < line.length; at++) {
      const a = line[at - 1]!;
      const b = line[at]!;
      const cross = dx * (b.y - a.y) - dy * (b.x - a.x);
      const own = ((a.x - start.x) * (b.y - a.y) - (a.y - start.y) * (b.x - a.x)) / cross;
      const other = ((a.x - start.x) * dy - (a.y - start.y) * dx) / cross;
      if (other >= 0 && other <= 1 && Math.abs(own - 1) < leastChange) {
        best = own;
        leastChange = Math.abs(own - 1);
      }
    }
  }
  return along(start, end, best);
}

/** Moves each end that falls a little short of another line, or overshoots it, onto that line. */
export function joinEnds(lines: Point[][], reach: number) {
  for (const line of lines) {
    const others = lines.filter((other) => other !== line);
    line[0] = meeting(line[1]!, line[0]!, others, reach);
    line[line.length - 1] = meeting(line.at(-2)!, line.at(-1)!, others, reach);
  }
}
