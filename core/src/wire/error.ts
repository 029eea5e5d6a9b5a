import * as v from "valibot";

/** The body of every refusal. `fields` maps a dotted path in the request to what is wrong there. */
export const errorBodySchema = v.object({
  code: v.string(),
  message: v.string(),
  fields: v.optional(v.record(v.string(), v.string())),
  /** On a 401: the token stopped working because its account was deleted. */
  accountDeleted: v.optional(v.boolean()),
});
export type ErrorBody = v.InferOutput<typeof errorBodySchema>;
