import { Touchable, type TouchableProps } from "@/components/touchable";
import { corner, size } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

interface OptionTileProps extends TouchableProps {
  label: string;
  /** Give it with the role `radio` or `checkbox`. */
  chosen?: boolean;
}

/** Something that may be on the sign, shown as it looks there. Tiles share their row equally. */
export function OptionTile({ label, chosen, style, ...rest }: OptionTileProps) {
  const styles = useSheet();
  return (
    <Touchable
      aria-label={label}
      aria-checked={chosen}
      {...rest}
      style={[styles.tile, chosen && styles.chosen, style]}
    />
  );
}

const useSheet = paletteStyles((palette) => ({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: size.touch,
    minHeight: size.touch,
    padding: 1,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.firmOutline,
    backgroundColor: palette.tile,
  },
  chosen: {
    padding: 0,
    borderWidth: 2,
    borderColor: palette.tones.accent.shape,
    backgroundColor: palette.tones.accent.wash,
  },
}));
