import { AttributionControl } from "@vis.gl/react-maplibre";
import { memo } from "react";
import { corner, font, size, space, typeface } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";

/** What is said about the backdrop, in the lower left corner and `lift` above the map's edge. */
export const BackdropNotes = memo(function BackdropNotes({ lift }: { lift: number }) {
  const palette = usePalette();
  const { fontSize, lineHeight } = typeface.caption;
  return (
    <AttributionControl
      compact={false}
      position="bottom-left"
      style={{
        margin: `0 ${size.touch + space.xl}px ${lift + space.sm}px ${space.sm}px`,
        padding: `1px ${corner.chip}px`,
        borderRadius: `${corner.chip}px`,
        font: `${fontSize}px/${lineHeight}px ${font.regular}`,
        letterSpacing: "-0.03em",
        color: palette.text.quiet,
        background: palette.card,
        pointerEvents: "none",
      }}
    />
  );
});
