import * as v from "valibot";
import { controller } from "./controller.ts";

const OK = { status: "ok" } as const;
const answer = v.object({ status: v.literal(OK.status) });

export const alive = controller({
  summary: "Whether the process is alive",
  answer,
  handle: () => OK,
});

export const ready = controller({
  summary: "Whether the database answers",
  answer,
  handle: ({ maintenance }) => maintenance.checkDatabase().then(() => OK),
});
