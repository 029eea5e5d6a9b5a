export * from "./caveats.ts";
export * from "./day-chart.ts";
export * from "./environmental-zones.ts";
export * from "./glance.ts";
export * from "./rule-lines.ts";
export * from "./spot-glance.ts";
export * from "./stay-quote.ts";
export * from "./timelines.ts";
