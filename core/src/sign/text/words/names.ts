// Names of places and firms. Most are told by their last part: "-havn", "-centret", "-gade".
import { WORD_END } from "./wording.ts";

const SHOPS =
  "netto|rema(?: 1000)?|føtex|bilka|lidl|aldi|fakta|irma|meny|kvickly|spar|ikea|coop|365(?: discount)?|" +
  "(?:super|dagli'?)?brugsen|løvbjerg|salling|magasin|field'?s|jysk|bauhaus|silvan|stark|jem (?:og|&) fix|" +
  "harald nyborg|elgiganten|biltema|matas|normal(?=$|\\n)|plantorama|mcdonald'?s|burger king|circle k|legoland|tivoli|dsb";

export const WEB_ADDRESS = String.raw`[a-z0-9@.-]{2,40}\.(?:dk|com|eu|net)(?:/[a-z-]{1,20})?`;

export const CHARGING_FIRMS = String.raw`clever|e\.on|tesla|spirii|ionity|norlys`;

export const OPERATORS =
  "q-? park|apcoa|euro park|one park|park zone|city parkeringsservice|parkeringskompagniet|jeudan";

/** Open to all, so that "havneparkering" keeps nobody out. */
const PUBLIC_PLACES =
  "havn|marina|strand|skov|park|torv|station|banegård|terminal|færge|sygehus|hospital|rådhus|stadion|" +
  "arena|center|centrum|city|by|slot|kælder|terræn|gade|(?:s-)?tog|metro|letbane";

const PLACES =
  `${PUBLIC_PLACES}|centret|have|klinik(?:ken)?|apotek|skole|gymnasi(?:um|et)|universitet|campus|bibliotek|` +
  "muse(?:um|et)|teat(?:er|ret)|biograf|kirke|kapel(?:let)?|borgerservice|hal(?:len|lerne)?|bad|anlæg(?:get)?|" +
  "arkade|galleri|hus|gård|zoo|kro|hotel(?:let)?|restaurant|caf[eé]|butik(?:ken|kerne)?|supermarked|" +
  "forretning|bager|bageri|kiosk|klub(?:ben)?|forening|selskab|kommune|region|plejehjem(?:met)?|" +
  "institution|vuggestue|kollegi(?:um|et)|kontor|reception|afdeling|ejendom(?:men)?|bygning|virksomhed|" +
  "(?:raste|camping|lege|idræts|golf|fest|dyrskue|genbrugs)(?:plads|bane)|naturstyrelse|modtagelse|ambulatori(?:um|et)|hjem(?:met)?|resort|direktorat|forvaltning|teknik og miljø|tandlæge|frisør|pizzeria|fitness|plantage|klit|klint|fyr|leje|fjord|vej|all[eé]|boulevard|stræde|vænge|brygge|kaj|mole|" +
  "beach|harbou?r|ferry|castle|town|forest|school|university|stadium|supermarket|airport|church|library|mall|centre|store|shop(?:ping)?|street|square";

const TOWN_ENDINGS =
  "borg|købing|rup|lev|sted|sund|bæk|lund|holm|rød|løse|bjerg|berg|bro|sø|vig|ager|toft|høj|dal|næs|ense|" +
  "kilde|minde|ovre|værk|hus|hals|lyst|mark|vang|strøm|land|bo|(?:n|er|iel|ar|mus)sen";

const TOWNS =
  "randers|kolding|horsens|vejle|herning|helsingør|fredericia|køge|slagelse|hjørring|skagen|skive|grenå|" +
  "ribe|tønder|varde|rønne|åbenrå|middelfart|korsør|dragør|farum|struer|ikast|odder|assens|sorø|løkken|" +
  "rømø|fanø|nakskov|kastrup|hvide sande|copenhagen|danmark|hovedstaden";

/** A compound with one of these may set terms: "betalingsgade", "personalehuset", "brandvej". */
const SETS_TERMS =
  "(?![a-zæøå]{0,20}(?:betal|easy|parkpark|afgift|licens|zone|privat|forb[eu]|reserv|personale|beboer|kunde|gæst|" +
  "brand|redning|ambulance|handicap|flugt|adgang|varemod|lader|(?:el|dele|last|vare)bil)|(?:gå|lege|sive|cykel|bus|tax[ai]|(?:el|lyn)?lade|service|vare)-?(?:gade|vej|station|park))";

/** One word of a name. */
export const NAME_WORD =
  `(?:${SETS_TERMS}(?:(?:p-)?[a-zæøåé]{0,20}(?:(?:${PUBLIC_PLACES})[es]?-?(?:parkering|plads|område)|${PLACES})(?:e?[nt]|e?r?ne)?|` +
  `[a-zæøå]{2,14}(?:${TOWN_ENDINGS})|${SHOPS}|${OPERATORS}|${TOWNS})(?:'?s)?${WORD_END})`;

/** These are parts of names, and no names by themselves. */
export const NAME_PARTS =
  String.raw`nord|syd|øst|vest|(?:nord|sønd|øst|vest|nør|ind|yd)re|store|lille|gamle|gammel|nye?|kongens|dronningens|ø|sankt|skt\.?|` +
  "north|south|east|west|central|a/s|aps|a/b|e/f|g/f";
