export * from "./attention.ts";
export * from "./checks.ts";
export * from "./drafts.ts";
export { TEXT_LIMITS } from "./fields.ts";
export * from "./history-wire.ts";
export type { Checked, Problem, ProblemCode } from "./problems.ts";
export * from "./rule-warnings.ts";
export { rulesFingerprint } from "./same-rules.ts";
export * from "./staff-wire.ts";
