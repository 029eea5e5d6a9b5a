import { expect, test } from "vitest";
import { LOGINS } from "../../dev/server/logins.ts";
import {
  DESKTOP,
  addZone,
  choose,
  inConsole,
  openConsole,
  panel,
  pointsOnMap,
  save,
} from "./support/console.ts";
import { expectAccessible, expectText, press } from "./support/product.ts";
import { field, signInAs } from "./support/sign-in.ts";

const ODENSE = { lat: 55.4, lng: 10.38 };

inConsole("The console's pages", (product) => {
  test("staff sign in by mailed code and land where they were going; a driver is turned away", async () => {
    const page = await product.openPage({ viewport: DESKTOP });
    await page.goto("/console/operators?q=kommune");
    await press(page, "Send code");
    await expectText(page, /^Write an address/);
    await expectAccessible(page);
    await signInAs(product, page, LOGINS.subscribed);
    await press(page, "Sign in");
    await expectText(page, `${LOGINS.subscribed} is not a staff address`);

    await press(page, "Use another address");
    await signInAs(product, page, LOGINS.staff);
    const code = await field(page, "Code").inputValue();
    await field(page, "Code").fill(code === "000000" ? "111111" : "000000");
    await press(page, "Sign in");
    await expectText(page, "That is not the code we sent.");
    await field(page, "Code").fill(code);
    await press(page, "Sign in");
    await expectText(page, "Københavns Kommune");
    expect(page.url()).toBe(`${product.stack.url}/console/operators?q=kommune`);

    await press(page, `Account: ${LOGINS.staff}`);
    await press(page, "Sign out", "menuitem");
    await expectText(page, "For staff");
    await page.goto("/console/history");
    await expectText(page, "For staff");
  });

  test("tiles, search and page are kept in the address, and a toast undoes a delete", async () => {
    await addZone(product, "Tomten", ODENSE, { rules: [] });
    const { page } = await openConsole(product, "/?page=x");
    await press(page, "Next page");
    await expectText(page, /^Page 2 of/);
    await page.getByRole("button", { name: /^No rules/ }).click();
    await page.getByRole("searchbox").fill("tomt");
    await page.waitForURL(/\/zones\?(?=.*q=tomt)(?=.*attention=no_rules)(?!.*page)/);
    await page.reload();
    await expectText(page, "1 zone");

    await press(page, "Delete Tomten");
    await press(page, "Delete zone");
    await page.getByText("Tomten is deleted").hover();
    await expectText(page, "Nothing matches");
    await press(page, "Undo");
    await expectText(page, "Tomten");
  });

  test("a car park's unread words are shown, and stay until an editor removes them", async () => {
    const { page, call, stored } = await openConsole(product, "/operators");
    const gaps = [{ reason: "unread_text", text: "ferier undtaget" }];
    const { id } = await call("POST", "/car-parks", {
      name: "Siloen",
      location: { lat: 55.4, lng: 10.39 },
      operatorId: (await call("GET", "/zones")).rows[0].operatorId,
      pricePerHourDkk: 12,
      rules: [],
      gaps,
    });
    await page.goto(`/console/car-parks/${id}`);
    await panel(page, "What the driver sees").getByText("ferier undtaget").first().waitFor();
    await field(page, "Spaces").fill("40");
    await save(page, "Save car park");
    expect(await stored()).toMatchObject({ capacity: 40, gaps });

    await press(panel(page, "Doubts"), "Remove the reason");
    await press(page, "Save car park");
    await expect.poll(stored).not.toHaveProperty("gaps");
  });

  test("a car park is placed on the map, and its operator cannot be deleted until it is gone", async () => {
    const { page, call, stored } = await openConsole(product, "/operators/new");
    await field(page, "Name").fill("Havnens P-selskab");
    await field(page, "Ways to pay").fill("EasyPark; OK, p-automat, ");
    await save(page, "Save operator");
    expect((await stored()).paymentMethods).toEqual(["EasyPark", "OK", "Pay machine"]);

    await page.goto("/console/car-parks/new");
    await field(page, "Name").fill("Pakhuset");
    await choose(page, "Operator", "Havnens P-selskab");
    await expectText(panel(page, "What the driver sees"), "Check the sign");
    await field(page, "Price, kr per hour").fill("24");
    await field(page, "Spaces").fill("1.150");
    await expectText(panel(page, "What the driver sees"), "24 kr");
    await page.mouse.click(...(await pointsOnMap(page))(0, 0));
    await save(page, "Save car park");
    expect(await stored()).toMatchObject({
      capacity: 1150,
      entryMethod: null,
      location: { lat: expect.closeTo(55.68), lng: expect.closeTo(12.56) },
    });
    const { id, name, location, operatorId } = await stored();
    expect(await call("GET", `/car-park-pins?operatorId=${operatorId}`)).toEqual([
      { id, name, location },
    ]);

    await press(page, "Operators", "link");
    await press(page, "Delete Havnens P-selskab");
    const why = page.getByRole("dialog", { name: "Havnens P-selskab is in use" });
    await press(why, "1 car park", "link");
    await press(page, "Delete Pakhuset");
    await press(page, "Delete car park");
    await press(page, "Operators", "link");
    await press(page, "Delete Havnens P-selskab");
    await press(page, "Delete operator");
    await expectText(page, "Havnens P-selskab is deleted");
  });

  test("what is missing or cannot be loaded says so, and offers a way on", async () => {
    const { page } = await openConsole(product, "/nowhere");
    await expectText(page, "There is nothing at this address");
    await page.goto("/console/zones/no.such:zone");
    await expectText(page, "There is no such zone");
    await page.context().setOffline(true);
    await press(page, "Prices", "link");
    await expectText(page, /^The server cannot be reached/);
    await page.context().setOffline(false);
    await press(page, "Try again");
    await expectText(page, "Blå zone");
  });

  test.each([
    { colorScheme: "dark", locale: "en-GB", viewport: DESKTOP, lang: "en" },
    { colorScheme: "light", locale: "da-DK", viewport: { width: 320, height: 700 }, lang: "da" },
  ])("every page is accessible and fits: $colorScheme, $locale", async ({ lang, ...options }) => {
    const { page } = await openConsole(product, "/import", options);
    async function check(landmark) {
      await page.locator(landmark).first().waitFor();
      await page.locator("[aria-busy=true]").waitFor({ state: "detached" });
      await expectAccessible(page);
      const width = await page.evaluate(() => document.documentElement.scrollWidth);
      expect(width, page.url()).toBe(options.viewport.width);
    }

    await check(`html[lang=${lang}][data-theme=${options.colorScheme}] input[type=file]`);
    for (const list of ["zones", "prices", "car-parks", "operators", "history"]) {
      await page.locator(`nav a[href$="/${list}"]`).click();
      await check("tbody tr");
      await page.locator("tbody :is(a, button)").first().click();
      await check("form, [role=dialog] li");
    }
  });
});
