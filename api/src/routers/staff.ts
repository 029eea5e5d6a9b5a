import { sharedRulesChangeSchema } from "@kvarter/core";
import * as answers from "../validators/answers/staff.ts";
import * as schemas from "../validators/staff.ts";
import { endpoint } from "./endpoint.ts";
import { LARGEST_EDIT_BYTES, recordEndpoints } from "./staff-records.ts";

const read = { method: "get", access: "staff" } as const;
const write = { method: "post", access: "staff" } as const;

export const staffEndpoints = [
  endpoint({
    ...read,
    path: "/staff/zones",
    summary: "Search the zones",
    query: schemas.zoneQuery,
    answer: answers.zones,
    controller: ({ catalogueBrowser }, { query }) => catalogueBrowser.zones(query),
  }),
  ...recordEndpoints("zone", "/staff/zones", "a zone"),
  endpoint({
    ...read,
    path: "/staff/zone-summary",
    summary: "Count the zones that need attention, and list the municipalities",
    answer: answers.zoneSummary,
    controller: ({ catalogueBrowser }) => catalogueBrowser.zoneSummary(),
  }),
  endpoint({
    ...read,
    path: "/staff/zone-outlines",
    summary: "Read the largest outlines in a map view",
    query: schemas.outlineQuery,
    answer: answers.zoneOutlines,
    controller: ({ catalogueBrowser }, { query }) => catalogueBrowser.zoneOutlines(query),
  }),

  endpoint({
    ...read,
    path: "/staff/tariffs",
    summary: "List each set of rules with a price, and the zones that share it",
    query: schemas.searchQuery,
    answer: answers.tariffs,
    controller: ({ sharedRules }, { query }) => sharedRules.tariffs(query),
  }),
  endpoint({
    ...read,
    path: "/staff/zones/:id/sharing",
    summary: "List the zones that have the same rules as this one",
    params: schemas.recordPath,
    answer: answers.sharingZones,
    controller: ({ sharedRules }, { params }) => sharedRules.sharedWith(params.id),
  }),
  endpoint({
    ...write,
    path: "/staff/shared-rules",
    summary: "Change the rules of several zones in one step",
    body: schemas.sharedRulesChange,
    coreFields: sharedRulesChangeSchema,
    maxBodyBytes: LARGEST_EDIT_BYTES,
    answer: answers.sharedRulesOutcome,
    controller: ({ sharedRules }, { user, body }) => sharedRules.apply(user.email, body),
  }),

  endpoint({
    ...read,
    path: "/staff/car-parks",
    summary: "Search the car parks",
    query: schemas.carParkQuery,
    answer: answers.carParks,
    controller: ({ catalogueBrowser }, { query }) => catalogueBrowser.carParks(query),
  }),
  endpoint({
    ...read,
    path: "/staff/car-park-pins",
    summary: "Where the car parks that match are, for a map",
    query: schemas.carParkQuery,
    answer: answers.carParkPins,
    controller: ({ catalogueBrowser }, { query }) => catalogueBrowser.carParkPins(query),
  }),
  ...recordEndpoints("carPark", "/staff/car-parks", "a car park"),

  endpoint({
    ...read,
    path: "/staff/operators",
    summary: "List the operators, and how many places use each",
    answer: answers.operators,
    controller: ({ catalogueBrowser }) => catalogueBrowser.operators(),
  }),
  ...recordEndpoints("operator", "/staff/operators", "an operator"),

  endpoint({
    ...read,
    path: "/staff/changes",
    summary: "Search the history, newest first",
    query: schemas.changeQuery,
    answer: answers.changes,
    controller: ({ history }, { query }) => history.changes(query),
  }),
  endpoint({
    ...read,
    path: "/staff/changes/:id/records",
    summary: "List what a change did to each record",
    params: schemas.changePath,
    query: schemas.pageQuery,
    answer: answers.changedRecords,
    controller: ({ history }, { params, query }) => history.changedRecords(params.id, query),
  }),
  endpoint({
    ...write,
    path: "/staff/changes/:id/undo",
    summary: "Undo a change, unless that would overwrite later work",
    params: schemas.changePath,
    answer: answers.undoable,
    controller: ({ history }, { user, params }) => history.undo(user.email, params.id),
  }),
];
