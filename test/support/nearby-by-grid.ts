import { MINUTE_MS, NEARBY_METERS, answerQuestion, movedBy } from "@kvarter/core";

/** The plain way to find the cheapest and then nearest lawful place: look up every point of a grid. */
export function bestOnGrid(placeIndex, { spot, from, until }, stepMeters) {
  const stayMinutes = (until - from) / MINUTE_MS;
  let best = null;
  for (let east = -NEARBY_METERS; east <= NEARBY_METERS; east += stepMeters) {
    for (let north = -NEARBY_METERS; north <= NEARBY_METERS; north += stepMeters) {
      const distanceMeters = Math.hypot(east, north);
      if (distanceMeters > NEARBY_METERS) continue;
      const question = { ...movedBy(spot, east, north), at: from, stayMinutes };
      const { costDkk, moveBy } = answerQuestion(placeIndex, question);
      if (costDkk === null || Date.parse(moveBy) < until) continue;
      if (!best || (costDkk - best.costDkk || distanceMeters - best.distanceMeters) < 0) {
        best = { costDkk, distanceMeters };
      }
    }
  }
  return best;
}
