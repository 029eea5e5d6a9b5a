import type { signs as english } from "../en/signs";

export const signs: typeof english = {
  overline: "Overalt i Danmark",
  title: "Læs et skilt",
  startOver: "Start forfra",
  earlier: "Dit skilt fra {{date}} er udfyldt. Ser du et andet? Start forfra",
  spotAssumed: "Uden din placering bruger vi kortets midte. Tryk på kortet, hvor skiltet står.",
  pole: {
    pick: "Hvilket skilt ser du?",
    empty: "En tom stander",
    drawn: "Skiltet, som du har tastet det: {{text}}",
    signs: "Skilte på standeren",
    numbered: "Skilt {{number}}",
    add: "Tilføj endnu et skilt",
  },
  photo: {
    take: "Tag foto",
    choose: "Vælg foto",
    typeInstead: "Tast i stedet",
    crop: {
      title: "Beskær til standeren",
      note: "Træk hjørnerne ind om alle dens skilte. Fotoet bliver på din enhed.",
      read: "Læs skiltet",
      reading: "Læser skiltet …",
      firstTime: "Første gang henter din browser cirka 20 MB.",
    },
    yours: "Dit foto. Beskær det igen",
    blurred: "Fotoet er sløret, så der kan mangle linjer. Sammenlign med selve skiltet.",
    unreadFace: "Skilt ikke valgt",
    face: {
      question: "Hvilket skilt sidder over teksten?",
      why: "Kun teksten læses fra et foto. Vælg skiltet under tegningen.",
    },
    symbols: {
      question: "Er der køretøjssymboler på skiltet?",
      why: "De læses ikke fra et foto.",
      no: "Nej, ingen",
      yes: "Ja, tilføj",
    },
    match: {
      question: "Svarer tegningen til skiltet?",
      why: "Tjek alle skilte, tal, parenteser og røde tider. Ret eller tilføj det, der afviger.",
      yes: "Ja, det passer",
    },
    red: "{{hours}} er tegnet med rødt. Skift",
    notRed: "{{hours}} er ikke tegnet med rødt. Skift",
    compare: "Læst fra dit foto. Sammenlign igen",
    problems: {
      camera_refused: {
        title: "Kvarter må ikke bruge kameraet",
        note: "Vælg et foto, du har, eller vælg skiltet nedenfor, og tast, hvad der står.",
      },
      no_camera: {
        title: "Kameraet kunne ikke åbnes",
        note: "Vælg et foto, du har, eller vælg skiltet nedenfor, og tast, hvad der står.",
      },
      not_a_picture: {
        title: "Filen kunne ikke åbnes som et billede",
        note: "Vælg en JPEG eller PNG, eller vælg skiltet nedenfor, og tast, hvad der står.",
      },
      too_large: {
        title: "Billedet er for stort",
        note: "Grænsen er {{megabytes}} MB og {{megapixels}} megapixel. Vælg et andet, eller vælg skiltet nedenfor, og tast, hvad der står.",
      },
      not_loaded: {
        title: "Fotolæseren kunne ikke hentes",
        note: "Prøv igen, når du er på nettet. Du kan taste skiltet uden net.",
      },
      blurred: {
        title: "Fotoet er for sløret til at blive læst",
        note: "Hold telefonen stille, og tag et nyt, eller tast skiltet.",
      },
      no_text: {
        title: "Der blev ikke fundet nogen tekst",
        note: "Beskær tættere, tag et nyt foto, eller tast skiltet.",
      },
      too_much_text: {
        title: "Der er for meget tekst",
        note: "Beskær til linjerne med tider og priser, eller tast dem.",
      },
      failed: { title: "Fotoet kunne ikke læses", note: "Prøv igen, eller tast skiltet." },
    },
  },
  guide: {
    pick: {
      title: "Tag et foto, eller vælg skiltet",
      note: "Er der flere på standeren, så tilføj det næste med +.",
    },
    copy: { title: "Tjek eller tast undertavlen", note: "Vælg eller skriv det, du ser." },
    answer: {
      title: "Få svaret",
      note: "Om du må parkere, hvor længe, og hvad p-skiven skal stå på.",
    },
  },
  faces: {
    parking: { name: "Parkering", means: "Du må parkere på undertavlens vilkår." },
    no_parking: {
      name: "Parkering forbudt",
      means: "Du må standse kort, men ikke parkere. Uden klokkeslæt gælder det altid.",
    },
    no_stopping: {
      name: "Standsning forbudt",
      means: "Du må ikke engang standse. Uden klokkeslæt gælder det altid.",
    },
    zone: {
      name: "Parkeringszone",
      means:
        "Gælder på alle veje, til zonen ophører. Har zonetavlen en rød ring, så vælg det skilt i stedet.",
    },
    private: {
      name: "Privat parkering",
      means: "Privat grund. Ejeren fastsætter vilkårene, så læs også det med småt.",
    },
  },
  parts: { label: "Undertavlens dele", text: "Tekst", hours: "Tidsrum", symbols: "Symboler" },
  text: {
    limit: "Tidsbegrænsning",
    words: "Anden tekst",
    example: "Skriv, hvad der står",
    letters: "Skift linje, hvor skiltet gør det.",
    common: "Typiske tekster",
    commonNote: "Markér dem, der står på undertavlen.",
  },
  hours: {
    black: "Sort",
    bracketed: "Parentes",
    red: "Rød",
    days: { black: "Man.–fre.", bracketed: "Lørdag", red: "Søndag" },
    problem: {
      unfinished: "Skriv fra og til, fx 8-18",
      not_hours: "Brug to tider fra 0 til 24, fx 8-18",
      bracketed: "Skriv dem under Parentes",
    },
  },
  symbols: {
    scope: "Hvad undertavlen siger om køretøjerne",
    only: "Kun",
    except: "Undtagen",
    hint: "Står symbolet alene, betyder det Kun. »Gælder ikke« er det samme som Undtagen.",
    names: {
      car: "Personbil",
      van: "Varebil",
      motorcycle: "Motorcykel",
      electric: "Elbil",
      disabled: "Handicapkort",
      taxi: "Taxi",
      bus: "Bus",
      lorry: "Lastbil",
    },
    effect: {
      reserved: "Andre må ikke parkere.",
      banned: "De må ikke parkere.",
      let_off_ban: "Forbuddet gælder ikke for dem.",
      let_off_duty: "Tidsbegrænsning eller betaling gælder ikke for dem.",
      unclear: "Tæller ikke med i svaret.",
    },
    carCoversVans: "Bilen dækker også varebiler op til 3.500 kg.",
  },
  ambiguities: {
    scope_missing: "Vælg Kun eller Undtagen til symbolerne.",
    only_under_ban:
      "Et forbud gælder sjældent kun disse køretøjer. Se efter »undtagen« eller »gælder ikke«, og vælg Undtagen.",
    duty_under_ban:
      "Tidsbegrænsning og betaling hører til et P. Er der et på standeren, så tilføj det som endnu et skilt.",
    duty_missing: "Hvad gælder i tidsrummet? Tilføj tidsbegrænsningen eller teksten over det.",
    terms_missing:
      "Den slags skilt har altid vilkår. Tilføj tidsbegrænsningen eller teksten på det.",
  },
  questions: {
    red: {
      question: "Står {{hours}} med rødt?",
      why: "Røde tal gælder søn- og helligdage.",
      no: "Ikke rødt",
      yes: "Ja, rødt",
      saidNo: "Du svarede, at {{hours}} ikke er rødt. Ret svaret",
      saidYes: "Du svarede, at {{hours}} er rødt. Ret svaret",
    },
    saturday: {
      question: "Betyder {{hours}} lørdag?",
      why: "På en undertavle gør det, på private skilte sjældent. Er du i tvivl, så vælg Alle dage.",
      no: "Alle dage",
      yes: "Lørdag",
      saidNo: "Du svarede, at {{hours}} gælder alle dage. Ret svaret",
      saidYes: "Du svarede, at {{hours}} gælder lørdag. Ret svaret",
    },
    hours_above: {
      question: "Står {{hours}} over eller under undtagelsen?",
      why: "Under »undtagen« eller »tilladt« hører tiden til undtagelsen, og så gælder reglen altid.",
      no: "Under",
      yes: "Over",
      saidNo: "Du svarede, at {{hours}} står under undtagelsen. Ret svaret",
      saidYes: "Du svarede, at {{hours}} står over undtagelsen. Ret svaret",
    },
  },
  verdict: {
    answerFirst: "{{hours}} kan læses på to måder. Svar på spørgsmålet nedenfor.",
    anyVehicle: "Intet køretøj valgt",
    for: {
      car: "For {{name}} · {{fuel}}",
      van: "For {{name}} · varebil, {{fuel}}",
      motorcycle: "For {{name}} · motorcykel, {{fuel}}",
    },
    addVehicle: "Tilføj dit køretøj. Indtil da tæller alle regler med.",
  },
  payment: {
    question: "Ser du tegn på betaling?",
    why: "Betalingszoner er kun skiltet ved grænsen. Se efter en p-automat eller ordet »betaling«.",
    none: "Nej, ingen",
    due: "Ja",
    answered: "Du så ingen tegn på betaling. Ret svaret",
  },
  lines: {
    title: "Linje for linje",
    remove: "Fjern {{line}}",
    unread: "Ikke forstået",
    in_question: "Venter på dit svar",
  },
  rules: { sign: "Skiltets regler", around: "Gælder også her" },
};
