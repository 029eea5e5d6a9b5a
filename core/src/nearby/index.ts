export * from "./advice.ts";
export * from "./outcome.ts";
export * from "./places.ts";
export { NEARBY_METERS, sameZones } from "./sites.ts";
export * from "./stay-choice.ts";
