import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { SAMPLE_POLE, choosePhoto, dragCorner } from "./support/photo.ts";
import { expectTexts } from "./support/place.ts";
import { expectAccessible, expectText, inChromium, press } from "./support/product.ts";
import { field, openSignedIn } from "./support/sign-in.ts";

const IN_ODENSE = { at: "2027-01-12T13:05:00+01:00", position: { lat: 55.4, lng: 10.39 } };
const OF_THE_READER = /photo-reader|text-reader/;

async function blurredPole(page) {
  const blurred = await page.evaluate(
    async (src) => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      const canvas = Object.assign(document.createElement("canvas"), { width: 600, height: 800 });
      const pen = Object.assign(canvas.getContext("2d"), { filter: "blur(12px)" });
      pen.drawImage(image, -60, -60);
      return canvas.toDataURL().split(",")[1];
    },
    `data:image/jpeg;base64,${readFileSync(SAMPLE_POLE, "base64")}`,
  );
  return { name: "blurred.png", mimeType: "image/png", buffer: Buffer.from(blurred, "base64") };
}

inChromium("reading a sign from a photo", (product) => {
  test("from a picture in Odense to a reminder", async () => {
    const requests = [];
    const { page } = await openSignedIn(product, {
      ...IN_ODENSE,
      vehicles: [{}],
      permissions: ["notifications"],
      before: (blank) => blank.context().on("request", (request) => requests.push(request)),
    });
    const verdict = page.getByTestId("sign-verdict");
    await press(page, "Read a sign here");
    await expectText(page, "Take photo");
    const atLaunch = requests.splice(0);
    expect(atLaunch.map((each) => each.url()).filter((url) => OF_THE_READER.test(url))).toEqual([]);
    for (const script of atLaunch.filter((each) => each.url().includes("/_expo/"))) {
      const code = await (await fetch(script.url())).text();
      expect(code.match(/text-reader|launchCameraAsync|ImageManipulator/)?.[0]).toBeUndefined();
    }

    await choosePhoto(page);
    await dragCorner(page, "top-left", 90, 50);
    await dragCorner(page, "bottom-right", -70, -120);
    await expectAccessible(page);
    await press(page, "Read the sign");
    await press(page, "No symbols");
    expect(await field(page, "Other words").inputValue()).toMatch(
      /^15 min\.?\n8-19\n\(9-15\)\n0-24\nElbiler undtaget$/,
    );
    await expectText(page, "0-24 is drawn in red. Change");
    expect(await verdict.count()).toBe(0);
    await expectAccessible(page);

    // The reader came from our own server, and nothing was sent anywhere.
    const urls = requests.map((each) => each.url()).filter((url) => url.startsWith("http"));
    expect(urls).toContain(`${product.stack.url}/text-reader/recognition.onnx`);
    expect(urls.filter((url) => !url.startsWith(product.stack.url))).toEqual([]);
    expect(requests.filter((each) => each.method() !== "GET")).toEqual([]);

    await press(page, "Yes, it matches");
    await press(page, "No, none");
    await expectTexts(verdict, /Max 15 min/, "13:30");
    await press(page, "Park here");
    await page.getByRole("button", { name: "Edit arrival" }).waitFor();
    await press(page, "Park here");
    await page.getByRole("timer").waitFor();
    await expectTexts(page, "Move by 13:30", "13:15");
  });

  test("a wrong file, no connection and a blurred picture each say so, and typing remains", async () => {
    const { page } = await openSignedIn(product, IN_ODENSE);
    const notLoaded = "The photo reader could not be downloaded";
    await press(page, "Read a sign here");
    await page.context().setOffline(true);
    await press(page, "Choose photo");
    await expectText(page, notLoaded);
    await page.context().setOffline(false);

    await choosePhoto(page, {
      name: "sign.jpg",
      mimeType: "image/jpeg",
      buffer: Buffer.from("2 timer"),
    });
    await expectText(page, "That file could not be opened as a picture");

    await choosePhoto(page, await blurredPole(page));
    await page.context().setOffline(true);
    await press(page, "Read the sign");
    await expectText(page, notLoaded);
    await page.context().setOffline(false);
    await press(page, "Read the sign");
    await expectText(page, "The photo is too blurred to read");

    await press(page, "Type it instead");
    await press(page, "Parking", "radio");
    await page.getByTestId("sign-verdict").waitFor();
  });
});
