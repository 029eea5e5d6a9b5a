import { ESLint } from "eslint";
import { describe, expect, test } from "vitest";
import { checkout } from "../../dev/server/folders.ts";

const eslint = new ESLint({ cwd: checkout });

async function refuses(folder, expression) {
  const code = `export const run = (given: never) => ${expression};`;
  const [{ messages }] = await eslint.lintText(code, { filePath: `${folder}/sample.ts` });
  return messages.some(({ ruleId }) => /^es-x|no-restricted-syntax/.test(ruleId));
}

const ON_PHONES = ["core/src", "phrasebook/src", "mobile/src", "mobile/src/theme", "dev/app"];

describe("the lint of code that phones run", () => {
  test.each([
    "given.toSorted()",
    "given.values().map(String)",
    "given.matchAll(/a/g).toArray()",
    "Iterator.from(given)",
    "Array.fromAsync(given)",
    "new Intl.ListFormat(given)",
    "new Intl.PluralRules(given)",
    "Temporal.Instant.from(given)",
    "/a/v.test(given)",
  ])("refuses %s, which the server may use", async (expression) => {
    for (const folder of ON_PHONES) expect(await refuses(folder, expression), folder).toBe(true);
    expect(await refuses("api/src", expression)).toBe(false);
  });

  test.each(["Object.values(given).map(String)", "[...given.keys()].findLast(Boolean)"])(
    "allows %s",
    async (expression) => expect(await refuses("core/src", expression)).toBe(false),
  );
});
