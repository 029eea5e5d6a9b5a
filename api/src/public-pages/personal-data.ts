import { CODE_MINUTES, DAY_MS, HOUR_MS, MINUTE_MS } from "@kvarter/core";
import type { Tables } from "../db/tables.ts";
import { SWEEP_INTERVAL_MS } from "../jobs/expiry.ts";
import { TOKEN_LIFE_MS } from "../services/accounts.ts";
import { RATE_LIMITS } from "../services/rate-limiter.ts";
import type { Words } from "./words.ts";

interface PersonalData {
  tables: (keyof Tables)[];
  title: Words;
  /** What is stored, and why. */
  text: Words;
  kept: Words;
  /** What is left once the account is deleted, if anything. */
  remains?: Words;
}

const tokenDays = TOKEN_LIFE_MS / DAY_MS;
const codeMinutes = CODE_MINUTES + SWEEP_INTERVAL_MS / MINUTE_MS;
const longestWindowMs = Math.max(...Object.values(RATE_LIMITS).map(({ windowMs }) => windowMs));
const countHours = Math.ceil((longestWindowMs + SWEEP_INTERVAL_MS) / HOUR_MS);

const WITH_THE_ACCOUNT = {
  en: "Kept until you delete your account",
  da: "Gemmes, til du sletter din konto",
};

/** All that the database holds about a person. Both pages are written from this list. */
export const PERSONAL_DATA: PersonalData[] = [
  {
    tables: ["users"],
    title: { en: "Your account and e-mail address", da: "Din konto og e-mailadresse" },
    text: {
      en: "Your address, to send you sign-in codes, and when your account began and your free month ends. We send no other mail.",
      da: "Din adresse, så vi kan sende dig koder til login, og hvornår din konto blev oprettet, og din gratis måned slutter. Vi sender ikke anden mail.",
    },
    kept: WITH_THE_ACCOUNT,
  },
  {
    tables: ["vehicles"],
    title: { en: "Your vehicles", da: "Dine køretøjer" },
    text: {
      en: "Name, fuel, size, the plate if you give it, and which one is active, to show the rules for your car.",
      da: "Navn, drivmiddel, størrelse, nummerpladen, hvis du oplyser den, og hvilket der er aktivt, så vi kan vise reglerne for din bil.",
    },
    kept: {
      en: "Kept until you delete the vehicle or your account",
      da: "Gemmes, til du sletter køretøjet eller din konto",
    },
  },
  {
    tables: ["sessions"],
    title: { en: "Where and when you parked", da: "Hvor og hvornår du har parkeret" },
    text: {
      en: "Each time you use “Park here”: the exact position, the place, the vehicle, the times, the terms, the estimated cost and your reminder. Also any sign that you read there, your note, and the kind of reserved bay, such as a disabled bay, if you said that you may use it. With these your parking follows your account, and you can look back at it.",
      da: "Hver gang du bruger »Parkér her«: den præcise placering, stedet, køretøjet, tidspunkterne, vilkårene, den anslåede pris og din påmindelse. Desuden et skilt, du har læst på stedet, din note og typen af reserveret plads, f.eks. en handicapplads, hvis du har sagt, at du må bruge den. Så følger din parkering din konto, og du kan se den igen senere.",
    },
    kept: {
      en: "Kept until you delete the stay or your account",
      da: "Gemmes, til du sletter parkeringen eller din konto",
    },
  },
  {
    tables: ["reports"],
    title: { en: "Your reports about signs", da: "Dine meldinger om skilte" },
    text: {
      en: "If you tell us that a sign says something else: the spot, the time, your words and any sign that you entered, but never a photo. Our editors see these in order to correct the map, and do not see who sent them. A correction that they make stays on the map.",
      da: "Hvis du fortæller os, at et skilt siger noget andet: stedet, tidspunktet, dine ord og et skilt, du har indtastet, men aldrig et foto. Vores redaktører ser det for at kunne rette kortet, og de ser ikke, hvem der har sendt det. En rettelse, de laver, bliver stående på kortet.",
    },
    kept: WITH_THE_ACCOUNT,
  },
  {
    tables: ["takenIds"],
    title: { en: "Ids of vehicles and parking", da: "Id'er for køretøjer og parkeringer" },
    text: {
      en: "A random id for each, also once it is deleted, so that a phone that was offline cannot bring it back.",
      da: "Et tilfældigt id for hver, også efter sletning, så en telefon, der har været uden net, ikke kan genskabe det slettede.",
    },
    kept: WITH_THE_ACCOUNT,
  },
  {
    tables: ["purchases"],
    title: { en: "Our record of your subscription", da: "Vores oplysninger om dit abonnement" },
    text: {
      en: "If you subscribe: the store's id for the purchase, and how long you have paid for. We never see your card.",
      da: "Hvis du abonnerer: appbutikkens id for købet, og hvor længe du har betalt for. Vi ser aldrig dit kort.",
    },
    kept: WITH_THE_ACCOUNT,
  },
  {
    tables: ["tokens", "deletedTokens"],
    title: { en: "Your sign-ins", da: "Dine login" },
    text: {
      en: "A scrambled copy of the key that keeps each of your devices signed in. It says nothing about the device. If you delete your account, it stays, tied to nobody, so that the device can learn of that.",
      da: "En sløret kopi af den nøgle, der holder hver af dine enheder logget ind. Den siger intet om enheden. Sletter du din konto, bliver den liggende uden at være knyttet til nogen, så enheden kan få det at vide.",
    },
    kept: {
      en: `Kept until you have signed out and the app has been online, and for ${tokenDays} days at most`,
      da: `Gemmes, til du har logget ud, og appen har været online, og højst i ${tokenDays} dage`,
    },
    remains: {
      en: `The scrambled keys stay until they would have run out, within ${tokenDays} days, with nothing that ties them to you. They let your other devices learn of the deletion.`,
      da: `De slørede nøgler bliver liggende, til de ville være udløbet, højst ${tokenDays} dage, uden noget, der knytter dem til dig. Så kan dine andre enheder få besked om sletningen.`,
    },
  },
  {
    tables: ["signInCodes"],
    title: { en: "Sign-in codes", da: "Koder til login" },
    text: {
      en: "A scrambled copy of the code and of the address that we sent it to, to check what you type.",
      da: "En sløret kopi af koden og af den adresse, vi sendte den til, så vi kan tjekke det, du taster.",
    },
    kept: {
      en: `Kept until it is used, and for ${codeMinutes} minutes at most`,
      da: `Gemmes, til den er brugt, og højst i ${codeMinutes} minutter`,
    },
  },
  {
    tables: ["rateCounts"],
    title: { en: "Counts of attempts", da: "Optælling af forsøg" },
    text: {
      en: "How many attempts come from an e-mail address and from an IP address, to stop misuse. The addresses are stored only scrambled.",
      da: "Hvor mange forsøg der kommer fra en e-mailadresse og fra en IP-adresse, så vi kan standse misbrug. Adresserne gemmes kun sløret.",
    },
    kept: { en: `Kept for ${countHours} hours at most`, da: `Gemmes højst i ${countHours} timer` },
    remains: {
      en: `The count for your IP address is not tied to your account. It goes by itself within ${countHours} hours.`,
      da: `Optællingen for din IP-adresse er ikke knyttet til din konto. Den forsvinder af sig selv inden for ${countHours} timer.`,
    },
  },
  {
    tables: ["staff", "changes"],
    title: { en: "If you are staff", da: "Hvis du er medarbejder" },
    text: {
      en: "That your address may edit the parking data, and which changes you made.",
      da: "At din adresse må redigere parkeringsdata, og hvilke ændringer du har lavet.",
    },
    kept: WITH_THE_ACCOUNT,
    remains: {
      en: "Your changes to the parking data stay in its history, without your address.",
      da: "Dine ændringer af parkeringsdata bliver stående i historikken, uden din adresse.",
    },
  },
];

export const BACKUPS = {
  title: { en: "Backups", da: "Sikkerhedskopier" },
  text: {
    en: "A backup of the database keeps what it held when it was made, until that backup is deleted.",
    da: "En sikkerhedskopi af databasen beholder det, den indeholdt, da den blev lavet, indtil kopien slettes.",
  },
};
