import { screen, within } from "@testing-library/react-native";
import { createStandIn } from "./support/stand-in";
import { launchApp, press } from "./support/phone";
import { launchSignedIn, signInAs, typeInto } from "./support/signed-in";

const EMPTY = "Add your car to see rules for it.";
const entry = (name) => within(screen.getByLabelText(name));

test("acceptance check 10: a new account's first vehicle is listed and active", async () => {
  const api = createStandIn();
  await launchApp({ api });
  await press("Account", "tab");
  await signInAs(api);
  await press("Vehicles", "tab");
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();

  await press("Add vehicle");
  await typeInto("Name", "Family car");
  await press("Petrol", "radio");
  await press("Save");

  await screen.findByText("Rules are shown for Family car.");
  expect(screen.queryByText(EMPTY)).toBeNull();
  expect(entry("Family car").getByText("Active")).toBeOnTheScreen();
  expect(entry("Family car").getByText("Petrol")).toBeOnTheScreen();
});

test("the form tidies the plate, names each problem and keeps what was typed", async () => {
  const { elsewhere } = await launchSignedIn();
  await press("Vehicles", "tab");
  await press("Add vehicle");
  await typeInto("Name", "   ");
  await typeInto("Plate (optional)", "ab 12?");
  await press("Save");
  await screen.findByText("Give the vehicle a name.");
  expect(screen.getByText("Use only letters and digits.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Plate (optional)")).toHaveDisplayValue("AB12?");

  await typeInto("Name", "x".repeat(41));
  await typeInto("Plate (optional)", "AB123456789");
  await screen.findByText("Use at most 40 characters.");
  await screen.findByText("A plate has at most 10 letters and digits.");

  await typeInto("Name", " Work van ");
  await typeInto("Plate (optional)", "ab 12 345");
  await press("Diesel", "radio");
  await press("Van", "radio");
  await press("Save");
  await screen.findByText("AB12345");
  expect(await elsewhere("GET", "/vehicles")).toMatchObject([
    { name: "Work van", plate: "AB12345", fuel: "diesel", size: "van" },
  ]);
});

test("leaving a changed form asks first", async () => {
  await launchSignedIn({ vehicles: [{}] });
  await press("Vehicles", "tab");
  await press("Edit Family car");
  await press("Back");
  await press("Edit Family car");
  await typeInto("Name", "Estate");
  await press("Back");
  await press("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Estate");

  await press("Back");
  await press("Discard");
  expect(await screen.findByText("Rules are shown for Family car.")).toBeOnTheScreen();
});

test("vehicles are edited, made active, set aside and deleted, on the server too", async () => {
  const { elsewhere } = await launchSignedIn({ vehicles: [{}, { name: "Runabout" }] });
  const activeOnServer = async () => (await elsewhere("GET", "/account")).activeVehicleId;
  await press("Vehicles", "tab");
  await press("Edit Runabout");
  await press("Electric", "radio");
  await press("Save");
  await press("I'm driving something else");
  await screen.findByText("No vehicle is active, so all rules are shown.");
  expect(await activeOnServer()).toBeNull();

  await press("Set as active: Runabout");
  const [, runabout] = await elsewhere("GET", "/vehicles");
  expect(runabout.fuel).toBe("electric");
  expect(await activeOnServer()).toBe(runabout.id);

  await press("Delete Runabout");
  await press("Delete");
  await screen.findByText("No vehicle is active, so all rules are shown.");
  expect(await elsewhere("GET", "/vehicles")).toMatchObject([{ name: "Family car" }]);
});

test("a list that could not be fetched is not shown as empty", async () => {
  const api = Object.assign(createStandIn(), { offline: true });
  await launchSignedIn({ api, vehicles: [{}] });
  await press("Vehicles", "tab");
  await screen.findByText("We could not fetch your vehicles");
  expect(screen.queryByText(EMPTY)).toBeNull();

  await press("Try again");
  await screen.findByText("We still can't reach Kvarter");
  api.offline = false;
  await press("Try again");
  expect(await screen.findByText("Family car")).toBeOnTheScreen();
});

test("a name is shown as it was typed, whatever it looks like", async () => {
  const name = "$t(title) {{name}} <b>";
  await launchSignedIn({ vehicles: [{ name }] });
  await press("Vehicles", "tab");
  expect(await screen.findByText(`Rules are shown for ${name}.`)).toBeOnTheScreen();
});
