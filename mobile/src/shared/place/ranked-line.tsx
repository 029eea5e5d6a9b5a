import type { IconName } from "@/components/icon";
import { NoticeLine } from "@/components/notice";
import { statusLook } from "@/theme/status-look";
import type { ToneName } from "@/theme/tokens";
import type { RankedLine } from "./card-line";

const LOOKS: Record<RankedLine["rank"], { tone: ToneName; icon: IconName }> = {
  warning: { tone: "caution", icon: "alert-circle-outline" },
  bay: { tone: "accent", icon: "id-card-outline" },
  sign: { tone: "accent", icon: "reader-outline" },
  saving: { tone: "good", icon: "walk-outline" },
  car_park: statusLook.private,
};

export function RankedNoticeLine({ rank, icon, ...line }: RankedLine) {
  return <NoticeLine {...line} tone={LOOKS[rank].tone} icon={icon ?? LOOKS[rank].icon} />;
}
