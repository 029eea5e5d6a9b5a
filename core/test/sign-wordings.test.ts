import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { bareSign, cardFactsForSign, readSign, readSignpost, signTimeline } from "../src/index.ts";
import { instantOf } from "./support/case-places.ts";
import { outcomeOf, signCases } from "./support/sign-cases.ts";
import { reads } from "./support/sign-readings.ts";

test.each(signCases("wordings"))("$text", (wording) => {
  const allowed = wording.hasUnread ? ["unread"] : ["right", wording.orUnread && "unread"];
  expect(allowed).toContain(outcomeOf(wording));
});

const MEASURED = [
  "100",
  "50",
  "50-more",
  "mixed-1",
  "mixed-2",
  "mixed-3",
  "mixed-4",
  "mixed-5",
].map((name) => `wordings-${name}`);

/** These are read more strictly than they are labelled, and must stay just as strict. */
const STRICTER = new Map([
  ["Uvedkommende parkering forbudt", "ban"],
  ["P\nPersonbiler\n2 timer\n8-18", "ban [motorcycle] noted; 12345 08-18 120m"],
  [
    "P-zone\n3 timer\nAlle dage 8-20\nKun i afmærkede båse",
    "08-20 180m +marked_bays; +marked_bays",
  ],
]);

reads("stricter than its label", [...STRICTER]);

test.each(MEASURED)("nine in ten of %s are read whole, and none wrongly", (name) => {
  const { right, wrong = [] } = Object.groupBy(signCases(name), outcomeOf);
  expect(wrong.filter(({ text }) => !STRICTER.has(text))).toEqual([]);
  expect(right.length / signCases(name).length).toBeGreaterThanOrEqual(0.9);
});

const wordings = ["signs", "wordings", ...MEASURED].flatMap(signCases).filter(({ rules }) => rules);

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
  const gap = fc.constantFrom(...gaps);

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
    const changed = gaps
      .filter(({ after }) => after.startsWith(" "))
      .flatMap(({ before, after, rules }) => {
        const asBefore = JSON.stringify(readSign(before + after));
        return ["", "\n"]
          .map((joint) => before + joint + after.slice(1))
          .filter((text) => JSON.stringify(readSign(text)) !== asBefore)
          .filter((text) => outcomeOf({ text, rules }) === "wrong");
      });
    expect(changed).toEqual([]);
  });
});
