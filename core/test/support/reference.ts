// The rules written the slow, obvious way, one minute at a time, sharing nothing with src/.
import Holidays from "date-holidays";

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const HORIZON_MINUTES = 14 * 1440;

const clock = new Intl.DateTimeFormat("sv-SE", {
  timeZone: "Europe/Copenhagen",
  dateStyle: "short",
  timeStyle: "short",
});
const denmark = new Holidays("DK");

function remembered(compute) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, compute(key)).get(key);
}

export const publicHolidays = remembered((year) =>
  denmark
    .getHolidays(year)
    .filter(({ type }) => type === "public")
    .map(({ date }) => date.slice(0, 10)),
);

const dayNumber = (date) =>
  publicHolidays(date.slice(0, 4)).includes(date) ? 8 : new Date(date).getUTCDay() || 7;

const hourOnTheWall = remembered((hour) => {
  const [date, time] = clock.format(hour * 60 * MINUTE).split(" ");
  const dayBefore = new Date(Date.parse(date) - DAY).toISOString().slice(0, 10);
  return { today: dayNumber(date), yesterday: dayNumber(dayBefore), hour: time.slice(0, 2) };
});

export function isInForce({ days, start, end }, at) {
  const { today, yesterday, hour } = hourOnTheWall(Math.floor(at / MINUTE / 60));
  const time = `${hour}:${String((at / MINUTE) % 60).padStart(2, "0")}`;
  const close = end === "23:59" ? "24:00" : end;
  if (close > start) return days.includes(today) && time >= start && time < close;
  return (days.includes(today) && time >= start) || (days.includes(yesterday) && time < close);
}

function termsAt(zones, vehicle, at) {
  const coversSize = (rule) =>
    !vehicle || !rule.allowedSizes.length || rule.allowedSizes.includes(vehicle.size);
  const binds = (rule) => coversSize(rule) && !rule.exemptFuels.includes(vehicle?.fuel);
  const duties = [];
  let unknown = false;
  for (const zone of zones) {
    const inForce = zone.rules.filter((rule) => isInForce(rule, at));
    const bans = inForce.filter((rule) => rule.noParking || zone.kind === "no_parking");
    const others = inForce.filter((rule) => !bans.includes(rule));
    if (bans.some(binds) || (zone.kind === "no_parking" && !zone.rules.length)) {
      return { status: "no_parking", price: null, free: 0, limit: null, disc: false };
    }
    if (!zone.rules.length && zone.kind !== "free") unknown = true;
    if (others.length && !others.some(coversSize)) unknown = true;
    duties.push(...others.filter(binds));
  }
  const rank = (rule) => (rule.priceUnknown ? 1e9 : rule.pricePerHourDkk);
  const [priced] = duties
    .filter((rule) => rank(rule) > 0)
    .sort(
      (a, b) =>
        rank(b) - rank(a) ||
        (a.freeMinutes ?? 0) - (b.freeMinutes ?? 0) ||
        a.id.localeCompare(b.id),
    );
  const [limit = null] = duties.flatMap((rule) => rule.maxMinutes ?? []).sort((a, b) => a - b);
  let status = priced ? "paid" : limit ? "time_limited" : "free";
  if (unknown || (status === "free" && zones.some((zone) => zone.incomplete))) status = "unknown";
  return {
    status,
    price: priced && !priced.priceUnknown ? priced.pricePerHourDkk : null,
    free: priced?.freeMinutes ?? 0,
    limit,
    disc: vehicle?.size !== "motorcycle" && duties.some((rule) => rule.discRequired),
    priced,
  };
}

function firstUnlawfulMinute(minutes, toQuarter) {
  const limits = new Set(minutes.flatMap(({ limit }) => limit ?? []));
  const countedFrom = {};
  return minutes.findIndex((terms, n) => {
    for (const limit of limits) {
      if (!terms.limit || terms.limit > limit) countedFrom[limit] = undefined;
      else countedFrom[limit] ??= terms.disc ? toQuarter(n) : n;
      if (n >= countedFrom[limit] + limit) return true;
    }
    return terms.status === "no_parking";
  });
}

function costOf(minutes, arrival, incomplete) {
  let [total, paid, totalToday, paidToday] = [0, 0, 0, 0];
  for (const [n, { status, priced }] of minutes.entries()) {
    if (status === "no_parking" || status === "unknown") return null;
    if (priced ? priced.priceUnknown : incomplete) return null;
    const hours = (arrival / MINUTE + n) / 60;
    if (Number.isInteger(hours) && hourOnTheWall(hours).hour === "00") totalToday = paidToday = 0;
    if (!priced) continue;
    const step = priced.priceSteps?.findLast(({ afterMinutes }) => afterMinutes <= paidToday);
    const rate = paid < priced.freeMinutes ? 0 : Math.round((step ?? priced).pricePerHourDkk * 100);
    const charge = Math.max(
      0,
      Math.min(rate, (priced.dailyMaxDkk ?? Infinity) * 6000 - totalToday),
    );
    total += charge;
    totalToday += charge;
    paid++;
    paidToday++;
  }
  return Math.round(total / 60) / 100;
}

export function answerByTheMinute(zones, vehicle, arrival, stayMinutes) {
  const minutes = Array.from({ length: HORIZON_MINUTES }, (_, n) =>
    termsAt(zones, vehicle, arrival + n * MINUTE),
  );
  const instant = (n) => (n < 0 ? null : arrival + n * MINUTE);
  const toQuarter = (n) => n + ((15 - ((arrival / MINUTE + n) % 15)) % 15);
  const [now] = minutes;
  const noticed = ["status", "price", "free", "limit", "disc"];
  const moveBy = firstUnlawfulMinute(minutes, toQuarter);
  const lawful = moveBy < 0 ? minutes : minutes.slice(0, moveBy);
  const firstDisc = lawful.findIndex(({ disc }) => disc);
  const limitEnds = now.limit ? lawful.findIndex(({ limit }) => !limit) : -1;
  return {
    status: now.status,
    pricePerHourDkk: now.price,
    maxMinutes: now.limit,
    discRequired: now.disc,
    until: instant(minutes.findIndex((terms) => noticed.some((key) => terms[key] !== now[key]))),
    discTime: firstDisc < 0 ? null : instant(toQuarter(firstDisc)),
    moveBy: instant(moveBy),
    expiresAt: moveBy === 0 ? null : (instant(limitEnds) ?? instant(moveBy)),
    costDkk: costOf(
      minutes.slice(0, stayMinutes),
      arrival,
      zones.some((zone) => zone.incomplete),
    ),
  };
}
