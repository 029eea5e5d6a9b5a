export * from "./cells.ts";
export * from "./view.ts";
