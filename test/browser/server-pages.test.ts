import { createTransport } from "nodemailer";
import { expect, test } from "vitest";
import { expectAccessible, expectText, inChromium, press } from "./support/product.ts";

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
