import { buildIfStale, commandBuild } from "../../dev/server/builds.ts";

/** Vitest's global setup: builds the command as it is released, for the tests that run it. */
export default async function buildCommand() {
  await buildIfStale(commandBuild);
}
