import type { signIn as english } from "../en/sign-in";

export const signIn: typeof english = {
  title: "Log ind",
  overline: "For medarbejdere",
  about: "Vi sender dig en kode på mail, så du slipper for en adgangskode.",
  caption: {
    title: "Hold styr på Danmarks parkeringsregler.",
    about:
      "Zoner, priser og p-anlæg, som du gemmer her, når ud til alle bilister ved næste synkronisering.",
  },
  email: "E-mail",
  emailWanted: "Skriv en adresse som navn@example.com.",
  sendCode: "Send kode",
  notSent: "Der blev ikke sendt en kode",
  code: "Kode",
  codeSent: "Sendt til {{email}}. Den gælder i {{minutes}} minutter.",
  codeWanted: "Koden er på {{digits}} cifre.",
  sendAgain: "Send en ny kode",
  sentAgain: "En ny kode er på vej",
  otherAddress: "Brug en anden adresse",
  notStaff: {
    title: "{{email}} er ikke en medarbejderadresse",
    hint: "Bed den, der driver Kvarter-serveren, om at tilføje dig.",
  },
  lapsed: {
    title: "Log ind igen",
    about:
      "Du er ikke længere logget ind. Dit arbejde er her stadig og fortsætter, når du er logget ind igen.",
  },
  account: "Konto: {{email}}",
  signOut: "Log ud",
};
