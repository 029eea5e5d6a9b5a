import fc from "fast-check";
import { expect, test } from "vitest";
import { openingAt, openingTest } from "../src/sign/text/words/openings.ts";

test.each([
  String.raw`(?:kun\s?)?(?:el|p-?)bil(?:er)?`,
  String.raw`\d{1,3}(?:[.,]\d)? ?t|½`,
  String.raw`[a-z]{0,4}vej|[←→]\ufe0f?`,
  String.raw`(?:a|)*b+\.`,
])("every match of %s has an opening that passes", (source) => {
  const passes = openingTest(source);
  const match = fc
    .stringMatching(new RegExp(`^(?:${source})$`))
    .filter((text) => !/[^\S \n]/.test(text));
  const property = fc.property(match, fc.string(), (text, rest) =>
    passes(openingAt(text + rest, 0)),
  );
  fc.assert(property, { seed: 510 });
});

test("other openings do not pass, whatever the pattern looks at around it", () => {
  const passes = openingTest(String.raw`(?<=xy)(?:kun\s?)?(?!zz)el`);
  expect(["ku", "el", "xy", "zz", "ke"].filter(passes)).toEqual(["ku", "el"]);
});
