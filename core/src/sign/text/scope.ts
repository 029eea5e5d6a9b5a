// Later steps take riders and discounts out of the text. What stood beside them would then fall to
// the nearest duty, so all that makes a sign freer must first be seen to have no other owner.
import { cutBefore, phrasesOf } from "./pairing.ts";
import { isRider, nameOf, type RiderName } from "./riders.ts";
import { excepts, isAboutTime, isBreak, isCharge, isWaiver, meansAlways } from "./token.ts";
import { UNKNOWN, isDiscount, isDuty, reread, statesTerms, unclear } from "./token.ts";
import type { Aspect, Token } from "./token.ts";

/** A duty or a part of a tariff, and the words on either side of it as far as the next. */
interface Passage {
  before: Token[];
  term: Token;
  after: Token[];
  isFirst: boolean;
  next?: Token;
}

const isTerm = (token: Token) => statesTerms(token) || isDiscount(token);

function passagesOf(tokens: Token[]): Passage[] {
  const runs = cutBefore(tokens, isTerm);
  const first = tokens.find(isTerm);
  return runs.flatMap(([term, ...rest], at) => {
    if (!isTerm(term!)) return [];
    // Words that share a phrase with the next term are that term's.
    const end = at < runs.length - 1 ? rest.findLastIndex(isBreak) : -1;
    return {
      before: (runs[at - 1] ?? []).filter((token) => !isTerm(token)),
      term: term!,
      after: end === -1 ? rest : rest.slice(0, end),
      isFirst: term === first,
      next: runs[at + 1]?.[0],
    };
  });
}

const ANY: Aspect[] = ["ban", "limit", "price", "other"];

/** The duties that a rider may part from their times. Any other may have the times for itself. */
const PASSES_TIMES: Partial<Record<RiderName, Aspect[]>> = {
  whole_site: ANY,
  bay_count: ANY,
  fine: ["limit", "price"],
  marked_bays: ["limit", "price"],
  customers: ["limit"],
  disc: ["limit"],
  drop_off: ["limit"],
  charging: ["limit", "ban"],
  prices: ["price"],
  pay_code: ["price"],
  reason: ["ban"],
  place: ["ban"],
};

/** Nobody is excepted from these, whereas a motorcycle may be from the disc alone. */
const PASSES_EXCEPTIONS: RiderName[] = [
  "whole_site",
  "bay_count",
  "prices",
  "pay_code",
  "reason",
  "place",
];

/** These keep an exception or a concession from nobody who heeds the checklist. */
const FOR_EVERYONE: RiderName[] = [
  "disc",
  "registration",
  "marked_bays",
  "prices",
  "pay_code",
  "whole_site",
  "fine",
  "towing",
  "private",
  "camera",
  "own_risk",
  "small_print",
];

const hasRiderBut = (names: RiderName[], tokens: Token[]) =>
  tokens.some((token) => isRider(token) && !names.includes(nameOf(token)));

/** Times and exceptions that may be a rider's: "2 timer / kun i båse / motorcykler undtaget". */
function cutOffByRiders({ term, after }: Passage): Token[] {
  const aspects: Aspect[] = term.kind === "duty" ? [term.aspect] : ["limit", "price"];
  const ownPhrase = phrasesOf([term, ...after])[0]!;
  const narrows = !meansAlways(after.filter(isAboutTime));
  return after.filter((token, at) => {
    const riders = after
      .slice(0, at)
      .filter(isRider)
      .filter((it) => nameOf(it) !== "arrow");
    if (token.kind === "exception" && excepts(token)) {
      const mayBeRiders = token.only !== "price" && hasRiderBut(PASSES_EXCEPTIONS, riders);
      return mayBeRiders || hasRiderBut(FOR_EVERYONE, after.slice(at));
    }
    const [between, ...more] = riders.filter((rider) => !ownPhrase.includes(rider));
    if (!isAboutTime(token) || !narrows || !between) return false;
    if (excepts(token) && hasRiderBut(PASSES_EXCEPTIONS, riders)) return true;
    // "P-forbud 8-16 / fejning torsdag" is no ban on Thursdays alone.
    const hasTimes = after.slice(0, after.indexOf(between)).some(isAboutTime);
    const passes = aspects.some((aspect) => PASSES_TIMES[nameOf(between)]?.includes(aspect));
    return hasTimes || more.length > 0 || !passes;
  });
}

/** It gives and does not ask, so whoever is left out of it is worse off. */
const isConcession = ({ term, next }: Passage) =>
  (isDuty(term, "limit") && next?.kind === "stage" && next.until === null) ||
  isDiscount(term) ||
  (term.kind === "stage" && term.until !== null) ||
  (term.kind === "duty" && term.aspect === "price" && isWaiver(term));

/** "1 time gratis ved indkøb" beside a price, or "1 time gratis, undtagen lørdag". */
function isForSome({ before, term, after, isFirst }: Passage, hasPrice: boolean): boolean {
  // With a price's own hours, the sign has gone back to speaking of the price.
  const hoursAt = hasPrice ? after.findIndex(({ kind }) => kind === "hours") : -1;
  const own = after.filter(
    ({ kind }, at) => hoursAt === -1 || at < hoursAt || kind === "exception",
  );
  const namesPrice = (word: Token) => word.kind === "exception" && word.only === "price";
  if (own.some((word) => excepts(word) && !namesPrice(word))) return true;
  const beside = [before.findLast((word) => !isBreak(word)), own.find((word) => !isBreak(word))];
  if (isDiscount(term) && beside.some((word) => word?.kind === "dates")) return true;
  // The lines above all terms head the whole sign.
  const lead = isFirst ? phrasesOf([...before, term]).at(-1)! : before;
  const underName =
    before.at(-1)?.kind === "unknown" ||
    lead.some((token) => token.kind === "aside" && token.topic === "small_print");
  return hasPrice && (underName || hasRiderBut(FOR_EVERYONE, [...lead, ...own]));
}

/** Sets aside each time, exception and concession that may not be for what it seems. */
export function withoutUnclearScope(tokens: Token[]): Token[] {
  const passages = passagesOf(tokens);
  const hasPrice = tokens.some((token) => isCharge(token) || token.kind === "stage");
  const cutOff = new Set(passages.flatMap(cutOffByRiders));
  // Wherever it stands, "ved indkøb" may be a footnote to the concession.
  const hasFootnote = tokens.some(
    (it) => it.kind === "condition" && it.condition === "customers" && !it.exclusive,
  );
  const forSome = new Set(
    passages
      .filter((it) => isConcession(it) && ((hasPrice && hasFootnote) || isForSome(it, hasPrice)))
      .map((it) => it.term),
  );
  return tokens.map((token) =>
    forSome.has(token) ? reread(token, UNKNOWN) : cutOff.has(token) ? unclear(token) : token,
  );
}
