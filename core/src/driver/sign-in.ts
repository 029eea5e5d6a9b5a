export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

const EMAIL_MAX_LENGTH = 254;
// No quotes, commas or brackets: in a mail header they could name a second recipient.
const WORD = String.raw`[\p{L}\d!#$%&'*+/=?^_{|}~-]+`;
const LABEL = String.raw`[\p{L}\d][\p{L}\d-]*`;
const EMAIL = new RegExp(String.raw`^${WORD}(\.${WORD})*@(${LABEL}\.)+\p{L}${LABEL}$`, "u");

export type EmailProblem = "empty" | "malformed";

export function tidyEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

export function emailProblem(typed: string): EmailProblem | null {
  const email = tidyEmail(typed);
  if (!email) return "empty";
  return email.length <= EMAIL_MAX_LENGTH && EMAIL.test(email) ? null : "malformed";
}

/** Keeps the digits of a typed or pasted code. */
export function tidyCode(typed: string): string {
  return typed.replace(/\D/g, "");
}
