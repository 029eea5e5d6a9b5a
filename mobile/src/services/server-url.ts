/** KVARTER_SERVER_URL, which metro.config.js puts in the bundle. It makes no bundle without one. */
export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL!;
