@import "tailwindcss";
@import "tw-animate-css";
@import "maplibre-gl/dist/maplibre-gl.css" layer(base);
@import "./tokens.css";

@layer base {
  * {
    @apply border-border;
    scrollbar-width: thin;
    scrollbar-color: var(--color-input) transparent;
  }

  html {
    /* Keeps a focused field clear of the header and the save bar. */
    scroll-padding-block: 7rem;
  }

  body {
    @apply bg-background text-sm tracking-[-0.01em] text-foreground antialiased;
  }

  body::before {
    @apply pointer-events-none fixed inset-0 -z-10 content-[""];
    background:
      radial-gradient(60rem 30rem at 0 0, --alpha(var(--color-mint) / 16%), transparent 70%),
      radial-gradient(60rem 32rem at 100% 0, --alpha(var(--color-lavender) / 14%), transparent 70%);
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent;
  }

  button:enabled,
  select,
  summary {
    cursor: pointer;
  }

  .lucide {
    @apply size-4 shrink-0;
  }
}

@utility caps {
  @apply text-xs font-semibold tracking-[0.08em] uppercase;
}

@utility washed {
  background-image:
    radial-gradient(30rem 9rem at 0 0, --alpha(var(--color-lavender) / 10%), transparent),
    radial-gradient(30rem 9rem at 100% 0, --alpha(var(--color-mint) / 7%), transparent);
}

/* A state is a trio of text, fill and outline, in the colour that `data-tone` names. */
@utility toned {
  @apply border border-tone/35 bg-tone/10 text-tone;
}

.maplibregl-ctrl-attrib.maplibregl-ctrl {
  @apply rounded-tl-lg bg-card px-2 font-sans text-xs/5 text-muted-foreground;

  a {
    @apply text-inherit underline;
  }
}

.maplibregl-canvas:focus-visible {
  @apply -outline-offset-2;
}
