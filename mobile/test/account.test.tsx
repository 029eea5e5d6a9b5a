import { bareSign } from "@kvarter/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import * as v from "valibot";
import { addSign, usePole } from "@/features/signs/store";
import { createStoredState, orNull } from "@/services/stored-state";
import { placePin, useFocus } from "@/state/focus";
import { EXAMPLE_SPOTS } from "../../dev/examples";
import { setPosition } from "./support/fake-location";
import { notifications } from "./support/fake-notifications";
import { createStandIn } from "./support/stand-in";
import { launchApp, letTimePass, press, reconnect } from "./support/phone";
import {
  addVehicle,
  EMAIL,
  launchSignedIn,
  signInAs,
  signOut,
  storedText,
  typeInto,
} from "./support/signed-in";

async function openSignIn(options) {
  const api = createStandIn();
  await launchApp({ api, ...options });
  await press(/Account|Konto/, "tab");
  return api;
}

async function launchParked() {
  await setPosition(EXAMPLE_SPOTS.twoHours);
  const driver = await launchSignedIn({ vehicles: [{}] });
  await press("Park here");
  await screen.findByRole("heading", { name: "Park here" });
  await press("Park here");
  await letTimePass(100);
  expect(notifications.waiting()).toHaveLength(1);
  return driver;
}

async function expectNothingKept() {
  await screen.findByLabelText("E-mail");
  expect(await storedText()).not.toMatch(/example\.com|Family car|Runabout/);
  expect(keychain.size).toBe(0);
  expect(notifications.waiting()).toEqual([]);
}

describe("signing in", () => {
  test("an address and a code are taken as people paste them, and the sign-in lasts", async () => {
    const api = await openSignIn();
    await typeInto("E-mail", " Driver@Example.com ");
    await press("Send code");
    expect(await screen.findByLabelText("Code")).toHaveProp("autoComplete", "one-time-code");
    await typeInto("Code", api.codeFor(EMAIL).replace(/.../g, " $& "));
    await screen.findByText("30 days left of your free month");

    const [token] = keychain.values();
    expect(await storedText()).not.toContain(token);
    await launchApp({ api });
    expect(api.calls.findLast(({ path }) => path === "/account").token).toBe(token);
  });

  test("each reason that no code came is told in the driver's language", async () => {
    const api = await openSignIn({ preferences: { language: "da" } });
    const expectTold = async (words) => {
      await press("Send kode");
      expect(await screen.findByText(words)).toBeOnTheScreen();
    };
    await expectTold("Skriv din e-mailadresse.");
    await typeInto("E-mail", "driver@example");
    await expectTold(/Skriv en adresse som/);

    await typeInto("E-mail", EMAIL);
    api.offline = true;
    await expectTold(/Tjek forbindelsen/);
    Object.assign(api, { offline: false, mailIsDown: true });
    await expectTold(/kan ikke sende mails/);
    expect(api.calls.findLast(({ method }) => method === "POST").body.language).toBe("da");

    api.mailIsDown = false;
    const ask = () => api.answer({ method: "POST", path: "/auth/code", body: { email: EMAIL } });
    while ((await ask()).status < 300);
    await expectTold(/bedt om mange koder/);
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
  });

  test("a mistyped address and a short, wrong or expired code can each be put right", async () => {
    const api = await openSignIn();
    await typeInto("E-mail", "drivre@example.com");
    await press("Send code");
    await press("Change e-mail");
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("drivre@example.com");
    await typeInto("E-mail", EMAIL);
    await press("Send code");

    await typeInto("Code", "123");
    await press("Sign in");
    await screen.findByText("Enter the 6 digits from the mail.");
    await typeInto("Code", api.codeFor(EMAIL) === "000000" ? "111111" : "000000");
    await screen.findByText(/That code is not right/);
    jest.setSystemTime(Date.now() + 11 * 60_000);
    await typeInto("Code", api.codeFor(EMAIL));
    await screen.findByText(/That code no longer works/);

    await press("New code");
    await screen.findByText("A new code is on its way");
    api.offline = true;
    await typeInto("Code", api.codeFor(EMAIL));
    await screen.findByText(/without a connection/);
    api.offline = false;
    await press("Sign in");
    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  });

  test("an address that the mail server refuses is to be checked", async () => {
    await openSignIn();
    await typeInto("E-mail", "driver@example.invalid");
    await press("Send code");
    expect(await screen.findByText(/Check it for typos/)).toBeOnTheScreen();
  });

  test("the code step is there after the app was closed, for as long as the code works", async () => {
    const api = await openSignIn();
    const askAndClose = async (minutes) => {
      await typeInto("E-mail", EMAIL);
      await press("Send code");
      await screen.findByLabelText("Code");
      await launchApp({ api, at: Date.now() + minutes * 60_000 });
    };
    await askAndClose(11);
    expect(await storedText()).not.toContain(EMAIL);
    await press("Account", "tab");

    await askAndClose(2);
    await typeInto("Code", api.codeFor(EMAIL));
    await press("Account", "tab");
    await screen.findByText("30 days left of your free month");
    await launchApp({ api, at: Date.now() });
    expect(screen.queryByLabelText("Code")).toBeNull();
  });

  test("a token left in the keychain by an earlier install signs nobody in", async () => {
    const { restart } = await launchSignedIn();
    await AsyncStorage.clear();
    await restart();
    await press("Account", "tab");
    await expectNothingKept();
  });
});

describe("a 401", () => {
  async function loseSignIn() {
    const driver = await launchParked();
    await driver.api.answer({ method: "POST", path: "/auth/sign-out", token: driver.token });
    driver.api.offline = true;
    await addVehicle("Runabout");
    driver.api.offline = false;
    await reconnect();
    await screen.findByRole("heading", { name: "Sign in again" });
    return driver;
  }

  test("leads to sign-in, and the same account keeps what was waiting", async () => {
    const { api, elsewhere, restart } = await loseSignIn();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
    await restart();
    await press("Vehicles", "tab");
    await press("Sign in");
    await signInAs(api);

    expect(await screen.findByText("Runabout")).toBeOnTheScreen();
    expect(await elsewhere("GET", "/vehicles")).toHaveLength(2);
    expect(notifications.waiting()).toHaveLength(1);
  });

  test("from a restored server that lacks the account costs no reminder", async () => {
    const { api } = await launchParked();
    await api.lose("users");
    await reconnect();
    await signInAs(api);
    expect(notifications.waiting()).toHaveLength(1);
    const { token } = await api.issueToken(EMAIL);
    const { body } = await api.answer({ method: "GET", path: "/sessions", token });
    expect(body).toMatchObject([{ state: "active" }]);
  });

  test("followed by another account's sign-in clears what was waiting", async () => {
    const { api, elsewhere } = await loseSignIn();
    await signInAs(api, "other@example.com");

    await screen.findByText("Add your car to see rules for it.");
    expect(await storedText()).not.toMatch(/driver@|Family car|Runabout/);
    expect(await elsewhere("GET", "/vehicles")).toHaveLength(1);
    expect(notifications.waiting()).toEqual([]);
  });
});

describe("leaving", () => {
  test("signing out clears the phone and gives up the token", async () => {
    const { api, token } = await launchParked();
    await press("Account", "tab");
    await press("Sign out");
    expect(screen.queryByText("Some changes have not been sent")).toBeNull();
    await press("Yes, sign out");
    await letTimePass(100);

    await expectNothingKept();
    expect((await api.answer({ method: "GET", path: "/account", token })).status).toBe(401);
  });

  test("signing out offline gives up the token when the line returns, also after a restart", async () => {
    const { api, token, restart } = await launchSignedIn();
    const status = async () =>
      (await api.answer({ method: "GET", path: "/account", token })).status;
    api.offline = true;
    await signOut();
    await restart();
    await press("Account", "tab");
    expect(await status()).toBe(200);
    expect(await storedText()).not.toContain(token);

    api.offline = false;
    await letTimePass(10_000);
    expect(await status()).toBe(401);
    await expectNothingKept();
  });

  test("the next driver finds no pin, sign or other store of the first's", async () => {
    const useLater = createStoredState("later", { fields: { saved: orNull(v.string()) } });
    const { api } = await launchParked();
    await act(async () => {
      placePin(EXAMPLE_SPOTS.electricExempt);
      addSign(bareSign("parking"));
      useLater.setState({ saved: "Home" });
    });
    await letTimePass(100);
    expect(useFocus.getState().pin).not.toBeNull();
    await press("Account", "tab");
    await press("Light", "radio");
    await signOut();
    await signInAs(api, "other@example.com");

    expect(useFocus.getState()).toMatchObject({ pin: null, fix: EXAMPLE_SPOTS.twoHours });
    expect(usePole.getState().signs).toEqual([]);
    expect(await storedText()).not.toMatch(/Home|driver@|Family car|2-hour zone/);
    expect(screen.getByRole("radio", { name: "Light" })).toBeChecked();
  });

  test("signing out warns of unsent changes, and they reach no account", async () => {
    const { api } = await launchSignedIn();
    api.offline = true;
    await addVehicle("Runabout");
    await press("Account", "tab");
    await press("Sign out");
    await screen.findByText("Some changes have not been sent");
    await press("Yes, sign out");
    api.offline = false;
    await reconnect();
    await letTimePass(100);
    await expectNothingKept();

    await signInAs(api);
    expect(api.calls.filter(({ body }) => body?.name)).toEqual([]);
  });

  test("an answer that comes after signing out brings nothing back", async () => {
    const { api } = await launchSignedIn({ vehicles: [{}] });
    api.delayMs = 5000;
    await reconnect();
    await press("Account", "tab");
    await press("Sign out");
    await press("Yes, sign out");
    await letTimePass(11_000);
    await expectNothingKept();
  });

  test("a deletion on another phone clears this one, and invites no sign-in", async () => {
    const { api, elsewhere } = await launchParked();
    await press("Vehicles", "tab");
    await press("Edit Family car");
    await elsewhere("DELETE", "/account");
    await letTimePass(60_000);
    expect(screen.getByText("Your account is deleted")).toBeOnTheScreen();
    expect(screen.queryByText("Sign in again")).toBeNull();
    await press("Account", "tab");
    await expectNothingKept();
    await signInAs(api);
    expect(screen.queryByText("Your account is deleted")).toBeNull();
  });

  test("a deletion whose answer was lost is learnt of when the line returns", async () => {
    const { api } = await launchParked();
    await press("Account", "tab");
    await press("Delete account");
    api.losesAnswers = true;
    await press("Delete");
    await screen.findByText("The deletion was not confirmed");
    api.losesAnswers = false;
    await letTimePass(10_000);
    expect(screen.getByText("Your account is deleted")).toBeOnTheScreen();
    await expectNothingKept();
  });

  test("a deletion that is under way offers no Cancel that would not stop it", async () => {
    const { api } = await launchSignedIn();
    await press("Account", "tab");
    await press("Delete account");
    Object.assign(api, { delayMs: 5000, offline: true });
    await press("Delete");
    for (const name of ["Cancel", "Close"]) {
      expect(screen.getByRole("button", { name })).toBeDisabled();
    }
    await letTimePass(5000);
    await press("Cancel");
    expect(screen.queryByText("Delete your account?")).toBeNull();
  });

  test("deletion counts only once the server confirms it", async () => {
    const { api, elsewhere } = await launchParked();
    await press("Account", "tab");
    await press("Delete account");
    await screen.findByText("Cancel your subscription too");
    api.offline = true;
    await press("Delete");
    await screen.findByText("The deletion was not confirmed");
    expect(await storedText()).toContain("Family car");

    api.offline = false;
    await press("Delete");
    await screen.findByText("Your account is deleted");
    await expectNothingKept();
    expect(await elsewhere("GET", "/account")).toMatchObject({ code: "signed_out" });
  });
});

test("theme and language are chosen without an account, and remembered", async () => {
  await openSignIn();
  await press("Light", "radio");
  await press("Dansk", "radio");
  await openSignIn();
  expect(await screen.findByRole("radio", { name: "Lyst" })).toBeChecked();
});
