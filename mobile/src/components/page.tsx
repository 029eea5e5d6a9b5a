import { useNavigation } from "@react-navigation/native";
import { Children, isValidElement, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TIGHT_TEXT_SCALE, motion, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { RoundButton } from "./button";
import { Column, Row } from "./stack";
import { Text } from "./text";

interface PageProps {
  overline?: ReactNode;
  title: string;
  facts?: string;
  /** A page that covers the tabs has a way back, and keeps clear of the home bar by itself. */
  back?: boolean;
  /** Top right, opposite the way back or the title. */
  aside?: ReactNode;
  /** Buttons docked at the bottom. Give them `fill`. */
  dock?: ReactNode;
  /** Each child is one block. Leave a block out with `&&` rather than letting it render nothing. */
  children: ReactNode;
}

export function Page({
  overline = "Kvarter",
  title,
  facts,
  back,
  aside,
  dock,
  children,
}: PageProps) {
  const styles = useSheet();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const homeBar = back ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: space.xl + (dock ? 0 : homeBar) }]}
      >
        <Column gap="lg">
          {back && (
            <Row spread wrap>
              <RoundButton
                labelled
                icon="arrow-back"
                label={t("back")}
                onPress={navigation.goBack}
              />
              {aside}
            </Row>
          )}
          <Row>
            <Column fill gap="xs">
              <Text variant="overline" ink="quiet">
                {overline}
              </Text>
              <Text role="heading" variant="pageTitle" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
                {title}
              </Text>
              {facts ? (
                <Text variant="small" ink="quiet">
                  {facts}
                </Text>
              ) : null}
            </Column>
            {!back && aside}
          </Row>
        </Column>
        {/* eslint-disable-next-line es-x/no-iterator-prototype-toarray -- it is React's */}
        {Children.toArray(children).map((block, order) => (
          <FadingBlock key={isValidElement(block) ? block.key : order} order={order}>
            {block}
          </FadingBlock>
        ))}
      </ScrollView>
      {dock ? (
        <View style={[styles.dock, { paddingBottom: space.md + homeBar }]}>
          <Row wrap style={styles.column}>
            {dock}
          </Row>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function FadingBlock({ order, children }: { order: number; children: ReactNode }) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withDelay(order * motion.staggerMs, withTiming(1, { duration: motion.fadeMs })));
  }, [opacity, order]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const spacing = { gap: space.md, marginTop: order === 0 ? space.lg : space.xl };
  return <Animated.View style={[spacing, fade]}>{children}</Animated.View>;
}

const useSheet = paletteStyles((palette) => {
  const column = {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    paddingHorizontal: space.lg,
  } as const;
  return {
    page: { flex: 1, backgroundColor: palette.page },
    column,
    content: { ...column, paddingTop: space.lg },
    dock: {
      paddingTop: space.md,
      borderTopWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
  };
});
