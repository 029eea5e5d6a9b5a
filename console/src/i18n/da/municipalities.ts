import type { municipalities as english } from "../en/municipalities";

export const municipalities: typeof english = {
  title: "Kommuner",
  about: "Hvad bilisterne kan få at vide i hver af de 98, og dermed hvor der er mest at gøre.",
  search: "Søg i kommuner",
  count_one: "{{count, number}} kommune",
  count_other: "{{count, number}} kommuner",
  confirmed_one: "{{count, number}} bekræftet",
  confirmed_other: "{{count, number}} bekræftede",
  sorts: { most: "Flest steder først", fewest: "Færrest steder først", name: "Efter navn" },
  coverage: {
    label: "Dækning",
    zones: "Egne zoner",
    places: "Kun pladser og p-anlæg",
    nothing: "Intet endnu",
  },
  borders: {
    none: "Kommunegrænserne er ikke importeret",
    some_one: "{{count, number}} kommune har ingen grænse",
    some_other: "{{count, number}} kommuner har ingen grænse",
    about: "Med grænserne får stederne selv deres kommune, og siden her viser dem på et kort.",
    unplaced_one: "{{count, number}} sted har endnu ingen og tælles ikke med her.",
    unplaced_other: "{{count, number}} steder har endnu ingen og tælles ikke med her.",
    import: "Importér grænserne",
  },
};
