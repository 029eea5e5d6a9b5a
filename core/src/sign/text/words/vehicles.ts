import { FUELS, VEHICLE_SIZES, type Fuel } from "../../../model/driver.ts";
import { reservedBay, type Duty } from "../../duties.ts";
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { CHARGING } from "./conditions.ts";
import { FORBIDDEN, FREE, LOADING, NO_LIMIT, NO_PARKING } from "./duties.ts";
import { OVER_3500_KG, PERMIT, naming, type Group } from "./groups.ts";
import { CHARGING_FIRMS, NAME_WORD } from "./names.ts";
import { AT_MOST, DURATION, MONEY, THEREAFTER, UNITS } from "./quantities.ts";
import {
  AT_PHRASE_END,
  EXCEPT,
  ONLY,
  WORD_END,
  demanded,
  duty,
  lacking,
  mentioned,
  wording,
} from "./wording.ts";

type Exception = WordMeaning & { kind: "exception" };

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
function readException(groups: Group[], note: string, more?: Partial<Exception>): WordMeaning {
  const others = lettingOff(groups);
  if (!others) return UNKNOWN;
  const needsNote = groups.some(({ fuel, sizes }) => !fuel && !sizes?.length);
  return { kind: "exception", terms: { ...others, ...(needsNote && { note }) }, ...more };
}

/** "Gratis for kunder" is a condition of parking, and no exception. */
const readFreeFor = (groups: Group[], note: string) =>
  groups[0]!.customers ? null : readException(groups, note, { only: "price" });

const readNoLimitFor = (groups: Group[], note: string) =>
  readException(groups, note, { only: "limit" });

const readOthers = (groups: Group[]): WordMeaning | null =>
  groups.every(({ sizes }) => sizes?.length === 0)
    ? { kind: "aside", topic: "other_vehicles" }
    : null;

const NO_EXCEPTION: WordMeaning = { kind: "aside", topic: "no_exception" };

function readNarrowing(groups: Group[]): WordMeaning {
  const terms = bindingOnly(groups);
  if (!terms) return UNKNOWN;
  // Under a limit or a price, the rest do not say whether other vehicles may park at all.
  const only = terms.allowedSizes?.length ? undefined : "ban";
  return { kind: "exception", terms, only, narrows: true };
}

function readBanOn(groups: Group[]) {
  const terms = bindingOnly(groups);
  return terms && duty("ban", { noParking: true, ...terms });
}

function readOwnBanOn(groups: Group[]): WordMeaning | null {
  const ban = readBanOn(groups);
  return ban && { ...ban, mayBeAnother: true };
}

const THE_BAY =
  "(?:(?:denne |disse |dette )?(?:p-|parkerings)?(?:plads(?:en|er(?:ne)?)?|området?|bås(?:en|e|ene)?) )?";
const RESERVED =
  "(?:forbehold(?:t|es)|reservere(?:t|de)|reserved)(?: (?:p-)?plads(?:er)?| park(?:er)?ing)?";
const KEPT_FOR = `${THE_BAY}(?:(?:er )?(?:kun |udelukkende )?${RESERVED}|${ONLY}|only)(?: til| for| af)?:?`;
const TOP_OF_PLATE = String.raw`(?<=^(?:(?:p|(?:p-)?zone|parkering)\s(?:- )?){0,2})`;
const BAY =
  "(?:(?:holde|lade|p-|parkerings)?plads(?:er)?|parkering|parking|(?<=-)p|rank|stand|bays?|spaces?)";
/** In "P-forbud for busser 2 timer", the buses may be the only ones let in. */
const LEAVE = `(?:(?:${AT_MOST} )?${DURATION}|${MONEY}|${FREE}|tilladt)${WORD_END}`;

export const VEHICLE_WORDS = [
  // With hours, it would not say whether they are the ban's or the charging's.
  naming(
    [
      `^${NO_PARKING},? ${EXCEPT}(?: for)? `,
      `(?= ${CHARGING}(?:[.,]? ${AT_MOST} ${DURATION})?\\.?$)`,
    ],
    readReservation,
  ),
  naming([`${NO_PARKING} (?:for|med|af) `, `(?!:? ?${LEAVE})`], readBanOn),
  naming([`(?:${FORBIDDEN}|ingen adgang) (?:for|med|af) `, `(?!:? ?${LEAVE})`], readOwnBanOn),
  naming(["(?:parkering|henstilling) (?:af|med|for) ", ` ${FORBIDDEN}`], readOwnBanOn),
  naming(
    [
      "",
      `(?::\\s?|[ ])${NO_PARKING}|(?:-?parkering)?:? (?:${FORBIDDEN}|ingen adgang|må ikke (?:parkeres?|holde|henstilles|stilles)(?: på (?:pladsen|området))?)`,
    ],
    readOwnBanOn,
  ),
  naming(["(?:ingen|no) ", `(?:-? ?${BAY})?`], readOwnBanOn),
  naming(["gælder (?:kun )?(?:for )?"], readNarrowing),
  wording(`(?:gælder (?:kun )?)?${OVER_3500_KG}`, readNarrowing([{ sizes: [] }])),
  naming([`${FREE} ?(?:for |(?=med [a-zæøå -]{0,20}(?:kort|licens|tilladelse)))`], readFreeFor),
  naming(
    [
      "",
      `:? ?(?:(?:parkerer |holder |park )?${FREE}|(?:er )?fritaget for betaling)${AT_PHRASE_END}`,
    ],
    readFreeFor,
  ),
  naming(
    [
      "",
      ` (?:er )?(?:undtaget|fritaget) f(?:ra|or) tidsbegrænsning(?:en)?|:? ?(?:(?:kan|må) parkere |parkerer )?${NO_LIMIT}${AT_PHRASE_END}`,
    ],
    readNoLimitFor,
  ),
  naming([`${NO_LIMIT}[ ](?:for )?`], readNoLimitFor),
  naming([`${EXCEPT}(?: for| to| er)?:? `], (groups, note) =>
    readException(groups, note, { refersBack: true }),
  ),
  naming(["", " (?:er |are )?(?:undtaget|fritaget|exempt|excepted)"], readException),
  wording(
    `(${EXCEPT})(?: for| ved)? ${LOADING}|${LOADING} (?:er )?(?:undtaget|excepted)`,
    ([note, lead]) => ({
      kind: "exception",
      terms: { note },
      refersBack: Boolean(lead),
    }),
  ),
  wording(
    `(?:(?:${THEREAFTER}|længere (?:tids )?parkering|(?:parkering )?ud over (\\d[ ]timer?)(?<=\\b\\1[^]{5,40}\\1)) ${demanded(PERMIT)}|eller med ${PERMIT}|(?<=(?:timer?|min\\.?) )uden ${PERMIT})${AT_PHRASE_END}|` +
      `^(?:for )?(?:køretøjer |biler |parkering )?uden ${PERMIT}(?=:? (?:${AT_MOST} )?${DURATION})`,
    ([note]) => ({ kind: "exception", terms: { note }, only: "limit" }),
  ),
  naming(
    [
      `${KEPT_FOR} |${BAY} (?:tilladt )?(?:for|til) `,
      "(?: only|s?-?parkering|[ ]må (?:parkere|holde))?",
    ],
    readReservation,
  ),
  naming(
    [
      "",
      `(?: parking)? only|[ ]kun(?=\\n|$)(?!\\n(?:for|til|med|i)\\b)|s?[- ]?${BAY}(?:[ ](?:for|til) ${NAME_WORD})?|(?= charging only)`,
    ],
    readReservation,
  ),
  // Under our own terms: "busser 50 kr. pr. time".
  naming(
    [
      String.raw`(?<=\S\s)|^(?=.*\n(?:øvrige|andre) (?:køretøjer|biler))`,
      `:? ?(?:${AT_MOST} )?(?:${MONEY}(?: ?(?:/|pr\\.?|per) ?(?:påbegyndt )?${UNITS.any})?|${DURATION})${AT_PHRASE_END}`,
    ],
    readOthers,
  ),
  // Under a disabled bay, the card is the blue one.
  wording(
    `(?:${mentioned("(?:med )?(?:gyldigt )?(?:handicap|parkerings|p-)?kort")})(?<=(?:(?:handicap|invalide)-?p[la]|(?:kun|forbeholdt|reserveret).{0,12}(?:handicap|invalide|bevægelses))[^]{8,80})${AT_PHRASE_END}`,
    { kind: "aside", topic: "permit" },
  ),
  naming(["(?:dog )?ikke (?:for |til )?", AT_PHRASE_END], readOthers),
  naming(["", ` henvises til ${NAME_WORD}`], readOthers),
  naming(["(?:også|also|in[kc]l\\.?|including)(?: for| to)? ", AT_PHRASE_END], () => NO_EXCEPTION),
  naming(
    [
      "",
      ` (?:skal også betale|betaler (?:også|(?:normal|almindelig|samme) (?:takst|pris))|er ikke (?:undtaget|fritaget))`,
    ],
    () => NO_EXCEPTION,
  ),
  wording(
    `(?:(?:for )?alle(?: køretøjer| biler)?|også kortvarigt?|(?:uden|ingen) undtagelser?|no exceptions)${AT_PHRASE_END}(?!\\s(?:dage|uge|hver))`,
    NO_EXCEPTION,
  ),
  // The wheelchair symbol, once folded.
  wording("¤", duty("ban", reservedBay("disabled"))),
  // Alone at the top of a plate, the name of a kind of bay reserves it. "Personbiler" may only say whom the terms bind.
  naming(
    [TOP_OF_PLATE, String.raw`(?=(?: ${CHARGING})?(?:\n|$))(?! (?:${NO_PARKING}|.*forbud))`],
    (groups, note) => (groups.every(({ holder }) => holder) ? readReservation(groups, note) : null),
  ),
  wording(
    `${demanded(PERMIT)}|${lacking(PERMIT)}|${ONLY} efter ${PERMIT}|${THE_BAY}er udlejet|udlejede (?:p-)?pladser|${NO_PARKING} (?:for (?:køretøjer|biler) )?(?:uden|without) ${PERMIT}`,
    duty("ban", reservedBay("permit")),
  ),
  wording(
    `(?:(?:${CHARGING_FIRMS}|offentlig) )?(?:el-?|lyn|hurtig)?(?:lade|opladnings)(?:plads(?:er)?|standere?|station(?:er)?|punkt|zone)(?: (?:til|for) el-?biler)?|(?:lyn|hurtig)ladere?|(?:tesla )?supercharger|` +
      `(?<=charging )(?:only|station|point|bay)|${KEPT_FOR}(?= ${CHARGING})`,
    duty("ban", reservedBay("electric")),
  ),
  wording(`${THE_BAY}(?:er )?${RESERVED}`, ([note]) => duty("ban", { noParking: true, note })),
];
