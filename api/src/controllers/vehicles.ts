import { vehicleSchema } from "@kvarter/core";
import * as v from "valibot";
import * as schemas from "../validators/driver.ts";
import { controller } from "./controller.ts";

export const list = controller({
  summary: "List the vehicles, oldest first",
  answer: v.array(vehicleSchema),
  handle: ({ vehicles }, { user }) => vehicles.list(user.id),
});

export const add = controller({
  summary: "Add a vehicle. It becomes active if none is",
  body: schemas.addedVehicle,
  answer: vehicleSchema,
  status: 201,
  handle: ({ vehicles }, { user, body }) => vehicles.add(user.id, body),
});

export const read = controller({
  summary: "Read a vehicle",
  params: schemas.recordPath,
  answer: vehicleSchema,
  handle: ({ vehicles }, { user, params }) => vehicles.read(user.id, params.id),
});

export const replace = controller({
  summary: "Replace a vehicle",
  params: schemas.recordPath,
  body: schemas.wholeVehicle,
  answer: vehicleSchema,
  handle: ({ vehicles }, { user, params, body }) => vehicles.change(user.id, params.id, body),
});

export const change = controller({
  summary: "Change some fields of a vehicle",
  params: schemas.recordPath,
  body: schemas.vehicleChange,
  answer: vehicleSchema,
  handle: ({ vehicles }, { user, params, body }) => vehicles.change(user.id, params.id, body),
});

export const remove = controller({
  summary: "Delete a vehicle",
  params: schemas.recordPath,
  handle: ({ vehicles }, { user, params }) => vehicles.remove(user.id, params.id),
});
