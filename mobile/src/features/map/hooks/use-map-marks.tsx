import { MAP_SCALES, isPlainLot, labelWidth, markPlacer, toScreen } from "@kvarter/core";
import type { CarParkSign, LatLng, MapReader, MapReading, MapShape } from "@kvarter/core";
import type { MapView, PlaceIndex, ScreenBox, ZoneLabel } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/hooks/use-phrases";
import type { Size } from "@/hooks/use-size";
import { useSteady } from "@/hooks/use-steady";
import type { Mark } from "@/shared/map/canvas/drawing";
import { HALO_SIDE, PIN } from "@/shared/map/map-marks";
import { placePin } from "@/state/focus";
import { size, space } from "@/theme/tokens";
import { aimCamera, presentScale } from "../camera-store";
import { CarParkMark, TermsLabel } from "../components/place-marks";
import { SIGN_MARK } from "../components/sign-marks";

const CREDITS = { width: 240, height: 28 };
const ZOOM_PER_TAP = 3;

/** The sizes of what floats over the map, in its lower right and upper left corners. */
export interface Corners {
  buttons: Size;
  chip: Size;
}

interface Scene {
  placeIndex: PlaceIndex;
  view: MapView;
  shapes: MapShape[];
  read: MapReader;
  pin: LatLng | null;
  fix: LatLng | null;
  car: LatLng | null;
  ownSigns: Mark[];
  corners: Corners;
}

function takenBoxes({
  view,
  pin,
  fix,
  car,
  ownSigns,
  corners,
}: Omit<Scene, "placeIndex" | "shapes" | "read">) {
  const { width, height } = view;
  const { buttons, chip } = corners;
  const taken: ScreenBox[] = [
    { ...CREDITS, x: CREDITS.width / 2, y: height - CREDITS.height / 2 },
    {
      ...buttons,
      x: width - space.lg - buttons.width / 2,
      y: height - space.xl - buttons.height / 2,
    },
    { ...chip, x: space.lg + chip.width / 2, y: space.sm + chip.height / 2 },
  ];
  for (const dot of [fix, car]) {
    if (dot) taken.push({ ...toScreen(view, dot), width: HALO_SIDE, height: HALO_SIDE });
  }
  function stand(point: LatLng, mark: Size) {
    const { x, y } = toScreen(view, point);
    taken.push({ x, y: y - mark.height / 2, ...mark });
  }
  if (pin) stand(pin, PIN);
  for (const { point } of ownSigns) stand(point, SIGN_MARK);
  return taken;
}

/** A mark's key holds all of its look. */
const alike = (a: Mark, b: Mark) => a.point === b.point && a.action?.label === b.action?.label;

/** The labels and car parks in view, clear of the pin, the position and the controls. */
export function useMapMarks({
  placeIndex,
  view,
  shapes,
  read,
  pin,
  fix,
  car,
  ownSigns,
  corners,
}: Scene): Mark[] {
  const { t } = useTranslation("map");
  const navigation = useNavigation();
  const phrases = usePhrases();
  const [placeMarks] = useState(markPlacer);

  const marks = useMemo(() => {
    const labelMark = ({ zone, point, ...look }: ZoneLabel): Mark => ({
      key: `label/${zone.id}/${Object.values(look)}`,
      point,
      view: <TermsLabel {...look} />,
      zIndex: 1,
      width: labelWidth(look),
      standingHeight: look.callout ? size.touch : undefined,
      action: {
        label: t("label", { terms: look.text || phrases.reservedFor(look.bay) }),
        onPress: () => placePin(point),
      },
    });

    function signMark({ point, carParks }: CarParkSign): Mark {
      const { id, name } = carParks[0]!;
      const count = carParks.length;
      function onPress() {
        const metersPerPoint = presentScale();
        // Two in one building never come apart.
        if (count > 1 && metersPerPoint > MAP_SCALES.kerb) {
          aimCamera(point, metersPerPoint / ZOOM_PER_TAP);
        } else navigation.navigate("CarParkDetail", { spot: point, carParkId: id });
      }
      const label =
        count > 1 ? t("carParks", { count }) : t("carPark", { name: phrases.placeName(name) });
      const quiet = carParks.every(isPlainLot);
      const view = <CarParkMark count={count} quiet={quiet} />;
      return {
        key: `car-park/${id}/${count}/${quiet}`,
        point,
        view,
        zIndex: 2,
        action: { label, onPress },
      };
    }

    const wording = ({ terms, stay }: MapReading) =>
      stay ? phrases.stayLabel(stay) : phrases.mapLabel(terms);
    const taken = takenBoxes({ view, pin, fix, car, ownSigns, corners });
    const { labels, signs } = placeMarks({ placeIndex, view, shapes, read, wording, taken });
    return [...labels.map(labelMark), ...signs.map(signMark)];
  }, [
    placeMarks,
    placeIndex,
    view,
    shapes,
    read,
    phrases,
    pin,
    fix,
    car,
    ownSigns,
    corners,
    t,
    navigation,
  ]);
  return useSteady(marks, alike);
}
