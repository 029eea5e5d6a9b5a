import type { ScreenBox } from "@kvarter/core";
import { useMemo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "@/components/stack";
import { SessionStrip } from "@/features/parking/components/session-strip";
import { ground } from "@/theme/map-look";
import { size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { CardSheet } from "../components/card-sheet";
import { FocusCard } from "../components/focus-card";
import { CornerButtons, TopBar } from "../components/map-controls";
import { PositionNotice } from "../components/position-notice";
import { ZoneMap } from "../components/zone-map";
import { useCardIsUp } from "../hooks/use-card-is-up";
import { useSheetLayout } from "../hooks/use-sheet-layout";
import { useSize } from "../hooks/use-size";

const ONE_BUTTON = { width: size.touch, height: size.touch };
const STACKED_BUTTONS_HEIGHT = 2 * size.touch + space.xl;

export function MapPage() {
  const styles = useSheet();
  const barTop = useSafeAreaInsets().top + space.lg;
  const [page, measurePage] = useSize();
  const [bar, measureBar] = useSize(ONE_BUTTON);
  const [buttons, measureButtons] = useSize(ONE_BUTTON);
  const room = page.height - barTop - bar.height;
  const sheet = useSheetLayout(room);
  const cardIsUp = useCardIsUp();

  const frame = useMemo(
    () => ({ ...page, top: barTop + size.touch, bottom: sheet.mapPadding }),
    [page, barTop, sheet.mapPadding],
  );
  // Each box is centred on an edge or a corner of the view, so half of it reaches in.
  const covers = useMemo((): ScreenBox[] => {
    const { width } = frame;
    const bottom = frame.height - frame.top - frame.bottom;
    const reach = (points: number) => 2 * (points + space.lg);
    return [
      { x: width / 2, y: 0, width, height: 2 * (bar.height - size.touch) },
      { x: width / 2, y: bottom, width, height: reach(0) },
      { x: width, y: bottom, width: reach(buttons.width), height: reach(buttons.height) },
    ];
  }, [frame, bar.height, buttons]);

  const flexDirection = room - sheet.height < STACKED_BUTTONS_HEIGHT ? "row" : "column";
  return (
    <View onLayout={measurePage} style={styles.page}>
      {cardIsUp && <ZoneMap frame={frame} covers={covers} sheetHeight={sheet.height} />}
      <Column gap="sm" onLayout={measureBar} style={[styles.bar, { top: barTop }]}>
        <TopBar />
        <SessionStrip />
        <PositionNotice />
      </Column>
      <View
        onLayout={measureButtons}
        style={[styles.buttons, { flexDirection, bottom: sheet.height + space.md }]}
      >
        <CornerButtons />
      </View>
      <CardSheet layout={sheet}>
        <FocusCard />
      </CardSheet>
    </View>
  );
}

const useSheet = paletteStyles((palette) => {
  const floating = { position: "absolute", right: space.lg, pointerEvents: "box-none" } as const;
  return {
    page: { flex: 1, overflow: "hidden", backgroundColor: ground[palette.scheme].land },
    bar: { ...floating, left: space.lg },
    buttons: { ...floating, gap: space.sm },
  };
});
