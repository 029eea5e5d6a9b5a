import { getSystemErrorMessage } from "node:util";
import { Command } from "commander";
import { addCatalogueVerbs } from "./catalogue-verbs.ts";
import { addImportVerbs } from "./import-verbs.ts";
import { addServerVerbs } from "./server-verbs.ts";

function causeOf(error: NodeJS.ErrnoException): string {
  // A host with several addresses fails with one error for each, and no message of its own.
  const [first] = (error as Partial<AggregateError>).errors ?? [];
  if (first) return causeOf(first);
  if (error.code === "EISDIR") return "that is a folder, and a file is needed";
  const { path, errno, message } = error;
  return path && errno ? `${path}: ${getSystemErrorMessage(errno)}` : message;
}

export async function runProgram() {
  const program = new Command("kvarter").description("Parking rules for Denmark.");
  addCatalogueVerbs(program);
  addImportVerbs(program);
  addServerVerbs(program);

  // A reader such as `head` may stop listening before we have finished.
  process.stdout.on("error", (error: NodeJS.ErrnoException) => {
    if (error.code !== "EPIPE") throw error;
    process.exit();
  });

  try {
    await program.parseAsync();
  } catch (error) {
    console.error(`error: ${causeOf(error as Error)}`);
    process.exitCode = 1;
  }
}
