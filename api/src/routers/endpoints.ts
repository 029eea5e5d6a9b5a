import { driverEndpoints } from "./driver.ts";
import { publicEndpoints } from "./public.ts";
import { staffEndpoints } from "./staff.ts";

export const endpoints = [...publicEndpoints, ...driverEndpoints, ...staffEndpoints];
