import { isHere, type LatLng, type NearbyPlace, type Spot, type Status } from "@kvarter/core";
import type { NearbyWords } from "@kvarter/phrasebook";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { IconTile } from "@/components/icon";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { useNarrow } from "@/hooks/use-screen-size";
import { statusLook } from "@/theme/status-look";
import { corner, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

export interface NearbyProps {
  spot: Spot;
  /** Moves the pin. */
  onShowSpot(spot: LatLng): void;
}

interface PlaceListProps extends NearbyProps {
  places: NearbyPlace[];
  describe(place: NearbyPlace): NearbyWords & { status: Status };
  /** The one that is advised. */
  best?: NearbyPlace;
  /** Rows to keep free for places that are on their way. */
  blanks?: number;
}

/** A tap on the spot itself or a car park opens its details, and on any other zone moves the pin. */
export function PlaceList({
  places,
  describe,
  best,
  blanks = 0,
  spot,
  onShowSpot,
}: PlaceListProps) {
  const styles = useSheet();
  const { t } = useTranslation("nearby");
  const navigation = useNavigation();
  const narrow = useNarrow();

  function open(place: NearbyPlace) {
    const { carPark, point } = place;
    if (carPark) navigation.navigate("CarParkDetail", { spot: point, carParkId: carPark.id });
    else if (!isHere(place)) onShowSpot(point);
    else if (place.zones.length > 0) navigation.navigate("ZoneDetail", { spot });
    else navigation.navigate("Checklist", { place: { spot } });
  }

  return (
    <View style={styles.list}>
      {places.map((place, index) => {
        const { status, name, note, figure, distance } = describe(place);
        const { icon, tone } = statusLook[status];
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={[name, figure, distance, note].filter(Boolean).join(", ")}
            accessibilityHint={t(place.carPark || isHere(place) ? "opensDetail" : "showsOnMap")}
            onPress={() => open(place)}
            style={({ pressed }) => [
              styles.row,
              index > 0 && styles.divided,
              place === best && styles.best,
              pressed && styles.pressed,
            ]}
          >
            {!narrow && <IconTile name={isHere(place) ? "location-outline" : icon} tone={tone} />}
            <Column fill gap="none">
              <Text variant="small" weight="semibold" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="note" ink={place === best ? "second" : "quiet"}>
                {note}
              </Text>
            </Column>
            <Column gap="none" align="flex-end" style={styles.figures}>
              {figure && (
                <Text variant="button" weight="bold" ink={tone} align="right">
                  {figure}
                </Text>
              )}
              <Text variant="note" ink="quiet">
                {distance}
              </Text>
            </Column>
          </Pressable>
        );
      })}
      {Array.from({ length: blanks }, (_, index) => (
        <View key={index} style={[styles.row, places.length + index > 0 && styles.divided]}>
          <View style={styles.blank} />
        </View>
      ))}
    </View>
  );
}

const useSheet = paletteStyles((palette) => ({
  list: {
    overflow: "hidden",
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.emphatic + 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  divided: { borderTopWidth: 1, borderColor: palette.outline },
  best: { backgroundColor: palette.tones.good.wash },
  pressed: { backgroundColor: palette.track },
  figures: { maxWidth: "40%" },
  blank: {
    width: "50%",
    height: space.md,
    borderRadius: corner.pill,
    backgroundColor: palette.track,
  },
}));
