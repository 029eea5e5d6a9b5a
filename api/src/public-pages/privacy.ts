import { operatorCard, rows, section, type Page } from "./page.ts";
import { BACKUPS, PERSONAL_DATA } from "./personal-data.ts";

const FOR_EVERYONE = [
  {
    title: { en: "Your position", da: "Din placering" },
    text: {
      en: "The app downloads the zones and finds the rules on your phone. It reads your position only if you allow it, and only while it is open. Looking at the map does not send it to us. Until its first download is finished, the app asks us first for the squares of 2 by 2 km around where you are, look or have parked. A browser also asks for the part of the street map that it shows, which may be where you are. We neither store nor log which squares or parts you ask for.",
      da: "Appen henter zonerne og finder reglerne på din telefon. Den aflæser kun din placering, hvis du tillader det, og kun mens den er åben. Den sendes ikke til os, når du ser på kortet. Indtil alle zoner er hentet første gang, beder appen os først om de felter på 2 gange 2 km, der ligger omkring det sted, hvor du er, kigger eller har parkeret. En browser beder også om den del af gadekortet, den viser, og det kan være der, hvor du er. Vi hverken gemmer eller logger, hvilke felter eller dele du beder om.",
    },
  },
  {
    title: { en: "Our log", da: "Vores log" },
    text: {
      en: "Kvarter logs the kind of request, its time and how it went, but not who made it or what it held. The web server in front of Kvarter sees your IP address, and may keep a log of its own.",
      da: "Kvarter logger forespørgslens art, tidspunkt og udfald, men ikke hvem der sendte den, eller hvad den indeholdt. Webserveren foran Kvarter ser din IP-adresse og kan føre sin egen log.",
    },
  },
];

const ON_THE_PHONE = [
  {
    title: { en: "Zones and settings", da: "Zoner og indstillinger" },
    text: {
      en: "The parking data, so that the app works offline, and your choices, such as theme and language.",
      da: "Parkeringsdata, så appen virker uden net, og dine valg, såsom tema og sprog.",
    },
    kept: {
      en: "Kept until you remove the app, or clear the browser's data",
      da: "Gemmes, til du fjerner appen eller rydder browserens data",
    },
  },
  {
    title: { en: "Signs that you have read", da: "Skilte, du har læst" },
    text: {
      en: "What each said, and where and when you read it, to mark it on your own map. Our editors get one only if you send it in a report.",
      da: "Hvad der stod på hvert skilt, og hvor og hvornår du læste det, så det kan vises på dit eget kort. Vores redaktører får kun et skilt, hvis du sender det i en melding.",
    },
    kept: {
      en: "Kept until you remove the sign, sign out or remove the app",
      da: "Gemmes, til du fjerner skiltet, logger ud eller fjerner appen",
    },
  },
  {
    title: { en: "Where your car stands", da: "Hvor din bil holder" },
    text: {
      en: "Once you say on the checklist that you have parked: the spot, your arrival and your ticks. They are not sent to us unless you press “Park here”, and the ticks never are.",
      da: "Når du på tjeklisten siger, at du har parkeret: stedet, din ankomst og dine flueben. De sendes kun til os, hvis du trykker på »Parkér her«, og fluebenene sendes aldrig.",
    },
    kept: {
      en: "Kept until you park again, sign out or remove the app",
      da: "Gemmes, til du parkerer igen, logger ud eller fjerner appen",
    },
  },
  {
    title: { en: "A photo of a sign", da: "Et foto af et skilt" },
    text: {
      en: "A photo that you take or choose is read on your device, and is never sent to us or to anyone else. The app sees none of your other photos.",
      da: "Et foto, du tager eller vælger, læses på din enhed og sendes aldrig til os eller andre. Appen ser ingen af dine andre fotos.",
    },
    kept: {
      en: "Kept among the app's temporary files until the phone clears them, or in a browser until you close the page",
      da: "Gemmes blandt appens midlertidige filer, til telefonen rydder dem, eller i en browser, til du lukker siden",
    },
  },
  {
    title: { en: "A copy of your account", da: "En kopi af din konto" },
    text: {
      en: "Your sign-in key, account, vehicles, parking and latest stays, and changes that wait to be sent. The phone's own backup may include them. Reminders are set on the phone, and pass through no server.",
      da: "Din nøgle til login, din konto, dine køretøjer og dine seneste parkeringer samt ændringer, der venter på at blive sendt. Telefonens egen sikkerhedskopi kan omfatte dem. Påmindelser sættes på telefonen og går ikke gennem nogen server.",
    },
    kept: {
      en: "Kept until you sign out, or the app learns that your account is deleted. After a sign-out, the key stays until we have been told",
      da: "Gemmes, til du logger ud eller appen får at vide, at din konto er slettet. Når du logger ud, bliver nøglen liggende, til vi har fået besked",
    },
  },
  {
    title: { en: "The address that awaits a code", da: "Adressen, der venter på en kode" },
    text: {
      en: "Your e-mail address, so that you can close the app to read the code.",
      da: "Din e-mailadresse, så du kan lukke appen for at læse koden.",
    },
    kept: {
      en: "Kept until you sign in, or start the app after the code has run out",
      da: "Gemmes, til du logger ind eller starter appen, efter at koden er udløbet",
    },
  },
];

const OTHERS = [
  {
    title: { en: "Google or Apple, for the map", da: "Google eller Apple, til kortet" },
    text: {
      en: "The map under the zones comes from Google on Android, and from Apple or Google on iPhone. They get your IP address, facts about your device and the area that you look at, under their own privacy policies. In a browser the map comes from our own servers.",
      da: "Kortet under zonerne kommer fra Google på Android og fra Apple eller Google på iPhone. De får din IP-adresse, oplysninger om din enhed og det område, du ser på, efter deres egne privatlivspolitikker. I en browser kommer kortet fra vores egne servere.",
    },
  },
  {
    title: {
      en: "Google, for reading a photo on Android",
      da: "Google, til at læse et foto på Android",
    },
    text: {
      en: "On Android, Google's ML Kit reads the photo on the phone. It sends Google facts about your device and the app, an id for this installation, and how it was used and how well it ran, for diagnostics and usage statistics. It does not send the photo.",
      da: "På Android læser Googles ML Kit fotoet på telefonen. Det sender Google oplysninger om din enhed og appen, et id for denne installation samt målinger af brug og ydeevne til fejlfinding og brugsstatistik. Fotoet sendes ikke.",
    },
  },
  {
    title: { en: "Hosting and mail", da: "Hosting og mail" },
    text: {
      en: "Whoever hosts our server holds the database for us. Our mail server gets your address and your code, to deliver it.",
      da: "Den, der hoster vores server, opbevarer databasen for os. Vores mailserver får din adresse og din kode for at kunne levere den.",
    },
  },
  {
    title: { en: "Your app store", da: "Din appbutik" },
    text: {
      en: "If you subscribe, the store takes the payment under its own terms.",
      da: "Hvis du abonnerer, tager appbutikken imod betalingen på sine egne vilkår.",
    },
  },
];

const RIGHTS = [
  {
    title: { en: "Why we may store this", da: "Derfor må vi gemme det" },
    text: {
      en: "Your account's data is needed for the service that you ask for (GDPR article 6(1)(b)). Counts, backups and the history of staff's changes serve our legitimate interest in keeping it safe (article 6(1)(f)).",
      da: "Din kontos oplysninger er nødvendige for den tjeneste, du beder om (databeskyttelsesforordningens artikel 6, stk. 1, litra b). Optællinger, sikkerhedskopier og historikken over medarbejderes ændringer tjener vores legitime interesse i at holde den sikker (litra f).",
    },
  },
  {
    title: { en: "What you can ask for", da: "Det kan du bede om" },
    text: {
      en: "You can ask to see your data, get a copy, have it corrected or deleted, or limit or object to its use. You can delete your account yourself at any time, under Account.",
      da: "Du kan bede om indsigt i dine oplysninger, få en kopi, få dem rettet eller slettet, få brugen begrænset eller gøre indsigelse mod den. Du kan til enhver tid selv slette din konto under Konto.",
    },
  },
  {
    title: { en: "Complaints", da: "Klage" },
    text: {
      en: "You can complain to the Danish Data Protection Agency, at datatilsynet.dk.",
      da: "Du kan klage til Datatilsynet på datatilsynet.dk.",
    },
  },
];

const SECTIONS = [
  { en: "With or without an account", da: "Med eller uden konto", list: FOR_EVERYONE },
  {
    en: "On our server, if you sign in",
    da: "På vores server, hvis du logger ind",
    list: [...PERSONAL_DATA, BACKUPS],
  },
  {
    en: "On your phone or in your browser",
    da: "På din telefon eller i din browser",
    list: ON_THE_PHONE,
  },
  { en: "Who else gets anything", da: "Hvem der ellers får noget", list: OTHERS },
  { en: "Your rights", da: "Dine rettigheder", list: RIGHTS },
];

const RESPONSIBLE = { en: "Responsible for your data", da: "Dataansvarlig" };

export const privacyPage: Page = {
  path: "/privacy",
  title: { en: "Privacy policy", da: "Privatlivspolitik" },
  lead: {
    en: "You can see the rules without an account. Kvarter has no advertising, analytics or cookies, and we do not sell your data.",
    da: "Du kan se reglerne uden en konto. Kvarter har ingen reklamer, brugsstatistik eller cookies, og vi sælger ikke dine oplysninger.",
  },
  body: (view) => [
    ...SECTIONS.map((part) => section(part[view.language], rows(part.list, view.language))),
    section(RESPONSIBLE[view.language], operatorCard(view)),
  ],
};
