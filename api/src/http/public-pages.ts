import { fileURLToPath } from "node:url";
import { LANGUAGES } from "@kvarter/core";
import { Router } from "express";
import { accountDeletionPage } from "../public-pages/account-deletion.ts";
import { renderPage } from "../public-pages/page.ts";
import { privacyPage } from "../public-pages/privacy.ts";
import { FONT_PATH } from "../public-pages/stylesheet.ts";

import type { Settings } from "../settings.ts";

const PAGES = [privacyPage, accountDeletionPage];
const THEMES = ["dark", "light"] as const;
const FONT_FILE = "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";

const oneOf = <Choice>(choices: readonly Choice[], value: unknown) =>
  choices.find((choice) => choice === value);

/** The pages that the stores link to. They need no script, sign-in or built app. */
export function publicPageRoutes({ operator }: Settings) {
  const router = Router().get(FONT_PATH, (_request, response) => {
    const file = fileURLToPath(import.meta.resolve(FONT_FILE));
    // The package may be installed under a folder such as ~/.nvm.
    response.sendFile(file, { maxAge: "30d", dotfiles: "allow" });
  });
  for (const page of PAGES) {
    const others = PAGES.filter((other) => other !== page);
    router.get(page.path, (request, response) => {
      const language =
        oneOf(LANGUAGES, request.query.lang) ??
        oneOf(LANGUAGES, request.acceptsLanguages(...LANGUAGES)) ??
        "en";
      const theme = oneOf(THEMES, request.query.theme);
      response
        .vary("Accept-Language")
        .set({ "Content-Language": language, "Cache-Control": "no-cache" })
        .send(renderPage(page, others, { language, theme, operator }));
    });
  }
  return router;
}
