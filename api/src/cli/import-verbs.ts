import type { Command } from "commander";

export function addImportVerbs(_program: Command) {}
