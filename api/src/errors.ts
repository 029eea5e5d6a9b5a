import type { ErrorBody } from "@kvarter/core";

const STATUS_BY_CODE = {
  invalid: 400,
  wrong_code: 400,
  code_spent: 400,
  undeliverable: 400,
  signed_out: 401,
  forbidden: 403,
  plan_required: 403,
  not_found: 404,
  conflict: 409,
  in_use: 409,
  too_large: 413,
  rate_limited: 429,
  publisher_failed: 502,
  unavailable: 503,
} as const;

/** Something that we will not do, with words fit to show to whoever asked. */
export class Refusal extends Error {
  readonly code: keyof typeof STATUS_BY_CODE;
  readonly fields: ErrorBody["fields"];
  /** More keys for the body, such as the record that someone else saved first. */
  readonly extra: object | undefined;

  constructor(
    code: Refusal["code"],
    message: string,
    fields?: ErrorBody["fields"],
    extra?: object,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.extra = extra;
  }

  get status(): number {
    return STATUS_BY_CODE[this.code];
  }

  get body(): ErrorBody {
    const { code, message, fields } = this;
    return { code, message, ...(fields && { fields }), ...this.extra };
  }
}

/** A refusal whose message belongs beside one field of the request. */
export function fieldRefusal(field: string, message: string, code: Refusal["code"] = "invalid") {
  return new Refusal(code, message, { [field]: message });
}

export function rateRefusal(message: string, waitMs: number) {
  const retryAfterSeconds = Math.ceil(waitMs / 1000);
  return new Refusal("rate_limited", message, undefined, { retryAfterSeconds });
}

export function deletedAccountRefusal() {
  return new Refusal("signed_out", "This account was deleted.", undefined, {
    accountDeleted: true,
  });
}
