import { ChoicePills, type ChoiceProps } from "./choice-pills";
import { Column } from "./stack";
import { Text } from "./text";

/** Choice pills under a label, to stand beside text fields in a form. */
export function PillField<Value>(props: ChoiceProps<Value>) {
  return (
    <Column gap="sm">
      <Text variant="overline" ink="quiet">
        {props.label}
      </Text>
      <ChoicePills {...props} />
    </Column>
  );
}
