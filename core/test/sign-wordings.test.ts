import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { bareSign, cardFactsForSign, readSign, readSignpost, signTimeline } from "../src/index.ts";
import { instantOf } from "./support/case-places.ts";
import { outcomeOf, signCases } from "./support/sign-cases.ts";

const cases = ["signs", "wordings", "more-wordings"].flatMap(signCases);
const wordings = cases.filter(({ rules }) => rules);

test("each wording is read as it is labelled", () => {
  const allowed = ({ hasUnread, orUnread }) =>
    hasUnread ? ["unread"] : ["right", orUnread && "unread"];
  const missed = cases.filter((wording) => !allowed(wording).includes(outcomeOf(wording)));
  expect(missed.map(({ text }) => [text, readSign(text)])).toEqual([]);
});

test("a wording reads the same without æ, ø and å", () => {
  const unnoted = (text) => readSign(text).rules.map((rule) => ({ ...rule, note: null }));
  for (const { text } of wordings) {
    const plain = text.toLowerCase().replace(/[æøå]/g, (it) => ({ æ: "ae", ø: "o", å: "a" })[it]);
    expect(unnoted(plain), text).toEqual(unnoted(text));
  }
});

describe("at any gap in any wording", () => {
  const gaps = wordings.flatMap(({ text, rules }) =>
    [...text.matchAll(/^|\s|$/g)].map(({ index }) => ({
      before: text.slice(0, index),
      after: text.slice(index),
      rules,
    })),
  );
  const gap = fc.nat(gaps.length - 1).map((at) => gaps[at]);

  test("a strange word is named, and leaves no answer but a ban or a doubt", () => {
    const face = fc.constantFrom("parking", "no_parking", "private");
    const hour = fc.nat(7 * 24).map((hours) => instantOf("Mon 00:30") + hours * 3_600_000);
    const property = fc.property(gap, face, hour, ({ before, after }, shown, at) => {
      const sign = { ...bareSign(shown), words: `${before} xyzzy ${after}` };
      const { ruleSet } = readSignpost({ signs: [sign], noPaymentSeen: true }, []);
      const { terms, doubts, figure } = cardFactsForSign(signTimeline(ruleSet, []), at);
      expect(["unknown", "no_parking"]).toContain(terms.status);
      expect(figure).toBeNull();
      expect(doubts.map(({ text }) => text).join()).toContain("xyzzy");
    });
    fc.assert(property, { seed: 510, numRuns: 600 });
  });

  test("a strange word brings about no figure that the sign does not have", () => {
    const figures = (rules) =>
      rules.flatMap((rule) =>
        ["maxMinutes", "pricePerHourDkk", "freeMinutes"].flatMap((name) =>
          rule[name] ? `${name} ${rule[name]}` : [],
        ),
      );
    const invented = gaps.filter(({ before, after, rules }) =>
      figures(readSign(`${before} xyzzy ${after}`).rules).some(
        (it) => !figures(rules).includes(it),
      ),
    );
    expect(invented.map(({ before, after }) => `${before}|${after}`)).toEqual([]);
  });

  test("a lost space or a line break gives the same rules, or a doubt", () => {
    const readings = new Map(wordings.map(({ text }) => [text, JSON.stringify(readSign(text))]));
    const changed = gaps
      .filter(({ after }) => after.startsWith(" "))
      .flatMap(({ before, after, rules }) =>
        ["", "\n"]
          .map((joint) => before + joint + after.slice(1))
          .filter((text) => {
            const read = readSign(text);
            const asBefore = JSON.stringify(read) === readings.get(before + after);
            return !asBefore && outcomeOf({ text, rules }, read) === "wrong";
          }),
      );
    expect(changed).toEqual([]);
  });
});
