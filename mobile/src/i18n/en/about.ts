export const about = {
  title: "About and help",
  note: "Questions, privacy and credits",
  version: "Version {{version}}",
  help: {
    title: "Help",
    noData: {
      question: "Is it free where the map has no colour?",
      answer: "Not necessarily. It only means that we have no data there. Go by the signs.",
    },
    sign: {
      question: "What if the sign says something else?",
      answer:
        "The sign is what counts. Rules change, and roadworks and events are not in our data.",
    },
    paying: {
      question: "Can I pay for parking in Kvarter?",
      answer: "No. “Park here” only keeps the time. Pay in the operator's app or at the machine.",
    },
    disc: {
      question: "How do I set the disc?",
      answer:
        "Round your arrival up to the next quarter of an hour. If you arrive at 13:05, set it to 13:15.",
    },
    reminder: {
      question: "Why did my reminder not come?",
      answer:
        "Notifications must be allowed, and on Android exact alarms too. Account shows what is missing. The phone must be on, and in a browser the page must stay open.",
    },
    offline: {
      question: "Does it work offline?",
      answer:
        "Yes, once the zones are downloaded. Rules and reminders work, though the streets may be missing from the map.",
    },
    cost: {
      question: "What does Kvarter cost?",
      answer:
        "The map, the rules and the checklist are free. Reminders, the sign reader and rules for your own car need Kvarter Plus. Your first month is free, and ends by itself.",
    },
  },
  yourData: "Your data",
  pages: {
    privacy: { title: "Privacy policy", note: "What is stored, and whom to contact" },
    "delete-account": { title: "Deleting your account", note: "How to do it, and what is deleted" },
  },
  notOpened: "Open this address in a browser",
  data: {
    title: "Parking data",
    reading: "Reading the sources…",
    listed: "The zones and car parks on this phone come from:",
    inPart: "Partly under {{licence}}",
    none: "No data with a named source is on this phone yet.",
    failed: "The sources could not be read. Each place names its own on its page.",
  },
  credits: {
    title: "Map, type and icons",
    google: { name: "Google Maps", note: "The map under the zones" },
    apple: { name: "Apple Maps", note: "The map under the zones" },
    osm: { name: "© OpenStreetMap contributors", note: "Streets and coastline · ODbL" },
    towns: { name: "GeoNames", note: "The towns' names · CC BY 4.0" },
    copenhagen: { name: "Københavns Kommune", note: "The city's street map, where it is shown" },
    fonts: { name: "Inter and JetBrains Mono", note: "Typefaces · SIL Open Font License 1.1" },
    icons: { name: "Ionicons", note: "Icons · MIT License" },
    photos: {
      name: "PaddleOCR and ONNX Runtime",
      note: "Reading photos · Apache License 2.0 and MIT License",
    },
  },
};
