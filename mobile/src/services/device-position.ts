import * as Location from "expo-location";
import type { PositionSource } from "./position";

export const devicePosition: PositionSource = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  watch(listener) {
    const subscription = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 3 },
      ({ coords }) =>
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy ?? 0,
        }),
      () => listener(null),
    ).catch(() => listener(null));
    return () => void subscription.then((started) => started?.remove());
  },
};
