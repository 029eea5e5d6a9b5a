import { describe, expect, test } from "vitest";
import {
  readClock,
  readDate,
  readDayOfYear,
  readKroner,
  readMinutes,
} from "../src/forms/typed-text.ts";

function reads(read, cases) {
  describe(read.name, () => {
    test.each(Object.entries(cases))("%j is %s", (typed, value) => expect(read(typed)).toBe(value));
  });
}

reads(readKroner, {
  "26": 26,
  "12,5": 12.5,
  "12.50 kr.": 12.5,
  "kr. 26,-": 26,
  "26 DKK pr. time": 26,
  "26 kr./t.": 26,
  "1.200": 1200,
  "1,200.50": 1200.5,
  " ": undefined,
  kr: NaN,
  "-5": NaN,
  "0,125": NaN,
  "2 6": NaN,
  "2kr6": NaN,
  gratis: NaN,
});

reads(readMinutes, {
  "90": 90,
  "1:30": 90,
  "1,5 t": 90,
  "1½ time": 90,
  "½ time": 30,
  "1 h 30 min": 90,
  "1 t. 30 min.": 90,
  "2 Timer": 120,
  "4 døgn 2 t": 5880,
  "": undefined,
  "1 30": NaN,
  "1,5": NaN,
  "-2 h": NaN,
  længe: NaN,
});

reads(readClock, {
  "8": "08:00",
  "830": "08:30",
  "kl. 8.30": "08:30",
  "24": "24:00",
  "8:3": "8:3",
  "8pm": "8pm",
});

reads(readDate, {
  "27.6.2026": "2026-06-27",
  "27/06-2026": "2026-06-27",
  "2026-6": "2026-06",
  "2026": "2026",
  "i går": "i går",
  "": undefined,
});

reads(readDayOfYear, {
  "1.5": "05-01",
  "31. 12.": "12-31",
  "01/05": "05-01",
  maj: "maj",
  "": undefined,
});
