import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  RULE_DAYS,
  Timetable,
  clockTimesOf,
  holdsAlways,
  hoursLines,
  inForceAt,
  isOccasionalNight,
  joinDays,
  joinHours,
  otherTimes,
  overlaps,
  ruleContent,
  rulesFingerprint,
  sameTimeOfDay,
  splitByCover,
  wallClock,
} from "../src/index.ts";
import { isInForce } from "./support/reference.ts";

/** "12345 08-18" */
function when(text) {
  const [days, start, end] = text.split(/[ -]/);
  const clock = (time) => (time.includes(":") ? time : `${time}:00`);
  return { days: [...days].map(Number), start: clock(start), end: clock(end) };
}

const brief = ({ days, start, end }) => `${days.join("")} ${start}-${end}`.replaceAll(":00", "");

test.each([
  ["1 08-18", "1 17-19", true],
  ["1 08-18", "1 18-19", false],
  ["1 08-18", "2 08-18", false],
  ["7 22-06", "1 05-07", true],
  ["7 22-06", "7 05-07", false],
  ["1 22-23:59", "2 00-07", false],
  ["7 08-18", "8 08-18", false],
  ["8 22-06", "1 05-07", false],
  ["12345678 22-06", "8 05-07", true],
])("%s overlaps %s: %s", (a, b, expected) => {
  expect([overlaps(when(a), when(b)), overlaps(when(b), when(a))]).toEqual([expected, expected]);
});

test.each([
  ["1 08-18", "6 08-17", true],
  ["1 08-18", "1 18-23", false],
  ["1 23-24", "5 00-08", true],
  ["1 23-08", "5 07-09", true],
  ["1 23-08", "5 08-23", false],
])("%s is at the same time of day as %s: %s", (a, b, expected) => {
  expect(sameTimeOfDay(when(a), when(b))).toBe(expected);
  expect(sameTimeOfDay(when(b), when(a))).toBe(expected);
});

test.each([
  ["12345678 00-24", true],
  ["12345678 00-23:59", true],
  ["12345678 06-06", true],
  ["1234567 00-24", false],
  ["12345678 00-23", false],
])("%s holds always: %s", (text, expected) => expect(holdsAlways(when(text))).toBe(expected));

test.each([
  [["12345 08-18"], ["12345 00-08", "12345 18-24", "678 00-24"]],
  [["12345678 18-08"], ["12345678 08-18"]],
  [["4 22-04"], ["1235678 00-24", "4 00-22"]],
  [["12345678 00-12", "12345678 10-24"], []],
])("the other times of %j are %j", (taken, left) => {
  expect(joinDays(otherTimes(taken.map(when))).map(brief)).toEqual(left);
});

test.each([
  ["123456 08-18", ["12345 07-19"], ["12345 08-18"], ["6 08-18"]],
  ["12345 08-18", ["12345 09-19"], [], ["12345 08-18"]],
  ["45 23-06", ["4 22-07", "5 23-06"], ["45 23-06"], []],
])("%s under %j", (text, covers, ...expected) => {
  const { covered, uncovered } = splitByCover(when(text), covers.map(when));
  expect([covered.map(brief), uncovered.map(brief)]).toEqual(expected);
});

test("a fingerprint is spelt as in the first release, whose databases hold its hash", () => {
  expect(rulesFingerprint([ruleContent({ ...when("21 08-18"), pricePerHourDkk: 20 })])).toBe(
    '[[1,2],"08:00","18:00",null,20,false,[],["car","motorcycle","van"],null,false,null,false,0,[],null]',
  );
});

describe("against a minute-by-minute reference", () => {
  const EDGES = ["00:00", "02:30", "08:00", "08:01", "18:00", "23:00"];
  const anyWhen = fc.record({
    days: fc.oneof(fc.subarray([...RULE_DAYS], { minLength: 1 }), fc.constant([...RULE_DAYS])),
    start: fc.constantFrom(...EDGES),
    end: fc.constantFrom(...EDGES, "23:59", "24:00"),
  });
  const someWhens = fc.array(anyWhen, { minLength: 1, maxLength: 3 });
  const holds = (...property) => fc.assert(fc.property(...property), { seed: 510, numRuns: 60 });

  const minutesFrom = (iso, days) =>
    Array.from({ length: days * 1440 }, (_, n) => Date.parse(iso) + n * 60_000);
  const PLAIN_WEEK = minutesFrom("2027-01-11T00:00+01:00", 7);
  // A holiday that follows a holiday.
  const GOOD_FRIDAY = minutesFrom("2027-03-26T00:00+01:00", 1);
  const EACH_KIND_OF_DAY = [...PLAIN_WEEK, ...GOOD_FRIDAY];
  // Easter with the spring clock change, and the autumn change.
  const ODD_DAYS = [...minutesFrom("2027-03-24", 7), ...minutesFrom("2027-10-30T12:00Z", 1)];

  const anyInForce = (whens, at) => whens.some((each) => isInForce(each, at));

  test("in force at a minute, asked of a rule and of a timetable", () => {
    holds(someWhens, (whens) => {
      const timetable = new Timetable(whens);
      return ODD_DAYS.every((at) => {
        const { day, minute } = wallClock(at);
        const { inForce } = timetable.partAt(day, minute);
        return whens.every((each) => {
          const expected = isInForce(each, at);
          return inForceAt(each, at) === expected && inForce.has(each) === expected;
        });
      });
    });
  });

  test("overlap", () => {
    const fewWeekdays = fc.subarray([1, 2, 6, 7], { minLength: 1, maxLength: 2 });
    const sparse = fc.tuple(anyWhen, fewWeekdays).map(([each, days]) => ({ ...each, days }));
    holds(sparse, sparse, (a, b) => {
      return overlaps(a, b) === PLAIN_WEEK.some((at) => isInForce(a, at) && isInForce(b, at));
    });
  });

  test("the covered part lies within its covers, and the two parts make the whole", () => {
    holds(anyWhen, someWhens, (whole, covers) => {
      const { covered, uncovered } = splitByCover(whole, covers);
      return ODD_DAYS.every((at) =>
        anyInForce(covered, at)
          ? isInForce(whole, at) && anyInForce(covers, at)
          : isInForce(whole, at) === anyInForce(uncovered, at),
      );
    });
  });

  test("other times leave no gap, and overlap only an occasional night", () => {
    holds(someWhens, (taken) => {
      const left = joinDays(otherTimes(taken));
      const exact = taken.filter((each) => !isOccasionalNight(each));
      return EACH_KIND_OF_DAY.every((at) =>
        anyInForce(left, at) ? !anyInForce(exact, at) : anyInForce(taken, at),
      );
    });
  });

  test("joining hours and days, or gathering them into lines, changes no minute", () => {
    holds(someWhens, (whens) => {
      const joined = joinDays(joinHours(whens));
      const lines = hoursLines(whens).flatMap(({ days, windows }) =>
        windows.map((window) => ({ days, ...clockTimesOf(window) })),
      );
      return EACH_KIND_OF_DAY.every((at) => {
        const expected = anyInForce(whens, at);
        return anyInForce(joined, at) === expected && anyInForce(lines, at) === expected;
      });
    });
  });
});

describe("with dates and seasons", () => {
  const date = fc.constantFrom("2027-12-29", "2027-12-31", "2028-01-01", "2028-01-03");
  const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });
  const dayOfYear = date.map((text) => text.slice(5));
  const dated = fc
    .record({
      hours: fc.constantFrom("00-24", "08-18", "12-20").map((hours) => when(`12345678 ${hours}`)),
      validFrom: maybe(date),
      validUntil: maybe(date),
      season: maybe(fc.record({ from: dayOfYear, until: dayOfYear })),
    })
    .filter(({ validFrom, validUntil }) => !(validFrom > validUntil))
    .map(({ hours, ...dates }) => ({ ...hours, ...dates }));
  const HOURS = Array.from({ length: 240 }, (_, n) => Date.parse("2027-12-27") + n * 3_600_000);
  const inForce = (whens) => HOURS.map((at) => whens.some((each) => isInForce(each, at)));

  test("hours are compared and combined only on the dates on which they hold", () => {
    const property = fc.property(dated, dated, (a, b) => {
      const [inA, inB, inEither] = [[a], [b], [a, b]].map(inForce);
      const lines = hoursLines([a, b]).flatMap(({ days, windows, pieces }) =>
        windows.map((window) => ({ ...pieces[0], days, ...clockTimesOf(window) })),
      );
      expect(inForce(lines)).toEqual(inEither);
      expect(inForce(joinHours([a, b]))).toEqual(inEither);
      expect(inForce(otherTimes([a, b]))).toEqual(inEither.map((taken) => !taken));
      if (!overlaps(a, b)) expect(inA.some((holds, n) => holds && inB[n])).toBe(false);
      if (splitByCover(a, [b]).covered.length > 0) expect(inEither).toEqual(inB);
      if (holdsAlways(a)) expect(inA).not.toContain(false);
    });
    fc.assert(property, { seed: 510, numRuns: 150 });
  });
});
