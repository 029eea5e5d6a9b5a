import { asClass } from "awilix";
import { BackdropRepository } from "../repositories/backdrop-repository.ts";
import { BackdropService } from "../services/backdrop-service.ts";

export const backdropParts = {
  backdropRepository: asClass(BackdropRepository).singleton(),
  backdropService: asClass(BackdropService).singleton(),
};
