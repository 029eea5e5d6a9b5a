import Joi from "joi";
import { emailAddress } from "./fields.ts";

const LOG_LEVELS = ["fatal", "error", "warn", "info", "debug", "trace", "silent"];
const TLS_SWITCHED_OFF = /ignoreTLS|opportunisticTLS|(requireTLS|rejectUnauthorized)=(?!true)/i;

const address = (...schemes: string[]) =>
  Joi.string().custom((value, helpers) => {
    if (URL.canParse(value) && schemes.some((scheme) => value.startsWith(scheme))) return value;
    return helpers.message({
      custom: `{{#label}} must be an address that begins with ${schemes.join(" or ")}`,
    });
  });

const anywhere = {
  PORT: Joi.number().port(),
  HOST: Joi.string().hostname(),
  LOG_LEVEL: Joi.string().valid(...LOG_LEVELS),
  DATABASE_URL: address("postgres://", "postgresql://"),
  SMTP_URL: address("smtp://", "smtps://"),
  KVARTER_MAIL_FROM: emailAddress.optional(),
  KVARTER_OPERATOR_EMAIL: emailAddress.optional(),
  KVARTER_PROXY_HOPS: Joi.number().integer().min(0).max(5),
  KVARTER_MAP_STYLE_URL: address("https://", "http://"),
  COPENHAGEN_WFS_URL: address("https://", "http://"),
};

const needed = (schema: Joi.Schema, purpose: string) =>
  schema.required().messages({ "any.required": `{{#label}} is missing: ${purpose}` });

const inProduction = {
  ...anywhere,
  SMTP_URL: needed(
    anywhere.SMTP_URL.pattern(TLS_SWITCHED_OFF, { invert: true }).message(
      "{{#label}} must not switch off TLS or its checks",
    ),
    "the mail server that sends sign-in codes",
  ),
  KVARTER_MAIL_FROM: needed(anywhere.KVARTER_MAIL_FROM, "the address that codes come from"),
  KVARTER_SECRET: needed(Joi.string().min(32), "at least 32 random characters"),
  KVARTER_PROXY_HOPS: needed(
    anywhere.KVARTER_PROXY_HOPS,
    "how many proxies stand before this server",
  ),
  KVARTER_MAP_STYLE_URL: address("https://"),
  COPENHAGEN_WFS_URL: address("https://"),
  NODE_TLS_REJECT_UNAUTHORIZED: Joi.invalid("0").messages({
    "any.invalid": "{{#label}} must not switch off the checks of TLS",
  }),
};

/** Names every variable that keeps a server from starting, and never repeats a value. */
export function settingProblems(env: NodeJS.ProcessEnv): string[] {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { error } = Joi.object(env.NODE_ENV === "production" ? inProduction : anywhere).validate(
    given,
    {
      abortEarly: false,
      allowUnknown: true,
      errors: { wrap: { label: false } },
    },
  );
  return error?.details.map(({ message }) => message) ?? [];
}

export function checkServerSettings(env: NodeJS.ProcessEnv) {
  const problems = settingProblems(env);
  if (problems.length === 0) return;
  throw new Error(["Kvarter cannot start with these settings:", ...problems].join("\n  "));
}
