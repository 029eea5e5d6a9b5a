import { cutBefore, phrasesAndBreaks } from "./pairing.ts";
import { isAboutTime, isBreak, namesDays, statesTerms, unclear, type Token } from "./token.ts";

const isUnknown = (token?: Token) => token?.kind === "unknown";
const isStrange = (token: Token) => token.kind === "unknown" && !token.familiar;
const endsPhrase = ({ kind }: Token) => kind === "break" || kind === "open" || kind === "close";

/** These have no figure to get wrong, and to drop them would leave the sign freer. */
const standsAnyway = (token: Token) =>
  token.kind === "duty" && (token.aspect === "ban" || token.vague);

/** A strange word may change all of its phrase: "mindst 2 timer", "20 kr/time for busser". */
function withoutStrangePhrases(tokens: Token[]): Token[] {
  return cutBefore(tokens, (token, previous) => endsPhrase(token) || endsPhrase(previous)).flatMap(
    (phrase) =>
      phrase.some(isStrange)
        ? phrase.map((token) => (isUnknown(token) || standsAnyway(token) ? token : unclear(token)))
        : phrase,
  );
}

/** Times beside an unclear word may be that word's: "7-9 samt lørdag". */
function withoutTimesBeside(phrase: Token[]): Token[] {
  const words = [...phrase];
  for (let at = 1; at < words.length; at++) {
    if (isAboutTime(words[at]) && isUnknown(words[at - 1])) words[at] = unclear(words[at]!);
  }
  for (let at = words.length - 2; at >= 0; at--) {
    if (namesDays(words[at]) && isUnknown(words[at + 1])) words[at] = unclear(words[at]!);
  }
  return words;
}

/** Sets aside whatever may depend on a word that was not understood, also in the lines under it. */
export function withoutHalfRead(tokens: Token[]): Token[] {
  let underUnknown = false;
  return phrasesAndBreaks(withoutStrangePhrases(tokens)).flatMap((phrase) => {
    if (isBreak(phrase[0])) return phrase;
    const depends = underUnknown && !phrase.some(statesTerms);
    const words = withoutTimesBeside(phrase).map((token) =>
      depends && (isAboutTime(token) || token.kind === "exception") ? unclear(token) : token,
    );
    underUnknown = depends || words.some(isStrange);
    return words;
  });
}
