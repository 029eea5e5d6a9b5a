import type { Problem, ProblemCode } from "@kvarter/core";

const PREDICATES: Record<ProblemCode, string> = {
  required: "is required",
  invalid: "is not a value that this field takes",
  too_long: "may have at most {limit} characters",
  too_many: "may have at most {limit} entries",
  too_small: "must be at least {limit}",
  too_large: "must be at most {limit}",
  bad_characters: "holds characters that cannot be stored",
  not_whole: "must be a whole number",
  not_money: "must be an amount in kroner with at most two decimals",
  not_time: "must be a time such as 08:00",
  not_date: "must be a date such as 2026-06-27, 2026-06 or 2026",
  not_whole_date: "must be a date such as 2027-06-27",
  not_day_of_year: "must be a month and a day, such as 05-31",
  no_such_date: "is a date that does not exist",
  ends_before_start: "must not be before the first day",
  repeated: "is given twice",
  step_out_of_order: "must start later than the step before it",
  step_repeated: "starts at the same minute as the step before it",
  price_missing: "is needed with price steps, free minutes or a daily cap",
  price_contradicts: "cannot be given when the price is marked as unknown",
  not_outline: "must be a GeoJSON Polygon or MultiPolygon",
  too_few_corners: "needs at least three corners in each ring",
  ring_open: "has a ring that does not end where it begins",
  no_area: "encloses no area",
  outside_denmark: "lies outside Denmark",
  axes_swapped: "has latitude and longitude swapped",
  not_in_file: "names a property that the file does not have",
  name_taken: "belongs to another operator",
  unknown_operator: "names an operator that does not exist",
};

const ITEM_NAMES: Record<string, string> = { rules: "rule", priceSteps: "price step" };

/** For example "rule 1, price step 3 must start later than the step before it". */
export function describeProblem({ path, code, limit }: Problem): string {
  const subject = path
    .replace(
      /(\w+)\.(\d+)/g,
      (_, list, index) => `${ITEM_NAMES[list] ?? list} ${Number(index) + 1}`,
    )
    .replaceAll(".", ", ");
  return `${subject || "the record"} ${PREDICATES[code].replace("{limit}", String(limit))}`;
}
