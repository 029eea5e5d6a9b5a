import type { backdrop as english } from "../en/backdrop";

export const backdrop: typeof english = {
  townAway: "{{name}} · {{km, number}} km",
  missing: { names: "Ingen gadenavne her", streets: "Intet gadekort her", map: "Venter på kortet" },
};
