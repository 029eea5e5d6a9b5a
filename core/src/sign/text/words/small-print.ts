// Small print is worded too freely for set phrases. It is known by its words instead, in any order:
// a key word of one topic, and otherwise only words that can set no terms beside it.
import type { Condition } from "../../../model/catalogue.ts";
import type { AsideTopic, WordMeaning } from "../token.ts";
import { EVENTS, FINE, RESCUE_WAYS, SPOTS, WORKS } from "./asides.ts";
import { KG_3500 } from "./groups.ts";
import { NAME_PARTS, NAME_WORD, WEB_ADDRESS } from "./names.ts";
import { HOW_TO_PAY, MEANS, PAY_APPS } from "./prices.ts";
import { AT_MOST, DURATION, MONEY, minutesOf } from "./quantities.ts";
import { WORD_END, matcher, shortlist, wholeMatch, type Matcher } from "./wording.ts";

const wordAt = (source: string) => matcher(`(?:${source})${WORD_END}[\\s:/&"'*+-]*`);
/** Danish and English words, with any of their endings. */
const forms = (stems: string) => `(?:${stems})(?:e?(?:[ntr]|rne|ne|de|nde)?s?|e?d|ing(?:en)?)`;
const COMPOUND = "[a-zæøå]{0,14}";

const PHONE = String.raw`(?:\+45 )?(?:\d\d ?){3}\d\d`;

/** None of them denies, excepts, compares, or names a time or a group. */
const plainAt = wordAt(
  "og|samt|i|på|til|for|af|fra|med|ved|via|om|hos|under|at|som|så|når|hvis|er|har|bliver|blive|være|kan|vil|skal|" +
    "bedes|sker|ske|e[nt]|de[nrt]?|denne|dette|disse|d[ui]|di[ngt]|dine|vi|os|vores|sig|her|altid|også|alle|al|" +
    "enhver|venligst|gerne|husk|blot|straks|nemt|hurtigt|p|the|an?|and|in|on|to|of|by|with|from|when|is|are|be|" +
    "will|may|must|can|you|your|we|our|this|these|here|all|any|always|please|remember|" +
    forms(
      "(?:parkerings)?(?:plads|område|areal|anlæg(?:get)?)|bil|køretøj|sted|area|site|premises|car(?: park)?|vehicle",
    ) +
    "|parkerede|parked|kunne|ham|dem|sin|sit|hele|ind|ud|op|frem|tilbage|igen|meget|hver(?! dag)|evt\\.?|m\\.?[mv]\\.?|" +
    forms(
      "fører?|bilist|komme|give?|gøre?|tage?|fore(?:komme|tage|gå)|sørge?|bemærke?|opmærksom|muligt?|eventuel(?:le)?|nærmeste|henhold|ifølge|færdsel(?:slov)?",
    ),
);
const denialAt = wordAt("ikke|ingen|intet|aldrig|undgå|uden|not?|never|don't|without");
const parkingAt = wordAt(forms("park(?:[eé]r)?"));
/** Plain words that do set terms when they stand together. */
const termsAt = wordAt(
  "kun (?:for |til )?(?:bil|køretøj)(?:er)?|(?:cars|vehicles) only|^ved (?:betaling|køb)|^ikke|ingen (?:bil|køretøj|betaling)(?:er)?|skal (?:ryddes|tømmes)|låses|" +
    "^park(?:ering(?: her)? (?:medfører|udløser|koster|vil)|erede)|(?:ren|frit?|ryddet) for (?:bil|køretøj)er|(?:holdes|være) ryddet|" +
    "(?:egen|din|sin|your|own) (?:p-)?(?:bås|plads|bay|space)|registrerede|tilmeldte|registered (?:cars|vehicles)|(?<=(?:registr|tilmeld).{0,40})hos|" +
    // These go on from the line above, and say on what terms it holds.
    "^(?:med(?! venlig)|mod|with)|efter aftale",
);

interface Topic {
  meaning: WordMeaning;
  keys: string;
  words: string;
  /** It may name a place or a firm. */
  names?: boolean;
  /** It may say "ikke" beside a key word, as long as it does not speak of parking too. */
  denies?: boolean;
}

const aside = (topic: AsideTopic): WordMeaning => ({ kind: "aside", topic });
const condition = (name: Condition): WordMeaning => ({ kind: "condition", condition: name });

const DEMAND =
  "kun|udelukkende|må kun|glem ikke|only|" +
  forms(
    "påkræve|påbudt|obligatorisk|nødvendig|kræve|krav|forudsætte|benyt(?:te)?|brug|anvend|require|use|mandatory",
  );
const SHOWN =
  "bag|udefra|" +
  forms(
    "synlig|tydelig|læs(?:bar|elig)?|let|korrekt|rigtig|gyldig|placer|anbring|anbragt|læg(?:ge)?|ligge|forrude|frontrude|instrumentbræt(?:tet)?|display|clearly|visibl[ey]|valid|windscreen|dashboard|place",
  );
const TERMS = forms(
  `(?:parkerings)?(?:reg(?:el|le)|bestemmelse|betingelse|vilkår)|ovenstående|nedenstående|term|condition|rule|regulation`,
);
const BREACH =
  `${TERMS}|heraf|tilfælde|strid|mod|` +
  forms(
    "overtræde(?:lse)?|overhold(?:else|t)?|tilsidesættelse|mangle|ulovlig|fejl(?:parker)?|forkert|brud|medføre|udløse|risiker|resultere?|violat(?:ion|or)|breach|non-compliance|failure|comply|illegally|result|subject",
  );
const FINING =
  `${MONEY}|${AT_MOST}|(?:pr\\.?|per) (?:påbegyndte? )?(?:døgn|dag|day|gang|overtrædelse)|p\\.?t\\.?|` +
  forms(
    "pålægge|pålagt|udstede(?:lse)?|udstedt|opkræve|udgør|koste|give|få|straffe|issue|incur|appl(?:y|ie)|charge",
  );
const TOWING = forms(
  "fjern(?:else)?|(?:bort)?bugser|(?:bort|væk)?slæb(?:ning)?|borttransporter|tow(?:-away)?|remove",
);
const AT_OWNERS_COST = `bort|væk|away|uden varsel|zone|${forms("ejer|fører|egen|regning|risiko|ansvar|owner'?|expense|risk")}`;
const ARRIVAL = `før|inden|efter|senest|before|after|upon|${forms("ankomst|(?:ind|ud)kørse?l|afgang|start|kør|går|forlade|arrival|entry|exit|leav(?:e)?")}`;
const PLATE = forms(
  "nummerplade|registreringsnumme?r|reg\\.? ?nr\\.?|(?:number|licen[cs]e|registration) (?:plate|number)|plate",
);
const DESK = `${WEB_ADDRESS}|${MEANS}|eller|or|${forms("skærm|stander|tablet|ipad|kasse|skranke|indgang|information|hjemmeside|qr(?:-kode)?|screen|entrance|desk|website")}`;
const PAYING = `eller|or|kun|only|inkl\\.?|${forms("modtage|tage|imod|accept(?:er)?|give|retur|køb|penge|defekt|anden(?= automat)|betal|mulig|benyt(?:te)?|brug|hent|download|start|afslut(?:te)?|stop(?:pe)?|find|pris|takst|se|pay(?:ment)?|price|include|given")}`;
const DAY_AND_NIGHT = "hele døgnet|døgnet rundt|dag og nat|24/7|24 timer i døgnet";

/** The first that fits wins. */
const TOPICS: Topic[] = [
  {
    meaning: aside("disc"),
    keys: forms("(?:parkerings|p)?skive|p-ur|dis[ck]"),
    words: `${DEMAND}|${SHOWN}|eller|én|(?<=(?:elektronisk|digital).{0,20})tilladt|${forms("(?:ind)?stil(?:le)?|sæt(?:te)?|sat|vise|ankomst(?:tid(?:spunkt)?)?|elektronisk|manuel|digital|automatisk|accepter|godkendt|set|arrival|time of")}`,
  },
  {
    meaning: aside("trespass"),
    keys: "(?:uvedkommende|uberettige[dt]e?|unauthori[sz]ed)(?=.{0,60}(?:fjern|bugser|slæb|afgift|gebyr|bøde|tow|remov|fine))",
    words: `${TOWING}|${AT_OWNERS_COST}|${FINE}|afgift|${FINING}|${BREACH}|fined`,
  },
  {
    meaning: aside("towing"),
    keys: `(?!fjern${WORD_END})${TOWING}`,
    words: `${AT_OWNERS_COST}|${BREACH}|${FINE}|eller`,
  },
  {
    meaning: aside("fine"),
    keys: `${forms(FINE)}|(?:overtrædelse|violation|manglende|overskridelse)(?=.{0,60}(?:afgift|gebyr|kr|fee|charge|politi))|pålægges(?=.{0,20}afgift)|overtræde(?:lser?|s)|overskrides|overholdes(?<=ikke overholdes|^overholdes)`,
    words: `${BREACH}|${FINING}|${forms("(?:parkerings)?afgift|gebyr|fee|(?:tids)?overskride(?:lse)?|tidsbegrænsning|(?:parkerings)?tid|(?<=manglende )betaling|hæfte|ejer|sende|politianmelde|skive|indstille")}|eller`,
    denies: true,
  },
  {
    meaning: aside("camera"),
    keys: forms(
      `${COMPOUND}(?:overvåg(?:ning)?|kamera(?:kontrol)?|genkendelse|aflæs(?:ning)?)|automatisk(?=.{0,20}(?:nummerplade|registr))|(?<=registreres )automatisk|(?<=nummerplade.{0,12})scanne|camera|cctv|anpr|surveillance|recognition`,
    ),
    words: `${PLATE}|${ARRIVAL}|${DAY_AND_NIGHT}|tv|video|ind|${forms("(?:parkerings)?tid|(?:nummerplade)?registrer|scanne|automati(?:sk|c)|operation|use|monitor")}`,
  },
  {
    meaning: HOW_TO_PAY,
    keys: forms("(?:forud)?betal|(?:parkerings)?billet(?:te)?|pay(?:ment)?|ticket"),
    words:
      `(?:inden(?: for)?|senest|within) ${DURATION}|op til ${DURATION}(?= efter)|${DEMAND}|${SHOWN}|${ARRIVAL}|${DESK}|` +
      `forud|bagud|enten|advance|${forms("parkeringens|begyndelse|køb|træk(?:ke)?|(?:ind)?løs|foretage|foregå|nærmeste|automatisk|scan|buy|purchase|us")}`,
  },
  {
    meaning: condition("registration"),
    keys: forms(
      "(?:nummerplade|gæste)?registr[eé]r|(?:ind)?tast(?:ning)?|tilmeld|regist(?:er|ration)|enter",
    ),
    words: `${DEMAND}|${PLATE}|${ARRIVAL}|${DESK}|ind|inde|digitalt?|(?:gæster|kunder|besøgende|patienter|guests|visitors)(?= (?:skal|bedes|must))`,
    names: true,
  },
  {
    meaning: aside("app"),
    keys: `${forms("app|online|mobil")}|${PAY_APPS}`,
    words: `${MEANS}|${PAYING}`,
  },
  {
    meaning: aside("paying"),
    keys: `${MEANS}|${forms("betal|billet(?:te)?(?=.* køb)|kontant(?:løs|betaling)?|kortbetaling|byttepenge|kvittering|moms|cash(?:less)?|vat|change")}`,
    words: PAYING,
    denies: true,
    names: true,
  },
  {
    meaning: aside("permit"),
    keys: `${COMPOUND}(?:tilladelse|licens|kort)(?:e?n|et)|${COMPOUND}(?:tilladelse|licens|kort)(?:e?r)?(?= (?:kan |fås|udlever|udsted|køb|hent|bestil))|permits?(?= (?:must|available))`,
    words: `${SHOWN}|${DESK}|${forms("få|køb|hent|bestille|udlever|udstede|søge|henvendelse|vicevært|administrat(?:ion|or)|available")}`,
    names: true,
  },
  {
    meaning: condition("marked_bays"),
    keys: forms(
      "(?:parkerings)?bås|(?:af|op)mærk(?:ning)?|marker|optegn|(?:af|op)str[ie][bg](?:ning)?|streg|bay|mark|line",
    ),
    words: `${DEMAND}|inden ?for|inde|hele|én|pr\\.?|within|inside|${forms("hold|placer|stå|felt|hvid|hjul|anvist|dertil|indrette|space|keep")}`,
  },
  {
    meaning: condition("charging"),
    keys: forms(
      "(?:op)?ladning|(?:færdig)?oplade|lade[rs]|ladekabe?l|tilslutte|flyt|charging|plugged",
    ),
    words: `${DEMAND}|mens|så længe|efter|gang|while|${forms("aktiv|igangværende|flyt(?:te)?|fjern|endt|afslutte|færdig|fuld|kabe?l|lade(?:stander|station|boks)|move|complete|finish")}`,
  },
  {
    meaning: aside("own_risk"),
    keys: forms(
      `${COMPOUND}ansvar(?:lig)?|hæfte|risiko|tyveri|værdi(?:genstand|er)|lås(?!t)|liab(?:le|ility)|responsib(?:le|ility)|risk|valuable|lock(?!ed)`,
    ),
    words: `eller|or|do|eget|egen|own|${forms("påtage|fralægge|fraskrive|tage?|skade|hærværk|indbrud|oversvømmelse|højvande|nedfald|tab|bortkomst|indhold|ejendele|genstand|efterlad(?:t)?|tøm(?:me)?|synlig|ejer|udlejer|eventuel(?:le)?|accept|take|theft|damage|loss|leave|owner'?|management")}`,
    denies: true,
    names: true,
  },
  {
    meaning: aside("vehicle_size"),
    keys: `${forms(`${COMPOUND}(?:højde|længde|bredde)(?:begrænsning|grænse)?|height|headroom|clearance`)}|(?<=(?:ma[xk]|højst|til|under).{0,24})${KG_3500}`,
    words: String.raw`${AT_MOST}|fri|tilladt|(?:total)?vægt|limit|weight|\d(?:[.,]\d\d?)? ?m(?:eter)?|\d{3} ?cm`,
  },
  {
    meaning: aside("drop_off"),
    keys: forms(
      "afsætning(?:splads|szone)?|aflevering|(?:af)?hentning|opsamling|hente|bringe|drop|pick",
    ),
    words: `off|up|zone|${forms("børn|elev|passager|patient|rejsende|vare|pakke|kort|hurtig")}`,
    names: true,
  },
  {
    meaning: { kind: "aside", topic: "place", standing: true },
    keys: `${RESCUE_WAYS}|${forms(`friholde?|friholdt|blok[eé]r|spær(?:re)?|opmarch${COMPOUND}|(?:ind|ud|gennem)kørse?l|passage|udrykning(?:skøretøj)?|access|emergency|driveway|block`)}|(?<=hold.{0,30})frit?`,
    words: `${SPOTS}|${DAY_AND_NIGHT}|frit?|må|hensyn|do|${forms("hold|benytte|bruge|adgang|brandbil|brandvæsen|ambulance|redningskøretøj|renovation|skraldebil|keep|clear|exit|gate")}`,
    denies: true,
    names: true,
  },
  {
    meaning: aside("reason"),
    keys: forms(WORKS),
    words: `pga\\.?|grund|grundet|forbindelse|anledning|hensyn|${COMPOUND}(?:ledning|kabler|belægning|rør)(?:er)?|due`,
    names: true,
  },
  { meaning: aside("event"), keys: forms(EVENTS), words: "anledning|forbindelse", names: true },
  {
    meaning: aside("facing"),
    keys: forms("skråparker|bak(?:ke)?|front|udstødning"),
    words: `mod|${forms("mur|bås|bygning|facade")}`,
  },
  {
    // House rules.
    meaning: aside("small_print"),
    keys: forms(
      `sne${COMPOUND}|glat${COMPOUND}|salte|vintervedligehold|affald${COMPOUND}|skrald(?:espand)?|ren|ryd(?:de)?|hund|støj|ro|musik|motor|tomgang|toilet(?:te)?|elevator`,
    ),
    words: `eller|op|efter|${forms("hold|pæn|tage?|smid|henkast|benyt|brug|sluk(?:ke)?|føre|snor|hjem|høj|unødig|find|nabo|hensyn")}`,
    denies: true,
  },
  {
    meaning: aside("small_print"),
    keys:
      `${TERMS}|${PHONE}|${WEB_ADDRESS}|\\d\\d? ?km(?:/[th])?|` +
      forms(
        `tak|velkommen|hilsen|mvh|glæde|pas på|ensrette|persondata(?:politik)?|privatlivspolitik|abonnement(?= kan)|gensyn|god (?:dag|tur|fornøjelse)|hensyn|forsigtig|langsom|skridt(?:gang|hastighed)|spørgsmål|kundeservice|klage|(?:parkerings)?info(?:rmation)?|færdselslov|privatretlig|(?:parkerings)?(?:kontrol(?:ler)?|vagt)|patrulje(?:r)?|håndhæve|administrer|drive|thank|welcome|question|enforce(?:ment)?`,
      ),
    words:
      `${DAY_AND_NIGHT}|${AT_MOST}(?= (?:hastighed|\\d+ ?km))|fordi|forhånd|igen|mere|yderligere(?= info)|eller|efter|henhold|iht\\.?|jf\\.?|tlf\\.?|cvr(?:[- ]nr\\.?)?|tel\\.?|a/s|` +
      forms(
        "accept(?:er)?|følgende|gælde|indgå|aftale|almindelig|generel(?:le)?|fuld|se|læs|find|ring|skriv|rette|telefon|mail|hjemmeside|venlig|besøg|hjælp|forståelse|handle|vis|tage?|kør|indkøb|køb|mod|dagligt?|(?<=hensyn til )beboer|nabo|fodgænger|gående|legende|børn|henvendelse|kontakt|contact|hastighed|foretage|udføre|føre|jævnlig|løbende|regelmæssig|apply|agree|following|see|visit|call|slowly|carefully",
      ),
    names: true,
  },
];

const nameAt = wordAt(NAME_WORD);

/** The kinds of word in a text. None unless each of its words is of one of these kinds. */
function kindsIn(text: string, kindsAt: (text: string, at: number) => Matcher[]): Matcher[] {
  const met: Matcher[] = [];
  for (let at = 0; at < text.length;) {
    let word: RegExpExecArray | null = null;
    const kind = kindsAt(text, at).find((matchAt) => (word = matchAt(text, at)));
    if (!kind) return [];
    met.push(kind, ...(parkingAt(text, at) ? [parkingAt] : []));
    at += word![0].length;
  }
  return met;
}

const READERS = TOPICS.map(({ meaning, keys, words, names, denies }) => {
  const keyAt = wordAt(keys);
  const kindsAt = shortlist([
    termsAt,
    keyAt,
    wordAt(words),
    plainAt,
    denialAt,
    parkingAt,
    ...(names ? [nameAt] : []),
  ]);
  const mentions = matcher(`[^]*?(?<![a-zæøå])(?:${keys})`);
  function fits(text: string): boolean {
    if (!mentions(text, 0)) return false;
    const met = kindsIn(text, kindsAt);
    const mayDeny = (at: number) =>
      denies && !met.includes(parkingAt) && [met[at - 1], met[at + 1]].includes(keyAt);
    const setsTerms = (kind: Matcher, at: number) =>
      kind === termsAt || (kind === denialAt && !mayDeny(at));
    return met.includes(keyAt) && !met.some(setsTerms);
  }
  return { meaning, fits };
});

const besideNameAt = wordAt(
  `${NAME_PARTS}|velkommen (?:til|i|hos|på)|welcome to|ved|på|og|the|park(?:er)?ing|(?:p-|parkerings)?plads(?:en)?|car park|` +
    String.raw`(?:niveau|etage|dæk|plan|level|afsnit|indgang) -?[a-z\d]|p(?:-zone)?|(?<![\d-])p?\d{1,3}(?!\d| ?- ?\d)`,
);

/** "Hotellets parkering" is not for everyone. */
const namesAnOwner = matcher("[^]*?(?:ens|ets|nes) (?:p-|parkering|plads)");

const isName = (text: string) =>
  !namesAnOwner(text, 0) && kindsIn(text, () => [nameAt, besideNameAt]).includes(nameAt);

/** The rest of "betal inden / 48 timer" is in the next line. */
const goesOn = wholeMatch(
  "[^]*[ ](?:inden|senest|efter|før|uden|under|for|til|med|ved|på|kun|within|after)[ ]?",
);

const speaksOfPaying = matcher(String.raw`[^]*?(?:betal|billet|\bpay|\bkøb(?:es?)?\b|${PAY_APPS})`);
const deadlineIn = matcher(`[^]*?(?:inden(?: for)?|senest|within|op til) (${DURATION})${WORD_END}`);

/** What a whole phrase in lower case is about. Nothing if it is no small print. */
export function gistOf(text: string): WordMeaning[] {
  if (goesOn(text)) return [];
  if (isName(text)) return [aside("name")];
  const meaning = READERS.find(({ fits }) => fits(text))?.meaning;
  if (!meaning) return [];
  if (meaning.kind === "duty") {
    const deadline = deadlineIn(text, 0)?.[1];
    return [{ ...meaning, withinMinutes: deadline ? minutesOf(deadline) : null }];
  }
  // Whatever else it is about, it then makes sense only beside a price.
  const isAboutPaying = meaning.kind === "aside" && ["app", "paying"].includes(meaning.topic);
  return !isAboutPaying && speaksOfPaying(text, 0) ? [meaning, aside("paying")] : [meaning];
}
