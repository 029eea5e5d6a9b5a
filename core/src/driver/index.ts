export * from "./blank.ts";
export * from "./plan.ts";
export * from "./requests.ts";
export * from "./session-state.ts";
export * from "./sign-in.ts";
export * from "./vehicle.ts";
