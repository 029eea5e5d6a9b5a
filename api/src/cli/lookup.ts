import { createReadStream } from "node:fs";
import { createInterface } from "node:readline";
import { json } from "node:stream/consumers";
import { Atlas, DENMARK_BOUNDS, MINUTE_MS, answerQuestion } from "@kvarter/core";
import { boundsAround, boundsContain, doubtMeters, dropSeconds } from "@kvarter/core";
import { WORST_ACCURACY_METERS, glanceAtSpot, quoteStay } from "@kvarter/core";
import type { Bounds, Operator, Question, Timeline } from "@kvarter/core";
import { phrasebook } from "@kvarter/phrasebook";
import { createCatalogueReader } from "../services/catalogue/catalogue-reader.ts";
import { checkedContents } from "../validators/catalogue-file.ts";
import { questionOfArguments, questionOfLine, type QuestionOptions } from "./question.ts";
import { withDatabase } from "./with-database.ts";

interface LookupOptions extends QuestionOptions {
  json?: boolean;
  batch?: boolean;
  catalogue?: string;
}

interface Known {
  atlas: Atlas;
  operators: Operator[];
}

const phrases = phrasebook("en");

async function catalogueIn(file: string): Promise<Known> {
  const parsed = await json(createReadStream(file)).catch((cause: Error) => {
    throw cause instanceof SyntaxError ? new Error(`${file} is not valid JSON.`, { cause }) : cause;
  });
  const contents = checkedContents(parsed);
  const zones = contents.zone.map((zone) => ({ ...zone, updatedAt: "" }));
  return { atlas: new Atlas(zones, contents.carPark), operators: contents.operator };
}

function storedWithin(bounds: Bounds): Promise<Known> {
  return withDatabase(async (db) => {
    const reader = createCatalogueReader({ db });
    const atlas = new Atlas(await reader.zonesWithin(bounds), await reader.carParks());
    return { atlas, operators: await reader.operators() };
  });
}

function stayLine(timeline: Timeline, at: number, minutes: number): string {
  const { cost, overstay } = quoteStay(timeline, at, dropSeconds(at) + minutes * MINUTE_MS);
  const stay = `A stay of ${phrases.duration(minutes)}`;
  if (overstay) return `${stay}: ${overstay.reason === "ban" ? "not allowed" : "over the limit"}`;
  if (cost.totalDkk === null) return `${stay}: the cost is not known`;
  return `${stay}: ${cost.totalDkk > 0 ? "about " : ""}${phrases.money(cost.totalDkk)}`;
}

function inWords({ atlas, operators }: Known, question: Question): string {
  const { at, vehicle, stayMinutes } = question;
  const glance = glanceAtSpot(atlas, question, at, vehicle);
  const operator = operators.find(({ id }) => id === glance.zones[0]?.operatorId);
  const lines = phrases.cardLines(glance, { operator: operator && phrases.operatorName(operator) });
  if (stayMinutes) lines.push(stayLine(glance.timeline, at, stayMinutes));
  return lines.join("\n");
}

/** A bad line is answered with its error, so that every other answer keeps its place. */
async function answerLines({ atlas }: Known) {
  let number = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    number++;
    if (!line.trim()) continue;
    try {
      console.log(JSON.stringify(answerQuestion(atlas, questionOfLine(line.trim()))));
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
  const load = (needed: Bounds) => (catalogue ? catalogueIn(catalogue) : storedWithin(needed));
  const unknownOption = position.find((word) => /^-\D/.test(word));
  if (unknownOption) throw new Error(`unknown option '${unknownOption}'`);
  if (batch) {
    if (position.length + Object.keys(asked).length > 0) {
      throw new Error("with --batch, each line gives its own position, time, stay and vehicle");
    }
    return answerLines(await load(DENMARK_BOUNDS));
  }

  const question = questionOfArguments(position, asked);
  const known = await load(boundsAround(question, doubtMeters(question) + WORST_ACCURACY_METERS));
  console.log(
    asJson ? JSON.stringify(answerQuestion(known.atlas, question)) : inWords(known, question),
  );
  if (boundsContain(DENMARK_BOUNDS, { lat: question.lng, lng: question.lat })) {
    console.error(`Latitude comes first. Did you mean ${question.lng} ${question.lat}?`);
  }
}
