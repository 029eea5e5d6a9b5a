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

const dayOf = (date) => ({ date, number: dayNumber(date), ofYear: date.slice(5) });

const hourOnTheWall = remembered((hour) => {
  const [date, time] = clock.format(hour * 60 * MINUTE).split(" ");
  const dayBefore = new Date(Date.parse(date) - DAY).toISOString().slice(0, 10);
  return { today: dayOf(date), yesterday: dayOf(dayBefore), hour: Number(time.slice(0, 2)) };
});

const isValid = ({ validFrom, validUntil }, date) =>
  (!validFrom || date >= validFrom) && (!validUntil || date <= validUntil);

function inSeason({ season }, day) {
  if (!season) return true;
  if (season.from <= season.until) return day >= season.from && day <= season.until;
  return !(day > season.until && day < season.from);
}

const clockText = remembered((minute) =>
  [Math.floor(minute / 60), minute % 60].map((n) => String(n).padStart(2, "0")).join(":"),
);

/** The date on which the window that covers `at` began, whatever the rule's own dates. */
function dateOfWindow(rule, at) {
  const { today, yesterday, hour } = hourOnTheWall(Math.floor(at / MINUTE / 60));
  const time = clockText(hour * 60 + ((at / MINUTE) % 60));
  const close = rule.end === "23:59" ? "24:00" : rule.end;
  const overnight = close <= rule.start;
  let day = null;
  if (time >= rule.start && (overnight || time < close)) day = today;
  else if (overnight && time < close) day = yesterday;
  return day && rule.days.includes(day.number) && inSeason(rule, day.ofYear) ? day.date : null;
}

export function isInForce(rule, at) {
  const date = dateOfWindow(rule, at);
  return date !== null && isValid(rule, date);
}

function hasLapsed({ kind, rules }, hasPriceNow, at) {
  const { date } = hourOnTheWall(Math.floor(at / MINUTE / 60)).today;
  const noneValid = (some) => some.length > 0 && !some.some((rule) => isValid(rule, date));
  if (noneValid(rules)) return true;
  if (hasPriceNow) return false;
  const priced = rules.filter((rule) => rule.priceUnknown || rule.pricePerHourDkk > 0);
  if (kind === "paid" && noneValid(priced)) return true;
  return priced.some((rule) => rule.validUntil && dateOfWindow(rule, at) > rule.validUntil);
}

function termsAt(zones, vehicle, holderOf, at) {
  const coversSize = (rule) =>
    !vehicle || !rule.allowedSizes.length || rule.allowedSizes.includes(vehicle.size);
  const isOwnBay = ({ reservedFor }) =>
    holderOf.includes(reservedFor) ||
    (reservedFor === "electric" && vehicle?.fuel === "electric") ||
    (reservedFor === "motorcycle" && vehicle?.size === "motorcycle");
  const binds = (rule) =>
    coversSize(rule) && !rule.exemptFuels.includes(vehicle?.fuel) && !isOwnBay(rule);
  const hasPrice = (rule) =>
    (rule.priceUnknown || rule.pricePerHourDkk !== null) && coversSize(rule);
  const duties = [];
  const banned = [];
  let unknown = false;
  let incomplete = false;
  for (const zone of zones) {
    const inForce = zone.rules.filter((rule) => isInForce(rule, at));
    const bans = inForce.filter(
      (it) => it.noParking || it.reservedFor || zone.kind === "no_parking",
    );
    const others = inForce.filter((rule) => !bans.includes(rule));
    banned.push(...bans.filter(binds).map((ban) => ban.reservedFor));
    if (zone.kind === "no_parking" && !zone.rules.length) banned.push(undefined);
    if (!zone.rules.length && zone.kind !== "free") unknown = true;
    if (others.length && !others.some(coversSize)) unknown = true;
    if (zone.incomplete || hasLapsed(zone, inForce.some(hasPrice), at)) incomplete = true;
    duties.push(...others.filter(binds));
  }
  if (banned.length > 0) {
    const reserved = banned.every(Boolean) ? banned[0] : undefined;
    return { status: "no_parking", price: null, free: 0, limit: null, disc: false, reserved };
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
  if (unknown || (status === "free" && incomplete)) status = "unknown";
  return {
    status,
    price: priced && !priced.priceUnknown ? priced.pricePerHourDkk : null,
    free: priced?.freeMinutes ?? 0,
    limit,
    disc: vehicle?.size !== "motorcycle" && duties.some((rule) => rule.discRequired),
    priced,
    incomplete,
  };
}

function firstUnlawfulMinute(minutes, toQuarter) {
  const limits = new Set([...new Set(minutes)].flatMap(({ limit }) => limit ?? []));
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

function costOf(minutes, arrival) {
  let [total, paid, totalToday, paidToday, blockEnd] = [0, 0, 0, 0, 0];
  for (const [n, { status, priced, incomplete }] of minutes.entries()) {
    if (status === "no_parking" || status === "unknown") return null;
    if (priced ? priced.priceUnknown : incomplete) return null;
    const hours = (arrival / MINUTE + n) / 60;
    if (Number.isInteger(hours) && hourOnTheWall(hours).hour === 0) totalToday = paidToday = 0;
    if (!priced) continue;
    if (n >= blockEnd && paid >= (priced.freeMinutes ?? 0)) {
      const step = priced.priceSteps?.findLast(({ afterMinutes }) => afterMinutes <= paidToday);
      const block = priced.billingMinutes ?? 1;
      const whole = block * Math.round((step ?? priced).pricePerHourDkk * 100);
      const left = (priced.dailyMaxDkk ?? Infinity) * 6000 - totalToday;
      const charge = Math.max(0, Math.min(whole, left));
      total += charge;
      totalToday += charge;
      blockEnd = n + block;
    }
    paid++;
    paidToday++;
  }
  return Math.round(total / 60) / 100;
}

export function answerByTheMinute(zones, vehicle, arrival, stayMinutes, holderOf = []) {
  // Terms can change only on the hour, or so many minutes past it as some rule names.
  const named = zones.flatMap(({ rules }) => rules).flatMap(({ start, end }) => [start, end]);
  const turns = new Set(["00:00", ...named].map((time) => Number(time.slice(3))));
  const minutes = [];
  function within(length) {
    for (let n = minutes.length; n < length; n++) {
      const at = arrival + n * MINUTE;
      const mayChange = n === 0 || turns.has((at / MINUTE) % 60);
      minutes.push(mayChange ? termsAt(zones, vehicle, holderOf, at) : minutes[n - 1]);
    }
    return answerFrom(minutes, arrival, stayMinutes);
  }
  // Nothing after the first change and the first unlawful minute bears on the answer.
  const early = within(stayMinutes + 1440);
  return early.until && early.moveBy ? early : within(HORIZON_MINUTES);
}

function answerFrom(minutes, arrival, stayMinutes) {
  const instant = (n) => (n < 0 ? null : arrival + n * MINUTE);
  const toQuarter = (n) => n + ((15 - ((arrival / MINUTE + n) % 15)) % 15);
  const [now] = minutes;
  const noticed = ["status", "price", "free", "limit", "disc", "reserved"];
  const changed = [...new Set(minutes)].find((it) => noticed.some((key) => it[key] !== now[key]));
  const moveBy = firstUnlawfulMinute(minutes, toQuarter);
  const lawful = moveBy < 0 ? minutes : minutes.slice(0, moveBy);
  const firstDisc = lawful.findIndex(({ disc }) => disc);
  const limitEnds = now.limit ? lawful.findIndex(({ limit }) => !limit) : -1;
  return {
    status: now.status,
    pricePerHourDkk: now.price,
    maxMinutes: now.limit,
    discRequired: now.disc,
    reservedFor: now.reserved ?? null,
    until: instant(minutes.indexOf(changed)),
    discTime: firstDisc < 0 ? null : instant(toQuarter(firstDisc)),
    moveBy: instant(moveBy),
    expiresAt: moveBy === 0 ? null : (instant(limitEnds) ?? instant(moveBy)),
    costDkk: costOf(minutes.slice(0, stayMinutes), arrival),
  };
}
