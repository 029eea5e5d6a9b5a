import { userSchema } from "@kvarter/core";
import { signedInSchema } from "@kvarter/core/wire";
import * as schemas from "../validators/driver.ts";
import { controller } from "./controller.ts";

export const mailCode = controller({
  summary: "Mail a one-time code",
  body: schemas.codeRequest,
  handle: ({ signInCodes }, call) => signInCodes.send(call.body, call.callerAddress()),
});

export const verifyCode = controller({
  summary: "Trade the code for a token. The first sign-in starts the trial",
  body: schemas.codeAttempt,
  answer: signedInSchema,
  handle: ({ signInCodes }, call) => signInCodes.verify(call.body, call.callerAddress()),
});

export const signOut = controller({
  summary: "Give up this token",
  handle: ({ accounts }, { token }) => accounts.revoke(token!),
});

export const read = controller({
  summary: "Read the account and its plan",
  answer: userSchema,
  handle: (_services, { user }) => user,
});

export const chooseVehicle = controller({
  summary: "Choose the active vehicle",
  body: schemas.vehicleChoice,
  answer: userSchema,
  handle: ({ vehicles }, { user, body }) => vehicles.choose(user.id, body.activeVehicleId),
});

export const remove = controller({
  summary: "Delete the account and everything about it",
  handle: ({ accounts }, { user }) => accounts.erase(user),
});

export const redeemReceipt = controller({
  summary: "Start or renew the plan with a receipt from the store",
  body: schemas.receiptRequest,
  answer: userSchema,
  handle: ({ plans }, { user, body }) => plans.redeem(user.id, body.receipt),
});
