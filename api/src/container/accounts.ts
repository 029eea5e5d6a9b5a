import { asFunction, asValue } from "awilix";
import { driverRecords } from "../repositories/driver-records.ts";
import { rateCounts } from "../repositories/rate-counts.ts";
import { codeRecords } from "../repositories/sign-in-codes.ts";
import { staffRoster } from "../repositories/staff-roster.ts";
import { userRecords } from "../repositories/users.ts";
import { accounts } from "../services/accounts.ts";
import { spendAllowance } from "../services/allowances.ts";
import { garage } from "../services/garage.ts";
import { smtpMailer } from "../services/mailer.ts";
import { parkingLog } from "../services/parking-log.ts";
import { noStore, plans } from "../services/plans.ts";
import { signInCodes } from "../services/sign-in.ts";

export const accountParts = {
  codeRecords: asFunction(codeRecords).singleton(),
  driverRecords: asFunction(driverRecords).singleton(),
  rateCounts: asFunction(rateCounts).singleton(),
  staffRoster: asFunction(staffRoster).singleton(),
  userRecords: asFunction(userRecords).singleton(),

  mailer: asFunction(smtpMailer).singleton(),
  receiptChecker: asValue(noStore),

  accounts: asFunction(accounts).singleton(),
  garage: asFunction(garage).singleton(),
  parkingLog: asFunction(parkingLog).singleton(),
  plans: asFunction(plans).singleton(),
  signInCodes: asFunction(signInCodes).singleton(),
  spendAllowance: asFunction(spendAllowance).singleton(),
};
