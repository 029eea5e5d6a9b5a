import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribe(notify: () => void) {
  const shown = Keyboard.addListener("keyboardDidShow", notify);
  const hidden = Keyboard.addListener("keyboardDidHide", notify);
  return () => [shown, hidden].forEach((listener) => listener.remove());
}

export function useKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
