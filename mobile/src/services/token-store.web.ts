import AsyncStorage from "@react-native-async-storage/async-storage";

/** A browser has no keychain. */
const secret = (key: string) => ({
  read: () => AsyncStorage.getItem(key),
  write: (text: string) => AsyncStorage.setItem(key, text),
  erase: () => AsyncStorage.removeItem(key),
});

export const tokenStore = secret("kvarter.token");
export const oldTokenStore = secret("kvarter.old-tokens");
