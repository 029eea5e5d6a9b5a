import { MONDAY_TO_FRIDAY, RULE_DAYS, type RuleDay } from "../../model/catalogue.ts";
import { DAY_MINUTES } from "../../time/instant.ts";
import { UNKNOWN, wording, type WordMeaning } from "./token.ts";

const DAY_STEMS = ["man", "tir", "ons", "tor", "fre", "lør", "søn"];
const DAY = String.raw`(man|tirs?|ons|tors?|fre|lør|søn)(?:dage?|d?\.)?`;
const TO = "(?: ?- ?| til (?:og med )?)";
const CLOCK = String.raw`(?:kl(?:okken|\.)? ?)?(\d\d?)(?:[.:](\d\d))?(?!\d)`;

/** Signs treat holidays as Sundays. */
function daysFromTo(firstName: string, lastName = firstName): WordMeaning {
  const [first, last] = [firstName, lastName].map((name) =>
    DAY_STEMS.indexOf(name.slice(0, 3).toLowerCase()),
  ) as [number, number];
  const length = ((last - first + 7) % 7) + 1;
  const days = Array.from({ length }, (_, step) => (((first + step) % 7) + 1) as RuleDay);
  return { kind: "days", days: days.includes(7) ? [...days, 8] : days };
}

function readHours([text, fromHour, fromMinute, toHour, toMinute]: RegExpExecArray): WordMeaning {
  const minutes = [Number(fromMinute ?? 0), Number(toMinute ?? 0)] as const;
  const start = Number(fromHour) * 60 + minutes[0];
  const end = Number(toHour) * 60 + minutes[1];
  const onTheClock = Math.max(...minutes) < 60 && start < DAY_MINUTES - 1 && end <= DAY_MINUTES;
  // "01.05-15.09" is as likely a season as a time of day.
  const mayBeDates = !text.includes(":") && minutes.every((month) => month >= 1 && month <= 12);
  if (!onTheClock || mayBeDates || start === end) return UNKNOWN;
  return { kind: "hours", start, end: end === 0 || end === DAY_MINUTES - 1 ? DAY_MINUTES : end };
}

export const TIME_WORDS = [
  wording(`(?:fra )?${CLOCK}${TO}${CLOCK}`, readHours),
  wording(`mellem ${CLOCK}(?: og |${TO})${CLOCK}`, readHours),
  wording("hele døgnet|døgnet rundt", {
    kind: "hours",
    start: 0,
    end: DAY_MINUTES,
    roundTheClock: true,
  }),
  wording("(?:al |alle )?øvrige? tid(?:er|spunkter)?|resten af tiden", { kind: "other_times" }),
  wording("alle (?:ugens )?dage|hver dag|dagligt?|hele ugen", {
    kind: "days",
    days: [...RULE_DAYS],
  }),
  wording(String.raw`(?:alle )?hverd(?:age?|\.)`, { kind: "days", days: MONDAY_TO_FRIDAY }),
  wording("weekend(?:en|er)?", { kind: "days", days: [6, 7, 8] }),
  wording(String.raw`helligd(?:age?|\.)`, { kind: "days", days: [8] }),
  // "man-ons-fre" may be a list.
  wording(`${DAY}-${DAY}-${DAY}`, UNKNOWN),
  wording(`(?:fra )?${DAY}${TO}${DAY}`, ([, first, last]) => daysFromTo(first!, last)),
  wording(DAY, ([, name]) => daysFromTo(name!)),
];
