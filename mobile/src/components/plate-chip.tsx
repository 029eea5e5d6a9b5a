import { corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { Text } from "./text";

export function PlateChip({ plate }: { plate: string }) {
  return (
    <Text variant="mono" style={useSheet().chip}>
      {plate}
    </Text>
  );
}

const useSheet = paletteStyles((palette) => ({
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.chip,
    borderWidth: 1,
    borderColor: palette.firmOutline,
  },
}));
