import { asFunction, asValue } from "awilix";
import { driverRecords } from "../repositories/driver-records.ts";
import { rateCounts } from "../repositories/rate-counts.ts";
import { reportInbox } from "../repositories/reports.ts";
import { codeRecords } from "../repositories/sign-in-codes.ts";
import { staffRecords } from "../repositories/staff.ts";
import { userRecords } from "../repositories/users.ts";
import { accounts } from "../services/accounts.ts";
import { rateLimiter } from "../services/rate-limiter.ts";
import { vehicles } from "../services/vehicles.ts";
import { smtpMailer } from "../services/mailer.ts";
import { parkingSessions } from "../services/parking-sessions.ts";
import { refuseAllReceipts, plans } from "../services/plans.ts";
import { reports } from "../services/reports.ts";
import { signInCodes } from "../services/sign-in.ts";

export const accountRepositories = {
  codeRecords: asFunction(codeRecords).singleton(),
  driverRecords: asFunction(driverRecords).singleton(),
  rateCounts: asFunction(rateCounts).singleton(),
  reportInbox: asFunction(reportInbox).singleton(),
  staffRecords: asFunction(staffRecords).singleton(),
  userRecords: asFunction(userRecords).singleton(),
};

export const accountServices = {
  mailer: asFunction(smtpMailer).singleton(),
  receiptChecker: asValue(refuseAllReceipts),

  accounts: asFunction(accounts).singleton(),
  vehicles: asFunction(vehicles).singleton(),
  parkingSessions: asFunction(parkingSessions).singleton(),
  plans: asFunction(plans).singleton(),
  reports: asFunction(reports).singleton(),
  signInCodes: asFunction(signInCodes).singleton(),
  rateLimiter: asFunction(rateLimiter).singleton(),
};
