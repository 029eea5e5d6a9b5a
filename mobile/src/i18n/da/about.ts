import type { about as english } from "../en/about";

export const about: typeof english = {
  title: "Om appen og hjælp",
  note: "Spørgsmål, privatliv og kilder",
  version: "Version {{version}}",
  help: {
    title: "Hjælp",
    noData: {
      question: "Er det gratis, hvor kortet ikke har farve?",
      answer: "Ikke nødvendigvis. Det betyder kun, at vi ikke har data der. Følg skiltene.",
    },
    sign: {
      question: "Hvad hvis skiltet siger noget andet?",
      answer:
        "Det er skiltet, der gælder. Regler ændrer sig, og vejarbejde og arrangementer er ikke med i vores data.",
    },
    paying: {
      question: "Kan jeg betale for parkering i Kvarter?",
      answer:
        "Nej. »Parkér her« holder kun øje med tiden. Betal i operatørens app eller i automaten.",
    },
    disc: {
      question: "Hvordan stiller jeg p-skiven?",
      answer: "Rund din ankomst op til næste kvarter. Ankommer du 13:05, skal den stå på 13:15.",
    },
    reminder: {
      question: "Hvorfor kom min påmindelse ikke?",
      answer:
        "Notifikationer skal være tilladt, og på Android også præcise alarmer. Under Konto kan du se, hvad der mangler. Telefonen skal være tændt, og i en browser skal siden være åben.",
    },
    offline: {
      question: "Virker appen uden net?",
      answer:
        "Ja, når zonerne er hentet. Regler og påmindelser virker, men gaderne kan mangle på kortet.",
    },
    cost: {
      question: "Hvad koster Kvarter?",
      answer:
        "Kortet, reglerne og tjeklisten er gratis. Påmindelser, skiltelæseren og regler for din egen bil kræver Kvarter Plus. Den første måned er gratis og slutter af sig selv.",
    },
  },
  yourData: "Dine oplysninger",
  pages: {
    privacy: { title: "Privatlivspolitik", note: "Hvad der gemmes, og hvem du kan kontakte" },
    "delete-account": { title: "Sletning af din konto", note: "Sådan gør du, og hvad der slettes" },
  },
  notOpened: "Åbn denne adresse i en browser",
  data: {
    title: "Parkeringsdata",
    reading: "Læser kilderne…",
    listed: "Zonerne og p-anlæggene på denne telefon kommer fra:",
    inPart: "Delvist under {{licence}}",
    none: "Telefonen har endnu ingen data med en navngiven kilde.",
    failed: "Kilderne kunne ikke læses. Hvert sted nævner sin egen på sin side.",
  },
  credits: {
    title: "Kort, skrift og ikoner",
    google: { name: "Google Maps", note: "Kortet under zonerne" },
    apple: { name: "Apple Kort", note: "Kortet under zonerne" },
    osm: { name: "© OpenStreetMap-bidragydere", note: "Gader og kystlinje · ODbL" },
    towns: { name: "GeoNames", note: "Byernes navne · CC BY 4.0" },
    copenhagen: { name: "Københavns Kommune", note: "Byens gadekort, hvor det vises" },
    fonts: { name: "Inter og JetBrains Mono", note: "Skrifttyper · SIL Open Font License 1.1" },
    icons: { name: "Ionicons", note: "Ikoner · MIT License" },
    photos: {
      name: "PaddleOCR og ONNX Runtime",
      note: "Læsning af fotos · Apache License 2.0 og MIT License",
    },
  },
};
