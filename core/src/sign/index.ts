export * from "./duties.ts";
export * from "./read-sign.ts";
