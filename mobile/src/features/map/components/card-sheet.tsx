import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, View, useWindowDimensions, type ViewStyle } from "react-native";
import { useFocus } from "@/state/focus";
import { corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { HANDLE_HEIGHT, type SheetLayout } from "../hooks/use-sheet-layout";

const QUICK = { duration: 140 };
/** A drag with a mouse ends in a click, which would open whatever on the card it began on. */
const DRAGS_BY_CARD = Platform.OS !== "web" || matchMedia("(pointer: coarse)").matches;
/** Lets a browser lay out a new card without going through the page around it. */
const CONTAINED = Platform.select({ web: { contain: "size layout" } as ViewStyle });

export function CardSheet({ layout, children }: { layout: SheetLayout; children: ReactNode }) {
  const styles = useSheet();
  const { t } = useTranslation("map");
  const windowHeight = useWindowDimensions().height;
  const focused = useIsFocused();
  const { folded, fold, foldedHeight, openHeight, overflows } = layout;
  const snapPoints = useMemo(() => [foldedHeight, openHeight], [foldedHeight, openHeight]);

  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(
    () =>
      useFocus.subscribe(({ pin }, before) => {
        if (pin === before.pin) return;
        if (folded) fold(false);
        if (overflows) scroller.current?.scrollTo({ y: 0, animated: false });
      }),
    [folded, fold, overflows],
  );

  const Handle = useCallback(
    () => (
      <Pressable
        role="button"
        aria-label={t(folded ? "showCard" : "hideCard")}
        hitSlop={space.md}
        onPress={() => fold(!folded)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    ),
    [folded, fold, styles, t],
  );

  // In a browser a covered page has no height, which would make the sheet lose its place.
  if (Platform.OS === "web" && !focused) return null;
  return (
    <BottomSheet
      // A sheet that is moving when the window is resized stops in the wrong place.
      key={windowHeight}
      // Left accessible, the sheet would be read out as one slider and hide the card.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // Leaves the clipping to the page.
      detached
      animateOnMount={false}
      animationConfigs={QUICK}
      enableDynamicSizing={false}
      enableContentPanningGesture={DRAGS_BY_CARD}
      enableOverDrag={false}
      snapPoints={snapPoints}
      index={folded ? 0 : 1}
      onChange={(index) => fold(index === 0)}
      handleComponent={Handle}
      backgroundComponent={null}
      containerStyle={CONTAINED}
      style={styles.sheet}
    >
      <BottomSheetScrollView ref={scroller}>
        <View onLayout={layout.measureCard} style={styles.card}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useSheet = paletteStyles((palette) => ({
  sheet: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.card,
    boxShadow: `0 0 0 1px ${palette.outline}, ${palette.floatShadow}`,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  grip: { width: 42, height: 4, borderRadius: corner.pill, backgroundColor: palette.firmOutline },
  card: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
