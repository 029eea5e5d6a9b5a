import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type SaveOptions,
} from "expo-image-manipulator";
import type { Frame, Picture } from "./picture";

async function saved(edit: ImageManipulatorContext, options?: SaveOptions) {
  const image = await edit.renderAsync().finally(() => edit.release());
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: 1, ...options })
    .finally(() => image.release());
}

/** A copy is upright, so that a recogniser's boxes fit its pixels. */
export const copyOf = (uri: string, longestSide: number, options?: SaveOptions) =>
  saved(
    ImageManipulator.manipulate(uri, { maxWidth: longestSide, maxHeight: longestSide }),
    options,
  );

export const partOf = ({ uri, width, height }: Picture, { left, top, right, bottom }: Frame) =>
  saved(
    ImageManipulator.manipulate(uri).crop({
      originX: Math.floor(left * width),
      originY: Math.floor(top * height),
      width: Math.floor((right - left) * width),
      height: Math.floor((bottom - top) * height),
    }),
  );
