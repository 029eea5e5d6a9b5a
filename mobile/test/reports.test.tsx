import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { signOut } from "@/state/account/sign-out";
import { EXAMPLE_SPOTS } from "../../dev/examples";
import { tapMap } from "./support/fake-maps";
import {
  ODENSE,
  arrive,
  expectShown,
  northOf,
  parkFromMap,
  remindersDue,
  skipTo,
  tuesday,
  wakeUp,
  wednesday,
} from "./support/parking";
import { letTimePass, press } from "./support/phone";
import { EMAIL, signInAs, storedText, typeInto } from "./support/signed-in";

const REPORT = "The sign says something else";

const card = () => within(screen.getByTestId("place-card"));
const offer = () => screen.queryByRole("button", { name: /^Use your sign/ });
const reportsTo = (api) =>
  api.calls.filter(({ path }) => path === "/reports").map(({ body }) => body);

async function readSign(words) {
  await press("Read a sign");
  await press("Parking", "radio");
  await typeInto("Other words", words);
  await press("Back");
  await letTimePass(100);
}

async function lookAt(spot) {
  await tapMap(spot);
  await letTimePass(500);
}

async function sendReport(words) {
  await typeInto(/What does the sign say|Anything to add/, words);
  await press("Send report");
  await letTimePass(100);
}

test("a sign is offered within 20 m on a later day, applied by a tap, changed and removed", async () => {
  const { restart } = await arrive({ spot: ODENSE });
  await readSign("2 timer 8-18");
  await restart({ at: wednesday("10:05") });
  await screen.findByLabelText("Your sign");
  await lookAt(northOf(ODENSE, -22));
  expect(offer()).toBeNull();
  await lookAt(northOf(ODENSE, -18));
  await press("Use your sign · Read 12 Jan");
  expect(card().getByText("Max 2 hours")).toBeOnTheScreen();

  await press("Read 12 Jan · Change or remove");
  await press("Change");
  await expectShown(/Your sign from 12 Jan is filled in/);
  await typeInto("Other words", "1 time 8-18");
  await press("Back");
  await press("Back");
  await press("Use your sign · Read 13 Jan");
  await parkFromMap();
  expect(remindersDue()).toEqual([wednesday("11:00")]);

  await press("Map", "tab");
  await press(/Change or remove/);
  await press("Remove");
  await press("Remove sign");
  await letTimePass(100);
  expect(screen.queryByLabelText("Your sign")).toBeNull();
  expect(remindersDue()).toEqual([wednesday("11:00")]);
});

test("the map's price holds beside a kept sign, and nothing of the sign outlives a sign-out", async () => {
  await arrive({ spot: EXAMPLE_SPOTS.paid });
  await readSign("2 timer 8-18");
  await fireEvent.press(offer());
  for (const text of ["Paid until 18:00", /Max 2 hours/])
    expect(card().getByText(text)).toBeOnTheScreen();
  await press("That is not what the sign says");
  expect(card().queryByText(/Max 2 hours/)).toBeNull();

  await fireEvent.press(offer());
  await act(signOut);
  expect([offer(), card().queryByText(/Max 2 hours/)]).toEqual([null, null]);
  expect(await storedText()).not.toContain("2 timer");
});

test("a sign across the street starts from an empty pole, and both are offered by their words", async () => {
  const { api } = await arrive({ spot: ODENSE });
  await readSign("2 timer 8-18");
  await lookAt(northOf(ODENSE, 10));
  await press("Read a sign");
  expect(screen.getByRole("img", { name: "An empty pole" })).toBeOnTheScreen();
  await press("Back");
  await readSign("1 time 8-18");
  expect(screen.getAllByLabelText("Your sign")).toHaveLength(2);
  await press("Use your sign · Parking, 1 time 8-18 · Read 12 Jan");
  expect(card().getByText("Max 1 hour")).toBeOnTheScreen();

  await lookAt(northOf(ODENSE, 2));
  await press("Tell Kvarter");
  await sendReport("North side");
  expect(reportsTo(api)).toMatchObject([{ pole: { signs: [{ words: "1 time 8-18" }] } }]);
});

test("a sign whose hours are in question is not kept", async () => {
  await arrive({ spot: ODENSE });
  await readSign("2 timer");
  expect(offer()).toBeOnTheScreen();
  await readSign("2 timer (8-14)");
  expect(offer()).toBeNull();
});

test("a report with a sign waits offline, through a restart", async () => {
  const { api, restart } = await arrive({ spot: ODENSE });
  await readSign("2 timer 8-18");
  api.offline = true;
  await press("Help us correct the map");
  await sendReport(" By the bakery ");
  await expectShown("Saved on this phone");
  api.offline = false;
  await restart();
  await wakeUp();
  expect(reportsTo(api)).toMatchObject([
    { ...ODENSE, words: "By the bakery", pole: { signs: [{ words: "2 timer 8-18" }] } },
  ]);
});

test("a driver with no plan signs in and comes back to the report, which must say something", async () => {
  const { api } = await arrive({ plan: "expired" });
  await act(signOut);
  await press(REPORT);
  await signInAs(api, EMAIL);
  await sendReport(" ");
  await expectShown("Write a few words about what you see.");
  await typeInto("What does the sign say?", "Max 1 hour");
  await press("Back");
  await press("Keep writing");
  await press("Send report");
  await expectShown("Thank you");
  expect(reportsTo(api)).toMatchObject([{ words: "Max 1 hour", pole: null }]);
});

test("one report too many holds up no parking, and goes the next day", async () => {
  const { api, elsewhere } = await arrive();
  for (let sent = 0; sent < 20; sent++) {
    const id = `00000000-0000-4000-8000-${String(sent).padStart(12, "0")}`;
    await elsewhere("POST", "/reports", { id, ...ODENSE, seenAt: tuesday("13:00"), words: "Paid" });
  }
  await press(REPORT);
  await sendReport("Max 1 hour");
  await expectShown("Saved for later");
  await press("Done");
  await parkFromMap();
  await wakeUp();
  expect(await elsewhere("GET", "/sessions")).toHaveLength(1);
  expect(reportsTo(api)).toHaveLength(1);

  await skipTo(wednesday("13:10"));
  await wakeUp();
  expect(reportsTo(api)).toHaveLength(2);
  expect(await storedText()).not.toContain("/reports");
});
