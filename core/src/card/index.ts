export * from "./caveats.ts";
export * from "./day-chart.ts";
export * from "./environmental-zones.ts";
export * from "./price-years.ts";
export * from "./rule-lines.ts";
export * from "./spot-facts.ts";
export * from "./stay-quote.ts";
export * from "./card-facts.ts";
