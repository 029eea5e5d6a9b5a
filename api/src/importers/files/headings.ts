import { SHEET_COLUMNS, searchTextOf, type SheetColumn, type SheetMapping } from "@kvarter/core";
import { words } from "es-toolkit/string";

/** The headings that we write. */
export const HEADINGS: Record<SheetColumn, string> = {
  id: "id",
  name: "name",
  lat: "lat",
  lng: "lng",
  operator: "operator",
  entry: "entry method",
  price: "price per hour",
  hours: "open hours",
  capacity: "capacity",
  access: "access",
  version: "version",
};

const DEGREES = "gps wgs wgs84 84 decimal degrees grader decimalgrader koordinat";

/**
 * A heading needs one of a column's first words, and may have its second ones beside. Any other
 * word can change the meaning, as in "Pris pr. døgn" and "Pladser til elbiler".
 */
const VOCABULARY: Record<SheetColumn, [naming: string, beside: string]> = {
  id: ["id", ""],
  name: ["name navn betegnelse anlægsnavn stednavn", "p hus anlæg plads car park på"],
  lat: ["lat latitude breddegrad breddegrader", DEGREES],
  lng: ["lng lon long longitude længdegrad længdegrader", DEGREES],
  operator: [
    "operator operatør selskab parkeringsselskab firma company udbyder",
    "id name navn p parking",
  ],
  entry: ["entry indkørsel indkørselstype", "method type metode"],
  price: [
    "price pris priser timepris takst timetakst rate",
    "kr kroner dkk pr per i in t h time timen hour hourly inkl moms",
  ],
  hours: ["open opening åbningstid åbningstider åbent åben", "hours times"],
  capacity: [
    "capacity spaces pladser parkeringspladser kapacitet",
    "antal ant p i alt total number no of parking stk",
  ],
  access: ["access adgang", "type for"],
  version: ["version", ""],
};

const wordsOf = (text: string) => words(text.normalize("NFC")).map((word) => searchTextOf(word));

const KNOWN = SHEET_COLUMNS.map((column) => {
  const [naming, beside] = VOCABULARY[column].map(wordsOf) as [string[], string[]];
  return { column, naming, allowed: [...naming, ...beside], own: wordsOf(HEADINGS[column]) };
});

function columnOf(heading: string): SheetColumn | null {
  const said = wordsOf(heading.slice(0, 100));
  const match = KNOWN.find(
    ({ naming, allowed, own }) =>
      said.join("") === own.join("") ||
      (said.some((word) => naming.includes(word)) && said.every((word) => allowed.includes(word))),
  );
  return match?.column ?? null;
}

/** What each heading stands for. One that the editor has assigned takes its column from any other. */
export function columnsOf(headings: string[], assigned: SheetMapping["columns"] = {}) {
  const chosen = new Map(Object.entries(assigned));
  const taken = headings.map((heading) => chosen.get(heading));
  return headings.map((heading) => {
    if (chosen.has(heading)) return chosen.get(heading) ?? null;
    const column = columnOf(heading);
    return taken.includes(column) ? null : column;
  });
}
