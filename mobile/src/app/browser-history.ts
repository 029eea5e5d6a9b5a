import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { StackRoutes } from "./routes";

/** Lets a browser's Back button close a page, and keeps positions out of the address. */
export const browserHistory: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  getPathFromState: () => "/",
  getStateFromPath: () => undefined,
};
