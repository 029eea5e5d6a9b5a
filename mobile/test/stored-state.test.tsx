import { copyFileSync } from "node:fs";
import { join } from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import * as v from "valibot";
import { stores } from "zustand";
import { createStoredState, loadStoredState } from "@/services/stored-state";
import { tokenStore } from "@/services/token-store";
import { tokenStore as browserTokenStore } from "@/services/token-store.web";
import { localBilling } from "../../dev/app/billing/local-billing";
import { simulatedPosition } from "../../dev/app/control/simulation";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import addedStores from "./fixtures/added-stores-format-1.json";
import firstFormat from "./fixtures/stored-state-format-1.json";
import wholePhone from "./fixtures/whole-phone-format-1.json";
import { setPosition } from "./support/fake-location";
import { library, notifications } from "./support/fake-notifications";
import { databaseFile } from "./support/fake-sqlite";
import { expectCard } from "./support/map-card";
import {
  ODENSE,
  arrive,
  expectShown,
  remindersDue,
  remindersShown,
  skipTo,
  tuesday,
  wakeUp,
} from "./support/parking";
import { launchApp, press } from "./support/phone";
import { EMAIL, signInAs } from "./support/signed-in";
import { createStandIn } from "./support/stand-in";

const putOnPhone = (values) =>
  AsyncStorage.multiSet(
    Object.entries(values).map(([key, value]) => [
      key,
      typeof value === "string" ? value : JSON.stringify(value),
    ]),
  );

// Phones hold what the fixtures hold, so they are never edited: a new format needs a migration.
test("what a phone stored in the first format opens whole, and its queue is delivered", async () => {
  const at = tuesday("13:30");
  jest.setSystemTime(new Date(at));
  const api = createStandIn({ catalogue: EXAMPLE_CATALOGUE });
  await api.setPlan(EMAIL, "active");
  const { token } = await api.issueToken(EMAIL);
  await tokenStore.write(token);
  await putOnPhone(firstFormat);
  await setPosition(EXAMPLE_SPOTS.twoHours);
  api.offline = true;
  await launchApp({ at, api, preferences: { onboarded: false } });

  await press("Parkering", "tab");
  await expectShown("Example 2-hour zone · Family car", "Flyt senest 15:15", "Stil på 13:15");
  expect(remindersDue()).toEqual([tuesday("15:05")]);
  await press("Køretøjer", "tab");
  await expectShown("Reglerne vises for Family car.", "AB12345", "El", "Runabout");
  await press("Konto", "tab");
  await expectShown(EMAIL, "Abonnent", "Gemt på telefonen");
  for (const name of ["10 min", "Lyst", "Dansk"]) {
    expect(screen.getByRole("radio", { name })).toBeChecked();
  }

  api.offline = false;
  await wakeUp();
  const onServer = async (path) => (await api.answer({ method: "GET", path, token })).body;
  const names = (await onServer("/vehicles")).map(({ name }) => name);
  expect(names.sort()).toEqual(["Family car", "Runabout"]);
  expect(await onServer("/sessions")).toMatchObject([{ state: "active", leadMinutes: 10 }]);
  await press("Kort", "tab");
  await press("Tjekliste");
  expect(await screen.findByRole("checkbox", { name: /Stil p-skiven/ })).toBeChecked();
});

const storedStores = stores.filter(({ persist }) => persist);
const keyOf = (store) => store.persist.getOptions().name;
const states = () => Object.fromEntries(storedStores.map((one) => [keyOf(one), one.getState()]));

/** Puts back all that a phone held, with a server that knows its token and is out of reach. */
async function restoreWholePhone() {
  const at = tuesday("13:30");
  jest.setSystemTime(new Date(at));
  await putOnPhone(wholePhone.storage);
  for (const entry of Object.entries(wholePhone.keychain)) keychain.set(...entry);
  for (const request of wholePhone.notifications) await library.scheduleNotificationAsync(request);

  const server = createStandIn({ catalogue: EXAMPLE_CATALOGUE });
  await server.setPlan(EMAIL, "expired");
  const { token } = await server.issueToken(EMAIL);
  server.offline = true;
  const isStoredToken = (call) => call.token === wholePhone.keychain["kvarter.token"];
  const api = { send: (call) => server.send(isStoredToken(call) ? { ...call, token } : call) };
  return {
    server,
    launch: () => launchApp({ at, api }),
    ask: async (path) => (await server.answer({ method: "GET", path, token })).body,
  };
}

async function damage(key, spoil) {
  const stored = JSON.parse(await AsyncStorage.getItem(key));
  spoil(stored.state);
  await AsyncStorage.setItem(key, JSON.stringify(stored));
}

describe("a phone that holds every kind of data in the first format", () => {
  test("keeps every field, its token and its purchase", async () => {
    await restoreWholePhone();
    await loadStoredState();
    const { "kvarter.local-billing": receipt, ...all } = wholePhone.storage;
    const { "kvarter.parking": parking, ...stored } = all;
    const { session, reminder, ticks, newestStart } = parking.state;
    expect(states()["kvarter.parking"]).toMatchObject({
      stay: session,
      reminders: [reminder],
      ticks: ticks.kinds,
      newestStart,
    });
    for (const [key, { state }] of Object.entries(stored)) {
      const store = storedStores.find((one) => keyOf(one) === key);
      expect(store.getState()).toEqual({ ...store.getInitialState(), ...state });
    }
    expect(await localBilling.restore()).toBe(receipt);
    expect(await tokenStore.read()).toBe("token-from-the-first-release");

    await AsyncStorage.multiSet(Object.entries(wholePhone.keychain));
    expect(await browserTokenStore.read()).toBe("token-from-the-first-release");
  });

  test("keeps its one reminder, and delivers its receipt and each kind of write", async () => {
    const { server, launch, ask } = await restoreWholePhone();
    await launch();
    const [{ content, trigger }] = wholePhone.notifications;
    expect(notifications.waiting()).toMatchObject([{ content, trigger }]);

    server.offline = false;
    await wakeUp();
    const vehicles = await ask("/vehicles");
    const van = vehicles.find(({ size }) => size === "van");
    expect(vehicles.map(({ name }) => name).sort()).toEqual(["Blå lyn", "Work van"]);
    expect(await ask("/account")).toMatchObject({ planStatus: "active", activeVehicleId: van.id });
    expect((await ask("/sessions")).filter(({ state }) => state !== "ended")).toMatchObject([
      { placeLabel: "Example 2-hour zone", leadMinutes: 30, remindAtMoveBy: true },
    ]);
    const { refused } = wholePhone.storage["kvarter.write-queue"].state;
    expect(states()["kvarter.write-queue"]).toMatchObject({ writes: [], refused });
    expect(remindersDue()).toEqual([tuesday("14:45")]);
  });

  test.each(["offline", "online"])(
    "runs its session on %s, and the reminder comes once",
    async (line) => {
      const { server, launch } = await restoreWholePhone();
      copyFileSync(join(__dirname, "fixtures/zones-format-1.db"), databaseFile("zones.db"));
      await setPosition(EXAMPLE_SPOTS.twoHours);
      server.offline = line === "offline";
      await launch();
      await wakeUp();
      await expectCard("Example 2-hour zone", "15:15");
      await press("Parking", "tab");
      await expectShown("Example 2-hour zone · Work van", "Move by 15:15");

      await skipTo(tuesday("14:44"));
      expect(remindersShown()).toEqual([]);
      await skipTo(tuesday("14:45"));
      expect(remindersShown()).toEqual(["Your time runs out at 15:15"]);
      expect(remindersDue()).toEqual([]);
    },
  );

  test("keeps the deadline of a sign, which that format did not store", async () => {
    const { server, launch } = await restoreWholePhone();
    const deadline = new Date(tuesday("14:15")).toISOString();
    await damage("kvarter.write-queue", (queue) => (queue.writes = []));
    await damage(
      "kvarter.parking",
      ({ session }) => (session.moveBy = session.expiresAt = deadline),
    );
    await setPosition(EXAMPLE_SPOTS.twoHours);
    server.offline = false;
    await launch();
    await expectCard("14:15");
    await expectShown("Move by 14:15");
    expect(remindersDue()).toEqual([tuesday("13:45")]);
  });

  test.each([
    ["keeps an arrival with a tick as its stay", (state) => state, "15:15"],
    ["takes no mere look for an arrival", (state) => (state.ticks = null), "15:30"],
  ])("%s", async (_, change, moveBy) => {
    const { server, launch } = await restoreWholePhone();
    await damage("kvarter.write-queue", (queue) => (queue.writes = []));
    await damage("kvarter.parking", (state) => change(Object.assign(state, { session: null })));
    await setPosition(EXAMPLE_SPOTS.twoHours);
    server.offline = false;
    await launch();
    await expectCard(moveBy);
  });
});

describe("the stores that came with 1.1.0", () => {
  test("keep every field", async () => {
    await putOnPhone(addedStores);
    await loadStoredState();
    for (const [key, { state }] of Object.entries(addedStores)) {
      expect(states()[key]).toMatchObject(state);
    }
  });

  test("give a kept sign the meaning that its driver confirmed: red hours hold on a Sunday", async () => {
    const { restart } = await arrive({ spot: ODENSE });
    await putOnPhone(addedStores);
    await restart({ at: "2027-01-17T11:05:00+01:00" });
    expect(await screen.findAllByLabelText("Your sign")).toHaveLength(2);
    await press("Use your sign · Read 12 Jan");
    await expectCard("Max 1 hour", "12:15");
  });
});

describe("damage loses only the part that is damaged", () => {
  let whole;
  const storeWhole = () => Promise.all(storedStores.map((one) => one.setState(whole[keyOf(one)])));

  async function expectLoaded(key, changes) {
    await loadStoredState();
    expect(states()).toEqual({ ...whole, [key]: { ...whole[key], ...changes } });
    await storeWhole();
  }

  beforeEach(async () => {
    await restoreWholePhone();
    await putOnPhone(addedStores);
    await loadStoredState();
    whole = states();
    await storeWhole();
  });

  describe.each(storedStores.map((store) => [keyOf(store), store]))("in %s", (key, store) => {
    const noticeOfLoss = key === "kvarter.write-queue" && { damaged: true };

    test("the store", async () => {
      for (const text of ['{"state":{"a', "", "null", "7", "[]", '{"state":"x","version":1}']) {
        await AsyncStorage.setItem(key, text);
        // AsyncStorage's mock hands back an empty text as none.
        await expectLoaded(key, { ...store.getInitialState(), ...(text && noticeOfLoss) });
      }
    });

    test("a field", async () => {
      for (const [field, initial] of Object.entries(store.getInitialState())) {
        for (const junk of [undefined, null, { junk: true }]) {
          await damage(key, (state) => (state[field] = junk));
          const isSetAside = field === "held" || field === "postponed";
          const losesWrites = field === "writes" || (isSetAside && junk !== undefined);
          await expectLoaded(key, { [field]: initial, ...(losesWrites && noticeOfLoss) });
        }
      }
    });
  });

  test("a vehicle, whose fuel is never guessed", async () => {
    const key = "kvarter.vehicles";
    await damage(key, ({ vehicles }) => (vehicles[0].fuel = "steam"));
    await expectLoaded(key, { vehicles: whole[key].vehicles.slice(1) });
  });

  test("a kept sign, whose face is never guessed", async () => {
    const key = "kvarter.kept-signs";
    await damage(key, ({ kept }) => (kept[0].pole.signs[0].face = "smiling"));
    await expectLoaded(key, { kept: [addedStores[key].state.kept[1]] });
  });

  test("a queued write, and the others keep their order", async () => {
    const key = "kvarter.write-queue";
    await damage(key, ({ writes }) => delete writes[3].path);
    const writes = whole[key].writes.filter((_, index) => index !== 3);
    await expectLoaded(key, { writes, damaged: true });
  });

  test("the name of a session's place, but a session is never kept without its deadline", async () => {
    const key = "kvarter.parking";
    await damage(key, ({ stay }) => (stay.placeLabel = 7));
    await expectLoaded(key, { stay: { ...whole[key].stay, placeLabel: null } });
    for (const junk of [undefined, "soon"]) {
      await damage(key, ({ stay }) => (stay.moveBy = junk));
      await expectLoaded(key, { stay: null });
    }
  });

  test("the simulated position, for which the map does not wait in vain", async () => {
    await AsyncStorage.setItem("kvarter.pretence", "{");
    await setPosition(EXAMPLE_SPOTS.twoHours);
    await loadStoredState();
    expect(await simulatedPosition.permission()).toBe("granted");
  });
});

describe("with the stored user damaged", () => {
  const damageUser = () => damage("kvarter.account", ({ user }) => delete user.email);

  test("the driver stays signed in, and the queue is delivered", async () => {
    const { server, launch, ask } = await restoreWholePhone();
    await damageUser();
    server.offline = false;
    await launch();
    await press("Account", "tab");
    await expectShown(EMAIL);
    expect(await ask("/vehicles")).toHaveLength(2);
  });

  test.each([
    ["its owner", EMAIL, ["Work van"]],
    ["no one else", "other@example.com", ["Blå lyn", "Work van"]],
  ])("the queue is kept for %s to sign in", async (_, email, left) => {
    const { server, launch, ask } = await restoreWholePhone();
    server.offline = false;
    await launch();
    const { id } = (await ask("/vehicles")).find(({ name }) => name === "Blå lyn");
    const write = { method: "DELETE", path: `/vehicles/${id}` };
    await damage("kvarter.write-queue", ({ writes }) => writes.push(write));
    await damageUser();
    keychain.clear();
    await launch();

    await press("Account", "tab");
    await signInAs(server, email);
    expect((await ask("/vehicles")).map(({ name }) => name).sort()).toEqual(left);
    expect(server.calls.some(({ path }) => path === write.path)).toBe(email === EMAIL);
  });
});

describe("a store with migrations", () => {
  const store = createStoredState("migrated", {
    fields: { seconds: v.fallback(v.number(), 0), note: v.fallback(v.string(), "") },
    migrations: [
      ({ limit }) => ({ minutes: limit.hours * 60 }),
      ({ minutes }) => ({ seconds: minutes * 60 }),
    ],
  });

  test.each([
    ["runs them all from version 1", 1, { limit: { hours: 2 } }, 7200],
    ["runs only the later one from version 2", 2, { limit: { hours: 2 }, minutes: 3 }, 180],
    ["keeps the other fields if one meets damage", 1, { limit: null }, 0],
    ["keeps what it knows of a later version", 4, { seconds: 5, minutes: 3 }, 5],
  ])("%s", async (_, version, fields, seconds) => {
    const state = { ...fields, note: "kept" };
    await AsyncStorage.setItem(keyOf(store), JSON.stringify({ state, version }));
    await loadStoredState();
    expect(store.getState()).toEqual({ seconds, note: "kept" });
    const stored = JSON.parse(await AsyncStorage.getItem(keyOf(store)));
    expect(stored).toEqual({ state: store.getState(), version: 3 });
  });
});
