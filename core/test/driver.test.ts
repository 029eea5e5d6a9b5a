import { expect, test } from "vitest";
import {
  emailProblem,
  hasPlan,
  planStatusAt,
  plateProblem,
  sessionStateAt,
  trialDaysLeft,
  vehicleNameProblem,
} from "../src/index.ts";

test.each([
  [" Driver@Example.com ", null],
  ["o'neill+parking@mail.example.com", null],
  ["kørsel@blå.example", null],
  ["  ", "empty"],
  ["driver@example", "malformed"],
  ["driver@example.com.", "malformed"],
  ["two..dots@example.com", "malformed"],
  ["Driver <driver@example.com>", "malformed"],
  [`${"a".repeat(250)}@example.com`, "malformed"],
])("the address %j has the problem %s", (typed, problem) => {
  expect(emailProblem(typed)).toBe(problem);
});

test.each([
  ["ab 12 345", null],
  ["", null],
  ["søby 1", null],
  ["AB-12345", "characters"],
  ["ABCDE 123456", "too_long"],
])("the plate %j has the problem %s", (typed, problem) => {
  expect(plateProblem(typed)).toBe(problem);
});

test.each([
  [" ", "empty"],
  ["🚗".repeat(40), null],
  ["x".repeat(41), "too_long"],
])("the name %j has the problem %s", (typed, problem) => {
  expect(vehicleNameProblem(typed)).toBe(problem);
});

const trialEndsAt = "2027-02-11T09:00:00Z";

test.each([
  ["2027-01-05T09:00:00Z", 30, "trial"],
  ["2027-01-12T09:00:01Z", 30, "trial"],
  ["2027-02-11T08:59:59Z", 1, "trial"],
  ["2027-02-11T09:00:00Z", 0, "expired"],
  ["2027-02-11T10:00:00Z", 0, "expired"],
])("at %s the trial has %i days left", (at, days, status) => {
  const now = Date.parse(at);
  expect(trialDaysLeft({ trialEndsAt }, now)).toBe(days);
  expect(planStatusAt({ trialEndsAt, paidUntil: null }, now)).toBe(status);
  expect(hasPlan({ trialEndsAt, planStatus: "trial" }, now)).toBe(days > 0);
});

test("a subscription lasts as long as it is paid for", () => {
  const account = { trialEndsAt, paidUntil: "2027-03-11T09:00:00Z" };
  expect(planStatusAt(account, Date.parse(account.paidUntil) - 1)).toBe("active");
  expect(planStatusAt(account, Date.parse(account.paidUntil))).toBe("expired");
});

test.each([
  ["active", null, "active"],
  ["active", "2027-01-12T09:00:00Z", "expired"],
  ["expired", "2027-01-12T09:01:00Z", "active"],
  ["ended", "2027-01-12T09:01:00Z", "ended"],
])("a session stored as %s that expires at %s is %s at 09:00", (state, expiresAt, shown) => {
  expect(sessionStateAt({ state, expiresAt }, Date.parse("2027-01-12T09:00:00Z"))).toBe(shown);
});
