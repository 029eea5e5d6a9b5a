export * from "./caveats.ts";
export * from "./day-chart.ts";
export * from "./environmental-zones.ts";
export * from "./rule-lines.ts";
export * from "./spot-verdict.ts";
export * from "./stay-quote.ts";
export * from "./verdict.ts";
