// Queries and answers. Only the server needs them as schemas, so they have an entry of their own,
// `@kvarter/core/wire`. The main entry passes on their types alone, which cost a phone nothing.
export * from "./driver.ts";
export * from "./error.ts";
export * from "./history.ts";
export * from "./imports.ts";
export * from "./paging.ts";
export * from "./reports.ts";
export * from "./staff.ts";
export * from "./sync.ts";
