// Reach this only through `loadReader`: it brings the camera, the image tools and the recogniser.
import { readPhoto } from "@kvarter/core/photo";
import { copyOf, partOf } from "./copies";
import { PhotoError, READ_SIDE, type Frame, type Picture } from "./picture";
import { recogniseText } from "./recognise-text";

export { pickPicture } from "./pick-picture";

export async function readPicture(picture: Picture, frame: Frame) {
  const part = await copyOf((await partOf(picture, frame)).uri, READ_SIDE);
  const reading = readPhoto(await recogniseText(part));
  if ("problem" in reading) throw new PhotoError(reading.problem);
  return { ...reading, part };
}
