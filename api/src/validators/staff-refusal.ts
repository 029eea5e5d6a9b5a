import type { Checked, Problem, StaffErrorBody } from "@kvarter/core";
import { Refusal } from "../errors.ts";
import { describeProblem } from "./problem-words.ts";

type Cause = Omit<StaffErrorBody, "code" | "message">;

/** Also gives its cause as data, for the console to put in the editor's language. */
export function staffRefusal(code: Refusal["code"], message: string, { fields, ...extra }: Cause) {
  return new Refusal(code, message, fields, extra);
}

/** `subject` opens the message. `recordId` says which of a file's records is meant. */
export function refusalOf(subject: string, problems: Problem[], recordId?: string): Refusal {
  const fields = Object.fromEntries(problems.map((it) => [it.path, describeProblem(it)]));
  const named = recordId ? `${subject} "${recordId}"` : subject;
  const message = `${named}: ${describeProblem(problems[0]!)}.`;
  return staffRefusal("invalid", message, { fields, problems, recordId });
}

export function validOrRefused<Value>(subject: string, { value, problems }: Checked<Value>): Value {
  if (value === null) throw refusalOf(subject, problems);
  return value;
}
