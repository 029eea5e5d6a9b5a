import type { BayHolder } from "../../../model/catalogue.ts";
import type { Fuel, VehicleSize } from "../../../model/driver.ts";
import type { WordMeaning } from "../token.ts";
import { AND, AT_PHRASE_END, IN_VIEW, NAME, WORD_END, matcher, type Wording } from "./wording.ts";

/** Vehicles or people that a sign singles out. Empty `sizes` means none of our vehicles. */
export interface Group {
  fuel?: Fuel;
  sizes?: VehicleSize[];
  holder?: BayHolder;
  customers?: boolean;
}

const CAR = "(?:bil(?:er)?|køretøj(?:er)?|cars?|vehicles?)";
const CARS = `-? ${CAR}`;
/** The "el" of "el- og hybridbiler". */
const CUT_SHORT = String.raw`(?=-\s(?:og|eller)\s[a-zæøå-]{2,12}${CAR})`;
const VALID = "(?:(?:gyldigt?|særlig|synlig|digital|elektronisk|(?:a )?valid) ){0,2}";
const WITH = `(?:(?:${CAR} )?(?:med|with) )?`;

/** The codes of Copenhagen's time-limited areas. */
const LICENCE_AREA = "(?:as|bb|gd|gj|ha|hk|hs|ke|lp|nv|rp|sj|sv|sø|vi|vl|vs|åh)";

export const PERMIT =
  `${VALID}(?:(?:p-? |parkerings|beboer|gæste|erhvervs)?(?:tilladelse|licens)|` +
  `(?:p-|parkerings|beboer|gæste)kort|(?:a )?(?:parking )?permit)` +
  `(?: (?:til|for) (?:området|zonen|zone[ ][a-zæøå]{1,2}${WORD_END})|[ ]${LICENCE_AREA}${AT_PHRASE_END}| udstedt af ${NAME})?${IN_VIEW}`;
export const SHOP =
  "(?:butikken|cent(?:e)?ret|netto|rema(?: 1000)?|føtex|bilka|lidl|meny|kvickly|spar|ikea|(?:coop )?365(?: discount)?|(?:super)?brugsen)";
/** "Butikkens kunder", "klubbens medlemmer" */
const WHOSE = `(?:(?:vores|[a-zæøå]{3,20}(?:ens|ets|nes)|${SHOP}'?s?-?) )?`;
export const CUSTOMERS =
  `${WHOSE}(?:(?:hotel|restaurant|butiks|shop) )?` +
  `(?:kunder|gæster|besøgende|patienter|pårørende|brugere|kirkegængere|(?:tog)?rejsende|customers?|guests?|visitors?)(?: (?:i|hos|til) ${SHOP})?`;
/** No car or van weighs more. */
export const OVER_3500_KG = String.raw`(?:(?:med )?(?:en )?(?:tilladt )?totalvægt (?:på )?)?over (?:3\.?500 kg|3[.,]5 t(?:ons?)?)\.?(?: totalvægt)?`;

const NAMES: [string, Group][] = [
  [`(?:${CAR}|lastbiler) ${OVER_3500_KG}`, { sizes: [] }],
  [`${WITH}${VALID}(?:handicap|invalide)-?(?:parkerings)?(?:kort|skilt)`, { holder: "disabled" }],
  [`permit holders?|${WITH}${PERMIT}|licenshavere`, { holder: "permit" }],
  [`el(?:ektriske|ectric)?${CARS}|evs?|el${CUT_SHORT}`, { fuel: "electric", holder: "electric" }],
  [`(?:plug-?in[- ]?|lade)hybrid(?:${CARS}|er)?`, { fuel: "plugin_hybrid" }],
  [`hybrid(?:${CARS}|er)?`, { fuel: "hybrid" }],
  [`diesel(?:${CARS})?`, { fuel: "diesel" }],
  [`benzin(?:${CARS})?`, { fuel: "petrol" }],
  [`gas${CARS}`, { fuel: "gas" }],
  ["motorcy(?:kel|kler|cles?)|mc", { sizes: ["motorcycle"], holder: "motorcycle" }],
  [`vare(?:bil(?:er)?|vogne?|${CUT_SHORT})|vans`, { sizes: ["van"] }],
  // The car on a sign stands for everything up to 3,500 kg.
  [`(?:person)?bil(?:er)?|person(?:vogne?|${CUT_SHORT})|cars`, { sizes: ["car", "van"] }],
  [
    `(?:handicap|invalide)(?:${CARS}|vogne?|pede)?|disabled|blue badge holders`,
    { holder: "disabled" },
  ],
  ["tax[ia](?:er|s)?|hyrevogne?", { holder: "taxi" }],
  [
    "(?:turist|skole|rute)?bus(?:ser|es)?(?: i rute(?:fart)?)?|coach(?:es)?",
    { sizes: [], holder: "bus" },
  ],
  [
    "last(?:bil(?:er)?|vogne?)|(?:camping|påhængs|sætte)vogne?|påhængskøretøjer|trailer[es]?|" +
      "lorries|trucks?|caravans?",
    { sizes: [] },
  ],
  [`(?:el-?)?dele${CARS}`, { holder: "car_share" }],
  [`ambassade(?:${CARS}|r|n)?`, { holder: "embassy" }],
  [`erhverv?s${CARS}(?: (?:på|med) gule (?:nummer)?plader)?`, { holder: "business" }],
  [
    `${WHOSE}(?:beboere?|lejere|personalet?|ansatte|medarbejdere?|medlemmer|studerende|elever)|residents?|staff`,
    { holder: "permit" },
  ],
  [
    `ærindekørsel|politi(?:et)?|læger?|hjemmeplejen?|håndværkere|(?:service|renovations|udryknings|tjeneste)${CARS}`,
    {},
  ],
  [`${CUSTOMERS}|kunde|gæste|patient|besøgs`, { customers: true }],
];

// One pattern for a list of these takes a tenth of a second to compile, so lists are walked instead.
const GROUPS = NAMES.map(([source, group]) => ({ group, matchAt: matcher(source) }));
/** After a comma, a group with words of its own begins a new phrase. */
const separatorAt = matcher(`${AND}|, ?(?=[a-zæøå-]{1,30}(?:${AND}|${AT_PHRASE_END}))`);
const withPermitAt = matcher(` (?:med|with) ${PERMIT}`);
const LONGEST_LIST = 6;

interface List {
  groups: Group[];
  to: number;
}

/** Each list of groups that begins at a place in the text. */
function listsAt(text: string, from: number, earlier: Group[] = []): List[] {
  if (!/[a-zæøå]/.test(text.charAt(from))) return [];
  let list: List | undefined;
  for (const { group, matchAt } of GROUPS) {
    const to = from + (matchAt(text, from)?.[0].length ?? 0);
    if (to > (list?.to ?? from)) list = { groups: [...earlier, group], to };
  }
  if (!list) return [];
  const permit = withPermitAt(text, list.to);
  // Whoever needs a permit as well is a permit holder, and nothing else counts.
  if (permit) return [{ groups: [{ holder: "permit" }], to: list.to + permit[0].length }];
  const separator = list.groups.length < LONGEST_LIST && separatorAt(text, list.to);
  return [...(separator ? listsAt(text, list.to + separator[0].length, list.groups) : []), list];
}

/** A wording with a list of groups between its two parts. The longest list that fits is taken. */
export function naming(
  [before, after = ""]: [before: string, after?: string],
  read: (groups: Group[], words: string) => WordMeaning | null,
): Wording {
  const [leadAt, tailAt] = [matcher(before), matcher(`(?:${after})${WORD_END}`)];
  return (text, from) => {
    const lead = leadAt(text, from);
    for (const list of lead ? listsAt(text, from + lead[0].length) : []) {
      const tail = tailAt(text, list.to);
      const to = list.to + (tail?.[0].length ?? 0);
      const meaning = tail && read(list.groups, text.slice(from, to));
      if (tail) return meaning && { ...meaning, from, to };
    }
    return null;
  };
}
