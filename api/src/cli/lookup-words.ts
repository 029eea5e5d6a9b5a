import { MINUTE_MS, dropSeconds, cardFactsAtSpot, quoteStay } from "@kvarter/core";
import type { PlaceIndex, Operator, Question, Timeline } from "@kvarter/core";
import { phrasebook } from "@kvarter/phrasebook";

const phrases = phrasebook("en");

function stayLine(timeline: Timeline, at: number, minutes: number): string {
  const { cost, overstay } = quoteStay(timeline, at, dropSeconds(at) + minutes * MINUTE_MS);
  const stay = `A stay of ${phrases.duration(minutes)}`;
  if (overstay) return `${stay}: ${overstay.reason === "ban" ? "not allowed" : "over the limit"}`;
  if (cost.totalDkk === null) return `${stay}: the cost is not known`;
  return `${stay}: ${cost.totalDkk > 0 ? "about " : ""}${phrases.money(cost.totalDkk)}`;
}

export function inWords(placeIndex: PlaceIndex, operators: Operator[], question: Question): string {
  const { at, vehicle, stayMinutes } = question;
  const facts = cardFactsAtSpot(placeIndex, question, at, vehicle);
  const operator = operators.find(({ id }) => id === facts.zones[0]?.operatorId);
  const lines = phrases.cardLines(facts, { operator: operator && phrases.operatorName(operator) });
  if (stayMinutes) lines.push(stayLine(facts.timeline, at, stayMinutes));
  return lines.join("\n");
}
