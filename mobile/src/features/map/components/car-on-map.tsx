import { movedBy, placeOfStay, type Stay } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/components/button";
import type { Size } from "@/hooks/use-size";
import type { Frame, Mark } from "@/shared/map/canvas/drawing";
import { cameraForBoth, carMark } from "@/shared/map/car-mark";
import { useCarDistance } from "@/shared/stay/use-car-distance";
import { placePin, useFocus } from "@/state/focus";
import { useStay } from "@/state/stay/store";
import { aimCamera } from "../camera-store";

/** A tap on the car brings up its card, or its car park. */
export function useCarMarks(): Mark[] {
  const { t } = useTranslation("parking");
  const stay = useStay();
  const navigation = useNavigation();
  if (!stay) return [];
  const { spot, carParkId } = placeOfStay(stay);
  const onPress = () =>
    carParkId ? navigation.navigate("CarParkDetail", { spot, carParkId }) : placePin(spot);
  return [carMark(spot, { label: t("car.mark"), onPress })];
}

interface CarButtonProps {
  frame: Frame;
  /** The size of the buttons in the lower right corner, this one among them. */
  buttons: Size;
}

/** Says how far away the car is, and brings both it and the driver into view. */
export function CarButton(props: CarButtonProps) {
  const stay = useStay();
  return stay && <ButtonFor stay={stay} {...props} />;
}

function ButtonFor({ stay, frame, buttons }: CarButtonProps & { stay: Stay }) {
  const { t } = useTranslation("parking");
  const distance = useCarDistance(stay);

  function showBoth() {
    // Both are kept above a row of buttons, or to the left of a stack.
    const [right, below] =
      buttons.width > 2 * buttons.height ? [0, buttons.height] : [buttons.width, 0];
    const clear = { ...frame, width: frame.width - right, bottom: frame.bottom + below };
    const { centre, metersPerPoint } = cameraForBoth(stay, useFocus.getState().fix ?? stay, clear);
    const half = metersPerPoint / 2;
    aimCamera(movedBy(centre, right * half, -below * half), metersPerPoint);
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
