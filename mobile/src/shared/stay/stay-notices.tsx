import type { Instant, Stay } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Notice, NoticeLine } from "@/components/notice";
import { changeStay } from "@/state/stay/actions";
import { termsInBrief } from "@/state/stay/stay-words";
import { useParking } from "@/state/stay/store";
import { useActiveVehicle } from "@/state/vehicles/store";

const acknowledge = () => void useParking.setState({ termsChanged: false });

export function TermsChangedNotice({ stay, now }: { stay: Stay; now: Instant }) {
  const { t } = useTranslation("parking");
  if (!useParking(({ termsChanged }) => termsChanged)) return null;
  return (
    <Notice
      tone="caution"
      icon="swap-horizontal-outline"
      title={t("changed.title")}
      note={termsInBrief(stay, now)}
      action={{ label: t("changed.seen"), onPress: acknowledge }}
    />
  );
}

/** Making another vehicle active does not move the parked one, but the wrong one may have been active. */
export function OtherVehicleLine({ stay }: { stay: Stay }) {
  const { t } = useTranslation("parking");
  const active = useActiveVehicle();
  if (!active || active.id === stay.vehicleId) return null;
  return (
    <NoticeLine
      tone="neutral"
      icon="car-outline"
      text={t("otherVehicle", { name: active.name })}
      onPress={() => changeStay(stay, { vehicleId: active.id })}
    />
  );
}
