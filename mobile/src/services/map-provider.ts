import { Platform } from "react-native";

/** Without a key of its own, Google's map is blank on iOS, so Apple's stands in. */
export const onGoogleMap = Platform.select({
  android: true,
  ios: process.env.EXPO_PUBLIC_IOS_MAP === "google",
  default: false,
});
