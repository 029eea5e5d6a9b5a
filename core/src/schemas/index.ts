export { WORST_ACCURACY_METERS, zoneSchema } from "./catalogue.ts";
export * from "./driver.ts";
export { TEXT_LIMITS } from "./fields.ts";
export type { Checked, Problem, ProblemCode } from "./problems.ts";
export * from "./report.ts";
export { keptSignSchema } from "./signpost.ts";
export { LONGEST_LIMIT_MINUTES, ruleSchema } from "./rule.ts";
export { staySchema } from "./stay.ts";
