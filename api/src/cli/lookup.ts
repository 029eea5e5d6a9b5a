import { createInterface } from "node:readline";
import { answerQuestion } from "@kvarter/core";
import { knownPlaces, type Known } from "./known-places.ts";
import { questionOfArguments, questionOfLine, warnIfSwapped } from "./question.ts";
import type { QuestionOptions } from "./question.ts";
import { withWholeVehicle } from "./whole-vehicle.ts";

interface LookupOptions extends QuestionOptions {
  batch?: boolean;
}

/** A bad line is answered with its error, so that every other answer keeps its place. */
async function answerLines({ placeIndex }: Known) {
  let number = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    number++;
    if (!line.trim()) continue;
    try {
      const question = withWholeVehicle(placeIndex, questionOfLine(line.trim()));
      console.log(JSON.stringify(answerQuestion(placeIndex, question)));
    } catch (cause) {
      const error =
        cause instanceof SyntaxError ? "it is not valid JSON" : (cause as Error).message;
      console.log(JSON.stringify({ error, line: number }));
      console.error(`error: line ${number}: ${error}`);
      process.exitCode = 1;
    }
  }
}

export async function lookup(position: string[], options: LookupOptions) {
  const { batch, json: asJson, catalogue, ...asked } = options;
  if (batch) {
    if (position.length + Object.keys(asked).length > 0) {
      throw new Error("with --batch, each line gives its own position, time, stay and vehicle");
    }
    return answerLines(await knownPlaces(catalogue, (reader) => reader.zones()));
  }

  const typed = questionOfArguments(position, asked);
  const { placeIndex, operators } = await knownPlaces(catalogue, (reader) =>
    reader.zonesAround(typed),
  );
  const question = withWholeVehicle(placeIndex, typed);
  if (asJson) console.log(JSON.stringify(answerQuestion(placeIndex, question)));
  else console.log((await import("./lookup-words.ts")).inWords(placeIndex, operators, question));
  warnIfSwapped(question);
}
