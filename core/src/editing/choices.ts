export const RECORD_TYPES = ["zone", "carPark", "operator"] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const CHANGE_EFFECTS = ["added", "changed", "removed"] as const;
export type ChangeEffect = (typeof CHANGE_EFFECTS)[number];

export const ZONE_SORTS = ["name", "municipality", "kind", "area", "updatedAt"] as const;
