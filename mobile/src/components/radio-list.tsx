import { Fragment } from "react";
import { space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { Card, Divider } from "./card";
import type { ChoiceProps } from "./choice-pills";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export function RadioList<Value>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  const styles = useSheet();
  return (
    <Card flush role="radiogroup" aria-label={label}>
      {choices.map((choice, index) => {
        const chosen = choice.value === value;
        const iconInk = chosen ? "accent" : "quiet";
        return (
          <Fragment key={choice.label}>
            {index > 0 && <Divider />}
            <Touchable
              role="radio"
              aria-label={choice.label}
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              style={[styles.row, chosen && styles.chosen]}
            >
              {choice.icon && <Icon name={choice.icon} ink={iconInk} />}
              <Text weight="medium" ink={chosen ? "accent" : "main"} style={styles.label}>
                {choice.label}
              </Text>
              <Icon name={chosen ? "radio-button-on" : "radio-button-off"} ink={iconInk} />
            </Touchable>
          </Fragment>
        );
      })}
    </Card>
  );
}

const useSheet = paletteStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.lg },
  chosen: { backgroundColor: palette.tile },
  label: { flex: 1 },
}));
