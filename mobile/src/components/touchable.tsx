import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { motion } from "@/theme/tokens";
import { useShieldedPress } from "./tap-shield";

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed. It is a button unless given another role. */
export function Touchable({ style, onPress, ...rest }: TouchableProps) {
  const press = useShieldedPress(onPress);
  const scale = useSharedValue(1);
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const shrink = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <SpringyPressable
      role="button"
      onPressIn={() => scale.set(withSpring(pressedScale, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      {...rest}
      onPress={press}
      style={[style, rest.disabled && { opacity: 0.5 }, shrink]}
    />
  );
}
