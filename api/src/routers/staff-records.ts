import { carParkSchema, operatorSchema, zoneSchema, type RecordType } from "@kvarter/core";
import * as answers from "../validators/answers/staff.ts";
import * as schemas from "../validators/staff.ts";
import { endpoint } from "./endpoint.ts";

/** Room for an outline of some 100,000 corners, or the ids of as many zones. */
export const LARGEST_EDIT_BYTES = 5 * 1024 * 1024;

const DRAFTS = { zone: zoneSchema, carPark: carParkSchema, operator: operatorSchema };

/** Adding, reading, replacing and deleting, which work alike for every type of record. */
export function recordEndpoints(type: RecordType, path: string, noun: string) {
  const one = { path: `${path}/:id`, params: schemas.recordPath, access: "staff" } as const;
  const saving = {
    coreFields: DRAFTS[type],
    maxBodyBytes: LARGEST_EDIT_BYTES,
    answer: answers.saved(type),
  };
  return [
    endpoint({
      method: "post",
      path,
      summary: `Add ${noun}`,
      access: "staff",
      body: schemas.draftOf(type),
      ...saving,
      status: 201,
      controller: ({ catalogueEditor }, { user, body }) =>
        catalogueEditor.create(user.email, type, body),
    }),
    endpoint({
      ...one,
      method: "get",
      summary: `Read ${noun}`,
      answer: answers.record(type),
      controller: ({ catalogueBrowser }, { params }) => catalogueBrowser.record(type, params.id),
    }),
    endpoint({
      ...one,
      method: "put",
      summary: `Replace ${noun}, unless it has changed since it was read`,
      body: schemas.editOf(type),
      ...saving,
      controller: ({ catalogueEditor }, { user, params, body }) =>
        catalogueEditor.edit(user.email, { type, id: params.id, updatedAt: body.updatedAt }, body),
    }),
    endpoint({
      ...one,
      method: "delete",
      summary: `Delete ${noun}`,
      query: schemas.removalQuery,
      answer: answers.undoable,
      controller: ({ catalogueEditor }, { user, params, query }) =>
        catalogueEditor.remove(user.email, { type, ...params, ...query }),
    }),
  ];
}
