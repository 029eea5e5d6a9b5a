// Follows the native code of react-native-maps. The comments name the methods that it follows.
import { fireEvent, screen } from "@testing-library/react-native";
import { Component, useState } from "react";
import { Platform, View } from "react-native";

export const PROVIDER_GOOGLE = "google";

/** A power of two, so that a place comes back from the screen exactly as it was. */
const POINTS_PER_DEGREE = 2 ** 16;
const MAP_ON_PAGE = { x: 16, y: 100 };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export default class MapView extends Component {
  componentDidMount() {
    this.props.onMapReady();
    this.animateToRegion(this.props.initialRegion);
  }

  animateToRegion(region) {
    this.setState({ region });
    this.props.onRegionChangeComplete(region);
  }

  async coordinateForPoint({ x, y }) {
    return coordinateOf({ lat: -y / POINTS_PER_DEGREE, lng: x / POINTS_PER_DEGREE });
  }

  render() {
    return <View testID="map" {...this.props} {...this.state} />;
  }
}

export function Polygon(props) {
  const [firstProps] = useState(props);
  return (
    <View testID="polygon" {...props} rebuilt={Platform.OS === "android" ? firstProps : props} />
  );
}

export const Marker = (props) => <View testID="marker" {...props} />;

/**
 * What is drawn after a return from another page. Android adds each polygon anew
 * (MapView.onAttachedToWindow) with the options that it first had (MapPolygon.getPolygonOptions).
 */
export const polygonsOnReturn = () =>
  screen.getAllByTestId("polygon").map(({ props }) => props.rebuilt);

async function touchMap({ lat, lng }) {
  const map = await screen.findByTestId("map");
  const { x, y } = MAP_ON_PAGE;
  await fireEvent(map, "touchStart", {
    nativeEvent: { pageX: x + lng * POINTS_PER_DEGREE, pageY: y - lat * POINTS_PER_DEGREE },
    currentTarget: { measure: (report) => report(0, 0, 0, 0, x, y) },
  });
  return map;
}

const report = (view, event, coordinate) => fireEvent(view, event, { nativeEvent: { coordinate } });
const isGoogles = (map) => map.props.provider === PROVIDER_GOOGLE;

export async function tapMap(finger) {
  await report(await touchMap(finger), "press", coordinateOf(finger));
}

/** Google's map reports the shop's place and no tap (MapView.onPoiClick, didTapPOIWithPlaceID). */
export async function tapShop(shop, finger) {
  const map = await touchMap(finger);
  if (isGoogles(map)) await report(map, "poiClick", coordinateOf(shop));
  else await report(map, "press", coordinateOf(finger));
}

/**
 * A marker reports its own place (onMarkerClick, didTapMarker, _handleTap). Only Google's on iOS can
 * let a tap through, and Apple's map does not ask whether a marker was hit (handleMapTap).
 */
export async function tapMarker(marker, finger) {
  const map = await touchMap(finger);
  const through = Platform.OS === "ios" && isGoogles(map) && marker.props.tappable === false;
  if (!through) await activateMarker(marker);
  if (through || !isGoogles(map)) await report(map, "press", coordinateOf(finger));
}

/** With no touch, as a screen reader does. */
export const activateMarker = (marker) => report(marker, "press", marker.props.coordinate);

/** Drags and pinches until the map is so many metres wide. */
export async function moveMap({ lat, lng }, metersAcross) {
  const longitudeDelta = metersAcross / 62_700;
  const region = { latitude: lat, longitude: lng, latitudeDelta: longitudeDelta, longitudeDelta };
  const map = await touchMap({ lat, lng });
  await fireEvent(map, "regionChangeStart");
  await fireEvent(map, "regionChangeComplete", region);
}

/** Where the app last sent the map. */
export function mapCentre() {
  const { latitude, longitude } = screen.getByTestId("map").props.region;
  return { lat: latitude, lng: longitude };
}
