// The browser's recogniser. Metro cannot bundle it, so esbuild does, and its files lie beside it.
import type { Pixels, TextBox } from "@kvarter/core/photo";
import * as ort from "onnxruntime-web/wasm";
import { PaddleOcrService, type OrtModule } from "paddleocr";

export type WorkerAnswer = TextBox[] | "not_loaded" | "failed";

/** PaddleOCR's own limit. Below it lie windows and branches. */
const LEAST_CONFIDENCE = 0.5;

// More threads would need a cross-origin isolated page.
ort.env.wasm.numThreads = 1;

async function download(name: string) {
  const response = await fetch(name);
  if (!response.ok) throw new Error(`${name} answered ${response.status}.`);
  return response.arrayBuffer();
}

async function load() {
  const [detection, recognition, letters] = await Promise.all(
    ["detection.onnx", "recognition.onnx", "letters.txt"].map(download),
  );
  // The model's last letter is a space, which its list leaves out.
  const charactersDictionary = [...new TextDecoder().decode(letters).trimEnd().split("\n"), " "];
  return PaddleOcrService.createInstance({
    ort: ort as OrtModule,
    detection: { modelBuffer: detection },
    recognition: { modelBuffer: recognition, charactersDictionary },
  });
}

const loading = load().catch(() => null);

async function answer(pixels: Pixels): Promise<WorkerAnswer> {
  const recogniser = await loading;
  if (!recogniser) return "not_loaded";
  const found = await recogniser.recognize(pixels);
  return found
    .filter(({ confidence }) => confidence >= LEAST_CONFIDENCE)
    .map(({ text, box: { x, y, width, height } }) => ({ text, x, y, width, height }));
}

addEventListener("message", async ({ data }: MessageEvent<Pixels>) => {
  postMessage(await answer(data).catch(() => "failed"));
});
