import { startZoneCache } from "@/services/zone-cache/running-cache";
import { followPosition } from "./focus-store";

export function startMap(signal: AbortSignal) {
  startZoneCache(signal);
  followPosition(signal);
}
