export * from "./mapping.ts";
export * from "./report.ts";
export * from "./sources.ts";
