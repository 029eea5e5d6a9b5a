import type { Attention } from "@kvarter/core";
import type { Tone } from "@kvarter/core/colors";
import {
  CalendarClock,
  CalendarX,
  CircleDashed,
  CircleHelp,
  ListX,
  SquareDashed,
  ShieldQuestion,
  type LucideIcon,
} from "lucide-react";

export const ATTENTION_LOOK: Record<Attention, { tone: Tone; icon: LucideIcon }> = {
  no_rules: { tone: "bad", icon: ListX },
  unknown_price: { tone: "info", icon: CircleHelp },
  old_prices: { tone: "caution", icon: CalendarClock },
  incomplete: { tone: "accent", icon: CircleDashed },
  approximate: { tone: "good", icon: SquareDashed },
  lapsed: { tone: "bad", icon: CalendarX },
  unconfirmed: { tone: "neutral", icon: ShieldQuestion },
};
