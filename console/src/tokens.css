@theme static {
  --font-sans: "Inter Variable", system-ui, sans-serif;
  --font-mono: "JetBrains Mono Variable", ui-monospace, monospace;

  --radius-control: 0.75rem;
  --radius-row: 1rem;
  --radius-panel: 1.25rem;

  --shadow-float: 0 12px 40px -12px oklch(0 0 0 / 45%);
  --shadow-glow: 0 8px 20px -10px var(--color-primary);

  --color-*: initial;
  --color-background: oklch(0.08 0.005 270);
  --color-card: oklch(0.16 0.004 270);
  --color-popover: oklch(0.18 0.004 270);
  --color-muted: oklch(0.2 0.004 270);
  --color-border: oklch(0.26 0.005 270);
  --color-input: oklch(0.32 0.006 270);
  --color-muted-foreground: oklch(0.72 0.01 260);
  --color-foreground: oklch(0.97 0.003 250);
  --color-scrim: oklch(0.05 0 0 / 70%);
  --color-mint: oklch(0.78 0.13 160);
  --color-lavender: oklch(0.72 0.14 280);

  /* Shared with the app. services/preferences.ts gives them their values. */
  --color-primary: var(--primary);
  --color-primary-foreground: var(--primary-foreground);
  --color-accent: var(--accent);
  --color-good: var(--good);
  --color-caution: var(--caution);
  --color-bad: var(--bad);
  --color-info: var(--info);
  --color-neutral: var(--neutral);
}

:root {
  color-scheme: dark;
}

:root[data-theme="light"] {
  color-scheme: light;

  --color-background: oklch(0.965 0.006 260);
  --color-card: oklch(1 0 0);
  --color-popover: oklch(1 0 0);
  --color-muted: oklch(0.972 0.005 260);
  --color-border: oklch(0.91 0.007 260);
  --color-input: oklch(0.85 0.01 260);
  --color-muted-foreground: oklch(0.45 0.025 260);
  --color-foreground: oklch(0.19 0.012 260);
  --color-scrim: oklch(0.2 0.02 260 / 35%);
}

@theme inline {
  --color-tone: var(--tone);
}

[data-tone="accent"] {
  --tone: var(--color-accent);
}
[data-tone="good"] {
  --tone: var(--color-good);
}
[data-tone="caution"] {
  --tone: var(--color-caution);
}
[data-tone="bad"] {
  --tone: var(--color-bad);
}
[data-tone="info"] {
  --tone: var(--color-info);
}
[data-tone="neutral"] {
  --tone: var(--color-neutral);
}
