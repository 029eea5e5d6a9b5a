import { metersPerDegreeLng, viewBounds, type Position } from "@kvarter/core";
import Constants from "expo-constants";
import { memo, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker, PROVIDER_GOOGLE, Polygon, type LatLng } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { googleMapStyle } from "@/theme/map-look";
import { usePalette } from "@/theme/use-palette";
import { GLIDE_MS, viewThrough, type Area, type CanvasProps, type Mark } from "./drawing";

/** Without a key of its own, Google's map is blank on iOS, so Apple's stands in. */
const onGoogle = Platform.OS === "android" || Constants.expoConfig?.extra?.googleMapsOnIos;

const MARK_LAYOUT_MS = 500;

const coordinateOf = ([longitude, latitude]: Position) => ({ latitude, longitude });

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

  function tap({ nativeEvent }: { nativeEvent: { coordinate: LatLng; action?: string } }) {
    const { latitude, longitude } = nativeEvent.coordinate;
    if (nativeEvent.action !== "marker-press") onTap({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      ref={map}
      aria-label={drawing.label}
      style={StyleSheet.absoluteFill}
      provider={onGoogle ? PROVIDER_GOOGLE : undefined}
      mapType={onGoogle ? "standard" : "mutedStandard"}
      customMapStyle={useMemo(() => googleMapStyle(palette), [palette])}
      userInterfaceStyle={palette.scheme}
      initialRegion={region}
      mapPadding={{ top: frame.top, bottom: frame.bottom, left: 0, right: 0 }}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPress={tap}
      onPoiClick={tap}
      onRegionChangeComplete={({ latitude: lat, longitude: lng, longitudeDelta }) => {
        const metersPerPoint = (longitudeDelta * metersPerDegreeLng(lat)) / frame.width;
        // A map that has not been laid out reports an empty region.
        if (metersPerPoint > 0) onSettle({ centre: { lat, lng }, metersPerPoint });
      }}
    >
      {[drawing.zones, drawing.highlights].flatMap((areas, layer) =>
        areas.map(({ key, ...area }) => (
          <NativeArea key={`${layer}/${key}`} {...area} layer={layer} />
        )),
      )}
      {drawing.marks.map((mark) => (
        <NativeMark key={`${palette.scheme}/${mark.key}`} mark={mark} onTap={onTap} />
      ))}
    </MapView>
  );
}

const NativeArea = memo(function NativeArea(area: Omit<Area, "key"> & { layer: number }) {
  const [outline = [], ...holes] = area.rings.map((ring) => ring.map(coordinateOf));
  return (
    <Polygon
      // A tappable shape would swallow the tap.
      tappable={false}
      coordinates={outline}
      holes={holes}
      fillColor={area.fill}
      strokeColor={area.stroke}
      strokeWidth={area.strokeWidth}
      zIndex={area.layer}
    />
  );
});

function NativeMark({ mark, onTap }: { mark: Mark } & Pick<CanvasProps, "onTap">) {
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
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={mark.zIndex}
      tracksViewChanges={tracked}
      stopPropagation
      onPress={mark.action?.onPress ?? (() => onTap(mark.point))}
    >
      {mark.view}
    </Marker>
  );
}
