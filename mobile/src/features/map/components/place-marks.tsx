// Text on the map keeps its size, as the map's own names do. The card says the same, and scales.
import { LABEL, type BayHolder, type LabelLook } from "@kvarter/core";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/icon";
import { Text, useInk } from "@/components/text";
import { statusLook } from "@/theme/status-look";
import { corner, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

const BAY_ICONS: Record<BayHolder, IconName> = {
  electric: "flash",
  motorcycle: { vehicle: "motorcycle" },
  disabled: { vehicle: "disabled" },
  taxi: { vehicle: "taxi" },
  bus: { vehicle: "bus" },
  permit: "id-card-outline",
  car_share: "people-outline",
  embassy: "flag-outline",
  business: "briefcase-outline",
};

const MAP_TEXT = { variant: "note", numberOfLines: 1, allowFontScaling: false } as const;

export function TermsLabel({ text, status, bay, callout }: LabelLook) {
  const styles = useSheet();
  const ink = statusLook[status].tone;
  const backgroundColor = useInk(ink);
  return (
    <View collapsable={false} style={[styles.target, callout && styles.callout]}>
      <View style={[styles.label, !text && styles.wordless]}>
        {bay && <Icon name={BAY_ICONS[bay]} size={16} ink={ink} />}
        {text ? (
          <Text {...MAP_TEXT} weight="semibold" ink={ink}>
            {text}
          </Text>
        ) : null}
      </View>
      {callout && <View style={[styles.stem, { backgroundColor }]} />}
    </View>
  );
}

/** One car park, or so many gathered. */
export function CarParkMark({ count, quiet }: { count: number; quiet?: boolean }) {
  const styles = useSheet();
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.carPark, quiet && styles.quiet]}>
        <Text {...MAP_TEXT} weight="bold" ink={quiet ? "accent" : "onAccent"}>
          {count > 1 ? `P ×${count}` : "P"}
        </Text>
      </View>
    </View>
  );
}

const useSheet = paletteStyles((palette) => {
  const centred = { alignItems: "center", justifyContent: "center" } as const;
  return {
    target: { ...centred, minWidth: size.touch, height: size.touch },
    callout: { justifyContent: "flex-end" },
    label: {
      ...centred,
      flexDirection: "row",
      gap: space.xs,
      height: LABEL.height,
      paddingHorizontal: LABEL.padding / 2,
      borderRadius: corner.pill,
      borderWidth: 1,
      borderColor: palette.firmOutline,
      backgroundColor: palette.card,
    },
    wordless: { paddingHorizontal: space.xs },
    stem: { width: 1.5, height: LABEL.stem },
    carPark: {
      ...centred,
      minWidth: space.xl,
      height: space.xl,
      paddingHorizontal: space.xs,
      borderRadius: corner.chip,
      borderWidth: 1.5,
      borderColor: palette.onAccent,
      backgroundColor: palette.accent,
    },
    quiet: { borderWidth: 1, borderColor: palette.accent, backgroundColor: palette.card },
  };
});
