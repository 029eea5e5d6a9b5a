import { AttributionControl, type StyleSpecification } from "@vis.gl/react-maplibre";
import { memo } from "react";
import { corner, font, size, space, typeface } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import type { Camera } from "../drawing";
import { Bearings } from "./bearings";
import { useMissingStreets } from "./use-missing-streets";

interface BackdropNotesProps {
  backdrop: StyleSpecification;
  /** Where the map last came to rest. */
  camera: Camera;
  /** From the map's bottom edge. */
  lift: number;
}

/** What is said about the backdrop, in the lower left corner. */
export const BackdropNotes = memo(function BackdropNotes({
  backdrop,
  camera,
  lift,
}: BackdropNotesProps) {
  const missing = useMissingStreets(backdrop, lift);
  // On a small map, the note would hide the streets that there are.
  const worthANote = lift > 0 || missing !== "names";
  const palette = usePalette();
  const { fontSize, lineHeight } = typeface.caption;
  const roomForButtons = lift ? size.touch + space.xl : 0;
  return (
    <>
      {missing && worthANote && <Bearings camera={camera} missing={missing} />}
      <AttributionControl
        compact={false}
        position="bottom-left"
        style={{
          margin: `0 ${roomForButtons}px ${lift + space.sm}px ${space.sm}px`,
          padding: `1px ${corner.chip}px`,
          borderRadius: `${corner.chip}px`,
          font: `${fontSize}px/${lineHeight}px ${font.regular}`,
          letterSpacing: "-0.03em",
          color: palette.text.quiet,
          background: palette.card,
          pointerEvents: "none",
        }}
      />
    </>
  );
});
