import { useLayoutEffect, useRef } from "react";
import { StyleSheet, View, type GestureResponderEvent, type PressableProps } from "react-native";
import { createState } from "@/services/app-state";
import { size } from "@/theme/tokens";

const DOUBLE_TAP_MS = 400;

interface Tap {
  x: number;
  y: number;
}

const useShield = createState<{ tap: Tap | null }>({ tap: null }, { belongsToPhone: true });

/** Wraps `onPress`. If the press takes its control away, a second tap there lands on nothing. */
export function useShieldedPress(onPress: PressableProps["onPress"]) {
  const latest = useRef<Tap | null>(null);
  useLayoutEffect(
    () => () => {
      if (latest.current) useShield.setState({ tap: latest.current });
    },
    [],
  );

  function watch(tap: Tap) {
    latest.current = tap;
    const end = () => {
      if (latest.current === tap) latest.current = null;
      if (useShield.getState().tap === tap) useShield.setState({ tap: null });
    };
    // Counted from when the press has been dealt with, since a second tap waits behind that work.
    setTimeout(() => setTimeout(end, DOUBLE_TAP_MS));
  }

  if (!onPress) return undefined;
  return (event: GestureResponderEvent) => {
    // A key or a screen reader presses at no point.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (x && y) watch({ x, y });
    onPress(event);
  };
}

/** Goes last in a view that fills the window. */
export function TapShield() {
  const tap = useShield((shield) => shield.tap);
  if (!tap) return null;
  return (
    <View
      aria-hidden
      testID="tap-shield"
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: tap.x - size.touch / 2, top: tap.y - size.touch / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: "absolute", width: size.touch, height: size.touch },
});
