import type { PhotoArea, Pixels } from "./photo-text.ts";

type Colour = [red: number, green: number, blue: number];

const GRID = { across: 60, down: 24 };
/** Lettering covers more of its box than this, so these pixels are its core. */
const INK_SHARE = 0.12;
/** Keeps the noise in a dark channel from deciding. */
const FLARE = 16;
const LEAST_REDNESS = 0.17;
/** White on blue also gains most in red, but unlike red ink it gains this much in green. */
const WHITE_GAIN = 1.6;

/** Leaves out the box's rim, which may hold the plate's edge or the next line. */
function coloursIn({ width, height, data }: Pixels, box: PhotoArea): Colour[] {
  const within = (at: number, side: number) => Math.min(Math.max(Math.floor(at), 0), side - 1);
  return Array.from({ length: GRID.across * GRID.down }, (_, index) => {
    const x = box.x + box.width * (0.1 + (0.8 * (index % GRID.across)) / GRID.across);
    const y = box.y + box.height * (0.25 + (0.5 * Math.floor(index / GRID.across)) / GRID.down);
    const at = 4 * (within(y, height) * width + within(x, width));
    return [data[at]!, data[at + 1]!, data[at + 2]!];
  });
}

export const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1]!;

const medianColour = (colours: Colour[]) =>
  [0, 1, 2].map((channel) => median(colours.map((colour) => colour[channel]!))) as Colour;

function inkOf(pixels: Pixels, box: PhotoArea) {
  const colours = coloursIn(pixels, box);
  const plate = medianColour(colours);
  const contrast = (colour: Colour) => Math.hypot(...colour.map((value, at) => value - plate[at]!));
  const ink = medianColour(
    colours
      .map((colour) => ({ colour, contrast: contrast(colour) }))
      .sort((a, b) => b.contrast - a.contrast)
      .slice(0, colours.length * INK_SHARE)
      .map(({ colour }) => colour),
  );
  return { ink, plate };
}

/** Street light tints ink and plate alike, so the ink is judged against its plate. */
export function isRedInk(pixels: Pixels, box: PhotoArea): boolean {
  const { ink, plate } = inkOf(pixels, box);
  const [red, green] = ink.map((value, at) => (value + FLARE) / (plate[at]! + FLARE)) as Colour;
  return green < WHITE_GAIN && (red - green) / Math.max(green, 1) > LEAST_REDNESS;
}

const WIDE_STEP = 8;

/** How much of an edge is climbed in two pixels. It is near 1 if sharp, whatever the light. */
export function sharpness({ width, height, data }: Pixels): number {
  let [narrow, wide] = [0, 0];
  for (let y = 0; y < height; y += 4) {
    for (let x = 0; x < width - WIDE_STEP; x++) {
      const green = 4 * (y * width + x) + 1;
      narrow = Math.max(narrow, Math.abs(data[green + 8]! - data[green]!));
      wide = Math.max(wide, Math.abs(data[green + 4 * WIDE_STEP]! - data[green]!));
    }
  }
  return narrow / wide;
}
