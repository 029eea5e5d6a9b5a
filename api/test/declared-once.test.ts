import { ruleSchema, sessionSchema, vehicleSchema, zoneSchema } from "@kvarter/core";
import Joi from "joi";
import * as v from "valibot";
import { expect, test } from "vitest";
import { describeApi } from "../src/http/openapi.ts";
import { endpoints } from "../src/routers/endpoints.ts";
import { joiFieldsOf } from "../src/validators/from-core.ts";
import { zoneQuery } from "../src/validators/staff.ts";

const { paths } = describeApi(endpoints);
const fieldsOf = ({ content }) => content["application/json"].schema.properties;
const taken = (path) => fieldsOf(paths[path].post.requestBody);
const given = (path) => fieldsOf(paths[path].get.responses[200]);

test.each([
  ["a synced zone", given("/zones").zones.items.properties, zoneSchema],
  ["a synced rule", given("/zones").rules.items.properties, ruleSchema],
  ["a zone for staff", given("/staff/zones/{id}"), zoneSchema],
  ["a drafted zone", taken("/staff/zones"), v.omit(zoneSchema, ["updatedAt"])],
  ["a drafted rule", taken("/staff/zones").rules.items.properties, v.omit(ruleSchema, ["zoneId"])],
  ["a new vehicle", taken("/vehicles"), vehicleSchema],
  ["a new session", taken("/sessions"), sessionSchema],
])("%s has every field that core declares", (_shape, described, { entries }) => {
  expect(Object.keys(described)).toEqual(expect.arrayContaining(Object.keys(entries)));
});

test.each([
  [{ lat: 91 }, "number.max"],
  [{ zoneId: "" }, "string.empty"],
  [{ placeLabel: "x".repeat(201) }, "string.max"],
  [{ leadMinutes: 7 }, "any.only"],
  [{ vehicleId: "mine" }, "string.guid"],
  [{ startedAt: null }, "string.base"],
  [{ placeLabel: "", discTime: null }, undefined],
])("Joi keeps the limits that core declares: %j", (body, refusal) => {
  const { error } = Joi.object(joiFieldsOf(sessionSchema)).validate(body);
  expect(error?.details[0].type).toBe(refusal);
});

test("a query is read from text, and blanks are left out", () => {
  const typed = { q: " rød ", kind: "", municipality: " ", page: "2", descending: "true" };
  expect(zoneQuery.validate(typed)).toEqual({ value: { q: "rød", page: 2, descending: true } });
});

test("a check that Joi would miss stops the server from starting", () => {
  const declared = v.object({ site: v.pipe(v.string(), v.url()) });
  expect(() => joiFieldsOf(declared)).toThrow("Valibot's url has no Joi counterpart");
});
