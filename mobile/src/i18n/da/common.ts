import type { common as english } from "../en/common";

export const common: typeof english = {
  back: "Tilbage",
  cancel: "Annullér",
  close: "Luk",
  done: "Færdig",
  save: "Gem",
  loading: "Indlæser",
  retry: "Prøv igen",
  openSettings: "Åbn indstillinger",
  tabs: { Map: "Kort", Parking: "Parkering", Vehicles: "Køretøjer", Account: "Konto" },
  crash: {
    title: "Noget gik galt",
    text: "Din parkering og påmindelse er gemt. Følg skiltene, indtil Kvarter virker igen.",
  },
};
