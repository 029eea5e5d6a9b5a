import { useState, type ComponentRef, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { corner, font, size, space, typeface } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import { Column } from "./stack";
import { Text } from "./text";

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  mono?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({ label, hint, error, mono, style, ...input }: TextFieldProps) {
  const styles = useSheet();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="sm">
      <Text variant="overline" ink="quiet">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.text.quiet}
        keyboardAppearance={palette.scheme}
        maxFontSizeMultiplier={2}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          mono && styles.mono,
          focused && styles.focused,
          !!error && styles.wrong,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" variant="note" weight="semibold" ink="bad">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="note" ink="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useSheet = paletteStyles((palette) => ({
  input: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.firmOutline,
    backgroundColor: palette.track,
    color: palette.text.main,
    fontFamily: font.regular,
    fontSize: typeface.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  mono: { fontFamily: font.mono },
  focused: { borderColor: palette.tones.accent.shape, boxShadow: palette.focusGlow },
  wrong: { borderColor: palette.tones.bad.shape },
}));
