import { mapValues } from "es-toolkit/object";
import { memo } from "react";
import { Text as PlainText, StyleSheet, type TextProps as PlainTextProps } from "react-native";
import { font, typeface, type Palette, type ToneName } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

export type Ink = keyof Palette["text"] | ToneName | "onAccent";

export function useInk(ink: Ink): string {
  return useInks()[ink].color;
}

interface TextProps extends PlainTextProps {
  variant?: keyof typeof typeface;
  ink?: Ink;
  weight?: keyof typeof font;
  align?: "center" | "right";
}

export const Text = memo(function Text({
  variant = "body",
  ink = "main",
  weight,
  align,
  style,
  ...rest
}: TextProps) {
  const inks = useInks();
  return (
    <PlainText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        faces[variant],
        inks[ink],
        weight && weights[weight],
        align && alignments[align],
        style,
      ]}
    />
  );
});

const faces = StyleSheet.create(mapValues(typeface, (face) => ({ ...face, flexShrink: 1 })));
const weights = StyleSheet.create(mapValues(font, (fontFamily) => ({ fontFamily })));
const alignments = StyleSheet.create({
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});

const useInks = paletteStyles(({ text, tones, onAccent }) =>
  mapValues({ ...text, ...mapValues(tones, (tone) => tone.text), onAccent }, (color) => ({
    color,
  })),
);
