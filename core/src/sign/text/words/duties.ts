import { timeLimit } from "../../duties.ts";
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { AT_MOST, DURATION, minutesOf } from "./quantities.ts";
import { AT_PHRASE_END, BESIDE, ONLY, PARK, duty, wording } from "./wording.ts";

function withDuration(meaningOf: (minutes: number) => WordMeaning) {
  return ([, text]: RegExpExecArray): WordMeaning => {
    const minutes = minutesOf(text!);
    return minutes ? meaningOf(minutes) : UNKNOWN;
  };
}

const readFreePeriod = withDuration((minutes) => ({ kind: "free_period", minutes }));
const readLimit = withDuration((minutes) => duty("limit", timeLimit(minutes)));

/** "Porten holdes fri / Parkering forbudt" frees nothing. */
const UNRESTRICTED = String.raw`fri(?<!hold[^\n]{0,30}) parkering(?! (?:er )?(?:forbudt|ikke))`;
export const FREE = `(?:gratis(?: ?parkering)?|${UNRESTRICTED}|(?:afgifts|betalings|gebyr)frit?(?: parkering)?|uden beregning|free(?: of charge| ?parking)?)`;
export const FORBIDDEN =
  "(?:(?:er |is )?(?:(?:strengt |strictly )?(?:forbudt|prohibited|forbidden)|(?:ikke|ej) tilladt|ikke muligt?|frabedes|not (?:allowed|permitted)))";
export const NO_PARKING =
  `(?:(?:p[- ]?|parkerings )forbud(?:t|s?-?zone)?|ingen p(?:arkering|(?![ -]?[a-zæøå]))|no (?:parking|waiting)|do not park|parken verboten|` +
  `(?:(?:al|enhver)(?: form for)? )?(?:park(?:er)?ing(?: og henstilling)?|henstilling(?: af køretøjer)?) (?:her |(?:er )?midlertidigt )?${FORBIDDEN}|forbud mod parkering|` +
  `(?:(?:her|der|du|man) må|her må (?:du|der|man)) ikke ${PARK}|(?:forbudt|ikke tilladt) at parkere|park[eé]r (?:venligst )?ikke)`;
const STOPPING = "(?:standsning|stop|stopping)";
const OR = "(?:og|eller|/|&|or|and)";
const HALTING = `(?:${STOPPING}(?: ${OR} park(?:er)?ing)?|park(?:er)?ing ${OR} ${STOPPING})`;
const NO_STOPPING =
  `(?:standsnings|stop)(?:- og parkerings)? forbudt?|parkerings- og standsningsforbud|` +
  `(?:al )?${HALTING} ${FORBIDDEN}|(?:ingen|no|forbud mod) ${HALTING}`;
const TEMPORARY = "(?:midlertidigt? |temporary )?";
const CAMPING =
  "(?:camping|campering|teltning|overnatning(?: i (?:bil(?:en|er)?|køretøj(?:et|er)?|autocampere?))?|sleeping)";
const STAY =
  "(?:(?:tilladte? )?(?:p-|parkerings|opholds)?tid(?:en)?|varighed|ophold|stay|parking time|time limit|tidsgrænse)(?: er| is)?:?";
export const NO_LIMIT =
  "(?:(?:uden|ingen) (?:tids)?(?:begrænsning(?:er)?|grænse)|(?:tids)?ubegrænset(?: (?:parkerings)?tid| parkering)?|no (?:time )?limit|unlimited)";
/** The times of "parkering mellem 7 og 9 er forbudt". */
const TIMES = String.raw`[ ](?:mellem|fra|på|i|om|kl|\d)[^\n,]{0,40}(?:\d|dage?|weekenden)[ ]`;
const TRESPASSERS = "(?:uvedkommende|uberettiget|øvrige?|anden|andre|unauthori[sz]ed)";

export const LOADING =
  "(?:(?:af-? ?(?:og|/|&) på|på-? ?(?:og|/|&) af|af)læsning(?: af (?:varer|gods))?|vare(?:ind|ud)?levering|" +
  "vare(?:kørsel|transport)|af-? ?(?:og|/|&) påstigning|loading(?: and unloading)?|deliveries)";

const LOADING_BAY = `(?:${LOADING}(?: zone)?|(?:af)?læsse(?:zone|plads))`;

export const DUTY_WORDS = [
  // Above a ban, or last under one, it names the ground and is no second ban.
  wording(
    `${LOADING_BAY}(?:(?=[\\s,.:-]{1,3}(?:${NO_PARKING}|${NO_STOPPING}))|(?=\\.?$)(?<=forbud[^]{0,80}))`,
    { kind: "aside", topic: "place" },
  ),
  wording(
    `parkering (?:(?:ud )?over|(?:i )?(?:mere|længere) end) (${DURATION}) ${FORBIDDEN}`,
    readLimit,
  ),
  wording(
    `(?:(?:for at |og )?få )?(?:(?:${AT_MOST}|under) )?(${DURATION}) ?(?:parkering )?(?:er )?${FREE}`,
    readFreePeriod,
  ),
  wording(`(${DURATION}) frit?${AT_PHRASE_END}(?=[^]{0,4}[dh]erefter)`, readFreePeriod),
  wording(String.raw`(\d|to|tre) gratis (timer?)`, ([, count, unit]) => {
    const minutes = minutesOf(`${count} ${unit}`);
    return minutes ? { kind: "free_period", minutes } : UNKNOWN;
  }),
  // The genitive shows that the phrase goes on in the next line.
  wording(`(${DURATION})(?<=timers|times|minutters) ${FREE}`, readFreePeriod),
  wording(
    `(?:er |park[eé]r |park |(?:du )?(?:kan|må) (?:du )?${PARK} )?${FREE}(?: at parkere)?(?: her)?(?: (?:i|for) | ?)(?:${AT_MOST} )?(${DURATION})`,
    readFreePeriod,
  ),
  wording(
    `(?:${ONLY} )?(?:i )?(?:${STAY} )?(?:${AT_MOST} )?(?:${STAY} |park(?:er)?ing:? |${PARK} (?:her )?)?(?:i )?(${DURATION})` +
      `(?:[ ](?:${AT_MOST}|limit|only|${STAY})${AT_PHRASE_END})?`,
    readLimit,
  ),
  wording(NO_LIMIT, duty("limit", {})),
  wording(
    `${UNRESTRICTED}|(?<=(?:dage?|weekend|tid|(?:første|1\\.) time):? )frit?${AT_PHRASE_END}|(?:ingen|no) restri[kc]tion(?:er|s)`,
    { ...duty("price", {}), topic: "unrestricted" },
  ),
  wording(
    `(?:er |is |are )?${FREE}|(?:uden|ingen) (?:betaling|(?:p-)?afgift)(?![ :=,-]{0,3} (?:kontrol|bøde))|no (?:parking )?(?:charge|fee)`,
    duty("price", {}),
  ),
  wording(`${TEMPORARY}(?:${NO_STOPPING})`, {
    ...duty("ban", { noParking: true }),
    topic: "no_stopping",
  }),
  wording(
    `(?:al )?${TRESPASSERS} (?:(?:færdsel|(?:ind)?kørsel) og )?${NO_PARKING}|${NO_PARKING} for ${TRESPASSERS}|(?:ingen|no) ${TRESPASSERS} park(?:er)?ing|` +
      `(?:alle )?${TRESPASSERS}(?: køretøjer| biler)?:? (?:må ikke ${PARK}|${FORBIDDEN}|ingen adgang)|(?:ingen adgang|adgang forbudt) for ${TRESPASSERS}`,
    {
      ...duty("ban", { noParking: true }),
      vague: true,
    },
  ),
  wording(
    `${TEMPORARY}(?:totalt? |absolut |generelt )?(?:(?:(?:ind|gennem)?kørsel|${CAMPING}) og )?${NO_PARKING}|` +
      `parkering og ${CAMPING} ${FORBIDDEN}`,
    duty("ban", { noParking: true }),
  ),
  wording(
    `(?=${FORBIDDEN})(?<=(?:parkering|standsning)(?:[ ]${BESIDE}(?:[ ][a-zæøå-]{1,20}){1,4}[ ]|${TIMES}))${FORBIDDEN}|` +
      `(?:natparkering ${FORBIDDEN}|ingen natparkering|no overnight parking)(?=[^]{0,24}\\d ?- ?\\d)(?=[^]{0,24}(?:alle (?:dage|nætter)|every day))`,
    duty("ban", { noParking: true }),
  ),
  wording(`parkering(?=${TIMES}${FORBIDDEN})`, { kind: "filler" }),
  wording(`${LOADING} (?:er )?(?:dog )?(?:tilladt|allowed|permitted)`, {
    ...duty("other", {}),
    topic: "loading",
  }),
  wording(
    `(?:(?:kun|forbeholdt|reserveret)(?: til| for)? |(?!af- og påstig))${LOADING_BAY}(?: only)?`,
    ([note]) => ({ ...duty("ban", { noParking: true, note }), topic: "loading_only" }),
  ),
  wording(
    `${CAMPING}(?: ${OR} ${CAMPING})? ${FORBIDDEN}|${FORBIDDEN} at (?:overnatte|campere)|(?:ingen|no) (?:overnight )?${CAMPING}(?: ${OR} ${CAMPING})?`,
    {
      ...duty("other", {}),
      topic: "camping",
    },
  ),
];
