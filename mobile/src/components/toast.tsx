import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createState } from "@/services/app-state";
import { corner, motion, size, space } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import { Icon, IconTile } from "./icon";
import { Column } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

const ICONS = {
  good: "checkmark-circle-outline",
  info: "information-circle-outline",
  caution: "warning-outline",
  bad: "alert-circle-outline",
} as const;

interface Message {
  tone: keyof typeof ICONS;
  title: string;
  text?: string;
  /** Stays until it is tapped. */
  lasting?: boolean;
}

const useShown = createState<{ message: Message | null }>({ message: null });
const dismiss = () => useShown.setState({ message: null });

/** Shows a passing message in place of any earlier one. Returns the way to take it back. */
export function toast(message: Message) {
  useShown.setState({ message });
  AccessibilityInfo.announceForAccessibility(message.title);
  return () => useShown.getState().message === message && dismiss();
}

export function ToastOutlet() {
  const styles = useSheet();
  const { tones } = usePalette();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const message = useShown((shown) => shown.message);
  const left = useSharedValue(1);
  const draining = useAnimatedStyle(() => ({ transform: [{ scaleX: left.get() }] }));

  useEffect(() => {
    left.set(1);
    if (!message || message.lasting) return;
    left.set(withTiming(0, { duration: motion.toastMs, easing: Easing.linear }));
    const timer = setTimeout(dismiss, motion.toastMs);
    return () => clearTimeout(timer);
  }, [message, left]);

  if (!message) return null;
  const color = tones[message.tone].shape;
  return (
    <View role="status" style={[styles.outlet, { top: top + space.md }]}>
      <Touchable
        accessibilityHint={t("close")}
        onPress={dismiss}
        style={[styles.toast, { borderLeftColor: color }]}
      >
        <IconTile name={ICONS[message.tone]} tone={message.tone} />
        <Column fill gap="none">
          <Text variant="small" weight="semibold">
            {message.title}
          </Text>
          {message.text ? (
            <Text variant="note" ink="quiet">
              {message.text}
            </Text>
          ) : null}
        </Column>
        <Icon name="close" size={18} ink="quiet" />
        <Animated.View style={[styles.bar, { backgroundColor: color }, draining]} />
      </Touchable>
    </View>
  );
}

const useSheet = paletteStyles((palette) => ({
  outlet: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    width: "100%",
    maxWidth: size.popup,
    padding: space.md,
    overflow: "hidden",
    borderRadius: corner.card,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: palette.firmOutline,
    backgroundColor: palette.card,
    boxShadow: palette.floatShadow,
  },
  bar: { position: "absolute", left: 0, right: 0, bottom: 0, height: 3, transformOrigin: "left" },
}));
