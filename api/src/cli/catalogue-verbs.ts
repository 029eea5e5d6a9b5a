import type { Command } from "commander";

export function addCatalogueVerbs(_program: Command) {}
