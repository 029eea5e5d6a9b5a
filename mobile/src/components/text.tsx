import { Text as PlainText, type TextProps as PlainTextProps } from "react-native";
import { font, typeface, type Palette, type ToneName } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";

export type Ink = keyof Palette["text"] | ToneName | "onAccent";

export function useInk(ink: Ink): string {
  const { text, tones, onAccent } = usePalette();
  if (ink === "onAccent") return onAccent;
  return ink === "main" || ink === "second" || ink === "quiet" ? text[ink] : tones[ink].text;
}

interface TextProps extends PlainTextProps {
  variant?: keyof typeof typeface;
  ink?: Ink;
  weight?: keyof typeof font;
  align?: "center" | "right";
}

export function Text({ variant = "body", ink = "main", weight, align, style, ...rest }: TextProps) {
  const color = useInk(ink);
  return (
    <PlainText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typeface[variant],
        { color, textAlign: align, flexShrink: 1 },
        weight && { fontFamily: font[weight] },
        style,
      ]}
    />
  );
}
