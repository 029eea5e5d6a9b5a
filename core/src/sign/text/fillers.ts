import {
  UNKNOWN,
  areLimitAndPrice,
  excepts,
  isAboutTime,
  isBreak,
  isCharge,
  isDiscount,
  isLineBreak,
  namesDays,
  reread,
  sparesVehicles,
  statesTerms,
  unclear,
} from "./token.ts";
import type { Token } from "./token.ts";

/** How many words to either side can bear on a filler. */
const REACH = 12;

function permitsParking(token?: Token): boolean {
  if (token?.kind === "duty") return !token.terms.noParking || Boolean(token.terms.reservedFor);
  if (token?.kind === "aside") return token.topic === "disc";
  return statesTerms(token) || token?.kind === "condition";
}

/** In "parkering og camping forbudt", such a ban is ours as well. */
const bansOthers = (token?: Token) =>
  token?.kind === "duty" &&
  (token.topic === "camping" ||
    (!permitsParking(token) && !token.terms.note && sparesVehicles(token.terms)));

const areLoneDays = (side: Token[]) =>
  side[0]?.kind === "days" && side.find(({ kind }) => kind !== "days")?.kind !== "hours";

const nearestWords = (...sides: Token[][]) =>
  sides.map((side) => side.find((token) => !isBreak(token)));

function addsDates(before: Token[], after: Token[]): boolean {
  const words = nearestWords(before, after);
  return words.every(isAboutTime) && words.some((word) => word?.kind === "dates");
}

/** In "7-9 samt lørdag", the hours are not Saturday's, and "søndag og juli" is not July's Sundays. */
const addsTimes = (before: Token[], after: Token[]) =>
  addsDates(before, after) ||
  (before[0]?.kind === "hours" && areLoneDays(after)) ||
  (after[0]?.kind === "hours" && areLoneDays(before));

/** Whether times on one side run on to a duty that would take them from the one on the other. */
function wouldLoseTimes(timed: Token[], other: Token[]): boolean {
  const duties = [timed.find((token) => !isAboutTime(token)), other[0]];
  const isExact = (token?: Token) => statesTerms(token) && !(token?.kind === "duty" && token.vague);
  return isAboutTime(timed[0]) && duties.every(isExact);
}

/** Whether dropping a filler could change what the words around it are for. Nearest words first. */
const MATTERS = {
  and: addsTimes,
  // "P-forbud inkl. weekend" is not for the weekend alone, so days can only be added to days.
  including: (before: Token[], after: Token[]) =>
    nearestWords(before, after).some((word) => word?.kind !== "days"),
  // In "P-forbud, parkering 18-7", the hours are not the ban's. Under a price, "pendlerparkering 30 kr
  // pr. dag" is not its maximum.
  parking(before: Token[], after: Token[]) {
    const words = after.filter((token) => !isBreak(token));
    if (before.some(isCharge) && isDiscount(words[0])) return true;
    if (nearestWords(...[before, after].filter(([next]) => !isLineBreak(next))).some(bansOthers))
      return true;
    const beyondTimes = [before, isAboutTime(before[0]) ? after : words].map((side) =>
      side.find((token) => !isAboutTime(token)),
    );
    return [before[0], words[0]].some(isAboutTime) && !beyondTimes.some(permitsParking);
  },
  // "Parkering tilladt 8-18" does not say what holds at other times, and what is excepted from
  // "tilladt i 2 timer" may not be allowed at all.
  allowed(before: Token[], after: Token[]) {
    const next = isAboutTime(before[0]) ? after[0] : after.find((token) => !isBreak(token));
    const later = after.find((token) => token !== next && (statesTerms(token) || excepts(token)));
    return ![before[0], next].some(permitsParking) || (later !== undefined && excepts(later));
  },
  // In "betaling hele året, juli 20 kr/t", the other months are not free.
  all_year: (before: Token[], after: Token[]) =>
    [...before, ...after].some(({ kind }) => kind === "dates"),
  // The hours are the limit's in "P-forbud - 8-18 2 timer", and the price's alone in
  // "3 timer - betaling 8-18". "1. juni -" has no end.
  divider: (before: Token[], after: Token[]) =>
    wouldLoseTimes(after, before) ||
    (areLimitAndPrice(before[0], after[0]) && isAboutTime(after[1])) ||
    (namesDays(before[0]) && (!after[0] || isBreak(after[0]))),
  // They may be in "P-forbud 8-18: 2 timer" too.
  colon: wouldLoseTimes,
};

/** Where these matter, the figures of their phrase are in doubt as well as its times. */
const CHANGES_TERMS = ["allowed", "divider", "colon"];

export function withoutFillers(tokens: Token[]): Token[] {
  const words = tokens.filter(({ kind }) => kind !== "filler");
  let passed = 0;
  return tokens.flatMap((token) => {
    if (token.kind !== "filler") return words[passed++]!;
    if (!token.sense) return [];
    const before = words.slice(Math.max(0, passed - REACH), passed).reverse();
    if (!MATTERS[token.sense](before, words.slice(passed, passed + REACH))) return [];
    return CHANGES_TERMS.includes(token.sense) ? reread(token, UNKNOWN) : unclear(token);
  });
}
