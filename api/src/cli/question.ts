import { DAY_MINUTES, FUELS, HORIZON_DAYS, VEHICLE_SIZES, type Question } from "@kvarter/core";
import Joi from "joi";
import { readInstant } from "../validators/instant.ts";

export interface QuestionOptions {
  at?: string;
  stay?: string;
  fuel?: string;
  size?: string;
}

/** Clock changes and holidays are worked out by today's rules, which fit no distant year. */
const [EARLIEST, LATEST] = [Date.UTC(2000), Date.UTC(2200)];
const LONGEST_STAY_MINUTES = HORIZON_DAYS * DAY_MINUTES;

const NUMBER = String.raw`[+-]?\d+(?:[.,]\d+)?`;
const POINTED = String.raw`[+-]?\d+\.\d+`;
/** A comma alone parts the two only if they have points: "55,12" could be one number or two. */
const POSITION = new RegExp(`^(?:(${NUMBER})(?:,? +|; *)(${NUMBER})|(${POINTED}),(${POINTED}))$`);

const degrees = (name: string, most: number) =>
  Joi.number()
    .unsafe()
    .min(-most)
    .max(most)
    .required()
    .messages({ "*": `the ${name} must be a number from -${most} to ${most}` });

const oneOf = (name: string, values: readonly string[], usual: string) =>
  Joi.valid(...values)
    .default(usual)
    .messages({ "*": `the ${name} must be one of ${values.join(", ")}` });

const questionSchema = Joi.object<Question>({
  lat: degrees("latitude", 90),
  lng: degrees("longitude", 180),
  at: Joi.string()
    .custom((text, helpers) => {
      const at = readInstant(text) ?? NaN;
      return at >= EARLIEST && at < LATEST ? at : helpers.error("any.invalid");
    })
    .default(() => Date.now())
    .messages({ "*": "the time must be a real one from 2000 to 2199, such as 2027-01-12T10:00" }),
  stayMinutes: Joi.number()
    .integer()
    .min(0)
    .max(LONGEST_STAY_MINUTES)
    .empty(null)
    .messages({ "*": `the stay must be whole minutes, from 0 to ${LONGEST_STAY_MINUTES}` }),
  vehicle: Joi.object({
    fuel: oneOf("fuel", FUELS, "petrol"),
    size: oneOf("size", VEHICLE_SIZES, "car"),
  }).allow(null),
}).label("question");

function checked(input: unknown): Question {
  const { value, error } = questionSchema.validate(input);
  if (error) throw error;
  return value;
}

export function questionOfArguments(words: string[], { at, stay, fuel, size }: QuestionOptions) {
  const numbers = POSITION.exec(words.join(" ").trim())?.slice(1).filter(Boolean);
  if (!numbers) throw new Error("give a latitude and a longitude, such as 55.6761 12.5683");
  const [lat, lng] = numbers.map((number) => Number(number.replace(",", ".")));
  const traits = { fuel: fuel?.toLowerCase(), size: size?.toLowerCase() };
  const vehicle = (fuel ?? size) === undefined ? null : traits;
  return checked({ lat, lng, at, stayMinutes: stay, vehicle });
}

/** A line holds a question, by itself or under the key `question`. */
export function questionOfLine(line: string) {
  const parsed = JSON.parse(line);
  return checked(parsed?.question ?? parsed);
}
