import { fireEvent, screen } from "@testing-library/react-native";
import { EXAMPLE_SPOTS } from "../../dev/examples";
import { tapMap } from "./support/fake-maps";
import { expectCard, launchAt } from "./support/map-card";
import { arrive, confirmParking, exampleWith, openFor, parkFromMap } from "./support/parking";
import { signAt, skipTo, tuesday } from "./support/parking";
import { appBecomes, letTimePass, press } from "./support/phone";

async function chooseThreeHours() {
  await press("Now · Tue 10:00");
  await press("3 hours", "radio");
  await press("Show this stay");
}

test("with no stay chosen, one line leads to where two hours are cheaper", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  await press(/^Cheaper nearby.*0 kr in 200 m · disc$/);
  await expectCard("Example 2-hour zone");
  await letTimePass(1000);
  expect(screen.queryByText(/Cheaper nearby/)).toBeNull();
});

test("that line keeps its place through a tap in the same zone, and has the new distance at once", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  const saving = (distance) => ({ name: new RegExp(`^Cheaper nearby.* in ${distance} m`) });
  await screen.findByRole("button", saving(200));
  await tapMap({ ...EXAMPLE_SPOTS.paid, lng: EXAMPLE_SPOTS.paid.lng + 0.0008 });
  expect(screen.getByRole("button", saving(150))).toBeOnTheScreen();
  await letTimePass(1000);
  expect(screen.getByRole("button", saving(150))).toBeOnTheScreen();
});

test("a chosen stay leads labels and card until it is cleared", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  await chooseThreeHours();
  await expectCard("Your stay · 3 hours", "Save 60 kr in Example free zone");
  expect(await screen.findAllByLabelText("Zone: 60 kr")).not.toEqual([]);
  expect(screen.getAllByLabelText("Zone: Not allowed")).not.toEqual([]);

  await appBecomes("background");
  await letTimePass(5 * 60_000);
  expect(screen.getByText("Tue 10:05–13:05")).toBeOnTheScreen();
  await press(/^Example free zone, 0 kr/);
  await expectCard("0 kr here");
  await press("Clear the stay");
  await expectCard("Free now");
});

test("a stay that is not allowed here says so before anything else, and lapses at its end", async () => {
  await launchAt(EXAMPLE_SPOTS.twoHours);
  await chooseThreeHours();
  await expectCard(
    "This stay is not allowed here",
    "Your spot · move by 12:00",
    "Example free zone",
  );
  jest.setSystemTime(new Date("2027-01-12T12:59:30+01:00"));
  await letTimePass(60_000);
  await expectCard("Max 2 hours");
});

test("the detail follows the stay, and lets go of it when it is cleared", async () => {
  await launchAt(EXAMPLE_SPOTS.paid);
  await press("Now · Tue 10:00");
  await press("Weekend", "radio");
  await press("Show this stay");
  await press(/^Example paid zone, /);
  expect(await screen.findByTestId("stay-estimate")).toHaveTextContent(/until Mon 08:00/);
  await fireEvent.press(screen.getByText("Back to now"));
  expect(screen.getByTestId("stay-estimate")).toHaveTextContent(/until 12:00/);
});

describe("where the car stands, a chosen stay", () => {
  async function stayOn(from, until) {
    await skipTo(tuesday(from));
    await press("Map", "tab");
    await press(`Now · Tue ${from}`);
    await press("Type the times");
    await fireEvent.changeText(screen.getByLabelText("Until"), until);
    await press("Show this stay");
    await letTimePass(1000);
  }

  test("does not restart the limit", async () => {
    await arrive();
    await parkFromMap();
    await stayOn("15:00", "16:30");
    await expectCard("This stay is not allowed here", "Parked since 13:05 · move by 15:15");
    expect(screen.queryByRole("button", { name: /^Example 2-hour zone, 0 kr/ })).toBeNull();
  });

  test("costs what it adds, with the free time used up", async () => {
    const catalogue = exampleWith("example-paid-zone", { pricePerHourDkk: 25, freeMinutes: 120 });
    await arrive({ spot: EXAMPLE_SPOTS.paid, time: "09:00", catalogue });
    await parkFromMap();
    await stayOn("12:00", "14:00");
    await expectCard("50 kr", "Parked since 09:00 · 25 kr/h");
  });

  test("goes by the sign that was read", async () => {
    const spot = { lat: 56, lng: 9 };
    await arrive({ spot });
    await openFor("ParkHere", signAt(spot, "Parkering forbudt 15-18"));
    await confirmParking();
    await stayOn("14:00", "16:00");
    await expectCard("This stay is not allowed here", "Parked since 13:05 · move by 15:00");
  });
});

test.each([
  ["12/1 09:00", "The end must be after the start."],
  ["31/2 12:00", "That date or time does not exist."],
  ["27/1 12:00", "Kvarter looks two weeks ahead at most."],
])("an end at %s is refused beside its field, and kept", async (typed, message) => {
  await launchAt(EXAMPLE_SPOTS.paid);
  await press("Now · Tue 10:00");
  await press("Type the times");
  await fireEvent.changeText(screen.getByLabelText("Until"), typed);
  await press("Show this stay");
  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expect(screen.getByLabelText("Until")).toHaveDisplayValue(typed);
});
