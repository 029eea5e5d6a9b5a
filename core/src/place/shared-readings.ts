import type { RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { asksPayment, type RuleSet } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";

const keys = new WeakMap<RuleSet, string>();
let pricedZones = 0;

/**
 * Equal for zones that say the same. Ids settle ties between prices, so a priced zone is like no
 * other, not even itself as it was before a sync.
 */
function keyOf(zone: RuledZone & RuleSet): string {
  if (!keys.has(zone)) {
    const { kind, incomplete, needsUpdate, source, rules } = zone;
    const said = rules.some(asksPayment)
      ? pricedZones++
      : rules.map((rule) => ({ ...rule, id: 0, zoneId: 0 }));
    keys.set(zone, JSON.stringify([kind, incomplete, needsUpdate, source?.unconfirmed, said]));
  }
  return keys.get(zone)!;
}

/** Reads the timeline of the zones at a point, once for all the kerbs of a town that say the same. */
export function sharedReadings<Reading>(
  vehicle: VehicleTraits | null,
  read: (timeline: Timeline) => Reading,
) {
  const readings = new Map<string, Reading>();
  return (zones: readonly RuledZone[]): Reading => {
    const key = zones.map(keyOf).join();
    let reading = readings.get(key);
    if (!reading) readings.set(key, (reading = read(new Timeline(zones, vehicle))));
    return reading;
  };
}
