import * as SecureStore from "expo-secure-store";

const KEY = "kvarter.token";

// A backup restored on another phone must not sign that phone in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (token: string) => SecureStore.setItemAsync(KEY, token, options),
  erase: () => SecureStore.deleteItemAsync(KEY, options),
};
