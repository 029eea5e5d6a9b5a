import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { tokenStore } from "@/services/token-store";
import { EXAMPLE_CATALOGUE, EXAMPLE_SPOTS } from "../../dev/examples";
import firstFormat from "./fixtures/stored-state-format-1.json";
import { setPosition } from "./support/fake-location";
import { expectShown, remindersDue, tuesday, wakeUp } from "./support/parking";
import { launchApp, press } from "./support/phone";
import { EMAIL } from "./support/signed-in";
import { createStandIn } from "./support/stand-in";

// Phones hold what the fixture holds, so it is never edited: a new format needs a migration.
test("what a phone stored in the first format opens whole, and its queue is delivered", async () => {
  const at = tuesday("13:30");
  jest.useFakeTimers({ now: new Date(at) });
  const api = createStandIn({ catalogue: EXAMPLE_CATALOGUE });
  await api.setPlan(EMAIL, "active");
  const { token } = await api.letIn(EMAIL);
  await tokenStore.write(token);
  await AsyncStorage.multiSet(
    Object.entries(firstFormat).map(([key, value]) => [key, JSON.stringify(value)]),
  );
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
