export const carParks = {
  title: "Car parks",
  about: "Private car parks, shown to drivers on the map and when they stand close by.",
  search: "Search car parks",
  price: "Price",
  none: {
    title: "No car parks yet",
    hint: "Place the first one on the map, or import a spreadsheet.",
    import: "Import car parks",
  },
  detailsAbout: "Leave blank what you do not know, and drivers are told so.",
  priceHint: "Holds unless a rule has a price.",
  doubts: "Doubts",
  doubtsAbout:
    "Drivers are told of these while the price is not known, or some sign text is not understood.",
  locationAbout: "Click the entrance on the map, or type its coordinates.",
  latitude: "Latitude",
  longitude: "Longitude",
};
