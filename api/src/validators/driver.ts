import {
  CODE_DIGITS,
  FUELS,
  LEAD_MINUTES,
  MAIL_LANGUAGES,
  PLATE_MAX,
  VEHICLE_NAME_MAX,
  VEHICLE_SIZES,
  plateProblem,
  tidyCode,
  tidyPlate,
  vehicleNameProblem,
} from "@kvarter/core";
import type {
  CodeAttempt,
  CodeRequest,
  SessionFields,
  SessionStart,
  User,
  VehicleFields,
  VehicleRequest,
} from "@kvarter/core";
import Joi from "joi";
import { checkedText, emailAddress, instant } from "./fields.ts";

const uuid = Joi.string().guid({ separator: "-", wrapper: false }).lowercase();

/** Lets a client send back a record as it read it. */
const ignored = Joi.any().strip().description("Ignored.");
const unchangeable = { id: ignored, userId: ignored, createdAt: ignored };

export const codeRequest = Joi.object<CodeRequest>({
  email: emailAddress,
  language: Joi.string().valid(...MAIL_LANGUAGES),
});

export const codeAttempt = Joi.object<CodeAttempt>({
  email: emailAddress,
  code: checkedText(
    `must have ${CODE_DIGITS} digits`,
    (typed) => tidyCode(typed).length !== CODE_DIGITS,
    tidyCode,
  ).required(),
});

export const vehicleChoice = Joi.object<Pick<User, "activeVehicleId">>({
  activeVehicleId: uuid.allow(null).required(),
});

export const receiptRequest = Joi.object<{ receipt: string }>({ receipt: Joi.string().required() });

export const recordPath = Joi.object<{ id: string }>({ id: uuid.required() });

const vehicleFields = {
  name: checkedText(`must have 1 to ${VEHICLE_NAME_MAX} characters`, vehicleNameProblem, (typed) =>
    typed.trim(),
  ),
  fuel: Joi.string().valid(...FUELS),
  size: Joi.string().valid(...VEHICLE_SIZES),
  plate: checkedText(
    `must have at most ${PLATE_MAX} letters and digits`,
    plateProblem,
    (typed) => tidyPlate(typed) || null,
  ).allow(null),
};

export const vehicleChange: Joi.ObjectSchema<Partial<VehicleFields>> = Joi.object({
  ...vehicleFields,
  ...unchangeable,
});

export const wholeVehicle = vehicleChange.append<VehicleFields>({
  name: vehicleFields.name.required(),
  fuel: vehicleFields.fuel.required(),
  size: vehicleFields.size.default("car"),
  plate: vehicleFields.plate.default(null),
});

export const addedVehicle = wholeVehicle.append<VehicleRequest>({ id: uuid });

const shortText = Joi.string().max(200).allow(null);

const sessionFields = {
  vehicleId: uuid.allow(null),
  lat: Joi.number().min(-90).max(90),
  lng: Joi.number().min(-180).max(180),
  zoneId: shortText,
  placeLabel: shortText.min(0),
  createdAt: instant,
  startedAt: instant,
  discTime: instant.allow(null),
  expiresAt: instant.allow(null),
  moveBy: instant.allow(null),
  paidFrom: instant.allow(null),
  leadMinutes: Joi.number().valid(...LEAD_MINUTES),
  remindAtMoveBy: Joi.boolean(),
  notificationId: shortText,
  state: Joi.string().valid("active", "expired", "ended"),
};

export const sessionChange: Joi.ObjectSchema<Partial<SessionFields>> = Joi.object({
  ...sessionFields,
  ...unchangeable,
});

export const sessionStart: Joi.ObjectSchema<SessionStart> = Joi.object({
  ...sessionFields,
  id: uuid,
  userId: ignored,
  lat: sessionFields.lat.required(),
  lng: sessionFields.lng.required(),
});

export const userAnswer = Joi.object({
  id: uuid,
  email: Joi.string(),
  createdAt: instant,
  trialEndsAt: instant,
  planStatus: Joi.string().valid("trial", "active", "expired", "none"),
  hasSubscribed: Joi.boolean(),
  activeVehicleId: uuid.allow(null),
});
export const signedInAnswer = Joi.object({ token: Joi.string(), user: userAnswer });

const owned = { id: uuid, userId: uuid, createdAt: instant };
export const vehicleAnswer = Joi.object({ ...owned, ...vehicleFields });
export const sessionAnswer = Joi.object({ ...owned, ...sessionFields });
