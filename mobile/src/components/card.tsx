import type { ViewProps } from "react-native";
import { corner, space, type ToneName } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import { Column } from "./stack";

interface CardProps extends ViewProps {
  /** A coloured left edge, for a card that shows a state. */
  edge?: ToneName;
  /** No padding or gap, for rows that run from side to side. */
  flush?: boolean;
}

export function Card({ edge, flush, style, ...rest }: CardProps) {
  const styles = useSheet();
  const { tones } = usePalette();
  const edgeStyle = edge && { borderLeftWidth: 4, borderLeftColor: tones[edge].shape };
  return <Column {...rest} style={[styles.card, flush && styles.flush, edgeStyle, style]} />;
}

export function Divider() {
  return <Column style={useSheet().divider} />;
}

const useSheet = paletteStyles((palette) => ({
  card: {
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  flush: { padding: 0, gap: 0, overflow: "hidden" },
  divider: { height: 1, backgroundColor: palette.outline },
}));
