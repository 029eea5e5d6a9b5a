export interface PhotoArea {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Four bytes a pixel, red first, in rows from the top. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array;
}

/** A run of text and the pixels that it covers. */
export interface TextBox extends PhotoArea {
  text: string;
}

/** What a text recogniser found in a picture, in any order. */
export interface PhotoText {
  boxes: TextBox[];
  pixels: Pixels;
}

export function areaAround(areas: PhotoArea[]): PhotoArea {
  const x = Math.min(...areas.map((area) => area.x));
  const y = Math.min(...areas.map((area) => area.y));
  return {
    x,
    y,
    width: Math.max(...areas.map((area) => area.x + area.width)) - x,
    height: Math.max(...areas.map((area) => area.y + area.height)) - y,
  };
}
