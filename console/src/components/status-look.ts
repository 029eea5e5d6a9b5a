import { statusLooks } from "@kvarter/core/colors";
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

export const statusLook = statusLooks<LucideIcon>({
  paid: CreditCard,
  time_limited: Clock,
  free: CircleCheck,
  private: Building2,
  no_parking: Ban,
  unknown: CircleAlert,
  no_data: CircleHelp,
});
