import * as Location from "expo-location";
import type { PermissionState, PositionSource } from "./position";

/** The app's permission is worth nothing while location is off for the whole phone. */
async function permission(): Promise<PermissionState> {
  const { status } = await Location.getForegroundPermissionsAsync();
  return status === "granted" && !(await Location.hasServicesEnabledAsync()) ? "denied" : status;
}

export const devicePosition: PositionSource = {
  permission,

  async requestPermission() {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== "granted" || (await Location.hasServicesEnabledAsync())) return status;
    // Android offers to turn location on, and rejects if the driver declines.
    return Location.enableNetworkProviderAsync().then(permission, permission);
  },

  watch(listener) {
    const subscription = Location.watchPositionAsync(
      // Closing Android's dialog brings the app to the front, which would open it again.
      { accuracy: Location.Accuracy.High, distanceInterval: 3, mayShowUserSettingsDialog: false },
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
