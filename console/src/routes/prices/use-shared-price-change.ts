import { differencesOf, type SharingZone, type StaffZone } from "@kvarter/core";
import type { RuleDraft } from "@kvarter/core";
import { useEffect, useEffectEvent, useState } from "react";
import { useStartingVersion } from "@/components/record/use-starting-version";
import { isRefused } from "@/services/http";
import { queryClient } from "@/services/query-client";
import { usePriceChange } from "./use-price-change";

/** A price change, and what it does when a colleague changes its zones meanwhile. */
export function useSharedPriceChange(latest: StaffZone, onTheList: SharingZone[]) {
  const [hasEdits, setHasEdits] = useState(false);
  const { start: zone, isBehind, unseen, moveOn } = useStartingVersion(latest, hasEdits);
  const change = usePriceChange(zone, onTheList);
  const { form, applying } = change;
  if (form.formState.isDirty !== hasEdits) setHasEdits(!hasEdits);
  const news = unseen
    ? differencesOf({ rules: unseen.from.rules }, { rules: unseen.to.rules })
    : [];

  const follow = useEffectEvent(() => unseen && change.startFrom(zone));
  useEffect(() => void follow(), [zone]);

  return {
    ...change,
    zone,
    news,
    isBehind: isBehind && news.length > 0,
    readAgain: (error: Error) => isRefused(error, 409) && queryClient.invalidateQueries(),
    takeLatest(merged?: RuleDraft[]) {
      moveOn(latest);
      change.startFrom(latest, merged);
      applying.reset();
    },
  };
}
