import { View, type ViewProps, type ViewStyle } from "react-native";
import { space } from "@/theme/tokens";

interface StackProps extends ViewProps {
  gap?: keyof typeof space | "none";
  align?: ViewStyle["alignItems"];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = "md", align, fill, style, ...rest }: StackProps) {
  const layout = { gap: gap === "none" ? 0 : space[gap], alignItems: align };
  return <View {...rest} style={[layout, fill && { flex: 1 }, style]} />;
}

interface RowProps extends StackProps {
  /** Pushes the children apart. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ align = "center", spread, wrap, style, ...rest }: RowProps) {
  const layout: ViewStyle = {
    flexDirection: "row",
    flexWrap: wrap ? "wrap" : "nowrap",
    justifyContent: spread ? "space-between" : "flex-start",
  };
  return <Column {...rest} align={align} style={[layout, style]} />;
}
