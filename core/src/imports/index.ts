export * from "./mapping.ts";
export * from "./provenance.ts";
export * from "./report.ts";
export * from "./sheet.ts";
export * from "./sources.ts";
