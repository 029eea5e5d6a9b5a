import { useMemo, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "@/components/stack";
import { useShort } from "@/hooks/use-screen-size";
import { useSize } from "@/hooks/use-size";
import { size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { CarButton } from "../components/car-on-map";
import { CardSheet } from "../components/card-sheet";
import { FocusCard, type FocusCardProps } from "../components/focus-card";
import { LocationOffDialog } from "../components/location-off-dialog";
import { CornerButtons, TopBar } from "../components/map-controls";
import { PositionNotice } from "../components/position-notice";
import { ZoneMap } from "../components/zone-map";
import { useFrame } from "../hooks/use-frame";
import { useMapStarted } from "../hooks/use-map-started";
import { useSheetLayout } from "../hooks/use-sheet-layout";

const ONE_BUTTON = { width: size.touch, height: size.touch };
const NO_SIZE = { width: 0, height: 0 };
const STACKED_BUTTONS_HEIGHT = 3 * size.touch + space.huge;
/** A browser scrolls a box whose overflow is only hidden, to reach a button in the folded sheet. */
const CLIP = Platform.select({ web: "clip", default: "hidden" }) as "hidden";

interface MapPageProps extends FocusCardProps {
  timePill: ReactNode;
  sessionStrip: ReactNode;
}

export function MapPage({ PlaceCard, timePill, sessionStrip }: MapPageProps) {
  const styles = useSheet();
  const barTop = Math.max(useSafeAreaInsets().top + space.xs, space.lg);
  const short = useShort();
  const [page, measurePage] = useSize();
  const [bar, measureBar] = useSize(ONE_BUTTON);
  const [buttons, measureButtons] = useSize(ONE_BUTTON);
  const [chip, measureChip] = useSize(NO_SIZE);
  const corners = useMemo(() => ({ buttons, chip }), [buttons, chip]);
  const top = barTop + bar.height;
  const room = page.height - top;
  const sheet = useSheetLayout(room);
  const frame = useFrame(page, top, sheet.height);
  const started = useMapStarted();

  const inRow = room - sheet.height < STACKED_BUTTONS_HEIGHT;
  return (
    <View onLayout={measurePage} style={styles.page}>
      {started && (
        <ZoneMap
          frame={frame}
          top={top}
          bottom={sheet.height}
          folded={sheet.folded}
          corners={corners}
        />
      )}
      <Column gap="sm" onLayout={measureBar} style={[styles.bar, { top: barTop }]}>
        <TopBar timePill={timePill} />
        {!short && sessionStrip}
        <PositionNotice room={page.height - barTop} />
      </Column>
      {short && (
        <View onLayout={measureChip} style={[styles.chip, { top: top + space.xs }]}>
          {sessionStrip}
        </View>
      )}
      <View
        onLayout={measureButtons}
        style={[styles.buttons, inRow && styles.row, { bottom: sheet.height + space.xl }]}
      >
        <CarButton frame={frame} chipHeight={chip.height} sheet={sheet} inRow={inRow} />
        <CornerButtons />
      </View>
      <CardSheet layout={sheet}>
        <FocusCard PlaceCard={PlaceCard} />
      </CardSheet>
      <LocationOffDialog />
    </View>
  );
}

const useSheet = paletteStyles((palette) => {
  const floating = { position: "absolute", right: space.lg, pointerEvents: "box-none" } as const;
  return {
    page: { flex: 1, overflow: CLIP, backgroundColor: palette.map.land },
    bar: { ...floating, left: space.lg },
    chip: { position: "absolute", left: space.lg },
    buttons: { ...floating, alignItems: "flex-end", gap: space.sm },
    row: { flexDirection: "row", gap: space.xs, right: space.sm },
  };
});
