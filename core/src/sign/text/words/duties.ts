import { timeLimit } from "../../duties.ts";
import { UNKNOWN, type WordMeaning } from "../token.ts";
import { AT_MOST, DURATION, minutesOf } from "./quantities.ts";
import { BESIDE, ONLY, duty, wording } from "./wording.ts";

function withDuration(meaningOf: (minutes: number) => WordMeaning) {
  return ([, text]: RegExpExecArray): WordMeaning => {
    const minutes = minutesOf(text!);
    return minutes ? meaningOf(minutes) : UNKNOWN;
  };
}

const readFreePeriod = withDuration((minutes) => ({ kind: "free_period", minutes }));

export const FREE =
  "(?:gratis(?: ?parkering)?|fri parkering|afgiftsfrit?|free(?: of charge| ?parking)?)";
export const FORBIDDEN =
  "(?:(?:er |is )?(?:(?:strengt )?forbudt|ikke tilladt|prohibited|forbidden|not (?:allowed|permitted)))";
export const NO_PARKING =
  `(?:(?:p[- ]?|parkerings )forbudt?|ingen parkering|no parking|` +
  `(?:al )?park(?:er)?ing ${FORBIDDEN}|(?:her|der) må ikke parkeres)`;
const NO_STOPPING =
  `(?:standsnings|stop)(?:- og parkerings)? forbudt?|no stopping(?: or parking)?|` +
  `(?:al )?(?:standsning(?: og parkering)?|parkering og standsning) ${FORBIDDEN}`;
const TEMPORARY = "(?:midlertidigt? |temporary )?";
const CAMPING = "(?:camping|campering|overnatning)";
const STAY = "(?:(?:p-|parkerings|opholds)tid|stay|parking time|time limit):?";

export const LOADING =
  "(?:af-? ?(?:og|/|&) pålæsning(?: af (?:varer|gods))?|aflæsning|vare(?:ind)?levering|varekørsel|" +
  "af-? ?(?:og|/|&) påstigning|loading(?: and unloading)?|deliveries)";

export const DUTY_WORDS = [
  wording(`(?:${AT_MOST} )?(${DURATION}) ?(?:parkering )?(?:er )?${FREE}`, readFreePeriod),
  // The genitive shows that the phrase goes on in the next line.
  wording(`(${DURATION})(?<=timers|times|minutters) ${FREE}`, readFreePeriod),
  wording(`${FREE}(?: (?:i|for) | ?)(?:${AT_MOST} )?(${DURATION})`, readFreePeriod),
  wording(
    `(?:${ONLY} )?(?:i )?(?:${STAY} )?(?:${AT_MOST} )?(?:${STAY} |parkering )?(${DURATION})`,
    withDuration((minutes) => duty("limit", timeLimit(minutes))),
  ),
  wording("(?:uden|ingen) tidsbegrænsning|(?:tids)?ubegrænset|no time limit", duty("limit", {})),
  wording(
    `(?:er |is |are )?${FREE}|(?:uden|ingen) (?:betaling|(?:p-)?afgift)(?![ :=,-]{0,3} (?:kontrol|bøde))|no (?:parking )?(?:charge|fee)`,
    duty("price", {}),
  ),
  wording(`${TEMPORARY}(?:${NO_STOPPING})`, {
    ...duty("ban", { noParking: true }),
    topic: "no_stopping",
  }),
  wording(
    `${TEMPORARY}(?:(?:al )?uvedkommende )?(?:(?:(?:ind)?kørsel|${CAMPING}) og )?${NO_PARKING}(?: for uvedkommende)?|` +
      `parkering og ${CAMPING} ${FORBIDDEN}`,
    duty("ban", { noParking: true }),
  ),
  wording(
    `(?<=parkering[ ]${BESIDE}[ ][a-zæøå]{3,20}[ ])${FORBIDDEN}`,
    duty("ban", { noParking: true }),
  ),
  wording(`${LOADING} (?:er )?(?:dog )?(?:tilladt|allowed|permitted)`, {
    ...duty("other", {}),
    topic: "loading",
  }),
  wording(
    `(?:(?:kun|forbeholdt|reserveret)(?: til| for)? )?${LOADING}(?: only| zone)?|læssezone`,
    ([note]) => ({ ...duty("ban", { noParking: true, note }), topic: "loading_only" }),
  ),
  wording(`${CAMPING}(?: og ${CAMPING})? ${FORBIDDEN}|` + "(?:ingen|no) (?:camping|overnatning)", {
    ...duty("other", {}),
    topic: "camping",
  }),
];
