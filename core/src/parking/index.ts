export * from "./checklist.ts";
export * from "./reminder.ts";
export * from "./session.ts";
export * from "./visit.ts";
