import { encode } from "jpeg-js";
import { paintedPlate } from "../../../test/support/painted-plate";

/** The libraries that the app has loaded. It lasts for the whole run. */
export const loaded = new Set();

export const camera = {};

/** What the next picture shows, in the terms of `paintedPlate`. */
export function aimAt(lines, asset = {}) {
  Object.assign(camera, {
    ...paintedPlate(lines),
    granted: true,
    asset: { uri: "file:///3000x4500", width: 3000, height: 4500, fileSize: 4e6, ...asset },
    crops: [],
    recognising: Promise.resolve(),
  });
}

// A picture's address is its size.
const sizeOf = (uri) => /(\d+)x(\d+)/.exec(uri).slice(1).map(Number);

const launch = async () => ({ canceled: !camera.asset, assets: camera.asset && [camera.asset] });

function jpegOf(width, height) {
  const painted = new Uint32Array(camera.pixels.data.buffer);
  const scale = camera.pixels.width / width;
  const { buffer } = new Uint32Array(width * height).map(
    (_, at) =>
      painted[
        ((((at / width) | 0) * scale) | 0) * camera.pixels.width + (((at % width) * scale) | 0)
      ],
  );
  return encode({ width, height, data: new Uint8Array(buffer) }, 95).data.toString("base64");
}

function manipulate(uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
  let crop;
  const edit = {
    crop(area) {
      camera.crops.push((crop = area));
      return edit;
    },
    async renderAsync() {
      const size = crop ? [crop.width, crop.height] : sizeOf(uri);
      const scale = Math.min(1, maxWidth / size[0], maxHeight / size[1]);
      const [width, height] = size.map((side) => Math.round(side * scale));
      const saveAsync = async ({ base64 }) => ({
        uri: `file:///${width}x${height}`,
        width,
        height,
        base64: base64 && jpegOf(width, height),
      });
      return { saveAsync, release() {} };
    },
    release() {},
  };
  return edit;
}

async function recognizeText(uri) {
  await camera.recognising;
  const scale = sizeOf(uri)[0] / camera.pixels.width;
  const lines = camera.boxes.map(({ text, ...box }) => ({
    text,
    boundingBox: Object.fromEntries(Object.entries(box).map(([key, at]) => [key, at * scale])),
  }));
  // Android's blocks are in no order, and a line may have no box.
  return { blocks: [{ lines: [{ text: "99", boundingBox: {} }] }, { lines: lines.reverse() }] };
}

const LIBRARIES = {
  picker: {
    CameraType: { back: "back" },
    requestCameraPermissionsAsync: async () => ({ granted: camera.granted }),
    launchCameraAsync: launch,
    launchImageLibraryAsync: launch,
  },
  manipulator: { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate } },
  recogniser: { recognizeText },
};

export function library(name) {
  loaded.add(name);
  return LIBRARIES[name];
}
