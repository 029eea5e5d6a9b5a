import { memoize } from "es-toolkit/function";
import fc from "fast-check";
import seedrandom from "seedrandom";

// prettier-ignore
const AWKWARD = [
  undefined, null, true, [], {}, [null], [[]], JSON.parse('{"__proto__": {"id": 1}, "toString": 1}'),
  0, -1, 0.1, 1e-320, 2 ** 31, 2 ** 53 - 1, 1e308, "1e400", "NaN", "1e300,-1e300,1e-320,0",
  "", " ", "\0", "\ud800", "🚗", "x".repeat(300), "%_\\", "'; --", "{{#label}}", "=1+1", "\r\n",
  "__proto__", "constructor", "24:00", "25:61", "2027-02-30T10:00Z", "2027-13-01", "2027",
  "0000-01-01T00:00Z", "9999-12-31T23:59-23:59", "+275760-09-13T00:00:00Z",
];

const described = memoize((schema) => schema.describe());

/** Makes requests that are right, or wrong in a place or two. One seed gives one run of choices. */
export function createFuzzer(seed) {
  const random = seedrandom(String(seed));
  const chance = (share) => random() < share;
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const noise = fc.sample(fc.jsonValue({ stringUnit: "binary" }), { seed, numRuns: 200 });

  /** A value for a Joi schema. `hints` lists likely values by field name, and under `any`. */
  function plausible(schema, hints, name) {
    const { examples, keys, allow = [] } = described(schema);
    const hinted = ([key, value]) => [key, key in hints ? pick(hints[key]) : value];
    if (examples) return Object.fromEntries(Object.entries(pick(examples)).map(hinted));
    if (keys) {
      const wanted = Object.keys(keys).filter(
        (key) => keys[key].flags?.presence === "required" || chance(0.5),
      );
      return Object.fromEntries(
        wanted.map((key) => [key, plausible(schema.extract(key), hints, key)]),
      );
    }
    const fits = (value) => !schema.validate(value).error;
    return pick([...allow, ...(hints[name] ?? hints.any)].filter(fits));
  }

  function spoilOnce(value) {
    if (typeof value !== "object" || value === null || chance(0.1)) {
      return pick(chance(0.8) ? AWKWARD : noise);
    }
    const copy = Array.isArray(value) ? [...value] : { ...value };
    const key = (chance(0.95) && pick(Object.keys(copy))) || pick(["id", "note", "source", "\0"]);
    return Object.assign(copy, { [key]: spoilOnce(copy[key]) });
  }

  function spoil(value) {
    return chance(0.3) ? spoil(spoilOnce(value)) : spoilOnce(value);
  }

  return { chance, pick, plausible, spoil };
}
