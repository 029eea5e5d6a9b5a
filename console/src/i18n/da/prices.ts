import type { prices as english } from "../en/prices";

export const prices: typeof english = {
  title: "Priser",
  about: "Zoner med samme regler deler en prisliste. Ret den én gang, så følger de alle med.",
  all: "Alle priser",
  search: "Zone eller kommune",
  count_one: "{{count, number}} prisliste",
  count_other: "{{count, number}} prislister",
  zones: "Zoner",
  perHour: "Pr. time",
  year: "År",
  undated: "Intet år",
  none: {
    title: "Ingen priser endnu",
    hint: "En zone vises her, når en af dens regler har en pris.",
  },
  andOthers: "{{name}} med flere",
  listAbout: "Hver pris står én gang, uanset hvor mange regler der gentager den.",
  editWholeRules: "Ret tider og regler",
  slots: { hourly: "Pr. time", step: "Pr. time efter {{after}}", cap: "Højst pr. dag" },
  inPlaceOf: "Ny pris i stedet for {{old}}",
  kroner: "kr.",
  yearHint: "Bilisterne får at vide, når priserne er fra et tidligere år.",
  changes: {
    title: "Det bliver ændret",
    none: "Reglerne er som før. Gælder priserne stadig, kan du nøjes med at give dem det nye år.",
  },
  reach: {
    title: "Zoner, der følger med",
    about_one: "Ingen andre zoner har disse regler.",
    about_other: "{{count, number}} zoner har disse regler. Fravælg dem, der ikke skal ændres.",
    all: "Vælg alle",
    none: "Fravælg alle",
    needed: "Vælg mindst én zone",
  },
  apply_one: "Anvend på {{count, number}} zone",
  apply_other: "Anvend på {{count, number}} zoner",
  applied_one: "{{count, number}} zone er opdateret",
  applied_other: "{{count, number}} zoner er opdateret",
  reachesPhones: "Ændringen når telefonerne ved næste synkronisering.",
  overtaken:
    "Nogen har ændret eller slettet en af zonerne, siden du begyndte. Fravælg den, eller indlæs siden igen for at begynde fra de nye regler.",
};
