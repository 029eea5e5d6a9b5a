export const signs = {
  overline: "Anywhere in Denmark",
  title: "Read a sign",
  startOver: "Start over",
  earlier: "Your sign from {{date}} is filled in. Not the one you see? Start over",
  spotAssumed: "No position, so the middle of the map is used. Tap the right spot on the map.",
  pole: {
    pick: "Which sign do you see?",
    empty: "An empty pole",
    drawn: "The sign as entered: {{text}}",
    signs: "Signs on the pole",
    numbered: "Sign {{number}}",
    add: "Add another sign",
  },
  photo: {
    take: "Take photo",
    choose: "Choose photo",
    typeInstead: "Type it",
    crop: {
      title: "Crop to the pole",
      note: "Drag the corners around all of its signs. The photo stays on your device.",
      read: "Read the sign",
      reading: "Reading the sign…",
      firstTime: "The first time, your browser downloads about 20 MB.",
    },
    yours: "Your photo. Crop it again",
    blurred: "The photo is blurred, so lines may be missing. Check against the sign itself.",
    unreadFace: "Sign not picked",
    face: {
      question: "Which sign stands above the text?",
      why: "Only the text is read from a photo. Pick the sign under the drawing.",
    },
    symbols: {
      question: "Any vehicle symbols on the sign?",
      why: "They are not read from a photo.",
      no: "No symbols",
      yes: "Add symbols",
    },
    match: {
      question: "Does the drawing match the sign?",
      why: "Check every sign, figure, bracket and red hour. Correct or add what differs.",
      yes: "Yes, it matches",
    },
    red: "{{hours}} is drawn in red. Change",
    notRed: "{{hours}} is not drawn in red. Change",
    compare: "Read from your photo. Compare again",
    problems: {
      camera_refused: {
        title: "Kvarter may not use the camera",
        note: "Choose a photo that you have, or pick the sign below and type what it says.",
      },
      no_camera: {
        title: "The camera could not be opened",
        note: "Choose a photo that you have, or pick the sign below and type what it says.",
      },
      not_a_picture: {
        title: "That file could not be opened as a picture",
        note: "Choose a JPEG or PNG, or pick the sign below and type what it says.",
      },
      too_large: {
        title: "That picture is too large",
        note: "The limit is {{megabytes}} MB and {{megapixels}} megapixels. Choose another, or pick the sign below and type what it says.",
      },
      not_loaded: {
        title: "The photo reader could not be downloaded",
        note: "Try again when you are online. Typing the sign works offline.",
      },
      blurred: {
        title: "The photo is too blurred to read",
        note: "Hold still and take another, or type the sign.",
      },
      no_text: {
        title: "No text was found",
        note: "Crop closer, take another photo, or type the sign.",
      },
      too_much_text: {
        title: "There is too much text",
        note: "Crop to the lines with hours and prices, or type them.",
      },
      failed: { title: "The photo could not be read", note: "Try again, or type the sign." },
    },
  },
  guide: {
    pick: {
      title: "Take a photo, or pick the sign",
      note: "If the pole has several, add the next with +.",
    },
    copy: {
      title: "Check or copy the plate",
      note: "Tap or type what you see. You need no Danish.",
    },
    answer: {
      title: "Get your answer",
      note: "Whether you may park, until when, and how to set the disc.",
    },
  },
  faces: {
    parking: { name: "Parking", means: "You may park on the terms below." },
    no_parking: {
      name: "No parking",
      means: "You may stop briefly, but not park. With no hours, it always applies.",
    },
    no_stopping: {
      name: "No stopping",
      means: "You may not even stop. With no hours, it always applies.",
    },
    zone: {
      name: "Parking zone",
      means:
        "Applies in every street until the zone ends. If the zone sign has a red ring, pick that sign instead.",
    },
    private: {
      name: "Private parking",
      means: "Private land. The owner sets the terms, so read the small print too.",
    },
  },
  parts: { label: "Parts of the plate", text: "Text", hours: "Hours", symbols: "Symbols" },
  text: {
    limit: "Time limit",
    words: "Other words",
    example: "Type what it says",
    letters: "No æ, ø or å? Type ae, o and a.",
    common: "Common words",
    commonNote: "Tick the ones that are on the plate.",
  },
  hours: {
    black: "Black",
    bracketed: "Brackets",
    red: "Red",
    days: { black: "Mon–Fri", bracketed: "Saturday", red: "Sunday" },
    problem: {
      unfinished: "Write from and to, as in 8-18",
      not_hours: "Use two times from 0 to 24, as in 8-18",
      bracketed: "These go under Brackets",
    },
  },
  symbols: {
    scope: "What the plate says about these vehicles",
    only: "Only",
    except: "Except",
    hint: "A symbol alone or with “kun” is Only. “Undtagen” or “gælder ikke” is Except.",
    names: {
      car: "Car",
      van: "Van",
      motorcycle: "Motorcycle",
      electric: "Electric car",
      disabled: "Disabled badge",
      taxi: "Taxi",
      bus: "Bus",
      lorry: "Lorry",
    },
    effect: {
      reserved: "Only these may park.",
      banned: "These may not park.",
      let_off_ban: "The ban does not apply to these.",
      let_off_duty: "The limit or payment does not apply to these.",
      unclear: "Not counted in the answer.",
    },
    carCoversVans: "The car also stands for vans up to 3,500 kg.",
  },
  ambiguities: {
    scope_missing: "Choose Only or Except for the symbols.",
    only_under_ban:
      "A ban on these vehicles alone is rare. Look for “undtagen” or “gælder ikke”, and choose Except.",
    duty_under_ban:
      "A limit or payment belongs to a P. If the pole has one, add it as another sign.",
    duty_missing: "What applies in these hours? Add the limit or the words above them.",
    terms_missing: "This kind of sign comes with terms. Add the limit or the words on it.",
  },
  questions: {
    red: {
      question: "Is {{hours}} printed in red?",
      why: "Red hours are for Sundays and holidays.",
      no: "Not red",
      yes: "Yes, red",
      saidNo: "You said that {{hours}} is not red. Change",
      saidYes: "You said that {{hours}} is red. Change",
    },
    saturday: {
      question: "Does {{hours}} mean Saturday?",
      why: "On a street plate it does; on a private sign, seldom. If unsure, choose Every day.",
      no: "Every day",
      yes: "Saturday",
      saidNo: "You said that {{hours}} is for every day. Change",
      saidYes: "You said that {{hours}} is for Saturday. Change",
    },
    hours_above: {
      question: "Is {{hours}} above or below the exception?",
      why: "Below “undtagen” or “tilladt”, the hours are the exception’s, and the rule always applies.",
      no: "Below it",
      yes: "Above it",
      saidNo: "You said that {{hours}} is below the exception. Change",
      saidYes: "You said that {{hours}} is above the exception. Change",
    },
  },
  verdict: {
    answerFirst: "{{hours}} can be read in two ways. Answer the question below.",
    anyVehicle: "No vehicle chosen",
    for: {
      car: "For {{name}} · {{fuel}}",
      van: "For {{name}} · {{fuel}} van",
      motorcycle: "For {{name}} · {{fuel}} motorcycle",
    },
    addVehicle: "Add your vehicle. Until then, every rule counts.",
  },
  payment: {
    question: "Any sign of payment nearby?",
    why: "Paid zones are marked only at their border. Look for a pay machine or the word “betaling”.",
    none: "No, none",
    due: "Yes",
    answered: "You saw no sign of payment. Change",
  },
  lines: {
    title: "Line by line",
    remove: "Remove {{line}}",
    unread: "Not understood",
    in_question: "Waits for your answer",
  },
  rules: { sign: "The sign’s rules", around: "Also applies here" },
};
