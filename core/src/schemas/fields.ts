import * as v from "valibot";
import { isBlank } from "../driver/blank.ts";
import { inLeapYear, isRealDate } from "../time/date-text.ts";
import { code } from "./problems.ts";

export const TEXT_LIMITS = { id: 120, code: 40, name: 200, note: 1000 };

const HIGHEST_PRICE_DKK = 10_000;

/** Control characters other than white space, and half characters. PostgreSQL refuses some. */
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

const storable = (limit: number) =>
  v.pipe(
    v.string(),
    v.maxLength(limit, code("too_long")),
    v.check((value) => !UNSTORABLE.test(value), code("bad_characters")),
    v.trim(),
  );

export const text = (limit: number) =>
  v.pipe(
    storable(limit),
    v.nonEmpty(code("required")),
    v.check((value) => !value || !isBlank(value), code("required")),
  );

/** A field left blank is null. */
export const textOrNull = (limit: number) =>
  v.pipe(
    v.nullish(storable(limit), null),
    v.transform((value) => (value && !isBlank(value) ? value : null)),
  );

/** A field left blank is left out. */
export const optionalText = (limit: number) =>
  v.optional(
    v.pipe(
      v.nullable(storable(limit)),
      v.transform((value) => (value && !isBlank(value) ? value : undefined)),
    ),
  );

export const between = (least: number, most: number) =>
  v.pipe(v.number(), v.minValue(least, code("too_small")), v.maxValue(most, code("too_large")));

export const wholeNumber = (least: number, most: number) =>
  v.pipe(between(least, most), v.integer(code("not_whole")));

export const kroner = (least = 0) =>
  v.pipe(
    between(least, HIGHEST_PRICE_DKK),
    v.check((value) => Number(value.toFixed(2)) === value, code("not_money")),
  );

export const listOf = <Item extends v.GenericSchema>(item: Item, most: number) =>
  v.pipe(v.array(item), v.maxLength(most, code("too_many")));

export const someOf = <const Options extends v.PicklistOptions>(options: Options) =>
  v.pipe(
    v.array(v.picklist(options)),
    v.check((chosen) => new Set(chosen).size === chosen.length, code("repeated")),
  );

/** An id of dots alone could not be named in an address. */
export const recordId = v.pipe(text(TEXT_LIMITS.id), v.regex(/[^.]/, code("bad_characters")));

/** YYYY-MM-DD */
export const realDate = v.pipe(
  v.string(),
  v.regex(/^[12]\d{3}-\d\d-\d\d$/, code("not_whole_date")),
  v.check(isRealDate, code("no_such_date")),
);

/** MM-DD */
export const dayOfYear = v.pipe(
  v.string(),
  v.regex(/^\d\d-\d\d$/, code("not_day_of_year")),
  v.check((day) => isRealDate(inLeapYear(day)), code("no_such_date")),
);

export const priceYear = wholeNumber(2000, 2100);

export const count = v.pipe(v.number(), v.integer());

export const timestamp = v.pipe(v.string(), v.isoTimestamp());

export const uuid = v.pipe(v.string(), v.uuid());

export const label = v.pipe(v.string(), v.maxLength(TEXT_LIMITS.name));

export const reference = v.pipe(label, v.nonEmpty());

/** What a list is searched or filtered by. */
export const filterText = v.optional(v.pipe(v.string(), v.maxLength(TEXT_LIMITS.name)));
