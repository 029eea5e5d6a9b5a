import type { SharedRulesChange, SharedRulesOutcome, SharingZone } from "@kvarter/core";
import { queryOptions } from "@tanstack/react-query";
import { askStaffApi } from "./http";

export function zonesSharingWith(zoneId: string) {
  return queryOptions({
    queryKey: ["sharing", zoneId],
    queryFn: () => askStaffApi<SharingZone[]>(`/zones/${encodeURIComponent(zoneId)}/sharing`),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function changeSharedRules(body: SharedRulesChange) {
  return askStaffApi<SharedRulesOutcome>("/shared-rules", { method: "POST", body });
}
