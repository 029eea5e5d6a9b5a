import { toByteArray } from "base64-js";
import { recognizeText } from "expo-mlkit-ocr";
import { decode } from "jpeg-js";
import { copyOf } from "./copies";
import type { RecogniseText } from "./picture";

/** A phone gives no pixels, and decoding in JavaScript is slow. Colours need few of them. */
const COLOUR_SIDE = 800;

export const recogniseText: RecogniseText = async (picture) => {
  const [{ blocks }, small] = await Promise.all([
    recognizeText(picture.uri),
    copyOf(picture.uri, COLOUR_SIDE, { base64: true }),
  ]);
  const pixels = decode(toByteArray(small.base64!), { useTArray: true });
  const scale = pixels.width / picture.width;
  const boxes = blocks
    .flatMap(({ lines }) => lines)
    // On Android, a line may come with an empty box.
    .filter(({ boundingBox }) => boundingBox.width > 0)
    .map(({ text, boundingBox: { x, y, width, height } }) => ({
      text,
      x: x * scale,
      y: y * scale,
      width: width * scale,
      height: height * scale,
    }));
  return { boxes, pixels };
};
