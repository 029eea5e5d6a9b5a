/** What a place is stored as when it has no name of its own. Drivers read it in their language. */
export const STOCK_NAMES = {
  lot: "Parkeringsplads",
  multiStorey: "Parkeringshus",
  underground: "Parkeringskælder",
  rooftop: "Tagparkering",
  layBy: "Rasteplads",
  streetSide: "Vejside",
} as const;

export type StockName = keyof typeof STOCK_NAMES;

const BY_TEXT = new Map(Object.entries<string>(STOCK_NAMES).map(([key, text]) => [text, key]));

export const stockNameOf = (name: string) => BY_TEXT.get(name) as StockName | undefined;
