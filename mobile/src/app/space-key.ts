import { Platform } from "react-native";

function pressOnSpace(event: KeyboardEvent) {
  const control = event.target as HTMLElement;
  if (event.key !== " " || !control.matches("[role=radio], [role=checkbox], [role=tab]")) return;
  event.preventDefault();
  if (!event.repeat) control.click();
}

/** React Native Web lets the space bar press only buttons. */
export function enableSpaceKey(signal: AbortSignal) {
  if (Platform.OS === "web") document.addEventListener("keydown", pressOnSpace, { signal });
}
