import { useEffect, useState } from "react";
import { zoneCache } from "@/services/zone-cache/running-cache";
import { useCacheState } from "@/services/zone-cache/zone-cache";
import type { StoredSource } from "@/services/zone-cache/zone-storage";

interface DataSources {
  state: "reading" | "listed" | "none" | "failed";
  sources: ReturnType<typeof byPublisher>;
}

/** One line for each publisher, in the alphabet's order. */
function byPublisher(sources: StoredSource[]) {
  return [...new Set(sources.map(({ publisher }) => publisher))].sort().map((publisher) => {
    const theirs = sources.filter((source) => source.publisher === publisher);
    const licences = theirs.flatMap(({ licence }) => licence ?? []);
    return { publisher, licence: licences.join(", "), inPart: licences.length < theirs.length };
  });
}

/** Who published the zones and car parks that this phone holds. */
export function useDataSources(): DataSources {
  const downloaded = useCacheState(({ coverage }) => coverage.state === "complete");
  const [found, setFound] = useState<DataSources>({ state: "reading", sources: [] });
  useEffect(() => {
    zoneCache()
      .sources()
      .then(
        (all) => setFound({ state: all.length > 0 ? "listed" : "none", sources: byPublisher(all) }),
        () => setFound({ state: "failed", sources: [] }),
      );
  }, [downloaded]);
  return found;
}
