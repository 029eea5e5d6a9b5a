import * as v from "valibot";
import { LANGUAGES } from "../model/driver.ts";
import { userSchema } from "../schemas/driver.ts";

export const codeRequestSchema = v.object({
  email: v.string(),
  /** Of the mail. English unless given. */
  language: v.optional(v.picklist(LANGUAGES)),
});
export type CodeRequest = v.InferOutput<typeof codeRequestSchema>;

export const codeAttemptSchema = v.object({ email: v.string(), code: v.string() });
export type CodeAttempt = v.InferOutput<typeof codeAttemptSchema>;

export const signedInSchema = v.object({ token: v.string(), user: userSchema });
export type SignedIn = v.InferOutput<typeof signedInSchema>;
