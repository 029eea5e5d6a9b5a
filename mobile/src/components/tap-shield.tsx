import { useEffect, useLayoutEffect, useRef } from "react";
import { StyleSheet, View, type GestureResponderEvent, type PressableProps } from "react-native";
import { createState } from "@/services/app-state";
import { size } from "@/theme/tokens";

const DOUBLE_TAP_MS = 400;
/** A control that goes away this soon after a tap was closed by it. */
const CLOSING_MS = 1000;

interface Tap {
  x: number;
  y: number;
  at: number;
}

const useShield = createState<{ tap: Tap | null }>({ tap: null }, { belongsToPhone: true });

/** Wraps `onPress`. If the press takes its control away, a second tap there lands on nothing. */
export function useShieldedPress(onPress: PressableProps["onPress"]) {
  const latest = useRef<Tap | null>(null);
  useLayoutEffect(
    () => () => {
      const tap = latest.current;
      if (tap && Date.now() - tap.at < CLOSING_MS) useShield.setState({ tap });
    },
    [],
  );
  if (!onPress) return undefined;
  return (event: GestureResponderEvent) => {
    // A key or a screen reader presses at no point.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    latest.current = x && y ? { x, y, at: Date.now() } : null;
    onPress(event);
  };
}

/** Goes last in a view that fills the window. */
export function TapShield() {
  const tap = useShield((shield) => shield.tap);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => useShield.setState({ tap: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: tap.x - size.touch / 2, top: tap.y - size.touch / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: "absolute", width: size.touch, height: size.touch },
});
