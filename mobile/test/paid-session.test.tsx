import { ruleContent, rulesOwnedBy } from "@kvarter/core";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { useCamera } from "@/features/map/camera-store";
import { useFocus } from "@/state/focus";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import { setPosition } from "./support/fake-location";
import { notifications } from "./support/fake-notifications";
import {
  arrive,
  confirmParking,
  exampleWith,
  expectShown,
  northOf,
  openFor,
  parkFromMap,
  remindersDue,
  remindersShown,
  skipTo,
  tuesday,
  wakeUp,
  wednesday,
} from "./support/parking";
import { letTimePass, press } from "./support/phone";
import { typeInto } from "./support/signed-in";

const PAID = "example-paid-zone";

async function parkAndPay(options) {
  const phone = await arrive({ spot: EXAMPLE_SPOTS.paid, time: "10:05", ...options });
  await parkFromMap();
  return phone;
}

async function choose(name) {
  await press(name, "radio");
  await letTimePass(100);
}

test("a paid session shows the cost so far, the rate, what follows and how to pay", async () => {
  const zones = EXAMPLE_CATALOGUE.zones.map((zone) => ({ ...zone, code: "4471" }));
  await parkAndPay({ catalogue: { ...exampleWith(PAID, { pricePerHourDkk: 47 }), zones } });
  await skipTo(tuesday("11:35"));
  await expectShown("70.50 kr", "1:30:00", "Since 10:05", "Pay by: App, Pay machine");
  await expectShown(/^47 kr\/h until 18:00, then free/);
  await press("Copy zone code 4471");
  await expectShown("Copied");
  expect(setStringAsync).toHaveBeenLastCalledWith("4471");
  await press("Map", "tab");
  expect(screen.getByRole("button", { name: /^Parked\./ })).toHaveTextContent(/70\.50 kr/);
});

test("a price that is not known is never shown as 0 kr", async () => {
  await parkAndPay({ catalogue: exampleWith(PAID, { pricePerHourDkk: null, priceUnknown: true }) });
  expect(screen.getByTestId("cost-so-far")).toHaveTextContent(/Not known/);
  await press("I've left");
  expect(await screen.findByTestId("left-summary")).toHaveTextContent(/Estimated costNot known/);
});

test("the checklist and Park here name a rise that is coming, and lead with the price", async () => {
  const night = ruleContent({ start: "18:00", end: "08:00", pricePerHourDkk: 6 });
  const day = ruleContent({ start: "08:00", end: "18:00", pricePerHourDkk: 47 });
  const catalogue = { ...EXAMPLE_CATALOGUE, rules: rulesOwnedBy(PAID, [day, night]) };
  await arrive({ spot: EXAMPLE_SPOTS.paid, time: "23:10", catalogue });
  await press("Checklist");
  expect(await screen.findByRole("checkbox", { name: /rises Wed 08:00.*47 kr/ })).toBeOnTheScreen();
  await press("Done");
  await press("Park here");
  await expectShown("6 kr/h", "Wed 08:00", "Rises to 47 kr/h");
  expect(screen.queryByText(/^None$|No deadline/)).toBeNull();
});

describe("with no limit there is no reminder, until the driver asks for one", () => {
  test("before the time that they have paid to", async () => {
    const { restart } = await parkAndPay();
    expect(screen.getByRole("radio", { name: "Off" })).toBeChecked();
    expect(remindersDue()).toEqual([]);
    expect(screen.queryByText("15 min before")).toBeNull();
    await choose("Paid to 11:05");
    expect(remindersDue()).toEqual([tuesday("10:50")]);
    await expectShown("15 min before");

    await restart({ at: tuesday("11:10") });
    expect(notifications.shown()).toEqual([
      { title: "You have paid until 11:05", body: "Pay, or move the car · Example paid zone" },
    ]);
    await press("Parking", "tab");
    await expectShown("What you paid for ran out at 11:05");
    await choose("Choose…");
    await fireEvent.press(screen.getByRole("radio", { name: "14" }));
    await press("Use this time");
    await letTimePass(100);
    expect(remindersDue()).toEqual([tuesday("13:50")]);
    await choose("Off");
    expect(remindersDue()).toEqual([]);
  });

  test("before payment starts, also if staff then change the hours", async () => {
    const { api } = await parkAndPay({ time: "23:30" });
    await choose("Pay from Wed 08:00");
    expect(remindersDue()).toEqual([wednesday("07:45")]);
    api.zones.save(exampleWith(PAID, { start: "07:00" }));
    await wakeUp();
    await skipTo(wednesday("06:45"));
    expect(remindersShown()).toEqual(["Payment starts at 07:00"]);
    expect(remindersDue()).toEqual([]);
  });
});

test("the car is on the map with its distance and note, and one tap shows it and the driver", async () => {
  const { elsewhere } = await parkAndPay();
  await press("Add a note");
  await typeInto("Note", " Level 2 ");
  await press("Save");
  await setPosition(northOf(EXAMPLE_SPOTS.paid, 250));
  await expectShown("Level 2", "Your car is 250 m away");
  expect(await elsewhere("GET", "/sessions")).toMatchObject([{ note: "Level 2" }]);

  await press("Map", "tab");
  await expectShown("Level 2 · Example paid zone");
  await press("Your car is 250 m away. Show it and me");
  const { centre } = useCamera.getState().aimed;
  expect(centre.lat).toBeCloseTo(northOf(EXAMPLE_SPOTS.paid, 125).lat, 5);
});

test("leaving gives a summary, and undoing it brings back the stay with its reminder", async () => {
  await parkAndPay();
  await skipTo(tuesday("11:35"));
  await choose("Paid to 12:05");
  await press("I've left");
  const summary = within(await screen.findByTestId("left-summary"));
  for (const text of ["10:05", "11:35", "1 h 30 min", "30 kr", /stop any payment/]) {
    expect(summary.getByText(text)).toBeOnTheScreen();
  }
  await letTimePass(100);
  expect(remindersDue()).toEqual([]);

  await press("Undo");
  await skipTo(tuesday("11:41"));
  await expectShown("Since 10:05", "32 kr");
  expect(remindersDue()).toEqual([tuesday("11:50")]);
  await press("I've left");
  await wakeUp();
  expect(screen.getByText(/^Tue 12 Jan/)).toHaveTextContent("Tue 12 Jan · 10:05–11:41");
});

test("an earlier stay keeps the terms as they stood, and can be shared, shown and deleted", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const spot = EXAMPLE_SPOTS.electricExempt;
  const { api, restart, elsewhere } = await parkAndPay({ spot, time: "17:05" });
  await skipTo(tuesday("18:30"));
  await press("I've left");
  api.zones.save(exampleWith("example-electric-exemption", { pricePerHourDkk: 99 }));
  await wakeUp();
  api.offline = true;
  await restart({ at: wednesday("09:00") });

  await press("Parking", "tab");
  await press(/17:05–18:30.*18.33 kr/);
  await press("Share");
  const { message } = share.mock.lastCall[0];
  expect(message).toContain("Arrived: 17:05\nLeft: 18:30\nParked for: 1 h 25 min");
  expect(message).toContain("Estimated cost: 18.33 kr\nDisc: 17:15");
  expect(message).toContain("From 17:05: 20 kr/h, max 3 hours\nFrom 18:00: Free");
  share.mockRejectedValue(new Error("Share is not supported in this browser"));
  await press("Share");
  await expectShown("Copied");
  expect(setStringAsync).toHaveBeenLastCalledWith(message);

  await press("Show on map");
  await letTimePass(100);
  expect(useFocus.getState().pin).toEqual(spot);
  await press("Parking", "tab");
  await press(/17:05–18:30/);
  await press("Delete this stay");
  await press("Delete");
  await expectShown("How it works");
  api.offline = false;
  await wakeUp();
  expect(await elsewhere("GET", "/sessions")).toEqual([]);
});

test("a session that another phone has ended and deleted stops reminding here", async () => {
  const { elsewhere } = await parkAndPay({ spot: EXAMPLE_SPOTS.twoHours });
  const [{ id }] = await elsewhere("GET", "/sessions");
  await elsewhere("DELETE", `/sessions/${id}`);
  await wakeUp();
  await expectShown("You are not parked", "Your parking was ended on another device");
  expect(remindersDue()).toEqual([]);
});

test("a driver without the plan sees their stay on the Parking tab, and can leave it", async () => {
  await arrive({ plan: "expired" });
  await press("Checklist");
  await press("Done");
  await press("Parking", "tab");
  await expectShown("Arrived 13:05", "Max 2 hours · Move by 15:15", /No reminder is set/);
  await press("I've left");
  await expectShown("You are not parked");
  await press("Undo");
  await expectShown("Arrived 13:05");
});

test("a car that is back the next morning has yet to be paid for", async () => {
  await arrive({ spot: EXAMPLE_SPOTS.paid, time: "16:00" });
  await press("Checklist");
  await press(/Pay Example/, "checkbox");
  await skipTo(wednesday("09:00"));
  await press("I arrived just now");
  expect(screen.getByRole("checkbox", { name: /Pay Example/ })).not.toBeChecked();
});

test("parking elsewhere says to stop the payment", async () => {
  await parkAndPay();
  await openFor("ParkHere", { spot: EXAMPLE_SPOTS.twoHours });
  await expectShown(/Example paid zone\. Stop any payment there\.$/);
});

test("a car park's closing time is on the checklist, on Park here and in the session", async () => {
  const privateCarParks = EXAMPLE_CATALOGUE.privateCarParks.map((carPark) => ({
    ...carPark,
    openHours: "07:00-22:00",
  }));
  const place = { spot: EXAMPLE_SPOTS.carPark, carParkId: "example-car-park" };
  await arrive({ spot: place.spot, catalogue: { ...EXAMPLE_CATALOGUE, privateCarParks } });
  await openFor("Checklist", place);
  await expectShown("Closes 22:00");
  await press("Back");
  await openFor("ParkHere", place);
  await expectShown("Closes 22:00");
  await confirmParking();
  await skipTo(tuesday("22:30"));
  await expectShown("Closed now · opens Wed 07:00");
});
