import { fireEvent, screen } from "@testing-library/react-native";
import { Component } from "react";
import { View } from "react-native";

export const PROVIDER_GOOGLE = "google";

export default class MapView extends Component {
  componentDidMount() {
    this.props.onMapReady();
    this.animateToRegion(this.props.initialRegion);
  }

  animateToRegion(region) {
    this.setState({ region });
    this.props.onRegionChangeComplete(region);
  }

  render() {
    return <View testID="map" {...this.props} {...this.state} />;
  }
}

export const Polygon = (props) => <View testID="polygon" {...props} />;
export const Marker = (props) => <View testID="marker" {...props} />;

/** `event` is "poiClick" for a tap on a shop's icon. */
export async function tapMap({ lat, lng }, event = "press") {
  const nativeEvent = { coordinate: { latitude: lat, longitude: lng } };
  await fireEvent(await screen.findByTestId("map"), event, { nativeEvent });
}

/** Drags and pinches until the map is so many metres wide. */
export async function moveMap({ lat, lng }, metersAcross) {
  const longitudeDelta = metersAcross / 62_700;
  const region = { latitude: lat, longitude: lng, latitudeDelta: longitudeDelta, longitudeDelta };
  await fireEvent(await screen.findByTestId("map"), "regionChangeComplete", region);
}

/** Where the app last sent the map. */
export function mapCentre() {
  const { latitude, longitude } = screen.getByTestId("map").props.region;
  return { lat: latitude, lng: longitude };
}
