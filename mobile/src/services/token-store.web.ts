import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "kvarter.token";

/** A browser has no keychain. */
export const tokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token: string) => AsyncStorage.setItem(KEY, token),
  erase: () => AsyncStorage.removeItem(KEY),
};
