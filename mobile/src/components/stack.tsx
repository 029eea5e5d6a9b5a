import { mapValues } from "es-toolkit/object";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/theme/tokens";

interface StackProps extends ViewProps {
  gap?: keyof typeof gaps;
  align?: keyof typeof alignments;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

function stackStyle({ gap = "md", align, fill }: StackProps) {
  return [gaps[gap], align && alignments[align], fill && styles.fill];
}

export function Column({ gap, align, fill, style, ...rest }: StackProps) {
  return <View {...rest} style={[stackStyle({ gap, align, fill }), style]} />;
}

interface RowProps extends StackProps {
  /** Pushes the children apart. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap, align = "center", fill, spread, wrap, style, ...rest }: RowProps) {
  const row = [styles.row, wrap && styles.wrap, spread && styles.spread];
  return <View {...rest} style={[stackStyle({ gap, align, fill }), row, style]} />;
}

const gaps = StyleSheet.create(mapValues({ none: 0, ...space }, (gap) => ({ gap })));

const alignments = StyleSheet.create({
  "flex-start": { alignItems: "flex-start" },
  "flex-end": { alignItems: "flex-end" },
  center: { alignItems: "center" },
  baseline: { alignItems: "baseline" },
  stretch: { alignItems: "stretch" },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
