import { ruleContent, rulesOwnedBy } from "@kvarter/core";
import { screen, within } from "@testing-library/react-native";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import { setPosition } from "./support/fake-location";
import { tapMap } from "./support/fake-maps";
import { notifications } from "./support/fake-notifications";
import { wipeDatabases } from "./support/fake-sqlite";
import { expectCard } from "./support/map-card";
import {
  NOWHERE,
  arrive,
  confirmParking,
  exampleWith,
  expectShown,
  northOf,
  openFor,
  parkFromMap,
  parkHereButton,
  putArrivalBack,
  remindersDue,
  signAt,
  skipTo,
  takeAnotherPhone,
  tuesday,
  wakeUp,
  wednesday,
} from "./support/parking";
import { launchApp, letTimePass, press } from "./support/phone";
import { signInAs } from "./support/signed-in";
import { createStandIn } from "./support/stand-in";

const CHANGED = "The terms of your stay have changed";

test("a tick begins the stay, and neither time nor a look at another spot moves it", async () => {
  await arrive({ plan: "expired" });
  await press("Checklist");
  await expectShown("If you arrive 13:05");
  await press(/Set disc/, "checkbox");
  await press("Back");

  await skipTo(tuesday("13:35"));
  await openFor("Checklist", { spot: EXAMPLE_SPOTS.electricExempt });
  await press("Done");
  await skipTo(tuesday("14:10"));
  await expectCard("15:15");
  await press("Checklist");
  await expectShown("Move by 15:15", "Arrived 13:05");
  expect(screen.getByRole("checkbox", { name: /Set disc/ })).toBeChecked();
});

test("a corrected arrival holds when the checklist is opened again, and for Park here", async () => {
  await arrive({ time: "14:30" });
  await press("Checklist");
  await putArrivalBack("13:05");
  await press("Back");
  await press("Checklist");
  await expectShown("Move by 15:15");
  await press("Done");
  await parkFromMap();
  expect(remindersDue()).toEqual([tuesday("15:00")]);
});

test("correcting a session's arrival moves its deadline everywhere", async () => {
  const { elsewhere } = await arrive();
  await parkFromMap();
  await press("Map", "tab");
  await press("Checklist");
  await putArrivalBack("12:20");
  await expectShown("Move by 14:30");
  await press("Done");
  await expectCard("14:30");
  await press(/^Parked.*Move by 14:30/);
  expect(await screen.findByRole("timer", { name: /Move by 14:30/ })).toBeOnTheScreen();
  expect(remindersDue()).toEqual([tuesday("14:15")]);
  expect(screen.queryByText(CHANGED)).toBeNull();
  const [{ moveBy }] = await elsewhere("GET", "/sessions");
  expect(Date.parse(moveBy)).toBe(Date.parse(tuesday("14:30")));
});

test("a look at a bay's checklist from afar is no arrival", async () => {
  const bay = EXAMPLE_SPOTS.fifteenMinutes;
  await arrive({ spot: northOf(bay, 300), time: "10:00" });
  await openFor("Checklist", { spot: bay });
  await press("Done");
  await skipTo(tuesday("10:30"));
  await setPosition(bay);
  await expectCard("10:45");
  await press("Checklist");
  await expectShown("Move by 10:45");
});

test("a sign stays with the stay: on the map's Park here, after a restart and on another phone", async () => {
  const { restart, user } = await arrive({ spot: NOWHERE });
  await openFor("ParkHere", signAt(NOWHERE, "Parkering forbudt 15-18", { kind: "free" }));
  await confirmParking();

  for (const begin of [() => press("Map", "tab"), restart, () => takeAnotherPhone(user, restart)]) {
    await begin();
    await expectCard("Your sign", "15:00");
    await press("Park here");
    await expectShown("15:00", "No parking from 15:00", "Your sign");
    await confirmParking();
    await expectShown("Move by 15:00", "No parking from 15:00");
    expect(remindersDue()).toEqual([tuesday("14:45")]);
  }
  expect(notifications.waiting()[0].content.body).toBe("Parking is banned from then");
});

test("Park here asks whether an old pin or the phone's position is meant", async () => {
  await arrive({ time: "12:05" });
  await tapMap(EXAMPLE_SPOTS.paid);
  await skipTo(tuesday("13:05"));
  await press("Park here");
  await expectShown("Where is the car?");
  expect(parkHereButton()).toBeDisabled();
  await press("Where I am", "radio");
  await confirmParking();
  expect(remindersDue()).toEqual([tuesday("15:00")]);
});

test("parking near a forgotten session asks whether the car has left", async () => {
  const { elsewhere } = await arrive({ time: "10:05" });
  await parkFromMap();
  await skipTo(tuesday("15:10"));
  const { lat, lng } = northOf(EXAMPLE_SPOTS.twoHours, 60);
  await setPosition({ lat, lng });
  await press("Map", "tab");
  await press("Park here");
  await expectShown("Has the car left since 10:05?");
  expect(parkHereButton()).toBeDisabled();
  await press("No, still here", "radio");
  await expectShown("Your time ran out at 12:15");
  await press("Yes, just parked", "radio");
  await confirmParking();
  expect(remindersDue()).toEqual([tuesday("17:00")]);
  expect(await elsewhere("GET", "/sessions")).toMatchObject([{ lat, lng }, { state: "ended" }]);
});

test("leaving and parking again within the hour does not restart a limit unasked", async () => {
  await arrive();
  await parkFromMap();
  await skipTo(tuesday("14:30"));
  await press("I've left");
  await press("Map", "tab");
  await press("Park here");
  await expectShown("Has the car left since 13:05?");
  expect(parkHereButton()).toBeDisabled();
  await press("No, still here", "radio");
  await confirmParking();
  expect(remindersDue()).toEqual([tuesday("15:00")]);
});

test("a tick somewhere else asks before it ends a session", async () => {
  await arrive();
  await parkFromMap();
  await openFor("Checklist", { spot: EXAMPLE_SPOTS.electricExempt });
  await press(/Set disc/, "checkbox");
  await press("Just looking");
  await letTimePass(100);
  expect(remindersDue()).toEqual([tuesday("15:00")]);

  await press(/Set disc/, "checkbox");
  await press("I'm parked here");
  await letTimePass(100);
  expect(screen.getByRole("checkbox", { name: /Set disc/ })).toBeChecked();
  expect(remindersDue()).toEqual([]);
});

test("a stay that began before signing in goes on afterwards", async () => {
  const api = createStandIn({ catalogue: EXAMPLE_CATALOGUE });
  await setPosition(EXAMPLE_SPOTS.twoHours);
  await launchApp({ at: tuesday("13:05"), api });
  await press("Checklist");
  await press("Done");
  await skipTo(tuesday("13:20"));
  await press("Account", "tab");
  await signInAs(api);
  await parkFromMap();
  expect(remindersDue()).toEqual([tuesday("15:00")]);
});

describe("terms and reminders follow, and the driver is told,", () => {
  test("when the parked car's fuel is corrected", async () => {
    const catalogue = exampleWith("example-2-hour-zone", { exemptFuels: ["electric"] });
    const { elsewhere, restart } = await arrive({ catalogue, vehicles: [{ fuel: "electric" }] });
    await parkFromMap();
    expect(remindersDue()).toEqual([]);

    const [{ id }] = await elsewhere("GET", "/vehicles");
    await elsewhere("PATCH", `/vehicles/${id}`, { fuel: "hybrid" });
    await wakeUp();
    expect(remindersDue()).toEqual([tuesday("15:00")]);
    await restart();
    await press("Parking", "tab");
    await expectShown(CHANGED, "Max 2 hours · Move by 15:15");
    await press("Got it");
    await wakeUp();
    expect(screen.queryByText(CHANGED)).toBeNull();
  });

  test("when staff change the rules", async () => {
    const { api } = await arrive();
    await parkFromMap();
    api.zones.save(exampleWith("example-2-hour-zone", { maxMinutes: 60 }));
    await wakeUp();
    await expectShown(CHANGED, "Move by 14:15");
    expect(remindersDue()).toEqual([tuesday("14:00")]);
    await press("Got it");
    expect(screen.queryByText(CHANGED)).toBeNull();
  });
});

test("making another vehicle active leaves the parked one, unless the driver says so", async () => {
  const vehicles = [{}, { name: "Bike", size: "motorcycle" }];
  const { elsewhere } = await arrive({ vehicles });
  await parkFromMap();
  const [, bike] = await elsewhere("GET", "/vehicles");
  await elsewhere("PATCH", "/account", { activeVehicleId: bike.id });
  await wakeUp();
  await press("Map", "tab");
  await expectCard("15:15");
  await press("Checklist");
  await press("It is Bike that is parked here");
  await expectShown("Move by 15:05");
  expect(remindersDue()).toEqual([tuesday("14:50")]);
});

test("more hours are priced as part of the stay, whose free ones are used", async () => {
  const priceSteps = [
    { afterMinutes: 120, pricePerHourDkk: 23 },
    { afterMinutes: 180, pricePerHourDkk: 27 },
  ];
  const catalogue = exampleWith("example-paid-zone", { pricePerHourDkk: 0, priceSteps });
  await arrive({ catalogue, spot: EXAMPLE_SPOTS.paid, time: "10:00" });
  await parkFromMap();
  await skipTo(tuesday("12:00"));
  await press("Map", "tab");
  await press(/Example paid zone/);
  const estimate = within(await screen.findByTestId("stay-estimate"));
  expect(estimate.getByText(/10:00 to 14:00/)).toBeOnTheScreen();
  expect(estimate.getByText("50 kr")).toBeOnTheScreen();
});

test("where the limit's hours end first, the reminder sounds again before the car must move", async () => {
  const catalogue = exampleWith("example-2-hour-zone", { end: "19:00", maxMinutes: 180 });
  await arrive({ catalogue, time: "17:30" });
  await parkFromMap();
  expect(remindersDue()).toEqual([tuesday("18:45"), wednesday("10:45")]);
  await press("I've left");
  await letTimePass(100);
  expect(remindersDue()).toEqual([]);
});

test.each(["lost its cache", "yet to download them"])(
  "a session shows and reminds on a phone that has %s, with no zones",
  async (kind) => {
    const { api, restart, user } = await arrive();
    await parkFromMap();
    const send = (call) => (call.path.startsWith("/zones") ? Promise.reject() : api.send(call));
    const withoutZones = () => restart({ api: { send } });
    wipeDatabases();
    await (kind === "lost its cache" ? withoutZones() : takeAnotherPhone(user, withoutZones));
    await expectShown("Not downloaded yet");
    await press(/^Parked/);
    await expectShown("Move by 15:15", "Set to 13:15");
    expect(remindersDue()).toEqual([tuesday("15:00")]);
  },
);

test("a car that stands for weeks is told of a ban that was too far off when it arrived", async () => {
  const roadworks = ruleContent({ noParking: true, validFrom: "2027-02-01" });
  const catalogue = { ...EXAMPLE_CATALOGUE, rules: rulesOwnedBy("example-paid-zone", [roadworks]) };
  await arrive({ spot: EXAMPLE_SPOTS.paid, catalogue });
  await parkFromMap();
  expect(remindersDue()).toEqual([]);
  await skipTo("2027-01-25T10:00:00+01:00");
  await wakeUp();
  await expectShown(CHANGED);
  expect(remindersDue()).toEqual(["2027-01-31T23:45:00+01:00"]);
});
