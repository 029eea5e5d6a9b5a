import { backdropEndpoints } from "./backdrop.ts";
import { driverEndpoints } from "./driver.ts";
import { healthEndpoints } from "./health.ts";
import { importEndpoints } from "./imports.ts";
import { staffEndpoints } from "./staff.ts";
import { syncEndpoints } from "./sync.ts";

export const endpoints = [
  ...syncEndpoints,
  ...driverEndpoints,
  ...staffEndpoints,
  ...importEndpoints,
  ...backdropEndpoints,
  ...healthEndpoints,
];
