import type { Pixels } from "@kvarter/core/photo";
import { PhotoError, type Picture, type RecogniseText } from "./picture";
import type { WorkerAnswer } from "./text-worker";

/** Kept between photos, so that the next one is read at once, and offline. */
let idleWorker: Worker | undefined;

async function pixelsOf({ uri, width, height }: Picture): Promise<Pixels> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height).getContext("2d")!;
  canvas.drawImage(image, 0, 0, width, height);
  const { buffer } = canvas.getImageData(0, 0, width, height).data;
  return { width, height, data: new Uint8Array(buffer) };
}

export const recogniseText: RecogniseText = async (picture) => {
  const pixels = await pixelsOf(picture);
  const worker = idleWorker ?? new Worker("/text-reader/worker.js", { type: "module" });
  idleWorker = undefined;
  const answer = await new Promise<WorkerAnswer>((resolve) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => resolve("not_loaded");
    worker.postMessage(pixels);
  });
  if (typeof answer === "string" || idleWorker) worker.terminate();
  else idleWorker = worker;
  if (typeof answer === "string") throw new PhotoError(answer);
  return { boxes: answer, pixels };
};
