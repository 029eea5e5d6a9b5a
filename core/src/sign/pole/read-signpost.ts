import type { Gap, RuleContent, RuledZone } from "../../model/catalogue.ts";
import { rulesOwnedBy } from "../../model/rules.ts";
import { asksPayment, statesFee, type SourcedRuleSet } from "../../timeline/terms.ts";
import { holdsAlways } from "../../when/index.ts";
import {
  isOpenQuestion,
  readPlate,
  saysPrivate,
  speaksOfPayment,
  type PlateReading,
} from "./read-plate.ts";
import type { Signpost } from "./signpost.ts";

export { isOpenQuestion, type PlateReading };

export interface SignpostReading {
  ruleSet: SourcedRuleSet;
  /** One for each sign. */
  plates: PlateReading[];
  /** Neither the signs nor the map say whether parking costs anything, so only the driver can. */
  paymentUnstated: boolean;
}

function mapKnowsFee(zones: readonly RuledZone[]): boolean {
  if (zones.some(({ rules }) => rules.some(asksPayment))) return true;
  // A ban or a reserved bay says nothing of what the street around it costs.
  const open = zones.filter(({ kind }) => kind !== "no_parking");
  const uncharged = ({ kind, incomplete, rules }: RuledZone) =>
    !incomplete && (kind === "free" || (kind === "time_limited" && rules.length > 0));
  return open.length > 0 && open.every(uncharged);
}

const alwaysPermits = (rule: RuleContent) =>
  holdsAlways(rule) && (rule.maxMinutes !== null || statesFee(rule));

const isForCustomers = (rule: RuleContent) => rule.conditions?.includes("customers");

/** The rules of a pole that stands in `zones`. Whatever is left open makes them incomplete. */
export function readSignpost(
  { signs, noPaymentSeen }: Signpost,
  zones: readonly RuledZone[],
): SignpostReading {
  const plates = signs.map(readPlate);
  const rules = plates.flatMap((plate) => plate.rules);
  const privateLand = signs.some(({ face }) => face === "private");
  // A paid zone is signed only at its border, so a sign's silence does not mean "free".
  const paymentUnstated = !plates.some(speaksOfPayment) && (privateLand || !mapKnowsFee(zones));

  const gaps = plates.flatMap(({ unread }) =>
    unread.map((text): Gap => ({ reason: "unread_text", text })),
  );
  for (const { text } of plates.flatMap(({ questions }) => questions.filter(isOpenQuestion))) {
    gaps.push({ reason: "hours_conflict", text });
  }
  if (plates.some(({ ambiguity }) => ambiguity)) gaps.push({ reason: "duty_unknown" });
  if (paymentUnstated && !noPaymentSeen) gaps.push({ reason: "fee_unknown" });

  const ownerDecides = privateLand || plates.some(saysPrivate) || rules.some(isForCustomers);
  const ruleSet: SourcedRuleSet = {
    kind: privateLand ? "private" : "free",
    rules: rulesOwnedBy("sign", rules),
    // On private land, hours that the owner does not speak of are not known to be allowed.
    incomplete: gaps.length > 0 || (ownerDecides && !rules.some(alwaysPermits)),
    gaps,
  };
  return { ruleSet, plates, paymentUnstated };
}
