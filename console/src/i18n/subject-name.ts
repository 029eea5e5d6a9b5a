import type { ChangeSubject } from "@kvarter/core";
import { currentPhrases, i18n } from "./language";

/** A layer of the map, like a lot with no name, is stored under a word that needs translating. */
export function subjectName({ type, name }: Omit<ChangeSubject, "id">): string {
  if (type !== "backdrop") return currentPhrases().placeName(name);
  return i18n.t(`imports:layers.${name}`, { defaultValue: name });
}
