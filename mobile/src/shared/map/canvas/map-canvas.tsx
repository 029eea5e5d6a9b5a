import { metersPerDegreeLng, viewBounds } from "@kvarter/core";
import { memo, useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLatest } from "@/hooks/use-latest";
import { onGoogleMap } from "@/services/map-provider";
import { googleMapStyle } from "@/theme/map-look";
import { usePalette } from "@/theme/use-palette";
import { GLIDE_MS, riseOf, viewThrough, type CanvasProps, type Mark } from "./drawing";
import { NativeAreas } from "./native-areas";
import { useNativeTaps, type PressEvent } from "./use-native-taps";

const MARK_LAYOUT_MS = 500;

export function MapCanvas({ frame, camera, still, onTap, onSettle, ...drawing }: CanvasProps) {
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const glideMs = useReducedMotion() ? 0 : GLIDE_MS;

  const [west, south, east, north] = viewBounds(viewThrough(frame, camera));
  const region = {
    latitude: camera.centre.lat,
    longitude: camera.centre.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
  const glide = useEffectEvent(() => map.current?.animateToRegion(region, glideMs));
  useEffect(() => {
    if (ready) glide();
  }, [ready, camera]);

  const { mapHandlers, pressMark } = useNativeTaps(map, onTap);
  const press = useLatest(pressMark);

  // Apple's map takes its padding as layout margins, to which UIKit adds the safe area.
  const safeTop = useSafeAreaInsets().top;
  const top = onGoogleMap ? frame.top : Math.max(0, frame.top - safeTop);

  return (
    <MapView
      ref={map}
      aria-label={drawing.label}
      style={StyleSheet.absoluteFill}
      provider={onGoogleMap ? PROVIDER_GOOGLE : undefined}
      mapType={onGoogleMap ? "standard" : "mutedStandard"}
      customMapStyle={useMemo(() => googleMapStyle(palette), [palette])}
      userInterfaceStyle={palette.scheme}
      initialRegion={region}
      mapPadding={{ top, bottom: frame.bottom, left: 0, right: 0 }}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      {...mapHandlers}
      onRegionChangeComplete={({ latitude: lat, longitude: lng, longitudeDelta }) => {
        const metersPerPoint = (longitudeDelta * metersPerDegreeLng(lat)) / frame.width;
        // A map that has not been laid out reports an empty region.
        if (metersPerPoint > 0) onSettle({ centre: { lat, lng }, metersPerPoint });
      }}
    >
      <NativeAreas areas={drawing.zones} layer={0} />
      <NativeAreas areas={drawing.highlights} layer={1} />
      {drawing.marks.map((mark) => (
        <NativeMark key={`${palette.scheme}/${mark.key}`} mark={mark} press={press} />
      ))}
    </MapView>
  );
}

interface NativeMarkProps {
  mark: Mark;
  press: RefObject<(mark: Mark, event: PressEvent) => void>;
}

const NativeMark = memo(function NativeMark({ mark, press }: NativeMarkProps) {
  // Google's map takes a new picture of a tracked view on every frame.
  const [tracked, setTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracked(false), MARK_LAYOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityLabel={mark.action?.label}
      coordinate={{ latitude: mark.point.lat, longitude: mark.point.lng }}
      // Google's map goes by the anchor, and Apple's by the offset.
      anchor={{ x: 0.5, y: mark.standingHeight ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: -riseOf(mark) }}
      zIndex={mark.zIndex}
      tracksViewChanges={tracked}
      stopPropagation
      // Only Google's map on iOS heeds this. It centres itself on a marker that takes a tap.
      tappable={Boolean(mark.action)}
      onPress={(event) => press.current(mark, event)}
    >
      {mark.view}
    </Marker>
  );
});
