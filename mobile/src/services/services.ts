import type { ComponentType } from "react";
import type { Api } from "./api";
import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { PositionSource } from "./position";
import type { Reminders } from "./reminders";

/** What an edition of the app is made from. The app's own source knows only these interfaces. */
export interface Services {
  api: Api;
  /** Null in a build that cannot sell the plan. */
  billing: Billing | null;
  reminders: Reminders;
  clock: Clock;
  position: PositionSource;
  /** A round button that an edition adds to the map, above "Locate me". */
  MapTool?: ComponentType;
  /** A further source of pictures that an edition adds to the sign reader. */
  PictureTool?: ComponentType<{ onPick(picture: { uri: string }): void }>;
}

let provided: Services | undefined;

export function provideServices(edition: Services) {
  provided = edition;
}

export function services(): Services {
  if (!provided) throw new Error("Call provideServices before the app starts.");
  return provided;
}
