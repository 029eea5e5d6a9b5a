import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { tokenStore } from "@/services/token-store";
import { EXAMPLE_CATALOGUE } from "../../../dev/examples";
import { createStandIn } from "./stand-in";
import { START, launchApp, letTimePass, press, storedAs } from "./phone";

export const EMAIL = "driver@example.com";

/**
 * Launches the app as a driver who signed in earlier. The first of `vehicles` is the active one.
 * `elsewhere` calls the API from the driver's other phone, and `restart` launches this one again.
 */
export async function launchSignedIn({
  at = START,
  plan = "active",
  vehicles = [],
  catalogue = EXAMPLE_CATALOGUE,
  api = createStandIn({ catalogue }),
  ...options
} = {}) {
  jest.setSystemTime(new Date(at) - vehicles.length);
  await api.setPlan(EMAIL, "active");
  const other = await api.issueToken(EMAIL);
  const elsewhere = async (method, path, body) =>
    (await api.answer({ method, path, body, token: other.token })).body;
  for (const vehicle of vehicles) {
    await elsewhere("POST", "/vehicles", { name: "Family car", fuel: "petrol", ...vehicle });
    // The server lists them by when they were added.
    jest.setSystemTime(Date.now() + 1);
  }
  await api.setPlan(EMAIL, plan);

  const { token, user } = await api.issueToken(EMAIL);
  await tokenStore.write(token);
  await AsyncStorage.setItem(...storedAs("account", { user }));
  const restart = (changes) => launchApp({ ...options, api, at: Date.now(), ...changes });
  await restart();
  return { api, user, token, elsewhere, restart };
}

export async function typeInto(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Fills in the sign-in form that is on screen. */
export async function signInAs(api, email = EMAIL) {
  await typeInto("E-mail", email);
  await press("Send code");
  await screen.findByLabelText("Code");
  await typeInto("Code", api.codeFor(email));
  await letTimePass(100);
}

export async function signOut() {
  await press("Account", "tab");
  await press("Sign out");
  await press("Yes, sign out");
  await letTimePass(100);
}

export async function addVehicle(name) {
  await press("Vehicles", "tab");
  await press("Add vehicle");
  await typeInto("Name", name);
  await press("Save");
  await letTimePass(100);
}

/** Everything in plain storage, as one text. */
export async function storedText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
