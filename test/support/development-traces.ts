import { globSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect } from "vitest";
import { checkout } from "../../dev/server/folders.ts";

/** Words that survive minifying, from each thing that must stay out of a release. */
const TRACES = {
  "subscribed@example.com": "dev/server/logins.ts",
  "local-receipt": "dev/app/billing/*.ts",
  "Q-Park Israels Plads": "dev/server/starter/*.ts",
  "Example paid zone": "dev/examples.ts",
  "Try a time and place": "dev/app/control/*.ts",
  "sample-pole": "dev/app/sample-picture/*.tsx",
  losesAnswers: "test/stand-in/*.ts",
};

export function developmentTracesIn(code) {
  for (const [trace, files] of Object.entries(TRACES)) {
    const source = globSync(path.join(checkout, files)).map((file) => readFileSync(file, "utf8"));
    expect(source.join(""), "a trace that its own source lacks would prove nothing").toContain(
      trace,
    );
  }
  return Object.keys(TRACES).filter((trace) => code.includes(trace));
}
