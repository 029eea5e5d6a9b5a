import { driverEndpoints } from "./driver.ts";
import { importEndpoints } from "./imports.ts";
import { staffEndpoints } from "./staff.ts";
import { syncEndpoints } from "./sync.ts";

export const endpoints = [
  ...syncEndpoints,
  ...driverEndpoints,
  ...staffEndpoints,
  ...importEndpoints,
];
