// Whose are the times? Every other word may have some: a duty, an exception, an aside, or a word that
// was not understood. Times between two such words are read only if just one of the two can have them.
import { BREAK, LINE_BREAK, cutBefore } from "./phrases.ts";
import { exceptsTimes, has, isAboutTime, isBreak, isDuty, isLineBreak } from "./token.ts";
import { isForOthers, isWaiver, meansAlways, restates, shareAKind, type Token } from "./token.ts";

/** A word and its times, with the breaks among them. */
export interface Claim {
  word: Token;
  /** The times before it. */
  lead: Token[];
  /** The times after it. */
  trail: Token[];
  /** The times after those, which may as well be the next word's. */
  contested: Token[];
}

export const timesOf = ({ lead, trail }: Claim) => [...lead, ...trail];

const isOwner = (token: Token) => !isAboutTime(token) && !isBreak(token);
const shapeOf = (tokens: Token[]) =>
  [...new Set(tokens.filter(isAboutTime).map(({ kind }) => kind))].join();

/** After times, "øvrig tid" and "undtaget …" can only begin something new. */
function withImpliedBreaks(tokens: Token[]): Token[] {
  const broken: Token[] = [];
  for (const token of tokens) {
    const previous = broken.at(-1);
    const begins =
      token.kind === "exception"
        ? token.refersBack && previous?.kind === "hours"
        : token.kind === "other_times" && isAboutTime(previous);
    if (begins) broken.push(LINE_BREAK);
    broken.push(token);
  }
  return broken;
}

/** Times in a word's own phrase are that word's. The loose ones between may be for either. */
function partsOf(between: Token[], next?: Token[]) {
  const phrases = cutBefore(between, isBreak);
  const last = (next && phrases.pop()) ?? [];
  const closing = isBreak(between[0]) ? [] : (phrases.shift() ?? []);
  // "P-forbud 7-9 1 time 9-18" is two phrases that run together, and they may part anywhere.
  const runTogether =
    !isBreak(last[0]) || (has(last, "hours") && has(cutBefore(next!, isBreak)[0]!, "hours"));
  const pieces = cutBefore(last, (it, previous) => !isBreak(previous) && it.kind !== previous.kind);
  const loose = [...phrases, ...(runTogether ? pieces : [])].filter((it) => it.some(isAboutTime));
  return { closing, loose, opening: runTogether ? [] : last };
}

/** A word has each kind of time on one side only, and "øvrig tid" is all of a duty's times. */
function canFollow(times: Token[], { word, trail }: Claim, above: Token[]): boolean {
  const held = [...above, ...trail];
  if (has([...times, ...held], "other_times"))
    return word.kind === "duty" && !held.some(isAboutTime);
  const addsHours = has(trail, "hours") && has(times, "hours");
  return addsHours || !shareAKind(times, above);
}

/** The second could not hold always beside the first, so it must have some times. */
function areRivals(first: Token, second: Token): boolean {
  if (first.kind !== "duty" || second.kind !== "duty") return false;
  if (first.aspect === "ban") return isDuty(second, "price") && isWaiver(second);
  return first.aspect === second.aspect && !restates(first, second);
}

/** Times stand under what they are for, unless something shows that they may head what follows. */
function mayLead(times: Token[], above: Claim, lead: Token[], [word, ...below]: Token[]): boolean {
  if (word!.kind === "unknown") return !isBreak(lead[0]) && !has(times, "hours");
  const canBeHeaded = word!.kind === "duty" || (word!.kind === "exception" && !word!.refersBack);
  if (!canBeHeaded || times.some(exceptsTimes)) return false;
  if (shapeOf(times) === shapeOf(lead)) return !restates(above.word, word!);
  const own = [...lead, ...below];
  if (shareAKind(times, own) || has(own, "other_times") || restates(above.word, word!))
    return false;

  const sharesLine = !isLineBreak(lead[0]);
  const tellsDays = has(own, "hours") || !meansAlways(times.filter(isAboutTime));
  const isHeading = !has(times, "hours") && tellsDays && !isForOthers(word!);
  const needsTimes = !own.some(isAboutTime) && areRivals(above.word, word!);
  const timesComeFirst = above.lead.some(isAboutTime);
  return sharesLine || isHeading || timesComeFirst || needsTimes;
}

/** A name may have opening hours but no season, and "Betalingsparkering" above a price has no days. */
function isTitle(claim: Claim, below: Token[], next?: Token): boolean {
  const { word } = claim;
  if (word.kind === "aside")
    return below.every((it) => isBreak(it) || it.kind === "dates" || meansAlways([it]));
  const isNotice = word.kind === "duty" && Boolean(word.vague) && restates(word, next);
  return isNotice && !timesOf(claim).some(isAboutTime) && !has(below, "hours");
}

/** Gives each word its times. The first claim has no word, and holds the times that found none. */
export function claimsOf(tokens: Token[]): Claim[] {
  const passages = cutBefore([BREAK, BREAK, ...withImpliedBreaks(tokens)], isOwner);
  const firstDuty = passages.findIndex(([word]) => word!.kind === "duty");
  const claims: Claim[] = [];
  let lead: Token[] = [];
  passages.forEach(([word, ...between], at) => {
    const [previous, next] = [claims.at(-1), passages[at + 1]];
    const { closing, loose, opening } = partsOf(between, next);
    const claim: Claim = { word: word!, lead, trail: [], contested: [] };
    claim[shareAKind(lead, closing) ? "contested" : "trail"].push(...closing);

    const continues = previous && restates(previous.word, word!) && !lead.some(isAboutTime);
    const above = continues ? timesOf(previous) : lead;
    const passesOn = at === 0 || (at <= firstDuty && isTitle(claim, loose.flat(), next?.[0]));
    const takes = (times: Token[]) => !passesOn && canFollow(times, claim, above);
    let last: Token[] | undefined;
    while (loose[0] && takes(loose[0])) claim.trail.push(...(last = loose.shift()!));

    lead = [...loose.flat(), ...opening];
    if (!next) claim.contested.push(...lead);
    else if (last && mayLead(last, claim, lead, next))
      claim.contested.push(...claim.trail.splice(-last.length));
    claims.push(claim);
  });
  return claims;
}
