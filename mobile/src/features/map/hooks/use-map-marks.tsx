import { labelSites, placeMarks, toScreen } from "@kvarter/core";
import type { PlaceIndex, LatLng, MapShape, MapView, ScreenBox } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/hooks/use-phrases";
import type { Size } from "@/hooks/use-size";
import type { Mark } from "@/shared/map/canvas/drawing";
import { CALLOUT_HEIGHT, CarParkSign, HALO_SIDE, PIN, TermsLabel } from "@/shared/map/map-marks";
import { useActiveVehicle } from "@/state/vehicles/store";
import { useViewedTime } from "@/state/viewed-time";
import { space } from "@/theme/tokens";

interface Scene {
  placeIndex: PlaceIndex;
  view: MapView;
  shapes: MapShape[];
  pin: LatLng | null;
  fix: LatLng | null;
  buttons: Size;
}

function takenBoxes({
  view,
  pin,
  fix,
  buttons,
}: Omit<Scene, "placeIndex" | "shapes">): ScreenBox[] {
  const { width, height } = view;
  const credits = { x: width / 2, y: height - space.sm, width, height: space.lg };
  const corner = {
    ...buttons,
    x: width - space.lg - buttons.width / 2,
    y: height - space.xl - buttons.height / 2,
  };
  const taken = [credits, corner];
  if (fix) taken.push({ ...toScreen(view, fix), width: HALO_SIDE, height: HALO_SIDE });
  if (pin) {
    const { x, y } = toScreen(view, pin);
    taken.push({ x, y: y - PIN.height / 2, ...PIN });
  }
  return taken;
}

/** The labels and car parks in view, clear of the pin, the position and the controls. */
export function useMapMarks({ placeIndex, view, shapes, pin, fix, buttons }: Scene): Mark[] {
  const { t } = useTranslation("map");
  const navigation = useNavigation();
  const { mapLabel } = usePhrases();
  const { at } = useViewedTime();
  const vehicle = useActiveVehicle();
  const sites = useMemo(() => labelSites(placeIndex, view, shapes), [placeIndex, view, shapes]);

  return useMemo(() => {
    const taken = takenBoxes({ view, pin, fix, buttons });
    const placed = placeMarks({ placeIndex, view, sites, at, vehicle, wording: mapLabel, taken });
    return [
      ...placed.labels.map(({ zone, point, ...look }) => ({
        key: `label/${zone.id}/${Object.values(look)}`,
        point,
        view: <TermsLabel {...look} />,
        zIndex: 1,
        standingHeight: look.callout ? CALLOUT_HEIGHT : undefined,
      })),
      ...placed.carParks.map(({ id, name, location }) => ({
        key: `car-park/${id}`,
        point: location,
        view: <CarParkSign />,
        zIndex: 2,
        action: {
          label: t("carPark", { name }),
          onPress: () => navigation.navigate("CarParkDetail", { spot: location, carParkId: id }),
        },
      })),
    ];
  }, [placeIndex, view, sites, at, vehicle, mapLabel, pin, fix, buttons, t, navigation]);
}
