import { corner, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One of several. */
export function ChoicePills<Value>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {choices.map((choice) => (
        <Pill
          key={choice.label}
          role="radio"
          label={choice.label}
          icon={choice.icon}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}

interface PillProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  /** Give it with the role `radio` or `checkbox`. Without it the pill is a plain button. */
  chosen?: boolean;
}

export function Pill({ label, icon, chosen, style, ...rest }: PillProps) {
  const styles = useSheet();
  const ink = chosen ? "accent" : "second";
  return (
    <Touchable
      aria-label={label}
      aria-checked={chosen}
      {...rest}
      style={[styles.pill, chosen && styles.chosen, style]}
    >
      {icon && <Icon name={icon} size={16} ink={ink} />}
      <Text variant="note" weight="semibold" ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useSheet = paletteStyles((palette) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: size.touch,
    minWidth: size.control,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.firmOutline,
    backgroundColor: palette.tile,
  },
  chosen: { borderColor: palette.tones.accent.shape, backgroundColor: palette.tones.accent.wash },
}));
