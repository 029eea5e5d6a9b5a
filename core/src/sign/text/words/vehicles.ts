import { FUELS, VEHICLE_SIZES, type Fuel } from "../../../model/driver.ts";
import { reservedBay, type Duty } from "../../duties.ts";
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { CHARGING } from "./conditions.ts";
import { FORBIDDEN, FREE, LOADING, NO_PARKING } from "./duties.ts";
import { OVER_3500_KG, PERMIT, naming, type Group } from "./groups.ts";
import { AT_MOST, DURATION, MONEY, THEREAFTER } from "./quantities.ts";
import { AT_PHRASE_END, EXCEPT, ONLY, WORD_END, demanded, duty, wording } from "./wording.ts";

const fuelsOf = (groups: Group[]) =>
  FUELS.filter((fuel) => groups.some((group) => group.fuel === fuel));
const sizesOf = (groups: Group[]) =>
  VEHICLE_SIZES.filter((size) => groups.some((group) => group.sizes?.includes(size)));

/** The terms of a rule that binds everyone but these groups. Null if it would bind nobody. */
function lettingOff(groups: Group[]): Duty | null {
  const allowedSizes = VEHICLE_SIZES.filter((size) => !sizesOf(groups).includes(size));
  return allowedSizes.length > 0 ? { exemptFuels: fuelsOf(groups), allowedSizes } : null;
}

const ALSO_BINDS: Partial<Record<Fuel, Fuel[]>> = {
  petrol: ["hybrid", "plugin_hybrid"],
  hybrid: ["plugin_hybrid"],
};

/** The terms of a rule that binds only these groups. Null if no vehicle profile tells them apart. */
function bindingOnly(groups: Group[]): Duty | null {
  if (groups.every(({ sizes }) => sizes)) return { allowedSizes: sizesOf(groups) };
  if (!groups.every(({ fuel }) => fuel)) return null;
  const bound = fuelsOf(groups).flatMap((fuel) => [fuel, ...(ALSO_BINDS[fuel] ?? [])]);
  return { exemptFuels: FUELS.filter((fuel) => !bound.includes(fuel)) };
}

function readReservation(groups: Group[], note: string): WordMeaning {
  const [{ holder, customers }] = groups as [Group];
  if (customers) return { kind: "condition", condition: "customers", exclusive: true };
  // The guests of "beboere og gæster" park by the residents' leave.
  const alike = (group: Group) => (group.customers ? "permit" : group.holder) === holder;
  if (holder && groups.every(alike)) return duty("ban", reservedBay(holder));
  const others = lettingOff(groups);
  return others ? duty("ban", { noParking: true, ...others, note }) : UNKNOWN;
}

/** A vehicle profile cannot show a permit or a trade, so such an exception is kept as a note. */
function readException(groups: Group[], note: string, only?: "price"): WordMeaning {
  const others = lettingOff(groups);
  if (!others) return UNKNOWN;
  const needsNote = groups.some(({ fuel, sizes }) => !fuel && !sizes?.length);
  return { kind: "exception", terms: { ...others, ...(needsNote && { note }) }, only };
}

/** "Gratis for kunder" is a condition of parking, and no exception. */
const readFreeFor = (groups: Group[], note: string) =>
  groups[0]!.customers ? null : readException(groups, note, "price");

function readNarrowing(groups: Group[]): WordMeaning {
  const terms = bindingOnly(groups);
  if (!terms) return UNKNOWN;
  // Under a limit or a price, the rest do not say whether other vehicles may park at all.
  const only = terms.allowedSizes?.length ? undefined : "ban";
  return { kind: "exception", terms, only, narrows: true };
}

function readBanOn(groups: Group[]): WordMeaning | null {
  const terms = bindingOnly(groups);
  return terms && duty("ban", { noParking: true, ...terms });
}

const KEPT_FOR = `(?:${ONLY}|(?:er )?(?:forbeholdt|reserveret)|reserved|only)(?: til| for| af)?:?`;
const TOP_OF_PLATE = String.raw`(?<=^(?:(?:p|(?:p-)?zone|parkering)\s){0,2})`;
const BAY = "(?:(?:holde|p-|parkerings)?plads(?:er)?|parkering|parking)";
/** In "P-forbud for busser 2 timer", the buses may be the only ones let in. */
const LEAVE = `(?:(?:${AT_MOST} )?${DURATION}|${MONEY}|${FREE}|tilladt)${WORD_END}`;

export const VEHICLE_WORDS = [
  naming([`${NO_PARKING} (?:for|med|af) `, `(?!:? ?${LEAVE})`], readBanOn),
  naming(["(?:parkering|henstilling) (?:af|med|for) ", ` ${FORBIDDEN}`], readBanOn),
  naming(
    [
      "",
      `(?:-?parkering)? (?:${FORBIDDEN}|må ikke (?:parkeres?|henstilles)(?: på (?:pladsen|området))?)`,
    ],
    readBanOn,
  ),
  naming(["(?:ingen|no) ", `(?:-? ?${BAY})?`], readBanOn),
  naming(["gælder (?:kun )?(?:for )?"], readNarrowing),
  wording(`(?:gælder (?:kun )?)?${OVER_3500_KG}`, readNarrowing([{ sizes: [] }])),
  naming([`${FREE} ?for `], readFreeFor),
  naming(
    [
      "",
      `:? ?(?:(?:parkerer |holder |park )?${FREE}|(?:er )?fritaget for betaling)${AT_PHRASE_END}`,
    ],
    readFreeFor,
  ),
  naming([`${EXCEPT}(?: for| to)?:? `], readException),
  naming(["", " (?:er |are )?(?:undtaget|fritaget|exempt|excepted)"], readException),
  wording(`${EXCEPT}(?: for| ved)? ${LOADING}|${LOADING} (?:er )?undtaget`, ([note]) => ({
    kind: "exception",
    terms: { note },
  })),
  wording(
    `(?:(?:${THEREAFTER}|længere (?:tids )?parkering) ${demanded(PERMIT)}|(?:eller|ubegrænset) med ${PERMIT})${AT_PHRASE_END}`,
    ([note]) => ({ kind: "exception", terms: { note }, only: "limit" }),
  ),
  naming([`${KEPT_FOR} |${BAY} (?:tilladt )?(?:for|til) `, "(?: only)?"], readReservation),
  naming(["", `(?: parking)? only|[- ]?${BAY}`], readReservation),
  // Alone at the top of a plate, a name does what its symbol would.
  naming(
    [TOP_OF_PLATE, String.raw`(?=(?: ${CHARGING})?(?:\n|$))(?! ${NO_PARKING})`],
    (groups, note) =>
      groups.every(({ holder }) => holder) || sizesOf(groups).includes("car")
        ? readReservation(groups, note)
        : null,
  ),
  wording(`${demanded(PERMIT)}|${NO_PARKING} uden ${PERMIT}`, duty("ban", reservedBay("permit"))),
  wording(
    `(?:el-?)?lade(?:plads(?:er)?|stander|station)|${KEPT_FOR}(?= ${CHARGING})`,
    duty("ban", reservedBay("electric")),
  ),
  wording("reserveret|forbeholdt|reserved", ([note]) => duty("ban", { noParking: true, note })),
];
