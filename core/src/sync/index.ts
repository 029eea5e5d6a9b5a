export * from "./format.ts";
export { isKnown, type KnownFields } from "./known-shape.ts";
export * from "./read-record.ts";
export * from "./squares.ts";
export * from "./strictest-reading.ts";
