import type { BayHolder } from "../../../model/catalogue.ts";
import type { Fuel, VehicleSize } from "../../../model/driver.ts";
import { reread, type WordMeaning } from "../token.ts";
import { NAME_PARTS, NAME_WORD } from "./names.ts";
import {
  AND,
  AT_PHRASE_END,
  IN_VIEW,
  NAME,
  WORD_END,
  matcher,
  shortlist,
  type Wording,
} from "./wording.ts";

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
const VALID =
  "(?:(?:e[nt]|gyldigt?|særligt?|synligt?|skriftlig|digitalt?|elektronisk|blåt|(?:a )?valid),? ){0,4}";
const WITH = `(?:(?:(?:${CAR}|borgere|personer|bilister|førere) )?(?:med|m[./]|with) )?`;

/** The codes of Copenhagen's time-limited areas. */
const LICENCE_AREA = "(?:as|bb|gd|gj|ha|hk|hs|ke|lp|nv|rp|sj|sv|sø|vi|vl|vs|åh)";

export const PERMIT =
  `${VALID}(?:(?:beboer|gæste|erhvervs|personale|medarbejder)?-?(?:- (?:og|eller) erhvervs)?(?:p-? |parkerings)?(?:tilladelse|licens|bevilling)|` +
  `(?:p-|parkerings|beboer|gæste|personale)(?:kort|bevis|mærke)|(?:p-)?abonnement|(?:a )?(?:parking |resident'?s? )?permit)` +
  `(?: (?:til|for) (?:området|zonen|zone[ ][a-zæøå]{1,2}${WORD_END})|[ ]${LICENCE_AREA}${AT_PHRASE_END}| (?:udstedt af|fra) ${NAME})?${IN_VIEW}`;
const CUSTOMERS =
  "(?:hotel|restaurant|butiks|center|caf[eé]|bade|strand|museums|kirke|biblioteks|tog|færge|shop|store|spisende|betalende|overnattende)? ?" +
  "(?:kunder|gæster|besøgende|patienter|pårørende|brugere|klienter|lånere|handlende|kirkegængere|rejsende|passagerer|pendlere|customers?|guests?|visitors?|patients|patrons)";
/** No car or van weighs more. */
export const KG_3500 = String.raw`(?:3\.?500 kg|3[.,]5 t(?:ons?)?)`;
export const OVER_3500_KG = String.raw`(?:(?:med )?(?:en )?(?:tilladt )?totalvægt (?:på )?)?over ${KG_3500}\.?(?: totalvægt)?`;

const NAMES: [string, Group][] = [
  [`(?:${CAR}|lastbiler) ${OVER_3500_KG}`, { sizes: [] }],
  [
    `${WITH}${VALID}(?:(?:handicap|invalide|eu)-?(?:parkerings|p-)?(?:kort|skilt|tilladelse)|(?:parkerings|p-)kort for (?:handicappede|personer med handicap)|blue badge|disabled (?:badge|permit))`,
    { holder: "disabled" },
  ],
  [
    `permit holders?|(?:licens|tilladelses)(?:inde)?havere|abonnenter|(?:authori[sz]ed|autoriserede) ${CAR}|indehavere af ${PERMIT}|${WITH}${PERMIT}`,
    { holder: "permit" },
  ],
  [
    `el(?:ektriske?|ectric|-?drevne|-?drevet)?${CARS}|evs?|el${CUT_SHORT}|(?<=kun )el(?=\\n|$)`,
    { fuel: "electric", holder: "electric" },
  ],
  [`(?:plug-?in[- ]?|lade)hybrid(?:${CARS}|er)?`, { fuel: "plugin_hybrid" }],
  [`hybrid(?:${CARS}|er)?`, { fuel: "hybrid" }],
  [`diesel(?:${CARS})?`, { fuel: "diesel" }],
  [`benzin(?:${CARS})?`, { fuel: "petrol" }],
  [`gas${CARS}`, { fuel: "gas" }],
  [
    `(?:motorcy(?:kel|kler|cles?)|motorbikes?|mc(?:'?er)?)(?:(?:${AND})(?:knallert(?:er)?|scootere?))?`,
    { sizes: ["motorcycle"], holder: "motorcycle" },
  ],
  [`vare(?:bil(?:er)?|vogne?|${CUT_SHORT})|vans`, { sizes: ["van"] }],
  // The car on a sign stands for everything up to 3,500 kg.
  [
    `(?:person)?bil(?:er)?(?: (?:under|op til|indtil) ${KG_3500})?|person(?:vogne?|${CUT_SHORT})|cars`,
    { sizes: ["car", "van"] },
  ],
  [
    `(?:handicap|invalide)(?:${CARS}|vogne?|pede)?|(?:personer|bilister) med handicap|bevægelseshæmmede|kørestolsbrugere|disabled(?: (?:badge holders|persons|drivers))?|blue badge holders`,
    { holder: "disabled" },
  ],
  ["tax[ia](?:'?er|s|kørsel)?(?: i tjeneste)?|hyrevogne?", { holder: "taxi" }],
  [
    "(?:turist|skole|rute)?bus(?:ser|es)?(?: i rute(?:fart)?)?|coach(?:es)?",
    { sizes: [], holder: "bus" },
  ],
  [
    "last(?:bil(?:er)?|vogne?)|(?:camping|påhængs|sætte)vogne?|påhængskøretøjer|trailer[es]?|" +
      "(?:auto)?campere?|bådtrailere?|anhængere?|vogntog|traktorer|(?:tunge|uindregistrerede) køretøjer|cyk(?:el|ler)|knallert(?:er)?|" +
      "(?:el-?)?løbehjul|lorries|trucks?|hgvs?|caravans?|motorhomes?|camper(?: ?van)?s",
    { sizes: [] },
  ],
  [`(?:el-?)?(?:dele|by)${CARS}|car sharing`, { holder: "car_share" }],
  [`ambassade(?:${CARS}|r|n)?`, { holder: "embassy" }],
  [`erhverv?s${CARS}(?: (?:på|med) gule (?:nummer)?plader)?`, { holder: "business" }],
  [
    "beboer(?:e|ne)?|lejer(?:e|ne)?|(?:båd|lejligheds)?ejere|andelshavere|personalet?|ansatte|medarbejder(?:e|ne)?|medlem(?:mer|s)|" +
      "studerende|elever|lærere|resident(?:s'?|'s)?|staff|employees?|tenants?|members?",
    { holder: "permit" },
  ],
  [
    `ærindekørsel|politi(?:et)?|læger?|ambulancer?|flextrafik|(?:syge|patient)transport(?:er)?|hjemmeplejen?|håndværkere|leverandører|(?:service|renovations|udryknings|rednings|tjeneste|firma|udlejnings|politi)${CARS}`,
    {},
  ],
  [`${CUSTOMERS}|(?:som )?kunde|som gæst|gæste|patient|besøgs`, { customers: true }],
];

// One pattern for a list of these takes a tenth of a second to compile, so lists are walked instead.
const groupsAt = shortlist(
  NAMES.map(([source, group]) => ({ source, group, matchAt: matcher(source) })),
);
/** After a comma, a group with words of its own begins a new phrase. */
const separatorAt = matcher(`${AND}|, ?(?=[a-zæøå-]{1,30}(?:${AND}|${AT_PHRASE_END}))`);
const withPermitAt = matcher(
  ` (?:med|m[./]|with) (?:${PERMIT}|${VALID}(?:handicap|invalide)?(?:kort|skilt))`,
);
const LONGEST_LIST = 6;

interface List {
  groups: Group[];
  to: number;
}

const NAMED = `(?:(?:${NAME_PARTS}) )?${NAME_WORD}(?:[ ](?:${NAME_WORD}|(?:${NAME_PARTS})${WORD_END})){0,4}`;
/** "Butikkens kunder", "Lidl kundeparkering" */
const ownerAt = matcher(`(?:vores|deres|our|[a-zæøå]{3,20}(?:ens|ets|nes)|${NAMED}(?=[ -]))-? `);
/** "Kunder i Netto", "beboere i Storegade 12" */
const belongingAt = matcher(
  `[ ](?:i|hos|til|på|ved|af|of|at) (?:the )?(?:${NAMED}|nr\\.?(?= ?\\d))(?: ?(?<=(?:nr\\.?|vej|gade) ?)\\d{1,3}[a-z]?(?:-\\d{1,3})?${AT_PHRASE_END})?`,
);

const arePeople = ({ customers, holder }: Group) => customers || holder === "permit";

/** The longest name of a group at a place in the text. */
function nameAt(text: string, from: number) {
  let found: { group: Group; to: number } | undefined;
  for (const { group, matchAt } of groupsAt(text, from)) {
    const to = from + (matchAt(text, from)?.[0].length ?? 0);
    if (to > (found?.to ?? from)) found = { group, to };
  }
  return found;
}

function groupAt(text: string, from: number) {
  const owner = ownerAt(text, from);
  const owned = owner && nameAt(text, from + owner[0].length);
  // "Kommunens biler" are not all cars.
  if (owned && !arePeople(owned.group))
    return /s\s?$/.test(owner[0]) ? { ...owned, group: {} } : undefined;
  const found = owned ?? nameAt(text, from);
  if (found && arePeople(found.group)) found.to += belongingAt(text, found.to)?.[0].length ?? 0;
  return found;
}

/** Each list of groups that begins at a place in the text. */
function listsAt(text: string, from: number, earlier: Group[] = []): List[] {
  const found = text.charAt(from) >= "a" && groupAt(text, from);
  if (!found) return [];
  const list = { groups: [...earlier, found.group], to: found.to };
  const permit = withPermitAt(text, list.to);
  // A vehicle that needs a permit as well is not let in by its fuel or size.
  const { fuel, sizes } = found.group;
  const holder = (!fuel && !sizes && found.group.holder) || "permit";
  if (permit) return [{ groups: [{ holder }], to: list.to + permit[0].length }];
  const separator = list.groups.length < LONGEST_LIST && separatorAt(text, list.to);
  return [...(separator ? listsAt(text, list.to + separator[0].length, list.groups) : []), list];
}

/** Several wordings begin with a list, and ask for the same one in turn. */
let latest = { text: "", from: 0, lists: [] as List[] };

function rememberedListsAt(text: string, from: number): List[] {
  if (latest.from !== from || latest.text !== text)
    latest = { text, from, lists: listsAt(text, from) };
  return latest.lists;
}

/** A wording with a list of groups between its two parts. The longest list that fits is taken. */
export function naming(
  [before, after = ""]: [before: string, after?: string],
  read: (groups: Group[], words: string) => WordMeaning | null,
): Wording {
  const [leadAt, tailAt] = [matcher(before), matcher(`(?:${after})${WORD_END}`)];
  const tokenAt = (text: string, from: number) => {
    const lead = before ? leadAt(text, from)?.[0] : "";
    if (lead === undefined) return null;
    for (const list of rememberedListsAt(text, from + lead.length)) {
      const tail = tailAt(text, list.to);
      const to = list.to + (tail?.[0].length ?? 0);
      const meaning = tail && read(list.groups, text.slice(from, to));
      if (tail) return meaning && reread({ from, to }, meaning);
    }
    return null;
  };
  return Object.assign(tokenAt, { source: before });
}
