import * as v from "valibot";

const PROBLEM_CODES = [
  "required",
  "invalid",
  "too_long",
  "too_many",
  "too_small",
  "too_large",
  "bad_characters",
  "not_whole",
  "not_money",
  "not_time",
  "not_date",
  "not_whole_date",
  "not_day_of_year",
  "no_such_date",
  "ends_before_start",
  "repeated",
  "step_out_of_order",
  "step_repeated",
  "price_missing",
  "price_contradicts",
  "not_outline",
  "too_few_corners",
  "ring_open",
  "no_area",
  "outside_denmark",
  "axes_swapped",
  "unknown_operator",
  "name_taken",
  "not_in_file",
] as const;
export type ProblemCode = (typeof PROBLEM_CODES)[number];

export const problemSchema = v.object({
  /** Dotted, such as `rules.2.priceSteps.1.afterMinutes`. */
  path: v.string(),
  code: v.picklist(PROBLEM_CODES),
  /** The bound that was passed, with the four `too_` codes of length, count and size. */
  limit: v.optional(v.number()),
});
export type Problem = v.InferOutput<typeof problemSchema>;

/** A tidied value with unknown keys dropped, or what is wrong with the input. */
export type Checked<Value> = { value: Value; problems: [] } | { value: null; problems: Problem[] };

const MOST_PROBLEMS = 50;

/** Our schemas carry a code where the library expects a message. */
export const code = (problem: ProblemCode) => problem;

function problemOf(issue: v.BaseIssue<unknown>): Problem {
  const missing = issue.kind === "schema" && issue.input == null;
  const problem = missing ? "required" : (issue.message as ProblemCode);
  const limit = issue.requirement;
  return {
    path: v.getDotPath(issue) ?? "",
    code: problem,
    ...(typeof limit === "number" && { limit }),
  };
}

export function checkerOf<Value>(schema: v.GenericSchema<unknown, Value>) {
  return (input: unknown): Checked<Value> => {
    const result = v.safeParse(schema, input, { abortPipeEarly: true, message: code("invalid") });
    if (result.success) return { value: result.output, problems: [] };
    return { value: null, problems: result.issues.slice(0, MOST_PROBLEMS).map(problemOf) };
  };
}
