import type { carParks as english } from "../en/car-parks";

export const carParks: typeof english = {
  title: "P-anlæg",
  about: "Private p-anlæg, som bilisterne ser på kortet, og når de holder tæt på.",
  search: "Søg i p-anlæg",
  price: "Pris",
  none: {
    title: "Ingen p-anlæg endnu",
    hint: "Placér det første på kortet, eller importér et regneark.",
    import: "Importér p-anlæg",
  },
  detailsAbout: "Tomme felter vises for bilisterne som ukendte.",
  priceHint: "Gælder, hvis ingen regel har en pris.",
  doubts: "Tvivl",
  doubtsAbout:
    "Vises for bilisterne, så længe prisen er ukendt, eller noget af skiltets tekst ikke er forstået.",
  locationAbout: "Klik på indkørslen på kortet, eller skriv dens koordinater.",
  latitude: "Breddegrad",
  longitude: "Længdegrad",
};
