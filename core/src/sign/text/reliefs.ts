// A relief makes a sign freer: an exception, a free period, a cheap first hour or a daily maximum.
// It is read only if no word around it could be what it is for, or could keep it for a few.
import { cutBefore, phraseAt, surroundingsOf } from "./phrases.ts";
import { isRider, roleOf, selects } from "./riders.ts";
import { UNKNOWN, excepts, has, isCharge, isDiscount, isDuty, isForOthers } from "./token.ts";
import { isBreak, isLineBreak, isWaiver, reread, unclear, type Token } from "./token.ts";

const selectsBelow = (token: Token) => isRider(token) && roleOf(token).selects !== undefined;
const namesPrice = (token: Token) => token.kind === "exception" && token.only === "price";

/** It gives and does not ask, so whoever is left out of it is worse off. */
function isConcession(tokens: Token[], at: number): boolean {
  const term = tokens[at]!;
  if (isDuty(term, "limit")) {
    const { below } = surroundingsOf(tokens, at);
    return below?.kind === "stage" && below.until === null;
  }
  if (term.kind === "duty") return term.aspect === "price" && isWaiver(term);
  return isDiscount(term) || (term.kind === "stage" && term.until !== null);
}

/** Wherever it stands, "ved indkøb" may be a footnote to a concession. */
const isFootnote = (token: Token) =>
  token.kind === "condition" && token.condition === "customers" && !token.exclusive;

/** "1 time gratis ved indkøb" beside a price, or "1 time gratis, undtagen lørdag". */
function isForSome(tokens: Token[], at: number): boolean {
  const { above, before, after } = surroundingsOf(tokens, at);
  const hasPrice = tokens.some((token) => isCharge(token) || token.kind === "stage");
  // With a price's own hours, the sign has gone back to speaking of the price.
  const hoursAt = hasPrice ? after.findIndex(({ kind }) => kind === "hours") : -1;
  const own = after.filter(({ kind }, i) => hoursAt === -1 || i < hoursAt || kind === "exception");
  if (own.some((word) => excepts(word) && !namesPrice(word))) return true;
  // The lines above all terms head the whole sign.
  const isHeaded = (above ? before : phraseAt(tokens, at)).some(selectsBelow);
  const isByMeans = phraseAt(tokens, at).some(
    (it) => it.kind === "duty" && it.topic === "how_to_pay",
  );
  const isNamed = isHeaded || isByMeans || before.at(-1)?.kind === "unknown";
  const [line = []] = cutBefore([tokens[at]!, ...own], isLineBreak);
  const isNarrowed = line.some(selectsBelow) || own.some(selects) || has(own, "unknown");
  return hasPrice && (isNamed || isNarrowed || tokens.some(isFootnote));
}

export const withoutUnclearConcessions = (tokens: Token[]) =>
  tokens.map((token, at) =>
    isConcession(tokens, at) && isForSome(tokens, at) ? reread(token, UNKNOWN) : token,
  );

/** "2 timer / P-skive påkrævet / motorcykler undtaget" may let them off the disc alone. */
function mayBeAnothers(tokens: Token[], at: number): boolean {
  const [previous, token, next] = [tokens[at - 1], tokens[at]!, tokens[at + 1]];
  const { above, before } = surroundingsOf(tokens, at);
  // Above all terms, it may except from parking itself.
  if (!above) return true;
  const demands = before.filter((word) => isRider(word) && !roleOf(word).asksNothing);
  if (token.kind !== "exception") return demands.some(({ kind }) => kind === "condition");
  if (has(before, "unknown") || (demands.length > 0 && !namesPrice(token))) return true;
  // On a line of its own, it may head the next duty, or be for all the rows above.
  if (!above.to || !isBreak(previous)) return false;
  const below = isLineBreak(previous) && isLineBreak(next) ? tokens[at + 2] : next;
  const rows = tokens.filter((it) => it.kind === "duty" && isDuty(above, it.aspect) && !it.vague);
  return (below?.kind === "duty" && !isForOthers(below)) || rows.length > 1;
}

/** "Elbiler undtaget under opladning" lets off only some of them. */
function isQualified(tokens: Token[], at: number): boolean {
  const { after } = surroundingsOf(tokens, at);
  if (after[0] && isRider(after[0])) return true;
  return excepts(tokens[at]!) && after.some((word) => selects(word) || word.kind === "unknown");
}

export const withoutUnclearExceptions = (tokens: Token[]) =>
  tokens.map((token, at) =>
    (excepts(token) && mayBeAnothers(tokens, at)) ||
    (token.kind === "exception" && isQualified(tokens, at))
      ? unclear(token)
      : token,
  );
