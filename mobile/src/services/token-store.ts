import * as SecureStore from "expo-secure-store";

// A backup restored on another phone must not sign that phone in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secret = (key: string) => ({
  read: () => SecureStore.getItemAsync(key, options),
  write: (text: string) => SecureStore.setItemAsync(key, text, options),
  erase: () => SecureStore.deleteItemAsync(key, options),
});

export const tokenStore = secret("kvarter.token");
export const oldTokenStore = secret("kvarter.old-tokens");
