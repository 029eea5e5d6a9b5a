import {
  BRAND,
  MAP_COLORS,
  TONE_COLORS,
  faded,
  type Scheme,
  type Tone,
} from "@kvarter/core/colors";
import { Platform, type TextStyle } from "react-native";

export { faded };
export type ToneName = Tone;

/** A state is always shown as a trio: text, fill and outline. `shape` colours areas and rings. */
function tone({ text, shape }: { text: string; shape: string }) {
  return {
    text,
    shape,
    wash: faded(shape, 0.08),
    fill: faded(shape, 0.12),
    outline: faded(shape, 0.35),
  };
}

function tonesOf(scheme: Scheme) {
  const tones = Object.entries(TONE_COLORS[scheme]).map(([name, colors]) => [name, tone(colors)]);
  return Object.fromEntries(tones) as Record<Tone, ReturnType<typeof tone>>;
}

const shared = {
  accent: BRAND.fill,
  onAccent: BRAND.text,
  accentGlow: "0 6px 14px rgba(94, 106, 210, 0.4)",
  focusGlow: "0 0 8px rgba(94, 106, 210, 0.35)",
  cardShadow: "0 4px 12px rgba(0, 0, 0, 0.06)",
  destructive: ["#B91C1C", "#C2410C"],
};

const dark = {
  ...shared,
  scheme: "dark" as Scheme,
  page: "#010102",
  card: "#0F1011",
  tile: "#141516",
  track: "#18191A",
  outline: "#23252A",
  firmOutline: "#34343A",
  scrim: "rgba(0, 0, 0, 0.55)",
  floatShadow: "0 8px 24px rgba(0, 0, 0, 0.5)",
  text: { main: "#F7F8F8", second: "#D0D6E0", quiet: "#8A8F98" },
  tones: tonesOf("dark"),
  map: MAP_COLORS.dark,
};

export type Palette = typeof dark;

const light: Palette = {
  ...shared,
  scheme: "light",
  page: "#E4E8F0",
  card: "#FFFFFF",
  tile: "#F5F7FA",
  track: "#EEF1F6",
  outline: faded("#0F172A", 0.07),
  firmOutline: faded("#0F172A", 0.11),
  scrim: "rgba(0, 0, 0, 0.28)",
  floatShadow: "0 8px 24px rgba(15, 23, 42, 0.16)",
  text: { main: "#101318", second: "#202734", quiet: "#4B5563" },
  tones: tonesOf("light"),
  map: MAP_COLORS.light,
};

export const palettes = { dark, light };

export { roadside } from "@kvarter/core/colors";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const corner = { chip: 6, control: 12, card: 16, sheet: 20, hero: 24, pill: 999 } as const;

export const size = {
  touch: 44,
  control: 48,
  emphatic: 56,
  tile: 40,
  tabBar: 64,
  /** In a browser the app keeps to the width of a phone. */
  column: Platform.OS === "web" ? 430 : 800,
  popup: 440,
} as const;

export const motion = {
  pressScale: 0.96,
  spring: { damping: 16, stiffness: 280, mass: 1 },
  fadeMs: 280,
  staggerMs: 40,
  toastMs: 3200,
} as const;

/** How far text may grow where it cannot wrap. Above this, layouts make room for large text. */
export const TIGHT_TEXT_SCALE = 1.3;

export const font = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  mono: "JetBrainsMono_500Medium",
} as const;

function face(fontSize: number, lineHeight: number, weight: keyof typeof font, letterSpacing = 0) {
  return { fontSize, lineHeight, fontFamily: font[weight], letterSpacing };
}

export const typeface = {
  display: face(34, 39, "semibold", -0.8),
  figure: face(32, 35, "bold", -0.6),
  clock: face(32, 38, "mono", -0.6),
  pageTitle: face(26, 31, "semibold", -0.5),
  title: face(20, 25, "semibold", -0.3),
  lead: face(18, 24, "medium"),
  body: face(16, 24, "regular"),
  button: face(16, 19, "semibold"),
  small: face(15, 22, "regular"),
  mono: face(15, 21, "mono"),
  note: face(13, 18, "regular"),
  caption: face(12, 16, "medium"),
  overline: { ...face(12, 16, "semibold", 0.8), textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
