import path from "node:path";
import type { Sites } from "./http/sites.ts";

const packageRoot = path.resolve(import.meta.dirname, "../..");

export const releaseSites: Sites = {
  app: path.join(packageRoot, "mobile/dist/release"),
  console: path.join(packageRoot, "console/dist"),
};
