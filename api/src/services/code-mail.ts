import { CODE_MINUTES } from "@kvarter/core";

const paragraphs = (...lines: string[]) => `${lines.join("\n\n")}\n`;

export const codeMail = {
  en: (code: string) => ({
    subject: `${code} is your Kvarter code`,
    text: paragraphs(
      `Your code for Kvarter is ${code}`,
      `It works once, within ${CODE_MINUTES} minutes.`,
      "If you did not ask for it, you can ignore this mail.",
    ),
  }),
  da: (code: string) => ({
    subject: `${code} er din kode til Kvarter`,
    text: paragraphs(
      `Din kode til Kvarter er ${code}`,
      `Den kan bruges én gang inden for ${CODE_MINUTES} minutter.`,
      "Har du ikke bedt om den, kan du se bort fra denne mail.",
    ),
  }),
};
