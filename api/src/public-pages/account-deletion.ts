import { html } from "@remix-run/html-template";
import { OPEN_THE_APP, operatorCard, rows, section, type Page } from "./page.ts";
import { BACKUPS, PERSONAL_DATA } from "./personal-data.ts";

const HEADINGS = {
  steps: { en: "How to do it", da: "Sådan gør du" },
  deleted: { en: "Deleted at once", da: "Slettes med det samme" },
  remains: { en: "What remains", da: "Det bliver tilbage" },
  contact: { en: "If you cannot sign in", da: "Hvis du ikke kan logge ind" },
};

const STEPS = [
  {
    en: "Open Kvarter, on your phone or here in the browser. Press “Skip” if it welcomes you.",
    da: "Åbn Kvarter på din telefon eller her i browseren. Tryk på »Spring over«, hvis du bydes velkommen.",
  },
  {
    en: "Go to “Account”, and sign in with the code that we mail to you.",
    da: "Gå til »Konto«, og log ind med den kode, vi sender til din e-mail.",
  },
  {
    en: "Press “Delete account” at the bottom, and then “Delete”.",
    da: "Tryk på »Slet konto« nederst og derefter på »Slet«.",
  },
];

const DELETED = PERSONAL_DATA.filter(({ remains }) => !remains);

const REMAINS = [
  {
    title: { en: "A subscription in your app store", da: "Et abonnement i din appbutik" },
    text: {
      en: "The store keeps charging until you cancel it there.",
      da: "Appbutikken trækker betaling, indtil du opsiger det der.",
    },
  },
  {
    title: { en: "Copies on your other devices", da: "Kopier på dine andre enheder" },
    text: {
      en: "Another phone or browser clears its copy, and any reminder, when Kvarter is next open and online there. If its sign-in had ended, or its app is an older version, sign out there yourself.",
      da: "En anden telefon eller browser fjerner sin kopi og en eventuel påmindelse, næste gang Kvarter er åben og online der. Var dens login udløbet, eller er appen en ældre version, skal du selv logge ud der.",
    },
  },
  BACKUPS,
  ...PERSONAL_DATA.flatMap(({ title, remains }) => (remains ? { title, text: remains } : [])),
];

export const accountDeletionPage: Page = {
  path: "/delete-account",
  title: { en: "Deleting your account", da: "Sletning af din konto" },
  lead: {
    en: "You can delete your Kvarter account yourself, with or without the app installed. It happens at once, and cannot be undone.",
    da: "Du kan selv slette din konto hos Kvarter, også uden at have appen. Det sker med det samme og kan ikke fortrydes.",
  },
  body(view) {
    const { language } = view;
    return [
      section(
        HEADINGS.steps[language],
        html`<div class="card">
          <ol>
            ${STEPS.map((step) => html`<li>${step[language]}</li>`)}
          </ol>
          <a class="button" href="/" target="_blank">${OPEN_THE_APP[language]}</a>
        </div>`,
      ),
      section(
        HEADINGS.deleted[language],
        html`<ul class="card">
          ${DELETED.map(({ title }) => html`<li>${title[language]}</li>`)}
        </ul>`,
      ),
      section(HEADINGS.remains[language], rows(REMAINS, language)),
      section(HEADINGS.contact[language], operatorCard(view)),
    ];
  },
};
