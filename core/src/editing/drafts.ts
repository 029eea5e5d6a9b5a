import type { Operator, PrivateCarPark, RuleContent, Zone } from "../model/catalogue.ts";

/** An imported rule keeps its id. Any other gets one when it is saved. */
export interface RuleDraft extends RuleContent {
  id?: string;
}

export interface ZoneDraft extends Omit<Zone, "id" | "updatedAt"> {
  id?: string;
  rules: RuleDraft[];
}

export interface CarParkDraft extends Omit<PrivateCarPark, "id" | "rules"> {
  id?: string;
  rules: RuleDraft[];
}

export interface OperatorDraft extends Omit<Operator, "id"> {
  id?: string;
}

/** Gives `rules` to the chosen zones, provided that each still has the rules `from`. */
export interface SharedRulesChange {
  zoneIds: string[];
  from: RuleDraft[];
  rules: RuleDraft[];
  priceYear?: number;
}
