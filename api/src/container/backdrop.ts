import { asFunction } from "awilix";
import { backdropLayers } from "../repositories/backdrop-layers.ts";
import { backdrop } from "../services/backdrop.ts";

export const backdropParts = {
  backdropLayers: asFunction(backdropLayers).singleton(),
  backdrop: asFunction(backdrop).singleton(),
};
