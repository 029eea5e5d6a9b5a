import type { onboarding as english } from "../en/onboarding";

export const onboarding: typeof english = {
  otherLanguage: "English",
  switchTo: { light: "Skift til lyst tema", dark: "Skift til mørkt tema" },
  step: "Trin {{step}} af {{steps}}",
  skip: "Spring over",
  rules: {
    overline: "Parkering i Danmark",
    title: "Må jeg holde her?",
    text: "Tryk på kortet, og se reglerne, prisen, og hvornår bilen skal flyttes. Også uden net.",
    action: "Kom i gang",
  },
  location: {
    overline: "Placering",
    title: "Lige hvor du er",
    text: "Se reglerne, når du holder ind. Din placering gemmes kun, når du trykker på »Parkér her«.",
    action: "Fortsæt",
  },
  reminders: {
    overline: "Notifikationer",
    title: "Tilbage i tide",
    text: "Få en påmindelse, før tiden udløber. Vi sender ikke andet.",
    action: "Fortsæt",
    sampleTitle: "15 minutter tilbage",
    sampleText: "Flyt bilen senest 15:15",
  },
};
