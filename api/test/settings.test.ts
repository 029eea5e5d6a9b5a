import { expect, test } from "vitest";
import { checkServerSettings } from "../src/validators/settings.ts";

const PRODUCTION = {
  NODE_ENV: "production",
  SMTP_URL: "smtps://kvarter:password@mail.example.com",
  KVARTER_MAIL_FROM: "codes@example.com",
  KVARTER_SECRET: "0123456789abcdef0123456789abcdef",
  KVARTER_PROXY_HOPS: "0",
};

function refusedNames(env) {
  try {
    checkServerSettings(env);
    return [];
  } catch ({ message }) {
    expect(message).not.toContain("password");
    return message.match(/(?<=^ {2})\w+/gm);
  }
}

test.each([
  [{}, []],
  [{ PORT: "", DATABASE_URL: "", HOST: "::" }, []],
  [
    { PORT: "http", LOG_LEVEL: "loud", SMTP_URL: "localhost:25" },
    ["PORT", "LOG_LEVEL", "SMTP_URL"],
  ],
  [{ KVARTER_OPERATOR_EMAIL: "example.com" }, ["KVARTER_OPERATOR_EMAIL"]],
  [{ DATABASE_URL: "mysql://kvarter:password@example.com" }, ["DATABASE_URL"]],
  [
    { NODE_ENV: "production" },
    ["SMTP_URL", "KVARTER_MAIL_FROM", "KVARTER_PROXY_HOPS", "KVARTER_SECRET"],
  ],
])("%j is refused for %j", (env, names) => {
  expect(refusedNames(env)).toEqual(names);
});

test.each([
  {},
  { KVARTER_SECRET: "password" },
  { SMTP_URL: `${PRODUCTION.SMTP_URL}?tls.rejectUnauthorized=false` },
  { SMTP_URL: "smtp://mail.example.com?ignoreTLS=true" },
  { KVARTER_PROXY_HOPS: "true", KVARTER_MAP_STYLE_URL: "http://maps.example.com/style.json" },
  { NODE_TLS_REJECT_UNAUTHORIZED: "0" },
])("production refuses exactly %j", (unsafe) => {
  expect(refusedNames({ ...PRODUCTION, ...unsafe })).toEqual(Object.keys(unsafe));
});
