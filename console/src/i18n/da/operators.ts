import type { operators as english } from "../en/operators";

export const operators: typeof english = {
  title: "Operatører",
  about: "Hvem der driver zoner og p-anlæg, og hvordan bilisterne betaler.",
  search: "Søg i operatører",
  runs: "Står for",
  kinds: { municipal: "Kommunal", private: "Privat" },
  noPaymentMethods: "Ingen betalingsmåder angivet",
  paymentHint: "Med komma imellem, fx »EasyPark, OK, P-automat«.",
  newHint: "Når den er gemt, kan du vælge den til en zone eller et p-anlæg.",
  addHint: "Den gemmes med det samme og vælges i din formular.",
  none: {
    title: "Ingen operatører endnu",
    hint: "Hver zone og hvert p-anlæg skal have en. En import har sine egne med.",
  },
};
