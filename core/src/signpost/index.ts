export { hoursProblem } from "./hours.ts";
export * from "./plate-lines.ts";
export * from "./read-signpost.ts";
export * from "./sign-glance.ts";
export * from "./sign-timeline.ts";
export * from "./signpost.ts";
