import type { Status, ZoneKind } from "@kvarter/core";
import {
  Ban,
  Building2,
  CircleAlert,
  CircleCheck,
  CircleHelp,
  Clock,
  CreditCard,
  type LucideIcon,
} from "lucide-react";

export type Tone = "accent" | "good" | "caution" | "bad" | "info" | "neutral";

/** As in the app, colour never stands alone. */
export const KIND_LOOK: Record<Status | ZoneKind, { tone: Tone; icon: LucideIcon }> = {
  paid: { tone: "info", icon: CreditCard },
  time_limited: { tone: "caution", icon: Clock },
  free: { tone: "good", icon: CircleCheck },
  private: { tone: "accent", icon: Building2 },
  no_parking: { tone: "bad", icon: Ban },
  unknown: { tone: "caution", icon: CircleAlert },
  no_data: { tone: "neutral", icon: CircleHelp },
};
