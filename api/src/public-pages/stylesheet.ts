import { BRAND, TONE_COLORS } from "@kvarter/core/colors";
import { html } from "@remix-run/html-template";

export const FONT_PATH = "/fonts/inter.woff2";

const DARK = `color-scheme: dark; --page: #010102; --card: #0F1011; --outline: #23252A;
  --main: #F7F8F8; --second: #D0D6E0; --quiet: #8A8F98; --accent: ${TONE_COLORS.dark.accent.text};`;
const LIGHT = `color-scheme: light; --page: #E4E8F0; --card: #FFFFFF; --outline: #0F172A1C;
  --main: #101318; --second: #202734; --quiet: #4B5563; --accent: ${TONE_COLORS.light.accent.text};`;

export const STYLESHEET = html.raw`<style>
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(${FONT_PATH}) }
:root { ${DARK} }
:root[data-theme="light"] { ${LIGHT} }
@media (prefers-color-scheme: light) { :root:not([data-theme="dark"]) { ${LIGHT} } }

* { box-sizing: border-box; margin: 0 }
body {
  max-width: 720px; margin: auto; padding: 16px; overflow-wrap: anywhere;
  font: 0.9375rem/1.5 Inter, system-ui, sans-serif; color: var(--second); background: var(--page);
}
header, footer { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 24px }
main { margin: clamp(24px, 6vw, 48px) 0 24px }
section { margin-top: 32px }

h1, h2, h3, strong, a { font-weight: 600 }
h1, h3, strong, a.brand, a.pill { color: var(--main) }
h1 { font-size: clamp(1.625rem, 7vw, 2.125rem); line-height: 1.15; letter-spacing: -0.02em }
h2 {
  margin-bottom: 12px; font-size: 0.75rem; letter-spacing: 0.8px; text-transform: uppercase;
  color: var(--accent);
}
h3, strong { font-size: 1rem }
.lead { margin-top: 12px; font-size: 1.0625rem }
.kept { font-size: 0.8125rem; font-weight: 500; color: var(--quiet) }

a { display: flex; align-items: center; min-height: 44px; color: var(--accent); text-decoration: none }
a:hover { text-decoration: underline }
a:active { opacity: 0.7 }
a:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
.brand { gap: 12px; font-size: 1.25rem; letter-spacing: -0.3px }
.card, .pill { border: 1px solid var(--outline); background: var(--card) }
.pill { padding: 0 16px; border-radius: 999px }
.button {
  justify-content: center; min-height: 48px; padding: 8px; border-radius: 12px;
  font-size: 1rem; text-align: center; color: ${BRAND.text}; background: ${BRAND.fill};
}

.card, .rows > div { display: grid; gap: 4px; padding: 16px }
.card { border-radius: 16px; font-style: normal }
.rows { gap: 0; padding: 0 }
.rows > div + div { border-top: 1px solid var(--outline) }
ul.card { gap: 8px; padding-left: 36px }
li::marker { color: var(--accent) }
ol { padding: 0; counter-reset: step }
ol li { display: flex; align-items: baseline; gap: 12px; margin-bottom: 16px }
ol li::before {
  content: counter(step); counter-increment: step; flex: 0 0 2em; border-radius: 999px;
  font-weight: 600; line-height: 2; text-align: center; color: var(--accent); background: ${BRAND.fill}26;
}
</style>`;
