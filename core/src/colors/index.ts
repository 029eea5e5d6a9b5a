// The entry `@kvarter/core/colors`: what the app, the console and the server must colour alike.
export * from "./map.ts";
export * from "./roadside.ts";
export * from "./status.ts";
