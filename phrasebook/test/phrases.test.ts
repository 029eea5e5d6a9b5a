import { dayChart, ruleLines, wallClock } from "@kvarter/core";
import { describe, expect, test } from "vitest";
import { instantOf, ruleSetOf, timelineOf } from "../../core/test/support/case-places.ts";
import { DEVICE_TIME_ZONES, runInTimeZone } from "../../core/test/support/time-zones.ts";
import { phrasebook } from "../src/index.ts";

const inBoth = (say) => [say(phrasebook("en")), say(phrasebook("da"))];

test.each([
  ["money", 45, "45 kr", "45 kr."],
  ["money", 12.5, "12.50 kr", "12,50 kr."],
  ["money", 1020, "1,020 kr", "1.020 kr."],
  ["hourlyPrice", 6, "6 kr/h", "6 kr./t"],
  ["distance", 0.2, "1 m", "1 m"],
  ["duration", 0, "0 minutes", "0 minutter"],
  ["duration", 90, "1 hour 30 minutes", "1 time 30 minutter"],
  ["duration", 1440, "24 hours", "24 timer"],
  ["duration", 7 * 1440, "7 days", "7 dage"],
  ["shortDuration", 30, "30 min", "30 min"],
  ["shortDuration", 135, "2 h 15 min", "2 t 15 min"],
  ["days", [5, 4, 3, 2, 1], "Mon–Fri", "Man.–fre."],
  ["days", [1, 2, 3, 5], "Mon–Wed and Fri", "Man.–ons. og fre."],
  ["days", [6, 7, 8], "Sat, Sun and holidays", "Lør., søn. og helligdage"],
  ["days", [8], "Holidays", "Helligdage"],
  ["days", [1, 2, 3, 4, 5, 6, 7], "Every day except holidays", "Alle dage undtagen helligdage"],
  ["days", [1, 2, 3, 4, 5, 6, 7, 8], "Every day", "Alle dage"],
  ["window", { start: 1380, end: 1920 }, "23:00–08:00", "23:00–08:00"],
  ["window", { start: 420, end: 1440 }, "07:00–24:00", "07:00–24:00"],
  ["window", { start: 0, end: 1440 }, "All day", "Hele døgnet"],
  ["sourceDate", "2026-06-27", "27 June 2026", "27. juni 2026"],
  ["sourceDate", "2022", "2022", "2022"],
  ["operatorName", { id: "unknown", name: "Unknown" }, "Operator not known", "Ukendt operatør"],
  ["wayToPay", "Pay machine", "Pay machine", "P-automat"],
])("%s of %j", (phrase, value, english, danish) => {
  expect(inBoth((phrases) => phrases[phrase](value))).toEqual([english, danish]);
});

describe.each(DEVICE_TIME_ZONES)("on a device in %s, on Tuesday morning", (timeZone) => {
  runInTimeZone(timeZone);
  test.each([
    ["moment", "Tue 23:59", "23:59", "23:59"],
    ["moment", "Wed 00:00", "midnight", "midnat"],
    ["moment", "Wed 00:30", "Wed 00:30", "ons. 00:30"],
    ["moment", "2027-01-19T08:00+01:00", "19 Jan 08:00", "19. jan. 08:00"],
    ["dateAndTime", "2027-03-28T01:00Z", "Sun 28 Mar 03:00", "søn. 28. mar. 03:00"],
    ["dayAndTime", "2027-10-30T22:30Z", "Sun 00:30", "søn. 00:30"],
  ])("%s of %s", (phrase, at, english, danish) => {
    const said = inBoth((phrases) => phrases[phrase](instantOf(at), instantOf("Tue 10:00")));
    expect(said).toEqual([english, danish]);
  });
});

test.each([
  ["city", "45 kr/h", "45 kr./t"],
  ["stepped", "from 10 kr/h", "fra 10 kr./t"],
  ["tightens", "3 h", "3 t"],
  ["overlap", "20 kr/h · 1 h", "20 kr./t · 1 t"],
  ["unpriced", "Paid", "Betaling"],
  ["charger", "Reserved", "Reserveret"],
  ["no-rules", "Check sign", "Tjek skilt"],
])("the map's label for %s", (zone, english, danish) => {
  const terms = timelineOf(zone).termsAt(instantOf("Tue 10:00"));
  expect(inBoth((phrases) => phrases.mapLabel(terms))).toEqual([english, danish]);
});

test.each([
  ["tightens", ["3 hours", "3 h"]],
  ["overlap", ["20 kr · max 1 h", "20 kr", "20"]],
])("the day bar's labels for %s", (zone, labels) => {
  const terms = timelineOf(zone).termsAt(instantOf("Tue 10:00"));
  expect(phrasebook("en").bandLabels(terms)).toEqual(labels);
});

test.each([
  ["Tue 23:00", "Wed 08:00", "23:00–08:00"],
  ["Fri 18:00", "Sun 08:00", "Fri 18:00–Sun 08:00"],
])("on Tuesday, the span from %s to %s", (start, end, words) => {
  expect(phrasebook("en").span(...[start, end, "Tue 10:00"].map(instantOf))).toBe(words);
});

test("the day bar is read out in full", () => {
  const chart = dayChart(timelineOf("paid"), wallClock(instantOf("Tue 10:00")).day);
  expect(phrasebook("en").dayChart(chart)).toBe(
    "00:00–08:00: free; 08:00–18:00: 20 kr/h; 18:00–24:00: free",
  );
});

describe("a rule", () => {
  const lineOf = (rule) => ruleLines(ruleSetOf("paid", rule))[0];

  // prettier-ignore
  test.each([
    [{ pricePerHourDkk: 20, maxMinutes: 120, discRequired: true }, "20 kr/h | Max 2 hours | Parking disc required"],
    [{ pricePerHourDkk: 25, freeMinutes: 120 }, "25 kr/h | First 2 hours free, but you must register"],
    [{ pricePerHourDkk: 0, priceSteps: [{ afterMinutes: 90, pricePerHourDkk: 12 }] }, "0–12 kr/h | 0 kr/h, 12 kr/h after 1 h 30 min"],
    [{ pricePerHourDkk: 9, dailyMaxDkk: 60 }, "9 kr/h | At most 60 kr a day"],
    [{ priceUnknown: true }, "Paid | Price not known: see the sign or the payment app"],
    [{ pricePerHourDkk: 24, billingMinutes: 15, conditions: ["customers"] }, "24 kr/h | Each started 15 min is paid in full | Customers only"],
    [{ pricePerHourDkk: 0, validFrom: "2028-01-01" }, "No charge | From 1 Jan 2028"],
    [{ maxMinutes: 60, season: { from: "11-01", until: "02-29" }, validUntil: "2028-12-31" }, "Max 1 hour | 1 Nov – 29 Feb every year, up to and including 31 Dec 2028"],
    [{ noParking: true, validFrom: "2027-02-08", validUntil: "2027-02-10" }, "No parking | 8 Feb 2027 – 10 Feb 2027"],
    [{ noParking: true, note: "Fejning" }, "No parking | Fejning"],
    [{ maxMinutes: 60, exemptFuels: ["electric", "gas"] }, "Max 1 hour | Electric and gas vehicles exempt"],
  ])("%j", (rule, words) => {
    const { duty, details } = phrasebook("en").ruleLine(lineOf(rule));
    expect([duty, ...details].join(" | ")).toBe(words);
  });

  test.each([
    [{ exemptFuels: ["electric"] }, "Electric vehicles exempt", "Elbiler er undtaget"],
    [{ allowedSizes: ["van"] }, "Applies only to vans", "Gælder kun for varebiler"],
    [{ exemptFuels: ["diesel"] }, null, null],
  ])("%j spares an electric car: %s", (rule, english, danish) => {
    const car = { fuel: "electric", size: "car" };
    expect(inBoth((phrases) => phrases.ruleLine(lineOf(rule), car).exemption)).toEqual([
      english,
      danish,
    ]);
  });
});

test("a long way is given in kilometres", () => {
  expect([250, 2440].map(phrasebook("en").distance)).toEqual(["250 m", "2.4 km"]);
  expect([2440, 63_020].map(phrasebook("da").distance)).toEqual(["2,4 km", "63 km"]);
});
