@font-face {
  font-family: Inter;
  src: url("/regular.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url("/semibold.ttf");
}
@font-face {
  font-family: "JetBrains Mono";
  src: url("/mono.ttf");
}

:root {
  color-scheme: dark light;
  --quiet: light-dark(#4b5563, #8a8f98);
  --outline: light-dark(#0f172a1c, #23252a);
  --lavender: light-dark(#4a56bb, #828fff);
  background: light-dark(#e4e8f0, #010102);
  color: light-dark(#101318, #f7f8f8);
  font:
    15px/22px Inter,
    sans-serif;
}

* {
  margin: 0;
  overflow-wrap: anywhere;
}

body {
  display: grid;
  gap: 24px;
  max-width: 560px;
  margin: auto;
  padding: 48px 16px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

hgroup p {
  color: var(--quiet);
  font: 600 12px/16px Inter;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

h1 {
  font: 600 26px/31px Inter;
  letter-spacing: -0.5px;
}

h2 {
  flex: 1;
  font: 600 16px/24px Inter;
}

main,
article,
.empty {
  display: grid;
  gap: 12px;
}

article {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: light-dark(#fff, #0f1011);
}

time {
  font-family: "JetBrains Mono";
}

code {
  justify-self: start;
  font: 32px/39px "JetBrains Mono";
  letter-spacing: 6px;
  user-select: all;
}

article:first-child {
  border-color: var(--lavender);
  code {
    color: var(--lavender);
  }
}

summary {
  cursor: pointer;
}

details p {
  padding-top: 12px;
  white-space: pre-line;
}

time,
details,
footer,
.empty p {
  color: var(--quiet);
}

.empty {
  padding: 24px;
  border: 1px dashed var(--quiet);
  border-radius: 16px;
  text-align: center;
}

footer {
  font-size: 13px;
  text-align: center;
}
