import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { createMemoryStorage } from "@/services/zone-cache/memory-storage";
import { EXAMPLE_CATALOGUE } from "../../dev/examples";
import { launchApp, press } from "./support/phone";
import { launchSignedIn } from "./support/signed-in";
import { createStandIn } from "./support/stand-in";

const { openURL } = Linking;
beforeEach(() => void openURL.mockResolvedValue(true));
afterEach(() => void openURL.mockReset());

async function openAbout() {
  await press("Account", "tab");
  await press(/About and help/);
}

test("signed out and offline, About gives help and says that no data is here yet", async () => {
  await launchApp();
  await openAbout();
  expect(screen.queryByText(/Go by the signs/)).toBeNull();
  await press(/Is it free where the map has no colour/);
  expect(screen.getByText(/Go by the signs/)).toBeOnTheScreen();
  expect(await screen.findByText(/No data with a named source/)).toBeOnTheScreen();
  expect(screen.getByText(Platform.OS === "ios" ? "Apple Maps" : "Google Maps")).toBeOnTheScreen();
});

test("signed in, it opens both pages in the driver's theme", async () => {
  await launchSignedIn({ preferences: { theme: "light" } });
  await openAbout();
  await press(/Privacy policy/);
  await press(/Deleting your account/);
  expect(openURL.mock.calls.flat()).toEqual([
    "https://kvarter.example/privacy?lang=en&theme=light",
    "https://kvarter.example/delete-account?lang=en&theme=light",
  ]);
});

test("the sign-in form links to the privacy page, and shows its address if nothing opens it", async () => {
  openURL.mockRejectedValue(new Error("No browser"));
  await launchApp({ preferences: { language: "da", theme: "dark" } });
  await press("Konto", "tab");
  await press("Privatlivspolitik");
  expect(openURL).toHaveBeenCalledWith("https://kvarter.example/privacy?lang=da&theme=dark");
  expect(await screen.findByText("https://kvarter.example/privacy")).toBeOnTheScreen();
});

test("each publisher of what the phone holds is credited once", async () => {
  const sources = [{ publisher: "Example Town" }, { publisher: "Example Town", licence: "CC0" }];
  const { zones, privateCarParks } = EXAMPLE_CATALOGUE;
  const catalogue = {
    ...EXAMPLE_CATALOGUE,
    zones: zones.map((zone, index) => ({ ...zone, source: sources[index % 3] })),
    privateCarParks: privateCarParks.map((park) => ({ ...park, source: { publisher: "Garages" } })),
  };
  await launchApp({ api: createStandIn({ catalogue }) });
  await openAbout();
  for (const text of ["Example Town", "Partly under CC0", "Garages"]) {
    expect(await screen.findAllByText(text)).toHaveLength(1);
  }
});

test("a cache that is held in memory names its sources too", async () => {
  const sources = [{ publisher: "Example Town" }, { publisher: "Example Town" }, undefined];
  const records = sources.map((source, id) => [`zones/${id}`, "cell", JSON.stringify({ source })]);
  const storage = createMemoryStorage();
  await storage.store({ records, first: true, finish: "replace" });
  expect(await storage.readSources()).toEqual([{ publisher: "Example Town", licence: null }]);
});
