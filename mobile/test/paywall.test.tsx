import { screen } from "@testing-library/react-native";
import { purchase } from "@/features/plan/purchase";
import { localBilling } from "../../dev/app/billing/local-billing";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import { createStandIn } from "./support/stand-in";
import { localReceipts } from "../../dev/server/local-receipts";
import { setPosition } from "./support/fake-location";
import { launchApp, letTimePass, press } from "./support/phone";
import { addVehicle, EMAIL, launchSignedIn, signInAs, signOut } from "./support/signed-in";

const heading = (name) => screen.findByRole("heading", { name });
const onParkHere = () => heading("Park here");
const planOnServer = async ({ elsewhere }) => (await elsewhere("GET", "/account")).planStatus;

async function openPaywall(options) {
  const driver = await launchSignedIn({ plan: "expired", ...options });
  await press("Account", "tab");
  await press(/Kvarter Plus/);
  await heading("Kvarter Plus");
  return driver;
}

async function parkSignedOut(api) {
  await launchApp({ api });
  await press("Park here");
  await screen.findByText("Try it all for a month");
  await press("Start free month");
  await signInAs(api);
}

beforeEach(() => setPosition(EXAMPLE_SPOTS.twoHours));

test("acceptance check 5: Park here opens the Paywall once the trial has expired", async () => {
  await launchSignedIn({ plan: "expired" });
  await press("Park here");
  await heading("Kvarter Plus");
  expect(screen.getByText("Your free month has ended")).toBeOnTheScreen();
  expect(await screen.findByText("29 kr")).toBeOnTheScreen();
});

test("subscribing leads on to what the driver was doing", async () => {
  const driver = await launchSignedIn({ plan: "expired" });
  await press("Park here");
  await press("Subscribe");
  await onParkHere();
  expect(await planOnServer(driver)).toBe("active");
});

test("a driver who is not signed in gets the free month and carries on", async () => {
  await parkSignedOut(createStandIn({ catalogue: EXAMPLE_CATALOGUE }));
  await onParkHere();
  await press("Back");
  expect(await screen.findByRole("tab", { name: "Map" })).toBeSelected();
});

test("signing in gives no second free month", async () => {
  const api = createStandIn({ catalogue: EXAMPLE_CATALOGUE });
  await api.setPlan(EMAIL, "expired");
  await parkSignedOut(api);
  await screen.findByText("Your free month has ended");
  await press("Subscribe");
  expect(await onParkHere()).toBeOnTheScreen();
});

test("a free month that the account has had is said so, with the plan on offer", async () => {
  const api = createStandIn();
  await api.setPlan(EMAIL, "expired");
  await launchApp({ api });
  await press("Vehicles", "tab");
  await press("Try it free for a month");
  await press("Start free month");
  await signInAs(api);
  await screen.findByText("This account has had its free month");
  await press("Subscribe");
  await heading("You are subscribed");
  expect(screen.queryByText("This account has had its free month")).toBeNull();
});

test("a trial counts down and ends by the clock, offline too", async () => {
  const { api, user, restart } = await launchSignedIn({ plan: "trial", vehicles: [{}] });
  api.offline = true;
  await restart({ at: Date.parse(user.trialEndsAt) - 30_000 });
  await press("Account", "tab");
  await screen.findByText("1 day left of your free month");
  await press("Vehicles", "tab");
  await screen.findByText("Rules are shown for Family car.");

  await letTimePass(30_000);
  expect(screen.getByText("No vehicle is active, so all rules are shown.")).toBeOnTheScreen();
  await press("Edit Family car");
  await heading("Kvarter Plus");
});

test.each([
  ["fails", () => Promise.reject(new Error("Declined")), "The purchase did not go through"],
  ["is not confirmed by the server", async () => "unknown", "We could not confirm the purchase"],
])("a purchase that %s shows an error and changes nothing", async (_, subscribe, words) => {
  const driver = await openPaywall({ billing: { ...localBilling, subscribe } });
  await press("Subscribe");
  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.getByText("Your free month has ended")).toBeOnTheScreen();
  expect(await planOnServer(driver)).toBe("expired");
});

test("backing out of the store is no error", async () => {
  await openPaywall({ billing: { ...localBilling, subscribe: async () => null } });
  await press("Subscribe");
  expect(screen.queryByText(/[Tt]he purchase/)).toBeNull();
  expect(screen.getByRole("button", { name: "Subscribe" })).not.toBeBusy();
});

test("an earlier purchase is restored, and the lack of one is said", async () => {
  const driver = await openPaywall();
  await press("Restore purchase");
  await screen.findByText("No purchase to restore");

  await localBilling.subscribe();
  await press("Restore purchase");
  await heading("You are subscribed");
  expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
  expect(await planOnServer(driver)).toBe("active");
});

test("an undelivered receipt survives a restart and goes ahead of the writes that need it", async () => {
  const driver = await launchSignedIn({ plan: "trial" });
  driver.api.offline = true;
  await addVehicle("Runabout");
  await press("Account", "tab");
  await press(/Kvarter Plus/);
  await press("Subscribe");
  await screen.findByText("Your purchase is safe");
  expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();

  await driver.api.setPlan(EMAIL, "expired");
  driver.api.offline = false;
  await driver.restart();
  expect(await planOnServer(driver)).toBe("active");
  expect(await driver.elsewhere("GET", "/vehicles")).toMatchObject([{ name: "Runabout" }]);
});

test("nothing is sold until the store has given its price", async () => {
  const getPlan = jest
    .fn(async () => ({ priceText: "35 kr", status: "none" }))
    .mockRejectedValueOnce(new Error("No answer"));
  await openPaywall({ billing: { ...localBilling, getPlan } });
  await screen.findByText("No price yet");
  expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
  await press("Try again");
  await screen.findByText("35 kr");
  expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
});

test("a build with no Billing shows the trial and sells nothing", async () => {
  await openPaywall({ plan: "trial", billing: null });
  expect(screen.getByText("30")).toBeOnTheScreen();
  expect(screen.getByText("Not on sale yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Subscribe|Restore/ })).toBeNull();
});

test("a driver who has paid before is told that it is the subscription that has ended", async () => {
  const paidUntil = Date.parse("2027-02-12");
  jest.spyOn(localReceipts, "check").mockResolvedValueOnce({ id: "one month", paidUntil });
  const { restart } = await openPaywall();
  await screen.findByText("29 kr");
  await press("Subscribe");
  await heading("You are subscribed");

  await restart({ at: "2027-03-01T10:00:00+01:00" });
  await press("Account", "tab");
  expect(await screen.findByText("Your subscription has ended")).toBeOnTheScreen();
});

describe("with two accounts on one phone", () => {
  const OTHER = "other@example.com";
  const planOf = async (api, email) => (await api.issueToken(email)).user.planStatus;

  async function switchTo(api, email) {
    await press("Back");
    await signOut();
    api.offline = false;
    await signInAs(api, email);
    await press(/Kvarter Plus/);
  }

  async function restore() {
    await press("Restore purchase");
    await letTimePass(100);
  }

  test("a purchase that was never sent is the buyer's to restore, and nobody else's", async () => {
    const { api } = await openPaywall();
    api.offline = true;
    await press("Subscribe");
    await screen.findByText("Your purchase is safe");

    await switchTo(api, OTHER);
    await restore();
    expect(screen.getByText("We could not confirm the purchase")).toBeOnTheScreen();
    await switchTo(api, EMAIL);
    await restore();
    expect([await planOf(api, EMAIL), await planOf(api, OTHER)]).toEqual(["active", "trial"]);
  });

  test("a purchase that the store ends after the buyer has left goes to nobody else", async () => {
    const store = Promise.withResolvers();
    const { api } = await openPaywall();
    const buying = purchase({ subscribe: () => store.promise }, "subscribe");
    await switchTo(api, OTHER);
    store.resolve(await localBilling.subscribe());
    await letTimePass(100);
    await buying;
    expect(await planOf(api, OTHER)).toBe("trial");
  });

  test("a renewal goes to the account that bought the plan", async () => {
    const paidTo = (day) => ({ id: "monthly", paidUntil: Date.parse(day) });
    const store = jest.spyOn(localReceipts, "check").mockResolvedValue(paidTo("2027-02-12"));
    const { api, restart } = await openPaywall();
    await press("Subscribe");
    await heading("You are subscribed");

    store.mockResolvedValue(paidTo("2027-03-12"));
    await restart({ at: "2027-02-13T10:00:00+01:00" });
    await press("Account", "tab");
    await press(/Kvarter Plus/);
    await switchTo(api, OTHER);
    await restore();
    expect([await planOf(api, EMAIL), await planOf(api, OTHER)]).toEqual(["expired", "trial"]);
    await switchTo(api, EMAIL);
    await restore();
    expect(await planOf(api, EMAIL)).toBe("active");
  });
});
