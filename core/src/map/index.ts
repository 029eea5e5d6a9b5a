export * from "./backdrop.ts";
export * from "./cells.ts";
export * from "./grid.ts";
export * from "./label-sites.ts";
export * from "./marks.ts";
export * from "./shapes.ts";
export * from "./view.ts";
export * from "./zone-size.ts";
