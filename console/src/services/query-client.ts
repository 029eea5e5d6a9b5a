import { QueryClient } from "@tanstack/react-query";
import { Refused } from "./http";

// "always", because a browser also calls itself offline when only a local server can be reached.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      staleTime: 15_000,
      retry: (failures, error) => failures < 1 && !(error instanceof Refused),
    },
    mutations: { networkMode: "always" },
  },
});
