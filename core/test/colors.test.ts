import { expect, test } from "vitest";
import { TONE_COLORS, bandFill, statusLooks } from "../src/colors/index.ts";

const fillOf = (scheme, status, relativePrice = 0) =>
  bandFill(scheme, { terms: { status }, relativePrice });

test.each(["dark", "light"])("unknown hours look neither free nor limited: %s", (scheme) => {
  expect(fillOf(scheme, "unknown")).toContain(TONE_COLORS[scheme].neutral.shape);
  expect(fillOf(scheme, "free")).toContain(TONE_COLORS[scheme].good.shape);
  expect(fillOf(scheme, "time_limited")).toContain(TONE_COLORS[scheme].caution.shape);
});

test("dearer hours are a stronger blue", () => {
  expect([0, 1].map((price) => fillOf("dark", "paid", price))).toEqual(["#60A5FA1a", "#60A5FA73"]);
});

test("a status has the same tone whichever icons it is given", () => {
  expect(statusLooks({ unknown: "an icon" }).unknown).toEqual({ tone: "caution", icon: "an icon" });
});
