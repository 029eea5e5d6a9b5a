import { statusLooks } from "@kvarter/core/colors";
import type { IconName } from "@/components/icon";

export const statusLook = statusLooks<IconName>({
  paid: "card-outline",
  time_limited: "time-outline",
  free: "checkmark-circle-outline",
  private: "business-outline",
  no_parking: "ban-outline",
  unknown: "alert-circle-outline",
  no_data: "help-circle-outline",
});
