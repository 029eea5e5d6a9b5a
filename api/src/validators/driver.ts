import {
  CODE_DIGITS,
  PLATE_MAX,
  VEHICLE_NAME_MAX,
  plateProblem,
  sessionSchema,
  tidyCode,
  tidyPlate,
  userSchema,
  vehicleNameProblem,
  vehicleSchema,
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
import { codeAttemptSchema, codeRequestSchema } from "@kvarter/core/wire";
import Joi from "joi";
import { checkedText, emailAddress, uuid } from "./fields.ts";
import { joiFieldsOf } from "./from-core.ts";

/** Lets a client send back a record as it read it. */
const ignored = Joi.any().strip().description("Ignored.");
const unchangeable = { id: ignored, userId: ignored, createdAt: ignored };

export const codeRequest = Joi.object<CodeRequest>({
  ...joiFieldsOf(codeRequestSchema),
  email: emailAddress,
});

export const codeAttempt = Joi.object<CodeAttempt>({
  ...joiFieldsOf(codeAttemptSchema),
  email: emailAddress,
  code: checkedText(
    `must have ${CODE_DIGITS} digits`,
    (typed) => tidyCode(typed).length !== CODE_DIGITS,
    tidyCode,
  ).required(),
});

export const vehicleChoice = Joi.object<Pick<User, "activeVehicleId">>({
  activeVehicleId: joiFieldsOf(userSchema).activeVehicleId.required(),
});

export const receiptRequest = Joi.object<{ receipt: string }>({ receipt: Joi.string().required() });

export const recordPath = Joi.object<{ id: string }>({ id: uuid.required() });

const vehicleFields = {
  ...joiFieldsOf(vehicleSchema),
  name: checkedText(`must have 1 to ${VEHICLE_NAME_MAX} characters`, vehicleNameProblem, (typed) =>
    typed.trim(),
  ),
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

const sessionFields = joiFieldsOf(sessionSchema);

export const sessionChange: Joi.ObjectSchema<Partial<SessionFields>> = Joi.object({
  ...sessionFields,
  ...unchangeable,
});

export const sessionStart: Joi.ObjectSchema<SessionStart> = Joi.object({
  ...sessionFields,
  userId: ignored,
  lat: sessionFields.lat.required(),
  lng: sessionFields.lng.required(),
});
