export * from "./attention.ts";
export * from "./choices.ts";
export * from "./drafts.ts";
export * from "./rule-warnings.ts";
export { rulesFingerprint } from "./same-rules.ts";
