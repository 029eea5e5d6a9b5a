import type { DayBand } from "../card/day-chart.ts";
import type { ZoneKind } from "../model/catalogue.ts";
import type { Status } from "../timeline/terms.ts";

export type Scheme = "dark" | "light";

export type Tone = "accent" | "good" | "caution" | "bad" | "info" | "neutral";

/** The fill of the main action and of the mark, and what is written on it. */
export const BRAND = { fill: "#5E6AD2", text: "#FFFFFF" } as const;

const tone = (text: string, shape = text) => ({ text, shape });

/** `text` is readable on a card. `shape` colours areas, bars and rings. */
export const TONE_COLORS: Record<Scheme, Record<Tone, { text: string; shape: string }>> = {
  dark: {
    accent: tone("#828FFF"),
    good: tone("#34D399"),
    caution: tone("#FB923C"),
    bad: tone("#F87171"),
    info: tone("#60A5FA"),
    neutral: tone("#D0D6E0", "#8A8F98"),
  },
  light: {
    accent: tone("#4A56BB", BRAND.fill),
    good: tone("#065F46", "#059669"),
    caution: tone("#92400E", "#B45309"),
    bad: tone("#B91C1C"),
    info: tone("#1D4ED8", "#2563EB"),
    neutral: tone("#202734", "#4B5563"),
  },
};

const STATUS_TONES: Record<Status | ZoneKind, Tone> = {
  paid: "info",
  time_limited: "caution",
  free: "good",
  private: "accent",
  no_parking: "bad",
  unknown: "caution",
  no_data: "neutral",
};

/** Colour never stands alone, so a status gets its tone together with an icon of the caller's set. */
export function statusLooks<Icon>(icons: Record<Status | ZoneKind, Icon>) {
  const statuses = Object.keys(icons) as (Status | ZoneKind)[];
  const looks = statuses.map((it) => [it, { tone: STATUS_TONES[it], icon: icons[it] }]);
  return Object.fromEntries(looks) as Record<Status | ZoneKind, { tone: Tone; icon: Icon }>;
}

export function statusColor(scheme: Scheme, status: Status | ZoneKind): string {
  return TONE_COLORS[scheme][STATUS_TONES[status]].shape;
}

/** A stretch of the day bar. Unknown hours are grey there, since amber would read as a time limit. */
export function bandFill(scheme: Scheme, { terms: { status }, relativePrice }: DayBand): string {
  const shown = status === "unknown" ? "no_data" : status;
  const color = statusColor(scheme, shown);
  if (shown === "free" || shown === "no_data") return faded(color, 0.12);
  return faded(color, shown === "paid" ? 0.1 + 0.35 * relativePrice : 0.3);
}

/** Adds opacity to a six-digit colour. */
export function faded(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}
