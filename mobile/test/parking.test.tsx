import { act, screen } from "@testing-library/react-native";
import { previewTime } from "@/state/viewed-time";
import { EXAMPLE_SPOTS } from "../../dev/examples";
import { tapMap } from "./support/fake-maps";
import { notifications } from "./support/fake-notifications";
import {
  NOWHERE,
  arrive,
  confirmParking,
  expectShown,
  openFor,
  parkFromMap,
  parkHereButton,
  putArrivalBack,
  remindersDue,
  remindersShown,
  signAt,
  skipTo,
  tuesday,
  wakeUp,
  wednesday,
} from "./support/parking";
import { letTimePass, press } from "./support/phone";

const statesOf = (sessions) => sessions.map(({ placeLabel, state }) => `${placeLabel}: ${state}`);

test("acceptance check 6: a 15-minute lead sets one reminder for 15:00, and the countdown runs", async () => {
  await arrive();
  await press("Park here");
  expect(await screen.findByRole("radio", { name: "15 min" })).toBeChecked();
  await confirmParking();
  expect(remindersDue()).toEqual([tuesday("15:00")]);
  expect(remindersShown()).toEqual([]);
  await skipTo(tuesday("13:10"));
  await expectShown("2:05:00", "Move by 15:15", "Set to 13:15", "15:00");
  await letTimePass(1000);
  await expectShown("2:04:59");
});

test("acceptance check 9: a new session ends the old one, and one reminder remains", async () => {
  const { elsewhere } = await arrive();
  await parkFromMap();
  await press("Map", "tab");
  await tapMap(EXAMPLE_SPOTS.electricExempt);
  await press("Park here");
  await expectShown("This ends your current parking: Example 2-hour zone");
  await confirmParking();
  expect(remindersDue()).toEqual([tuesday("16:00")]);
  expect(statesOf(await elsewhere("GET", "/sessions"))).toEqual([
    "Example electric exemption: active",
    "Example 2-hour zone: ended",
  ]);
});

test("the checklist's arrival is carried over to Park here", async () => {
  await arrive();
  await press("Checklist");
  await press("Done");
  await skipTo(tuesday("13:20"));
  await parkFromMap();
  await expectShown("Move by 15:15");
});

test("the arrival can be put back, and the driver is told if the time has then run out", async () => {
  await arrive({ time: "13:20", preferences: { leadMinutes: 10 } });
  await press("Park here");
  await putArrivalBack("09:00");
  await expectShown("Your time ran out at 11:00");
  await putArrivalBack("13:05");
  await confirmParking();
  expect(remindersDue()).toEqual([tuesday("15:05")]);
});

test("the rules follow the pin: refused in a ban, and only the position where there is no limit", async () => {
  const { elsewhere } = await arrive();
  await openFor("ParkHere", {
    spot: EXAMPLE_SPOTS.carPark,
    carParkId: "example-car-park",
  });
  await expectShown("Example car park", "30 kr/h", "No time limit ahead");
  await tapMap(EXAMPLE_SPOTS.noParking);
  await expectShown("Do not park here");
  expect(parkHereButton()).toBeDisabled();

  await tapMap(NOWHERE);
  await expectShown("No rule data for this spot.");
  expect(screen.queryByText("No charge")).toBeNull();
  await confirmParking();
  await expectShown("No sure deadline", "Arrived 13:05");
  expect(remindersDue()).toEqual([]);
  expect(await elsewhere("GET", "/sessions")).toMatchObject([{ ...NOWHERE, expiresAt: null }]);
});

test("a sign sets the limit where there is no zone, by the real clock and not the preview", async () => {
  await arrive();
  await act(async () => previewTime(Date.parse(wednesday("09:00"))));
  await openFor("ParkHere", signAt(NOWHERE, "1 time 8-18"));
  await expectShown("1 hour");
  await confirmParking();
  expect(remindersDue()).toEqual([tuesday("14:00")]);
});

test("Park here names the words of a sign that were not understood", async () => {
  await arrive();
  const unread = { incomplete: true, gaps: [{ reason: "unread_text", text: "juli" }] };
  await openFor("ParkHere", signAt(NOWHERE, "1 time", unread));
  await expectShown("Some words were not understood: “juli”");
});

test("doubt about a sign goes with it to the session and the reminder", async () => {
  await arrive();
  const unread = { incomplete: true, gaps: [{ reason: "unread_text", text: "juli" }] };
  await openFor("ParkHere", signAt(NOWHERE, "1 time 8-12", unread));
  await confirmParking();
  await expectShown("No sure deadline", "Wed 09:00 or sooner", /not understood: “juli”/);
  expect(notifications.waiting()[0].content.body).toMatch(/check the sign/);
});

test("an expired session outlives a restart and stays until the driver has left", async () => {
  const { restart, elsewhere } = await arrive();
  await parkFromMap();
  await restart({ at: wednesday("17:20") });
  await press(/^Time is up/);
  await expectShown("1d 2h", "Ran out Tue 15:15", "Move the car now");
  await press("I've left");
  await expectShown("You are not parked");
  await letTimePass(100);
  expect(await elsewhere("GET", "/sessions")).toMatchObject([{ state: "ended" }]);
});

describe("when the limit's hours end before the time runs out", () => {
  test("the reminder says so, expiry is no offence, and the next can be moved", async () => {
    await arrive({ time: "17:05" });
    await parkFromMap();
    await expectShown("Limit ends 18:00");
    await skipTo(tuesday("18:30"));
    expect(notifications.shown()).toEqual([
      { title: "The time limit ends at 18:00", body: "Move by Wed 10:00 · Example 2-hour zone" },
    ]);
    await expectShown("Parked", "You have not overstayed.", "Move by Wed 10:00");
    await press("Edit reminder");
    await press("30 min", "radio");
    await press("Save");
    await expectShown("Wed 09:30");
    expect(remindersDue()).toEqual([wednesday("09:30")]);
  });

  test("Park here can aim the reminder at the move", async () => {
    await arrive({ time: "17:05" });
    await press("Park here");
    await press("Only before I must move, Wed 10:00", "radio");
    await confirmParking();
    expect(remindersDue()).toEqual([wednesday("09:45")]);
  });
});

test.each(["offline", "losesAnswers"])(
  "parking out of reach (%s), restarting and reconnecting leaves one session",
  async (fault) => {
    const { api, restart, elsewhere } = await arrive();
    api[fault] = true;
    await parkFromMap();
    await restart();
    api[fault] = false;
    await wakeUp();
    expect(statesOf(await elsewhere("GET", "/sessions"))).toEqual(["Example 2-hour zone: active"]);
    expect(remindersDue()).toEqual([tuesday("15:00")]);
  },
);
