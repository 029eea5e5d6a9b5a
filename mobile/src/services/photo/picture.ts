import type { PhotoText } from "@kvarter/core/photo";

/** An upright picture on this device. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** A part of a picture. Each edge is a share of its width or height. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WHOLE_PICTURE: Frame = { left: 0, top: 0, right: 1, bottom: 1 };

export type PictureSource = "camera" | "library" | { uri: string };

/** The one step that differs between a phone and a browser. */
export type RecogniseText = (picture: Picture) => Promise<PhotoText>;

export const LARGEST_PICTURE = { megabytes: 40, megapixels: 110 };

/** The longest side of a picture that a recogniser is given. */
export const READ_SIDE = 1280;

export type PhotoProblem =
  | "camera_refused"
  | "no_camera"
  | "not_a_picture"
  | "too_large"
  | "not_loaded"
  | "blurred"
  | "no_text"
  | "too_much_text"
  | "failed";

export class PhotoError extends Error {
  problem: PhotoProblem;

  constructor(problem: PhotoProblem) {
    super(problem);
    this.problem = problem;
  }
}

/** For a promise's `catch`. */
export const failWith = (problem: PhotoProblem) => (): never => {
  throw new PhotoError(problem);
};
