import { accountEndpoints } from "./account.ts";
import { sessionEndpoints } from "./sessions.ts";
import { vehicleEndpoints } from "./vehicles.ts";

export const driverEndpoints = [...accountEndpoints, ...vehicleEndpoints, ...sessionEndpoints];
