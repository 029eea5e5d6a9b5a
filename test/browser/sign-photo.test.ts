import { readFileSync } from "node:fs";
import { test } from "vitest";
import { SAMPLE_POLE, choosePhoto } from "./support/photo.ts";
import { expectText, inChromium, press } from "./support/product.ts";
import { openSignedIn } from "./support/sign-in.ts";

const IN_ODENSE = { at: "2027-01-12T13:05:00+01:00", position: { lat: 55.4, lng: 10.39 } };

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

    await press(page, "Type it");
    await press(page, "Parking", "radio");
    await page.getByTestId("sign-verdict").waitFor();
  });
});
