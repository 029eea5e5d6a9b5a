import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { copyOf } from "./copies";
import { LARGEST_PICTURE, PhotoError, failWith, type Picture, type PictureSource } from "./picture";

/** Enough for a pole across the street, once it is cropped. */
const KEPT_SIDE = 2560;

async function assetFrom(source: "camera" | "library") {
  // The system's picker hands over one picture, and needs no permission for it.
  if (source === "library") return launchImageLibraryAsync().catch(failWith("not_a_picture"));
  if (!(await requestCameraPermissionsAsync()).granted) throw new PhotoError("camera_refused");
  return launchCameraAsync({ cameraType: CameraType.back }).catch(failWith("no_camera"));
}

const isTooLarge = ({ width, height, fileSize = 0 }: ImagePickerAsset) =>
  width * height > LARGEST_PICTURE.megapixels * 1e6 || fileSize > LARGEST_PICTURE.megabytes * 1e6;

const open = (uri: string) => copyOf(uri, KEPT_SIDE).catch(failWith("not_a_picture"));

/** Null if the driver backs out. */
export async function pickPicture(source: PictureSource): Promise<Picture | null> {
  if (typeof source === "object") return open(source.uri);
  const asset = (await assetFrom(source)).assets?.[0];
  if (!asset) return null;
  if (isTooLarge(asset)) throw new PhotoError("too_large");
  return open(asset.uri);
}
