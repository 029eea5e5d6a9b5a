import type { RecordType } from "@kvarter/core";
import * as schemas from "../validators/staff.ts";
import { endpoint } from "./endpoint.ts";

/** Room for an outline of some 100,000 corners, or the ids of as many zones. */
export const LARGEST_EDIT_BYTES = 5 * 1024 * 1024;

/** Adding, reading, replacing and deleting, which work alike for every type of record. */
export function recordEndpoints(type: RecordType, path: string, noun: string) {
  const one = { path: `${path}/:id`, params: schemas.recordPath, access: "staff" } as const;
  return [
    endpoint({
      method: "post",
      path,
      summary: `Add ${noun}`,
      access: "staff",
      body: schemas.draftOf(type),
      maxBodyBytes: LARGEST_EDIT_BYTES,
      status: 201,
      controller: ({ catalogueEditor }, { user, body }) =>
        catalogueEditor.create(user.email, type, body),
    }),
    endpoint({
      ...one,
      method: "get",
      summary: `Read ${noun}`,
      controller: ({ catalogueBrowser }, { params }) => catalogueBrowser.record(type, params.id),
    }),
    endpoint({
      ...one,
      method: "put",
      summary: `Replace ${noun}, unless it has changed since it was read`,
      body: schemas.editOf(type),
      maxBodyBytes: LARGEST_EDIT_BYTES,
      controller: ({ catalogueEditor }, { user, params, body }) =>
        catalogueEditor.edit(user.email, { type, id: params.id, updatedAt: body.updatedAt }, body),
    }),
    endpoint({
      ...one,
      method: "delete",
      summary: `Delete ${noun}`,
      query: schemas.removalQuery,
      controller: ({ catalogueEditor }, { user, params, query }) =>
        catalogueEditor.remove(user.email, { type, ...params, ...query }),
    }),
  ];
}
