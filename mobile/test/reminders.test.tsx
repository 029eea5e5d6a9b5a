import { act, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { usePreferences } from "@/services/preferences";
import { EXAMPLE_SPOTS } from "../../dev/examples";
import { notifications } from "./support/fake-notifications";
import {
  arrive,
  confirmParking,
  expectShown,
  parkFromMap,
  remindersDue,
  remindersShown,
  skipTo,
  tuesday,
  wakeUp,
} from "./support/parking";
import { closeApp, letTimePass, press } from "./support/phone";
import { EMAIL } from "./support/signed-in";

test("acceptance check 7: in airplane mode the reminder appears at 15:00, and only once", async () => {
  const { api, restart } = await arrive();
  await parkFromMap();
  api.offline = true;
  await skipTo(tuesday("14:59"));
  expect(remindersShown()).toEqual([]);
  await letTimePass(60_000);
  expect(remindersShown()).toEqual(["Your time runs out at 15:15"]);
  await restart();
  await wakeUp();
  expect(remindersShown()).toHaveLength(1);
});

test("a reminder asks to come on time and to show over the open app, however slow the API", async () => {
  const { api } = await arrive();
  api.delayMs = 25_000;
  await parkFromMap();
  const [{ content, trigger }] = notifications.waiting();
  expect(content).toMatchObject({ sound: true, interruptionLevel: "timeSensitive" });
  expect(trigger).toMatchObject({
    type: "date",
    delivery: "alarmClock",
    channelId: "parking-reminders",
  });
  expect(await notifications.foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test("a lead longer than the time left offers a shorter one, and fires at once if kept", async () => {
  await arrive({ spot: EXAMPLE_SPOTS.fifteenMinutes });
  await press("Park here");
  await press("30 min", "radio");
  await expectShown("This reminder will fire at once");
  await press("Remind me 15 min before");
  expect(screen.queryByText("This reminder will fire at once")).toBeNull();

  await press("30 min", "radio");
  await confirmParking();
  await wakeUp();
  expect(remindersShown()).toEqual(["Your time runs out at 13:30"]);
  expect(remindersDue()).toEqual([]);
});

test("editing the reminder moves it, and leaving cancels it", async () => {
  const { elsewhere } = await arrive();
  await parkFromMap();
  await press("Edit reminder");
  await press("5 min", "radio");
  await press("Save");
  await letTimePass(100);
  expect(remindersDue()).toEqual([tuesday("15:10")]);
  expect(await elsewhere("GET", "/sessions")).toMatchObject([{ leadMinutes: 5 }]);
  await press("I've left");
  await letTimePass(100);
  expect(remindersDue()).toEqual([]);
});

test("a tapped reminder opens the session, also from a cold start", async () => {
  const { restart } = await arrive();
  await parkFromMap();
  await press("Map", "tab");
  await press("Checklist");
  await act(async () => notifications.tap());
  expect(await screen.findByRole("timer")).toBeOnTheScreen();

  await closeApp();
  notifications.tap();
  await restart();
  expect(await screen.findByRole("timer")).toBeOnTheScreen();
  await restart();
  expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
});

test("a tapped reminder goes ahead of onboarding", async () => {
  await arrive();
  await parkFromMap();
  await act(async () => usePreferences.setState({ onboarded: false }));
  await screen.findByRole("button", { name: "Get started" });
  await act(async () => notifications.tap());
  expect(await screen.findByRole("timer")).toBeOnTheScreen();
});

test("a sheet that was open does not cover the session that a reminder opens", async () => {
  await arrive();
  await parkFromMap();
  await press("Map", "tab");
  await press(/^Now · /);
  await screen.findByText("Show this time");
  await act(async () => notifications.tap());
  await screen.findByRole("timer");
  expect(screen.queryByText("Show this time", { includeHiddenElements: true })).toBeNull();
});

test("after parking on another phone, this one drops its reminder for the new one", async () => {
  const { elsewhere, restart } = await arrive();
  await parkFromMap();
  const [startedAt, expiresAt] = [tuesday("14:00"), tuesday("17:00")];
  await elsewhere("POST", "/sessions", {
    ...EXAMPLE_SPOTS.electricExempt,
    startedAt,
    createdAt: startedAt,
    expiresAt,
    moveBy: expiresAt,
  });
  await restart({ at: tuesday("14:05") });
  expect(remindersDue()).toEqual([tuesday("16:45")]);
});

describe("a running reminder is not cancelled", () => {
  test("by a 401", async () => {
    const { api, token, restart } = await arrive();
    await parkFromMap();
    await api.answer({ method: "POST", path: "/auth/sign-out", token });
    await restart();
    expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
    expect(remindersDue()).toEqual([tuesday("15:00")]);
  });

  test("by a 403 or a lapsed plan, though no new one can be set", async () => {
    const { api, elsewhere, restart } = await arrive();
    await api.setPlan(EMAIL, "expired");
    api.offline = true;
    await parkFromMap();
    api.offline = false;
    await wakeUp();
    await restart();
    expect(await elsewhere("GET", "/sessions")).toEqual([]);
    expect(remindersDue()).toEqual([tuesday("15:00")]);
    await press("Parking", "tab");
    await expectShown("Move by 15:15", "Your plan has ended");
    await press("Edit reminder");
    expect(await screen.findByRole("button", { name: /^Subscribe/ })).toBeOnTheScreen();
  });
});

describe("permission", () => {
  test("if denied, Park here warns and links to settings, and allowing it sets the reminder", async () => {
    notifications.permission = "denied";
    await arrive();
    await press("Park here");
    await expectShown("Reminders are off");
    await press("Open settings");
    expect(openSettings).toHaveBeenCalled();
    await confirmParking();
    await expectShown("Reminders are off");
    expect(remindersDue()).toEqual([]);

    notifications.permission = "granted";
    await wakeUp();
    expect(remindersDue()).toEqual([tuesday("15:00")]);
    expect(screen.queryByText("Reminders are off")).toBeNull();
  });

  test("if denied, Edit reminder promises nothing", async () => {
    notifications.permission = "denied";
    await arrive();
    await parkFromMap();
    await skipTo(tuesday("15:05"));
    await press("Edit reminder");
    expect(await screen.findAllByText("Reminders are off")).toHaveLength(2);
    expect(screen.queryByText(/at once/i)).toBeNull();
  });

  test("if allowed only after the plan has lapsed, it sets no reminder", async () => {
    notifications.permission = "denied";
    const { api, restart } = await arrive();
    await parkFromMap();
    await api.setPlan(EMAIL, "expired");
    await restart();
    notifications.permission = "granted";
    await wakeUp();
    expect(remindersDue()).toEqual([]);
  });

  test("if skipped in onboarding, it is asked for on parking", async () => {
    notifications.permission = "undetermined";
    await arrive();
    await parkFromMap();
    expect(remindersDue()).toEqual([tuesday("15:00")]);
  });
});

test("a reminder that the phone fails to set is reported, and can be tried again", async () => {
  notifications.broken = true;
  await arrive();
  await parkFromMap();
  await expectShown("The reminder could not be set");
  notifications.broken = false;
  await press("Try again");
  await expectShown("15:00");
  expect(remindersDue()).toEqual([tuesday("15:00")]);
});

if (Platform.OS === "android") {
  test("without exact alarms the driver is warned, and allowing them makes the reminder exact", async () => {
    notifications.exactAlarms = false;
    await arrive();
    await press("Park here");
    await expectShown("The reminder may be late");
    await confirmParking();
    expect(notifications.waiting()).toMatchObject([{ exact: false }]);
    await press("Open settings");
    await letTimePass(100);
    expect(notifications.waiting()).toMatchObject([{ exact: true }]);
    expect(screen.queryByText("The reminder may be late")).toBeNull();
  });

  test("a channel that is switched off counts as reminders being off", async () => {
    notifications.channelBlocked = true;
    await arrive();
    await press("Park here");
    await expectShown("Reminders are off");
  });

  test("a reminder that a force stop held back fires at the next launch", async () => {
    const { restart } = await arrive();
    await parkFromMap();
    notifications.stalled = true;
    await restart({ at: tuesday("15:05") });
    expect(remindersShown()).toEqual(["Your time runs out at 15:15"]);
    expect(remindersDue()).toEqual([]);
  });
}
