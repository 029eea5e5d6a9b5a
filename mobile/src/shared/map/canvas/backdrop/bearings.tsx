import { ZONE_SLOTS, gridAround, nearestTown, toScreen } from "@kvarter/core";
import { Layer, Source, useControl } from "@vis.gl/react-maplibre";
import { useMemo } from "react";
import { createPortal } from "react-dom";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { corner, space } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import type { Camera } from "../drawing";
import type { Missing } from "./use-missing-streets";

/** Nearer than this to a town's centre, a direction would say nothing. */
const IN_TOWN_METERS = 500;

/** MapLibre stacks the controls of a corner, so this one stays clear of a credit that wraps. */
function cornerControl() {
  const element = document.createElement("div");
  return { element, onAdd: () => element, onRemove: () => element.remove() };
}

function NearestTown({ camera }: { camera: Camera }) {
  const { t } = useTranslation("backdrop");
  const town = nearestTown(camera.centre);
  if (!town) return null;
  const { name, meters } = town;
  const away = meters > IN_TOWN_METERS;
  const { x, y } = toScreen({ ...camera, width: 0, height: 0 }, town);
  return (
    <Row gap="xs">
      <Text variant="note" weight="medium" ink="second">
        {away ? t("townAway", { name, km: Math.round(meters / 100) / 10 }) : name}
      </Text>
      {away && (
        <View style={{ transform: [{ rotate: `${Math.atan2(x, -y)}rad` }] }}>
          <Icon name="arrow-up" size={14} ink="second" />
        </View>
      )}
    </Row>
  );
}

/** Stands in for what is missing: the nearest town and a scale, and a grid where no streets are. */
export function Bearings({ camera, missing }: { camera: Camera; missing: Missing }) {
  const styles = useSheet();
  const palette = usePalette();
  const phrases = usePhrases();
  const { t } = useTranslation("backdrop");
  const { element } = useControl(cornerControl, { position: "bottom-left" });
  const grid = useMemo(() => gridAround(camera.centre, camera.metersPerPoint), [camera]);
  const plate = (
    <Column gap="none" style={styles.plate}>
      <NearestTown camera={camera} />
      <Text variant="caption" ink="quiet">
        {t(`missing.${missing}`)}
      </Text>
      <Row gap="sm">
        <View style={[styles.scale, { width: grid.meters / camera.metersPerPoint }]} />
        <Text variant="caption" ink="quiet">
          {phrases.distance(grid.meters)}
        </Text>
      </Row>
    </Column>
  );
  return (
    <>
      {createPortal(<Row>{plate}</Row>, element)}
      {missing !== "names" && (
        <Source
          id="grid"
          type="geojson"
          data={{ type: "MultiLineString", coordinates: grid.lines }}
        >
          <Layer
            id="grid"
            type="line"
            beforeId={ZONE_SLOTS.fills}
            paint={{ "line-color": palette.map.railway, "line-opacity": 0.45 }}
          />
        </Source>
      )}
    </>
  );
}

const useSheet = paletteStyles((palette) => ({
  plate: {
    marginLeft: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.chip,
    backgroundColor: palette.card,
  },
  scale: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: palette.text.quiet },
}));
