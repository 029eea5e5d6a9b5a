import { ruleContent } from "@kvarter/core";
import { act, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { refreshPosition } from "@/state/focus";
import { previewTime } from "@/state/viewed-time";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import { setPosition } from "./support/fake-location";
import { tapMap } from "./support/fake-maps";
import {
  ODENSE,
  arrive,
  drawnSign,
  expectShown,
  park,
  parkHereButton,
  remindersDue,
  skipTo,
  tuesday,
} from "./support/parking";
import { letTimePass, press, unreachableApi } from "./support/phone";
import { launchSignedIn, typeInto } from "./support/signed-in";
import { createStandIn } from "./support/stand-in";

async function standAt(face, options) {
  const driver = await arrive({ spot: ODENSE, vehicles: [{}], ...options });
  await press("Read a sign");
  await press(face, "radio");
  return driver;
}

async function enterTwoHours() {
  await press("2 timer", "checkbox");
  await press("Hours", "tab");
  await press("Black 8-18", "checkbox");
}

const verdict = () => within(screen.getByTestId("sign-verdict"));

function expectVerdict(...texts) {
  for (const text of texts) expect(verdict().getAllByText(text)[0]).toBeOnTheScreen();
}

test("with nothing downloaded and no server, a sign leads to the checklist and a reminder", async () => {
  const api = createStandIn({ catalogue: EXAMPLE_CATALOGUE });
  const send = (call) => (call.path.startsWith("/zones") ? unreachableApi : api).send(call);
  const { restart } = await arrive({ spot: ODENSE, vehicles: [{}], api: { ...api, send } });
  await restart({ api: unreachableApi });
  await expectShown("Not downloaded yet");
  await press("Read a sign");
  await press("Parking", "radio");
  await enterTwoHours();
  await press("No, none");
  expectVerdict("For Family car · Petrol", "Max 2 hours", "15:15", /set disc to 13:15/);
  await expectShown("Mon–Fri · 08:00–18:00");

  await press("Checklist");
  await expectShown("Set disc to 13:15", "Move by 15:15");
  await press("Done");
  expect(drawnSign()).toHaveAccessibleName("The sign as entered: Parking, 2 timer, 8-18");
  await park();
  expect(remindersDue()).toEqual([tuesday("15:00")]);
});

test("a bare P is free only once the driver has looked for payment", async () => {
  await standAt("Parking");
  expectVerdict("Check the sign", "Any sign of payment nearby?");
  await press("No, none");
  expectVerdict("Free now");
  await press(/You saw no sign of payment/);
  await press("Yes");
  expectVerdict("Paid at all hours");
  expect(drawnSign()).toHaveAccessibleName(/Parking, Parking zone, Mod betaling/);
});

test("the verdict keeps a paid zone's price, and follows the clock rather than a preview", async () => {
  await standAt("Parking", { spot: EXAMPLE_SPOTS.paid });
  await act(async () => previewTime(Date.parse(tuesday("22:00"))));
  await enterTwoHours();
  expectVerdict("Paid until 18:00", "20 kr", /Max 2 hours/);
  await skipTo(tuesday("18:00"));
  expectVerdict("Free now");
});

test("unread words and bad hours are named, kept, and can be mended", async () => {
  await standAt("Parking", { spot: EXAMPLE_SPOTS.free });
  await typeInto("Other words", "hojst 1 time\nkun for sejlere");
  expectVerdict("Check the sign", /not understood: “kun for sejlere”/);
  await press("Remove kun for sejlere");
  expectVerdict("Max 1 hour");

  await press("Hours", "tab");
  await typeInto("Black", "8-27");
  expect(screen.getByRole("alert")).toHaveTextContent(/from 0 to 24/);
  expect(screen.getByLabelText("Black")).toHaveDisplayValue("8-27");
  expectVerdict("Check the sign", /“8-27”/);
  await typeInto("Black", "8-12");
  expectVerdict("Free now");
});

test("common words are ticked on and off", async () => {
  await standAt("Parking");
  await press("Common words");
  await press(/P-tilladelse påkrævet/, "checkbox");
  await press(/Gratis/, "checkbox");
  await press(/Gratis/, "checkbox");
  await press("Done");
  expect(screen.getByLabelText("Other words")).toHaveDisplayValue("P-tilladelse påkrævet");
  expectVerdict("Reserved: permit holders");
});

test("a bay for electric cars opens once the driver has added one", async () => {
  await standAt("Parking", { vehicles: [] });
  await press("3 timer", "checkbox");
  await press("Symbols", "tab");
  await press("Electric car", "checkbox");
  expectVerdict("Check the sign", /Choose Only or Except/);
  await press("Only", "radio");
  expectVerdict("No vehicle chosen", "Reserved: electric cars");
  expect(parkHereButton()).toBeNull();

  await press(/Add your vehicle/);
  await typeInto("Name", "Zoe");
  await press("Electric", "radio");
  await press("Save");
  await letTimePass(100);
  expectVerdict("For Zoe · Electric", "Max 3 hours");
});

test("hours beside an exception count once the driver has said where they stand", async () => {
  await standAt("No parking", { spot: EXAMPLE_SPOTS.free });
  await typeInto("Other words", "undtagen taxi");
  await press("Hours", "tab");
  await typeInto("Black", "7-11");
  expectVerdict("No parking", /7-11 can be read in two ways/);
  await press("Above it");
  expectVerdict("Free now", "07:00");
});

test("hours that may be red are asked about before Park here, and the answer can be changed", async () => {
  await standAt("Parking", { spot: EXAMPLE_SPOTS.free });
  await skipTo("2027-01-17T11:05:00+01:00");
  await typeInto("Other words", "1 time\n9-18\n(9-14)\n10-16");
  expectVerdict("Check the sign");
  await expectShown("Is 10-16 printed in red?", "Waits for your answer");
  expect(parkHereButton()).toBeNull();

  await press("Not red");
  expectVerdict("Free now");
  await press(/10-16 is not red/);
  await press("Yes, red");
  expectVerdict("Max 1 hour", "12:15");
  await park();
  expect(remindersDue()).toEqual(["2027-01-17T12:00:00+01:00"]);
});

test("leave to load leaves the ban standing", async () => {
  await standAt("No parking");
  await typeInto("Other words", "Af- og pålæsning tilladt 7-11");
  expectVerdict("No parking");
  await expectShown(/Loading is allowed, but parking is not/);
  expect(parkHereButton()).toBeNull();
});

test("the map's ban holds where the sign is silent, and Park here waits for its end", async () => {
  const zoneId = EXAMPLE_CATALOGUE.zones.find(({ kind }) => kind === "free").id;
  const ban = {
    ...ruleContent({ start: "08:00", end: "14:00", noParking: true }),
    id: "ban",
    zoneId,
  };
  const catalogue = { ...EXAMPLE_CATALOGUE, rules: [...EXAMPLE_CATALOGUE.rules, ban] };
  await standAt("Parking", { spot: EXAMPLE_SPOTS.free, api: createStandIn({ catalogue }) });
  await typeInto("Other words", "1 time 14-18");
  expectVerdict("No parking until 14:00");
  expect(parkHereButton()).toBeNull();

  await skipTo(tuesday("14:05"));
  await park();
  expect(remindersDue()).toEqual([tuesday("15:00")]);
});

test("a sign is remembered at its own pole, and at no other", async () => {
  await standAt("No stopping");
  await press("Back");
  await press("Read a sign");
  expect(drawnSign()).toHaveAccessibleName(/No stopping/);
  await press("Back");
  await tapMap(EXAMPLE_SPOTS.free);
  await expectShown("Example free zone");
  await press("Read a sign");
  expect(drawnSign()).toHaveAccessibleName("An empty pole");
  expect(screen.queryByTestId("sign-verdict")).toBeNull();
});

test("without a position it says where it takes the pole to be, until one arrives", async () => {
  await launchSignedIn();
  await press("Read a sign");
  await press("Parking", "radio");
  await expectShown(/the middle of the map is used/);
  await setPosition(EXAMPLE_SPOTS.paid);
  await act(refreshPosition);
  await letTimePass(100);
  expectVerdict("Paid until 18:00");
  expect(screen.queryByText(/the middle of the map is used/)).toBeNull();
});

test("above the keyboard, the buttons give way to the verdict", async () => {
  const keyboard = (event) =>
    act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { height: 300 } }));
  await standAt("Parking");
  await enterTwoHours();
  await keyboard("keyboardDidShow");
  expect(screen.getByText("Max 2 hours · move by 15:15", { hidden: true })).toBeTruthy();
  expect(parkHereButton()).toBeNull();
  await keyboard("keyboardDidHide");
  expect(parkHereButton()).toBeOnTheScreen();
});
