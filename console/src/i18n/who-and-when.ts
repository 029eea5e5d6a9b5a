import type { Provenance } from "@kvarter/core";
import { history } from "./en";
import { isKeyOf } from "./is-key-of";
import { i18n } from "./language";
import { timeText } from "./time-text";

/** An editor's address, or a word for whatever else made a change. */
export function actorName(actor: string): string {
  return isKeyOf(history.actors, actor) ? i18n.t(`history:actors.${actor}`) : actor;
}

export function whoAndWhen({ updatedBy, updatedAt }: Omit<Provenance, "origin">) {
  return { who: actorName(updatedBy), when: timeText(updatedAt) };
}
