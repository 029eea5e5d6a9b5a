import type { LANGUAGES } from "@kvarter/core";
import { cardPhrases } from "./card.ts";
import { danish } from "./danish.ts";
import { english, type Vocabulary } from "./english.ts";
import { placePhrases } from "./places.ts";
import { nearbyPhrases } from "./nearby.ts";
import { quantityPhrases } from "./quantities.ts";
import { ruleGroupPhrases } from "./rule-groups.ts";
import { rulePhrases } from "./rules.ts";
import { joinWithAnd } from "./sentence.ts";
import { signPhrases } from "./signs.ts";
import { spotPhrases } from "./spot.ts";
import { termsPhrases } from "./terms.ts";
import { timePhrases } from "./times.ts";

export type { CardWords } from "./card.ts";
export type { Answer, Remark } from "./remarks.ts";
export type { NearbyWords } from "./nearby.ts";
export type { RuleWords } from "./rules.ts";

export type Language = (typeof LANGUAGES)[number];
export type Phrases = ReturnType<typeof compile>;

function compile(words: Vocabulary) {
  return {
    names: words.names,
    /** "a, b and c" */
    list: (items: readonly string[]) => joinWithAnd(items, words.and),
    ...quantityPhrases(words),
    ...timePhrases(words),
    ...placePhrases(words),
    ...termsPhrases(words),
    ...rulePhrases(words),
    ...signPhrases(words),
    ...ruleGroupPhrases(words),
    ...cardPhrases(words),
    ...spotPhrases(words),
    ...nearbyPhrases(words),
  };
}

const books = { en: compile(english), da: compile(danish) };

/** Core's data in words. Times are Copenhagen's, whatever the device's time zone. */
export function phrasebook(language: Language): Phrases {
  return books[language];
}
