import { movedBy } from "@kvarter/core";
import { render, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { MapCanvas } from "@/shared/map/canvas/map-canvas";
import { PIN, spotMarks } from "@/shared/map/map-marks";
import {
  activateMarker,
  moveMap,
  polygonsOnReturn,
  tapMap,
  tapMarker,
  tapShop,
} from "./support/fake-maps";

const SAFE_AREA = { top: 59, bottom: 34, left: 0, right: 0 };
const FRAME = { width: 390, height: 760, top: 120, bottom: 300 };
const PLACE = { lat: 55.68, lng: 12.57 };
const FINGER = movedBy(PLACE, 12, -30);

const onTap = jest.fn();

const Canvas = (drawing) => (
  <SafeAreaInsetsContext value={SAFE_AREA}>
    <MapCanvas
      label="Map"
      frame={FRAME}
      camera={{ centre: PLACE, metersPerPoint: 1 }}
      zones={[]}
      highlights={[]}
      marks={[]}
      onTap={onTap}
      onSettle={() => {}}
      {...drawing}
    />
  </SafeAreaInsetsContext>
);

const marker = () => screen.getByTestId("marker");
const taps = () => onTap.mock.calls.flat();

describe.each(Platform.OS === "ios" ? ["Google", "Apple"] : ["Google"])("%s's map", (maker) => {
  beforeEach(() => {
    jest.replaceProperty(require("@/services/map-provider"), "onGoogleMap", maker === "Google");
  });

  const ring = (north) => [
    [12, 55],
    [13, 55],
    [13, north],
    [12, 55],
  ];
  const area = { key: "zone", rings: [ring(56)], fill: "red", stroke: "red", strokeWidth: 1 };

  test.each([
    ["fill", { fill: "blue" }, { fillColor: "blue" }],
    ["stroke", { stroke: "blue" }, { strokeColor: "blue" }],
    ["stroke width", { strokeWidth: 2 }, { strokeWidth: 2 }],
    ["outline", { rings: [ring(56.00001)] }, { coordinates: [{}, {}, { latitude: 56.00001 }, {}] }],
    ["holes", { rings: [ring(56), ring(55.5)] }, { holes: [expect.anything()] }],
  ])("shows an area's latest %s on a return to it", async (_, change, drawn) => {
    await render(<Canvas zones={[area]} highlights={[area]} />);
    const changed = [{ ...area, ...change }];
    await screen.rerender(<Canvas zones={changed} highlights={changed} />);
    expect(polygonsOnReturn()).toMatchObject([drawn, drawn]);
  });

  test("keeps the native view of an area that looks the same", async () => {
    await render(<Canvas zones={[area]} />);
    const before = screen.getByTestId("polygon");
    await screen.rerender(<Canvas zones={[{ ...area, rings: [ring(56)] }]} />);
    expect(before).toBeOnTheScreen();
  });

  test("reports the finger's place for a tap on a shop", async () => {
    await render(<Canvas />);
    await tapShop(PLACE, FINGER);
    expect(taps()).toEqual([FINGER]);
  });

  test.each([
    ["pin", spotMarks(PLACE)],
    ["position", spotMarks(null, PLACE)],
  ])("reports the finger's place, once, for a tap on the %s", async (_, marks) => {
    await render(<Canvas marks={marks} />);
    await tapMarker(marker(), FINGER);
    expect(taps()).toEqual([FINGER]);
  });

  test("reports the mark's place when a screen reader presses it, also after a drag", async () => {
    await render(<Canvas marks={spotMarks(PLACE)} />);
    await tapMap(FINGER);
    await activateMarker(marker());
    await moveMap(FINGER, 500);
    await activateMarker(marker());
    expect(taps()).toEqual([FINGER, PLACE, PLACE]);
  });

  test("gives a tap to a mark's action alone, and the next tap to the map", async () => {
    const action = { label: "Car park", onPress: jest.fn() };
    await render(
      <Canvas marks={[{ key: "p", point: PLACE, view: <View />, zIndex: 1, action }]} />,
    );
    await tapMarker(marker(), PLACE);
    await tapMap(FINGER);
    expect(action.onPress).toHaveBeenCalledTimes(1);
    expect(taps()).toEqual([FINGER]);
  });

  test("stands the pin on its tip, so that it covers nothing below", async () => {
    await render(<Canvas marks={spotMarks(PLACE)} />);
    expect(marker().props).toMatchObject({
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -PIN.height / 2 },
    });
  });

  test("allows for the status bar once", async () => {
    await render(<Canvas />);
    const addedByUiKit = maker === "Apple" ? SAFE_AREA.top : 0;
    expect(screen.getByTestId("map").props.mapPadding.top + addedByUiKit).toBe(FRAME.top);
  });
});
