import { ruleContent, rulesOwnedBy } from "@kvarter/core";
import { screen } from "@testing-library/react-native";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import { setPosition } from "./support/fake-location";
import { tapMap } from "./support/fake-maps";
import {
  NOWHERE,
  arrive,
  expectShown,
  openFor,
  parkFromMap,
  signAt,
  skipTo,
  tuesday,
  wednesday,
} from "./support/parking";
import { launchApp, press } from "./support/phone";
import { createStandIn } from "./support/stand-in";

const discItem = () => screen.findByRole("checkbox", { name: /Set disc/ });

test("acceptance check 4: at 13:05 in a two-hour zone the disc is set to 13:15", async () => {
  await setPosition(EXAMPLE_SPOTS.twoHours);
  await launchApp({ at: tuesday("13:05"), api: createStandIn({ catalogue: EXAMPLE_CATALOGUE }) });
  await press("Checklist");
  await expectShown("Set disc to 13:15", "Move by 15:15");
  expect(screen.getByLabelText("A parking disc set to 13:15")).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox").at(-1)).toHaveTextContent(/10 metres/);
  await press("Done");
  expect(await screen.findByRole("tab", { name: "Map" })).toBeSelected();
});

test("ticks and the arrival last for the stay, and no longer", async () => {
  const { restart } = await arrive();
  await press("Checklist");
  await press(/Set disc/, "checkbox");
  await press("Done");
  await parkFromMap();

  await restart({ at: tuesday("14:50") });
  await press("Checklist");
  await expectShown("Move by 15:15");
  expect(await discItem()).toBeChecked();
  await press("Done");

  await press("Parking", "tab");
  await press("I've left");
  await press("Map", "tab");
  await press("Checklist");
  await expectShown("Set disc to 15:00");
  expect(await discItem()).not.toBeChecked();
});

test("the arrival is carried neither to another place nor past 12 hours after its deadline", async () => {
  await arrive();
  await press("Checklist");
  await press("Done");
  await skipTo(tuesday("13:20"));
  await openFor("ParkHere", { spot: EXAMPLE_SPOTS.electricExempt });
  await expectShown("Arrived 13:20");
  await tapMap(EXAMPLE_SPOTS.twoHours);
  await expectShown("Arrived 13:05");
  await skipTo(wednesday("03:15"));
  await expectShown("Arrived 03:15");
});

test.each([
  [
    "a paid zone",
    { spot: EXAMPLE_SPOTS.paid },
    [
      "Pay Example Kommune",
      "20 kr/h",
      "Pay by: App, Pay machine",
      "Free after 18:00",
      "Paid from Wed 08:00",
    ],
  ],
  [
    "a car park",
    { spot: EXAMPLE_SPOTS.carPark, carParkId: "example-car-park" },
    ["Pay Example Parking", "30 kr/h", "Entry: Plate camera"],
  ],
  ["a spot with no data", { spot: NOWHERE }, ["Check the sign", "No rule data for this spot."]],
  [
    "a private sign inside the town's paid zone",
    signAt(EXAMPLE_SPOTS.paid, "betaling", { kind: "private" }),
    ["Pay the operator"],
  ],
  ["a ban", { spot: EXAMPLE_SPOTS.noParking }, ["Do not park here"]],
])("the checklist for %s", async (_, place, texts) => {
  await arrive();
  await openFor("Checklist", place);
  await expectShown(...texts);
});

test("on a kerb inside another operator's paid zone, it is that operator who is paid", async () => {
  const [paid] = EXAMPLE_CATALOGUE.zones;
  const kerb = {
    ...paid,
    id: "a-kerb",
    name: "Kerb",
    kind: "time_limited",
    operatorId: "example-parking",
  };
  const catalogue = {
    ...EXAMPLE_CATALOGUE,
    zones: [...EXAMPLE_CATALOGUE.zones, kerb],
    rules: [
      ...EXAMPLE_CATALOGUE.rules,
      ...rulesOwnedBy(kerb.id, [ruleContent({ maxMinutes: 60 })]),
    ],
  };
  await arrive({ spot: EXAMPLE_SPOTS.paid, catalogue });
  await press("Checklist");
  await expectShown("Kerb", "Pay Example Kommune", "Pay by: App, Pay machine");
});

test("the list is for the active vehicle", async () => {
  await arrive({
    spot: EXAMPLE_SPOTS.electricExempt,
    vehicles: [{ fuel: "electric", size: "motorcycle" }],
  });
  await press("Checklist");
  await expectShown("Move by 16:05");
  expect(screen.queryByRole("checkbox", { name: /Pay|Set disc/ })).toBeNull();
});

test("rules that are not downloaded yet are not called missing", async () => {
  await launchApp();
  await openFor("Checklist", { spot: EXAMPLE_SPOTS.twoHours });
  await expectShown("Not downloaded yet");
  expect(screen.queryByText("No rule data for this spot.")).toBeNull();
});
