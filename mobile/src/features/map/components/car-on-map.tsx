import type { Stay } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/components/button";
import type { Frame, Mark } from "@/shared/map/canvas/drawing";
import { cameraForBoth, carMark } from "@/shared/map/car-mark";
import { useCarDistance } from "@/shared/stay/use-car-distance";
import { placePin, useFocus } from "@/state/focus";
import { useStay } from "@/state/stay/store";
import { aimCamera } from "../camera-store";

/** A tap on the car brings up its card. */
export function useCarMarks(): Mark[] {
  const { t } = useTranslation("parking");
  const stay = useStay();
  return stay ? [carMark(stay, { label: t("car.mark"), onPress: () => placePin(stay) })] : [];
}

/** Says how far away the car is, and brings both it and the driver into view. */
export function CarButton({ frame }: { frame: Frame }) {
  const stay = useStay();
  return stay && <ButtonFor stay={stay} frame={frame} />;
}

function ButtonFor({ stay, frame }: { stay: Stay; frame: Frame }) {
  const { t } = useTranslation("parking");
  const distance = useCarDistance(stay);

  function showBoth() {
    const { centre, metersPerPoint } = cameraForBoth(stay, useFocus.getState().fix ?? stay, frame);
    aimCamera(centre, metersPerPoint);
  }

  return (
    <RoundButton
      icon="car"
      ink="good"
      labelled={distance !== null}
      label={distance ?? t("car.show")}
      aria-label={t(distance ? "car.showBoth" : "car.show", { distance })}
      onPress={showBoth}
    />
  );
}
