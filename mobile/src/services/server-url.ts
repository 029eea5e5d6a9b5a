import Constants from "expo-constants";

/** Set from KVARTER_SERVER_URL when the app is built. */
export const serverUrl: string = Constants.expoConfig?.extra?.serverUrl;
