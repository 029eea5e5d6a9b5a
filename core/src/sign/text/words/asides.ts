import type { AsideTopic } from "../token.ts";
import { FORBIDDEN } from "./duties.ts";
import { NAME_PARTS, NAME_WORD, OPERATORS } from "./names.ts";
import { PAY_APPS } from "./prices.ts";
import { AT_MOST, DURATION, MONEY, THEREAFTER, UNITS } from "./quantities.ts";
import {
  AT_PHRASE_END,
  AND,
  BESIDE,
  LEADS_TO,
  NAME,
  lacking,
  mentioned,
  wording,
} from "./wording.ts";

const aside = (topic: AsideTopic, source: string) => wording(source, { kind: "aside", topic });

const DISC =
  "(?:(?:(?:med|mod|ved) (?:brug|anvendelse) af|med|m[./]|brug|benyt|anvend|(?:ind)?stil(?:le)?|sæt(?:te)?|display|with|use|set|don't forget) )?(?:din |a |your )?" +
  "(?:synlig,? )?(?:(?:korrekt )?(?:ind)?stillet )?(?:(?:p-? |parkerings)skiven?|(?:p-|parkerings)ur(?:et)?|(?:parking )?dis[ck])";
const ON_ARRIVAL =
  "(?: (?:korrekt )?(?:ved (?:ankomst|parkering(?:ens (?:start|(?:på)?begyndelse))?)|på ankomsttid(?:en|spunktet)|on arrival))?";

const TERMS =
  "(?:(?:parkerings)?(?:regler|bestemmelser|betingelser)(?:ne)?|vilkår(?:ene)?|ovenstående)";
const BREACH = `(?:ved )?(?:overtrædelser?|manglende overholdelse)(?: af ${TERMS})?|(?:ved )?ulovlig parkering`;
export const FINE =
  "kontrol(?:afgift|gebyr)|(?:p-|parkerings)?bøde|(?:control|penalty) (?:fee|charge)|penalty|(?:parking )?fine";
const FINE_SUM = String.raw`(?:(?: på| of|:)?(?: p\.?t\.?)? ${MONEY}(?: (?:pr\.?|per|/) (?:påbegyndt )?(?:døgn|dag|day))?(?: inkl\.? moms)?)?`;

const alone = (source: string) => String.raw`(?<=^|\n)(?:${source})(?=[\n.!]|$| -)`;
const OPERATOR = `(?:${OPERATORS})(?: parking)?(?: a/s)?`;

const PAY_CODE = String.raw`(?:(?:område|zone|p-|lokations|betalings|takst)-?(?:kode|nr\.?|nummer)|(?:area|zone|location) code|kode)`;

const BECAUSE = String.raw`(?:pga\.?|på grund af|grundet|af hensyn til|plads til|i forbindelse med|ifm\.?|i anledning af|due to)`;
export const WORKS =
  "[a-zæøå]{0,14}(?:fejning|rydning|tømning|(?<=[a-zæøå])afhentning|indsamling|beskæring|fældning|renovering|optagning|lægning|rivning|spuling|" +
  "optagelser?|(?<=[a-zæøå])(?<!med|sam)arbejder?)|vintertjeneste|vinterforbud|saltning|renhold(?:else|ning)?|" +
  "rengøring|renovation|skralde(?:bil|vogn)(?:en)?|(?:vejen|gaden|pladsen) (?:fejes|rengøres|ryddes)|byggeri|" +
  "byggeplads|ombygning|arbejdsområde|asfaltering|opstribning|vedligehold(?:else)?|udskiftning|reparation|" +
  "stillads|kran(?:løft|opstilling)|flytning|flytte(?:bil|vogn)|myldretid|skolebørn|trafiksikkerhed(?:en)?|søsætning|udeservering|skolepatrulje|" +
  "street cleaning|road works|snow (?:removal|clearing)|construction";
export const EVENTS =
  "[a-zæøå]{0,14}(?:(?<!super)marked(?:sdage?)?|festival)|torve(?:dage?|handel)|grønttorv|juletræssalg|" +
  "arrangement|koncert|cirkus|karneval|(?:by|gade|havne)fest|optog|(?:motions|cykel)løb|mara(?:th|t)on|" +
  "royal run|market(?: days?)?|event";
export const SPOTS =
  "(?:[a-zæøå]{0,12}(?:port|garage|indgang|udgang|rampe|container|trappe|dør|areal|plæne|sti|skur)|(?:ind- og ud|ind|ud|til|ned|gennem)kørse?l|" +
  "vendeplads|rabat(?:ten|ter)?|fortov|græs(?:set)?|gård(?:splads)?|kørebane|vej|gade|område|plads|torv|kantsten|bygning|facade|hæk(?:ken)?|vej(?:side|kant)|ejendom(?:men)?|grund|sving|mur|hegn|" +
  "bom(?:men)?|låge|kaj(?:kant)?|mole|bro|slæbested|bedding|strand|klit(?:ter)?|brandhane|busstoppested)(?:e?[nt]|e?r?(?:ne)?)|" +
  "(?:vejens |gadens )?(?:denne|højre|venstre|(?:nord|syd|øst|vest)lige) side(?: af (?:vejen|gaden))?|(?:det )?skravere(?:t|de) (?:felt|område)|gul (?:kantsten|stribe)|(?:the )?(?:gate|grass|entrance|driveway|pavement)|this side";
export const RESCUE_WAYS =
  "(?:brand-? og rednings|brand|rednings|brandrednings|ambulance|adgangs|flugt)(?:vej|areal|kørsel)(?:en|et|e)?|nødudgang(?:en)?|fire lane";
const WAYS =
  "vende(?:plads|areal|zone)|(?:privat |garage|port)?(?:ind- og ud|ind|ud)kørsel|(?:garage)?port|gågade|bus(?:sluse|bane|lomme)n?|cykelsti|slæbested|busstoppested";
const HOUSE = String.raw`\d{1,3}[a-z]?`;

/** Words that set no terms of their own. */
export const ASIDE_WORDS = [
  // Above a price, it names a tariff and no limit.
  aside(
    "prices",
    `(?:korttids|short[- ](?:stay|term) )park(?:er)?ing(?=[^]{0,60}${MONEY} (?:/|pe?r))`,
  ),
  aside(
    "disc",
    `${mentioned(DISC)}${ON_ARRIVAL}|${lacking(DISC)}|(?:p-)?skivezone|(?:zone med )?tidsbegrænse(?:t|de)(?: område| (?:p-)?pladser)?|(?:tids|p-|parkerings|(?<=s ))begrænsning(?:en)?|(?:kun )?korttids-?(?:parkering|p|plads(?:er)?)|short[- ](?:stay|term)|time[- ]limited`,
  ),
  aside(
    "disc",
    `(?:ved )?(?:tids)?overskridelse(?: af (?:tiden|tidsbegrænsningen))?(?=:? (?:${LEADS_TO} )?(?:${FINE}))`,
  ),
  aside(
    "fine",
    `(?:(?:${BREACH}):? (?:${LEADS_TO} )?(?:${FINE}|(?:p-|parkerings)?afgift|gebyr)|(?:(?:p-|parkerings)?afgift|gebyr) (?:${BREACH})|` +
      `(?:(?:${THEREAFTER}|(?<=(?:skive|overskridelse|tiden|begrænsningen|tilladelse|licens|billet|betaling|registrering):? )${LEADS_TO}) )?(?:${FINE}))${FINE_SUM}(?: (?:${BREACH}))?`,
  ),
  aside(
    "private",
    "privat(?:e|ejet)? (?:(?:p-|parkerings)?(?:område|areal|plads(?:er)?|anlæg|kælder)|grund|gård|ejendom|(?:fælles)?vej|parkering(?! forbudt))|" +
      `private (?:property|land|area|road|parking|car park)|privat p(?![a-z-])|(?:(?:området|pladsen) er|du parkerer på) privat(?:ejet| grund| område)?(?: og)?|${alone(`privat|${OPERATOR}`)}`,
  ),
  aside(
    "pay_code",
    String.raw`(?:(?:${PAY_APPS}[ :-]{0,2})?${PAY_CODE}|${PAY_APPS}(?:[ :-]{0,2}(?:kode|zone|område|nr\.?))?):? ?\d{3,6}`,
  ),
  aside(
    "prices",
    "(?:p-|parkerings|normal|standard|time)?(?:pris(?:en|er|liste)?|takst(?:en|er)?)(?: for parkering|[ ]20\\d\\d(?![ ,.]{0,2}(?:kr|-)))?|koster(?: det)?|costs|prices?|rates?|tariffs?|in[kc]l\\.? (?:moms|vat)|" +
      "fra (?:første|1\\.) minut|minut(?:afregning|takst)|(?:der )?(?:afregnes|betales|afregning) (?:pr\\.?|per) (?:påbegyndt )?minut",
  ),
  aside(
    "prices",
    "(?:(?:alle )?priser(?:ne)? er (?:in[kc]l\\.? moms|i (?:dkk|danske kroner))|" +
      "^(?:rød|grøn|blå|gul|orange) zone|" +
      `(?:(?:mistet |tabt |døgn|dags|uge)billet|(?:uge|måneds|års)(?:kort|abonnement|pris)):? ?${MONEY}(?=[.]?(?:$|\\n[^\\d]*$))|${AT_MOST} ${MONEY} (?:/|pr\\.?|per) (?:uge|måned|week))${AT_PHRASE_END}`,
  ),
  // Without its hours, a night price would be taken to hold always.
  aside(
    "tariff",
    String.raw`(?:sommer|vinter|dag|aften(?:- og nat)?|nat(?:te)?)(?:takst|pris)(?=[^\d\n]{0,24}\d\d?(?:[./]|(?::\d\d)? ?-))`,
  ),
  aside(
    "whole_site",
    "(?:(?:på|for|i) )?(?:begge (?:vej)?sider(?: af (?:vejen|gaden))?|" +
      "hele (?:(?:p-|parkerings)?(?:pladsen|området|arealet|huset|kælderen)|vejen|gaden|gården|torvet|strækningen|zonen)|alle (?:pladser|båse))|" +
      "på (?:(?:denne |dette )(?:p-|parkerings)?(?:plads|område)|(?:p-|parkerings)?(?:pladsen|området))|i (?:zonen|området)|ved ladestander(?:en|ne)|(?:med mindre|hvor ikke|hvis ikke) andet er (?:skiltet|angivet)",
  ),
  aside("event", `(?:${BECAUSE} )?(?:${EVENTS})`),
  aside("reason", `(?:${BECAUSE} )?(?:${WORKS})|${BECAUSE}[ ][a-zæøå]{1,30}${AT_PHRASE_END}`),
  wording(`(?:${BESIDE} )?(?:${RESCUE_WAYS})|keep clear`, {
    kind: "aside",
    topic: "place",
    standing: true,
  }),
  aside(
    "place",
    `(?:(?:også )?(?:${BESIDE}|mellem) (?:hele )?|(?<=gælder )(?:også |hele )?)(?:${SPOTS})(?:(?:${AND})(?:${BESIDE} )?(?:${SPOTS}))?|(?<=(?:forbudt?|tilladt|ingen parkering|gælder) )${BESIDE} ${NAME_WORD}|${WAYS}`,
  ),
  aside(
    "drop_off",
    "(?:kun )?(?:til )?(?:afsætning|af- og på(?:sæt|stig)ning|aflevering)(?: (?:og|/) (?:af)?hentning)?(?: af (?:børn|elever|passagerer))?|" +
      "kys[- ](?:og|&)[- ](?:kør|farvel)|kiss (?:and|&|'?n'?) (?:ride|fly|go|drive)|drop-? off(?: only)?|click (?:&|and) collect|take-? away",
  ),
  aside(
    "bay_count",
    String.raw`(?:de |disse )?(?:1?\d|to|tre|fire|fem|seks) ?(?:(?:yderste|forreste|bageste|nærmeste|første|sidste) )?(?:(?:p-|parkerings)?plads(?:er)?|båse?|vogne|spaces|bays)|(?<=^|\n)\d(?=[ ][a-zæøå-]{2,12}pladser)`,
  ),
  aside(
    "stretch",
    String.raw`mellem (?:skiltene|pilene)|(?:(?:fra skiltet|herfra) )?(?:frem |ind)?til (?:næste )?(?:hjørnet?|sidevej|(?:vej)?kryds(?:et)?|skilt)|(?:ud for|foran) (?:hus)?(?:nr\.?|nummer) ${HOUSE}(?: ?- ?${HOUSE})?|` +
      String.raw`\d{1,3} ?- ?\d{1,3} ?m(?:eter)?|(?:de næste )?\d{1,3} ?meter|(?<=» ?)\d{1,3} ?m|\d{1,3} ?m(?= ?»)`,
  ),
  aside(
    "camera",
    "(?:automatisk )?nummerplade(?:genkendelse|scanning|aflæsning)|(?:video|kamera|tv)-?overvåg(?:ning|et)|kameraparkering|cctv",
  ),
  aside(
    "own_risk",
    "(?:al )?(?:parkering )?(?:sker )?på eget ansvar|(?:park(?:ing)? )?at (?:your )?own risk",
  ),
  aside(
    "name",
    `(?:velkommen til|welcome to|hotel|restaurant|caf[eé]|børnehaven|børnehuset|vuggestuen|pleje(?:hjem(?:met)?|cent(?:er|ret)))[ ]${NAME}|^ved ${NAME_WORD}(?=\\n(?!.*forbud))|${alone("[a-zæøå-]{3,20} kommune")}|` +
      String.raw`(?:(?:(?:takst|p-|parkerings)?(?:zone|område)|(?:p-|parkerings)(?:plads|hus)|etage|niveau|dæk|afsnit)[ ](?:-?\d\d?|[a-z])|p-?(?:\d\d?|${NAME_PARTS}))(?=:|${AT_PHRASE_END})(?![.,:]\d| ${UNITS.any}\b)|` +
      "(?:offentlig |kommunal )?(?:p-|parkerings)(?:plads(?:er)?|hus|kælder|anlæg|område|dæk)|(?:public )?car park|offentlig parkering|public parking",
  ),
  aside(
    "small_print",
    `(?:(?:(?:området|(?:p-)?pladsen|parkeringen) )?(?:kontrolleres|administreres|drives|overvåges) af|` +
      `(?:operated|managed) by|(?:med )?venlig hilsen) ${NAME}|sluk motoren|\\d{2,4} (?:p-|parkerings)?(?:pladser|spaces)|(?<=\\n)(?:politiet|bestyrelsen|havnefogeden|viceværten|administrationen)$|(?:ret til|med forbehold for) (?:pris)?ændringer(?: forbeholdes)?|(?:iht\\.?|jf\\.?|i henhold til) færdselslovens?(?: § \\d{1,3})?|kære (?:kunder?|gæst(?:er)?|bilist|besøgende)|(?:ingen|uden) (?:billet|bomme?)(?=[^]{0,60}(?:nummerplade|kamera))|(?:døgnåben|åbent? (?:alle dage )?(?:hele døgnet|døgnet rundt|hele året|24/7|24 timer(?: i døgnet)?))t?|open 24(?:/7| hours)|` +
      String.raw`(?<=^|[\n.,-] ?)(?:(?:gennemkørsel|cykling|rygning|tomgang|boldspil|bilvask|åben ild|grill|henkastning af affald) ${FORBIDDEN}|no smoking|` +
      `tomgang ${AT_MOST} ${DURATION}|(?:p-skive|(?:p-)?billet) (?:er )?ikke (?:nødvendig|påkrævet)|ingen p-skive(?: nødvendig)?|du behøver ikke (?:at stille )?p-skiven?)`,
  ),
];
