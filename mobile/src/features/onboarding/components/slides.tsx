import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Row } from "@/components/stack";
import { corner, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

interface SlidesProps {
  current: number;
  onSwipe(index: number): void;
  children: ReactElement[];
}

export function Slides({ current, onSwipe, children }: SlidesProps) {
  const styles = useSheet();
  const { t } = useTranslation("onboarding");
  const animated = !useReducedMotion();
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, size.column));
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const inView = useRef(current);

  useEffect(() => {
    if (inView.current !== current) strip.current?.scrollTo({ x: current * width, animated });
  }, [current, width, animated]);

  function follow(offset: number) {
    const index = Math.min(Math.max(Math.round(offset / width), 0), children.length - 1);
    if (index === inView.current) return;
    inView.current = index;
    onSwipe(index);
  }

  return (
    <>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.strip}
      >
        {children.map((slide, index) => (
          <View key={slide.key} aria-hidden={index !== current} style={{ width, flexGrow: 1 }}>
            {slide}
          </View>
        ))}
      </ScrollView>
      <Row
        accessible
        role="img"
        aria-label={t("step", { step: current + 1, steps: children.length })}
        gap="sm"
        style={styles.dots}
      >
        {children.map(({ key }, index) => (
          <View key={key} style={[styles.dot, index === current && styles.currentDot]} />
        ))}
      </Row>
    </>
  );
}

const useSheet = paletteStyles(({ tones }) => ({
  strip: { flexShrink: 0 },
  dots: { alignSelf: "center" },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: corner.pill,
    backgroundColor: tones.neutral.outline,
  },
  currentDot: { width: space.xl, backgroundColor: tones.accent.shape },
}));
