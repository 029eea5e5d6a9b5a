import type { Endpoint } from "./endpoint.ts";

export const syncEndpoints: Endpoint[] = [];
