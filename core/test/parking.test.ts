import { describe, expect, test } from "vitest";
import {
  Timeline,
  buildChecklist,
  copenhagenIso,
  countdownAt,
  longestLeadLeft,
  planParking,
  planReminders,
  planStay,
  remindersAhead,
  ruleContent,
  rulesOwnedBy,
  sessionAfterSync,
  storedTimes,
  timesOf,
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
    ["a price that rises", place(PAID_DAY, during("18:00", "08:00", { pricePerHourDkk: 6 })), "23:10", "pay 23:10, price_rises 13T08:00, free_after 16T08:00, paid_from 18T08:00"],
    ["a free first hour", place(ruleContent({ pricePerHourDkk: 18, freeMinutes: 60 })), "10:00", "register 10:00, pay 10:00"],
    ["a ban ahead", place(RUSH_HOUR), "14:00", "free_until 15:00, move_for_ban 15:00"],
    ["a ban that cuts a limit short", place(TWO_HOURS, RUSH_HOUR), "14:05", "set_disc 14:15, move_for_ban 15:00"],
    ["a shorter limit ahead", place(TWO_HOURS, during("14:00", "16:00", { maxMinutes: 30 })), "13:05", "set_disc 13:15, limit_from 14:00, move_for_limit 14:30"],
    ["a free zone", new Timeline([zone([], { kind: "free" })]), "10:00", "free 10:00"],
    ["conditions now and later", place(ruleContent({ conditions: ["marked_bays"] }), during("12:00", "20:00", { conditions: ["customers"] })), "10:00", "marked_bays 10:00, customers 12:00, free 10:00"],
    ["the holder of a bay with a condition", place(ruleContent({ reservedFor: "electric", conditions: ["charging"] })).asHolder(["electric"]), "10:00", "charging 10:00, free 10:00"],
    ["a price that has lapsed", place({ ...PAID_DAY, validUntil: "2026-12-31" }), "10:00", "check_sign 10:00"],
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
  const stored = (time) => copenhagenIso(at(time));
  const inWords = (planned) =>
    planned.map((one) => `${one.about} ${short(one.deadline)} at ${short(one.fireAt)}`).join(", ");

  // prettier-ignore
  test.each([
    [plain, {}, "move 15:15 at 15:00"],
    [plain, { leadMinutes: 30, remindAtMoveBy: true }, "move 15:15 at 14:45"],
    [capped, {}, "limit_ends 18:00 at 17:45, move 13T10:00 at 13T09:45"],
    [capped, { leadMinutes: 5, remindAtMoveBy: true }, "move 13T10:00 at 13T09:55"],
    [{ ...capped, moveBy: null }, { remindAtMoveBy: true }, "limit_ends 18:00 at 17:45"],
    [unlimited, { paymentStartsAt: stored("08:00") }, "payment_starts 08:00 at 07:45"],
    [plain, { paidUntil: stored("14:05") }, "paid_time_ends 14:05 at 13:50, move 15:15 at 15:00"],
    [plain, { paidUntil: stored("15:15") }, "move 15:15 at 15:00"],
    [plain, { paidUntil: stored("17:00") }, "move 15:15 at 15:00"],
  ])("comes a lead before each deadline (%#)", (times, choice, expected) => {
    expect(inWords(planReminders(times, { leadMinutes: 15, ...choice }))).toBe(expected);
  });

  test("is not set without a limit, or in a ban", () => {
    for (const times of [unlimited, planParking(place(RUSH_HOUR), at("16:00"))]) {
      expect(planReminders(times, { leadMinutes: 15, remindAtMoveBy: true })).toEqual([]);
    }
  });

  test("can be changed for as long as a deadline lies ahead", () => {
    const ahead = (now) => remindersAhead(capped, { leadMinutes: 15 }, at(now)).length;
    expect(["17:59", "18:00", "13T10:00"].map(ahead)).toEqual([2, 1, 0]);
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
