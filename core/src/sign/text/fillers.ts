import { UNKNOWN, isAboutTime, isBreak, reread, statesTerms, unclear } from "./token.ts";
import type { Token } from "./token.ts";

/** How many words to either side can bear on a filler. */
const REACH = 12;

function permitsParking(token?: Token): boolean {
  if (token?.kind === "duty") return !token.terms.noParking || Boolean(token.terms.reservedFor);
  if (token?.kind === "aside") return token.topic === "disc";
  return statesTerms(token) || token?.kind === "condition";
}

const areLoneDays = (side: Token[]) =>
  side[0]?.kind === "days" && side.find(({ kind }) => kind !== "days")?.kind !== "hours";

const nearestWords = (...sides: Token[][]) =>
  sides.map((side) => side.find((token) => !isBreak(token)));

function addsDates(before: Token[], after: Token[]): boolean {
  const words = nearestWords(before, after);
  return words.every(isAboutTime) && words.some((word) => word?.kind === "dates");
}

/** Whether dropping a filler could change what the times around it are for. Nearest words first. */
const MATTERS = {
  // In "7-9 samt lørdag", the hours are not Saturday's, and "søndag og juli" is not July's Sundays.
  and: (before: Token[], after: Token[]) =>
    addsDates(before, after) ||
    (before[0]?.kind === "hours" && areLoneDays(after)) ||
    (after[0]?.kind === "hours" && areLoneDays(before)),
  // "P-forbud inkl. weekend" is not for the weekend alone, so days can only be added to days.
  including: (before: Token[], after: Token[]) =>
    nearestWords(before, after).some((word) => word?.kind !== "days"),
  // In "P-forbud, parkering 18-7", the hours are not the ban's.
  parking(before: Token[], after: Token[]) {
    const words = after.filter((token) => !isBreak(token));
    const beyondTimes = [before, isAboutTime(before[0]) ? after : words].map((side) =>
      side.find((token) => !isAboutTime(token)),
    );
    return [before[0], words[0]].some(isAboutTime) && !beyondTimes.some(permitsParking);
  },
  // "Parkering tilladt 8-18" does not say what holds at other times.
  allowed(before: Token[], after: Token[]) {
    const next = isAboutTime(before[0]) ? after[0] : after.find((token) => !isBreak(token));
    return ![before[0], next].some(permitsParking);
  },
};

export function withoutFillers(tokens: Token[]): Token[] {
  const words = tokens.filter(({ kind }) => kind !== "filler");
  let passed = 0;
  return tokens.flatMap((token) => {
    if (token.kind !== "filler") return words[passed++]!;
    if (!token.sense) return [];
    const before = words.slice(Math.max(0, passed - REACH), passed).reverse();
    if (!MATTERS[token.sense](before, words.slice(passed, passed + REACH))) return [];
    return token.sense === "allowed" ? reread(token, UNKNOWN) : unclear(token);
  });
}
