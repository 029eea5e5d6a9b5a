import { useId } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { corner, size, space } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import { Icon, type IconName } from "./icon";
import { Text, useInk, type Ink } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ActionProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  look?: "solid" | "emphatic" | "soft" | "outline" | "plain" | "destructive";
  /** Shows a spinner in place of the label, and ignores presses. */
  busy?: boolean;
  compact?: boolean;
  /** Shares a row equally with its siblings, and wraps if the row allows and the label needs it. */
  fill?: boolean;
}

const INKS = {
  solid: "onAccent",
  emphatic: "onAccent",
  destructive: "onAccent",
  soft: "main",
  outline: "main",
  plain: "accent",
} as const;

export function Button({ label, icon, look = "solid", busy, compact, fill, ...rest }: ActionProps) {
  const styles = useSheet();
  const ink = INKS[look];
  const color = useInk(ink);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      onPress={busy ? undefined : rest.onPress}
      style={[
        styles.base,
        styles[look],
        compact && styles.compact,
        fill && styles.fill,
        rest.style,
      ]}
    >
      {look === "destructive" && <WarningFill />}
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <>
          {icon && <Icon name={icon} size={look === "emphatic" ? 22 : 20} ink={ink} />}
          <Text variant="button" ink={ink} align="center">
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

function WarningFill() {
  const [from, to] = usePalette().destructive;
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id}>
          <Stop offset="0" stopColor={from} />
          <Stop offset="1" stopColor={to} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

interface RoundButtonProps extends Omit<TouchableProps, "children"> {
  /** Read out by screen readers, and shown beside the icon if `labelled`. */
  label: string;
  icon: IconName;
  ink?: Ink;
  labelled?: boolean;
}

export function RoundButton({ label, icon, ink, labelled, style, ...rest }: RoundButtonProps) {
  const styles = useSheet();
  return (
    <Touchable aria-label={label} {...rest} style={[styles.round, labelled && styles.wide, style]}>
      <Icon name={icon} ink={ink} />
      {labelled && (
        <Text variant="button" ink={ink}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useSheet = paletteStyles((palette) => {
  const centred = {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  } as const;
  const outlined = { borderWidth: 1, borderColor: palette.firmOutline };
  return {
    base: {
      ...centred,
      minHeight: size.control,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: corner.control,
    },
    solid: { backgroundColor: palette.accent },
    emphatic: {
      backgroundColor: palette.accent,
      minHeight: size.emphatic,
      borderRadius: corner.card,
      boxShadow: palette.accentGlow,
    },
    soft: { ...outlined, backgroundColor: palette.tile },
    outline: outlined,
    plain: { minHeight: size.touch },
    destructive: { backgroundColor: palette.destructive[0], overflow: "hidden" },
    compact: { minHeight: size.touch },
    fill: { flexGrow: 1, flexShrink: 1, minWidth: "45%" },
    round: {
      ...centred,
      ...outlined,
      minWidth: size.touch,
      minHeight: size.touch,
      borderRadius: corner.pill,
      backgroundColor: palette.card,
    },
    wide: { paddingHorizontal: space.lg },
  };
});
