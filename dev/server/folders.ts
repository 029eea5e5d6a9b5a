import path from "node:path";

export const checkout = path.resolve(import.meta.dirname, "../..");

export const openDataFolder = path.resolve(
  checkout,
  process.env.KVARTER_OPEN_DATA || "../shared/data",
);

export const developmentSites = {
  app: path.join(checkout, "mobile/dist/development"),
  console: path.join(checkout, "console/dist"),
};
