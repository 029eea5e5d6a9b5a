import { Command } from "commander";
import { addCatalogueVerbs } from "./catalogue-verbs.ts";
import { addImportVerbs } from "./import-verbs.ts";
import { addServerVerbs } from "./server-verbs.ts";

const program = new Command("kvarter").description("Parking rules for Denmark.");
addCatalogueVerbs(program);
addImportVerbs(program);
addServerVerbs(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
