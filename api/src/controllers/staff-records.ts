import { draftSchemas, type RecordType } from "@kvarter/core";
import * as wire from "@kvarter/core/wire";
import * as v from "valibot";
import * as schemas from "../validators/staff.ts";
import { controller } from "./controller.ts";

/** Adding, reading, replacing and deleting, which work alike for every type of record. */
function controllersFor(type: RecordType, noun: string) {
  const record = wire.staffRecordSchemas[type];
  const saving = {
    coreFields: draftSchemas[type],
    maxBodyBytes: schemas.LARGEST_EDIT_BYTES,
    answer: v.object({ ...record.entries, ...wire.undoableSchema.entries }),
  };
  return {
    add: controller({
      summary: `Add ${noun}`,
      body: schemas.draftOf(type),
      ...saving,
      status: 201,
      handle: ({ catalogueEditor }, { user, body }) =>
        catalogueEditor.create(user.email, type, body),
    }),

    read: controller({
      summary: `Read ${noun}`,
      params: schemas.recordPath,
      answer: record,
      handle: ({ catalogueSearch }, { params }) => catalogueSearch.record(type, params.id),
    }),

    replace: controller({
      summary: `Replace ${noun}, unless it has changed since it was read`,
      params: schemas.recordPath,
      body: schemas.editOf(type),
      ...saving,
      handle: ({ catalogueEditor }, { user, params, body }) =>
        catalogueEditor.edit(user.email, { type, id: params.id, updatedAt: body.updatedAt }, body),
    }),

    remove: controller({
      summary: `Delete ${noun}`,
      params: schemas.recordPath,
      query: schemas.removalQuery,
      answer: wire.undoableSchema,
      handle: ({ catalogueEditor }, { user, params, query }) =>
        catalogueEditor.remove(user.email, { type, ...params, ...query }),
    }),
  };
}

export const zone = controllersFor("zone", "a zone");
export const carPark = controllersFor("carPark", "a car park");
export const operator = controllersFor("operator", "an operator");
