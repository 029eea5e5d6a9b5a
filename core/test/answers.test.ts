import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { PlaceIndex, answerQuestion, attachRules } from "../src/index.ts";
import { DEVICE_TIME_ZONES, runInTimeZone } from "./support/time-zones.ts";

const read = (path) => readFileSync(new URL(path, import.meta.url), "utf8").trim();

describe.each(DEVICE_TIME_ZONES)("on a device in %s", (timeZone) => {
  runInTimeZone(timeZone);

  describe.each(["cases", "cases/tariffs"])("%s", (folder) => {
    const catalogue = JSON.parse(read(`${folder}/catalogue.json`));
    const placeIndex = new PlaceIndex(attachRules(catalogue), catalogue.privateCarParks);
    const cases = read(`${folder}/answers.jsonl`)
      .split("\n")
      .map((line) => JSON.parse(line));

    test.each(cases)("$name", ({ question, answer }) => {
      const asked = { ...question, at: Date.parse(question.at) };
      expect(answerQuestion(placeIndex, asked)).toMatchObject(answer);
    });
  });
});
