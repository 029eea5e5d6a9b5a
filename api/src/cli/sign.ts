import { MAX_SIGN_LENGTH, readSign, ruleLines, rulesOwnedBy } from "@kvarter/core";
import type { SignReading } from "@kvarter/core";
import { phrasebook } from "@kvarter/phrasebook";

function signLines({ rules, unread }: SignReading): string[] {
  const { ruleLine } = phrasebook("en");
  const lines = ruleLines({ kind: "time_limited", rules: rulesOwnedBy("sign", rules) }).map(
    (line) => {
      const { days, windows, duty, details } = ruleLine(line);
      return `${days}, ${windows.join(" and ")}: ${[duty, ...details].join(". ")}`;
    },
  );
  if (unread.length > 0)
    lines.push(`Not understood: ${unread.map((words) => JSON.stringify(words)).join(", ")}`);
  return lines.length > 0 ? lines : ["The text states no limit, price or ban."];
}

export function printSign(words: string[], options: { json?: boolean }) {
  const text = words.join(" ");
  if (text.length > MAX_SIGN_LENGTH) {
    throw new Error(`A sign's text may have at most ${MAX_SIGN_LENGTH} characters.`);
  }
  const reading = readSign(text);
  console.log(options.json ? JSON.stringify(reading) : signLines(reading).join("\n"));
}
