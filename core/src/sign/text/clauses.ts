import { VEHICLE_SIZES } from "../../model/driver.ts";
import type { When } from "../../when/index.ts";
import type { Duty } from "../duties.ts";
import type { MarkUnread } from "./doubts.ts";
import { timesOf, type Claim } from "./owners.ts";
import { areLimitAndPrice, has, isAboutTime, isBreak, isLineBreak, isWaiver } from "./token.ts";
import { meansAlways, restates, saysTheSame, shareAKind, sparesVehicles } from "./token.ts";
import { takesInWeekdays, type Token, type TokenOf } from "./token.ts";

type DutyWord = TokenOf<"duty">;
type DutyClaim = Claim & { word: DutyWord };

/** Duties that hold together, and the words that say when. */
export interface Clause {
  duties: DutyWord[];
  exceptions: TokenOf<"exception">[];
  times: Token[];
  hasUnreadTimes: boolean;
}

/** A clause, and what it comes to. */
export interface Reading extends Clause {
  terms: Duty;
  schedule: When[];
}

export function holdsAtOtherTimes({ times }: Clause): boolean {
  const words = times.filter(isAboutTime);
  return words.length === 1 && words[0]!.kind === "other_times";
}

const emptyClause = (): Clause => ({
  duties: [],
  exceptions: [],
  times: [],
  hasUnreadTimes: false,
});

/** "Betaling" and its price are one duty, if one has no times or only the days for the other's hours. */
function completes({ duties, times }: Clause, claim: DutyClaim): boolean {
  const own = timesOf(claim);
  if (!own.some(isAboutTime) || (times.length === 0 && meansAlways(own.filter(isAboutTime))))
    return true;
  // The hours of "betal i kiosken 8-16" may be the kiosk's.
  if (claim.word.topic || duties.some(({ aspect }) => aspect !== "price")) return false;
  const isHeading = times.every((it) => isBreak(it) || it.kind === "dates" || takesInWeekdays(it));
  return times.length === 0 || (isHeading && has(own, "hours") && !shareAKind(times, own));
}

const hasTimesInPhrase = ({ lead, trail }: Claim) => [lead.at(-1), trail[0]].some(isAboutTime);

/** A limit and a price share their times if they stand in one phrase, or above the same times. */
function joins(clause: Clause, above: Claim, claim: DutyClaim, markUnread: MarkUnread): boolean {
  const { word, lead, trail } = claim;
  const goesWith = (other: Token) =>
    [areLimitAndPrice, restates, saysTheSame].some((fits) => fits(other, word));
  // What the sign itself shows has no place in the text, and stands by itself.
  if (above.word.to === 0 || !clause.duties.every(goesWith)) return false;
  if (clause.duties.some((it) => restates(it, word)) && completes(clause, claim)) return true;
  const isParted =
    lead.some(isAboutTime) || clause.times.some((it) => it.from > clause.duties[0]!.from);
  // The times under "gratis" or "betal i kiosken" may be theirs alone.
  const mayKeepOwn = isWaiver(word) ? lead.length > 0 : word.topic === "how_to_pay";
  if (isParted || (trail.length > 0 && (mayKeepOwn || clause.times.length > 0))) return false;
  if (lead.length === 0 || ![above, claim].some(hasTimesInPhrase)) return true;
  // Times at one end of a line may be for all of it: "max 3 timer, 20 kr/time 8-18".
  if (!isLineBreak(lead[0])) markUnread([...above.lead, ...trail]);
  return false;
}

/** Only a duty can have times. Those of any other word are unread. */
export function readClauses(claims: Claim[], markUnread: MarkUnread): Clause[] {
  const allOf = (claim: Claim) => [...timesOf(claim), ...claim.contested].filter(isAboutTime);
  // It does not matter whose "hele døgnet" is, if the sign has no other times.
  const narrowsNothing = claims.map(allOf).every((it) => it.length === 0 || meansAlways(it));
  const clauses = [emptyClause()];
  let above: Claim | undefined;
  for (const claim of claims) {
    const { word } = claim;
    if (word.kind === "duty") {
      if (above && !joins(clauses.at(-1)!, above, { ...claim, word }, markUnread))
        clauses.push(emptyClause());
      above = claim;
    }
    const clause = clauses.at(-1)!;
    const lost = word.kind === "duty" ? claim.contested.filter(isAboutTime) : allOf(claim);
    if (lost.length > 0 && (!narrowsNothing || word.kind === "unknown")) {
      markUnread(word.kind === "exception" ? [word, ...lost] : lost);
      clause.hasUnreadTimes = true;
    } else if (word.kind === "exception") clause.exceptions.push(word);
    if (word.kind === "unknown" && word.timeLike) clause.hasUnreadTimes = true;
    if (word.kind !== "duty") continue;
    clause.duties.push(word);
    if (timesOf(claim).some(isAboutTime)) clause.times.push(...timesOf(claim));
  }
  if (above) return clauses;
  markUnread([...clauses[0]!.exceptions, ...claims.flatMap(allOf)]);
  return [];
}

/** Vehicles are let off only a single, plain duty: "kun elbiler, gælder ikke hybrid" admits none. */
function fits(exception: TokenOf<"exception">, asked: DutyWord[], terms: Duty): boolean {
  if (asked.length === 0) return false;
  if (!exception.only && !sparesVehicles(exception.terms)) return true;
  const aspect = exception.only ?? asked[0]!.aspect;
  const plain = asked.every(
    (it) => it.aspect === aspect && !it.terms.reservedFor && !it.terms.note,
  );
  // After other vehicles, "over 3500 kg" may describe them or add to them.
  const namesOthers = terms.note || (sparesVehicles(terms) && terms.allowedSizes?.length !== 0);
  return plain && !(exception.narrows && namesOthers);
}

/** What a clause asks of our vehicles. An exception that does not fit its duty is doubted. */
export function termsOf({ duties, exceptions }: Clause, markUnread: MarkUnread): Duty {
  const asked = duties.filter(
    (duty) =>
      !isWaiver(duty) && !(duty.vague && duties.some((it) => !it.vague && restates(it, duty))),
  );
  const terms: Duty = Object.assign({}, ...asked.map((duty) => duty.terms));
  for (const exception of exceptions) {
    const { exemptFuels = [], allowedSizes = VEHICLE_SIZES, note } = exception.terms;
    const sizes = allowedSizes.filter((size) => terms.allowedSizes?.includes(size) ?? true);
    if (!fits(exception, asked, terms) || (sizes.length === 0 && allowedSizes.length > 0)) {
      markUnread([exception]);
      continue;
    }
    terms.exemptFuels = [...new Set([...(terms.exemptFuels ?? []), ...exemptFuels])];
    terms.allowedSizes = sizes;
    if (note) terms.note = terms.note ? `${terms.note}, ${note}` : note;
  }
  return terms.allowedSizes?.length === 0 ? {} : terms;
}
