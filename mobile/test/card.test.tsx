import { act, screen, within } from "@testing-library/react-native";
import { movedBy } from "@kvarter/core";
import { chooseStay, previewTime } from "@/state/viewed-time";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import { ODD_CATALOGUE, ODD_SPOTS } from "../../test/support/odd-places";
import { setPosition } from "./support/fake-location";
import { tapMap } from "./support/fake-maps";
import { NO_DATA, expectCard, launchAt } from "./support/map-card";
import { notifications } from "./support/fake-notifications";
import { arrive, confirmParking, expectShown, parkFromMap, remindersDue } from "./support/parking";
import { tuesday, wakeUp, wednesday } from "./support/parking";
import { launchApp, letTimePass, press } from "./support/phone";
import { createStandIn } from "./support/stand-in";

const ODENSE = { lat: 55.396, lng: 10.388 };

const catalogue = Object.fromEntries(
  Object.entries(EXAMPLE_CATALOGUE).map(([kind, all]) => [kind, [...all, ...ODD_CATALOGUE[kind]]]),
);
const button = (name) => screen.queryByRole("button", { name });

describe("where there is no zone", () => {
  test("one tap on the sign's limit gives anyone the checklist, which says that the fee is not known", async () => {
    await launchAt(ODENSE);
    await expectCard("Near Odense", NO_DATA);
    await press("1 hour");
    await expectShown("Set disc to 10:00", "Move by 11:00", "The fee is not known");
    expect(screen.queryByText(/\bfree (after|until)|no charge/i)).toBeNull();
    expect(button("Park here")).toBeNull();
    await press("Done");
    await expectCard("Max 1 hour", "11:00", /The fee is not known/);

    await letTimePass(20 * 60_000);
    await press("That is not what the sign says");
    await press("2 hours");
    await expectShown("Move by 12:00");
  });

  test("the nearest known places are listed, and a tap shows one", async () => {
    await launchAt(movedBy(EXAMPLE_SPOTS.paid, -200, 0));
    await expectCard(NO_DATA);
    await letTimePass(1000);
    await press(/^Example paid zone, 20 kr/);
    await expectCard("Paid until 18:00");
  });

  test("a subscriber goes on to Park here, and the doubt goes with the session and its reminder", async () => {
    await arrive({ spot: ODENSE });
    await press("2 hours");
    await press("Park here");
    await screen.findByRole("button", { name: "Edit arrival" });
    await expectShown("The fee is not known");
    await confirmParking();
    await expectShown(/fee/i);
    expect(remindersDue()).toEqual([tuesday("15:00")]);
    expect(notifications.waiting()[0].content.body).toMatch(/fee/i);
  });
});

describe("a disabled bay", () => {
  test("opens to a driver who says that they may use it, and only there", async () => {
    await launchAt(ODD_SPOTS.disabled, createStandIn({ catalogue }));
    await expectCard("Reserved: disabled badge holders");
    await press("I may use this bay");
    await expectCard("Paid until 18:00", /you may use this bay/, "Park here");
    await tapMap(ODD_SPOTS.charger);
    await expectCard("Reserved: electric cars");
    await tapMap(ODD_SPOTS.disabled);
    await press("This bay is not for me after all");
    expect(button("Park here")).toBeNull();

    await press("Checklist");
    await press("I may use this bay");
    await expectShown(/^Pay Example Kommune/);
  });

  test("stays theirs for the session, over a restart, and no longer", async () => {
    const { restart } = await arrive({ spot: ODD_SPOTS.disabled, catalogue });
    await press("I may use this bay");
    await parkFromMap();
    await restart({ at: tuesday("14:00") });
    await expectCard("Paid until 18:00");
    await press("Parking", "tab");
    await press(/^I.ve left/);
    await press("Map", "tab");
    await expectCard("Reserved: disabled badge holders");
  });
});

test("with the server out of reach, card and checklist say when the rules were last checked", async () => {
  const server = await launchAt(EXAMPLE_SPOTS.paid);
  await expectCard("Paid until 18:00");
  expect(screen.queryByText(/Offline/)).toBeNull();

  let down = true;
  const api = { send: (call) => (down ? Promise.reject(new TypeError()) : server.send(call)) };
  await launchApp({ api, at: wednesday("09:00") });
  await setPosition(EXAMPLE_SPOTS.paid);
  await expectCard("Paid until 18:00", "Offline · rules last checked Tue 10:00");
  await press("Checklist");
  await expectShown(/^Pay/, "Offline · rules last checked Tue 10:00");
  down = false;
  await wakeUp();
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test("in a preview the buttons say that they act now, and under a ban there are none", async () => {
  await launchAt(ODD_SPOTS.kerb, createStandIn({ catalogue }));
  await act(async () => previewTime(Date.parse(tuesday("12:00"))));
  await expectCard("Park now");
  await act(async () => previewTime(Date.parse(tuesday("16:00"))));
  await expectCard("No parking until 18:00");
  expect(button(/^(Park (here|now)|Checklist)$/)).toBeNull();
});

test("a warning comes first, and the lines that have no room are one tap away", async () => {
  const spot = movedBy(ODD_SPOTS.kerb, 16, 0);
  const privateCarParks = ["Nord", "Syd"].map((name, index) => ({
    ...EXAMPLE_CATALOGUE.privateCarParks[0],
    id: name,
    name,
    location: movedBy(spot, 0, 30 + 10 * index),
  }));
  await launchAt(spot, createStandIn({ catalogue: { ...catalogue, privateCarParks } }));
  const card = within(await screen.findByTestId("place-card"));
  const [first, second, ...others] = card.getAllByText(/ m away: /);
  expect(first).toHaveTextContent("Prøvegade, 6 m away: 20 kr/h, max 1 hour");
  expect(second).toHaveTextContent("Nord, 30 m away: a car park with terms of its own");
  expect(others).toEqual([]);
  await press(/^\+\d more$/);
  await press(/^Syd, 40 m away/);
  expect(await screen.findByRole("heading", { name: "Syd" })).toBeOnTheScreen();
});

describe("Zone detail", () => {
  const estimate = async () => within(await screen.findByTestId("stay-estimate"));

  test("puts the rules last, and the id among the last facts", async () => {
    await launchAt(EXAMPLE_SPOTS.paid);
    await press(/Example paid zone/);
    await estimate();
    expect(screen.getAllByRole("heading").map(({ children }) => children.join(""))).toEqual([
      "Example paid zone",
      "Today · Tuesday",
      "Your stay · until 12:00",
      "How to pay",
      "The week",
      "All rules",
      "Signs on the spot come first",
      "About Example paid zone",
    ]);
    expect(screen.getByText(/example-paid-zone/).parent).toHaveTextContent(/^Reference/);
  });

  test("follows the chosen stay, and gives a long one day by day", async () => {
    await launchAt(EXAMPLE_SPOTS.paid);
    const [from, until] = [tuesday("10:00"), wednesday("12:00")].map(Date.parse);
    await act(async () => chooseStay({ from, until }));
    await press(/^Example paid zone, 240 kr/);
    await estimate();
    expect(screen.getByTestId("stay-estimate")).toHaveTextContent(
      /until Wed 12:00240 kr.*Tue 12 Jan · 14 h160 krWed 13 Jan · 12 h80 kr/,
    );
  });

  test("puts no price on a stay that is not allowed", async () => {
    await launchAt(EXAMPLE_SPOTS.fifteenMinutes);
    await press(/Example 15-minute bay/);
    expect((await estimate()).getByText("0 kr")).toBeOnTheScreen();
    await press("1 h", "radio");
    expect((await estimate()).getByText("Not allowed")).toBeOnTheScreen();
    expect((await estimate()).queryByText("0 kr")).toBeNull();
  });
});

test("a car park says that it is closed, and says once what is not known", async () => {
  const [bare] = ODD_CATALOGUE.privateCarParks;
  const privateCarParks = [{ ...bare, openHours: "Mo-Fr 12:00-20:00" }];
  await launchAt(bare.location, createStandIn({ catalogue: { ...catalogue, privateCarParks } }));
  await press(/^Baggården, 1 m away: a car park/);
  await expectShown("Closed now · opens 12:00", "Mon–Fri 12:00–20:00", "Customers only");
  expect(screen.getByText(/not known/i)).toHaveTextContent("Not known: price and entry method.");
});

test("a lot with no fee in OpenStreetMap does not also call its price unknown", async () => {
  const [bare] = ODD_CATALOGUE.privateCarParks;
  const source = { publisher: "OpenStreetMap", unconfirmed: true };
  const privateCarParks = [{ ...bare, source, gaps: [{ reason: "no_fee_in_osm" }] }];
  await launchAt(bare.location, createStandIn({ catalogue: { ...catalogue, privateCarParks } }));
  await press(/^Baggården, 1 m away: a car park/);
  await expectShown("No fee, according to OpenStreetMap");
  expect(screen.queryByText(/Not known:.*price/)).toBeNull();
});
