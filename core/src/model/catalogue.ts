import type { InferOutput } from "valibot";
import type * as records from "../schemas/catalogue.ts";
import type { priceStepSchema, ruleContentSchema, ruleSchema } from "../schemas/rule.ts";

export const ZONE_KINDS = ["paid", "time_limited", "free", "private", "no_parking"] as const;
export type ZoneKind = (typeof ZONE_KINDS)[number];

export const STATUSES = [
  "no_data",
  "no_parking",
  "unknown",
  "paid",
  "time_limited",
  "free",
] as const;

/** 1 is Monday and 7 is Sunday. On a public holiday the day is 8 and not its weekday. */
export const RULE_DAYS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type RuleDay = (typeof RULE_DAYS)[number];

export const MONDAY_TO_FRIDAY: RuleDay[] = [1, 2, 3, 4, 5];

export const BAY_HOLDERS = [
  "electric",
  "motorcycle",
  "disabled",
  "taxi",
  "permit",
  "car_share",
  "embassy",
  "bus",
  "business",
] as const;
export type BayHolder = (typeof BAY_HOLDERS)[number];

/** What else a driver must see to. None of them changes the terms. */
export const CONDITIONS = ["customers", "charging", "marked_bays", "registration"] as const;
export type Condition = (typeof CONDITIONS)[number];

export const ENTRY_METHODS = ["ticket", "camera", "app"] as const;
export type EntryMethod = (typeof ENTRY_METHODS)[number];

export const CAR_PARK_ACCESS = ["public", "customers"] as const;
export type CarParkAccess = (typeof CAR_PARK_ACCESS)[number];

export const OPERATOR_KINDS = ["municipal", "private"] as const;

export const GAP_REASONS = [
  "unread_text",
  "fee_unknown",
  "limit_unknown",
  "duty_unknown",
  "hours_conflict",
  "reserved_hours",
  "residents",
  "private_land",
  "no_fee_in_osm",
] as const;

/** Why a zone is incomplete. */
export type Gap = InferOutput<typeof records.gapSchema>;
export type Source = InferOutput<typeof records.sourceSchema>;
export type PriceStep = InferOutput<typeof priceStepSchema>;

/** What a rule says, apart from where it is kept. */
export type RuleContent = InferOutput<typeof ruleContentSchema>;
export type Rule = InferOutput<typeof ruleSchema>;
export type Zone = InferOutput<typeof records.zoneSchema>;
export type Operator = InferOutput<typeof records.operatorSchema>;
export type PrivateCarPark = InferOutput<typeof records.carParkSchema>;

export interface RuledZone extends Zone {
  rules: Rule[];
}

export interface Catalogue {
  zones: Zone[];
  rules: Rule[];
  operators: Operator[];
  privateCarParks: PrivateCarPark[];
}
