import { readFileSync } from "node:fs";
import { feeOf, readSign } from "../../src/index.ts";
import { ruleSetOf, timelineOf } from "./case-places.ts";

export const signCases = (name) =>
  readFileSync(new URL(`../cases/${name}.jsonl`, import.meta.url), "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

const DAY_MS = 86_400_000;
const VEHICLES = [
  { size: "car", fuel: "petrol" },
  { size: "car", fuel: "electric" },
  { size: "van", fuel: "diesel" },
  { size: "motorcycle", fuel: "petrol" },
];

/** A holiday, and each date on which one of the rules begins or ends. */
function datesToTry(rules) {
  const edges = rules.flatMap(({ validFrom, validUntil, season }) => [
    validFrom,
    validUntil,
    ...Object.values(season ?? {}).map((day) => `2027-${day}`),
  ]);
  return [...new Set(["2027-05-06", ...edges.filter(Boolean)])].map(Date.parse);
}

/** Each change of terms, for each vehicle, in the week before and after each date. */
function termsAround(dates, vehicles, rules) {
  return vehicles
    .flatMap((vehicle) => {
      const timeline = timelineOf(ruleSetOf("free", ...rules), vehicle);
      return dates.flatMap((date) => {
        const changes = [];
        for (let at = date - 8 * DAY_MS; at < date + 8 * DAY_MS;) {
          const { terms, end } = timeline.sliceFrom(at);
          const { status, maxMinutes, reservedFor, conditions, priceRule } = terms;
          const said = JSON.stringify([
            status,
            maxMinutes,
            reservedFor,
            conditions,
            feeOf(priceRule),
          ]);
          if (said !== changes.at(-1)) changes.push(at, said);
          at = end;
        }
        return changes;
      });
    })
    .join();
}

/** "right", "unread" or "wrong". Rules are right if they give the same terms as the case's. */
export function outcomeOf({ text, rules = [] }, read = readSign(text)) {
  if (read.unread.length > 0) return "unread";
  const both = [...rules, ...read.rules];
  const tailored = both.some((rule) => rule.exemptFuels?.length || rule.allowedSizes?.length < 3);
  const terms = (each) => termsAround(datesToTry(both), tailored ? VEHICLES : [null], each);
  return terms(read.rules) === terms(rules) ? "right" : "wrong";
}
