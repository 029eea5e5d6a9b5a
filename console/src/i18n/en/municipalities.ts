export const municipalities = {
  title: "Municipalities",
  about: "What drivers can be told in each of the 98, and so where to work next.",
  search: "Search municipalities",
  count_one: "{{count, number}} municipality",
  count_other: "{{count, number}} municipalities",
  confirmed_one: "{{count, number}} confirmed",
  confirmed_other: "{{count, number}} confirmed",
  sorts: { most: "Most places first", fewest: "Fewest places first", name: "By name" },
  coverage: {
    label: "Coverage",
    zones: "Its own zones",
    places: "Only lots and car parks",
    nothing: "Nothing yet",
  },
  borders: {
    none: "The borders have not been imported",
    some_one: "{{count, number}} municipality has no border",
    some_other: "{{count, number}} municipalities have no border",
    about:
      "With the borders, places get their municipality by themselves, and this page shows them on a map.",
    unplaced_one: "{{count, number}} place has none yet, and is not counted here.",
    unplaced_other: "{{count, number}} places have none yet, and are not counted here.",
    import: "Import the borders",
  },
};
