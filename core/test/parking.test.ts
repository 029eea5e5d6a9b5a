import { describe, expect, test } from "vitest";
import {
  Timeline,
  aimAhead,
  arrivalOfStay,
  buildChecklist,
  copenhagenIso,
  countdownAt,
  deadlinesAhead,
  longestLeadLeft,
  movedBy,
  planParking,
  planReminder,
  planStay,
  ruleContent,
  rulesOwnedBy,
  sessionAfterSync,
  stayFrom,
  storedTimes,
  timesOf,
  visitFrom,
  visitGoesOn,
} from "../src/index.ts";

/** "13:05" is on Tuesday 12 January 2027, and "13T08:00" is the morning after. */
const at = (time) => Date.parse(`2027-01-${time.includes("T") ? time : `12T${time}`}+01:00`);
const short = (instant) => copenhagenIso(instant).slice(8, 16).replace("12T", "");

const during = (start, end, terms) => ruleContent({ days: [1, 2, 3, 4, 5], start, end, ...terms });
const zone = (contents, more) => ({ kind: "paid", rules: rulesOwnedBy("z", contents), ...more });
const place = (...contents) => new Timeline([zone(contents)]);

const TWO_HOURS = during("08:00", "18:00", { maxMinutes: 120, discRequired: true });
const PAID_DAY = during("08:00", "18:00", { pricePerHourDkk: 20 });
const PAID_EVENING = during("18:00", "23:00", { pricePerHourDkk: 10 });
const RUSH_HOUR = during("15:00", "17:00", { noParking: true });

describe("the checklist", () => {
  // prettier-ignore
  test.each([
    ["a disc zone", place(TWO_HOURS), "13:05", "set_disc 13:15, move_for_limit 15:15"],
    ["on the quarter", place(TWO_HOURS), "13:00:40", "set_disc 13:00, move_for_limit 15:00"],
    ["a motorcycle", new Timeline([zone([TWO_HOURS])], { fuel: "petrol", size: "motorcycle" }), "13:05", "move_for_limit 15:05"],
    ["a limit whose hours end first", place(TWO_HOURS), "17:05", "set_disc 17:15, free_after 18:00, limit_from 13T08:00, move_for_limit 13T10:00"],
    ["payment after the limit", place(TWO_HOURS, PAID_EVENING), "17:05", "set_disc 17:15, paid_from 18:00, free_after 23:00, limit_from 13T08:00, move_for_limit 13T10:00"],
    ["payment that outlasts the limit", place(TWO_HOURS, PAID_DAY, PAID_EVENING), "17:05", "set_disc 17:15, pay 17:05, limit_ends 18:00, free_after 23:00, paid_from 13T08:00, limit_from 13T08:00, move_for_limit 13T10:00"],
    ["the evening before", place(TWO_HOURS), "21:00", "set_disc_ahead 13T08:00, free_until 13T08:00, limit_from 13T08:00, move_for_limit 13T10:00"],
    ["a paid zone", place(PAID_DAY), "10:00", "pay 10:00, free_after 18:00, paid_from 13T08:00"],
    ["before payment starts", place(PAID_DAY), "07:00", "free_until 08:00, paid_from 08:00"],
    ["a free first hour", place(ruleContent({ pricePerHourDkk: 18, freeMinutes: 60 })), "10:00", "register 10:00, pay 10:00"],
    ["a ban ahead", place(RUSH_HOUR), "14:00", "free_until 15:00, move_for_ban 15:00"],
    ["a ban that cuts a limit short", place(TWO_HOURS, RUSH_HOUR), "14:05", "set_disc 14:15, move_for_ban 15:00"],
    ["a shorter limit ahead", place(TWO_HOURS, during("14:00", "16:00", { maxMinutes: 30 })), "13:05", "set_disc 13:15, limit_from 14:00, move_for_limit 14:30"],
    ["a free zone", new Timeline([zone([], { kind: "free" })]), "10:00", "free 10:00"],
    ["no data", new Timeline([]), "10:00", "check_sign 10:00"],
    ["no rules", place(), "10:00", "check_sign 10:00"],
    ["an incomplete zone, which is never free", new Timeline([zone([TWO_HOURS], { incomplete: true })]), "17:05", "set_disc 17:15, check_sign 17:05, limit_ends 18:00, limit_from 13T08:00, move_for_limit 13T10:00"],
  ])("for %s", (_, timeline, arrival, expected) => {
    const items = buildChecklist(timeline, planStay(timeline, at(arrival)));
    expect(items.pop().kind).toBe("look_around");
    expect(items.map((item) => `${item.kind} ${short(item.at)}`).join(", ")).toBe(expected);
  });

  test("has nothing to tick in a ban", () => {
    const timeline = place(RUSH_HOUR);
    expect(buildChecklist(timeline, planStay(timeline, at("15:00")))).toEqual([]);
  });
});

const plain = planParking(place(TWO_HOURS), at("13:05"));
const capped = planParking(place(TWO_HOURS, PAID_EVENING), at("17:05"));
const unlimited = planParking(place(PAID_DAY), at("07:00"));

test("a session keeps when payment starts, and reads back as it was stored", () => {
  expect([plain, capped, unlimited].map(({ paidFrom }) => paidFrom)).toEqual([
    null,
    at("18:00"),
    at("08:00"),
  ]);
  for (const times of [plain, capped, unlimited])
    expect(timesOf(storedTimes(times))).toEqual(times);
});

describe("the reminder", () => {
  test.each([
    [plain, 15, false, "move 15:15 at 15:00"],
    [plain, 30, true, "move 15:15 at 14:45"],
    [capped, 15, false, "limit_ends 18:00 at 17:45"],
    [capped, 5, true, "move 13T10:00 at 13T09:55"],
  ])("comes a lead before its deadline (%#)", (times, leadMinutes, remindAtMoveBy, expected) => {
    const { about, deadline, fireAt } = planReminder(times, { leadMinutes, remindAtMoveBy });
    expect(`${about} ${short(deadline)} at ${short(fireAt)}`).toBe(expected);
  });

  test("is not set without a limit, or in a ban", () => {
    for (const times of [unlimited, planParking(place(RUSH_HOUR), at("16:00"))]) {
      expect(planReminder(times, { leadMinutes: 15, remindAtMoveBy: true })).toBeNull();
      expect(deadlinesAhead(times, times.arrival)).toEqual([]);
    }
  });

  test("can be aimed only at what lies ahead", () => {
    expect(deadlinesAhead(plain, at("13:05")).map(short)).toEqual(["15:15"]);
    expect(deadlinesAhead(capped, at("17:59")).map(short)).toEqual(["18:00", "13T10:00"]);
    expect(deadlinesAhead(capped, at("18:00")).map(short)).toEqual(["13T10:00"]);
    const choice = { leadMinutes: 15, remindAtMoveBy: false };
    expect(aimAhead(capped, choice, at("17:59")).remindAtMoveBy).toBe(false);
    expect(aimAhead(capped, choice, at("18:00")).remindAtMoveBy).toBe(true);
  });

  test("offers the longest lead that does not fire at once", () => {
    const leads = ["14:00", "14:45", "15:00", "15:10"].map((now) =>
      longestLeadLeft(at("15:15"), at(now)),
    );
    expect(leads).toEqual([30, 15, 10, null]);
  });
});

test.each([
  [plain, "13:05", "running 15:15", 1],
  [plain, "14:10", "running 15:15", 0.5],
  [plain, "15:02", "due_soon 15:15", 0.1],
  [plain, "15:15", "overdue 15:15", 0],
  [capped, "17:49", "limit_ending 18:00", 0.2],
  [capped, "18:00", "running 13T10:00", 0.946],
  [capped, "13T10:00", "overdue 13T10:00", 0],
  [{ ...capped, moveBy: null }, "18:00", "open_ended 17:05", 1],
  [unlimited, "12:00", "open_ended 07:00", 1],
])("the countdown (%#)", (times, now, expected, expectedShare) => {
  const { phase, mark, share } = countdownAt(times, 15, at(now));
  expect(`${phase} ${short(mark)}`).toBe(expected);
  expect(share).toBeCloseTo(expectedShare);
});

describe("an arrival", () => {
  const spot = { lat: 55.68, lng: 12.57 };
  const goesOn = (visit, now, meters = 0, timeline = place(TWO_HOURS)) =>
    visitGoesOn(visit, movedBy(spot, meters, 0), timeline, at(now));
  const visit = visitFrom(spot, at("13:05"));

  test("is remembered nearby for an hour", () => {
    expect(goesOn(visit, "13:20", 40)).toBe(true);
    expect(goesOn(visit, "13:20", 200)).toBe(false);
    expect(goesOn(visit, "14:05")).toBe(false);
    expect(goesOn(visit, "13:00")).toBe(false);
  });

  test("is remembered until long after the time has run out, once the car is parked", () => {
    const parked = { visit: null, session: { ...spot, ...storedTimes(plain) } };
    const arrivalAt = (now) => arrivalOfStay(parked, spot, place(TWO_HOURS), at(now));
    expect(["15:14", "17:30", "13T07:00"].map(arrivalAt)).toEqual([at("13:05"), at("13:05"), null]);
  });

  test("is given no longer than its session, which a sign may have cut short", () => {
    const parked = { visit: null, session: { ...spot, ...storedTimes(plain) } };
    const moveBy = (maxMinutes, meters = 0, arrival = "13:05") => {
      const timeline = place({ ...TWO_HOURS, maxMinutes });
      return short(stayFrom(parked, movedBy(spot, meters, 0), timeline, at(arrival)).moveBy);
    };
    expect([moveBy(180), moveBy(60)]).toEqual(["15:15", "14:15"]);
    expect([moveBy(180, 200), moveBy(180, 0, "14:00")]).toEqual(["16:15", "17:00"]);
  });

  test("is not taken from a time when parking there was banned", () => {
    expect(goesOn(visitFrom(spot, at("16:55")), "17:05", 0, place(RUSH_HOUR))).toBe(false);
  });
});

describe("after a sync the phone shows", () => {
  const session = (id, time, state = "active") => ({
    id,
    state,
    createdAt: copenhagenIso(at(time)),
  });
  const own = session("own", "13:05");
  const newer = session("newer", "14:00");

  test.each([
    [
      "the server's copy of its session",
      own,
      [{ ...own, leadMinutes: 5 }],
      { ...own, leadMinutes: 5 },
    ],
    ["an expired session", null, [{ ...own, state: "expired" }], { ...own, state: "expired" }],
    ["nothing once it was ended elsewhere", own, [{ ...own, state: "ended" }], null],
    ["a newer session from another phone", own, [newer, { ...own, state: "ended" }], newer],
    ["a session that the server refused", own, [session("older", "09:00")], own],
    ["a refused session only until there is a newer one", own, [newer], newer],
  ])("%s", (_, onPhone, onServer, expected) => {
    expect(sessionAfterSync(onPhone, onServer)).toEqual(expected);
  });
});
