import type { reports as english } from "../en/reports";

export const reports: typeof english = {
  kept: {
    use: "Brug dit skilt",
    read: "Læst {{date}}",
    manage: "Ret eller fjern",
    about: "Kun du kan se det. Skilte ændres, så tjek, at det stadig passer.",
    onMap: "Gemt på dit kort",
    onMapNote: "Læst {{date}} · kun du kan se det",
    change: "Ret",
    remove: "Fjern",
    removeFromMap: "Fjern fra dit kort",
    removeQuestion: "Vil du fjerne skiltet?",
    removeText:
      "Det forsvinder fra dit kort. En parkering, der er i gang, beholder sine tider og sin påmindelse.",
    removeSign: "Fjern skiltet",
  },
  overline: "Ret kortet",
  title: "Skiltet siger noget andet",
  tellUs: "Giv os besked",
  invitation: "Hjælp os med at rette kortet",
  signInWhy:
    "Log ind for at sende din melding. Vores redaktører ser aldrig, hvem der har sendt den.",
  words: {
    label: "Hvad står der på skiltet?",
    example: "Højst 1 time på hverdage, 9-17",
    more: "Noget at tilføje?",
    moreExample: "Det gælder i denne side, hen til hjørnet",
    count: "{{used}} af {{most}} tegn",
    missing: "Skriv et par ord om det, du ser.",
  },
  anonymous: "Redaktørerne ser ikke afsenderen. Udelad navne og nummerplader.",
  leaveOut: "Udelad",
  include: "Send med",
  leftOut: "Det sendes ikke med.",
  where: "Stedet",
  moveSpot: "Tryk for at flytte nålen",
  send: "Send melding",
  discard: {
    question: "Vil du kassere din melding?",
    text: "Det, du har skrevet, er ikke sendt.",
    stay: "Skriv videre",
    confirm: "Kassér",
  },
  yours: "Din melding",
  progress: {
    sending: { title: "På vej", text: "Du behøver ikke at vente på den." },
    sent: {
      title: "Tak",
      text: "En redaktør tjekker den, før kortet ændres. Følg skiltet indtil da.",
    },
    offline: {
      title: "Gemt på telefonen",
      text: "Den sendes, så snart der er forbindelse. Følg skiltet.",
    },
    postponed: {
      title: "Gemt til senere",
      text: "Du har sendt så mange, som vi tager imod på et døgn. Denne sendes af sig selv, når der er plads, og du åbner appen.",
    },
    refused: {
      title: "Den blev ikke sendt",
      text: "Kvarter tog ikke imod den. Dine ord er her stadig.",
    },
  },
  reopen: "Tilbage til meldingen",
  done: "Færdig",
};
