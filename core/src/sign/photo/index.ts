// An entry of its own, so that the app loads it with the first photo and not at launch.
export type { PhotoArea, PhotoText, Pixels, TextBox } from "./photo-text.ts";
export { readPhoto, type PhotographedSign } from "./read-photo.ts";
