import { UNKNOWN_OPERATOR_ID, type Operator } from "@kvarter/core";
import type { Feature } from "../files/feature.ts";
import { comparable } from "../names.ts";
import { COMPANIES, OPERATORS } from "../operators.ts";

const NO_NAME = /^(yes|no|none|unknown|public|offentlig|private?)$/i;
const PUBLIC_BODY = /styrelsen$|direktoratets?$|^region /i;
const PUBLIC_TYPE = /public|government|municipal|council/i;
const PRIVATE_TYPE = /^privat|business/i;

const COMPANY_FORM = /,? (A\/S|ApS|I\/S|P\/S)\.?$/i;
const COMPANY_TRADE = /(parking|parkering)?(danmark|denmark)?$/;

/** "ParkZone A/S" is ParkZone, and "Apcoa Parking Danmark" is APCOA. */
export function operatorNameOf(feature: Feature): string | null {
  const name = (feature.text("operator") ?? feature.text("brand"))?.replace(COMPANY_FORM, "");
  if (!name || NO_NAME.test(name)) return null;
  if (/^center for parkering$/i.test(name)) return OPERATORS.copenhagen.name;
  const brand = comparable(name).replace(COMPANY_TRADE, "");
  const company = COMPANIES.find((known) => comparable(known.name) === brand);
  return company?.name ?? name.replace(/ (municipality|kommune)$/i, " Kommune");
}

export function isPrivatelyRun(feature: Feature, { id, kind, name }: Operator): boolean {
  const type = feature.text("operator:type") ?? "";
  if (id === UNKNOWN_OPERATOR_ID)
    return PRIVATE_TYPE.test(type || (feature.text("operator") ?? ""));
  if (COMPANIES.some((company) => company.id === id)) return true;
  return kind === "private" && !PUBLIC_BODY.test(name) && !PUBLIC_TYPE.test(type);
}
