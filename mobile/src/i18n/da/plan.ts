import type { plan as english } from "../en/plan";

export const plan: typeof english = {
  name: "Kvarter Plus",
  overline: "Abonnement",
  badge: {
    offer: "1 måned gratis",
    trial: "Prøveperiode",
    subscribed: "Abonnent",
    trialOver: "Ikke abonnent",
    lapsed: "Ikke abonnent",
  },
  standing: {
    offer: "Prøv det hele i en måned",
    trial: "Din gratis måned er i gang",
    subscribed: "Dit abonnement er aktivt",
    trialOver: "Din gratis måned er slut",
    lapsed: "Dit abonnement er udløbet",
  },
  daysFree: "dage gratis",
  daysLeft_one: "dag tilbage",
  daysLeft_other: "dage tilbage",
  until: "til {{day}}",
  trialLeft_one: "{{count}} dag tilbage af din gratis måned",
  trialLeft_other: "{{count}} dage tilbage af din gratis måned",
  subscribedText: "Tak. Du kan ændre eller opsige abonnementet i den appbutik, hvor du købte det.",
  price: {
    perMonth: "om måneden",
    now: { title: "Ingen binding", note: "Fornyes hver måned" },
    later: { title: "Derefter", note: "Kun hvis du siger ja" },
    failed: { title: "Ingen pris endnu", note: "Appbutikken svarede ikke." },
  },
  benefits: {
    title: "Det får du",
    reminder: { title: "Påmindelse i god tid", note: "Før tiden udløber, også uden net." },
    vehicle: { title: "Regler for din bil", note: "Tilpasset drivmiddel og størrelse." },
    signs: { title: "Få skiltet forklaret", note: "Tast det ind, og se, om du må parkere." },
  },
  alwaysFree: "Kortet, priserne og tjeklisten er altid gratis.",
  startTrial: "Start gratis måned",
  subscribe: "Abonnér",
  restore: "Gendan køb",
  carryOn: "Fortsæt",
  alreadyBought: "Du har allerede betalt i appbutikken. Gendan dit køb.",
  paid: "Dit køb er gemt",
  paidNote:
    "Vi kan ikke få kontakt til Kvarter lige nu. Abonnementet starter, så snart det lykkes.",
  notOnSale: "Kan ikke købes endnu",
  notOnSaleNote: "Du kan ikke abonnere i denne version, og der bliver aldrig trukket penge.",
  trouble: {
    subscribeFailed: {
      title: "Købet blev ikke gennemført",
      text: "Intet er ændret. Tjek din betalingsmetode, og prøv igen.",
    },
    restoreFailed: {
      title: "Appbutikken svarede ikke",
      text: "Tjek forbindelsen, og prøv igen.",
    },
    nothingToRestore: {
      title: "Der er intet køb at gendanne",
      text: "Tjek, at telefonen bruger den konto i appbutikken, som du betalte med.",
    },
    refused: {
      title: "Vi kunne ikke bekræfte købet",
      text: "Det kan være udløbet eller høre til en anden Kvarter-konto.",
    },
  },
};
