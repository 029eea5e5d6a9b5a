import type { BayHolder } from "../../model/catalogue.ts";
import { FUELS, VEHICLE_SIZES, type Fuel, type VehicleSize } from "../../model/driver.ts";
import { reservedBay, type Duty } from "../duties.ts";
import { UNKNOWN, wording, type WordMeaning } from "./token.ts";

interface Group {
  words: string;
  fuel?: Fuel;
  sizes?: VehicleSize[];
  holder?: BayHolder;
}

const CARS = "[- ]?(?:bil|køretøj)(?:er)?";
const PERMIT = "(?:gyldig )?(?:p-|parkerings|beboer)?(?:tilladelse|licens)";

const GROUPS: Group[] = [
  { words: `el(?:ektriske)?${CARS}`, fuel: "electric", holder: "electric" },
  { words: `(?:plug-?in[- ]?|lade)hybrid(?:${CARS}|er)?`, fuel: "plugin_hybrid" },
  { words: `hybrid(?:${CARS}|er)?`, fuel: "hybrid" },
  { words: `diesel(?:${CARS})?`, fuel: "diesel" },
  { words: `benzin(?:${CARS})?`, fuel: "petrol" },
  { words: `gas${CARS}`, fuel: "gas" },
  { words: "motorcyk(?:el|ler)|mc", sizes: ["motorcycle"], holder: "motorcycle" },
  { words: "vare(?:bil(?:er)?|vogne?)", sizes: ["van"] },
  // The car on a sign stands for everything up to 3,500 kg.
  { words: "(?:person)?bil(?:er)?", sizes: ["car", "van"] },
  { words: `(?:handicap|invalide)(?:${CARS}|pede)?`, holder: "disabled" },
  { words: "tax[ia](?:er)?", holder: "taxi" },
  { words: "(?:turist)?bus(?:ser)?", holder: "bus" },
  { words: `dele${CARS}`, holder: "car_share" },
  { words: `ambassade(?:${CARS}|r)?`, holder: "embassy" },
  { words: `erhverv?s${CARS}(?: (?:på|med) gule (?:nummer)?plader)?`, holder: "business" },
  { words: `(?:(?:beboere )?med )?${PERMIT}|beboere`, holder: "permit" },
];

const NAMES = GROUPS.map(({ words }) => new RegExp(`^(?:${words})$`, "i"));
const AND = " og | eller | ?[/&] ?|, ?";
const GROUP = `(?:${GROUPS.map(({ words }) => words).join("|")})`;
const LIST = `(${GROUP}(?:(?:${AND})${GROUP}){0,5})`;

function groupsIn(list: string): Group[] {
  const names = list.split(new RegExp(AND, "i"));
  return names.map((name) => GROUPS[NAMES.findIndex((pattern) => pattern.test(name))]!);
}

const fuelsOf = (groups: Group[]) =>
  FUELS.filter((fuel) => groups.some((group) => group.fuel === fuel));
const sizesOf = (groups: Group[]) =>
  VEHICLE_SIZES.filter((size) => groups.some((group) => group.sizes?.includes(size)));

/** The terms of a rule that binds everyone but these groups. Null if it would bind nobody. */
function lettingOff(groups: Group[]): Duty | null {
  const allowedSizes = VEHICLE_SIZES.filter((size) => !sizesOf(groups).includes(size));
  return allowedSizes.length > 0 ? { exemptFuels: fuelsOf(groups), allowedSizes } : null;
}

function readReservation([note, list]: RegExpExecArray): WordMeaning {
  const groups = groupsIn(list!);
  const soleHolder = groups.length === 1 && groups[0]!.holder;
  if (soleHolder) return { kind: "duty", aspect: "ban", terms: reservedBay(soleHolder) };
  const others = lettingOff(groups);
  return others
    ? { kind: "duty", aspect: "ban", terms: { noParking: true, ...others, note } }
    : UNKNOWN;
}

/** A vehicle profile cannot show a permit or a trade, so such an exception is kept as a note. */
function readException([note, list]: RegExpExecArray): WordMeaning {
  const groups = groupsIn(list!);
  const others = lettingOff(groups);
  const needsNote = groups.some(({ fuel, sizes }) => !fuel && !sizes);
  return others ? { kind: "exception", terms: { ...others, ...(needsNote && { note }) } } : UNKNOWN;
}

function readNarrowing([, list]: RegExpExecArray): WordMeaning {
  const groups = groupsIn(list!);
  if (groups.every(({ sizes }) => sizes)) {
    return { kind: "exception", terms: { allowedSizes: sizesOf(groups) } };
  }
  if (!groups.every(({ fuel }) => fuel)) return UNKNOWN;
  // Under a limit or a price, this does not say whether other fuels may park at all.
  const exemptFuels = FUELS.filter((fuel) => !fuelsOf(groups).includes(fuel));
  return { kind: "exception", terms: { exemptFuels }, bansOnly: true };
}

export const VEHICLE_WORDS = [
  wording(`gælder (?:kun )?(?:for )?${LIST}`, readNarrowing),
  wording(`(?:undtage[nt]|gælder ikke(?: for)?|med undtagelse af):?[ \n]${LIST}`, readException),
  wording(`${LIST} (?:er )?(?:undtaget|fritaget)`, readException),
  wording(`(?:kun|forbeholdt|reserveret)(?: til| for)?:?[ \n]${LIST}`, readReservation),
  wording(`(${GROUP})[- ]?(?:(?:holde)?plads(?:er)?|parkering)`, readReservation),
  wording(`kræver (${PERMIT})`, readReservation),
  wording(`(${PERMIT}) påkrævet`, readReservation),
  wording("reserveret", ([note]) => ({
    kind: "duty",
    aspect: "ban",
    terms: { noParking: true, note },
  })),
];
