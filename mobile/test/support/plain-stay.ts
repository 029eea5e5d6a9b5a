// What a stay comes to, minute by minute, with none of the app's code. Times are minutes from the
// start of a Tuesday, and no stay here reaches the weekend.
const within = (minute, from, to) => minute % 1440 >= from * 60 && minute % 1440 < to * 60;

function termsAt({ where, sign, vehicle }, minute, zoneLimit) {
  const byDay = within(minute, 8, 18);
  const limits = [
    where === "fifteenMinutes" && 15,
    byDay && where === "twoHours" && zoneLimit,
    byDay && where === "electricExempt" && 180,
    byDay && sign === "limit" && 60,
  ];
  const charged = where === "paid" || (where === "electricExempt" && vehicle.fuel !== "electric");
  return {
    banned: sign === "ban" && within(minute, 15, 18),
    limit: Math.min(...limits.filter(Boolean)),
    price: byDay && charged ? 20 : 0,
  };
}

export const isBanned = (stay, minute) => termsAt(stay, minute).banned;

/** `zoneLimit` is what staff have made of the two-hour zone's limit. */
export function plainTimes(stay, zoneLimit) {
  const { arrival, vehicle } = stay;
  const usesDisc = vehicle.size !== "motorcycle";
  const limitedOnArrival = termsAt(stay, arrival, zoneLimit).limit < Infinity;
  const times = { disc: null, limitEnds: null, moveBy: null, ban: false };
  let countedFrom = null;
  for (let minute = arrival; minute < arrival + 2 * 1440; minute++) {
    const { banned, limit } = termsAt(stay, minute, zoneLimit);
    if (banned) return { ...times, moveBy: minute, ban: true };
    if (limit === Infinity) {
      if (limitedOnArrival) times.limitEnds ??= minute;
      countedFrom = null;
      continue;
    }
    countedFrom ??= usesDisc ? Math.ceil(minute / 15) * 15 : minute;
    if (usesDisc) times.disc ??= countedFrom;
    if (minute >= countedFrom + limit) return { ...times, moveBy: minute };
  }
  return times;
}

/** Null if any minute of it was banned. */
export function plainCost(stay, now) {
  let paidMinutes = 0;
  for (let minute = stay.arrival; minute < Math.max(now, stay.arrival + 1); minute++) {
    const { banned, price } = termsAt(stay, minute);
    if (banned) return null;
    if (price && minute < now) paidMinutes++;
  }
  return Math.round((paidMinutes * 2000) / 60) / 100;
}
