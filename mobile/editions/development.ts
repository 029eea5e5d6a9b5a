import type { Services } from "@/services/services";
import { localBilling } from "../../dev/app/billing/local-billing";
import { edition as release } from "./release";

export const edition: Services = { ...release, billing: localBilling };
