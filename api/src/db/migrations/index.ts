import type { Migration } from "kysely";
import * as catalogue from "./001-catalogue.ts";
import * as accounts from "./002-accounts.ts";
import * as backdrop from "./003-backdrop.ts";
import * as zonesByPlace from "./004-zones-by-place.ts";
import * as sessionStays from "./005-session-stays.ts";
import * as priceLists from "./006-price-lists.ts";
import * as tariffsOf2027 from "./007-tariffs-of-2027.ts";
import * as savedSources from "./008-saved-sources.ts";
import * as deletedTokens from "./009-deleted-tokens.ts";
import * as reports from "./010-reports.ts";
import * as changeMarks from "./011-change-marks.ts";
import * as triesByCaller from "./012-tries-by-caller.ts";
import * as reportChanges from "./013-report-changes.ts";

/** Oldest first. Their names are the format of the database, and of its backups. */
export const MIGRATIONS: Record<string, Migration> = {
  "001-catalogue": catalogue,
  "002-accounts": accounts,
  "003-backdrop": backdrop,
  "004-zones-by-place": zonesByPlace,
  "005-session-stays": sessionStays,
  "006-price-lists": priceLists,
  "007-tariffs-of-2027": tariffsOf2027,
  "008-saved-sources": savedSources,
  "009-deleted-tokens": deletedTokens,
  "010-reports": reports,
  "011-change-marks": changeMarks,
  "012-tries-by-caller": triesByCaller,
  "013-report-changes": reportChanges,
};
