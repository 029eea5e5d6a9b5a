import { ruleContent, ruleLines, rulesOwnedBy, type Duty, type WordMeaning } from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { quantityPhrases } from "./quantities.ts";
import { rulePhrases } from "./rules.ts";
import { capitalised, joinWithDots } from "./sentence.ts";
import { termsFragments } from "./terms.ts";
import { timePhrases } from "./times.ts";

type Word<Kind> = Extract<WordMeaning, { kind: Kind }>;

export function signPhrases(words: Vocabulary) {
  const { duration, money, shortDuration } = quantityPhrases(words);
  const { dates, days, window } = timePhrases(words);
  const { condition, ruleLine } = rulePhrases(words);
  const { first } = termsFragments(words);
  const say = words.signs;

  /** A note is the sign's own Danish, so it explains nothing. */
  function asRule(terms: Duty): string[] {
    const rules = rulesOwnedBy("line", [ruleContent({ ...terms, note: null })]);
    const { duty, details } = ruleLine(ruleLines({ kind: "free", rules })[0]!);
    return [duty, ...details, ...(terms.allowedSizes?.length === 0 ? [say.othersOnly] : [])];
  }

  function duty({ terms, aspect, topic, withinMinutes }: Word<"duty">) {
    if (withinMinutes) return say.payWithin(duration(withinMinutes));
    if (topic) return say.topics[topic];
    if (Object.keys(terms).length === 0) return aspect === "price" ? say.noCharge : say.noLimit;
    return terms.priceUnknown ? say.payment : asRule(terms);
  }

  function exception({ terms }: Word<"exception">) {
    const spared = [...asRule(terms).slice(1), ...(terms.note ? [say.someExempt] : [])];
    return spared.length > 0 ? spared : say.othersExempt;
  }

  function stage({ after, until }: Word<"stage">) {
    if (until === null) return after ? say.after(duration(after)) : say.afterThat;
    if (after === null) return say.next(duration(until));
    return after
      ? say.stayPart(shortDuration(after), shortDuration(until))
      : capitalised(first(until));
  }

  function meaningOf(word: WordMeaning): string | string[] {
    switch (word.kind) {
      case "duty":
        return duty(word);
      case "exception":
        return exception(word);
      case "stage":
        return stage(word);
      case "condition":
        return condition(word.condition);
      case "aside":
        return say.topics[word.topic];
      case "free_period":
        return say.free(duration(word.minutes));
      case "amount":
        return money(word.kroner);
      case "daily_max":
        return capitalised(words.rules.dailyMax(money(word.kroner)));
      case "hours":
        return word.days ? [days(word.days), window(word)] : window(word);
      case "days":
        return days(word.days);
      case "days_off":
        return say.except(days(word.days));
      case "dates":
        return dates(word.dates) ?? [];
      case "other_times":
        return say.otherTimes;
      default:
        return [];
    }
  }

  return {
    /** One line of a sign, word for word: "Mon–Fri · 08:00–18:00". */
    signLine: (meanings: readonly WordMeaning[]) =>
      joinWithDots(...meanings.flatMap(meaningOf)) || say.topics.small_print,
  };
}
