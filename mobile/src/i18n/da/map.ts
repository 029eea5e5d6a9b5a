import type { map as english } from "../en/map";

export const map: typeof english = {
  map: "Kort over parkeringszoner",
  miniMap: "Kort over stedet",
  locate: "Find mig",
  readSign: "Læs et skilt",
  sign: "Skilt",
  label: "Zone: {{terms}}",
  carPark: "P-anlæg: {{name}}",
  carParks: "{{count}} p-anlæg. Zoom ind",
  showCard: "Vis reglerne",
  hideCard: "Vis mere af kortet",
  locationOff: "Slå placering til for at se reglerne, hvor du er.",
  abroad: "Kvarter dækker Danmark. Tag et kig på København.",
  rough: "Din placering kan afvige {{distance}}. Tryk på kortet, hvor bilen holder.",
  zonesComing: "Flere zoner er på vej",
  zonesMissing: "Nogle zoner er ikke hentet",
  blocked: {
    title: "Placering er blokeret",
    text: "Giv adgang i browserens indstillinger for siden.",
  },
  settingsOffer: {
    title: "Placering er slået fra",
    text: "Du kan slå den til i telefonens indstillinger. Ellers kan du trykke på kortet, hvor bilen holder.",
    decline: "Ikke nu",
  },
  noSpot: {
    searching: { title: "Finder din placering…", text: "Eller tryk på kortet for at se reglerne." },
    not_found: { title: "Ingen placering endnu", text: "Tryk på kortet, hvor bilen holder." },
    off: { title: "Hvor vil du parkere?", text: "Tryk på kortet for at se reglerne." },
  },
  legend: {
    title: "Signaturforklaring",
    note: "Priser og tider gælder på det valgte tidspunkt.",
    priceScale: "Betalingszoner i kr. pr. time",
    kinds: {
      paid: "Du betaler i zonens tidsrum",
      time_limited: "Oftest med p-skive",
      free: "Ingen betaling",
      private: "Ejerens vilkår gælder",
      no_parking: "Forbudt eller reserveret, altid eller til tider",
    },
    blank: { name: "Grå eller ingen farve", meaning: "Ingen data. Det betyder ikke gratis" },
    kerb: {
      name: "Kantsten med egen regel",
      meaning: "Farven viser, hvad der gælder for dig. Zoom ind for at se den. Ikke alle kendes",
    },
    bay: { name: "Reserveret plads", meaning: "Symbolet viser, hvem der må bruge den" },
    dot: { name: "Her er der data", meaning: "Vises, når du zoomer ud" },
    carPark: { name: "P-anlæg", meaning: "Tryk for adgang, pris og åbningstid" },
  },
};
