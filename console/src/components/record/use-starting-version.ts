import { useState } from "react";
import type { StoredRecord } from "@/services/records";

const isNewer = (a?: StoredRecord, b?: StoredRecord) => a && b && a.updatedAt > b.updatedAt;

/**
 * The version that a form's edits were made to, and that its save names. Only a form without edits
 * follows a newer one, and what changed is then still `unseen` until the editor moves on.
 */
export function useStartingVersion<Version extends StoredRecord | undefined>(
  latest: Version,
  hasEdits: boolean,
) {
  const [{ start, seen }, setVersions] = useState({ start: latest, seen: latest });
  const [read, setRead] = useState(latest);
  if (latest !== read) {
    setRead(latest);
    if (!hasEdits && isNewer(latest, start)) setVersions({ start: latest, seen });
  }
  return {
    start,
    isBehind: Boolean(isNewer(latest, start)),
    unseen: isNewer(latest, seen) ? { from: seen!, to: latest! } : null,
    moveOn: (version: Version) => setVersions({ start: version, seen: version }),
  };
}
