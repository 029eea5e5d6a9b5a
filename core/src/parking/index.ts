export * from "./checklist.ts";
export * from "./figures.ts";
export * from "./kept-terms.ts";
export * from "./one-stay.ts";
export * from "./payment.ts";
export * from "./reminder.ts";
export * from "./session.ts";
export * from "./times.ts";
