import type { Status, ZoneKind } from "@kvarter/core";
import type { IconName } from "@/components/icon";
import type { ToneName } from "./tokens";

/** Colour never stands alone: each kind of zone and each status also has an icon. */
export const statusLook: Record<Status | ZoneKind, { tone: ToneName; icon: IconName }> = {
  paid: { tone: "info", icon: "card-outline" },
  time_limited: { tone: "caution", icon: "time-outline" },
  free: { tone: "good", icon: "checkmark-circle-outline" },
  private: { tone: "accent", icon: "business-outline" },
  no_parking: { tone: "bad", icon: "ban-outline" },
  unknown: { tone: "caution", icon: "alert-circle-outline" },
  no_data: { tone: "neutral", icon: "help-circle-outline" },
};
