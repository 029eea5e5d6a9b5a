import type { Town } from "./town.ts";

/** Its limits and hours are in its file, and its price is not confirmed. */
export const vejle: Town = {
  municipality: "Vejle",
  operator: { id: "vejle", name: "Vejle Kommune", kind: "municipal", paymentMethods: ["EasyPark"] },
  tariffs: {},
};
