import * as v from "valibot";
import { expect, test } from "vitest";
import { optionalText, text, textOrNull } from "../src/schemas/fields.ts";

test.each(["", " ", "\u200b", "\u200b \u200d"])("every text field takes %j as blank", (typed) => {
  expect(v.safeParse(text(10), typed).issues).toHaveLength(1);
  expect(v.parse(textOrNull(10), typed)).toBeNull();
  expect(v.parse(optionalText(10), typed)).toBeUndefined();
});
