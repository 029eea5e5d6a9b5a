export const backdrop = {
  townAway: "{{name}} · {{km, number}} km",
  missing: {
    names: "No street names here",
    streets: "No street map here",
    map: "Waiting for the map",
  },
};
