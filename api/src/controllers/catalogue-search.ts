import * as wire from "@kvarter/core/wire";
import * as v from "valibot";
import * as schemas from "../validators/staff.ts";
import { controller } from "./controller.ts";

export const zones = controller({
  summary: "Search the zones",
  query: schemas.zoneQuery,
  answer: wire.pagedSchema(wire.zoneRowSchema),
  handle: ({ catalogueSearch }, { query }) => catalogueSearch.zones(query),
});

export const zoneSummary = controller({
  summary: "Count the zones that need attention, and list the municipalities",
  answer: wire.zoneSummarySchema,
  handle: ({ catalogueSearch }) => catalogueSearch.zoneSummary(),
});

export const zoneOutlines = controller({
  summary: "Read the largest outlines in a map view",
  query: schemas.outlineQuery,
  answer: wire.zoneOutlinesSchema,
  handle: ({ catalogueSearch }, { query }) => catalogueSearch.zoneOutlines(query),
});

export const carParks = controller({
  summary: "Search the car parks",
  query: schemas.carParkQuery,
  answer: wire.pagedSchema(wire.staffRecordSchemas.carPark),
  handle: ({ catalogueSearch }, { query }) => catalogueSearch.carParks(query),
});

export const carParkPins = controller({
  summary: "Where the car parks that match are, for a map",
  query: schemas.carParkQuery,
  answer: v.array(wire.carParkPinSchema),
  handle: ({ catalogueSearch }, { query }) => catalogueSearch.carParkPins(query),
});

export const operators = controller({
  summary: "List the operators, and how many places use each",
  answer: v.array(wire.operatorRowSchema),
  handle: ({ catalogueSearch }) => catalogueSearch.operators(),
});

export const municipalities = controller({
  summary: "Count the zones and car parks of each of the 98 municipalities",
  answer: wire.municipalityOverviewSchema,
  handle: (services) => services.municipalities.overview(),
});

export const municipalityOutlines = controller({
  summary: "Read the municipalities' borders, simplified for a map of the country",
  answer: v.array(wire.municipalityOutlineSchema),
  handle: (services) => services.municipalities.outlines(),
});
