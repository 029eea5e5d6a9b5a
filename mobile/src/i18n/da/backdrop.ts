import type { backdrop as english } from "../en/backdrop";

export const backdrop: typeof english = {
  townAway: "{{name}} · {{km, number}} km",
  noStreets: "Intet gadekort her",
  notLoaded: "Venter på kortet",
};
