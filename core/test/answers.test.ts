import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { PlaceIndex, answerQuestion, attachRules } from "../src/index.ts";
import catalogue from "./cases/catalogue.json" with { type: "json" };
import { DEVICE_TIME_ZONES, runInTimeZone } from "./support/time-zones.ts";

const cases = readFileSync(new URL("cases/answers.jsonl", import.meta.url), "utf8")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

describe.each(DEVICE_TIME_ZONES)("on a device in %s", (timeZone) => {
  runInTimeZone(timeZone);
  const placeIndex = new PlaceIndex(attachRules(catalogue), catalogue.privateCarParks);

  test.each(cases)("$name", ({ question, answer }) => {
    expect(answerQuestion(placeIndex, { ...question, at: Date.parse(question.at) })).toMatchObject(
      answer,
    );
  });
});
