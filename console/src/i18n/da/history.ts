import type { history as english } from "../en/history";

export const history: typeof english = {
  title: "Historik",
  about: "Hvem der ændrede hvad og hvornår. Alle ændringer kan fortrydes.",
  search: "Navn eller redaktør",
  count_one: "{{count, number}} ændring",
  count_other: "{{count, number}} ændringer",
  what: "Hvad",
  who: "Hvem",
  when: "Hvornår",
  none: {
    title: "Intet er ændret endnu",
    hint: "Alle rettelser, importer og sletninger kommer til at stå her.",
  },
  actions: {
    create: "Oprettede {{name}}",
    edit: "Rettede {{name}}",
    delete: "Slettede {{name}}",
    shared_rules: "Ændrede de fælles regler for {{name}}",
    import: "Import: {{name}}",
    undo: "Fortrød en ændring af {{name}}",
  },
  actors: {
    "open data": "dataimporten",
    "command line": "kommandolinjen",
    "npm start": "opsætningen",
    "deleted account": "en slettet konto",
  },
  origins: { starter: "Omtrentlige omrids", examples: "Eksempler" },
  tally: {
    added: "{{number, number}} tilføjet",
    changed: "{{number, number}} ændret",
    removed: "{{number, number}} fjernet",
  },
  reshaped: "Tegnet om",
  blank: "Ikke angivet",
  yes: "Ja",
  no: "Nej",
  undoThis: "Fortryd ændringen",
  undone: "Fortrudt",
  undoDone: "Ændringen er fortrudt",
  undoFailed: "Ændringen kunne ikke fortrydes",
};
