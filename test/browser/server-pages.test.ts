import { createTransport } from "nodemailer";
import { expect, test } from "vitest";
import { expectAccessible, expectText, inChromium, press } from "./support/product.ts";
import { signInAs } from "./support/sign-in.ts";

inChromium("the server's own pages", (product) => {
  test("the inbox shows each mail as it comes, and as text", async () => {
    const { inboxUrl, smtpUrl } = product.stack.mail;
    const page = await product.openPage();
    await page.goto(inboxUrl);
    await expectText(page, "No mail yet");

    await page.request.post("/auth/code", { data: { email: "driver@example.com" } });
    await expectText(page, await product.stack.mail.codeFor("driver@example.com"));

    const subject = "<b>Bold</b> & plain";
    await createTransport(smtpUrl).sendMail({ to: "other@example.com", subject, text: subject });
    await expectText(page, subject);
    expect(await page.locator("b").count()).toBe(0);
    await expectAccessible(page);
  });

  test("the deletion page's steps delete an account with no app installed", async () => {
    const page = await product.openPage();
    await page.goto("/privacy?theme=light");
    await expectAccessible(page);
    await press(page, "Deleting your account", "link");
    await expectText(page, "How to do it");
    await expectAccessible(page);

    const opened = page.context().waitForEvent("page");
    await press(page.getByRole("main"), "Open Kvarter in the browser", "link");
    const app = await opened;
    const steps = await page.locator("ol").innerText();
    const [skip, account, ...deletion] = steps.match(/(?<=“).+?(?=”)/g);
    await press(app, skip);
    await press(app, account, "tab");
    await signInAs(product, app, "leaving@example.com");
    for (const button of deletion) await press(app, button);
    await expectText(app, "Your account is deleted");
  });

  test("Swagger UI calls the API, and the content policy blocks nothing of it", async () => {
    const page = await product.openPage();
    const complaints = [];
    page.on("console", (message) => message.type() === "error" && complaints.push(message.text()));
    await page.goto("/docs");
    await page.getByText("Whether the database answers").click();
    await press(page, "Try it out");
    const answered = page.waitForResponse("/ready");
    await press(page, "Execute");
    expect((await answered).status()).toBe(200);
    expect(complaints).toEqual([]);
  });
});
