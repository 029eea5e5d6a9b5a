import type { AsideTopic } from "../token.ts";
import { SHOP } from "./groups.ts";
import { PAY_APPS } from "./prices.ts";
import { MONEY, THEREAFTER } from "./quantities.ts";
import { AT_PHRASE_END, BESIDE, NAME, mentioned, wording } from "./wording.ts";

const aside = (topic: AsideTopic, source: string) => wording(source, { kind: "aside", topic });

const DISC =
  "(?:(?:med|brug|benyt|anvend|(?:ind)?stil(?:le)?|sæt(?:te)?|display|with|use|set) )?(?:din |a |your )?" +
  "(?:korrekt (?:ind)?stillet )?(?:(?:p-? |parkerings)skiven?|(?:parking )?dis[ck])";
const ON_ARRIVAL =
  "(?: (?:korrekt )?(?:ved (?:ankomst|parkering(?:ens (?:start|begyndelse))?)|på ankomsttid(?:en|spunktet)|on arrival))?";

const TERMS =
  "(?:(?:parkerings)?(?:regler|bestemmelser|betingelser)(?:ne)?|vilkår(?:ene)?|ovenstående)";
const BREACH = `(?:ved )?(?:overtrædelser?|manglende overholdelse)(?: af ${TERMS})?|(?:ved )?ulovlig parkering`;
const LEADS_TO =
  "(?:kan |vil )?(?:medfører?|udløser?|koster|pålægges|udstedes|opkræves)(?: der)?(?: en)?";
const FINE = "kontrol(?:afgift|gebyr)|bøde|(?:control|penalty) (?:fee|charge)|(?:parking )?fine";
const FINE_SUM = String.raw`(?:(?: på| of|:)? ${MONEY}(?: (?:pr\.?|per|/) (?:påbegyndt )?(?:døgn|dag|day))?)?`;

const alone = (source: string) => String.raw`(?<=^|\n)(?:${source})(?=\n|$)`;
const OPERATOR =
  "(?:q-? park|apcoa|euro park|one park|park zone|city parkeringsservice)(?: parking)?(?: a/s)?";

const PAY_CODE = String.raw`(?:(?:område|zone|p-)(?:kode|nr\.?|nummer)|(?:area|zone) code)`;

const BECAUSE = String.raw`(?:pga\.?|på grund af|grundet|af hensyn til|due to)`;
const WORKS =
  "(?:gade)?fejning|snerydning|vintertjeneste|renhold(?:else)?|rengøring|vejarbejde|byggeri|" +
  "(?:asfalt|kloak|grave|lednings|kran)arbejde|(?:træ)?beskæring|(?:affalds|container)?tømning|" +
  "flytning|torve(?:dage?|handel)|marked(?:sdage?)?|arrangement|street cleaning|road works";
const SPOTS =
  "port(?:en)?|(?:ind|ud)kørse?l(?:en)?|garage(?:n|rne)?|indgang(?:en)?|vendeplads(?:en)?|" +
  "rabat(?:ten)?|fortov(?:et)?|græs(?:set|areal(?:et|er(?:ne)?)?|plænen)?|gården|kørebanen|vejen|området|pladsen|" +
  "kantsten(?:en)?|cykelsti(?:en)?|container(?:en|ne)|rampen|bygningen|facaden|kajen|stranden|" +
  "denne side(?: af vejen)?";
const RESCUE_WAYS =
  "(?:brand|rednings|brandrednings|ambulance|adgangs|flugt)(?:vej|areal|kørsel)|nødudgang|fire lane";
const WAYS = "vendeplads|(?:ind- og ud|ind|ud)kørsel";

/** Words that set no terms of their own. */
export const ASIDE_WORDS = [
  aside("disc", `${mentioned(DISC)}${ON_ARRIVAL}|tidsbegræns(?:et|ning)|korttids-?parkering`),
  aside(
    "disc",
    `(?:ved )?(?:manglende p-skive|(?:tids)?overskridelse(?: af (?:tiden|tidsbegrænsningen))?)(?=:? (?:${LEADS_TO} )?(?:${FINE}))`,
  ),
  aside(
    "fine",
    `(?:(?:${BREACH}):? (?:${LEADS_TO} )?(?:${FINE}|(?:p-|parkerings)?afgift|gebyr)|` +
      `(?:(?:${THEREAFTER}|(?<=(?:skive|overskridelse|tiden|begrænsningen):? )${LEADS_TO}) )?(?:${FINE}))${FINE_SUM}(?: (?:${BREACH}))?`,
  ),
  aside(
    "private",
    "privat (?:(?:parkerings)?(?:område|areal)|grund|ejendom|(?:fælles)?vej|(?:p-|parkerings)plads|parkering(?! forbudt))|" +
      `private (?:property|land|area|parking|car park)|${alone(`privat|${OPERATOR}`)}`,
  ),
  aside(
    "pay_code",
    String.raw`(?:(?:${PAY_APPS}[ :-]{0,2})?${PAY_CODE}|${PAY_APPS}(?:[ -]?kode)?):? ?\d{3,6}`,
  ),
  aside(
    "prices",
    "(?:p-|parkerings|normal)?(?:pris(?:er|liste)?|takst(?:er)?)|(?:det )?koster|costs|prices?|rates?|inkl\\.? moms|" +
      "minut(?:afregning|takst)|(?:der )?(?:afregnes|betales|afregning) (?:pr\\.?|per) (?:påbegyndt )?minut",
  ),
  aside(
    "prices",
    "(?:(?:alle )?priser(?:ne)? er in[kc]l\\.? moms|se (?:priser|takster) (?:på|i) (?:automaten|appen)|" +
      "^(?:rød|grøn|blå|gul|orange) zone|automaten (?:modtager|tager) ikke (?:kontanter|mønter|sedler)|" +
      `(?:(?:mistet |tabt |døgn|dags|uge)billet|(?:uge|måneds|års)kort):? ?${MONEY}(?=[.]?$))${AT_PHRASE_END}`,
  ),
  // Without its hours, a night price would be taken to hold always.
  aside(
    "prices",
    String.raw`(?:dag|aften|nat)(?:takst|pris)(?=[^\d\n]{0,24}\d\d?(?:[.:]\d\d)? ?-)`,
  ),
  aside(
    "towing",
    "(?:(?:uvedkommende|ulovligt parkerede) )?(?:køretøjer|biler) (?:kan |vil )?(?:blive )?" +
      "(?:fjerne[st]|bortbugsere[st]|bugsere[st] (?:væk|bort))(?: (?:for|på) ejer(?:en)?s regning(?: og risiko)?)?|" +
      "(?:unauthori[sz]ed )?(?:vehicles|cars) (?:will|may) be (?:towed(?: away)?|removed)",
  ),
  aside(
    "whole_site",
    "(?:(?:på|for|i) )?(?:begge (?:vej)?sider(?: af (?:vejen|gaden))?|" +
      "hele (?:(?:p-|parkerings)?(?:pladsen|området|arealet|huset|kælderen)|vejen|gaden|gården|torvet|strækningen|zonen))",
  ),
  aside("reason", `(?:${BECAUSE} )?(?:${WORKS})|${BECAUSE}[ ][a-zæøå]{1,30}${AT_PHRASE_END}`),
  wording(
    `(?:${RESCUE_WAYS}|${WAYS}|${SPOTS})(?: ?[-:,])? (?:skal |bedes )?(?:holde?[st] fri|friholde?[st])|` +
      `${RESCUE_WAYS}|keep clear`,
    { kind: "aside", topic: "place", standing: true },
  ),
  aside(
    "place",
    `(?:(?:også )?${BESIDE} |(?<=gælder )(?:også )?)(?:${SPOTS})|mellem skiltene|${WAYS}`,
  ),
  aside(
    "drop_off",
    "(?:kun )?(?:til )?(?:afsætning|af- og påsætning|aflevering)(?: (?:og|/) afhentning)?(?: af (?:børn|elever|passagerer))?|" +
      "kys (?:og|&) kør|kiss (?:and|&) (?:ride|fly)|drop-? off(?: only)?",
  ),
  aside("bay_count", String.raw`\d{1,3} ?(?:(?:p-)?pladser|plads|båse|spaces|bays)`),
  aside(
    "camera",
    "(?:automatisk )?nummerplade(?:genkendelse|scanning|aflæsning)|(?:video|kamera|tv)-?overvåg(?:ning|et)|kameraparkering|cctv",
  ),
  aside(
    "own_risk",
    "(?:al )?(?:parkering )?(?:sker )?på eget ansvar|(?:park(?:ing)? )?at (?:your )?own risk",
  ),
  aside(
    "small_print",
    `(?:velkommen til|welcome to|(?:(?:området|(?:p-)?pladsen|parkeringen) )?` +
      `(?:kontrolleres|administreres|drives|overvåges) af|(?:operated|managed) by) ${NAME}|` +
      alone(`${SHOP}|[a-zæøå-]{3,20} kommune`),
  ),
  aside(
    "small_print",
    `velkommen|welcome|tak(?: for (?:hjælpen|besøget))?|thank you|(?:med )?venlig hilsen ${NAME}|` +
      "sluk motoren|" +
      String.raw`www\.[a-z-]{1,30}\.(?:dk|com)|(?:kundeservice:? )?tlf[.:]{0,2} (?:\d\d ?){3}\d\d`,
  ),
];
