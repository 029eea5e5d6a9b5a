import { screen, within } from "@testing-library/react-native";
import { palettes } from "@/theme/tokens";
import { EXAMPLE_SPOTS } from "../../dev/examples";
import { setPosition } from "./support/fake-location";
import { tapMap } from "./support/fake-maps";
import { launchAt } from "./support/map-card";
import {
  arrive,
  confirmParking,
  expectShown,
  openFor,
  parkFromMap,
  signAt,
  tuesday,
} from "./support/parking";
import { appBecomes, letTimePass, press, reconnect } from "./support/phone";
import { launchSignedIn } from "./support/signed-in";

const { main, quiet } = palettes.dark.text;

async function openExemptZone(options) {
  await setPosition(EXAMPLE_SPOTS.electricExempt);
  await launchSignedIn({ preferences: { theme: "dark" }, ...options });
  await press(/Example electric exemption/);
  return (await screen.findAllByRole("listitem")).map((rule) => within(rule));
}

async function previewAt(hour) {
  await press("Now · Tue 10:00");
  await press(hour, "radio");
  await press("Show this time");
}

test("acceptance check 8: a rule that exempts the active electric car is greyed out with the reason", async () => {
  const [fee, limit] = await openExemptZone({ vehicles: [{ fuel: "electric" }] });
  expect(fee.getByText("Electric vehicles exempt")).toBeOnTheScreen();
  expect(fee.getByText("20 kr/h")).toHaveStyle({ color: quiet });
  expect(fee.getByText("Mon–Fri")).toHaveStyle({ color: quiet });
  expect(fee.queryByText("In force")).toBeNull();
  expect(limit.getByText("Mon–Fri")).toHaveStyle({ color: main });
  expect(limit.getByText("In force")).toBeOnTheScreen();
});

test.each([
  ["a petrol car", { vehicles: [{ fuel: "petrol" }] }],
  [
    "an electric car once the plan has ended",
    { vehicles: [{ fuel: "electric" }], plan: "expired" },
  ],
])("that rule binds %s", async (_, options) => {
  const [fee] = await openExemptZone(options);
  expect(fee.getByText("Mon–Fri")).toHaveStyle({ color: main });
  expect(fee.getByText("In force")).toBeOnTheScreen();
});

test("a preview ends when the clock catches up with it", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  await previewAt("10:15");
  expect(screen.getByText("Preview · Tue 10:15")).toBeOnTheScreen();
  await letTimePass(16 * 60_000);
  expect(screen.getByText("Now · Tue 10:16")).toBeOnTheScreen();
});

test("a preview ends when the phone is put away", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  await previewAt("20");
  expect(screen.queryByText("Paid until 18:00")).toBeNull();
  await appBecomes("background");
  expect(screen.getByText("Paid until 18:00")).toBeOnTheScreen();
});

test("the card of a parked car keeps the time by which it must move", async () => {
  const { restart } = await arrive({ time: "13:05" });
  await parkFromMap();
  await restart({ at: tuesday("14:30") });
  expect(await screen.findByText("15:15")).toBeOnTheScreen();
  expect(screen.getByText("No charge · arrived 13:05 · disc at 13:15")).toBeOnTheScreen();
});

test("no screen gives an overdue car more time, until the driver has parked anew", async () => {
  const { restart } = await arrive({ time: "13:05" });
  await parkFromMap();
  await restart({ at: tuesday("15:30") });
  await expectShown("15:15", "time ran out");
  await press("Checklist");
  await expectShown("Your time ran out at 15:15");
  await press("Done");
  await press("Park here");
  await press("No, still here", "radio");
  await expectShown("Your time ran out at 15:15");
  await press("Yes, just parked", "radio");
  await expectShown("17:30");
});

test("the card and checklist keep to a session that a sign made shorter than the zone allows", async () => {
  await arrive({ time: "13:05" });
  await openFor("ParkHere", signAt(EXAMPLE_SPOTS.twoHours, "1 time 8-18"));
  await confirmParking();
  await press("Map", "tab");
  await expectShown("14:15");
  await press("Checklist");
  expect(await screen.findByRole("checkbox", { name: /Move by 14:15/ })).toBeOnTheScreen();
});

test("the card's buttons follow the pin", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  await screen.findByText("Paid until 18:00");
  await tapMap(EXAMPLE_SPOTS.twoHours);
  await screen.findByText("Max 2 hours");
  await press("Checklist");
  expect(await screen.findByText("Move by 12:00")).toBeOnTheScreen();
});

test("Zone detail says so when a sync removes its zone", async () => {
  const api = await launchAt(EXAMPLE_SPOTS.paid);
  await press(/Example paid zone/);
  await screen.findByText("All rules");
  api.zones.remove({ zones: ["example-paid-zone"] });
  await reconnect();
  expect(await screen.findByText(/no longer listed/)).toBeOnTheScreen();
});
