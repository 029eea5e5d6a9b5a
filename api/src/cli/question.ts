import { DAY_MINUTES, FUELS, HORIZON_DAYS, VEHICLE_SIZES } from "@kvarter/core";
import { DENMARK_BOUNDS, boundsContain, type LatLng } from "@kvarter/core";
import * as v from "valibot";
import { readInstant } from "../validators/instant.ts";

export interface QuestionOptions {
  at?: string;
  stay?: string;
  fuel?: string;
  size?: string;
  json?: boolean;
  catalogue?: string;
}

/** Clock changes and holidays are worked out by today's rules, which fit no distant year. */
const [EARLIEST, LATEST] = [Date.UTC(2000), Date.UTC(2200)];
const LONGEST_STAY_MINUTES = HORIZON_DAYS * DAY_MINUTES;

const NUMBER = String.raw`[+-]?\d+(?:[.,]\d+)?`;
const POINTED = String.raw`[+-]?\d+\.\d+`;
/** A comma alone parts the two only if they have points: "55,12" could be one number or two. */
const POSITION = new RegExp(`^(?:(${NUMBER})(?:,? +|; *)(${NUMBER})|(${POINTED}),(${POINTED}))$`);

const numeral = v.pipe(v.string(), v.decimal(), v.transform(Number));

/** A number, also when it comes as text. */
const numberWithin = (least: number, most: number, rule: string) =>
  v.message(v.pipe(v.union([v.number(), numeral]), v.minValue(least), v.maxValue(most)), rule);

const degrees = (name: string, most: number) =>
  v.optional(
    numberWithin(-most, most, `the ${name} must be a number from -${most} to ${most}`),
    NaN,
  );

const oneOf = <const Options extends readonly string[]>(name: string, options: Options) =>
  v.optional(v.picklist(options, `the ${name} must be one of ${options.join(", ")}`));

const time = v.message(
  v.pipe(v.string(), v.transform(readInstant), v.number(), v.minValue(EARLIEST), v.ltValue(LATEST)),
  "the time must be a real one from 2000 to 2199, such as 2027-01-12T10:00",
);

const STAY_RULE = `the stay must be whole minutes, from 0 to ${LONGEST_STAY_MINUTES}`;

const only = <const Entries extends v.ObjectEntries>(name: string, entries: Entries) =>
  v.strictObject(
    entries,
    `a ${name} is an object with the keys ${Object.keys(entries).join(", ")}`,
  );

// Not in Joi, which takes longer to load than a lookup takes to answer.
const questionSchema = only("question", {
  lat: degrees("latitude", 90),
  lng: degrees("longitude", 180),
  at: v.optional(time, () => new Date().toISOString()),
  stayMinutes: v.pipe(
    v.nullish(v.pipe(numberWithin(0, LONGEST_STAY_MINUTES, STAY_RULE), v.integer(STAY_RULE))),
    v.transform((minutes) => minutes ?? undefined),
  ),
  vehicle: v.nullish(
    only("vehicle", { fuel: oneOf("fuel", FUELS), size: oneOf("size", VEHICLE_SIZES) }),
  ),
});

/** Its vehicle may lack the fuel or the size. */
export type TypedQuestion = v.InferOutput<typeof questionSchema>;

const checked = (input: unknown): TypedQuestion =>
  v.parse(questionSchema, input, { abortEarly: true });

export function questionOfArguments(words: string[], { at, stay, fuel, size }: QuestionOptions) {
  const numbers = POSITION.exec(words.join(" ").trim())?.slice(1).filter(Boolean);
  if (!numbers) throw new Error("give a latitude and a longitude, such as 55.6761 12.5683");
  const [lat, lng] = numbers.map((number) => Number(number.replace(",", ".")));
  const vehicle = { fuel: fuel?.toLowerCase(), size: size?.toLowerCase() };
  return checked({ lat, lng, at, stayMinutes: stay, vehicle });
}

/** A line holds a question, by itself or under the key `question`. */
export function questionOfLine(line: string) {
  const parsed = JSON.parse(line);
  return checked(parsed?.question ?? parsed);
}

export function warnIfSwapped({ lat, lng }: LatLng) {
  if (boundsContain(DENMARK_BOUNDS, { lat: lng, lng: lat })) {
    console.error(`Latitude comes first. Did you mean ${lng} ${lat}?`);
  }
}
