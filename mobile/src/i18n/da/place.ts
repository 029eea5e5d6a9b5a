import type { place as english } from "../en/place";

export const place: typeof english = {
  checklist: "Tjekliste",
  parkHere: "Parkér her",
  opensDetail: "Viser alle regler på stedet",
  checkSign: "Tjek skiltet",
  notKnown: "Ikke oplyst",
  noData: {
    hint: "Det betyder ikke, at det er gratis. Følg skiltene.",
    readSign: "Læs skiltet her",
  },
  coverage: {
    soFar: "Zoner indtil nu: {{zones}}",
    downloading: {
      title: "Henter reglerne",
      text: "Det sker kun én gang. Derefter virker Kvarter uden net.",
    },
    not_downloaded: {
      title: "Ikke hentet endnu",
      text: "Kvarter skal på nettet én gang for at hente reglerne. Følg skiltene indtil da.",
    },
    failed: {
      title: "Reglerne blev ikke hentet",
      text: "Noget gik galt undervejs. Følg skiltene, og prøv igen om lidt.",
    },
  },
  preview: {
    now: "Nu · {{time}}",
    of: "Senere · {{time}}",
    title: "Se et andet tidspunkt",
    show: "Vis dette tidspunkt",
    backToNow: "Tilbage til nu",
  },
  picker: { day: "Dag", hour: "Time", minute: "Minut" },
  schedule: {
    now: "Nu",
    nextChange: "Derefter",
    noChange: "Uændret de næste to uger",
    today: "I dag",
  },
  stay: {
    title: "Parkering til {{time}}",
    length: "Parkeringens varighed",
    until: "Indtil…",
    pickTitle: "Parkér indtil",
    estimate: "Prisen er vejledende. Betalingsapps kan tage et gebyr.",
    overstay: {
      limit: "Så længe må du ikke holde her. Flyt senest {{time}}.",
      ban: "Parkering forbudt fra {{time}}. Flyt inden da.",
    },
    obstacle: {
      rules_unknown: "Prisen kan ikke beregnes: Vi kender ikke reglerne for hele tidsrummet.",
      price_unknown: "Prisen kan ikke beregnes: Vi kender ikke taksten for hele tidsrummet.",
    },
  },
  rules: {
    title: "Alle regler",
    forVehicle: "Regler for {{name}}",
    note: "Bemærk",
    inForce: "Gælder",
    alsoHere: "Gælder også her",
    none: {
      free: "Zonen har hverken betaling eller tidsbegrænsning.",
      no_parking: "Parkering forbudt hele døgnet.",
      unknown: "Der er ikke registreret regler her. Følg skiltet.",
    },
  },
  week: {
    title: "Ugen",
    holiday: "Helligdag: {{name}}, {{date}}",
    nextHoliday: "Næste helligdag: {{name}}, {{date}}",
    alsoLimited: "Både betaling og tidsbegrænsning.",
    freeMinutes: "Den første tid er gratis, når du registrerer parkeringen.",
  },
  about: {
    title: "Om {{name}}",
    pay: "Sådan betaler du",
    payUnknown: "Ikke oplyst. Se skiltet.",
    zoneCode: "Zonekode",
    municipality: "Kommune",
    source: "Kilde",
    licence: "Licens",
    priceYear: "Priser fra",
    outlineDate: "Kortlagt",
    outline: "Zonegrænse",
    approximate: "Omtrentlig, inden for {{distance}}",
    kerb: "Skiltene på stedet går forud",
    kerbNote:
      "Ikke alle reserverede pladser og forbud er med på kortet, så der kan gælde særlige regler, selv om intet er markeret.",
    diesel:
      "Kvarter kan ikke se, om din bil opfylder kravet. Slå nummerpladen op på miljoezoner.dk.",
  },
  zone: { title: "Zone", gone: "Zonen er ikke længere med i Kvarter. Følg skiltene." },
  carPark: {
    title: "P-anlæg",
    entry: "Indkørsel",
    price: "Pris",
    hours: "Åbningstid",
    capacity: "Pladser",
    ownTerms: "Operatøren fastsætter vilkårene",
    ownTermsNote: "Se pris, tidsbegrænsning og krav om registrering på skiltet ved indkørslen.",
    gone: "P-anlægget er ikke længere med i Kvarter.",
  },
  general: {
    link: "Regler, der gælder i hele Danmark",
    overline: "Hele Danmark",
    title: "Regler, der altid gælder",
    facts: "De gælder både i og uden for zonerne. Et skilt på stedet går forud.",
    sections: {
      distances: "Hold afstand",
      kerb: "Ved kantstenen",
      signs: "Sådan læser du skiltet",
      more: "P-skive og afgifter",
    },
    distances: {
      junction: "fra et vejkryds",
      crossing: "før et fodgængerfelt",
      busStop: "fra et busstoppested uden afmærkning",
      railway: "fra en jernbane\u00ADoverkørsel",
    },
    points: {
      solid: { title: "Ubrudt gul linje", text: "Du må hverken standse eller parkere." },
      broken: { title: "Stiplet gul linje", text: "Du må standse kort, men ikke parkere." },
      driveway: {
        title: "Indkørsler og cykelstier",
        text: "Parkér aldrig ud for en indkørsel eller på en cykelsti.",
      },
      weekday: { title: "Sorte eller hvide tal", text: "Mandag til fredag." },
      saturday: { title: "Tal i parentes", text: "Lørdag." },
      sunday: { title: "Røde tal", text: "Søn- og helligdage." },
      always: { title: "Ingen klokkeslæt", text: "Gælder hele døgnet, alle dage." },
      private: { title: "Hvidt P på sort bund", text: "Privat grund. Ejerens vilkår gælder." },
      disc: {
        title: "Tidsbegrænsning kræver p-skive",
        text: "Rund op til næste kvarter: Kommer du 13:05, skal den stå på 13:15. Udenlandske biler må bruge deres egen p-skive. Motorcykler behøver ingen, men skal overholde tiden.",
      },
      fine: {
        title: "En p-afgift er på cirka 510 kr.",
        text: "Det dobbelte ud for en indkørsel eller på en handicapplads. Satserne er fra 2018.",
      },
    },
  },
};
