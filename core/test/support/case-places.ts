import { Timeline, attachRules, ruleContent, rulesOwnedBy } from "../../src/index.ts";
import catalogue from "../cases/catalogue.json" with { type: "json" };

export const caseZones = Object.fromEntries(attachRules(catalogue).map((zone) => [zone.id, zone]));

const WEEK = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** "Tue 10:00" in the week from Monday 11 January 2027, or else an ISO time. */
export function instantOf(text) {
  const [day, time] = text.split(" ");
  return Date.parse(time ? `2027-01-${11 + WEEK.indexOf(day)}T${time}+01:00` : text);
}

export const ruleSetOf = (kind, ...rules) => ({
  kind,
  rules: rulesOwnedBy(kind, rules.map(ruleContent)),
});

/** For the id of a zone in the cases, a rule set, or a list of either. */
export function timelineOf(place, vehicle = null) {
  const ruleSets = [place].flat().map((each) => caseZones[each] ?? each);
  return new Timeline(ruleSets, vehicle);
}
