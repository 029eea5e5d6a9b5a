import { UNKNOWN, excepts, isAboutTime, isBreak, isCharge, isDiscount } from "./token.ts";
import { isLineBreak, meansAlways, reread, sparesVehicles, statesTerms } from "./token.ts";
import { unclear, type Token } from "./token.ts";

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

const isAside = (token?: Token) => token?.kind === "aside";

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

/** Whether dropping a filler could change what the words around it are for. Nearest words first. */
const MATTERS = {
  // "P-forbud 7-9 og på vendepladsen" is two bans.
  and: (before: Token[], after: Token[]) =>
    addsTimes(before, after) ||
    [isAboutTime, isAside].every((test) => [before[0], after[0]].some(test)),
  // "P-forbud inkl. lørdag 8-14" is not for Saturday alone, so days can only be added to days.
  including: (before: Token[], after: Token[]) =>
    nearestWords(before, after).some((word) => word?.kind !== "days"),
  // "Også søndag" adds nothing to what holds every day.
  every_day: (before: Token[], after: Token[]) =>
    after.some(isAboutTime) ||
    (before.some(isAboutTime) && !before.some((it) => meansAlways([it]))),
  // In "P-forbud, parkering 18-7", the hours are not the ban's. Under a price, "pendlerparkering 30 kr
  // pr. dag" is not its maximum.
  parking(before: Token[], after: Token[]) {
    const words = after.filter((token) => !isBreak(token));
    if (before.some(isCharge) && isDiscount(words[0])) return true;
    if (nearestWords(...[before, after].filter(([next]) => !isLineBreak(next))).some(bansOthers))
      return true;
    const beyondTimes = [before, [before[0], after[0]].some(isAboutTime) ? after : words].map(
      (side) => side.find((token) => !isAboutTime(token)),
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
  // "7-11: undtaget varelevering" gives the exception's hours.
  colon: (before: Token[], after: Token[]) =>
    isAboutTime(before[0]) && after[0]?.kind === "exception",
};

/** The comma of "lørdag, søndag" and the dash of "søndag - gratis" end no phrase. */
function isIdleBreak(token: Token, at: number, words: Token[]): boolean {
  if (token.kind !== "break" || token.lineBreak || !isAboutTime(words[at - 1])) return false;
  const start = words.slice(0, at).findLastIndex((word) => !isAboutTime(word));
  if (token.dash) return start === -1 || isLineBreak(words[start]);
  const isOneDay = (it: Token) => it.kind === "days" && it.days.filter((day) => day < 8).length < 2;
  if (words[at + 1]?.kind !== "days" || !isOneDay(words[at - 1]!)) return false;
  // After hours, the list must end the line: "8-10 mandag, fredag 12-14" is none.
  const beyond = words
    .slice(at)
    .find((it) => it.kind !== "days" && (!isBreak(it) || isLineBreak(it)));
  return !beyond || isBreak(beyond) || words.slice(start + 1, at).every(isOneDay);
}

export function withoutFillers(tokens: Token[]): Token[] {
  const words = tokens.filter(({ kind }) => kind !== "filler");
  const kept: Token[] = [];
  let at = 0;
  for (const token of tokens) {
    if (token.kind !== "filler") {
      if (!isIdleBreak(token, at++, words)) kept.push(token);
    } else if (token.sense) {
      const before = words.slice(Math.max(0, at - REACH), at).reverse();
      if (!MATTERS[token.sense](before, words.slice(at, at + REACH))) continue;
      // "Tilladt" puts the figures of its phrase in doubt, as well as its times.
      kept.push(token.sense === "allowed" ? reread(token, UNKNOWN) : unclear(token));
    }
  }
  return kept;
}
