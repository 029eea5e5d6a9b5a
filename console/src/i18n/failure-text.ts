import type { FileFault, Problem, UndoObstacle } from "@kvarter/core";
import { Refused } from "@/services/http";
import { problems } from "./en";
import { isKeyOf } from "./is-key-of";
import { currentPhrases, i18n } from "./language";
import { subjectName } from "./subject-name";
import { whoAndWhen } from "./who-and-when";

const t = i18n.getFixedT(null, "problems");

export function problemText({ path, code, limit = 0 }: Problem): string {
  const field = path.split(".").at(-1)!;
  const [inKroner, inMinutes] = [field.endsWith("Dkk"), field.endsWith("Minutes")];
  const { money, duration } = currentPhrases();
  const particular = `${field}_${code}`;
  if (isKeyOf(problems.particular, particular)) return t(`particular.${particular}`);
  if (code === "invalid" && (inKroner || inMinutes))
    return t(inKroner ? "notKroner" : "notMinutes");
  return t(`field.${code}`, {
    limit: inKroner ? money(limit) : inMinutes ? duration(limit) : limit,
    step: Number(field) + 1,
  });
}

function obstacleText(obstacle: UndoObstacle): string {
  if (obstacle.reason === "already_undone") return t("undo.already_undone");
  const name = subjectName(obstacle.record);
  if (obstacle.reason !== "changed_since") return t(`undo.${obstacle.reason}`, { name });
  return t("undo.changed_since", { name, ...whoAndWhen(obstacle) });
}

/** Why a call to the server failed, in the editor's language. */
export function failureText(error: unknown): string {
  if (error instanceof DOMException && error.name === "AbortError") return t("cancelled");
  if (!(error instanceof Refused)) return t("unreachable");
  const { code, message, fields, row, obstacle, problems: [problem] = [] } = error.body;
  const columns = error.body.faultyColumns?.map((column) => i18n.t(`imports:columns.${column}`));
  if (obstacle) return obstacleText(obstacle);
  if (isKeyOf(problems.file, fields?.file))
    return t(`file.${fields.file satisfies FileFault}`, { row, columns });
  if (problem) return problemText(problem);
  if (isKeyOf(problems.refusal, code)) return t(`refusal.${code}`);
  return error.status < 500 && message ? message : t("serverFault");
}
