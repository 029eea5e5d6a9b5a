import type { checklist as english } from "../en/checklist";

const setDisc = "Stil p-skiven på {{clock}}";
const moveBy = "Flyt senest {{time}}";

export const checklist: typeof english = {
  title: "Tjekliste",
  theOperator: "operatøren",
  disc: { picture: "En p-skive, der står på {{time}}" },
  replace: {
    title: "Holder bilen her nu?",
    text: "Det afslutter din nuværende parkering og dens påmindelse: {{place}}.",
    keep: "Jeg kigger bare",
    confirm: "Jeg holder her",
  },
  items: {
    set_disc: setDisc,
    set_disc_ahead: setDisc,
    register: "Registrér bilen, og få {{duration}} gratis",
    pay: "Betal til {{operator}}",
    customers: "Kun for kunder",
    charging: "Sæt bilen til opladning",
    marked_bays: "Hold inden for en afmærket bås",
    registration: "Registrér din nummerplade",
    check_sign: "Tjek skiltet",
    free: "Gratis uden tidsbegrænsning",
    free_until: "Gratis indtil {{time}}",
    free_after: "Gratis efter {{time}}",
    paid_from: "Betaling fra {{time}}",
    price_rises: "Prisen stiger {{time}}",
    limit_ends: "Tidsgrænsen gælder til {{time}}",
    limit_from: "{{limit}} fra {{time}}",
    move_for_limit: moveBy,
    move_for_ban: moveBy,
    look_around: "Se dig omkring, før du går",
  },
  notes: {
    set_disc: "Rundet op til næste kvarter.",
    set_disc_ahead: "Stil den nu, hvis bilen stadig holder her til den tid.",
    register: "Gør, som når du betaler. Ellers kan selv et kort stop give en afgift.",
    limit_ends: "Derefter: {{terms}}",
    look_around: "Skiltene på stedet går forud. Hold mindst 10 meter fra et vejkryds.",
    customers: "Gem kvitteringen, og flyt bilen, når du går.",
    charging: "Bilen må kun holde her, mens den lader.",
    marked_bays: "Et hjul over stregen kan give en afgift.",
    registration: "Se på skiltet hvor. Gør det, også hvis du ikke skal betale.",
    appliesFrom: "Gælder fra {{time}}.",
    entry: "Indkørsel: {{method}}",
    payWith: "Betal via: {{ways}}",
    payBySign: "Se på skiltet, hvordan du betaler.",
    zoneCode: "Zonekode: {{code}}",
    notFree: "Det betyder ikke, at det er gratis.",
  },
};
