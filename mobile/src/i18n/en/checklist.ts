const setDisc = "Set disc to {{clock}}";
const moveBy = "Move by {{time}}";

export const checklist = {
  title: "Checklist",
  theOperator: "the operator",
  disc: { picture: "A parking disc set to {{time}}" },
  replace: {
    title: "Is the car here now?",
    text: "This ends your current parking and its reminder: {{place}}.",
    keep: "Just looking",
    confirm: "I'm parked here",
  },
  items: {
    set_disc: setDisc,
    set_disc_ahead: setDisc,
    register: "Register to get {{duration}} free",
    pay: "Pay {{operator}}",
    check_sign: "Check the sign",
    free: "Free, with no time limit",
    free_until: "Free until {{time}}",
    free_after: "Free after {{time}}",
    paid_from: "Paid from {{time}}",
    limit_ends: "The limit ends at {{time}}",
    limit_from: "{{limit}} from {{time}}",
    move_for_limit: moveBy,
    move_for_ban: moveBy,
    look_around: "Look around before you go",
  },
  notes: {
    set_disc: "Rounded up to the quarter.",
    set_disc_ahead: "Set it now if the car will still be here then.",
    register: "Do it as if paying, or you can be fined even for a short stop.",
    limit_ends: "After that: {{terms}}",
    look_around: "Signs on the spot come first. Keep 10 metres from a junction.",
    entry: "Entry: {{method}}",
    payWith: "Pay by: {{ways}}",
    payBySign: "The sign says how to pay.",
    zoneCode: "Zone code: {{code}}",
    notFree: "That does not mean it is free.",
  },
};
