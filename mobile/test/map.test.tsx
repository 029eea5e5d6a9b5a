import { MOST_SHAPES, bareSign, metersBetween, movedBy } from "@kvarter/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { useKeptSigns } from "@/state/kept-signs";
import { previewTime } from "@/state/viewed-time";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import { GENERATED_CENTRE, generateCatalogue } from "../../test/support/generated-catalogue";
import { location, setPosition } from "./support/fake-location";
import { mapCentre, moveMap, tapMap, tapMarker, tapShop } from "./support/fake-maps";
import { BANNER, NO_DATA, expectCard, launchAt } from "./support/map-card";
import { appBecomes, letTimePass, press, setTextSize } from "./support/phone";
import { launchSignedIn } from "./support/signed-in";
import { createStandIn } from "./support/stand-in";

const HAMBURG = { lat: 53.55, lng: 9.99 };

const markersAt = ({ lat, lng }) =>
  screen.queryAllByTestId("marker").filter(({ props: { coordinate } }) => {
    return coordinate.latitude === lat && coordinate.longitude === lng;
  });

beforeEach(() => setTextSize(1));

test("acceptance check 1: the card shows the zone under the driver, with operator and price", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  await expectCard("Example paid zone", "Example Kommune", "Paid until 18:00", "20 kr");
  expect(mapCentre()).toEqual(EXAMPLE_SPOTS.paid);
});

test("acceptance check 2: a tap moves the pin to another zone, and the card follows", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  const tapped = movedBy(EXAMPLE_SPOTS.twoHours, 30, 30);
  await tapMap(tapped);
  await expectCard("Example 2-hour zone", "Max 2 hours");
  await waitFor(() => expect(markersAt(tapped)).toHaveLength(1));
});

test("acceptance check 3: a point in another country has no rule data", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  await tapMap(HAMBURG);
  await expectCard(NO_DATA);
});

test("acceptance check 11: without location there is a banner, and a tap shows rules", async () => {
  location.permission = "denied";
  await launchAt(null);
  expect(metersBetween(mapCentre(), { lat: 55.6761, lng: 12.5683 })).toBeLessThan(1000);
  expect(screen.queryByTestId("place-card")).toBeNull();
  await tapMap(EXAMPLE_SPOTS.paid);
  await expectCard("Paid until 18:00");
  await press(BANNER);
  await press("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("with large text, the banner gives way to the card", async () => {
  setTextSize(2);
  await launchAt(null);
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  await tapMap(EXAMPLE_SPOTS.paid);
  await expectCard("Paid until 18:00");
  expect(screen.queryByText(BANNER)).toBeNull();
});

describe("taps", () => {
  test("no shape swallows one, and one on a shop's icon counts", async () => {
    await launchAt(EXAMPLE_SPOTS.paid);
    const shapes = await screen.findAllByTestId("polygon");
    expect(shapes.filter(({ props }) => props.tappable !== false)).toEqual([]);
    await tapShop(EXAMPLE_SPOTS.twoHours, EXAMPLE_SPOTS.free);
    await expectCard("Example free zone");
  });

  test("what a tap leaves as it was is not drawn again", async () => {
    await launchAt(EXAMPLE_SPOTS.paid);
    const label = async () => (await screen.findByLabelText("Zone: 2 h")).props;
    const zones = () =>
      screen.getAllByTestId("polygon").flatMap(({ props }) => (props.zIndex ? [] : props));
    const [labelBefore, zonesBefore] = [await label(), zones()];
    expect(zonesBefore.length).toBeGreaterThan(1);

    await tapMap(EXAMPLE_SPOTS.private);
    await expectCard("Example private lot");
    await waitFor(() => expect(screen.getByTestId("pin", { hidden: true })).toBeTruthy());
    expect(zones().filter((props) => !zonesBefore.includes(props))).toEqual([]);
    expect(await label()).toBe(labelBefore);
  });

  test("a small lot inside a large zone answers for itself", async () => {
    const corners = [
      [12.4, 55.5],
      [12.7, 55.5],
      [12.55, 55.7],
      [12.4, 55.5],
    ];
    const polygon = { type: "Polygon", coordinates: [corners] };
    const [paid, ...others] = EXAMPLE_CATALOGUE.zones;
    const catalogue = { ...EXAMPLE_CATALOGUE, zones: [...others, { ...paid, polygon }] };
    await launchAt(EXAMPLE_SPOTS.paid, createStandIn({ catalogue }));
    await tapMap(EXAMPLE_SPOTS.private);
    await expectCard("Example private lot", "12 kr");
  });

  test("a label chooses its zone, wherever the finger lands on it", async () => {
    await launchAt(EXAMPLE_SPOTS.paid);
    await tapMarker(await screen.findByLabelText("Zone: 2 h"), EXAMPLE_SPOTS.free);
    await expectCard("Example 2-hour zone");
  });

  test("a gathering of car parks comes apart", async () => {
    const [carPark] = EXAMPLE_CATALOGUE.privateCarParks;
    const other = { ...carPark, id: "other", name: "Other", rules: [] };
    const privateCarParks = [carPark, { ...other, location: movedBy(carPark.location, 150, 0) }];
    const catalogue = { ...EXAMPLE_CATALOGUE, privateCarParks };
    await launchAt(EXAMPLE_SPOTS.paid, createStandIn({ catalogue }));
    await moveMap(EXAMPLE_SPOTS.carPark, 5000);
    await fireEvent.press(await screen.findByLabelText("2 car parks. Zoom in"));
    expect(await screen.findAllByLabelText(/^Car park: /)).toHaveLength(2);
  });

  test("a car park's sign leads to the car park", async () => {
    await launchAt(EXAMPLE_SPOTS.paid);
    await moveMap(EXAMPLE_SPOTS.carPark, 1500);
    await fireEvent.press(await screen.findByLabelText("Car park: Example car park"));
    expect(await screen.findByRole("heading", { name: "Example car park" })).toBeOnTheScreen();
  });
});

describe("the position", () => {
  test("leads the card until a pin is placed, and again after Locate me", async () => {
    await launchAt(EXAMPLE_SPOTS.paid);
    await setPosition(EXAMPLE_SPOTS.twoHours);
    await expectCard("Example 2-hour zone");
    await tapMap(EXAMPLE_SPOTS.free);
    await setPosition(EXAMPLE_SPOTS.noParking);
    await expectCard("Example free zone");
    await press("Locate me");
    await expectCard("Example no-parking zone");
    expect(mapCentre()).toEqual(EXAMPLE_SPOTS.noParking);
  });

  test("does not pull back a map that the driver has dragged away", async () => {
    await launchAt(EXAMPLE_SPOTS.paid);
    await moveMap(GENERATED_CENTRE, 2000);
    await setPosition(movedBy(EXAMPLE_SPOTS.paid, 10, 0));
    expect(mapCentre()).toEqual(EXAMPLE_SPOTS.paid);
  });

  test.each([
    ["was skipped", {}],
    ["is off for the whole phone", { permission: "granted", switchedOn: false }],
  ])("can be turned on from the banner if it %s", async (_why, state) => {
    Object.assign(location, state);
    await launchAt(null);
    await press(BANNER);
    await setPosition(EXAMPLE_SPOTS.paid);
    await expectCard("Example paid zone");
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  test("when slow, shows no rules until it comes", async () => {
    location.permission = "granted";
    await launchAt(null);
    expect(screen.getByText("Finding your position…")).toBeOnTheScreen();
    await letTimePass(10_000);
    expect(screen.getByText("No position yet")).toBeOnTheScreen();
    await setPosition(EXAMPLE_SPOTS.paid);
    await expectCard("Example paid zone");
  });

  test("when rough, says so until the driver points out the car", async () => {
    await launchAt({ ...EXAMPLE_SPOTS.paid, accuracyMeters: 400 });
    expect(screen.getByText(/may be 400\sm off/)).toBeOnTheScreen();
    await tapMap(EXAMPLE_SPOTS.free);
    await expectCard("Example free zone");
    expect(screen.queryByText(/may be 400\sm off/)).toBeNull();
  });

  test("when abroad, offers a way to Copenhagen", async () => {
    await launchAt(HAMBURG);
    await expectCard(NO_DATA);
    await press(/Kvarter covers Denmark/);
    expect(metersBetween(mapCentre(), GENERATED_CENTRE)).toBeLessThan(1000);
  });

  test("and the pin are forgotten during a drive with the app in the background", async () => {
    await launchAt(EXAMPLE_SPOTS.free);
    await tapMap(EXAMPLE_SPOTS.free);
    await expectCard("Free now");
    await appBecomes("background");
    location.coords = null;
    jest.setSystemTime(Date.now() + 20 * 60_000);
    await appBecomes("active");
    expect(screen.queryByText("Free now")).toBeNull();
    expect(screen.getByText("Finding your position…")).toBeOnTheScreen();
  });
});

describe("labels", () => {
  test("follow a preview", async () => {
    await launchAt(EXAMPLE_SPOTS.noParking);
    await moveMap(EXAMPLE_SPOTS.paid, 200);
    expect(await screen.findByText("20 kr/h")).toBeOnTheScreen();
    await act(async () => previewTime(Date.parse("2027-01-17T10:00:00+01:00")));
    expect(screen.getAllByTestId("marker")[0]).toHaveTextContent("Free");
  });

  test("follow the clock", async () => {
    await launchAt(EXAMPLE_SPOTS.free);
    await moveMap(EXAMPLE_SPOTS.paid, 200);
    expect(await screen.findByText("20 kr/h")).toBeOnTheScreen();
    jest.setSystemTime(new Date("2027-01-12T17:59:30+01:00"));
    await letTimePass(60_000);
    expect(screen.queryByText("20 kr/h")).toBeNull();
  });

  test.each([
    ["petrol", "20 kr/h · 3 h"],
    ["electric", "3 h"],
  ])("are tailored to the car: %s", async (fuel, label) => {
    await launchSignedIn({ vehicles: [{ fuel }] });
    await moveMap(EXAMPLE_SPOTS.electricExempt, 200);
    expect(await screen.findByText(label)).toBeOnTheScreen();
  });
});

test("from far out, a dot shows where there is data", async () => {
  await launchAt(HAMBURG);
  await moveMap({ lat: 56, lng: 11 }, 600_000);
  const { coordinates } = (await screen.findByTestId("polygon")).props;
  const edge = { lat: coordinates[0].latitude, lng: coordinates[0].longitude };
  expect(metersBetween(edge, EXAMPLE_SPOTS.free)).toBeLessThan(6000);
});

test("of 200 kept signs in view, the 20 nearest the middle are marked", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  const sign = { readAt: "2027-01-10T10:00:00Z", pole: { signs: [bareSign("no_parking")] } };
  const kept = Array.from({ length: 200 }, (_, n) => {
    return { ...sign, ...movedBy(EXAMPLE_SPOTS.paid, 260 - n, 0) };
  });
  await act(async () => useKeptSigns.setState({ kept }));
  expect(await screen.findAllByLabelText("Your sign")).toHaveLength(20);
  expect(markersAt(kept.at(-1))).toHaveLength(1);
});

test("30,000 kerbs make a bounded number of native shapes at every scale", async () => {
  const { catalogue } = generateCatalogue({ kerbs: 30_000 });
  await launchAt(GENERATED_CENTRE, createStandIn({ catalogue }));
  await expectCard("Generated Kommune");
  const counts = [];
  for (const metersAcross of [300, 1200, 5000, 40_000, 500_000]) {
    await moveMap(GENERATED_CENTRE, metersAcross);
    await letTimePass(100);
    counts.push(screen.queryAllByTestId("polygon").length);
    expect(screen.getAllByTestId("marker").length).toBeLessThan(40);
  }
  // The one more is the outline of the zone that the card is about.
  expect(Math.max(...counts)).toBe(MOST_SHAPES + 1);
});
