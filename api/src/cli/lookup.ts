import { createReadStream } from "node:fs";
import { createInterface } from "node:readline";
import { json } from "node:stream/consumers";
import { PlaceIndex, DENMARK_BOUNDS, answerQuestion, boundsContain } from "@kvarter/core";
import type { Operator, Spot } from "@kvarter/core";
import { catalogueReader } from "../services/catalogue/catalogue-reader.ts";
import { checkedContents } from "../validators/catalogue-file.ts";
import { questionOfArguments, questionOfLine, type QuestionOptions } from "./question.ts";
import { withWholeVehicle } from "./whole-vehicle.ts";
import { withDatabase } from "./with-database.ts";

interface LookupOptions extends QuestionOptions {
  json?: boolean;
  batch?: boolean;
  catalogue?: string;
}

interface Known {
  placeIndex: PlaceIndex;
  operators: Operator[];
}

async function catalogueIn(file: string): Promise<Known> {
  const parsed = await json(createReadStream(file)).catch((cause: Error) => {
    throw cause instanceof SyntaxError ? new Error(`${file} is not valid JSON.`, { cause }) : cause;
  });
  const contents = checkedContents(parsed);
  const zones = contents.zone.map((zone) => ({ ...zone, updatedAt: "" }));
  return { placeIndex: new PlaceIndex(zones, contents.carPark), operators: contents.operator };
}

function stored(around?: Spot): Promise<Known> {
  return withDatabase(async (db) => {
    const reader = catalogueReader({ db });
    const zones = await (around ? reader.zonesAround(around) : reader.zones());
    const placeIndex = new PlaceIndex(zones, await reader.carParks());
    return { placeIndex, operators: await reader.operators() };
  });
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
  const load = (around?: Spot) => (catalogue ? catalogueIn(catalogue) : stored(around));
  const unknownOption = position.find((word) => /^-\D/.test(word));
  if (unknownOption) throw new Error(`unknown option '${unknownOption}'`);
  if (batch) {
    if (position.length + Object.keys(asked).length > 0) {
      throw new Error("with --batch, each line gives its own position, time, stay and vehicle");
    }
    return answerLines(await load());
  }

  const typed = questionOfArguments(position, asked);
  const { placeIndex, operators } = await load(typed);
  const question = withWholeVehicle(placeIndex, typed);
  if (asJson) console.log(JSON.stringify(answerQuestion(placeIndex, question)));
  else console.log((await import("./lookup-words.ts")).inWords(placeIndex, operators, question));
  if (boundsContain(DENMARK_BOUNDS, { lat: question.lng, lng: question.lat })) {
    console.error(`Latitude comes first. Did you mean ${question.lng} ${question.lat}?`);
  }
}
