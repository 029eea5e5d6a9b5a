import { labelSites, placeMarks, toScreen } from "@kvarter/core";
import type { Atlas, LatLng, MapShape, MapView, ScreenBox } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/features/place/hooks/use-phrases";
import { useViewedTime } from "@/features/place/hooks/use-viewed-time";
import { useActiveVehicle } from "@/features/vehicles/store";
import type { Mark } from "../canvas/drawing";
import { CarParkSign, DOT_SIDE, PIN, TermsLabel } from "../components/map-marks";

interface Scene {
  atlas: Atlas;
  view: MapView;
  shapes: MapShape[];
  pin: LatLng | null;
  fix: LatLng | null;
  /** What floats over the view. */
  covers: ScreenBox[];
}

/** The labels and car parks in view, clear of the pin, the position and the controls. */
export function useMapMarks({ atlas, view, shapes, pin, fix, covers }: Scene): Mark[] {
  const { t } = useTranslation("map");
  const navigation = useNavigation();
  const { mapLabel } = usePhrases();
  const { at } = useViewedTime();
  const vehicle = useActiveVehicle();
  const sites = useMemo(() => labelSites(atlas, view, shapes), [atlas, view, shapes]);

  return useMemo(() => {
    const taken = [...covers];
    if (fix) taken.push({ ...toScreen(view, fix), width: DOT_SIDE * 2, height: DOT_SIDE * 2 });
    if (pin) {
      const { x, y } = toScreen(view, pin);
      taken.push({ x, y: y - PIN.height / 2, ...PIN });
    }
    const placed = placeMarks({ atlas, view, sites, at, vehicle, wording: mapLabel, taken });
    return [
      ...placed.labels.map(({ zone, point, text, status }) => ({
        key: `label/${zone.id}/${status}/${text}`,
        point,
        view: <TermsLabel text={text} status={status} />,
        zIndex: 1,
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
  }, [atlas, view, sites, at, vehicle, mapLabel, pin, fix, covers, t, navigation]);
}
