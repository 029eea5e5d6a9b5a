const INKS = {
  black: [20, 20, 20],
  white: [240, 240, 240],
  red: [200, 25, 40],
  blue: [15, 80, 165],
  yellow: [245, 195, 30],
};

const SIZE = { width: 400, height: 600 };

/**
 * A picture with strokes in place of each line's letters, and the boxes that a recogniser would give.
 * A line is its text, or `{ text, ink, x, y, width, height }`. `light` multiplies red, green and blue.
 */
export function paintedPlate(lines, { plate = "white", ink = "black", light = [1, 1, 1] } = {}) {
  const lit = (name) => [...INKS[name].map((value, at) => value * light[at]), 255];
  const data = new Uint8Array(SIZE.width * SIZE.height * 4);
  const ground = lit(plate);
  for (let at = 0; at < data.length; at += 4) data.set(ground, at);

  const boxes = lines.map((line, row) => {
    const { ink: own = ink, ...given } = typeof line === "string" ? { text: line } : line;
    const box = { x: 40, y: 20 + 32 * row, width: 120, height: 30, ...given };
    const stroke = [...lit(own), ...lit(own)];
    for (let y = box.y; y < box.y + box.height; y++)
      for (let x = box.x; x < box.x + box.width; x += 7) data.set(stroke, 4 * (y * SIZE.width + x));
    return box;
  });
  return { boxes, pixels: { ...SIZE, data } };
}
