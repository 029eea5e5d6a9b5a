import Joi from "joi";
import * as schemas from "../validators/driver.ts";
import { endpoint } from "./endpoint.ts";

const one = { path: "/vehicles/:id", params: schemas.recordAddress };

export const vehicleEndpoints = [
  endpoint({
    method: "get",
    path: "/vehicles",
    summary: "List the vehicles, oldest first",
    access: "driver",
    answer: Joi.array().items(schemas.vehicleAnswer),
    controller: ({ garage }, { user }) => garage.list(user.id),
  }),
  endpoint({
    method: "post",
    path: "/vehicles",
    summary: "Add a vehicle. It becomes active if none is",
    access: "subscriber",
    body: schemas.addedVehicle,
    answer: schemas.vehicleAnswer,
    status: 201,
    controller: ({ garage }, { user, body }) => garage.add(user.id, body),
  }),
  endpoint({
    ...one,
    method: "get",
    summary: "Read a vehicle",
    access: "driver",
    answer: schemas.vehicleAnswer,
    controller: ({ garage }, { user, params }) => garage.read(user.id, params.id),
  }),
  endpoint({
    ...one,
    method: "put",
    summary: "Replace a vehicle",
    access: "subscriber",
    body: schemas.wholeVehicle,
    answer: schemas.vehicleAnswer,
    controller: ({ garage }, { user, params, body }) => garage.change(user.id, params.id, body),
  }),
  endpoint({
    ...one,
    method: "patch",
    summary: "Change some fields of a vehicle",
    access: "subscriber",
    body: schemas.vehicleChange,
    answer: schemas.vehicleAnswer,
    controller: ({ garage }, { user, params, body }) => garage.change(user.id, params.id, body),
  }),
  endpoint({
    ...one,
    method: "delete",
    summary: "Delete a vehicle",
    access: "driver",
    controller: ({ garage }, { user, params }) => garage.remove(user.id, params.id),
  }),
];
