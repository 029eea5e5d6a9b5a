import { movedBy, placeOfStay, type Stay } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/components/button";
import type { Frame, Mark } from "@/shared/map/canvas/drawing";
import { cameraForBoth, carMark } from "@/shared/map/car-mark";
import { useCarDistance } from "@/shared/stay/use-car-distance";
import { placePin, useFocus } from "@/state/focus";
import { useStay } from "@/state/stay/store";
import { aimCamera } from "../camera-store";
import type { SheetLayout } from "../hooks/use-sheet-layout";

/** With less of the map in view than this, the card is folded to show the car and the driver. */
const ROOM_FOR_BOTH = 200;
/** With its distance. */
const BUTTON_WIDTH = 104;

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
  /** How far the session's chip reaches below the frame's top. */
  chipHeight: number;
  sheet: SheetLayout;
  /** In a row of buttons, the distance would reach the middle of the map and cover the pin. */
  inRow: boolean;
}

/** Says how far away the car is, and brings both it and the driver into view. */
export function CarButton(props: CarButtonProps) {
  const stay = useStay();
  return stay && <ButtonFor stay={stay} {...props} />;
}

function ButtonFor({ stay, frame, chipHeight, sheet, inRow }: CarButtonProps & { stay: Stay }) {
  const { t } = useTranslation("parking");
  const distance = useCarDistance(stay);

  function showBoth() {
    // Both are kept under the session's chip, and to the left of the buttons.
    const clear = { ...frame, width: frame.width - BUTTON_WIDTH, top: frame.top + chipHeight };
    if (clear.height - clear.top - clear.bottom < ROOM_FOR_BOTH) {
      sheet.fold(true);
      clear.bottom = sheet.foldedHeight;
    }
    const { centre, metersPerPoint } = cameraForBoth(stay, useFocus.getState().fix ?? stay, clear);
    const half = metersPerPoint / 2;
    const lower = chipHeight + frame.bottom - clear.bottom;
    aimCamera(movedBy(centre, BUTTON_WIDTH * half, lower * half), metersPerPoint);
  }

  return (
    <RoundButton
      icon="car"
      ink="good"
      labelled={distance !== null && !inRow}
      label={distance ?? t("car.show")}
      aria-label={t(distance ? "car.showBoth" : "car.show", { distance })}
      onPress={showBoth}
    />
  );
}
