export const backdrop = {
  townAway: "{{name}} · {{km, number}} km",
  noStreets: "No street map here",
  notLoaded: "Waiting for the map",
};
