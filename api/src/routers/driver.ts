import type { Endpoint } from "./endpoint.ts";

export const driverEndpoints: Endpoint[] = [];
