import { STOCK_NAMES } from "@kvarter/core";
import { expect, test } from "vitest";
import { phrasebook } from "../src/index.ts";

const [en, da] = [phrasebook("en"), phrasebook("da")];
const tuesday = (time) => Date.parse(`2027-01-12T${time}:00+01:00`);

test.each([
  ["Mo-Su,PH 00:00-24:00", ["Open at all hours"]],
  ["06:00-22:00", ["Every day 06:00–22:00"]],
  [
    "Su; Mo-Fr 07:00-12:00,13:00-20:30",
    ["Mon–Fri 07:00–12:00, 13:00–20:30", "Sun and holidays all day"],
  ],
  ["May-Sep", ["1 May – 30 Sep every year: Every day all day"]],
  ["off", ["Closed"]],
  ["Efter aftale", ["Efter aftale"]],
])("the opening hours %j in words", (text, lines) => expect(en.openingHours(text)).toEqual(lines));

test("says whether a place is open, and until when", () => {
  expect(en.openNow("07:00-22:00", tuesday("10:00"))).toBe("Closes 22:00");
  expect(en.openNow("07:00-22:00", tuesday("23:00"))).toBe("Closed now · opens Wed 07:00");
  expect(en.openNow("07:00-22:00", tuesday("06:00"), true)).toBe("Closed · opens 07:00");
  expect(da.openNow("24/7", tuesday("10:00"))).toBe("Døgnåbent");
  expect(en.openNow("Efter aftale", tuesday("10:00"))).toBeNull();
});

test("a place with no name has a heading in the driver's language", () => {
  expect([en, da].map((it) => it.placeName(STOCK_NAMES.lot))).toEqual([
    "Car park",
    "Parkeringsplads",
  ]);
  expect(en.placeName("Nytorv")).toBe("Nytorv");
});
