import { expect, test } from "vitest";
import { feature, fileOf, square } from "../support/publisher-files.ts";
import { inConsole, openConsole } from "./support/console.ts";
import { expectAccessible, expectNoText, expectText, press } from "./support/product.ts";

inConsole("the console's municipalities", (product) => {
  test("lists all 98, takes the borders, and leads into one that has nothing", async () => {
    const { page } = await openConsole(product, "/municipalities");
    await expectText(page, "98 municipalities");
    await expectAccessible(page);

    await press(page, "Import the borders", "link");
    const border = feature(
      { kode: "0657", navn: "Herning" },
      square({ lat: 56.14, lng: 8.97 }, 9000),
    );
    const file = {
      name: "kommuner.geojson",
      mimeType: "application/json",
      buffer: fileOf([border]),
    };
    await page.getByLabel("File to import").setInputFiles(file);
    await press(page, "Apply the import");
    await expectText(page, "The import is applied");

    await press(page, "Municipalities", "link");
    await expectText(page, "97 municipalities have no border");
    await press(page, /^Nothing yet/i);
    await expectNoText(page.getByRole("table"), "København");
    await press(page, "Herning", "link");
    await expectText(page, "No zones in Herning yet");
    expect(await page.getByRole("combobox", { name: "Municipality" }).inputValue()).toBe("Herning");
  });
});
