// Apps of sync format 1 ignore the fields that they do not know, and refuse a page with a new kind
// of zone. The server therefore judges for them, and says "Check the sign" in terms that they have.
import { attachRules, isKnown, strictestCarPark, strictestZone } from "@kvarter/core";
import {
  lapsedRules,
  priceYearOf,
  rulesValidOn,
  scheduledDays,
  withoutValidity,
} from "@kvarter/core";
import type {
  CalendarDay,
  Gap,
  KnownFields,
  KnownRecord,
  PrivateCarPark,
  Rule,
} from "@kvarter/core";
import type { RuledZone, SyncPage, Synced } from "@kvarter/core";

const oneOf = (choices: string) => new Set(choices.split(" "));
const fields = (names: string): KnownFields =>
  Object.fromEntries(names.split(" ").map((name) => [name, true]));

// What those apps know, spelt out because the model moves on and they do not. Add a newer field
// only if a driver who never learns of it is told nothing wrong.
const CLOCK_TIME = /^\d\d:\d\d$/;

const RULE: KnownFields = {
  ...fields("id zoneId note maxMinutes discRequired noParking"),
  ...fields("pricePerHourDkk priceUnknown freeMinutes dailyMaxDkk"),
  priceSteps: fields("afterMinutes pricePerHourDkk"),
  days: new Set([1, 2, 3, 4, 5, 6, 7, 8]),
  start: CLOCK_TIME,
  end: CLOCK_TIME,
  exemptFuels: oneOf("petrol diesel electric hybrid plugin_hybrid gas"),
  allowedSizes: oneOf("car van motorcycle"),
  reservedFor: oneOf("electric motorcycle disabled taxi permit car_share embassy bus business"),
};

const ZONE: KnownRecord = {
  ...fields("id name municipality polygon operatorId updatedAt code overrides source"),
  ...fields("incomplete note openHours accuracyMeters"),
  kind: oneOf("paid time_limited free private no_parking"),
  gaps: {
    reason: oneOf(
      "unread_text fee_unknown limit_unknown duty_unknown hours_conflict reserved_hours residents",
    ),
    text: true,
  },
  rules: RULE,
};

const CAR_PARK: KnownRecord = {
  ...fields("id name location operatorId pricePerHourDkk openHours capacity municipality source"),
  entryMethod: oneOf("ticket camera app"),
  access: oneOf("public customers"),
  rules: RULE,
};

const ASK_TO_UPDATE: Gap = {
  reason: "unread_text",
  text: "Opdater Kvarter for at se alle regler. / Update Kvarter to see all the rules.",
};

/** Where every change of rules lies in the past and none has lapsed, the dates say nothing more. */
function withDatesSettled(zone: RuledZone, today: CalendarDay): RuledZone {
  const { rules, source } = zone;
  const unsettled = [...scheduledDays(rules, today), ...lapsedRules(rules, today)];
  if (unsettled.length > 0) return zone;
  return {
    ...zone,
    source: source && { ...source, priceYear: priceYearOf(zone) ?? undefined },
    rules: rulesValidOn(rules, today).map(withoutValidity),
  };
}

function simplifyZone(zone: RuledZone, today: CalendarDay): Synced<RuledZone> {
  if (isKnown(zone, ZONE)) return zone;
  const { polygon, ...original } = zone;
  const settled = withDatesSettled(zone, today);
  if (isKnown(settled, ZONE)) return { ...settled, original };
  const { gaps = [], ...strictest } = strictestZone(settled, ZONE);
  return { ...strictest, gaps: [ASK_TO_UPDATE, ...gaps], original };
}

function unpriced({ priceUnknown, priceSteps, dailyMaxDkk, freeMinutes, ...rule }: Rule): Rule {
  return { ...rule, pricePerHourDkk: null };
}

/** Those apps doubt a car park only when it has no price at all. */
function simplifyCarPark(original: PrivateCarPark): Synced<PrivateCarPark> {
  if (isKnown(original, CAR_PARK)) return original;
  const { rules, ...strictest } = strictestCarPark(original, CAR_PARK);
  return { ...strictest, pricePerHourDkk: null, rules: rules.map(unpriced), original };
}

export function inFormat1(page: SyncPage, today: CalendarDay): SyncPage {
  const zones = attachRules(page).map((zone) => simplifyZone(zone, today));
  return {
    ...page,
    format: 1,
    zones: zones.map(({ rules, ...zone }) => zone),
    rules: zones.flatMap(({ rules }) => rules),
    privateCarParks: page.privateCarParks.map(simplifyCarPark),
  };
}
