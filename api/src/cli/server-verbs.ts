import { emailProblem, tidyEmail } from "@kvarter/core";
import { InvalidArgumentError, type Command } from "commander";

function readAddress(typed: string): string {
  if (emailProblem(typed)) throw new InvalidArgumentError("It is not an e-mail address.");
  return tidyEmail(typed);
}

export function addServerVerbs(program: Command) {
  program
    .command("serve")
    .description("serve the API, the app and the console on PORT")
    .action(async () => (await import("./serve.ts")).serve());

  const staff = program.command("staff").description("say who may use the console");
  staff
    .command("add")
    .description("let an address sign in to the console")
    .argument("<email>", "the address", readAddress)
    .action(async (email) => (await import("./staff.ts")).addStaff(email));
  staff
    .command("remove")
    .description("shut an address out of the console, at once")
    .argument("<email>", "the address", readAddress)
    .action(async (email) => (await import("./staff.ts")).removeStaff(email));
  staff
    .command("list")
    .description("print the addresses of all staff")
    .action(async () => (await import("./staff.ts")).printStaff());
}
