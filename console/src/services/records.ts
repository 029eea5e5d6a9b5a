import type {
  CarParkDraft,
  OperatorDraft,
  Provenance,
  RecordType,
  StaffCarPark,
  StaffOperator,
  StaffZone,
  Undoable,
  ZoneDraft,
} from "@kvarter/core";
import { queryOptions } from "@tanstack/react-query";
import { askStaffApi } from "./http";

export type StoredRecord = Provenance & { id: string; name: string };

function recordsAt<Stored extends StoredRecord, Draft extends object>(
  type: RecordType,
  path: "/zones" | "/car-parks" | "/operators",
) {
  const pathOf = (id: string) => `${path}/${encodeURIComponent(id)}`;
  const read = (id: string, signal: AbortSignal) => askStaffApi<Stored>(pathOf(id), { signal });
  return {
    type,
    /** Names the list both in the API and in the console. */
    path,
    read,
    /** Read when its form opens and after the editor's own changes, never behind their back. */
    one: (id: string) =>
      queryOptions({
        queryKey: [type, id],
        queryFn: ({ signal }) => read(id, signal),
        staleTime: Infinity,
        gcTime: 0,
      }),
    add: (body: Draft) => askStaffApi<Stored & Undoable>(path, { method: "POST", body }),
    replace: ({ id, updatedAt }: StoredRecord, draft: Draft) =>
      askStaffApi<Stored & Undoable>(pathOf(id), { method: "PUT", body: { ...draft, updatedAt } }),
    remove: ({ id, updatedAt }: StoredRecord) =>
      askStaffApi<Undoable>(pathOf(id), { method: "DELETE", query: { updatedAt } }),
  };
}

export type Records<Stored extends StoredRecord, Draft extends object> = ReturnType<
  typeof recordsAt<Stored, Draft>
>;

export const records = {
  zone: recordsAt<StaffZone, ZoneDraft>("zone", "/zones"),
  carPark: recordsAt<StaffCarPark, CarParkDraft>("carPark", "/car-parks"),
  operator: recordsAt<StaffOperator, OperatorDraft>("operator", "/operators"),
};
