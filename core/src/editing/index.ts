export * from "./attention.ts";
export * from "./choices.ts";
export * from "./drafts.ts";
export * from "./price-list.ts";
export * from "./price-schedule.ts";
export * from "./rule-warnings.ts";
export { rulesFingerprint } from "./same-rules.ts";
export * from "./typed-words.ts";
export * from "./zone-from-sign.ts";
