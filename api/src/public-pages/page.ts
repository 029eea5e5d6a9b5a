import type { Scheme } from "@kvarter/core/colors";
import type { Language } from "@kvarter/phrasebook";
import { html, type SafeHtml } from "@remix-run/html-template";
import { MARK_URL } from "../http/mark.ts";
import type { Settings } from "../settings.ts";
import { STYLESHEET } from "./stylesheet.ts";
import type { Words } from "./words.ts";

export interface View {
  language: Language;
  /** The app passes on the driver's choice. Without one, the browser decides. */
  theme?: Scheme;
  operator: Settings["operator"];
}

export interface Page {
  path: string;
  title: Words;
  lead: Words;
  body(view: View): SafeHtml[];
}

interface Row {
  title: Words;
  text: Words;
  kept?: Words;
}

const OTHER_LANGUAGE = {
  en: { language: "da", name: "Dansk" },
  da: { language: "en", name: "English" },
} as const;

export const OPEN_THE_APP = { en: "Open Kvarter in the browser", da: "Åbn Kvarter i browseren" };

const NO_CONTACT = {
  en: "No e-mail address for questions has been given for this server yet.",
  da: "Der er endnu ikke oplyst en e-mailadresse til spørgsmål om denne server.",
};
const NO_NAME = {
  en: "Whoever runs this server has not given their name yet.",
  da: "Den, der driver denne server, har endnu ikke oplyst sit navn.",
};

const addressOf = (path: string, { language, theme }: View) =>
  `${path}?${new URLSearchParams({ lang: language, ...(theme && { theme }) })}`;

export const section = (title: string, ...content: SafeHtml[]) =>
  html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;

export const rows = (list: Row[], language: Language) =>
  html`<div class="card rows">
    ${list.map(
      ({ title, text, kept }) =>
        html`<div>
          <h3>${title[language]}</h3>
          <p>${text[language]}</p>
          ${kept && html`<p class="kept">${kept[language]}</p>`}
        </div>`,
    )}
  </div>`;

/** Says plainly what the settings leave out. */
export function operatorCard({ language, operator: { name, email, address } }: View) {
  return html`<address class="card">
    ${name ? html`<strong>${name}</strong>` : html`<p>${NO_NAME[language]}</p>`}
    ${address && html`<p>${address}</p>`}
    ${email ? html`<a href="mailto:${email.split("@").map(encodeURIComponent).join("@")}">${email}</a>` : html`<p>${NO_CONTACT[language]}</p>`}
  </address>`;
}

export function renderPage(page: Page, others: Page[], view: View): string {
  const { language, theme } = view;
  const other = OTHER_LANGUAGE[language];
  return String(
    html`<!doctype html>
      <html lang="${language}" data-theme="${theme}">
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title[language]} · Kvarter</title>
        <link rel="icon" href="${MARK_URL}" />
        ${STYLESHEET}
        <header>
          <a class="brand" href="/"
            ><img src="${MARK_URL}" alt="" width="36" height="36" />Kvarter</a
          >
          <a
            class="pill"
            lang="${other.language}"
            href="${addressOf(page.path, { ...view, language: other.language })}"
            >${other.name}</a
          >
        </header>
        <main>
          <h1>${page.title[language]}</h1>
          <p class="lead">${page.lead[language]}</p>
          ${page.body(view)}
        </main>
        <footer>
          ${others.map(({ path, title }) => html`<a href="${addressOf(path, view)}">${title[language]}</a>`)}
          <a href="/">${OPEN_THE_APP[language]}</a>
        </footer>
      </html>`,
  );
}
