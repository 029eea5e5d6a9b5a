import type { nearby as english } from "../en/nearby";

export const nearby: typeof english = {
  picker: {
    title: "Hvornår parkerer du?",
    from: "Fra",
    until: "Til",
    empty: { from: "Nu", until: "Vælg" },
    length: "Opholdets længde",
    quick: { three_hours: "3 timer", overnight: "Natten", weekend: "Weekenden" },
    type: "Skriv tidspunkterne",
    pick: "Vælg i kalenderen",
    example: "Fx {{example}}",
    showTime: "Vis dette tidspunkt",
    showStay: "Vis dette ophold",
    problems: {
      unreadable: "Skriv det som {{example}}.",
      no_such_time: "Datoen eller klokkeslættet findes ikke.",
      past: "Tidspunktet er passeret.",
      before_start: "Sluttiden skal være efter starten.",
      too_far: "Kvarter ser højst to uger frem.",
    },
  },
  pill: "Dit ophold: {{span}}",
  clear: "Ryd opholdet",
  yourStay: "Dit ophold · {{duration}}",
  straightLine: "I fugleflugt. Ledige pladser kendes ikke.",
  nothing: "Vi kender ikke andre steder inden for 1 km til dette ophold.",
  showAll: "Flere",
  all: "Inden for 1 km",
  opensDetail: "Åbner detaljerne",
  showsOnMap: "Viser stedet på kortet",
};
