import { useRef, type RefObject } from "react";
import type { GestureResponderEvent, HostInstance } from "react-native";
import type MapView from "react-native-maps";
import type { LatLng, Point } from "react-native-maps";
import { onGoogleMap } from "@/services/map-provider";
import type { CanvasProps, Mark } from "./drawing";

export interface PressEvent {
  nativeEvent: { coordinate: LatLng };
}

/** Makes one touch one tap, at the finger. A marker or a shop reports only its own place. */
export function useNativeTaps(map: RefObject<MapView | null>, onTap: CanvasProps["onTap"]) {
  const touch = useRef<{ finger?: Point; answered?: boolean }>({});
  const tapAt = ({ latitude, longitude }: LatLng) => onTap({ lat: latitude, lng: longitude });

  function forgetTouch() {
    touch.current = {};
  }

  function noteTouch({ nativeEvent: { pageX, pageY }, currentTarget }: GestureResponderEvent) {
    // locationX would count from the marker that was touched, on Apple's map.
    (currentTarget as HostInstance).measure((_x, _y, _width, _height, left, top) => {
      touch.current = { finger: { x: pageX - left, y: pageY - top } };
    });
  }

  function pressMap({ nativeEvent }: PressEvent) {
    if (!touch.current.answered) tapAt(nativeEvent.coordinate);
    forgetTouch();
  }

  async function tapAtFinger({ nativeEvent: { coordinate } }: PressEvent) {
    // A screen reader presses with no finger.
    const { finger } = touch.current;
    forgetTouch();
    const underFinger = finger && (await map.current?.coordinateForPoint(finger).catch(() => null));
    tapAt(underFinger ?? coordinate);
  }

  function pressMark({ action }: Mark, event: PressEvent) {
    if (action) action.onPress();
    else void tapAtFinger(event);
    // Apple's map may go on to report the same touch as a tap of its own.
    touch.current = { answered: !onGoogleMap };
  }

  const mapHandlers = {
    onTouchStart: noteTouch,
    onRegionChangeStart: () => delete touch.current.finger,
    onPress: pressMap,
    onPoiClick: tapAtFinger,
  };
  return { mapHandlers, pressMark };
}
