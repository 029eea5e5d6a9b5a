import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useCallback, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, View } from "react-native";
import { corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { HANDLE_HEIGHT, type SheetLayout } from "../hooks/use-sheet-layout";

const QUICK = { duration: 140 };

export function CardSheet({ layout, children }: { layout: SheetLayout; children: ReactNode }) {
  const styles = useSheet();
  const { t } = useTranslation("map");
  const focused = useIsFocused();
  const { folded, fold, foldedHeight, openHeight } = layout;
  const snapPoints = useMemo(() => [foldedHeight, openHeight], [foldedHeight, openHeight]);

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
      // Left accessible, the sheet would be read out as one slider and hide the card.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      animationConfigs={QUICK}
      enableDynamicSizing={false}
      enableOverDrag={false}
      snapPoints={snapPoints}
      index={folded ? 0 : 1}
      onChange={(index) => fold(index === 0)}
      handleComponent={Handle}
      backgroundComponent={null}
      style={styles.sheet}
    >
      <BottomSheetScrollView>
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
