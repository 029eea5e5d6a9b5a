import { act, fireEvent, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { loadReader } from "@/services/photo/load-reader";
import { aimAt, camera, loaded } from "./support/fake-camera";
import { ODENSE, arrive, drawnSign, expectShown, parkHereButton } from "./support/parking";
import { press } from "./support/phone";
import { typeInto } from "./support/signed-in";

async function standAt(...aim) {
  aimAt(...aim);
  await arrive({ spot: ODENSE, vehicles: [{}] });
  await press("Read a sign");
}

async function photograph() {
  await press("Take photo");
  await press("Read the sign");
}

function expectNoVerdict() {
  expect(screen.queryByTestId("sign-verdict")).toBeNull();
  expect(parkHereButton()).toBeNull();
}

const loadedWithApp = [...loaded];

test("nothing of the photo reader loads until it is asked for, and backing out changes nothing", async () => {
  const loadedByOtherTests = [...loaded];
  await standAt([]);
  expect([loadedWithApp, [...loaded]]).toEqual([[], loadedByOtherTests]);
  expect(loadReader).not.toHaveBeenCalled();
  camera.asset = null;
  await press("Choose photo");
  await screen.findByText("Take photo");
  expect(loaded).toContain("picker");
  expect(screen.queryByText("Crop to the pole")).toBeNull();
});

test("a photo fills in the sign, which has no verdict until it is corrected and confirmed", async () => {
  await standAt(["P", "1time", "8 - 18", "（8-14）", { text: "10-16", ink: "red" }]);
  await photograph();
  await press("No symbols");
  expect(drawnSign()).toHaveAccessibleName(
    "The sign as entered: Parking, 1 time, 8-18, (8-14), 10-16",
  );
  await expectShown("10-16 is drawn in red. Change");
  await typeInto("Other words", "2 timer\n8-18\n(8-14)\n10-15");
  await press("10-15 is not drawn in red. Change");
  await expectShown("10-15 is drawn in red. Change");
  expectNoVerdict();

  await press("Yes, it matches");
  await press("No, none");
  await expectShown("Max 2 hours", "15:15");
  await press("Read from your photo. Compare again");
  expectNoVerdict();
});

test("beside its photo, a long board is drawn to the last line", async () => {
  await standAt(["P", "2 timer"]);
  await photograph();
  await typeInto("Other words", `${"Kun for kunder\n".repeat(12)}8-18`);
  expect(JSON.stringify(drawnSign().toJSON().children)).toContain("8-18");
});

test("a disc and symbols are asked for", async () => {
  await standAt(["7-18"]);
  await photograph();
  await expectShown("Which sign stands above the text?");
  expect(screen.getByRole("radio", { name: "Parking" })).not.toBeChecked();
  await press("No parking", "radio");
  await press("Add symbols");
  await press("Car", "checkbox");
  await press("Only", "radio");
  await press("Done");
  expectNoVerdict();
  await press("Yes, it matches");
  await expectShown(/These may not park/);
});

test("only what the frame holds is read", async () => {
  await standAt(["P", "2 timer"], { uri: "file:///400x600" });
  await press("Choose photo");
  const corner = await screen.findByTestId("crop-top-left");
  await fireEvent(corner, "responderGrant", { nativeEvent: { pageX: 0, pageY: 0 } });
  await fireEvent(corner, "responderMove", { nativeEvent: { pageX: 9000, pageY: -50 } });
  await press("Read the sign");
  await expectShown("Any vehicle symbols on the sign?");
  expect(camera.crops).toEqual([{ originX: 352, originY: 0, width: 48, height: 600 }]);
});

test("a refused camera opens Settings only when asked to, and leaves the other ways", async () => {
  await standAt([]);
  camera.granted = false;
  await press("Take photo");
  await expectShown("Kvarter may not use the camera");
  expect(openSettings).not.toHaveBeenCalled();
  await press("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  await press("Choose photo");
  await expectShown("Crop to the pole");
});

test("a picture that cannot be used says why, and the sign can be typed", async () => {
  await standAt([]);
  for (const [asset, message] of [
    [{ fileSize: 41e6 }, "That picture is too large"],
    [{ uri: "file:///notes.pdf" }, "That file could not be opened as a picture"],
    [{ width: 20_000, height: 20_000 }, "That picture is too large"],
  ]) {
    aimAt([], asset);
    await press("Choose photo");
    await expectShown(message);
  }
  aimAt([], { uri: "file:///400x600" });
  await photograph();
  await expectShown("No text was found");
  await press("Type it");
  await press("Parking", "radio");
  expect(screen.getByTestId("sign-verdict")).toBeOnTheScreen();
});

test("a reading that comes late does not replace what was typed meanwhile", async () => {
  await standAt(["P", "2 timer"], { uri: "file:///400x600" });
  let finish;
  camera.recognising = new Promise((resolve) => (finish = resolve));
  await photograph();
  await expectShown("Reading the sign…");
  await press("Type it");
  await press("No stopping", "radio");
  await act(async () => finish());
  expect(drawnSign()).toHaveAccessibleName("The sign as entered: No stopping");
});
