import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { queueWrite } from "@/services/write-queue";
import { letTimePass, press, reconnect } from "./support/phone";
import { addVehicle, EMAIL, launchSignedIn, typeInto } from "./support/signed-in";

const namesOf = async (elsewhere) => (await elsewhere("GET", "/vehicles")).map(({ name }) => name);
const writesTo = (api) => api.calls.filter(({ method }) => method !== "GET");
const queueVehicle = (name) =>
  act(async () => queueWrite({ method: "POST", path: "/vehicles", body: { name, fuel: "gas" } }));

async function rename(from, to) {
  await press(`Edit ${from}`);
  await typeInto("Name", to);
  await press("Save");
  await screen.findByText(to);
}

test("offline changes show at once, survive a restart and arrive in order", async () => {
  const { api, elsewhere, restart } = await launchSignedIn({ vehicles: [{}] });
  api.offline = true;
  await addVehicle("Van");
  await rename("Van", "Work van");
  await press("Delete Family car");
  await press("Delete");

  await restart();
  await press("Vehicles", "tab");
  await screen.findByText("Saved on this phone");
  expect(screen.getByText("Work van")).toBeOnTheScreen();
  expect(await namesOf(elsewhere)).toEqual(["Family car"]);

  api.offline = false;
  await reconnect();
  await letTimePass(100);
  expect(writesTo(api).map(({ method }) => method)).toEqual(["POST", "PATCH", "DELETE"]);
  expect(await namesOf(elsewhere)).toEqual(["Work van"]);
  expect(screen.queryByText("Saved on this phone")).toBeNull();
});

test("a write whose answer was lost is sent again and counts once", async () => {
  const { api, elsewhere } = await launchSignedIn({ vehicles: [{}] });
  const flakily = async (change) => {
    api.losesAnswers = true;
    await change();
    api.losesAnswers = false;
    await letTimePass(10_000);
  };
  await flakily(() => addVehicle("Runabout"));
  await press("Delete Family car");
  await flakily(() => press("Delete"));

  expect(writesTo(api).map(({ method }) => method)).toEqual(["POST", "POST", "DELETE", "DELETE"]);
  expect(await namesOf(elsewhere)).toEqual(["Runabout"]);
  expect(screen.queryByText("A vehicle change was not saved")).toBeNull();
});

test.each([429, 500, 503])("a %i is tried again, less and less often", async (status) => {
  const { api, elsewhere } = await launchSignedIn();
  const tries = [];
  const busy = jest.spyOn(api, "send").mockImplementation(async ({ method }) => {
    if (method === "POST") tries.push(Date.now());
    return { status, body: null };
  });
  await queueVehicle("Runabout");
  await letTimePass(31_000);
  const waits = tries.slice(1).map((at, index) => at - tries[index]);
  expect(waits).toHaveLength(4);
  expect(waits).toEqual([...new Set(waits)].sort((a, b) => a - b));

  busy.mockRestore();
  await letTimePass(32_000);
  expect(await namesOf(elsewhere)).toEqual(["Runabout"]);
});

test.each([
  [
    "one write that always fails gives way to the rest",
    ({ body }) => body?.name === "Van",
    ["Runabout"],
  ],
  ["a server that fails for hours loses no write", () => true, ["Van", "Runabout"]],
])("%s", async (_, fails, saved) => {
  const { api, elsewhere, restart } = await launchSignedIn();
  const faulty = jest
    .spyOn(api, "send")
    .mockImplementation(async (call) => (fails(call) ? { status: 500 } : api.answer(call)));
  await queueVehicle("Van");
  await queueVehicle("Runabout");
  await letTimePass(10_000);
  expect(await namesOf(elsewhere)).toEqual([]);

  await restart({ at: "2027-01-12T12:00:00+01:00" });
  faulty.mockRestore();
  await letTimePass(10_000);
  expect((await namesOf(elsewhere)).sort()).toEqual(saved.sort());
  await press("Vehicles", "tab");
  expect(screen.queryAllByText("A vehicle change was not saved")).toHaveLength(2 - saved.length);
});

test("a refused write holds up nothing, and the driver is told until they have seen it", async () => {
  const { api, elsewhere, user, restart } = await launchSignedIn({ vehicles: [{}] });
  api.offline = true;
  await press("Vehicles", "tab");
  await rename("Family car", "Estate");
  await addVehicle("Runabout");
  await elsewhere("DELETE", `/vehicles/${user.activeVehicleId}`);

  api.offline = false;
  await reconnect();
  await letTimePass(100);
  expect(await namesOf(elsewhere)).toEqual(["Runabout"]);

  await restart();
  await press("Vehicles", "tab");
  await screen.findByText("A vehicle change was not saved");
  expect(screen.queryByText("Estate")).toBeNull();
  await press("Got it");
  expect(screen.queryByText("A vehicle change was not saved")).toBeNull();
});

test("an answer that was under way never overwrites a newer change", async () => {
  const { api } = await launchSignedIn({ vehicles: [{}] });
  const line = Promise.withResolvers();
  jest.spyOn(api, "send").mockImplementation(async (call) => {
    if (call.method !== "GET") throw new TypeError("Network request failed");
    const stale = await api.answer(call);
    return line.promise.then(() => stale);
  });
  await reconnect();
  await addVehicle("Runabout");
  await press("Set as active: Runabout");

  line.resolve();
  await screen.findByText("Saved on this phone");
  expect(screen.getByText("Rules are shown for Runabout.")).toBeOnTheScreen();
});

test("an API that never answers holds up neither the launch nor a save", async () => {
  const { restart } = await launchSignedIn({ vehicles: [{}] });
  await restart({ api: { send: () => new Promise(() => {}) } });
  await addVehicle("Runabout");
  expect(screen.getByText("Rules are shown for Family car.")).toBeOnTheScreen();
  expect(screen.getByText("Runabout")).toBeOnTheScreen();
});

test("a launch fetches each part of the account once", async () => {
  const { api } = await launchSignedIn();
  const paths = api.calls.filter(({ token }) => token).map(({ path }) => path);
  expect(paths.sort()).toEqual(["/account", "/sessions", "/vehicles"]);
});

test("a change on another phone arrives at the next sync", async () => {
  const { elsewhere } = await launchSignedIn();
  await press("Vehicles", "tab");
  await elsewhere("POST", "/vehicles", { name: "Runabout", fuel: "electric" });
  await reconnect();
  expect(await screen.findByText("Rules are shown for Runabout.")).toBeOnTheScreen();
});

describe("changes to vehicles that arrive after the trial has ended", () => {
  async function arriveLate() {
    const driver = await launchSignedIn({ plan: "trial", vehicles: [{}] });
    driver.api.offline = true;
    await addVehicle("Van");
    await rename("Van", "Work van");
    await rename("Family car", "Estate");
    await addVehicle("Mistake");
    await press("Delete Mistake");
    await press("Delete");
    await driver.api.setPlan(EMAIL, "expired");
    driver.api.offline = false;
    await reconnect();
    await screen.findByRole("button", { name: "Subscribe" });
    await letTimePass(100);
    expect(screen.getByText("Changes to Estate, Work van are waiting")).toBeOnTheScreen();
    expect(await namesOf(driver.elsewhere)).toEqual(["Family car"]);
    return driver;
  }

  test("open the Paywall, which names them, and are sent on subscribing", async () => {
    const { elsewhere } = await arriveLate();
    await press("Subscribe");
    await letTimePass(100);
    expect(await namesOf(elsewhere)).toEqual(["Estate", "Work van"]);
    expect(screen.queryByText(/are waiting/)).toBeNull();
  });

  test("outlast a restart, and are sent when the plan is bought on another phone", async () => {
    const { api, elsewhere, restart } = await arriveLate();
    await restart();
    await press("Vehicles", "tab");
    await screen.findByText("Changes to Estate, Work van are waiting");
    await press("Account", "tab");
    await press("Sign out");
    await screen.findByText(/waiting for your plan, and are lost/);
    await press("Cancel");
    await api.setPlan(EMAIL, "active");
    await reconnect();
    await letTimePass(100);
    expect(await namesOf(elsewhere)).toEqual(["Estate", "Work van"]);
  });
});

test("a write that was damaged on the phone is told of until the driver has seen it", async () => {
  const { restart } = await launchSignedIn();
  const damaged = { state: { writes: [{ method: "POST" }] }, version: 1 };
  await AsyncStorage.setItem("kvarter.write-queue", JSON.stringify(damaged));
  const isTold = async () => {
    await restart();
    await press("Vehicles", "tab");
    return screen.queryByText("A change may have been lost") !== null;
  };
  expect([await isTold(), await isTold()]).toEqual([true, true]);
  await press("Got it");
  expect(await isTold()).toBe(false);
});
