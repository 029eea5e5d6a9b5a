export const MAX_LISTED_VALUES = 30;

/** One property of a GeoJSON file, as staff see it when they choose a mapping. */
export interface PropertySummary {
  name: string;
  /** How many features have a value. */
  filled: number;
  distinct: number;
  /** The commonest first, and at most `MAX_LISTED_VALUES`. */
  values: { value: string; count: number }[];
}

export interface FileSummary {
  features: number;
  properties: PropertySummary[];
}

/** How a publisher's own GeoJSON becomes zones. It needs a tariff or a sign text, or both. */
export interface ZoneMapping {
  municipality: string;
  /** Tells a town's files apart. An import replaces the last one of the same town and layer. */
  layer?: string;
  /** An operator in the catalogue. By default, the municipality. */
  operatorId?: string;
  nameProperty: string;
  /** Keeps a zone's id when its outline changes. */
  idProperty?: string;
  signTextProperty?: string;
  /** Holds a tariff's code. A code with no known tariff is imported without rules. */
  tariffProperty?: string;
  /** The terms of each code as sign text, such as "20 kr/time 8-18 (8-14)". */
  tariffTexts?: Record<string, string>;
  priceYear?: number;
  licence?: string;
}
