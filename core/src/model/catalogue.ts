import type { Fuel, VehicleSize } from "./driver.ts";
import type { LatLng, Outline } from "./geometry.ts";

export const ZONE_KINDS = ["paid", "time_limited", "free", "private", "no_parking"] as const;
export type ZoneKind = (typeof ZONE_KINDS)[number];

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

export const ENTRY_METHODS = ["ticket", "camera", "app"] as const;
export type EntryMethod = (typeof ENTRY_METHODS)[number];

export const CAR_PARK_ACCESS = ["public", "customers"] as const;
export type CarParkAccess = (typeof CAR_PARK_ACCESS)[number];

export const OPERATOR_KINDS = ["municipal", "private"] as const;
export type OperatorKind = (typeof OPERATOR_KINDS)[number];

export const GAP_REASONS = [
  "unread_text",
  "fee_unknown",
  "limit_unknown",
  "duty_unknown",
  "hours_conflict",
  "reserved_hours",
  "residents",
] as const;
export type GapReason = (typeof GAP_REASONS)[number];

/** Why a zone is incomplete. */
export interface Gap {
  reason: GapReason;
  /** The publisher's own words, shown to the driver as they stand. */
  text?: string;
}

export interface Source {
  publisher: string;
  /** Left out while the licence is unconfirmed. */
  licence?: string;
  /** YYYY-MM-DD, or as much of it as is known. */
  outlineDate?: string;
  priceYear?: number;
}

export interface PriceStep {
  afterMinutes: number;
  pricePerHourDkk: number;
}

/** What a rule says, apart from where it is kept. */
export interface RuleContent {
  days: RuleDay[];
  /** HH:mm in Copenhagen, included. */
  start: string;
  /** HH:mm, excluded. If not after `start`, the window runs into the next day. */
  end: string;
  maxMinutes: number | null;
  pricePerHourDkk: number | null;
  discRequired: boolean;
  exemptFuels: Fuel[];
  /** The sizes that the rule speaks of. Empty means every size. */
  allowedSizes: VehicleSize[];
  note: string | null;
  noParking?: boolean;
  reservedFor?: BayHolder;
  priceUnknown?: boolean;
  /** The stay's first so many paid minutes cost nothing, but must still be registered. */
  freeMinutes?: number;
  priceSteps?: PriceStep[];
  dailyMaxDkk?: number;
}

export interface Rule extends RuleContent {
  id: string;
  /** The zone or car park that the rule belongs to. */
  zoneId: string;
}

export interface Zone {
  id: string;
  name: string;
  municipality: string;
  kind: ZoneKind;
  polygon: Outline;
  operatorId: string;
  updatedAt: string;
  /** The code on signs and in payment apps. */
  code?: string;
  /** Hides the larger zones around it. By default, private and free zones do. */
  overrides?: boolean;
  source?: Source;
  /** Its rules hold, but something is not known, so it never reads as free. */
  incomplete?: boolean;
  gaps?: Gap[];
  /** A remark from the publisher, shown to the driver. */
  note?: string;
  /** Set when the outline is approximate. */
  accuracyMeters?: number;
}

export interface RuledZone extends Zone {
  rules: Rule[];
}

export interface Operator {
  id: string;
  name: string;
  kind: OperatorKind;
  paymentMethods: string[];
}

/** A null field is not known. */
export interface PrivateCarPark {
  id: string;
  name: string;
  location: LatLng;
  operatorId: string;
  entryMethod: EntryMethod | null;
  pricePerHourDkk: number | null;
  openHours: string | null;
  capacity: number | null;
  rules: Rule[];
  access?: CarParkAccess;
  source?: Source;
}

export interface Catalogue {
  zones: Zone[];
  rules: Rule[];
  operators: Operator[];
  privateCarParks: PrivateCarPark[];
}
