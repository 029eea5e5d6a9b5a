import * as account from "../controllers/account.ts";
import * as search from "../controllers/catalogue-search.ts";
import * as history from "../controllers/history.ts";
import * as imports from "../controllers/imports.ts";
import * as reports from "../controllers/reports.ts";
import * as sharedRules from "../controllers/shared-rules.ts";
import { carPark, operator, zone } from "../controllers/staff-records.ts";
import { endpoint } from "./endpoint.ts";

export const staffEndpoints = [
  endpoint("get", "/staff/me", "staff", account.read),

  endpoint("get", "/staff/zones", "staff", search.zones),
  endpoint("post", "/staff/zones", "staff", zone.add),
  endpoint("get", "/staff/zones/:id", "staff", zone.read),
  endpoint("put", "/staff/zones/:id", "staff", zone.replace),
  endpoint("delete", "/staff/zones/:id", "staff", zone.remove),
  endpoint("get", "/staff/zone-summary", "staff", search.zoneSummary),
  endpoint("get", "/staff/zone-outlines", "staff", search.zoneOutlines),

  endpoint("get", "/staff/tariffs", "staff", sharedRules.tariffs),
  endpoint("get", "/staff/zones/:id/sharing", "staff", sharedRules.zonesSharing),
  endpoint("post", "/staff/shared-rules", "staff", sharedRules.change),

  endpoint("get", "/staff/car-parks", "staff", search.carParks),
  endpoint("get", "/staff/car-park-pins", "staff", search.carParkPins),
  endpoint("post", "/staff/car-parks", "staff", carPark.add),
  endpoint("get", "/staff/car-parks/:id", "staff", carPark.read),
  endpoint("put", "/staff/car-parks/:id", "staff", carPark.replace),
  endpoint("delete", "/staff/car-parks/:id", "staff", carPark.remove),

  endpoint("get", "/staff/operators", "staff", search.operators),
  endpoint("post", "/staff/operators", "staff", operator.add),
  endpoint("get", "/staff/operators/:id", "staff", operator.read),
  endpoint("put", "/staff/operators/:id", "staff", operator.replace),
  endpoint("delete", "/staff/operators/:id", "staff", operator.remove),

  endpoint("get", "/staff/municipalities", "staff", search.municipalities),
  endpoint("get", "/staff/municipality-outlines", "staff", search.municipalityOutlines),

  endpoint("get", "/staff/reports", "staff", reports.list),
  endpoint("get", "/staff/reports/:id", "staff", reports.read),
  endpoint("put", "/staff/reports/:id", "staff", reports.settle),

  endpoint("get", "/staff/changes", "staff", history.changes),
  endpoint("get", "/staff/changes/:id", "staff", history.change),
  endpoint("get", "/staff/changes/:id/records", "staff", history.changedRecords),
  endpoint("post", "/staff/changes/:id/undo", "staff", history.undo),

  endpoint("post", "/staff/imports/:source/file", "staff", imports.fromFile),
  endpoint("post", "/staff/imports/:source/publisher", "staff", imports.fromPublisher),
  endpoint("post", "/staff/imports/geojson/properties", "staff", imports.fileProperties),
  endpoint("get", "/staff/saved-sources", "staff", imports.savedSources),
  endpoint("delete", "/staff/saved-sources/:id", "staff", imports.forgetSource),
  endpoint("get", "/staff/exports/catalogue.json", "staff", imports.exportCatalogue),
  endpoint("get", "/staff/exports/car-parks.csv", "staff", imports.exportCarParks),
  endpoint("get", "/staff/exports/car-parks-template.csv", "staff", imports.carParkTemplate),
];
