// text/ is the grammar of a sign's wording. pole/ is a signpost as a driver enters it: its signs,
// their plates and symbols. It hands each plate's wording to text/.
export * from "./duties.ts";
export * from "./kept.ts";
export { PRIVATE_HEADING, plateLines, withoutLine } from "./pole/plate-lines.ts";
export * from "./pole/read-signpost.ts";
export * from "./pole/signpost.ts";
export { hoursProblem } from "./pole/typed-hours.ts";
export type { SignQuestion } from "./text/doubts.ts";
export {
  MAX_SIGN_LENGTH,
  prepareSignReader,
  readSign,
  type SignReading,
} from "./text/read-sign.ts";
export type { AsideTopic, DutyTopic, WordMeaning } from "./text/token.ts";
export * from "./timeline.ts";
export * from "./verdict.ts";
