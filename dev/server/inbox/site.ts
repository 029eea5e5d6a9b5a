import type { EventEmitter } from "node:events";
import { createRequire } from "node:module";
import { escape } from "es-toolkit/string";
import express from "express";

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  code: string | undefined;
  at: Date;
}

const FILES = {
  "/inbox.css": "./inbox.css",
  "/mark.svg": "../../../mobile/assets/mark.svg",
  "/regular.ttf": "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  "/semibold.ttf": "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  "/mono.ttf": "@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf",
};

const NO_MAIL = `
  <section class="empty">
    <h2>No mail yet</h2>
    <p>Ask for a sign-in code in the app or the console, and it appears here by itself.</p>
  </section>`;

const card = ({ to, subject, text, code, at }: CaughtMail) => `
  <article>
    <header>
      <h2>${escape(to)}</h2>
      <time datetime="${at.toISOString()}">${at.toLocaleTimeString("en-GB")}</time>
    </header>
    ${code ? `<code>${code}</code>` : ""}
    <details><summary>${escape(subject)}</summary><p>${escape(text.trim())}</p></details>
  </article>`;

const page = (list: string) => `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Kvarter inbox</title>
  <link rel="icon" href="/mark.svg">
  <link rel="stylesheet" href="/inbox.css">
  <header>
    <img src="/mark.svg" alt="" width="48" height="48">
    <hgroup><p>Kvarter · development</p><h1>Inbox</h1></hgroup>
  </header>
  <main aria-live="polite">${list}</main>
  <footer>Mail stops here. Nothing leaves this computer.</footer>
  <script>
    new EventSource("/updates").onmessage = ({ data }) => {
      document.querySelector("main").innerHTML = JSON.parse(data);
    };
  </script>
</html>`;

export function inboxSite(mails: CaughtMail[], arrivals: EventEmitter) {
  const list = () => mails.map(card).join("") || NO_MAIL;
  const site = express();
  // Keeps the codes from a web page whose own name has been pointed at this computer.
  site.use(({ hostname }, response, next) => {
    if (["127.0.0.1", "localhost"].includes(hostname)) next();
    else response.sendStatus(403);
  });
  site.get("/", (_request, response) => void response.send(page(list())));
  site.get("/updates", (_request, response) => {
    const update = () => response.write(`data: ${JSON.stringify(list())}\n\n`);
    response.type("text/event-stream").on("close", () => arrivals.off("mail", update));
    arrivals.on("mail", update);
    update();
  });
  const { resolve } = createRequire(import.meta.url);
  for (const [address, file] of Object.entries(FILES)) {
    site.get(address, (_request, response) =>
      response.sendFile(resolve(file), { dotfiles: "allow" }),
    );
  }
  return site;
}
