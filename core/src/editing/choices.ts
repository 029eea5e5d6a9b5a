export const RECORD_TYPES = ["zone", "carPark", "operator"] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const CHANGE_EFFECTS = ["added", "changed", "removed"] as const;
export type ChangeEffect = (typeof CHANGE_EFFECTS)[number];

export const ZONE_SORTS = ["name", "municipality", "kind", "area", "updatedAt"] as const;

/** What the price lists can be filtered by. */
export const PRICE_LIST_STATES = ["lapsed", "old_prices", "scheduled"] as const;
export type PriceListState = (typeof PRICE_LIST_STATES)[number];
